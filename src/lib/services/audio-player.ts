import { createAudioPlayer } from "expo-audio";

/** Plays the file at `uri`. Resolves when it ends, the system interrupts it or `signal` aborts. */
export async function playAudioFile(uri: string, signal: AbortSignal): Promise<void> {
  if (signal.aborted) {
    return;
  }
  const player = createAudioPlayer(uri);
  let subscription: { remove: () => void } | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      let hasStarted = false;
      subscription = player.addListener("playbackStatusUpdate", (status) => {
        // A phone call or unplugged headphones pause the player, and it may never finish.
        const isInterrupted = hasStarted && !status.playing && !status.isBuffering;
        hasStarted ||= status.playing;
        if (status.error) {
          reject(new Error(`playback of ${uri} failed: ${status.error}`));
        } else if (status.didJustFinish || isInterrupted) {
          resolve();
        }
      });
      signal.addEventListener("abort", () => resolve());
      player.play();
    });
  } finally {
    subscription?.remove();
    // This also stops the sound. On iOS, `pause` would deactivate the session under the next sound.
    player.release();
  }
}
