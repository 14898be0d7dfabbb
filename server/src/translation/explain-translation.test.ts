import type { Explanation } from "@lehja/contract";
import { afterAll, beforeEach, expect, test } from "vitest";

import { CHAT_PATH } from "../../../dev/fakeModel/server";
import { createTestAccount } from "../../../tests/support/test-accounts";
import { startTestApi } from "../../../tests/support/test-api";
import { requestTranslation } from "../../../tests/support/test-translations";

const BILL = {
  sourceText: "bring the bill",
  sourceLang: "en",
  targetText: "お会計をお願いします。",
  targetLang: "ja",
  mode: "restaurant",
};
const DOSE = {
  sourceText: "Give 2.5 ml every 6 hours",
  sourceLang: "en",
  targetText: "हर 6 घंटे में 2.5 ml दीजिए।",
  targetLang: "hi",
  mode: "medical",
};
const ALLERGY = {
  ...DOSE,
  sourceText: "I am allergic to peanuts",
  targetText: "मुझे मूंगफली से एलर्जी है।",
};

const api = await startTestApi();
const { client } = await createTestAccount(api, { plan: "lifetime" });
afterAll(() => api.close());
beforeEach(() => api.model.reset());

function requestExplanation(body: object) {
  return client.post<Explanation>("/explain", body);
}

function queueAlternatives(...texts: string[]) {
  api.model.queueChatReply({
    rationale: "This wording is polite.",
    alternatives: texts.map((text) => ({ text, register: "Casual" })),
    culturalNotes: [],
  });
}

test("explains a translation", async () => {
  expect((await requestExplanation(BILL)).body).toEqual({
    rationale:
      'A direct "bring" sounds like an order in Japanese, so this asks politely for the bill instead.',
    alternatives: [
      { text: "お会計をお願いできますか。", register: "Very polite", flags: [] },
      { text: "お勘定、お願い。", register: "Casual", flags: [] },
    ],
    culturalNotes: ["You usually pay at the counter, and tips are not expected."],
  });
});

test("retries an explanation that is not in the home language", async () => {
  queueAlternatives("お勘定、お願い。");

  const { body } = await requestExplanation({ ...BILL, homeLang: "hi" });

  expect(body.rationale).toContain("जापानी में");
});

test("Pro's translation includes the explanation by default", async () => {
  const { body } = await requestTranslation(client, { includeExplanation: undefined });

  expect(body.explanation?.alternatives[0]?.text).toBe("कृपया बताइए, स्टेशन कहाँ है?");
});

test("includeExplanation: false saves the second model call", async () => {
  await requestTranslation(client, { includeExplanation: false });

  expect(api.model.getChatRequests()).toMatchObject([{ schemaName: "translation" }]);
});

test("the translation is served if its explanation fails", async () => {
  api.model.queueChatReply({ targetText: "स्टेशन कहाँ है?" });
  api.model.queueResponse(CHAT_PATH, { status: 500, body: {} });

  const { body } = await requestTranslation(client, { includeExplanation: true });

  expect(body.targetText).toBe("स्टेशन कहाँ है?");
  expect(body).not.toHaveProperty("explanation");
});

test.each([
  ["number_mismatch", DOSE, "हर 6 घंटे में 25 ml देना।"],
  ["term_missing", ALLERGY, "मुझे मूंगफली पसंद नहीं है।"],
])("an alternative is retried, then flagged %s", async (category, request, alternative) => {
  queueAlternatives(alternative);
  queueAlternatives(alternative);

  const { body } = await requestExplanation(request);

  expect(api.model.requests).toHaveLength(2);
  expect(body.alternatives[0]?.flags[0]).toMatchObject({ kind: "critical", category });
});

test("an alternative has the lexicon's flags", async () => {
  queueAlternatives("हर 6 घंटे में 2.5 ml देना।");

  const { body } = await requestExplanation(DOSE);

  expect(body.alternatives[0]?.flags).toContainEqual(
    expect.objectContaining({ category: "dosage", span: "2.5 ml" }),
  );
});

test.each([
  ["is in the wrong script", "okanjou onegai"],
  ["repeats the translation", "お会計をお願いします。"],
  ["repeats another", "お勘定、お願い。"],
])("an alternative that %s is dropped", async (_, alternative) => {
  queueAlternatives(alternative, "お勘定、お願い。");

  const { body } = await requestExplanation(BILL);

  expect(body.alternatives.map(({ text }) => text)).toEqual(["お勘定、お願い。"]);
});

test("an explanation with no usable alternative is rejected", async () => {
  queueAlternatives("The bill, please");
  queueAlternatives("The bill, please");

  const response = await requestExplanation(BILL);

  expect(response).toMatchObject({ status: 502, body: { code: "inference_failed" } });
});

test.each([
  ["sourceText", 2001],
  ["targetText", 12_001],
])("refuses a %s of %i characters", async (field, length) => {
  const response = await requestExplanation({ ...BILL, [field]: "a".repeat(length) });

  expect(response).toMatchObject({ status: 400, body: { code: "text_too_long" } });
});
