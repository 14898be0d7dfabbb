import { expect, test } from "vitest";

import { getIstDate, getNextResetTime } from "./ist-day";

test.each([
  ["2030-03-01T18:29:59.999Z", "2030-03-01"],
  ["2030-03-01T18:30:00.000Z", "2030-03-02"],
  ["2030-12-31T23:00:00.000Z", "2031-01-01"],
])("the IST date at %s is %s", (time, expected) => {
  expect(getIstDate(new Date(time))).toBe(expected);
});

test.each([
  ["2030-03-01T18:29:59.999Z", "2030-03-01T18:30:00.000Z"],
  ["2030-03-01T18:30:00.000Z", "2030-03-02T18:30:00.000Z"],
])("the next reset after %s is %s", (time, expected) => {
  expect(getNextResetTime(new Date(time)).toISOString()).toBe(expected);
});
