import { afterAll, beforeEach, expect, test } from "vitest";

import { startTestScanner } from "../../../tests/support/test-scanner";

const { api, scanTexts, queueTranslations } = await startTestScanner();

afterAll(() => api.close());
beforeEach(() => api.model.reset());

test("flags a block's source and its translation", async () => {
  const { body } = await scanTexts(["落花生を含む"]);

  expect(body.blocks[0]?.flags).toMatchObject([
    { kind: "allergen", category: "peanuts", span: "落花生" },
    { kind: "allergen", category: "peanuts", span: "peanuts" },
  ]);
});

test("notes an allergen that only the translation shows", async () => {
  queueTranslations(["It has eggs"]);

  const { body } = await scanTexts(["Kukhona amaqanda"], { sourceLang: "zu" });

  expect(body.sceneNotes).toMatchObject([{ category: "eggs", span: "eggs" }]);
});

test("notes an allergen once, however many blocks have it", async () => {
  const { body } = await scanTexts(["落花生を含む", "落花生・ごま使用"]);

  expect(body.sceneNotes.map(({ category }) => category)).toEqual(["peanuts", "sesame"]);
});

test("notes a dose as the photo shows it, on the Free plan", async () => {
  queueTranslations(["Paracetamol 500 mg"]);

  const { body } = await scanTexts(["पैरासिटामोल ५०० mg"], { sourceLang: "hi" });

  expect(body.sceneNotes).toMatchObject([{ kind: "critical", category: "dosage", span: "५०० mg" }]);
});

test("notes a danger that the model does not", async () => {
  const { body } = await scanTexts(["Danger: do not open this door"]);

  expect(body.sceneNotes).toMatchObject([{ kind: "warning", category: "danger", span: "Danger" }]);
});

test("notes a danger although the model warns of something else in its block", async () => {
  queueTranslations(["Poison. Keep the lid dry."], {
    sceneNotes: [{ kind: "warning", span: "Keep the lid dry", message: "Do not wet the lid." }],
  });

  const { body } = await scanTexts(["Poison. Gardez le couvercle au sec."], { sourceLang: "fr" });

  expect(body.sceneNotes.map(({ span }) => span)).toEqual(["Keep the lid dry", "Poison"]);
});

test("lists warnings, then allergens, then dishes", async () => {
  queueTranslations(["Ratatouille of the day", "With mustard", "The plate is very hot"], {
    sceneNotes: [
      { kind: "dish", span: "Ratatouille", message: "Stewed vegetables." },
      { kind: "warning", span: "very hot", message: "Do not touch the plate." },
    ],
  });

  const { body } = await scanTexts(
    ["Ratatouille du jour", "Avec moutarde", "Le plat est très chaud"],
    { sourceLang: "fr" },
  );

  expect(body.sceneNotes.map(({ kind }) => kind)).toEqual(["warning", "allergen", "dish"]);
});

test("drops a model note about words that are not in the scan", async () => {
  queueTranslations(["Good morning"], {
    sceneNotes: [{ kind: "dish", span: "Ramen", message: "Noodle soup." }],
  });

  expect((await scanTexts(["おはようございます"])).body.sceneNotes).toEqual([]);
});

test("keeps the translation if the model's notes are malformed", async () => {
  queueTranslations(["Good morning"], { sceneNotes: "none" });

  const { body } = await scanTexts(["おはようございます"]);

  expect(body).toMatchObject({ blocks: [{ targetText: "Good morning" }], sceneNotes: [] });
});
