import { expect, test } from "vitest";

import { extractSpokenText } from "./spoken-text";

test.each([
  "",
  " \n",
  " ...",
  " [BLANK_AUDIO]\n",
  "[ Silence ] [Music]",
  "[संगीत]",
  "(wind blowing)",
  "*coughs*",
  "♪♪",
  "[inaudible]",
])("finds no speech in %j", (text) => {
  expect(() => extractSpokenText({ text })).toThrow("the recording has no speech");
});

test("finds no speech in a repeat of the prompt", () => {
  const prompt = "यह बातचीत हिंदी में है।";

  expect(() => extractSpokenText({ text: ` ${prompt}\n` }, prompt)).toThrow("has no speech");
});

test.each(["108", "हाँ", "Take one tablet (500 mg) at night", "2 * 3 * 4"])(
  "keeps %j unchanged",
  (text) => {
    expect(extractSpokenText({ text })).toBe(text);
  },
);

test("removes a sound marker beside speech", () => {
  expect(extractSpokenText({ text: " Two teas. [BLANK_AUDIO]\n" })).toBe("Two teas.");
});

test("shows an ellipsis for a word that the recogniser missed", () => {
  expect(extractSpokenText({ text: "Take [INAUDIBLE] tablets" })).toBe("Take … tablets");
});

test("joins segments into one line", () => {
  const segments = [{ text: " Go straight." }, { text: " Then turn left." }];

  const text = extractSpokenText({ text: " Go straight.\n Then turn left.\n", segments });

  expect(text).toBe("Go straight. Then turn left.");
});

test("drops the text invented for the silence after speech", () => {
  const segments = [
    { text: " Go straight.", no_speech_prob: 0.02 },
    { text: " Thanks for watching", no_speech_prob: 0.9 },
  ];

  const text = extractSpokenText({ text: " Go straight.\n Thanks for watching\n", segments });

  expect(text).toBe("Go straight.");
});
