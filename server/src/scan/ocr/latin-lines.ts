import { DETECT, getScript } from "@lehja/contract";

import { MIN_DETECTION_CONFIDENCE } from "../../detection/language-detector";
import { isInScript } from "../../detection/scripts";
import type { Line, ReadingContext } from "./line-reading";
import { mergeLatinReadings } from "./merge-latin";
import { LATIN_WORD } from "./merge-mixed-scripts";
import { ENGLISH_MODEL, findTesseractModel, type TesseractModel } from "./tesseract-models";
import { getConfidence, joinTokens } from "./tokens";
import { hasNumberWithLetterO } from "./zeros";

/** English has no accents to restore, so a line with this score needs no second reading. */
const FINAL_ENGLISH_SCORE = 0.93;

function isLatinLine({ model, tokens }: Line): boolean {
  const text = joinTokens(tokens);
  const hasLatinText = LATIN_WORD.test(text) || hasNumberWithLetterO(tokens);
  return !model && hasLatinText && !isInScript(text, "Hans");
}

function selectLatinModel(context: ReadingContext, lines: Line[]): TesseractModel {
  const { sourceLang, homeLang, hintLang } = context.languages;
  const text = lines.map(({ tokens }) => joinTokens(tokens)).join("\n");
  const detection = context.languageDetector.detectLanguage(text, homeLang);
  const tagsByPriority = [
    sourceLang !== DETECT && sourceLang,
    detection.confidence >= MIN_DETECTION_CONFIDENCE && detection.tag,
    hintLang,
  ];
  const tag = tagsByPriority.find((candidate) => candidate && getScript(candidate) === "Latn");
  return (tag && findTesseractModel(tag)) || ENGLISH_MODEL;
}

/** Merges Tesseract's reading into each Latin line that only PaddleOCR has read. */
export function refineLatinLines(context: ReadingContext, lines: Line[]): Promise<Line[]> {
  const model = selectLatinModel(context, lines.filter(isLatinLine));

  return context.tesseractPool.mapItems(lines, async (line, recognize) => {
    context.throwIfCancelled();
    if (!isLatinLine(line)) {
      return line;
    }
    const isClearEnglish = model === ENGLISH_MODEL && line.score >= FINAL_ENGLISH_SCORE;
    if (isClearEnglish && !hasNumberWithLetterO(line.tokens)) {
      return { ...line, model };
    }
    const words = await recognize(line.image, model);
    const tokens = mergeLatinReadings(line.tokens, words);
    // Agreement between the two readings raises the score by as much as it raises the confidence.
    const score = line.score + getConfidence(tokens) - getConfidence(line.tokens);
    return { ...line, tokens, score, model };
  });
}
