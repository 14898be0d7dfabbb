import type { Mode } from "@lehja/contract";

import type { PromptLanguage } from "../../server/src/inference/prompt-language";
import { createPlaceholder } from "./placeholder";
import { translateWithSamples } from "./samples";

type ScanData = {
  situation: Mode;
  sourceLanguage: PromptLanguage | null;
  targetLanguage: PromptLanguage;
  homeLanguage: PromptLanguage;
  blocks: { index: number; text: string }[];
};

type SampleNote = {
  kind: "warning" | "dish";
  /** The note applies to a scan that has these words. */
  sourceSpan: string;
  spanByLanguage: Record<string, string>;
  messageByLanguage: Record<string, string>;
};

/** Model-written notes for the sample Japanese menu. Its allergens are left to the lexicon. */
const SAMPLE_NOTES: SampleNote[] = [
  {
    kind: "warning",
    sourceSpan: "鉄板が熱い",
    spanByLanguage: { en: "Caution: hot iron plate", hi: "सावधान: लोहे की प्लेट गरम है" },
    messageByLanguage: { en: "The iron plate is hot.", hi: "लोहे की प्लेट गरम है।" },
  },
  {
    kind: "dish",
    sourceSpan: "担々麺",
    spanByLanguage: { en: "Tantanmen", hi: "तानतानमेन" },
    messageByLanguage: {
      en: "Spicy sesame noodle soup, usually with pork.",
      hi: "तिल वाला तीखा नूडल सूप, जिसमें अक्सर सूअर का मांस होता है।",
    },
  },
];

const LETTER = /\p{L}/u;

/** Returns the reply to a chat request whose JSON schema is named "scan". `data` is the user message's JSON. */
export function createScanReply(data: unknown): object {
  const { situation, sourceLanguage, targetLanguage, homeLanguage, blocks } = data as ScanData;
  const targetLang = targetLanguage.tag;
  const homeLang = homeLanguage.tag;
  const samples = blocks.map((block) => ({
    ...block,
    ...translateWithSamples({ text: block.text, targetLang, mode: situation }),
  }));
  const sampleLang = samples.find(({ sourceLang }) => sourceLang)?.sourceLang;
  const notes = SAMPLE_NOTES.filter(({ sourceSpan }) =>
    blocks.some(({ text }) => text.includes(sourceSpan)),
  );

  return {
    detectedLang: sourceLanguage?.tag ?? sampleLang ?? "und",
    blocks: samples.map(({ index, text, targetText }) => ({
      index,
      targetText: LETTER.test(text) ? targetText : text,
    })),
    sceneNotes: notes.map(({ kind, sourceSpan, spanByLanguage, messageByLanguage }) => ({
      kind,
      span: spanByLanguage[targetLang] ?? sourceSpan,
      message: messageByLanguage[homeLang] ?? createPlaceholder("A note.", homeLang),
    })),
  };
}
