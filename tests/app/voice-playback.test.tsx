import { screen, waitFor } from "@testing-library/react-native";

import { backend, queueTranslation } from "./support/backend";
import { speaker } from "./support/fake-audio";
import { setOnline } from "./support/fake-network";
import { cacheFiles } from "./support/fake-storage";
import { renderApp } from "./support/render-app";
import { openTab, pressButton, setAppState, translateText } from "./support/user-actions";
import { countRequests, renderVoiceTab, speakTurn, SPEECH_PATH } from "./support/voice-actions";

const PREMIUM = { plan: "pro_monthly", settings: { voice: "premium" } } as const;
const PHONE_SOUND = { source: "phone", text: "स्टेशन कहाँ है?" };
const SERVER_SOUND = { source: "server" };

async function renderResult(options?: Parameters<typeof renderApp>[0]) {
  await renderApp(options);
  await translateText("Where is the station?");
  await screen.findByText("स्टेशन कहाँ है?");
}

/** Presses Play, and waits until the sound has ended. */
async function playResult() {
  await pressButton("Play");
  await screen.findByRole("button", { name: "Play" });
}

describe("the standard voice", () => {
  test("is the phone's, addressed by its identifier and bare language", async () => {
    await renderResult();

    await playResult();

    expect(speaker.sounds).toEqual([{ ...PHONE_SOUND, voice: "hi-IN-language", language: "hi" }]);
    expect(countRequests("POST /speak")).toBe(0);
  });

  test("is the server's when the phone has none for the language", async () => {
    await renderResult();
    speaker.voiceLocales = ["en-US"];

    await playResult();

    expect(speaker.sounds).toEqual([SERVER_SOUND]);
  });

  test("is the server's when the phone's voice fails", async () => {
    await renderResult();
    speaker.phoneOutcome = "failed";

    await playResult();

    expect(speaker.sounds).toEqual([SERVER_SOUND]);
  });

  test("is named as missing when the phone has none and is offline", async () => {
    await renderResult();
    speaker.voiceLocales = ["en-US"];
    await setOnline(false);

    await playResult();

    expect(screen.getByText(/^This phone has no Hindi voice/)).toBeOnTheScreen();
  });

  test("replaces a saved premium setting on the Free plan", async () => {
    await renderResult({ settings: { voice: "premium" } });

    await playResult();

    expect(countRequests("POST /speak")).toBe(0);
  });
});

describe("the premium voice", () => {
  test("is requested once, however often it is played", async () => {
    await renderResult(PREMIUM);

    await playResult();
    await playResult();

    expect(speaker.sounds).toEqual([SERVER_SOUND, SERVER_SOUND]);
    expect(countRequests("POST /speak")).toBe(1);
  });

  test("leaves no audio file behind", async () => {
    await renderResult(PREMIUM);

    await playResult();

    expect(cacheFiles.size).toBe(0);
  });

  test("falls back to the phone's when the server fails, and does not ask again on replay", async () => {
    await renderResult(PREMIUM);
    backend.model.queueResponse(SPEECH_PATH, { status: 500, body: {} });

    await playResult();
    await playResult();

    expect(speaker.sounds).toMatchObject([PHONE_SOUND, PHONE_SOUND]);
    expect(countRequests("POST /speak")).toBe(1);
  });

  test("falls back to the phone's when the server does not answer", async () => {
    await renderResult(PREMIUM);
    backend.model.holdNextRequest(SPEECH_PATH);

    await playResult();

    expect(speaker.sounds).toMatchObject([PHONE_SOUND]);
  });

  test("falls back to the phone's when its audio cannot be played", async () => {
    await renderResult(PREMIUM);
    speaker.playerOutcome = "failed";

    await playResult();

    expect(speaker.sounds).toMatchObject([PHONE_SOUND]);
  });

  test("is not requested offline", async () => {
    await renderResult(PREMIUM);
    await setOnline(false);
    const fetchSpy = jest.spyOn(globalThis, "fetch");

    await playResult();

    expect(speaker.sounds).toMatchObject([PHONE_SOUND]);
    expect(fetchSpy).not.toHaveBeenCalledWith(`${backend.url}/speak`, expect.anything());
  });

  test("stays silent and aborts its request on Stop", async () => {
    await renderResult(PREMIUM);
    const request = backend.model.holdNextRequest(SPEECH_PATH);
    await pressButton("Play");
    await waitFor(() => request.received);

    await pressButton("Stop");

    await waitFor(() => request.closed);
    expect(speaker.sounds).toEqual([]);
  });

  test("ends when a phone call pauses it", async () => {
    await renderResult(PREMIUM);
    speaker.playerOutcome = "interrupted";

    await playResult();

    expect(speaker.sounds).toEqual([SERVER_SOUND]);
    expect(speaker.activeSounds).toEqual([]);
  });
});

describe("a sound", () => {
  test.each([
    ["Stop", () => pressButton("Stop")],
    ["going to the background", () => setAppState("background")],
    ["clearing its result", () => pressButton("Clear text")],
  ])("ends on %s", async (_cause, endSound) => {
    await renderResult();
    speaker.phoneOutcome = "held";
    await pressButton("Play");
    await waitFor(() => expect(speaker.activeSounds).toHaveLength(1));

    await endSound();

    expect(speaker.activeSounds).toEqual([]);
  });

  test("ends when another starts", async () => {
    await renderVoiceTab();
    speaker.phoneOutcome = "held";
    await speakTurn();
    await waitFor(() => expect(speaker.activeSounds).toHaveLength(1));
    await openTab("Translate");
    await translateText("Give 2.5 ml every 6 hours");

    await pressButton("Play");

    expect(speaker.activeSounds).toMatchObject([{ text: "हर 6 घंटे में 2.5 ml दीजिए।" }]);
  });
});

describe("auto-play", () => {
  test("is off at first", async () => {
    await renderResult();

    expect(speaker.sounds).toEqual([]);
  });

  test("speaks a typed result", async () => {
    await renderResult({ settings: { autoPlay: true } });

    expect(speaker.sounds).toMatchObject([PHONE_SOUND]);
  });

  test("does not speak a result whose number changed", async () => {
    await renderApp({ settings: { autoPlay: true } });
    queueTranslation("हर 6 घंटे में 25 ml दें।");
    queueTranslation("हर 6 घंटे में 25 ml दें।");

    await translateText("Give 2.5 ml every 6 hours");

    await screen.findByText("Check before you use this");
    expect(speaker.sounds).toEqual([]);
  });
});
