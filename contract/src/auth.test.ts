import { expect, test } from "vitest";

import { emailSchema, normalizeSignInCode } from "./auth";

test.each([
  ...["latn", "arab", "arabext", "deva", "beng", "guru", "gujr", "orya", "tamldec", "telu", "knda"],
  ...["mlym", "sinh", "thai", "laoo", "tibt", "mymr", "khmr", "olck", "mtei", "fullwide"],
])("converts the digits of the numbering system %s", (numberingSystem) => {
  const format = new Intl.NumberFormat("en", { numberingSystem, useGrouping: false });

  expect(normalizeSignInCode(format.format(1234567890))).toBe("1234567890");
});

test.each(["123 456", "123-456", "123\u00a0456\n", "\u200e123456", "Your code is 123456."])(
  "extracts the code from the paste %j",
  (text) => {
    expect(normalizeSignInCode(text)).toBe("123456");
  },
);

test.each([
  "asha",
  "asha@lehja",
  "a@lehja.test, b@lehja.test",
  "a@lehja.test\r\nBcc: b@lehja.test",
])("rejects the email %j", (email) => {
  expect(emailSchema.safeParse(email).success).toBe(false);
});
