import { readFile } from "node:fs/promises";
import path from "node:path";

import { DETECT, findLanguage } from "@lehja/contract";
import { z } from "zod";

import { createOcrEngine } from "../../server/src/scan/ocr-engine";
import type { OcrLanguages } from "../../server/src/scan/ocr/ocr-task";
import { readRows } from "./read-rows";
import type { Figure } from "./report";
import { getWordRecall } from "./word-recall";

const photoSchema = z.object({ file: z.string(), lang: z.string(), text: z.string() });

/** Measures OCR alone, with English as the home language. */
export async function evaluatePhotos(dataDirectory: string): Promise<Figure[]> {
  const rows = await readRows(dataDirectory, "photos.jsonl", photoSchema);
  const photos = rows.filter(({ lang }) => findLanguage(lang));
  const ocrEngine = createOcrEngine();

  async function measureRecall(
    name: string,
    getLanguages: (photoLang: string) => OcrLanguages,
  ): Promise<Figure> {
    let recallSum = 0;
    for (const { file, lang, text } of photos) {
      const image = await readFile(path.join(dataDirectory, file));
      const { blocks } = await ocrEngine.readText(image, getLanguages(lang));
      recallSum += getWordRecall(text, blocks.map((block) => block.text).join("\n"), lang);
    }
    return { name, value: recallSum / photos.length, sampleCount: photos.length };
  }

  try {
    return [
      await measureRecall("Photos: mean word recall, language given", (sourceLang) => ({
        sourceLang,
        homeLang: "en",
      })),
      await measureRecall("Photos: mean word recall, Detect with a hint", (hintLang) => ({
        sourceLang: DETECT,
        homeLang: "en",
        hintLang,
      })),
    ];
  } finally {
    await ocrEngine.close();
  }
}
