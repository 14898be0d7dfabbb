import type { BoundingBox, Flag, ScanQuery } from "@lehja/contract";

import type { Dependencies } from "../dependencies";
import { describeLanguage } from "../inference/prompt-language";
import { getTokenLimit } from "../translation/token-limit";
import { reviewBlocks } from "./block-review";
import { encodeModelImage } from "./image-file";
import type { TextBlock } from "./ocr/ocr-task";
import { isForeignText, selectSourceLanguage, type ScanLanguage } from "./scan-language";
import { getScanPrompt } from "./scan-prompt";
import { createScanFormat } from "./scan-reply";
import type { FlaggableBlock } from "./scene-notes";

export type TranslatedBlock = FlaggableBlock & { bbox: BoundingBox };

export type ScanTranslation = { sourceLang: string; blocks: TranslatedBlock[]; modelNotes: Flag[] };

type TranslationRequest = {
  query: ScanQuery;
  language: ScanLanguage;
  blocks: TextBlock[];
  file: Uint8Array;
  signal: AbortSignal;
};

const NOTES_TOKENS = 2048;
const BLOCK_SYNTAX_TOKENS = 40;

function getReplyTokenLimit(blocks: TextBlock[], hasImage: boolean): number {
  // With the image, the reply repeats the source.
  const replyText = blocks.map(({ text }) => text.repeat(hasImage ? 2 : 1)).join("");
  return getTokenLimit(replyText, NOTES_TOKENS + BLOCK_SYNTAX_TOKENS * blocks.length);
}

/** Translates all blocks and writes the notes in one model call, and checks each translation. */
export async function translateBlocks(
  { config, languageDetector, languageModel }: Dependencies,
  { query, language, blocks, file, signal }: TranslationRequest,
): Promise<ScanTranslation> {
  const { mode, targetLang, homeLang } = query;
  const hasImage = config.LLM_ACCEPTS_IMAGES;
  const request = {
    systemPrompt: getScanPrompt(mode),
    data: {
      situation: mode,
      sourceLanguage: language.tag ? describeLanguage(language.tag) : null,
      targetLanguage: describeLanguage(targetLang),
      homeLanguage: describeLanguage(homeLang),
      blocks: blocks.map(({ text }, index) => ({ index, text })),
    },
    image: hasImage ? await encodeModelImage(file) : undefined,
    format: createScanFormat(blocks.length, hasImage),
    maxTokens: getReplyTokenLimit(blocks, hasImage),
    signal,
  };

  return languageModel.requestReply(request, (reply) => {
    const sourceLang = selectSourceLanguage(language, reply.detectedLang);
    const translations = blocks.map(({ text: ocrText, bbox }, index) => ({
      bbox,
      ocrText,
      sourceText: reply.blocks[index]?.text || ocrText,
      sourceLang,
      targetText: reply.blocks[index]?.targetText ?? "",
      targetLang,
      mayStayUnchanged: !isForeignText(languageDetector, ocrText, targetLang),
    }));
    const { result, problems } = reviewBlocks(translations, mode);
    return { result: { sourceLang, blocks: result, modelNotes: reply.sceneNotes }, problems };
  });
}
