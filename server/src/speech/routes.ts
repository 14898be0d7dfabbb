import {
  getLanguage,
  getMaxSpeakLength,
  MAX_AUDIO_BYTES,
  speakRequestSchema,
  transcribeQuerySchema,
  transcribeResponseSchema,
} from "@lehja/contract";

import { assertPro, assertTextLength } from "../account/plan-limits";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/api-error";
import type { App } from "../http/app-type";
import { acceptBinaryBodies } from "../http/binary-body";
import { createDeadlineSignal } from "../inference/client";
import { assertQuotaRemains } from "../quota/quota";
import { parseRecording } from "./recording";
import { transcribeRecording } from "./transcribe";

function registerTranscribeRoute(app: App, dependencies: Dependencies): void {
  const { config, transcriber } = dependencies;
  const schema = {
    querystring: transcribeQuerySchema,
    response: { 200: transcribeResponseSchema },
  };

  app.post("/transcribe", { schema, bodyLimit: MAX_AUDIO_BYTES }, async (request, reply) => {
    if (!transcriber) {
      throw new ApiError("service_unavailable", "STT_BASE_URL or STT_MODEL is not set");
    }
    const file = await parseRecording(request.body);
    // The turn is counted by the /translate call that follows.
    await assertQuotaRemains(dependencies, request.caller);
    const signal = createDeadlineSignal(reply, config.INFERENCE_TIMEOUT_MS);
    return transcribeRecording({ transcriber, file, signal }, request.query);
  });
}

/** `/speak` requires no quota, so that the day's last translation can be spoken. */
function registerSpeakRoute(app: App, { config, synthesizer }: Dependencies): void {
  app.post("/speak", { schema: { body: speakRequestSchema } }, async ({ body, caller }, reply) => {
    if (!synthesizer) {
      throw new ApiError("service_unavailable", "TTS_BASE_URL or TTS_MODEL is not set");
    }
    if (body.voice === "premium") {
      assertPro(caller, "voice premium");
    }
    assertTextLength(body.text, getMaxSpeakLength(caller.isPro));
    // The protocol has no error for a language that the voice lacks, so the audio would be wrong.
    if (config.TTS_LANGUAGES && !config.TTS_LANGUAGES.includes(body.lang)) {
      const message = `TTS_LANGUAGES lacks ${getLanguage(body.lang).englishName} (${body.lang})`;
      throw new ApiError("language_unsupported", message);
    }
    const signal = createDeadlineSignal(reply, config.INFERENCE_TIMEOUT_MS);
    const { mediaType, content } = await synthesizer.synthesizeSpeech(body, signal);
    return reply.type(mediaType).send(content);
  });
}

export function registerSpeechRoutes(app: App, dependencies: Dependencies): void {
  registerSpeakRoute(app, dependencies);
  app.register((audioScope: App, _options, done) => {
    acceptBinaryBodies(audioScope, /^audio\//);
    registerTranscribeRoute(audioScope, dependencies);
    done();
  });
}
