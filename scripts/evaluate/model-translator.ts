import { translateRequestSchema, type Mode } from "@lehja/contract";

import { createPlaceholder } from "../../dev/fakeModel/placeholder";
import { readConfig } from "../../server/src/config";
import { loadLanguageDetector } from "../../server/src/detection/language-detector";
import { ApiError } from "../../server/src/http/api-error";
import { createLanguageModel } from "../../server/src/inference/language-model";
import { StartupError } from "../../server/src/startup-error";
import { translateText } from "../../server/src/translation/translate-text";

/** Translates English `text`. Returns an empty string if the model fails or times out. */
type Translator = (text: string, targetLang: string, mode: Mode) => Promise<string>;

/** The config requires these, and a translation uses none of them. */
const UNUSED_SETTINGS = {
  DATABASE_URL: "unused",
  AUTH_SECRET: "unused-by-the-evaluation",
  SMTP_URL: "smtp://unused.invalid",
  MAIL_FROM: "unused",
};
/** The fake model has no sample for this text. */
const PROBE_TEXT = "The library stays open late during the winter.";

/** Binds `translateText` to the model at LLM_BASE_URL. Throws if that is the fake server. */
export async function createModelTranslator(
  environment: Record<string, string | undefined>,
): Promise<Translator> {
  const config = readConfig({ ...environment, ...UNUSED_SETTINGS });
  const dependencies = {
    languageDetector: await loadLanguageDetector(),
    languageModel: createLanguageModel(config),
  };

  async function translateSentence(text: string, targetLang: string, mode: Mode): Promise<string> {
    // With homeLang equal to targetLang, the model writes no pronunciation.
    const body = { text, sourceLang: "en", targetLang, homeLang: targetLang, mode };
    const request = translateRequestSchema.parse(body);
    const signal = AbortSignal.timeout(config.INFERENCE_TIMEOUT_MS);
    try {
      return (await translateText(dependencies, request, signal)).targetText;
    } catch (error) {
      if (signal.aborted || (error instanceof ApiError && error.code.startsWith("inference_"))) {
        return "";
      }
      throw error;
    }
  }

  const probeOutput = await translateSentence(PROBE_TEXT, "de", "casual");
  if (probeOutput === "") {
    throw new StartupError(`LLM_MODEL "${config.LLM_MODEL}" failed to translate a test sentence.`);
  }
  if (probeOutput === createPlaceholder(PROBE_TEXT, "de")) {
    throw new StartupError(
      "LLM_BASE_URL is the fake model server, which has no quality to measure.",
    );
  }
  return translateSentence;
}
