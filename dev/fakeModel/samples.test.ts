import { isRomanised, LANGUAGES } from "@lehja/contract";
import { expect, test } from "vitest";

import { reviewText } from "../../server/src/translation/text-review";
import { createPlaceholder } from "./placeholder";
import { SAMPLE_PHRASES, translateWithSamples } from "./samples";

test.each([
  ["restaurant", "お会計をお願いします。"],
  ["casual", "お勘定、お願い。"],
] as const)("a sample has its own wording in mode %s", (mode, expected) => {
  const { targetText } = translateWithSamples({ text: "bring the bill", targetLang: "ja", mode });

  expect(targetText).toBe(expected);
});

test("a text that differs from a sample by a decimal point gets a placeholder", () => {
  const text = "Give 25 ml every 6 hours";

  const { targetText } = translateWithSamples({ text, targetLang: "hi", mode: "casual" });

  expect(targetText).toBe("[SAMPLE] नमूना 25 ml नमूना 6 नमूना");
});

test("every pair of samples passes the server's checks", () => {
  const pairs = SAMPLE_PHRASES.flatMap((phrase) =>
    phrase.flatMap(({ text: sourceText, lang: sourceLang }) =>
      phrase
        .filter(({ lang }) => lang !== sourceLang && !isRomanised(lang))
        .map(({ text, lang }) => ({ sourceText, sourceLang, targetText: text, targetLang: lang })),
    ),
  );

  expect(pairs.filter((pair) => reviewText(pair, "medical").problems.length > 0)).toEqual([]);
});

test.each([
  ["a short word", "en", "OK"],
  ["no letters", "en", "12345"],
  ["doses and a question", "en", "Is it 2.5 ml or 500mg, every 6 hours?"],
  ["several lines", "en", "Rice\nLentils\n\nPay Rs. 1,25,000 at the counter"],
  ["native digits", "hi", "मुझे ३ टिकट चाहिए।"],
  ["no spaces", "zh-Hans", "我要买3张去北京的火车票。"],
  ["2,000 characters", "en", "The shop is closed today. ".repeat(77).trim()],
])("the placeholder for %s passes the server's checks in every language", (_, lang, text) => {
  const pairs = LANGUAGES.map(({ tag }) => ({
    sourceText: text,
    sourceLang: lang,
    targetText: createPlaceholder(text, tag),
    targetLang: tag,
  }));

  expect(pairs.filter((pair) => reviewText(pair, "casual").problems.length > 0)).toEqual([]);
});
