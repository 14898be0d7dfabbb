import * as Speech from "expo-speech";
import { beforeEach, expect, test, vi } from "vitest";

import { findPhoneVoice, speakWithPhoneVoice } from "./phone-speech";

vi.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "en-IN" }] }));
vi.mock("expo-speech", () => ({
  getAvailableVoicesAsync: vi.fn(),
  speak: vi.fn(),
  stop: () => Promise.resolve(),
}));

const VOICE = { identifier: "en-IN-language", language: "en-IN", quality: "Default" };
const { signal } = new AbortController();

beforeEach(() => {
  vi.useFakeTimers();
  vi.resetAllMocks();
});

test("finds no voice when the engine never lists its voices", async () => {
  vi.mocked(Speech.getAvailableVoicesAsync).mockReturnValue(new Promise(() => {}));

  const voice = findPhoneVoice("en");
  vi.advanceTimersByTime(5000);

  await expect(voice).resolves.toBeUndefined();
});

test("rejects when the engine never starts speaking", async () => {
  const speech = speakWithPhoneVoice("Call a doctor", VOICE, signal);
  vi.advanceTimersByTime(5000);

  await expect(speech).rejects.toThrow("voice en-IN-language did not start in 5000 ms");
});

test("lets speech that has started run past the engine timeout", async () => {
  vi.mocked(Speech.speak).mockImplementation((_text, options) => {
    options?.onStart?.();
    setTimeout(() => options?.onDone?.(), 30_000);
  });

  const speech = speakWithPhoneVoice("Call a doctor", VOICE, signal);
  vi.advanceTimersByTime(30_000);

  await expect(speech).resolves.toBeUndefined();
});

test("speaks a text over Android's length limit in parts", async () => {
  const text = "Take one tablet. ".repeat(300).trim();
  vi.mocked(Speech.speak).mockImplementation((_text, options) => void options?.onDone?.());

  await speakWithPhoneVoice(text, VOICE, signal);

  const chunks = vi.mocked(Speech.speak).mock.calls.map(([chunk]) => chunk);
  expect(chunks).toHaveLength(3);
  expect(chunks.join(" ")).toBe(text);
});
