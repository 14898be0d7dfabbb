import sharp from "sharp";
import { afterAll, describe, expect, test } from "vitest";

import { readScanFixture } from "../../../tests/support/test-scans";
import { createOcrEngine } from "./ocr-engine";

const engine = createOcrEngine();

afterAll(() => engine.close());

async function readTexts(file: Uint8Array, sourceLang: string, hints = {}) {
  const { blocks } = await engine.readText(file, { sourceLang, homeLang: "en", ...hints });
  return blocks.map(({ text }) => text);
}

test.each([
  ["latin", "fr", "Défense d'entrer après 18 heures"],
  ["devanagari", "hi", "कृपया जूते बाहर उतारें"],
  ["bengali", "bn", "এখানে টিকিট পাওয়া যায়"],
  ["gurmukhi", "pa", "ਪੀਣ ਵਾਲਾ ਪਾਣੀ ਅੰਦਰ ਹੈ"],
  ["gujarati", "gu", "દુકાન આજે બંધ છે"],
  ["odia", "or", "ଦୋକାନ ଆଜି ବନ୍ଦ ଅଛି"],
  ["tamil", "ta", "இன்று கடை விடுமுறை"],
  ["telugu", "te", "ఇక్కడ మందులు దొరుకుతాయి"],
  ["kannada", "kn", "ಇಲ್ಲಿ ಊಟ ಸಿಗುತ್ತದೆ"],
  ["malayalam", "ml", "ഇവിടെ മരുന്നുകൾ ലഭിക്കും"],
  ["arabic", "ar", "الصيدلية مفتوحة كل يوم"],
  ["cyrillic", "ru", "Аптека работает без выходных"],
  ["thai", "th", "กรุณาถอดรองเท้าก่อนเข้า"],
  ["chinese", "zh-Hans", "请在这里排队买票"],
  ["chinese-traditional", "zh-Hant", "請在這裡排隊買票"],
  ["japanese", "ja", "ここで靴を脱いでください"],
  ["korean", "ko", "여기에서 표를 사세요"],
])("reads the %s script", async (scriptName, sourceLang, text) => {
  const file = readScanFixture(`script-${scriptName}.png`);

  expect(await readTexts(file, sourceLang)).toEqual([text]);
});

describe("with Detect", () => {
  test("reads the script of homeLang beside Latin", async () => {
    const texts = await readTexts(readScanFixture("bilingual-sign.png"), "detect", {
      homeLang: "hi",
    });

    expect(texts).toEqual(["टिकट घर", "Ticket office"]);
  });

  test("reads the script of hintLang", async () => {
    const texts = await readTexts(readScanFixture("script-tamil.png"), "detect", {
      hintLang: "ta",
    });

    expect(texts).toEqual(["இன்று கடை விடுமுறை"]);
  });

  test("finds a script that no hint names", async () => {
    const texts = await readTexts(readScanFixture("script-gujarati.png"), "detect", {
      homeLang: "hi",
    });

    expect(texts).toEqual(["દુકાન આજે બંધ છે"]);
  });

  test("reads the accents of a Latin language that no hint names", async () => {
    const texts = await readTexts(readScanFixture("script-latin.png"), "detect");

    expect(texts).toEqual(["Défense d'entrer après 18 heures"]);
  });
});

test("reads the digits and the Latin unit of a Hindi dose exactly", async () => {
  expect(await readTexts(readScanFixture("dose-label.jpg"), "hi")).toEqual([
    "पैरासिटामोल 500 mg",
    "सुबह 1 गोली",
    "100 मिली पानी के साथ",
  ]);
});

test("reads the Latin unit of a Korean dose as letters", async () => {
  expect(await readTexts(readScanFixture("korean-dose.png"), "ko")).toEqual([
    "식후 650mg 복용하세요",
  ]);
});

test("reads the zeros of an English dose as digits", async () => {
  expect(await readTexts(readScanFixture("english-dose.png"), "en")).toEqual([
    "Vitamin drops 500 mg every morning",
  ]);
});

test("reads the rupee sign of each price", async () => {
  expect(await readTexts(readScanFixture("price-list.png"), "en")).toEqual([
    "Masala dosa ₹120",
    "Paneer tikka ₹275",
    "Filter coffee ₹40",
  ]);
});

