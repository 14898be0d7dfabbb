import { screen, waitFor } from "@testing-library/react-native";

import { backend, CHAT_PATH, queueTranslation } from "./support/backend";
import { microphone, speaker } from "./support/fake-audio";
import { loseNextResponse } from "./support/fake-network";
import { openTab, pickOption, pressButton, pressControl } from "./support/user-actions";
import {
  countRequests,
  queueTranscription,
  renderVoiceTab,
  speakTurn,
  SPEECH_PATH,
  TRANSCRIPTION_PATH,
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

  test("an uncertain language offers the candidates as the source", async () => {
    await renderVoiceTab({ pair: { sourceLang: "detect", targetLang: "hi" } });
    queueTranscription({ text: "சரி", language_probabilities: { ta: 0.4, ml: 0.35 } });
    await speakTurn();

    await pressButton("Tamil");

    expect(screen.getByText("Tap the mic and speak in Tamil")).toBeOnTheScreen();
  });

  test("speech in the target language can go to another target without a new recording", async () => {
    await renderVoiceTab({ pair: { sourceLang: "detect", targetLang: "en" } });
    await speakTurn();
    await screen.findByText("Already in English");

    await pressButton("Translate to another language");
    await pickOption(/Bengali/);
    await waitForTurnEnd();

    expect(screen.getByText("স্টেশন কোথায়?")).toBeOnTheScreen();
  });

  test("speech in the target language is offered for a target picked in the language bar", async () => {
    await renderVoiceTab({ pair: { sourceLang: "detect", targetLang: "en" } });
    await speakTurn();
    await screen.findByText("Already in English");

    await pressButton("Translate to: English");
    await pickOption(/Bengali/);

    expect(screen.getByText("Translate this to Bengali?")).toBeOnTheScreen();
  });
});

describe("a conversation", () => {
  async function renderConversation(sourceLang: string, targetLang: string) {
    await renderVoiceTab({ pair: { sourceLang, targetLang } });
    await pressControl("switch", "Conversation");
  }

  test("shows both speakers' turns", async () => {
    await renderConversation("hi", "ta");

    await speakTurn();
    await speakTurn();

    expect(await screen.findByText("सीधे जाइए।")).toBeOnTheScreen();
    expect(screen.getByText("ஸ்டேஷன் எங்கே இருக்கு?")).toBeOnTheScreen();
  });

  test("passes to the other speaker after a turn", async () => {
    await renderConversation("hi", "ta");

    await speakTurn();

    expect(await screen.findByText("Tamil speaker's turn")).toBeOnTheScreen();
  });

  test("stays with the speaker after a failed turn", async () => {
    await renderConversation("hi", "ta");
    backend.model.queueResponse(CHAT_PATH, { status: 503, body: {} });

    await speakTurn();

    expect(await screen.findByText("Hindi speaker's turn")).toBeOnTheScreen();
  });

  test("takes its pair from the first turn on Detect", async () => {
    await renderConversation("detect", "hi");

    await speakTurn();

    expect(await screen.findByRole("button", { name: "Translate from: Hindi" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Translate to: English" })).toBeOnTheScreen();
  });

  test("lets the pair decide when Hindi is heard as Urdu", async () => {
    await renderConversation("detect", "hi");
    queueTranscription({ language: "urdu", text: "اسٹیشن کہاں ہے؟" });

    await speakTurn();

    expect(await screen.findByText("Already in Hindi")).toBeOnTheScreen();
  });

  test("lets the home language decide when the pair has neither Hindi nor Urdu", async () => {
    const pair = { sourceLang: "detect", targetLang: "en" };
    await renderVoiceTab({ pair, settings: { homeLang: "hi" } });
    queueTranscription({ language: "urdu", text: "اسٹیشن کہاں ہے؟" });

    await speakTurn();
    await waitForTurnEnd();

    expect(screen.getByRole("button", { name: HINDI_TEXT })).toBeOnTheScreen();
  });

  test("does not swap while it is switched off", async () => {
    await renderVoiceTab();

    await speakTurn();
    await waitForTurnEnd();

    expect(screen.getByText("Tap the mic and speak in English")).toBeOnTheScreen();
  });
});
