import {
  DETECT,
  getBaseTag,
  getLanguage,
  type TranscribeQuery,
  type TranscribeResponse,
} from "@lehja/contract";

import { ApiError } from "../http/api-error";
import type { Transcriber } from "../inference/transcriber";
import { choosePreferredLanguage, getDetectedLanguage } from "./spoken-language";
import { extractSpokenText } from "./spoken-text";
import { findWhisperCode } from "./whisper-languages";

type TranscriptionContext = { transcriber: Transcriber; file: File; signal: AbortSignal };

/** Whisper writes these languages in either of two scripts, and follows the script of its prompt. */
const SCRIPT_PROMPTS: Record<string, string> = {
  hi: "यह बातचीत हिंदी में है।",
  ur: "یہ گفتگو اردو میں ہے۔",
  "zh-Hans": "这段对话用简体中文记录。",
  "zh-Hant": "這段對話用繁體中文記錄。",
};

const WRONG_SCRIPT_PATTERNS: Record<string, RegExp> = {
  hi: /\p{Script=Arabic}/u,
  ur: /\p{Script=Devanagari}/u,
};

function hasWrongScript(text: string, tag: string): boolean {
  return WRONG_SCRIPT_PATTERNS[tag]?.test(text) ?? false;
}

async function transcribeInLanguage(
  { transcriber, file, signal }: TranscriptionContext,
  tag: string,
): Promise<TranscribeResponse> {
  const languageCode = findWhisperCode(tag);
  const { englishName, script } = getLanguage(tag);
  if (languageCode === undefined) {
    const message = `speech recognition does not support ${englishName} (${tag})`;
    throw new ApiError("language_unsupported", message);
  }
  const prompt = SCRIPT_PROMPTS[tag];
  const transcription = await transcriber.transcribeAudio({ file, languageCode, prompt, signal });
  const text = extractSpokenText(transcription, prompt);
  if (hasWrongScript(text, tag)) {
    throw new ApiError("inference_failed", `the ${tag} transcript is not in script ${script}`);
  }
  return { text, detectedLang: tag };
}

async function transcribeWithDetection(
  context: TranscriptionContext,
  preferredTags: string[],
): Promise<TranscribeResponse> {
  const { transcriber, file, signal } = context;
  const transcription = await transcriber.transcribeAudio({ file, signal });
  const text = extractSpokenText(transcription);
  const detectedTag = getDetectedLanguage(transcription, preferredTags);
  const tag = choosePreferredLanguage(detectedTag, preferredTags);

  // Without a prompt, Whisper mixes Simplified and Traditional characters.
  const isChinese = findWhisperCode(tag) === "zh";
  if (tag !== detectedTag || isChinese || hasWrongScript(text, tag)) {
    return transcribeInLanguage(context, tag);
  }
  return { text, detectedLang: tag };
}

/** Returns the words in `context.file`, written in the script of their language. */
export function transcribeRecording(
  context: TranscriptionContext,
  { sourceLang, hintLang, homeLang }: TranscribeQuery,
): Promise<TranscribeResponse> {
  return sourceLang === DETECT
    ? transcribeWithDetection(context, hintLang ? [hintLang, homeLang] : [homeLang])
    : transcribeInLanguage(context, getBaseTag(sourceLang));
}
