import { expect, test } from "vitest";

import { chooseVoice } from "./phone-voices";

function createVoice(language: string, identifier = language, quality = "Default") {
  return { language, identifier, quality };
}

test.each([
  { tag: "or", locales: ["en-US"], expected: undefined },
  { tag: "ko", locales: ["kok-IN"], expected: undefined },
  { tag: "zh-Hant", locales: ["zh-HK"], expected: undefined },
  { tag: "zh-Hant", locales: ["zh-CN", "zh-HK", "zh-TW"], expected: "zh-TW" },
  { tag: "yue", locales: ["zh-CN", "zh-HK"], expected: "zh-HK" },
  { tag: "he", locales: ["iw-IL"], expected: "iw-IL" },
  { tag: "bn", locales: ["bn-BD", "bn-IN"], expected: "bn-IN" },
  { tag: "ar", locales: ["ar"], expected: "ar" },
])("chooses $expected for $tag among $locales", ({ tag, locales, expected }) => {
  const voices = locales.map((locale) => createVoice(locale));

  expect(chooseVoice(voices, tag, "en-IN")?.language).toBe(expected);
});

test("prefers the voice of the phone's own locale", () => {
  const voices = [createVoice("en-IN"), createVoice("en-GB")];

  expect(chooseVoice(voices, "en", "en-GB")?.language).toBe("en-GB");
});

test("prefers an enhanced voice", () => {
  const voices = [createVoice("hi-IN", "compact"), createVoice("hi-IN", "enhanced", "Enhanced")];

  expect(chooseVoice(voices, "hi", "en-IN")?.identifier).toBe("enhanced");
});

test("prefers a voice that works offline to a better one that does not", () => {
  const voices = [
    createVoice("hi-IN", "hi-in-x-hia-network", "Enhanced"),
    createVoice("hi-IN", "hi-in-x-hia-local"),
  ];

  expect(chooseVoice(voices, "hi", "en-IN")?.identifier).toBe("hi-in-x-hia-local");
});

test("never chooses a novelty voice", () => {
  const voices = [
    createVoice("en-US", "com.apple.speech.synthesis.voice.Bells"),
    createVoice("en-US", "com.apple.eloquence.en-US.Rocko"),
  ];

  expect(chooseVoice(voices, "en", "en-US")).toBeUndefined();
});
