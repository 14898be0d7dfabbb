import { expect, test } from "vitest";

import { splitSpeechText } from "./speech-chunks";

test("keeps a text within the limit whole", () => {
  expect(splitSpeechText("Rice\nLentils", 12)).toEqual(["Rice\nLentils"]);
});

test("splits between words, not inside a number", () => {
  expect(splitSpeechText("Give 12.5 ml", 8)).toEqual(["Give", "12.5 ml"]);
});

test("splits a text without spaces between code points", () => {
  expect(splitSpeechText("𠮷野家はどこ", 4)).toEqual(["𠮷野家は", "どこ"]);
});
