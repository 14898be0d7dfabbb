import { MAX_RECORDING_SECONDS } from "@lehja/contract";
import {
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from "expo-audio";

import { runInBackground } from "@/src/lib/log";

import { enterPlaybackMode, enterRecordingMode } from "./audio-mode";
import type { FileStorage } from "./file-storage";

/** Mono AAC at the recogniser's own sample rate, 240 KB a minute. */
export const RECORDING_OPTIONS: RecordingOptions = {
  extension: ".m4a",
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  android: { outputFormat: "mpeg4", audioEncoder: "aac" },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};
export const RECORDING_CONTENT_TYPE = "audio/mp4";
export const MAX_RECORDING_MS = MAX_RECORDING_SECONDS * 1000;

const METER_INTERVAL_MS = 100;
/** In dBFS. It is low, so that soft speech passes; the server rejects noise without words. */
const SILENCE_THRESHOLD_DB = -50;
const FULL_LEVEL_DB = -10;
/** The tap on the button alone can make one reading audible. */
const MIN_AUDIBLE_READING_COUNT = 2;

/** `level` runs from 0, silence, to 1. */
export type MeterReading = { level: number; durationMs: number };

type RecordingRequest = {
  recorder: AudioRecorder;
  fileStorage: FileStorage;
  stopSignal: AbortSignal;
  onReading: (reading: MeterReading) => void;
};

type Recording =
  | { outcome: "recorded"; bytes: Uint8Array<ArrayBuffer> }
  | { outcome: "no_speech" | "interrupted" };

let recorderReleased: Promise<unknown> = Promise.resolve();

/** Resolves with true if the app may record. It checks first, since a request pauses the app on Android. */
export async function requestMicrophonePermission(): Promise<boolean> {
  const { granted } = await getRecordingPermissionsAsync();
  return granted || (await requestRecordingPermissionsAsync()).granted;
}

function toLevel(decibels: number): number {
  const level = (decibels - SILENCE_THRESHOLD_DB) / (FULL_LEVEL_DB - SILENCE_THRESHOLD_DB);
  return Math.min(1, Math.max(0, level));
}

/** The only caller of `getStatus`: on Android, each call resets the peak level that it reports. */
function monitorRecording({
  recorder,
  stopSignal,
  onReading,
}: RecordingRequest): Promise<Recording["outcome"]> {
  return new Promise((resolve) => {
    let audibleCount = 0;
    const timer = setInterval(readMeter, METER_INTERVAL_MS);

    function endMonitoring(outcome: Recording["outcome"]): void {
      clearInterval(timer);
      resolve(outcome);
    }
    function handleStop(): void {
      endMonitoring(audibleCount >= MIN_AUDIBLE_READING_COUNT ? "recorded" : "no_speech");
    }
    function readMeter(): void {
      const { isRecording, durationMillis, metering = -Infinity } = recorder.getStatus();
      const level = toLevel(metering);
      audibleCount += level > 0 ? 1 : 0;
      onReading({ level, durationMs: durationMillis });
      if (!isRecording) {
        // iOS pauses the recorder for a phone call, sends no event, and would resume it afterwards.
        endMonitoring("interrupted");
      } else if (durationMillis >= MAX_RECORDING_MS) {
        handleStop();
      }
    }

    stopSignal.addEventListener("abort", handleStop);
    if (stopSignal.aborted) {
      handleStop();
    }
  });
}

async function runRecorder(request: RecordingRequest): Promise<Recording["outcome"]> {
  const { recorder } = request;
  try {
    await enterRecordingMode();
    await recorder.prepareToRecordAsync();
    recorder.record();
    return await monitorRecording(request);
  } finally {
    await recorder.stop();
    runInBackground("leave recording mode", enterPlaybackMode());
  }
}

async function recordToMemory(request: RecordingRequest): Promise<Recording> {
  const { recorder, fileStorage } = request;
  try {
    const outcome = await runRecorder(request);
    return outcome === "recorded"
      ? { outcome, bytes: await fileStorage.readFile(recorder.uri ?? "") }
      : { outcome };
  } finally {
    if (recorder.uri) {
      fileStorage.deleteFile(recorder.uri);
    }
  }
}

/**
 * Records until `stopSignal` aborts, the time limit passes or the system interrupts. Whatever the
 * outcome, it releases the microphone and deletes the file.
 */
export function recordSpeech(request: RecordingRequest): Promise<Recording> {
  // A cancelled recording may still be stopping, and Android refuses to prepare until it has.
  const recording = recorderReleased.then(() => recordToMemory(request));
  recorderReleased = Promise.allSettled([recording]);
  return recording;
}
