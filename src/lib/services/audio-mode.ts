import { setAudioModeAsync } from "expo-audio";

// iOS resets each omitted field, so both modes state `playsInSilentMode`.

/** On iOS this also pauses other apps' audio, which would otherwise be recorded. */
export function enterRecordingMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: true,
    interruptionMode: "doNotMix",
  });
}

/** Mixing needs no audio focus, which Android would withhold until a phone call has ended. */
export function enterPlaybackMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: false,
    interruptionMode: "mixWithOthers",
  });
}
