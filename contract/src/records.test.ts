import { expect, test } from "vitest";

import { createTestTranslation } from "../../tests/support/test-records";
import type { Flag } from "./flags";
import { translationSchema, type Translation } from "./records";

function isValidTranslation(fields: Partial<Translation>) {
  return translationSchema.safeParse(createTestTranslation(fields)).success;
}

function createFlags(count: number, messageLength: number) {
  return Array<Flag>(count).fill({ kind: "dish", span: "", message: "a".repeat(messageLength) });
}

test.each([
  ["sourceText", 2000],
  ["targetText", 12_000],
  ["pronunciation", 12_000],
  ["note", 500],
])("limits %s to %i code points", (field, maxLength) => {
  expect(isValidTranslation({ [field]: "🙏".repeat(maxLength) })).toBe(true);
  expect(isValidTranslation({ [field]: "a".repeat(maxLength + 1) })).toBe(false);
});

test("limits a record to 300 flags", () => {
  expect(isValidTranslation({ flags: createFlags(300, 1) })).toBe(true);
  expect(isValidTranslation({ flags: createFlags(301, 1) })).toBe(false);
});

test("limits the text of all flags together to 20,000 code points", () => {
  expect(isValidTranslation({ flags: createFlags(2, 10_000) })).toBe(true);
  expect(isValidTranslation({ flags: createFlags(2, 10_001) })).toBe(false);
});
