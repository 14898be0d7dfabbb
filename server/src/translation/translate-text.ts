import type { TranslateRequest, TranslateResponse } from "@lehja/contract";

import type { Dependencies } from "../dependencies";
import type { ChatRequest } from "../inference/language-model";
import { describeLanguage } from "../inference/prompt-language";
import { collectFlags } from "./flags";
import { getTranslationPrompt, hasModelFlags } from "./prompts";
import { needsPronunciation, selectPronunciation } from "./pronunciation";
import {
  assertNotInTargetLanguage,
  resolveModelLanguage,
  resolveSourceLanguage,
} from "./source-language";
import { reviewText } from "./text-review";
import { getTokenLimit } from "./token-limit";
import { getTranslationFormat, type TranslationReply } from "./translation-reply";

type TranslationResult = Omit<TranslateResponse, "explanation" | "left">;

/** For the JSON syntax and the flags. */
const OVERHEAD_TOKENS = 768;

/** With a null `sourceLang`, the model identifies the language in the same call. */
function createChatRequest(
  request: TranslateRequest,
  sourceLang: string | null,
  signal: AbortSignal,
): ChatRequest<TranslationReply> {
  const { text, targetLang, homeLang, mode, speakerGender } = request;
  const homeLanguage = describeLanguage(homeLang);
  const hasPronunciation = needsPronunciation(request);
  return {
    systemPrompt: getTranslationPrompt(mode),
    data: {
      situation: mode,
      sourceLanguage: sourceLang === null ? null : describeLanguage(sourceLang),
      targetLanguage: describeLanguage(targetLang),
      homeLanguage,
      speakerGender,
      pronunciationScript: hasPronunciation ? homeLanguage.script : undefined,
      text,
    },
    format: getTranslationFormat({
      detectedLang: sourceLang === null,
      confidence: sourceLang === null,
      pronunciation: hasPronunciation,
      flags: hasModelFlags(mode),
    }),
    maxTokens: getTokenLimit(text, OVERHEAD_TOKENS),
    signal,
  };
}

/** Detects the language of the text, translates it in one model call, and checks the result. */
export async function translateText(
  { languageDetector, languageModel }: Pick<Dependencies, "languageDetector" | "languageModel">,
  request: TranslateRequest,
  signal: AbortSignal,
): Promise<TranslationResult> {
  const { text: sourceText, targetLang, mode } = request;
  const detected = resolveSourceLanguage(languageDetector, request);

  return languageModel.requestReply(createChatRequest(request, detected.tag, signal), (reply) => {
    const { targetText } = reply;
    const source =
      detected.tag === null ? resolveModelLanguage(request, reply, detected) : detected;
    const pair = { sourceText, sourceLang: source.tag, targetText, targetLang };
    const { result: mismatchFlags, problems } = reviewText(pair, mode);
    if (problems.some(({ code }) => code === "untranslated")) {
      // The model is right to return the text unchanged if the user has the languages reversed.
      assertNotInTargetLanguage(languageDetector, request);
    }
    const result = {
      targetText,
      detectedLang: source.tag,
      confidence: source.confidence,
      flags: collectFlags(pair, mode, mismatchFlags, reply.flags),
      pronunciation: selectPronunciation(request, reply),
    };
    return { result, problems };
  });
}
