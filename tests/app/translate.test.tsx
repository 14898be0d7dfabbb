import { screen } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { Share } from "react-native";

import { ResultCard } from "@/src/lib/components/translate/result-card";

import { queueTranslation } from "./support/backend";
import { renderApp } from "./support/render-app";
import { enterText, openTab, pickOption, pressButton, translateText } from "./support/user-actions";

// The real card, with its renders counted.
jest.mock("@/src/lib/components/translate/result-card", () => ({
  ResultCard: jest.fn(
    jest.requireActual<{ ResultCard: typeof ResultCard }>(
      "@/src/lib/components/translate/result-card",
    ).ResultCard,
  ),
}));

async function translateSample() {
  await translateText("Where is the station?");
  await screen.findByText("स्टेशन कहाँ है?");
}

describe("a result", () => {
  test("names the detected language", async () => {
    await renderApp();

    await translateSample();

    expect(screen.getByText("English (detected) → Hindi")).toBeOnTheScreen();
  });

  test("is saved to history", async () => {
    const { database } = await renderApp();

    await translateSample();

    expect(
      await database.selectRows("SELECT sourceText, targetText, inputType FROM translations"),
    ).toEqual([
      { sourceText: "Where is the station?", targetText: "स्टेशन कहाँ है?", inputType: "text" },
    ]);
  });

  test("is copied to the clipboard", async () => {
    await renderApp();
    await translateSample();

    await pressButton("Copy");

    expect(await Clipboard.getStringAsync()).toBe("स्टेशन कहाँ है?");
  });

  test("is shared with its line breaks, as source → target (mode)", async () => {
    const share = jest
      .spyOn(Share, "share")
      .mockResolvedValue({ action: "sharedAction", activityType: undefined });
    await renderApp({ pair: { sourceLang: "en", targetLang: "hi" } });
    queueTranslation("चावल\nदाल\n\nकाउंटर पर पैसे दें");
    await translateText("Rice\nLentils\n\nPay at the counter");

    await pressButton("Share");

    expect(share).toHaveBeenCalledWith({
      message: "Rice\nLentils\n\nPay at the counter → चावल\nदाल\n\nकाउंटर पर पैसे दें (Casual)",
    });
  });

  test("can be starred", async () => {
    await renderApp();
    await translateSample();

    await pressButton("Add to phrasebook");

    expect(await screen.findByRole("button", { name: "Remove from phrasebook" })).toBeOnTheScreen();
  });

  test("in Urdu runs right to left, even when it starts in Latin letters", async () => {
    await renderApp({ pair: { sourceLang: "en", targetLang: "ur" } });
    queueTranslation("ATM کہاں ہے؟");

    await translateText("Where is the ATM?");

    expect(await screen.findByText("\u200FATM کہاں ہے؟")).toHaveStyle({ writingDirection: "rtl" });
  });

  test("has a pronunciation in the script of the home language", async () => {
    await renderApp({ settings: { homeLang: "hi" }, pair: { sourceLang: "en", targetLang: "ta" } });

    await translateText("Two teas, please");

    expect(await screen.findByText("इरंडु टी कोडुंगल")).toBeOnTheScreen();
  });

  test("opens full screen in large type", async () => {
    await renderApp();
    await translateSample();

    await pressButton("Show full screen");

    expect(await screen.findByRole("heading", { name: "स्टेशन कहाँ है?" })).toHaveStyle({
      fontSize: 48,
    });
  });

  test("quotes its source once the draft is edited", async () => {
    await renderApp();
    await translateSample();

    await enterText("Text to translate", "Where is the hospital?");

    expect(screen.getByText("Translation of: Where is the station?")).toBeOnTheScreen();
  });

  test("does not re-render on a keystroke", async () => {
    await renderApp();
    await translateSample();
    jest.mocked(ResultCard).mockClear();

    await enterText("Text to translate", "Where is the station?!");

    expect(ResultCard).not.toHaveBeenCalled();
  });
});

describe("opening a history item", () => {
  async function openSavedItem() {
    await openTab("History");
    await pressButton(/^Two teas/);
    await screen.findByDisplayValue("Two teas");
  }

  test("offers to bring back the untranslated draft that it replaces", async () => {
    await renderApp({ history: [{ sourceText: "Two teas" }] });
    await enterText("Text to translate", "My father takes 500 mg of metformin");
    await openSavedItem();

    await pressButton("Undo");

    expect(screen.getByDisplayValue("My father takes 500 mg of metformin")).toBeOnTheScreen();
  });

  test("replaces a translated draft without a notice", async () => {
    await renderApp({ history: [{ sourceText: "Two teas", targetText: "दो चाय" }] });
    await translateSample();

    await openSavedItem();

    expect(screen.queryByRole("button", { name: "Undo" })).not.toBeOnTheScreen();
  });
});

describe("languages", () => {
  test("text in the target language is reported, and not counted", async () => {
    const app = await renderApp({ pair: { sourceLang: "detect", targetLang: "en" } });

    await translateText("Where is the station?");

    expect(await screen.findByText("Already in English")).toBeOnTheScreen();
    expect(await app.getRemainingCount()).toBe(20);
  });

  test("an ambiguous word is translated from the candidate that the user picks", async () => {
    await renderApp();
    await translateText("pain");

    await pressButton("French");

    expect(await screen.findByText("French → Hindi")).toBeOnTheScreen();
  });

  test("Swap is disabled on Detect until a language is detected", async () => {
    await renderApp();

    expect(screen.getByRole("button", { name: "Swap languages" })).toBeDisabled();
  });

  test("Swap uses the detected language", async () => {
    await renderApp();
    await translateSample();

    await pressButton("Swap languages");

    expect(screen.getByRole("button", { name: "Translate from: Hindi" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Translate to: English" })).toBeOnTheScreen();
  });

  test("the sheet finds a language by its native name", async () => {
    await renderApp();
    await pressButton("Translate to: Hindi");

    await enterText("Search languages", "日本");
    await pickOption("Japanese, 日本語");

    expect(screen.getByRole("button", { name: "Translate to: Japanese" })).toBeOnTheScreen();
  });
});
