import type { SpeakRequest } from "@lehja/contract";

/** About six minutes of 24 kHz WAV. */
const MAX_TOTAL_BYTES = 16 * 1024 * 1024;

function getCacheKey({ voice, lang, text }: SpeakRequest): string {
  return `${voice} ${lang} ${text}`;
}

/** Holds the latest audio from `POST /speak` for replay. It is in memory, so no spoken text stays on disk. */
export class SpeechCache {
  private readonly audioByKey = new Map<string, Uint8Array<ArrayBuffer>>();

  findAudio(request: SpeakRequest): Uint8Array<ArrayBuffer> | undefined {
    return this.audioByKey.get(getCacheKey(request));
  }

  /** Evicts the oldest entries to make room for `audio`. */
  addAudio(request: SpeakRequest, audio: Uint8Array<ArrayBuffer>): void {
    let totalBytes = audio.length;
    for (const [key, { length }] of [...this.audioByKey].reverse()) {
      totalBytes += length;
      if (totalBytes > MAX_TOTAL_BYTES) {
        this.audioByKey.delete(key);
      }
    }
    this.audioByKey.set(getCacheKey(request), audio);
  }

  clearAudio(): void {
    this.audioByKey.clear();
  }
}
