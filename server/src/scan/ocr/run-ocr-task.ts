import { loadLanguageDetector } from "../../detection/language-detector";
import { ApiError } from "../../http/api-error";
import { getSum } from "../../statistics";
import { decodeImage } from "../image-file";
import { groupBlocks } from "../layout/group-blocks";
import { loadLineDetector, type LineDetector } from "./line-detector";
import type { Recognizers } from "./line-reading";
import { getAspectRatio, type LineRegion } from "./line-region";
import type { ImageText, OcrResult, OcrTask } from "./ocr-task";
import { toMat } from "./opencv";
import { loadPaddleRecognizer } from "./paddle-recognizer";
import { readLines } from "./read-lines";
import { startTesseractPool } from "./tesseract-pool";

type Models = Recognizers & { detectLines: LineDetector };

/** The length of all lines in line heights, which decides the time taken. It is about 9,000 letters. */
const MAX_TOTAL_LINE_LENGTH = 4000;

let models: Models | undefined;

async function loadModels(tesseractDataDirectory: string): Promise<Models> {
  const [tesseractPool, languageDetector, detectLines, recognizeWithPaddle] = await Promise.all([
    startTesseractPool(tesseractDataDirectory),
    loadLanguageDetector(),
    loadLineDetector(),
    loadPaddleRecognizer(),
  ]);
  return { tesseractPool, languageDetector, detectLines, recognizeWithPaddle };
}

function assertReadableLength(regions: LineRegion[]): void {
  const totalLength = Math.round(getSum(regions.map(getAspectRatio)));
  if (totalLength > MAX_TOTAL_LINE_LENGTH) {
    const message = `text length of ${totalLength} line heights exceeds ${MAX_TOTAL_LINE_LENGTH}`;
    throw new ApiError("text_too_long", message);
  }
}

async function readText(task: OcrTask): Promise<ImageText> {
  const { file, languages, cancellationFlag } = task;
  const throwIfCancelled = (): void => {
    if (Atomics.load(cancellationFlag, 0) === 1) {
      throw new Error("the OCR task was cancelled");
    }
  };

  throwIfCancelled();
  const decodedImage = await decodeImage(file);
  models ??= await loadModels(task.tesseractDataDirectory);

  throwIfCancelled();
  using image = toMat(decodedImage);
  const regions = await models.detectLines(image);
  assertReadableLength(regions);
  const context = { ...models, image, languages, throwIfCancelled };
  const { lines, ...unreadText } = await readLines(context, regions);
  return { blocks: groupBlocks(lines, decodedImage), ...unreadText };
}

/** Runs on the OCR thread, one task at a time. */
export async function runOcrTask(task: OcrTask): Promise<OcrResult> {
  try {
    return await readText(task);
  } catch (error) {
    if (error instanceof ApiError) {
      return { error: { code: error.code, message: error.message } };
    }
    throw error;
  }
}
