import type { Translation } from "@lehja/contract";
import { describe, expect, test } from "vitest";

import { createTestDevice } from "@/tests/support/test-device";
import { createTestTranslation, createTestTranslations } from "@/tests/support/test-records";

import { listSuggestions, listTranslations, type ListName } from "./translation-lists";

type Device = Awaited<ReturnType<typeof createTestDevice>>;

/** Returns a device that holds `history`, which is given newest first. */
async function createDevice(history: Partial<Translation>[]) {
  const device = await createTestDevice();
  await device.saveTranslations(
    history.map((fields, index) =>
      createTestTranslation({ createdAt: new Date(2026, 0, 31 - index).toISOString(), ...fields }),
    ),
  );
  return device;
}

function getSourceTexts(translations: Translation[]) {
  return translations.map(({ sourceText }) => sourceText);
}

describe("search", () => {
  const SOURCE_TEXTS = [
    "駅はどこですか",
    "मेरा दिल",
    "मुझे दाल चाहिए",
    "कम",
    "काम",
    "ビル",
    "ビール",
    "Café",
    "Где",
    "\u095Bरूर",
    "ज\u093Cरूर",
    "10% off",
  ];

  test.each([
    ["駅", ["駅はどこですか"]],
    ["दिल", ["मेरा दिल"]],
    ["कम", ["कम"]],
    ["ビル", ["ビル"]],
    ["cafe", ["Café"]],
    [" CAFÉ ", ["Café"]],
    ["где", ["Где"]],
    ["जरूर", ["\u095Bरूर", "ज\u093Cरूर"]],
    ["%", ["10% off"]],
    ["_", []],
    ["' OR 1 --", []],
  ])("for %s finds %j", async (query, expected) => {
    const device = await createDevice(SOURCE_TEXTS.map((sourceText) => ({ sourceText })));

    expect(getSourceTexts(await device.listAll({ query }))).toEqual(expected);
  });

  test.each(["targetText", "note"])("matches the %s", async (field) => {
    const device = await createDevice([{ sourceText: "Tea", [field]: "चाय" }, {}]);

    expect(getSourceTexts(await device.listAll({ query: "चाय" }))).toEqual(["Tea"]);
  });
});

describe("paging", () => {
  async function listThreePages({ database, scope }: Device, listName: ListName) {
    const translations: Translation[] = [];
    for (let pageIndex = 0; pageIndex < 3; pageIndex++) {
      const range = { after: translations.at(-1), limit: 2 };
      translations.push(
        ...(await listTranslations(database, scope, { listName, query: "" }, range)),
      );
    }
    return translations;
  }

  test("returns each of the rows that share a creation time once", async () => {
    const records = createTestTranslations(5);
    const device = await createDevice(records);

    const ids = (await listThreePages(device, "history")).map(({ id }) => id);

    expect(ids.sort()).toEqual(records.map(({ id }) => id).sort());
  });

  test("orders the phrasebook by mode, then newest first", async () => {
    const device = await createDevice([
      { sourceText: "business", mode: "business", starred: true },
      { sourceText: "new travel", mode: "travel", starred: true },
      { sourceText: "not starred", mode: "travel" },
      { sourceText: "old travel", mode: "travel", starred: true },
      { sourceText: "casual", mode: "casual", starred: true },
    ]);

    const sourceTexts = getSourceTexts(await listThreePages(device, "phrasebook"));

    expect(sourceTexts).toEqual(["casual", "new travel", "old travel", "business"]);
  });
});

describe("suggestions", () => {
  async function getSuggestions(
    history: Partial<Translation>[],
    draft: string,
    shown?: Translation,
  ) {
    const { database, scope } = await createDevice(history);
    return getSourceTexts(await listSuggestions(database, scope, draft, shown));
  }

  test("are the three newest matches", async () => {
    const history = ["tea 1", "coffee", "tea 2", "tea 3", "tea 4"].map((sourceText) => ({
      sourceText,
    }));

    expect(await getSuggestions(history, "Tea")).toEqual(["tea 1", "tea 2", "tea 3"]);
  });

  test("skip a repetition of the same request", async () => {
    const history = [{ sourceText: "Two teas" }, { sourceText: "two teas" }];

    expect(await getSuggestions(history, "two")).toEqual(["Two teas"]);
  });

  test("keep the same text in another language or mode", async () => {
    const suggestions = await getSuggestions(
      [{}, { targetLang: "ta" }, { mode: "travel" }],
      "where",
    );

    expect(suggestions).toHaveLength(3);
  });

  test("skip the result on screen", async () => {
    const shown = createTestTranslation();

    expect(await getSuggestions([shown], "where", shown)).toEqual([]);
  });

  test.each([
    ["wh", []],
    ["whe", ["Where"]],
    ["请开", ["请开门"]],
  ])("for the short draft %s are %j", async (draft, expected) => {
    const history = [{ sourceText: "Where" }, { sourceText: "请开门" }];

    expect(await getSuggestions(history, draft)).toEqual(expected);
  });
});
