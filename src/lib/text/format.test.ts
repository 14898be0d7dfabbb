import { expect, test } from "vitest";

import { APP_LANGUAGES } from "@/locales";

import { formatDate, formatTime } from "./format";

const TIME = new Date(2028, 0, 19, 6, 42).toISOString();

test.each(APP_LANGUAGES)("writes a date in %s with Latin digits", (appLang) => {
  expect(formatDate(TIME, appLang)).toMatch(/19.+2028/);
});

test.each(APP_LANGUAGES)("writes a time in %s with Latin digits", (appLang) => {
  expect(formatTime(TIME, appLang)).toMatch(/6.42/);
});
