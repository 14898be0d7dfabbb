import { expect, test } from "vitest";

import { getLogText, recordError, recordEvent } from "./log";

test("omits an error's message, even one that looks like a stack frame", () => {
  recordError("save translation", new TypeError("cannot store\n    at the pharmacy"));

  expect(getLogText()).toContain("save translation failed: TypeError");
  expect(getLogText()).not.toContain("pharmacy");
});

test("keeps only the latest 200 events", () => {
  for (let index = 0; index < 500; index++) {
    recordEvent(`event ${index}`);
  }

  expect(getLogText().split("\n")[0]).toMatch(/ event 300$/);
});
