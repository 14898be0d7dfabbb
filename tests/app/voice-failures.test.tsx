import { screen, waitFor } from "@testing-library/react-native";

import { backend, CHAT_PATH } from "./support/backend";
import { microphone, speaker } from "./support/fake-audio";
import { loseNextResponse } from "./support/fake-network";
import { pressButton } from "./support/user-actions";
import {
  countRequests,
  queueTranscription,
  renderVoiceTab,
  speakTurn,
  TRANSCRIPTION_PATH,
  waitForTurnEnd,
} from "./support/voice-actions";

const HINDI_TEXT = "स्टेशन कहाँ है?";

describe("plan limits", () => {
  test("the twentieth turn is heard, even through the server's voice", async () => {
    await renderVoiceTab({ usedCount: 19 });
    speaker.voiceLocales = [];

    await speakTurn();
    await waitForTurnEnd();

    expect(screen.getByText("left today: 0")).toBeOnTheScreen();
    expect(speaker.sounds).toEqual([{ source: "server" }]);
  });

  test("a spent quota opens the paywall before recording", async () => {
    await renderVoiceTab({ usedCount: 20 });

    await pressButton("Start speaking");

    expect(await screen.findByText("You've used today's free translations.")).toBeOnTheScreen();
    expect(microphone.state).toBe("released");
  });

  test("a transcript over the length limit opens in Translate, whole and uncounted", async () => {
    const text = "Please wait for me here. ".repeat(24).trim();
    const app = await renderVoiceTab();
    queueTranscription({ text });

    await speakTurn();

    expect(await screen.findByLabelText("Text to translate")).toHaveDisplayValue(text);
    expect(await waitFor(app.getRemainingCount)).toBe(20);
  });
});

describe("failures", () => {
  test("text that the recogniser invents for silence counts nothing", async () => {
    const text = "Thanks for watching";
    const app = await renderVoiceTab();
    queueTranscription({ text, segments: [{ text, no_speech_prob: 0.9 }] });

    await speakTurn();

    expect(await screen.findByText("Didn't catch that")).toBeOnTheScreen();
    expect(await app.getRemainingCount()).toBe(20);
  });

  test('a spoken "Thank you" is not taken for silence', async () => {
    const text = "Thank you";
    await renderVoiceTab();
    queueTranscription({ text, segments: [{ text, no_speech_prob: 0.05 }] });

    await speakTurn();

    expect(await screen.findByText("शुक्रिया")).toBeOnTheScreen();
  });

  test("Retry translates the transcript without a new recording", async () => {
    await renderVoiceTab();
    backend.model.queueResponse(CHAT_PATH, { status: 503, body: {} });
    await speakTurn();

    await pressButton("Retry");

    expect(await screen.findByText(HINDI_TEXT)).toBeOnTheScreen();
    expect(countRequests("POST /transcribe")).toBe(1);
  });

  test("Retry after a lost response counts once", async () => {
    const app = await renderVoiceTab();
    loseNextResponse("/translate");
    await speakTurn();

    await pressButton("Retry");
    await waitForTurnEnd();

    expect(await app.getRemainingCount()).toBe(19);
  });

  test("an unavailable recogniser offers typing", async () => {
    await renderVoiceTab();
    backend.model.queueResponse(TRANSCRIPTION_PATH, { status: 503, body: {} });
    await speakTurn();

    await pressButton("Type instead");

    expect(await screen.findByLabelText("Text to translate")).toBeOnTheScreen();
  });
});
