import { FormData } from "undici";
import { z } from "zod";

import type { Config } from "../config";
import { ApiError } from "../http/api-error";
import { createModelClient, ModelStatusError } from "./client";
import { parseJson } from "./parse-json";

const transcriptionSchema = z.object({
  text: z.string(),
  /** A name from whisper.cpp ("hindi"), or a code from vLLM ("hi"). */
  language: z.string().nullish(),
  /** vLLM gives no `no_speech_prob`. */
  segments: z.array(z.object({ text: z.string(), no_speech_prob: z.number().nullish() })).nullish(),
  /** Keyed by language code. Only whisper.cpp gives them. */
  language_probabilities: z.record(z.string(), z.number()).optional(),
});
export type Transcription = z.infer<typeof transcriptionSchema>;

type TranscriptionRequest = {
  file: File;
  /** Whisper's code. Without it, the server detects the language. */
  languageCode?: string;
  /** Text that the model continues, in the same script. */
  prompt?: string;
  signal: AbortSignal;
};

export type Transcriber = {
  transcribeAudio: (request: TranscriptionRequest) => Promise<Transcription>;
};

/**
 * By default whisper.cpp splits segments at 60 bytes, even inside a word or a UTF-8 sequence, and
 * drops `no_speech_prob` from all but the first part. No segment reaches this length.
 */
const MAX_SEGMENT_BYTES = 100_000;

function createForm(model: string, request: TranscriptionRequest, language?: string): FormData {
  const form = new FormData();
  form.set("model", model);
  form.set("file", request.file);
  form.set("response_format", "verbose_json");
  if (language) {
    form.set("language", language);
  }
  if (request.prompt) {
    form.set("prompt", request.prompt);
  }
  // The remaining fields are whisper.cpp's. vLLM ignores fields that it does not know.
  form.set("max_len", String(MAX_SEGMENT_BYTES));
  if (request.languageCode) {
    // The probabilities cost an extra encoder pass, and only detection uses them.
    form.set("no_language_probabilities", "true");
  }
  return form;
}

export function createTranscriber(config: Config): Transcriber | null {
  const { STT_BASE_URL: baseUrl, STT_MODEL: model } = config;
  if (baseUrl === undefined || model === undefined) {
    return null;
  }
  const client = createModelClient(baseUrl);

  const sendAudio = async (
    request: TranscriptionRequest,
    language?: string,
  ): Promise<Transcription> => {
    const form = createForm(model, request, language);
    const { content } = await client.post("/audio/transcriptions", form, request.signal);
    // whisper.cpp 1.8 answers 200 with `{"error"}` for audio that it cannot decode.
    const result = transcriptionSchema.safeParse(parseJson(content.toString()));
    if (!result.success) {
      throw new ApiError("inference_failed", "the response of STT_BASE_URL has no transcript");
    }
    return result.data;
  };

  // whisper.cpp assumes English unless `language` is "auto". vLLM refuses "auto" before it decodes
  // the audio, and detects the language when the field is absent.
  const sendAudioForDetection = async (request: TranscriptionRequest): Promise<Transcription> => {
    try {
      return await sendAudio(request, "auto");
    } catch (error) {
      if (error instanceof ModelStatusError && error.modelStatus === 400) {
        return sendAudio(request);
      }
      throw error;
    }
  };

  return {
    transcribeAudio: (request) =>
      request.languageCode
        ? sendAudio(request, request.languageCode)
        : sendAudioForDetection(request),
  };
}
