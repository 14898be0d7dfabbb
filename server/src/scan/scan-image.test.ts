import { randomUUID } from "node:crypto";

import { afterAll, beforeEach, describe, expect, test } from "vitest";

import { createTestClient } from "../../../tests/support/test-client";
import { startTestScanner } from "../../../tests/support/test-scanner";
import { spendQuota } from "../../../tests/support/test-translations";

const { api, scanTexts, queueTranslations } = await startTestScanner();

afterAll(() => api.close());
beforeEach(() => api.model.reset());

describe("languages", () => {
  test("does not call the model for a scan wholly in the target language", async () => {
    const { body } = await scanTexts(["Please keep this door closed at all times", "24"]);

    expect(body).toMatchObject({ detectedLang: "en", isSameLanguage: true, left: 20 });
    expect(api.model.requests).toEqual([]);
  });

  test("takes the other language of a bilingual sign as the source", async () => {
    const { body } = await scanTexts(["No entry", "यहाँ गाड़ी खड़ी करना मना है"]);

    expect(body).toMatchObject({ detectedLang: "hi", isSameLanguage: false, left: 19 });
  });

  test("does not take a Latin unit for another language", async () => {
    const { body } = await scanTexts(["खाने के बाद 500 mg की गोली लीजिए"], { targetLang: "hi" });

    expect(body.isSameLanguage).toBe(true);
  });

  test("ignores a source language whose script is not in the image", async () => {
    const notice = "Nous vous prions de fermer la porte lorsque vous quittez la salle";

    const { body } = await scanTexts([notice], { sourceLang: "ja" });

    expect(body.detectedLang).toBe("fr");
  });

  test("takes the model's language where the detector is unsure", async () => {
    queueTranslations(["bread"], { detectedLang: "fr" });

    const { body } = await scanTexts(["pain"]);

    expect(body).toMatchObject({ detectedLang: "fr", blocks: [{ targetText: "bread" }] });
  });

  describe("if neither the detector nor the model can identify the language", () => {
    const STATION_SIGN = ["BALANGIR", "Ht. 183.00m. ABOVE M.S.L"];

    test("reports the source language that the user chose", async () => {
      const { body } = await scanTexts(STATION_SIGN, { sourceLang: "or" });

      expect(body.detectedLang).toBe("or");
    });

    test("asks for the source language on Detect", async () => {
      const response = await scanTexts(STATION_SIGN);

      expect(response).toMatchObject({ status: 422, body: { code: "language_uncertain" } });
    });

    test("reports the home language if the detector ranks it first", async () => {
      const { body } = await scanTexts(["Roasted peanuts, iodised salt"], { targetLang: "hi" });

      expect(body).toMatchObject({ detectedLang: "en", sceneNotes: [{ category: "peanuts" }] });
    });
  });

  test("counts nothing if the model finds the text in the target language", async () => {
    queueTranslations(["pain"], { detectedLang: "en" });

    expect((await scanTexts(["pain"])).body).toMatchObject({ isSameLanguage: true, left: 20 });
  });

  test("answers no_text for numbers without words", async () => {
    expect((await scanTexts(["117", "10"])).body.code).toBe("no_text");
  });
});

describe("the text limit", () => {
  const PARAGRAPH = "Conservez ce paquet dans un endroit sec. ".repeat(14).trim();
  const LONG_LABEL = [PARAGRAPH, PARAGRAPH, PARAGRAPH, PARAGRAPH, "Contient des arachides."];

  test("omits the blocks past 2,000 characters, also on Free", async () => {
    const { body } = await scanTexts(LONG_LABEL);

    expect(body.blocks).toHaveLength(3);
    expect(body.omittedBlockCount).toBe(2);
  });

  test("omits the blocks past the hundredth", async () => {
    const { body } = await scanTexts(Array<string>(105).fill("立入禁止"));

    expect(body.omittedBlockCount).toBe(5);
  });

  test("finds an allergen in an omitted block", async () => {
    const { body } = await scanTexts(LONG_LABEL);

    expect(body.sceneNotes).toMatchObject([{ category: "peanuts", span: "arachides" }]);
  });
});

describe("an uncertain reading", () => {
  function scanWithUncertainReading(reading: string) {
    return scanTexts(["Keep this pack in a dry place"], {}, { uncertainReadings: [reading] });
  }

  test("is reported as unread text", async () => {
    const { body } = await scanWithUncertainReading("Stoe belaw");

    expect(body.hasUnreadText).toBe(true);
  });

  test("gives a note for its allergen", async () => {
    const { body } = await scanWithUncertainReading("Cantams peanuts");

    expect(body.sceneNotes).toMatchObject([{ category: "peanuts", span: "peanuts" }]);
  });

  test("gives a note for its danger", async () => {
    const { body } = await scanWithUncertainReading("Poison keeq awav");

    expect(body.sceneNotes).toMatchObject([{ kind: "warning", span: "Poison" }]);
  });

  test("gives no note for its dose", async () => {
    const { body } = await scanWithUncertainReading("Couqh syup 75 ml");

    expect(body.sceneNotes).toEqual([]);
  });
});

describe("the quota", () => {
  test("counts a scan of several blocks once", async () => {
    expect((await scanTexts(["立入禁止", "落花生を含む"])).body.left).toBe(19);
  });

  test("counts a repeated Idempotency-Key once", async () => {
    const options = { client: createTestClient(api), headers: { "Idempotency-Key": randomUUID() } };
    await scanTexts(["落花生を含む"], {}, options);

    const response = await scanTexts(["落花生を含む"], {}, options);

    expect(response).toMatchObject({ status: 200, body: { left: 19 } });
  });

  test("refuses a scan once it is spent", async () => {
    const client = createTestClient(api);
    await spendQuota(client, 20);

    const response = await scanTexts(["落花生を含む"], {}, { client });

    expect(response).toMatchObject({ status: 429, body: { code: "quota_exceeded", left: 0 } });
  });
});
