import { screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";

import { backend, CHAT_PATH, queueTranslation } from "./support/backend";
import { sentRequests, setOnline } from "./support/fake-network";
import { renderApp } from "./support/render-app";
import { pickOption, pressButton, translateText } from "./support/user-actions";

async function translateInRestaurant() {
  const app = await renderApp({
    plan: "pro_yearly",
    settings: { mode: "restaurant" },
    pair: { sourceLang: "detect", targetLang: "ja" },
  });
  await translateText("bring the bill");
  await screen.findByText("お会計をお願いします。");
  return app;
}

function renderInMedical(targetLang = "hi") {
  return renderApp({
    plan: "pro_yearly",
    settings: { mode: "medical" },
    pair: { sourceLang: "en", targetLang },
  });
}

test("check 2: Restaurant gives a polite result, saved with its mode", async () => {
  const { database } = await translateInRestaurant();

  expect(backend.model.getChatRequests()[0]?.systemPrompt).toContain("Situation: Restaurant");
  expect(await database.selectRows("SELECT targetText, mode FROM translations")).toEqual([
    { targetText: "お会計をお願いします。", mode: "restaurant" },
  ]);
});

describe("the explainer", () => {
  test("check 4: shows a rationale, alternatives and notes", async () => {
    await translateInRestaurant();

    await pressButton("Explain");

    expect(await screen.findByText(/sounds like an order/)).toBeOnTheScreen();
    expect(screen.getAllByHintText("Uses this wording instead")).toHaveLength(2);
    expect(screen.getByText(/pay at the counter/)).toBeOnTheScreen();
  });

  test("opens on a tap on the result", async () => {
    await translateInRestaurant();

    await pressButton(/お会計をお願いします。/);

    expect(await screen.findByRole("heading", { name: "Why this wording" })).toBeOnTheScreen();
  });

  test("is not requested until it is opened", async () => {
    await translateInRestaurant();

    expect(backend.model.getChatRequests()).toHaveLength(1);
  });

  test("reopens offline", async () => {
    await translateInRestaurant();
    await pressButton("Explain");
    await screen.findByText(/sounds like an order/);
    await pressButton("Close");
    await setOnline(false);

    await pressButton("Explain");

    expect(await screen.findByText(/sounds like an order/)).toBeOnTheScreen();
  });

  test("is requested again for a new home language", async () => {
    await translateInRestaurant();
    await pressButton("Explain");
    await screen.findByText(/sounds like an order/);
    await pressButton("Close");
    await pressButton("Settings");
    await pressButton("Home language: English");
    await pickOption("Tamil, தமிழ்");
    await pressButton("Back");

    await pressButton("Explain");

    await screen.findByRole("heading", { name: "Why this wording" });
    expect(sentRequests.filter((request) => request === "POST /explain")).toHaveLength(2);
  });

  test("saves a tapped alternative as a new translation, and shows it", async () => {
    const { database } = await translateInRestaurant();
    await pressButton("Explain");

    await pressButton(/お勘定、お願い。/);

    await waitFor(() =>
      expect(screen.getByHintText("Explains this wording")).toHaveTextContent("お勘定、お願い。"),
    );
    expect(
      await database.selectRows("SELECT targetText FROM translations ORDER BY createdAt"),
    ).toEqual([{ targetText: "お会計をお願いします。" }, { targetText: "お勘定、お願い。" }]);
  });

  test("sends a Free user to the paywall", async () => {
    await renderApp();
    await translateText("Where is the station?");

    await pressButton("Explain");

    expect(await screen.findByText("Explanations are part of Pro.")).toBeOnTheScreen();
    expect(sentRequests).not.toContain("POST /explain");
  });
});

describe("a Medical result", () => {
  const TEXT = "I am allergic to penicillin. I take 500 mg of metformin.";
  const BACK_TRANSLATION = "I have an allergy to penicillin. I take 500 mg metformin.";

  async function translateWithChangedDose() {
    await renderInMedical();
    queueTranslation("हर 6 घंटे में 25 ml दें।");
    queueTranslation("हर 6 घंटे में 25 ml दें।");
    await translateText("Give 2.5 ml every 6 hours");
  }

  test("underlines the dose", async () => {
    await renderInMedical();

    await translateText(TEXT);

    expect(await screen.findByText("500 mg")).toHaveStyle({ textDecorationLine: "underline" });
  });

  test("explains a badge on a tap", async () => {
    await renderInMedical();
    await translateText(TEXT);

    await pressButton("Dosage: 500 mg");

    expect(screen.getByText(/^About a dose: “500 mg”/)).toBeOnTheScreen();
  });

  test("is translated back, without a second history item", async () => {
    const { database } = await renderInMedical();

    await translateText(TEXT);

    expect(await screen.findByText(BACK_TRANSLATION)).toBeOnTheScreen();
    expect(await database.selectRows("SELECT sourceText FROM translations")).toEqual([
      { sourceText: TEXT },
    ]);
  });

  test("does not wait for its translation back", async () => {
    await renderInMedical();
    queueTranslation("मुझे बुखार है।");
    const backTranslationRequest = backend.model.holdNextRequest(CHAT_PATH);

    await translateText("I have a fever.");

    expect(await screen.findByText("मुझे बुखार है।")).toBeOnTheScreen();
    backTranslationRequest.release();
  });

  test("does not show a translation back that changed a number", async () => {
    await renderInMedical();
    queueTranslation("हर 6 घंटे में 2.5 ml दें।");
    queueTranslation("Give 25 ml every 6 hours.");
    queueTranslation("Give 25 ml every 6 hours.");

    await translateText("Give 2.5 ml every 6 hours");

    expect(await screen.findByText("Couldn't translate this back.")).toBeOnTheScreen();
  });

  test("states a changed number", async () => {
    await translateWithChangedDose();

    expect(
      await screen.findByRole("alert", { name: /“2.5 ml” is not the same/ }),
    ).toBeOnTheScreen();
  });

  test("is copied with the warning of its changed number", async () => {
    await translateWithChangedDose();

    await pressButton("Copy");

    expect(await Clipboard.getStringAsync()).toMatch(/^हर 6 घंटे में 25 ml दें।\n⚠ “2.5 ml” is not/);
  });

  test("states a lost allergy", async () => {
    await renderInMedical();
    queueTranslation("मुझे मूंगफली पसंद है।");
    queueTranslation("मुझे मूंगफली पसंद है।");

    await translateText("I am allergic to peanuts");

    expect(
      await screen.findByRole("alert", { name: /may have lost “allergic”/ }),
    ).toBeOnTheScreen();
  });

  test("says when a language has no lexicon", async () => {
    await renderInMedical("zu");

    await translateText("I have a fever.");

    expect(await screen.findByText(/no list of medical words for Zulu/)).toBeOnTheScreen();
  });
});
