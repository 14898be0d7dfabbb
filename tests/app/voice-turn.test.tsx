import { screen, waitFor } from "@testing-library/react-native";

import { backend, queueTranslation } from "./support/backend";
import { speaker } from "./support/fake-audio";
import { openTab, pressButton } from "./support/user-actions";
import {
  queueTranscription,
  renderVoiceTab,
  speakTurn,
  SPEECH_PATH,
  waitForTurnEnd,
} from "./support/voice-actions";

const ENGLISH_TEXT = "Where is the station?";
const HINDI_TEXT = "स्टेशन कहाँ है?";

describe("a turn", () => {
  test("shows the transcript, the translation and its pronunciation", async () => {
    await renderVoiceTab();

    await speakTurn();

    expect(await screen.findByText(HINDI_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(ENGLISH_TEXT)).toBeOnTheScreen();
    expect(screen.getByText("steshan kahaan hai?")).toBeOnTheScreen();
  });

  test("is spoken without a tap, on the loudspeaker and with the silent switch on", async () => {
    await renderVoiceTab();

    await speakTurn();
    await waitForTurnEnd();

    expect(speaker.sounds).toMatchObject([{ source: "phone", text: HINDI_TEXT }]);
  });

  test("counts once, also when it is replayed", async () => {
    const app = await renderVoiceTab();
    await speakTurn();

    await pressButton("Replay");

    await waitFor(() => expect(speaker.sounds).toHaveLength(2));
    expect(await app.getRemainingCount()).toBe(19);
  });

  test("is saved to history as a voice translation", async () => {
    const { connection } = await renderVoiceTab({
      pair: { sourceLang: "detect", targetLang: "hi" },
    });

    await speakTurn();
    await waitForTurnEnd();

    expect(await connection.getAllAsync("SELECT * FROM translations", [])).toMatchObject([
      { sourceText: ENGLISH_TEXT, sourceLang: "en", detected: 1, inputType: "voice" },
    ]);
  });

  test("is shown although it could not be saved", async () => {
    const { connection } = await renderVoiceTab();
    await connection.execAsync("PRAGMA query_only = ON");

    await speakTurn();

    expect(await screen.findByText(HINDI_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(/^Not saved to history/)).toBeOnTheScreen();
  });

  test("opens in Translate when its transcript is tapped", async () => {
    await renderVoiceTab();
    await speakTurn();
    await waitForTurnEnd();

    await pressButton(ENGLISH_TEXT);

    expect(await screen.findByLabelText("Text to translate")).toHaveDisplayValue(ENGLISH_TEXT);
  });

  test("opens in Translate with the star that it got since", async () => {
    await renderVoiceTab();
    await speakTurn();
    await waitForTurnEnd();
    await pressButton(ENGLISH_TEXT);
    await pressButton("Add to phrasebook");
    await openTab("Voice");

    await pressButton(ENGLISH_TEXT);

    expect(await screen.findByRole("button", { name: "Remove from phrasebook" })).toBeOnTheScreen();
  });

  test("opens in full screen", async () => {
    await renderVoiceTab();
    await speakTurn();

    await pressButton("Show full screen");

    expect(await screen.findByRole("heading", { name: HINDI_TEXT })).toBeOnTheScreen();
  });

  test("shows its flags", async () => {
    await renderVoiceTab({ plan: "pro_monthly", settings: { mode: "medical" } });
    queueTranscription({ text: "I am allergic to peanuts" });

    await speakTurn();

    expect(await screen.findByRole("button", { name: "Peanuts" })).toBeOnTheScreen();
  });

  test("warns instead of speaking when a number changed", async () => {
    await renderVoiceTab();
    queueTranscription({ text: "Give 2.5 ml every 6 hours" });
    queueTranslation("हर 6 घंटे में 25 ml दें।");
    queueTranslation("हर 6 घंटे में 25 ml दें।");

    await speakTurn();
    await waitForTurnEnd();

    expect(screen.getByText("Check before you use this")).toBeOnTheScreen();
    expect(speaker.sounds).toEqual([]);
  });

  test("ends and names the missing voice when neither the phone nor the server speaks Odia", async () => {
    await renderVoiceTab({ pair: { sourceLang: "en", targetLang: "or" } });
    speaker.voiceLocales = ["en-US"];
    backend.model.queueResponse(SPEECH_PATH, { status: 500, body: {} });

    await speakTurn();
    await waitForTurnEnd();

    expect(screen.getByText(/^This phone has no Odia voice/)).toBeOnTheScreen();
    expect(speaker.sounds).toEqual([]);
  });

  test("leaves the screen when it is deleted from History", async () => {
    await renderVoiceTab();
    await speakTurn();
    await waitForTurnEnd();

    await openTab("History");
    await pressButton("Clear all");
    await pressButton("Clear history");
    await openTab("Voice");

    expect(await screen.findByText("Speak, and Lehja says it aloud in Hindi.")).toBeOnTheScreen();
  });

  test("leaves the screen on Clear", async () => {
    await renderVoiceTab();
    await speakTurn();

    await pressButton("Clear");

    expect(screen.queryByText(HINDI_TEXT)).not.toBeOnTheScreen();
  });
});
