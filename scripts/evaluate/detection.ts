import { findLanguage, getBaseTag } from "@lehja/contract";
import { z } from "zod";

import {
  loadLanguageDetector,
  MIN_DETECTION_CONFIDENCE,
  type Detection,
} from "../../server/src/detection/language-detector";
import { readRows } from "./read-rows";
import { measureShare, type Figure } from "./report";

const rowSchema = z.object({ group: z.string(), lang: z.string(), text: z.string() });

/** The data labels Simplified and Traditional Chinese alike. */
const CHINESE_LABEL = "zh";
const OWN_LANGUAGE = "the text's";

function getOutcome(
  { tag, confidence }: Detection,
  label: string,
): "correct" | "error" | "abstention" {
  if (tag === null || confidence < MIN_DETECTION_CONFIDENCE) {
    return "abstention";
  }
  return tag === label || (label === CHINESE_LABEL && tag.startsWith("zh-")) ? "correct" : "error";
}

export async function evaluateDetection(dataDirectory: string): Promise<Figure[]> {
  const { detectLanguage } = await loadLanguageDetector();
  const allRows = await readRows(dataDirectory, "detection.jsonl", rowSchema);
  const rows = allRows.filter(({ lang }) => lang === CHINESE_LABEL || findLanguage(lang));

  function measureGroup(group: string, homeLang: string): Figure[] {
    const outcomes = rows
      .filter((row) => row.group === group)
      .map(({ text, lang }) => {
        const hint = homeLang === OWN_LANGUAGE ? getBaseTag(lang) : homeLang;
        return getOutcome(detectLanguage(text, hint), lang);
      });
    const scope = `${group}, home language ${homeLang}`;
    return [
      measureShare(`Error rate, ${scope}`, outcomes, (outcome) => outcome === "error"),
      measureShare(`Abstention rate, ${scope}`, outcomes, (outcome) => outcome === "abstention"),
    ];
  }

  return [...new Set(rows.map(({ group }) => group))].flatMap((group) => {
    const homeLangs = group === "indic" ? [OWN_LANGUAGE, "en", "hi"] : ["en"];
    return homeLangs.flatMap((homeLang) => measureGroup(group, homeLang));
  });
}
