import { screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { Share } from "react-native";

import { backend } from "./support/backend";
import { renderApp } from "./support/render-app";
import { enterText, pickOption, pressButton, translateText } from "./support/user-actions";

test("shows the translation of a typed text", async () => {
  await renderApp();

  await translateText("Where is the station?");

  expect(await screen.findByText("स्टेशन कहाँ है?")).toBeOnTheScreen();
  expect(screen.getByText("English (detected) → Hindi")).toBeOnTheScreen();
});

test("check 3: a locked mode opens the paywall and the mode stays Casual", async () => {
  await renderApp();

  await pressButton("Situation: Casual");
  await pickOption("Medical, needs Pro");

  expect(await screen.findByText("Medical is one of seven Pro situations.")).toBeOnTheScreen();
  await pressButton("Close");
  expect(await screen.findByRole("button", { name: "Situation: Casual" })).toBeOnTheScreen();
});
