import { screen } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";

import { spendQuota } from "@/tests/support/test-translations";

import { backend } from "./support/backend";
import { loseNextResponse, setOnline } from "./support/fake-network";
import { renderApp } from "./support/render-app";
import {
  enterText,
  pickOption,
  pressButton,
  setAppState,
  translateText,
} from "./support/user-actions";

describe("the Free plan", () => {
  test("check 1: allows the twentieth translation, then opens the paywall", async () => {
    await renderApp({ usedCount: 19 });

    await translateText("Where is the station?");
    await screen.findByText("स्टेशन कहाँ है?");
    expect(screen.getByText("left today: 0")).toBeOnTheScreen();

    await pressButton("Translate");
    expect(await screen.findByText("You've used today's free translations.")).toBeOnTheScreen();
  });

  test("opens the paywall when the server reports a spent quota", async () => {
    const { client } = await renderApp({ usedCount: 19 });
    await screen.findByText("left today: 1");
    await spendQuota(client, 1);

    await translateText("Where is the station?");

    expect(await screen.findByRole("heading", { name: "Lehja Pro" })).toBeOnTheScreen();
  });

  test("recovers the twentieth translation after its response was lost", async () => {
    await renderApp({ usedCount: 19 });
    loseNextResponse("/translate");
    await translateText("Where is the station?");
    await screen.findByRole("button", { name: "Retry" });
    await setOnline(false);
    await setOnline(true);
    await screen.findByText("left today: 0");

    await pressButton("Retry");

    expect(await screen.findByText("स्टेशन कहाँ है?")).toBeOnTheScreen();
  });

  test("shows a full quota after the reset, also offline", async () => {
    await setOnline(false);

    await renderApp({
      cachedAccount: {
        remainingCount: 0,
        checkedAt: Date.parse("2025-03-01T18:00:00.000Z"),
        resetsAt: "2025-03-01T18:30:00.000Z",
      },
    });

    expect(screen.getByText("left today: 20")).toBeOnTheScreen();
  });

  test("learns of the reset of a spent quota although the phone's clock is behind", async () => {
    await renderApp({ usedCount: 20, cachedAccount: { remainingCount: null } });
    await screen.findByText("left today: 0");
    backend.clock.time = new Date(Date.now() + 24 * 60 * 60 * 1000);

    // In the foreground this only reads the clock, as the app does each minute.
    await setAppState("active");

    expect(await screen.findByText("left today: 20")).toBeOnTheScreen();
  });

  test("check 3: a locked mode opens the paywall, and the mode stays Casual", async () => {
    await renderApp();

    await pressButton("Situation: Casual");
    await pickOption("Medical, needs Pro");
    expect(await screen.findByText("Medical is one of seven Pro situations.")).toBeOnTheScreen();

    await pressButton("Close");
    expect(await screen.findByRole("button", { name: "Situation: Casual" })).toBeOnTheScreen();
  });

  test("check 10: 600 pasted characters turn the counter red and disable Translate", async () => {
    await renderApp();
    await Clipboard.setStringAsync("a".repeat(600));

    await pressButton("Paste");

    expect(await screen.findByText("600 / 500")).toHaveStyle({ color: "#B42318" });
    expect(screen.getByRole("button", { name: "Translate" })).toBeDisabled();
    expect(screen.getByText("Pro allows up to 2,000")).toBeOnTheScreen();
  });

  test("counts code points, without the surrounding whitespace", async () => {
    await renderApp();

    await enterText("Text to translate", ` ${"🙏".repeat(500)}\n`);

    expect(screen.getByText("500 / 500")).toBeOnTheScreen();
  });
});

test("Pro refuses more than 2,000 characters", async () => {
  await renderApp({ plan: "lifetime" });

  await enterText("Text to translate", "a".repeat(2001));

  expect(screen.getByText("2,001 / 2,000")).toHaveStyle({ color: "#B42318" });
  expect(screen.getByRole("button", { name: "Translate" })).toBeDisabled();
});
