import { screen, waitFor } from "@testing-library/react-native";
import type * as ConstantsModule from "expo-constants";
import * as Sharing from "expo-sharing";

import * as log from "@/src/lib/log";

import { backend, CHAT_PATH } from "./support/backend";
import { cacheFiles } from "./support/fake-storage";
import { renderApp } from "./support/render-app";
import { pressButton, translateText } from "./support/user-actions";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
// A native build embeds the app config. Jest has none.
jest.mock("expo-constants", () => {
  const actual = jest.requireActual<typeof ConstantsModule>("expo-constants");
  const expoConfig = { scheme: "lehja", version: "1.2.3" };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

const LOG_URI = "file:///cache/lehja-log.txt";

async function openAbout() {
  await pressButton("Settings");
  await pressButton(/^About and licences/);
}

async function openLogAfterFailure() {
  await renderApp({ pair: { sourceLang: "en", targetLang: "hi" } });
  backend.model.queueResponse(CHAT_PATH, { status: 503, body: {} });
  await translateText("I take metformin every day");
  await screen.findByRole("button", { name: "Retry" });
  await openAbout();
  await pressButton("Error log");
}

async function shareLog() {
  await pressButton("Share log");
  await waitFor(() =>
    expect(Sharing.shareAsync).toHaveBeenCalledWith(LOG_URI, { mimeType: "text/plain" }),
  );
  return Buffer.from(cacheFiles.get(LOG_URI) ?? []).toString();
}

test("About shows the version and the privacy summary", async () => {
  await renderApp();

  await openAbout();

  expect(await screen.findByText("Version 1.2.3")).toBeOnTheScreen();
  expect(screen.getByText(/It never saves recordings or photos/)).toBeOnTheScreen();
});

test("a library in the licence list opens its licence text", async () => {
  await renderApp();
  await openAbout();

  await pressButton("Open-source licences");
  await pressButton("@gorhom/bottom-sheet: MIT");

  expect(await screen.findByText(/Copyright \(c\) 2020 Mo Gorhom/)).toBeOnTheScreen();
});

test("an empty log offers nothing to share", async () => {
  // The log is module state, so it holds the errors of earlier tests.
  jest.spyOn(log, "getLogText").mockReturnValueOnce("");
  await renderApp();
  await openAbout();

  await pressButton("Error log");

  expect(await screen.findByText("No errors")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Share log" })).toBeNull();
});

test("the shared log names the app version and a failed request", async () => {
  await openLogAfterFailure();

  const sharedText = await shareLog();

  expect(sharedText).toMatch(/^Lehja 1\.2\.3, /);
  expect(sharedText).toMatch(/POST \/translate failed: .*service_unavailable/);
});

test("the shared log omits the text of a failed request", async () => {
  await openLogAfterFailure();

  expect(await shareLog()).not.toContain("metformin");
});

test("says so when the log cannot be shared", async () => {
  await openLogAfterFailure();
  jest.mocked(Sharing.shareAsync).mockRejectedValueOnce(new Error("no share target"));

  await pressButton("Share log");

  expect(await screen.findByText(/^Couldn't share the log/)).toBeOnTheScreen();
});
