import {
  explainRequestSchema,
  explanationSchema,
  getMaxLength,
  PRO_MAX_LENGTH,
  TARGET_MAX_LENGTH,
  translateRequestSchema,
  translateResponseSchema,
} from "@lehja/contract";

import { assertModeAllowed, assertPro, assertTextLength } from "../account/plan-limits";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/api-error";
import type { App } from "../http/app-type";
import { createDeadlineSignal } from "../inference/client";
import { runWithQuota } from "../quota/quota";
import { explainTranslation } from "./explain-translation";
import { translateText } from "./translate-text";

const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

/** A paste can leave only zero-width characters, for which a model would invent a translation. */
function assertVisibleText(text: string): void {
  if (!VISIBLE_CHARACTER.test(text)) {
    throw new ApiError("invalid_request", "text has no visible character");
  }
}

export function registerTranslationRoutes(app: App, dependencies: Dependencies): void {
  const { config, languageModel } = dependencies;

  app.post(
    "/translate",
    { schema: { body: translateRequestSchema, response: { 200: translateResponseSchema } } },
    async (request, reply) => {
      const { body, caller } = request;
      assertModeAllowed(caller, body.mode);
      assertTextLength(body.text, getMaxLength(caller.isPro));
      assertVisibleText(body.text);

      const signal = createDeadlineSignal(reply, config.INFERENCE_TIMEOUT_MS);
      const { result, remainingCount } = await runWithQuota(dependencies, request, async () => ({
        result: await translateText(dependencies, body, signal),
        isCounted: true,
      }));
      const response = { ...result, left: remainingCount };
      if (!caller.isPro || !body.includeExplanation) {
        return response;
      }

      const translation = {
        ...body,
        sourceText: body.text,
        sourceLang: result.detectedLang,
        targetText: result.targetText,
      };
      try {
        const explanation = await explainTranslation(languageModel, translation, signal);
        return { ...response, explanation };
      } catch (error) {
        // The translation stands without it, and the client can ask /explain later.
        request.log.warn({ err: error }, "explanation was omitted");
        return response;
      }
    },
  );

  app.post(
    "/explain",
    { schema: { body: explainRequestSchema, response: { 200: explanationSchema } } },
    async ({ body, caller }, reply) => {
      assertPro(caller, "the explanation");
      assertTextLength(body.sourceText, PRO_MAX_LENGTH);
      assertTextLength(body.targetText, TARGET_MAX_LENGTH);

      const signal = createDeadlineSignal(reply, config.INFERENCE_TIMEOUT_MS);
      return explainTranslation(languageModel, body, signal);
    },
  );
}
