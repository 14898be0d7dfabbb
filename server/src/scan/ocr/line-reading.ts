import type { Mat } from "@techstark/opencv-js";

import type { LanguageDetector } from "../../detection/language-detector";
import { isInScript } from "../../detection/scripts";
import { createLineImage, LINE_HEIGHT, type LineImage } from "./line-image";
import { isVertical, type LineRegion } from "./line-region";
import { mergeHanReadings } from "./merge-han";
import { isDistinctlyLatin, mergeMixedScripts } from "./merge-mixed-scripts";
import type { OcrLanguages } from "./ocr-task";
import type { PaddleRecognizer } from "./paddle-recognizer";
import { VERTICAL_JAPANESE_MODEL, type TesseractModel } from "./tesseract-models";
import type { TesseractPool, TesseractRecognizer } from "./tesseract-pool";
import { getConfidence, groupIntoWords, joinTokens, type Token } from "./tokens";

export type Recognizers = {
  recognizeWithPaddle: PaddleRecognizer;
  tesseractPool: TesseractPool;
  languageDetector: LanguageDetector;
};

/** What every step of reading one image needs. */
export type ReadingContext = Recognizers & {
  image: Mat;
  languages: OcrLanguages;
  throwIfCancelled: () => void;
};

export type Line = {
  region: LineRegion;
  image: LineImage;
  paddleCharacters: Token[];
  /** The best reading so far, and its quality from 0 to 1. */
  tokens: Token[];
  score: number;
  /** The model for the line's script. Undefined while only PaddleOCR can read the line. */
  model?: TesseractModel;
};

/** A model seldom reaches this score on text in another script or direction. */
export const RELIABLE_SCORE = 0.8;

/** Models are tried in order of likelihood, so a later one must score higher by this much. */
const MIN_MODEL_CHANGE_GAIN = 0.15;
const MAX_UNREAD_COLUMN_COUNT = LINE_HEIGHT / 4;
/** PaddleOCR scores well while it skips such a letter or writes a homoglyph: P for Р, 力 for カ. */
const LETTER_UNKNOWN_TO_PADDLE = /[^\P{L}\p{sc=Latin}\p{sc=Han}]/u;

/** PaddleOCR skips the letters that it does not know, so their ink lies outside its characters. */
export function findUnreadColumns({ inkColumns }: LineImage, characters: Token[]): number[] {
  return inkColumns.filter((x) => !characters.some(({ left, right }) => left <= x && x <= right));
}

export function scorePaddleReading(image: LineImage, characters: Token[]): number {
  const unreadCount = findUnreadColumns(image, characters).length;
  return getConfidence(characters) * (1 - unreadCount / Math.max(1, image.inkColumns.length));
}

export async function readWithPaddle(context: ReadingContext, region: LineRegion): Promise<Line> {
  context.throwIfCancelled();
  const image = createLineImage(context.image, region);
  const tokens = await context.recognizeWithPaddle(image);
  const score = scorePaddleReading(image, tokens);
  return { region, image, paddleCharacters: tokens, tokens, score };
}

/** Returns false if PaddleOCR's reading already shows that `line` has no text for `model`. */
function mayBeInScript({ image, paddleCharacters }: Line, { script }: TesseractModel): boolean {
  const text = joinTokens(paddleCharacters);
  return (
    findUnreadColumns(image, paddleCharacters).length > MAX_UNREAD_COLUMN_COUNT ||
    groupIntoWords(paddleCharacters).some(({ confidence }) => confidence < RELIABLE_SCORE) ||
    (script === "Cyrl" && isInScript(text, "Latn") && !isDistinctlyLatin(text)) ||
    (script === "Jpan" && isInScript(text, "Jpan"))
  );
}

function isBetterReading(candidate: Line, current: Line): boolean {
  if (current.model) {
    return candidate.score > current.score + MIN_MODEL_CHANGE_GAIN;
  }
  const isReliable = candidate.score >= RELIABLE_SCORE;
  return (
    candidate.score > current.score ||
    (isReliable && LETTER_UNKNOWN_TO_PADDLE.test(joinTokens(candidate.tokens)))
  );
}

/** Reads `line` with a model for a script other than Latin, and keeps the better reading. */
export async function readWithModel(
  line: Line,
  model: TesseractModel,
  recognize: TesseractRecognizer,
): Promise<Line> {
  const isFinal = line.model && line.score + MIN_MODEL_CHANGE_GAIN >= 1;
  if (isFinal || !mayBeInScript(line, model)) {
    return line;
  }
  const hasVerticalModel = model.script === "Jpan" && isVertical(line.region);
  const isHanScript = model.script === "Jpan" || model.script === "Hant";
  const mergeReadings = isHanScript ? mergeHanReadings : mergeMixedScripts;
  let bestLine = line;
  for (const variant of hasVerticalModel ? [VERTICAL_JAPANESE_MODEL, model] : [model]) {
    const tokens = mergeReadings(line.paddleCharacters, await recognize(line.image, variant));
    const candidate = { ...line, tokens, score: getConfidence(tokens), model };
    if (isInScript(joinTokens(tokens), model.script) && isBetterReading(candidate, bestLine)) {
      bestLine = candidate;
    }
  }
  return bestLine;
}

/** Applies `readWithModel` to every line, one model at a time, since switching models is slow. */
export async function readWithModels(
  context: ReadingContext,
  lines: Line[],
  models: TesseractModel[],
): Promise<Line[]> {
  let bestLines = lines;
  for (const model of models) {
    bestLines = await context.tesseractPool.mapItems(bestLines, (line, recognize) => {
      context.throwIfCancelled();
      return readWithModel(line, model, recognize);
    });
  }
  return bestLines;
}
