import { screen, waitFor } from "@testing-library/react-native";

import { backend } from "./backend";
import { microphone } from "./fake-audio";
import { sentRequests } from "./fake-network";
import { renderApp } from "./render-app";
import { openTab, pressButton } from "./user-actions";

export const TRANSCRIPTION_PATH = "/v1/audio/transcriptions";
export const SPEECH_PATH = "/v1/audio/speech";

/** Launches the app on the Voice tab, by default from English to Hindi. */
export async function renderVoiceTab(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp({ pair: { sourceLang: "en", targetLang: "hi" }, ...options });
  await openTab("Voice");
  return app;
}

/** Taps the mic, and waits until the app has heard enough to accept the recording. */
export async function startRecording() {
  await pressButton("Start speaking");
  await waitFor(() => expect(microphone.state).toBe("recording"));
  await waitFor(() => expect(microphone.readCount).toBeGreaterThanOrEqual(2));
}

export async function speakTurn() {
  await startRecording();
  await pressButton("Finish speaking");
}

/** Waits until the turn is neither running nor being spoken. */
export async function waitForTurnEnd() {
  await waitFor(() =>
    expect(screen.queryByRole("button", { name: "Cancel" })).not.toBeOnTheScreen(),
  );
}

/** Makes the recogniser answer its next request with `body`. */
export function queueTranscription(body: object) {
  backend.model.queueResponse(TRANSCRIPTION_PATH, { body });
}

export function countRequests(request: string) {
  return sentRequests.filter((sentRequest) => sentRequest === request).length;
}
