import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import * as flaggedTextModule from "@/src/lib/components/flags/flagged-text";
import * as turnListModule from "@/src/lib/components/voice/turn-list";

import { backend, CHAT_PATH } from "./support/backend";
import { microphone, speaker } from "./support/fake-audio";
import { setOnline } from "./support/fake-network";
import { cacheFiles } from "./support/fake-storage";
import { openTab, pressButton, setAppState } from "./support/user-actions";
import {
  countRequests,
  renderVoiceTab,
  speakTurn,
  startRecording,
  TRANSCRIPTION_PATH,
  waitForTurnEnd,
} from "./support/voice-actions";

const IDLE_STATUS = "Tap the mic and speak in English";

describe("before recording", () => {
  test("check 5: a denied microphone shows an explanation and a Settings link, and counts nothing", async () => {
    const app = await renderVoiceTab();
    microphone.isPermitted = false;

    await pressButton("Start speaking");
    await pressButton("Open Settings");

    expect(screen.getByText(/allow the microphone in your phone's settings/)).toBeOnTheScreen();
    expect(jest.mocked(Linking).openSettings.mock.calls).toHaveLength(1);
    expect(await waitFor(app.getRemainingCount)).toBe(20);
  });

  test("recording starts although the permission dialog sent the app to the background", async () => {
    let answerDialog: (isGranted: boolean) => void = () => {};
    await renderVoiceTab();
    microphone.isPermitted = false;
    microphone.askPermission = () => new Promise((resolve) => (answerDialog = resolve));
    await pressButton("Start speaking");
    await setAppState("background");

    answerDialog(true);

    expect(await screen.findByText("Listening in English…")).toBeOnTheScreen();
  });

  test("a language that the recogniser lacks is named, and the mic is disabled", async () => {
    await renderVoiceTab({ pair: { sourceLang: "or", targetLang: "hi" } });

    expect(screen.getByText("Lehja can't understand spoken Odia yet.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Start speaking" })).toBeDisabled();
  });

  test("offline, the notice is shown and the mic is disabled", async () => {
    await renderVoiceTab();

    await setOnline(false);

    expect(screen.getByText("Offline — translation needs a connection.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Start speaking" })).toBeDisabled();
  });

  test("a microphone that is in use is reported", async () => {
    await renderVoiceTab();
    microphone.onPrepare = () => Promise.reject(new Error("session activation failed"));

    await pressButton("Start speaking");

    expect(await screen.findByText(/^Couldn't record/)).toBeOnTheScreen();
  });
});

describe("a recording", () => {
  test("is mono AAC at 240 KB a minute", async () => {
    await renderVoiceTab();

    expect(microphone.options).toMatchObject({
      numberOfChannels: 1,
      bitRate: 32_000,
      android: { audioEncoder: "aac" },
      ios: { outputFormat: "aac " },
    });
  });

  test("stops itself at 60 seconds, and is translated", async () => {
    await renderVoiceTab();
    await startRecording();

    microphone.durationMs = 60_000;

    expect(await screen.findByText("स्टेशन कहाँ है?")).toBeOnTheScreen();
  });

  test("renders neither the list nor a turn on a level-meter tick", async () => {
    const renderList = jest.spyOn(turnListModule, "TurnList");
    const renderTurnText = jest.spyOn(flaggedTextModule, "FlaggedText");
    const getRenderCounts = () => [renderList, renderTurnText].map(({ mock }) => mock.calls.length);
    await renderVoiceTab();
    await speakTurn();
    await startRecording();
    const renderCounts = getRenderCounts();

    microphone.durationMs = 4000;
    await screen.findByText("0:04 / 1:00");

    expect(renderCounts).not.toContain(0);
    expect(getRenderCounts()).toEqual(renderCounts);
  });

  test("is not uploaded when it is silent", async () => {
    await renderVoiceTab();
    microphone.levelDb = -65;

    await speakTurn();

    expect(await screen.findByText("Didn't catch that")).toBeOnTheScreen();
    expect(countRequests("POST /transcribe")).toBe(0);
  });

  test("counts nothing when the server finds no words in it", async () => {
    const app = await renderVoiceTab();
    microphone.fixtureName = "silence.m4a";

    await speakTurn();

    expect(await screen.findByText("Didn't catch that")).toBeOnTheScreen();
    expect(await app.getRemainingCount()).toBe(20);
  });

  test("is deleted after a successful turn", async () => {
    await renderVoiceTab();

    await speakTurn();
    await waitForTurnEnd();

    expect(cacheFiles.size).toBe(0);
  });

  test("stops the previous turn's speech", async () => {
    await renderVoiceTab();
    speaker.phoneOutcome = "held";
    await speakTurn();
    await waitFor(() => expect(speaker.activeSounds).toHaveLength(1));

    await startRecording();

    expect(speaker.activeSounds).toEqual([]);
  });

  test.each([
    ["leaving the tab", () => openTab("Translate")],
    ["going to the background", () => setAppState("background")],
    ["a phone call", () => Promise.resolve((microphone.state = "paused"))],
    ["Cancel", () => pressButton("Cancel")],
  ])("is discarded, and the microphone released, on %s", async (_cause, interruptRecording) => {
    await renderVoiceTab();
    await startRecording();

    await interruptRecording();

    await waitFor(() => expect(microphone.state).toBe("released"));
    expect(cacheFiles.size).toBe(0);
    expect(countRequests("POST /transcribe")).toBe(0);
  });
});

describe("Cancel", () => {
  test("while the recorder prepares lets the next recording start", async () => {
    let finishPreparing = () => {};
    const prepared = new Promise<void>((resolve) => (finishPreparing = resolve));
    await renderVoiceTab();
    microphone.onPrepare = () => prepared;
    await pressButton("Start speaking");

    await pressButton("Cancel");
    await pressButton("Start speaking");
    finishPreparing();

    await waitFor(() => expect(microphone.readCount).toBeGreaterThan(0));
    expect(screen.getByText("Listening in English…")).toBeOnTheScreen();
  });

  test("while recording returns to idle", async () => {
    await renderVoiceTab();
    await startRecording();

    await pressButton("Cancel");

    expect(screen.getByText(IDLE_STATUS)).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  test.each([
    ["transcribing", TRANSCRIPTION_PATH],
    ["translating", CHAT_PATH],
  ])("while %s aborts the request and counts nothing", async (_status, path) => {
    const app = await renderVoiceTab();
    const request = backend.model.holdNextRequest(path);
    await speakTurn();
    await waitFor(() => request.received);

    await pressButton("Cancel");

    await request.closed;
    expect(screen.getByText(IDLE_STATUS)).toBeOnTheScreen();
    await waitFor(async () => expect(await app.getRemainingCount()).toBe(20));
  });

  test("while speaking stops the sound and keeps the turn", async () => {
    await renderVoiceTab();
    speaker.phoneOutcome = "held";
    await speakTurn();
    await waitFor(() => expect(speaker.activeSounds).toHaveLength(1));

    await pressButton("Cancel");

    expect(speaker.activeSounds).toEqual([]);
    expect(screen.getByText("स्टेशन कहाँ है?")).toBeOnTheScreen();
  });
});

describe("while translating", () => {
  test("the transcript is already shown", async () => {
    await renderVoiceTab();
    backend.model.holdNextRequest(CHAT_PATH);

    await speakTurn();

    expect(await screen.findByText("Where is the station?")).toBeOnTheScreen();
    expect(screen.getByText("Translating…")).toBeOnTheScreen();
  });

  test("going to the background keeps the transcript for Retry", async () => {
    await renderVoiceTab();
    backend.model.holdNextRequest(CHAT_PATH);
    await speakTurn();
    await screen.findByText("Translating…");

    await setAppState("background");

    expect(screen.getByText("Where is the station?")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });
});