test("never reads ½ as a whole number", async () => {
  expect(await readTexts(readScanFixture("half-doses.png"), "en")).toEqual([
    "Take [?] tablet if needed",
    "1/2-0-[?]",
    "12-0-12",
  ]);
});

test("reads the Bengali price ৪০, which looks like 80", async () => {
  expect(await readTexts(readScanFixture("bengali-prices.png"), "bn")).toEqual([
    "মাছের ঝোল ১৫০",
    "মিষ্টি দই ৪০",
  ]);
});

describe("text that cannot be read reliably", () => {
  const languages = { sourceLang: "en", homeLang: "en" };

  test("is left out, so that a cursive 7.5 ml never shows as 75 ml", async () => {
    const texts = await readTexts(readScanFixture("cursive-prescription.jpg"), "en");

    expect(texts).toContain("Sunrise Family Clinic");
    expect(texts.join("\n")).not.toContain("75 ml");
  });

  test("is left out of a reflection", async () => {
    const file = await sharp(readScanFixture("script-korean.png")).flop().toBuffer();

    expect(await readTexts(file, "ko")).toEqual([]);
  });

  test.each([
    ["cursive-prescription.jpg", true],
    ["leaflet.png", false],
  ])("sets hasUnreadText for %s to %s", async (fileName, expected) => {
    const { hasUnreadText } = await engine.readText(readScanFixture(fileName), languages);

    expect(hasUnreadText).toBe(expected);
  });
});

test("reads light text on a dark background", async () => {
  expect(await readTexts(readScanFixture("light-on-dark.png"), "hi")).toEqual(["प्रवेश निषेध"]);
});

test("reads tilted text", async () => {
  expect(await readTexts(readScanFixture("tilted-sign.png"), "en")).toEqual(["Way to platform 4"]);
});

test("reads vertical Japanese from the right", async () => {
  const texts = await readTexts(readScanFixture("vertical-japanese.png"), "ja");

  expect(texts).toEqual(["きつねうどん", "天ぷらそば"]);
});

test("reads a paragraph of small print as one block", async () => {
  expect(await readTexts(readScanFixture("leaflet.png"), "en")).toEqual([
    "Read this leaflet before you start the medicine. Swallow the tablets whole with a glass of " +
      "water, and leave at least 6 hours between doses. Tell your doctor if you are pregnant or " +
      "have kidney disease. Store the pack in a cool and dry place where children cannot reach " +
      "it. Return any tablets that you no longer need to the pharmacy where you bought them.",
  ]);
});

test.each([90, 180, 270])("reads a photo taken at %i degrees", async (angle) => {
  const file = await sharp(readScanFixture("bilingual-sign.png")).rotate(angle).toBuffer();

  expect(await readTexts(file, "hi")).toEqual(["टिकट घर", "Ticket office"]);
});

test.each([
  { orientation: 1, storedAngle: 0 },
  { orientation: 3, storedAngle: 180 },
  { orientation: 6, storedAngle: 270 },
  { orientation: 8, storedAngle: 90 },
])("gives the upright text and box for EXIF orientation $orientation", async (exif) => {
  const file = await sharp(readScanFixture("bilingual-sign.png"))
    .rotate(exif.storedAngle)
    .withMetadata({ orientation: exif.orientation })
    .jpeg({ quality: 95 })
    .toBuffer();

  const { blocks } = await engine.readText(file, { sourceLang: "hi", homeLang: "en" });

  expect(blocks[0]).toEqual({
    text: "टिकट घर",
    bbox: [0.31, 0.2, 0.37, 0.27].map((fraction): unknown => expect.closeTo(fraction, 1)),
  });
});

test("rejects with the signal's reason when a scan is cancelled", async () => {
  const controller = new AbortController();
  const languages = { sourceLang: "detect", homeLang: "en" };
  const scan = engine.readText(readScanFixture("japanese-menu.jpg"), languages, controller.signal);

  controller.abort(new Error("cancelled by the test"));

  await expect(scan).rejects.toThrow("cancelled by the test");
});
