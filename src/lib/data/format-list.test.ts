import type { Flag, Translation } from "@lehja/contract";
import i18next from "i18next";
import Papa from "papaparse";
import { beforeAll, describe, expect, test } from "vitest";

import { initializeI18n } from "@/src/lib/i18n";
import { CSV_FORMAT, TEXT_FORMAT, type ExportFormat } from "@/src/lib/text/export-formats";
import { createTestDevice } from "@/tests/support/test-device";
import { createTestTranslation, createTestTranslations } from "@/tests/support/test-records";

import { formatList } from "./format-list";

const MISMATCH_FLAG: Flag = {
  kind: "critical",
  category: "number_mismatch",
  span: "2.5 ml",
  message: "",
};
const MISMATCH_WARNING = "“2.5 ml” is not the same in the original and the translation.";

beforeAll(() => initializeI18n("en"));

async function formatHistory(format: ExportFormat, history: Partial<Translation>[]) {
  const device = await createTestDevice();
  await device.saveTranslations(history.map(createTestTranslation));
  const filter = { listName: "history", query: "" } as const;
  return formatList(device.database, device.scope, filter, format, i18next);
}

async function parseExportedCsv(history: Partial<Translation>[]) {
  const csv = await formatHistory(CSV_FORMAT, history);
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

describe("a text file", () => {
  test("keeps line breaks", async () => {
    const text = await formatHistory(TEXT_FORMAT, [
      { sourceText: "Rice\nLentils", targetText: "चावल\nदाल" },
    ]);

    expect(text).toBe("Rice\nLentils → चावल\nदाल (Casual)\n\n");
  });

  test("warns of a changed number", async () => {
    expect(await formatHistory(TEXT_FORMAT, [{ flags: [MISMATCH_FLAG] }])).toContain(
      MISMATCH_WARNING,
    );
  });
});

describe("a CSV file", () => {
  test("has a byte order mark, a header and a row in local time", async () => {
    const createdAt = new Date(2026, 2, 1, 18, 42).toISOString();

    expect(await formatHistory(CSV_FORMAT, [{ createdAt }])).toBe(
      "\uFEFFOriginal,Translation,Warnings,Pronunciation,Note,Translated from,Translated to,Situation,Date\r\n" +
        "Where is the station?,स्टेशन कहाँ है?,,,,English,Hindi,Casual,2026-03-01 18:42\r\n",
    );
  });

  test("keeps commas, quotes and line breaks in their cell", async () => {
    const note = 'Say "two",\nslowly';

    expect(await parseExportedCsv([{ note }])).toMatchObject([{ Note: note }]);
  });

  test.each(["=1+1", "=1+1\nsecond line", "+91 98765", "-5 degrees", "@home"])(
    "keeps %j as text",
    async (sourceText) => {
      expect(await parseExportedCsv([{ sourceText }])).toMatchObject([
        { Original: `'${sourceText}` },
      ]);
    },
  );

  test("warns of a changed number", async () => {
    expect(await parseExportedCsv([{ flags: [MISMATCH_FLAG] }])).toMatchObject([
      { Warnings: MISMATCH_WARNING },
    ]);
  });

  test("holds every row of a long history", async () => {
    expect(await parseExportedCsv(createTestTranslations(1001))).toHaveLength(1001);
  });
});
