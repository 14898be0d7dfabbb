import type { SpeakRequest, Voice } from "@lehja/contract";

import type { Config } from "../config";
import { ApiError } from "../http/api-error";
import { createModelClient, type ModelResponse } from "./client";

export type Synthesizer = {
  synthesizeSpeech: (request: SpeakRequest, signal: AbortSignal) => Promise<ModelResponse>;
};

/** Byte offsets in the standard WAV header. Each size counts the bytes after its own field. */
const WAV_OFFSETS = { riffSize: 4, dataId: 36, dataSize: 40, samples: 44 };
const SIZE_FIELD_BYTES = 4;

function hasWavHeader(content: Buffer): boolean {
  return content.toString("latin1", WAV_OFFSETS.dataId, WAV_OFFSETS.dataSize) === "data";
}

/** Ollama streams its WAV, so the header claims 4 GB. Players take the duration from the header. */
function writeWavSizes(content: Buffer): void {
  for (const offset of [WAV_OFFSETS.riffSize, WAV_OFFSETS.dataSize]) {
    content.writeUInt32LE(content.length - offset - SIZE_FIELD_BYTES, offset);
  }
}

function assertHasAudio({ mediaType, content }: ModelResponse): void {
  const isEmpty = content.length <= (hasWavHeader(content) ? WAV_OFFSETS.samples : 0);
  if (!mediaType.startsWith("audio/") || isEmpty) {
    const description = `${content.length} bytes of Content-Type "${mediaType}"`;
    throw new ApiError("inference_failed", `TTS_BASE_URL returned no audio: ${description}`);
  }
}

export function createSynthesizer(config: Config): Synthesizer | null {
  const { TTS_BASE_URL: baseUrl, TTS_MODEL: model } = config;
  if (baseUrl === undefined || model === undefined) {
    return null;
  }
  const client = createModelClient(baseUrl);
  // An empty name selects the model's default voice on Ollama and LocalAI.
  const standardVoiceName = config.TTS_STANDARD_VOICE ?? "";
  const voiceNames: Record<Voice, string> = {
    standard: standardVoiceName,
    premium: config.TTS_PREMIUM_VOICE ?? standardVoiceName,
  };

  return {
    synthesizeSpeech: async ({ text, lang, voice }, signal) => {
      const body = {
        model,
        input: text,
        voice: voiceNames[voice],
        // The only container that Ollama produces.
        response_format: "wav",
        // LocalAI's extension, which Ollama ignores.
        language: new Intl.Locale(lang).language,
      };
      const audio = await client.post("/audio/speech", body, signal);
      assertHasAudio(audio);
      if (hasWavHeader(audio.content)) {
        writeWavSizes(audio.content);
      }
      return audio;
    },
  };
}
