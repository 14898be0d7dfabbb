import { screen } from "@testing-library/react-native";

import { backend, CHAT_PATH } from "./support/backend";
import { pickOption, pressButton, pressControl } from "./support/user-actions";
import {
  queueTranscription,
  renderVoiceTab,
  speakTurn,
  waitForTurnEnd,
} from "./support/voice-actions";

const HINDI_TEXT = "स्टेशन कहाँ है?";

describe("on Detect", () => {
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

  test("the home language decides between Hindi and Urdu when the pair has neither", async () => {
    const pair = { sourceLang: "detect", targetLang: "en" };
    await renderVoiceTab({ pair, settings: { homeLang: "hi" } });
    queueTranscription({ language: "urdu", text: "اسٹیشن کہاں ہے؟" });

    await speakTurn();
    await waitForTurnEnd();

    expect(screen.getByRole("button", { name: HINDI_TEXT })).toBeOnTheScreen();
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

  test("does not swap while it is switched off", async () => {
    await renderVoiceTab();

    await speakTurn();
    await waitForTurnEnd();

    expect(screen.getByText("Tap the mic and speak in English")).toBeOnTheScreen();
  });
});
