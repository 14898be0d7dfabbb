import type { ScanQuery, ScanResponse } from "@lehja/contract";

import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/api-error";
import type { TextBlock } from "./ocr/ocr-task";
import { resolveScanLanguage } from "./scan-language";
import { collectSceneNotes, flagBlock, flagUncertainReading } from "./scene-notes";
import { countBlocksWithinLimit } from "./text-limit";
import { translateBlocks, type ScanTranslation, type TranslatedBlock } from "./translate-blocks";

const LETTER = /\p{L}/u;

function createUntranslatedBlocks(
  blocks: TextBlock[],
  sourceLang: string,
  targetLang: string,
): TranslatedBlock[] {
  return blocks.map(({ text, bbox }) => ({
    bbox,
    ocrText: text,
    sourceText: text,
    sourceLang,
    targetText: text,
    targetLang,
    mismatchFlags: [],
  }));
}

/** Reads the text in `file`, translates it unless it is in the target language, and flags it. */
export async function scanImage(
  dependencies: Dependencies,
  file: Uint8Array,
  query: ScanQuery,
  signal: AbortSignal,
): Promise<Omit<ScanResponse, "left">> {
  const { targetLang } = query;
  const imageText = await dependencies.ocrEngine.readText(file, query, signal);
  const { blocks: allBlocks, hasUnreadText, uncertainReadings } = imageText;
  const texts = allBlocks.map(({ text }) => text);
  if (!texts.some((text) => LETTER.test(text))) {
    throw new ApiError("no_text", "the image has no readable words");
  }

  const blockCount = countBlocksWithinLimit(texts);
  const blocks = allBlocks.slice(0, blockCount);
  const language = resolveScanLanguage(dependencies.languageDetector, texts, query);
  const translation: ScanTranslation = language.isSameLanguage
    ? {
        sourceLang: targetLang,
        blocks: createUntranslatedBlocks(blocks, targetLang, targetLang),
        modelNotes: [],
      }
    : await translateBlocks(dependencies, { query, language, blocks, file, signal });
  const { sourceLang, modelNotes } = translation;

  const flaggedBlocks = translation.blocks.map((block) => ({
    ...block,
    ...flagBlock(block, modelNotes),
  }));
  const omittedBlocks = createUntranslatedBlocks(
    allBlocks.slice(blockCount),
    sourceLang,
    targetLang,
  );
  const notes = [
    ...flaggedBlocks.flatMap((block) => block.notes),
    ...omittedBlocks.flatMap((block) => flagBlock(block, []).notes),
    ...uncertainReadings.flatMap((text) => flagUncertainReading(text, sourceLang)),
  ];
  const isUnchanged = flaggedBlocks.every(
    ({ sourceText, targetText }) => targetText === sourceText,
  );
  return {
    detectedLang: sourceLang,
    isSameLanguage: sourceLang === targetLang && isUnchanged,
    blocks: flaggedBlocks.map(({ sourceText: text, targetText, bbox, flags }) => ({
      text,
      targetText,
      bbox,
      flags,
    })),
    sceneNotes: collectSceneNotes(notes),
    omittedBlockCount: omittedBlocks.length,
    hasUnreadText,
  };
}
