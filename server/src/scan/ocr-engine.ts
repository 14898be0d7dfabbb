import { once } from "node:events";
import { rm } from "node:fs/promises";

import { Piscina } from "piscina";

import { ApiError } from "../http/api-error";
import type { ImageText, OcrLanguages, OcrResult, OcrTask } from "./ocr/ocr-task";
import { createTesseractDataDirectory } from "./ocr/tesseract-data";

export type OcrEngine = {
  /** Throws `service_unavailable` if the queue is full. */
  assertCapacity: () => void;
  /** Returns the text of an image file as blocks in reading order. Rejects when `signal` aborts. */
  readText: (file: Uint8Array, languages: OcrLanguages, signal?: AbortSignal) => Promise<ImageText>;
  close: () => Promise<void>;
};

type OcrThread = { pool: Piscina<OcrTask, OcrResult>; tesseractDataDirectory: string };

/** One running task and those that wait. The last one's wait must fit well within its timeout. */
export const MAX_PENDING_TASK_COUNT = 8;

function startOcrThread(): OcrThread {
  const tesseractDataDirectory = createTesseractDataDirectory();
  const pool = new Piscina<OcrTask, OcrResult>({
    filename: new URL("ocr/worker.js", import.meta.url).href,
    name: "runOcrTask",
    // The recognizers use two cores for one task, and a second thread would load every model again.
    minThreads: 1,
    maxThreads: 1,
    // By default an idle thread blocks its event loop, which the recognizers' own threads need.
    atomics: "disabled",
    execArgv: [],
    // V8 sizes a heap by the machine's memory, and would let this one's garbage grow far larger.
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 384 },
  });
  return { pool, tesseractDataDirectory };
}

/** Starts its thread, and loads the models, on the first scan. */
export function createOcrEngine(): OcrEngine {
  let thread: OcrThread | undefined;
  let pendingTaskCount = 0;

  function assertCapacity(): void {
    if (pendingTaskCount >= MAX_PENDING_TASK_COUNT) {
      throw new ApiError(
        "service_unavailable",
        `the OCR queue is full at ${pendingTaskCount} scans`,
      );
    }
  }

  async function readText(
    file: Uint8Array,
    languages: OcrLanguages,
    signal = new AbortController().signal,
  ): Promise<ImageText> {
    signal.throwIfAborted();
    assertCapacity();
    thread ??= startOcrThread();
    const { pool, tesseractDataDirectory } = thread;

    // Piscina's own `signal` option ends the thread, and the next scan would reload the models.
    const cancellationFlag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
    const cancellation = once(signal, "abort").then(() => {
      Atomics.store(cancellationFlag, 0, 1);
      throw signal.reason;
    });
    pendingTaskCount++;
    const completion = pool
      .run({ file, languages, tesseractDataDirectory, cancellationFlag })
      .finally(() => pendingTaskCount--);

    const result = await Promise.race([completion, cancellation]);
    if ("error" in result) {
      throw new ApiError(result.error.code, result.error.message);
    }
    return result;
  }

  async function close(): Promise<void> {
    if (thread) {
      await thread.pool.close({ force: true });
      await rm(thread.tesseractDataDirectory, { recursive: true, force: true });
    }
  }

  return { assertCapacity, readText, close };
}
