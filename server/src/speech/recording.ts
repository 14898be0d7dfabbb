import { MAX_AUDIO_SECONDS } from "@lehja/contract";
import { parseBuffer } from "music-metadata";

import { ApiError } from "../http/api-error";

/** Throws unless `body` is audio of at most MAX_AUDIO_SECONDS, and returns it as a file to upload. */
export async function parseRecording(body: unknown): Promise<File> {
  if (!Buffer.isBuffer(body)) {
    throw new ApiError("unsupported_media", "request body is missing; expected audio/*");
  }
  // The bytes decide the format, because Content-Type is only the client's claim. A WebM file from
  // MediaRecorder may state no duration, which the `duration` option then computes.
  const { format } = await parseBuffer(body, undefined, { duration: true, skipCovers: true }).catch(
    (cause: unknown) => {
      throw new ApiError("unsupported_media", "request body is not readable audio", { cause });
    },
  );
  const { hasAudio, hasVideo, duration } = format;
  if (!hasAudio || hasVideo) {
    throw new ApiError("unsupported_media", "request body must have audio and no video");
  }
  if (!duration) {
    throw new ApiError("no_speech", "the recording has no samples");
  }
  if (duration > MAX_AUDIO_SECONDS) {
    const message = `audio duration ${duration.toFixed(1)} s exceeds ${MAX_AUDIO_SECONDS} s`;
    throw new ApiError("payload_too_large", message);
  }
  return new File([new Uint8Array(body)], "recording");
}
