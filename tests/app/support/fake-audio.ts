import { readFileSync } from "node:fs";

import type { AudioMode, AudioStatus, RecordingOptions } from "expo-audio";
import type { SpeechOptions } from "expo-speech";

import { cacheFiles } from "./fake-storage";

type Sound =
  { source: "phone"; text: string; language?: string; voice?: string } | { source: "server" };

const RECORDING_URI = "file:///cache/recording.m4a";
const MAX_SPEECH_INPUT_LENGTH = 4000;

function createMicrophone() {
  return {
    isPermitted: true,
    /** Resolves with the user's answer to the permission dialog. */
    askPermission: () => Promise.resolve(false),
    state: "released" as "released" | "prepared" | "recording" | "paused",
    levelDb: -20,
    durationMs: 0,
    /** How often the app has read the level of the current recording. */
    readCount: 0,
    fixtureName: "speech.m4a",
    options: null as RecordingOptions | null,
    /** Runs while the recorder prepares. */
    onPrepare: () => Promise.resolve(),
  };
}

function createSpeaker() {
  return {
    voiceLocales: ["en-IN", "hi-IN", "ta-IN", "ja-JP"],
    /** With `held`, a sound plays until the app stops it. */
    phoneOutcome: "done" as "done" | "held" | "failed",
    playerOutcome: "done" as "done" | "held" | "failed" | "interrupted",
    /** Each sound that would be audible on an iPhone's loudspeaker with the silent switch on. */
    sounds: [] as Sound[],
    /** The sounds that are playing now. */
    activeSounds: [] as Sound[],
  };
}

export const microphone = createMicrophone();
export const speaker = createSpeaker();
let audioMode: Partial<AudioMode> = {};

export function resetAudio() {
  Object.assign(microphone, createMicrophone());
  Object.assign(speaker, createSpeaker());
  audioMode = {};
}

function startSound(sound: Sound) {
  speaker.activeSounds.push(sound);
  if (audioMode.playsInSilentMode && !audioMode.allowsRecording) {
    speaker.sounds.push(sound);
  }
}

function endSounds(isEnded: (sound: Sound) => boolean) {
  speaker.activeSounds = speaker.activeSounds.filter((sound) => !isEnded(sound));
}

/** Throws wherever the Android or the iOS recorder does. */
const recorder = {
  uri: RECORDING_URI,
  async prepareToRecordAsync() {
    if (microphone.state !== "released") {
      throw new Error(`cannot prepare a recorder in state ${microphone.state}`);
    }
    microphone.state = "prepared";
    microphone.readCount = 0;
    cacheFiles.set(RECORDING_URI, new Uint8Array());
    await microphone.onPrepare();
  },
  record() {
    if (!microphone.isPermitted || !audioMode.allowsRecording) {
      throw new Error("record needs the permission and allowsRecording");
    }
    microphone.state = "recording";
  },
  getStatus() {
    microphone.readCount += 1;
    return {
      isRecording: microphone.state === "recording",
      durationMillis: microphone.durationMs,
      metering: microphone.levelDb,
    };
  },
  stop() {
    const content = readFileSync(`tests/fixtures/audio/${microphone.fixtureName}`);
    cacheFiles.set(RECORDING_URI, new Uint8Array(content));
    microphone.state = "released";
    return Promise.resolve();
  },
};

function createAudioPlayer(uri: string) {
  const sound: Sound = { source: "server" };
  let emitStatus: (status: Partial<AudioStatus>) => void;
  return {
    addListener(_event: string, listener: typeof emitStatus) {
      emitStatus = listener;
      return { remove: () => undefined };
    },
    play() {
      emitStatus({ playing: false });
      if (!cacheFiles.has(uri) || speaker.playerOutcome === "failed") {
        emitStatus({ playing: false, error: "Source error" });
        return;
      }
      startSound(sound);
      emitStatus({ playing: true });
      if (speaker.playerOutcome !== "held") {
        emitStatus({ playing: false, didJustFinish: speaker.playerOutcome === "done" });
      }
    },
    release: () => endSounds((activeSound) => activeSound === sound),
  };
}

export const expoAudioMock = {
  AudioQuality: { HIGH: 0x60 },
  IOSOutputFormat: { MPEG4AAC: "aac " },
  createAudioPlayer,
  getRecordingPermissionsAsync: () => Promise.resolve({ granted: microphone.isPermitted }),
  async requestRecordingPermissionsAsync() {
    microphone.isPermitted = await microphone.askPermission();
    return { granted: microphone.isPermitted };
  },
  setAudioModeAsync(mode: Partial<AudioMode>) {
    audioMode = mode;
    return Promise.resolve();
  },
  useAudioRecorder(options: RecordingOptions) {
    microphone.options = options;
    return recorder;
  },
};

export const expoSpeechMock = {
  getAvailableVoicesAsync: () =>
    Promise.resolve(
      speaker.voiceLocales.map((language) => ({
        identifier: `${language}-language`,
        language,
        quality: "Default",
      })),
    ),
  speak(text: string, { language, voice, onStart, onDone, onError }: SpeechOptions) {
    if (speaker.phoneOutcome === "failed" || text.length > MAX_SPEECH_INPUT_LENGTH) {
      onError?.(new Error("the engine refused the utterance"));
      return;
    }
    const sound: Sound = { source: "phone", text, language, voice };
    startSound(sound);
    onStart?.();
    if (speaker.phoneOutcome === "done") {
      endSounds((activeSound) => activeSound === sound);
      onDone?.();
    }
  },
  stop: () => Promise.resolve(endSounds(({ source }) => source === "phone")),
};
