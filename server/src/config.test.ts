import { expect, test } from "vitest";

import { getFakeSettings } from "../../dev/fakeSettings";
import { readConfig } from "./config";

const SETTINGS = { ...getFakeSettings("http://model.test/v1"), DATABASE_URL: "postgres:///lehja" };

test.each([
  ["true", true],
  ["10.0.0.0/8, ::1", ["10.0.0.0/8", "::1"]],
])("reads TRUST_PROXY=%s", (value, expected) => {
  expect(readConfig({ ...SETTINGS, TRUST_PROXY: value }).TRUST_PROXY).toEqual(expected);
});

test.each([
  ["TRUST_PROXY", "nginx"],
  ["LLM_BASE_URL", "localhost:11434"],
  ["AUTH_SECRET", "secret"],
  ["TTS_LANGUAGES", "en,hindi"],
  ["PORT", "http"],
])("names %s when it is %j", (name, value) => {
  expect(() => readConfig({ ...SETTINGS, [name]: value })).toThrow(
    `Invalid server settings:\n  ${name}`,
  );
});
