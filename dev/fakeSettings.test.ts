import { expect, test } from "vitest";

import { getDevSettings } from "./fakeSettings";

const FAKE_URL = "http://fake.test/v1";
const REAL_URL = "http://real.test/v1";

test("a real language model leaves the speech servers fake", () => {
  const settings = getDevSettings(FAKE_URL, { LLM_BASE_URL: REAL_URL, LLM_MODEL: "gemma4" });

  expect(settings).toMatchObject({
    LLM_BASE_URL: REAL_URL,
    LLM_MODEL: "gemma4",
    STT_BASE_URL: FAKE_URL,
  });
});

test.each(["LLM", "STT", "TTS"])("%s_BASE_URL without a model name is refused", (prefix) => {
  expect(() => getDevSettings(FAKE_URL, { [`${prefix}_BASE_URL`]: REAL_URL })).toThrow(
    `${prefix}_BASE_URL is set without ${prefix}_MODEL.`,
  );
});

test("an empty variable counts as unset", () => {
  expect(getDevSettings(FAKE_URL, { LLM_BASE_URL: "" }).LLM_BASE_URL).toBe(FAKE_URL);
});
