import { getMean } from "../../server/src/statistics";

export type ScoredPair = { output: string; reference: string };

type NgramCounts = { outputCount: number; referenceCount: number; matchCount: number };

const CHARACTER_ORDERS = [1, 2, 3, 4, 5, 6];
const WORD_ORDERS = [1, 2];
/** Recall counts this many times as much as precision. */
const BETA = 2;
const ASCII_PUNCTUATION = "[!-/:-@[-`{-~]";
/** Splits one punctuation mark from a word: the trailing one, or else the leading one. */
const OUTER_PUNCTUATION = new RegExp(`^(.+)(${ASCII_PUNCTUATION})$|^(${ASCII_PUNCTUATION})(.+)$`);

function splitCharacters(text: string): string[] {
  return [...text.replace(/\s/g, "")];
}

function splitTokens(text: string): string[] {
  const words = text.match(/\S+/g) ?? [];
  return words.flatMap((word) => word.replace(OUTER_PUNCTUATION, "$1$3 $2$4").split(" "));
}

function listNgrams(items: string[], order: number): string[] {
  return items.slice(order - 1).map((_item, index) => items.slice(index, index + order).join(" "));
}

function countNgrams(
  pairs: ScoredPair[],
  splitText: (text: string) => string[],
  order: number,
): NgramCounts {
  const counts = { outputCount: 0, referenceCount: 0, matchCount: 0 };
  for (const { output, reference } of pairs) {
    const outputNgrams = listNgrams(splitText(output), order);
    const referenceNgrams = listNgrams(splitText(reference), order);
    counts.outputCount += referenceNgrams.length > 0 ? outputNgrams.length : 0;
    counts.referenceCount += referenceNgrams.length;
    for (const ngram of outputNgrams) {
      const index = referenceNgrams.indexOf(ngram);
      if (index >= 0) {
        referenceNgrams.splice(index, 1);
        counts.matchCount++;
      }
    }
  }
  return counts;
}

/** Returns the corpus-level chrF++ of `pairs`, from 0 to 1, with sacreBLEU's default settings. */
export function computeChrf(pairs: ScoredPair[]): number {
  const orders = [
    ...CHARACTER_ORDERS.map((order) => countNgrams(pairs, splitCharacters, order)),
    ...WORD_ORDERS.map((order) => countNgrams(pairs, splitTokens, order)),
  ].filter(({ outputCount }) => outputCount > 0);
  if (orders.every(({ matchCount }) => matchCount === 0)) {
    return 0;
  }
  const precision = getMean(orders.map((counts) => counts.matchCount / counts.outputCount));
  const recall = getMean(orders.map((counts) => counts.matchCount / counts.referenceCount));
  return ((1 + BETA ** 2) * precision * recall) / (BETA ** 2 * precision + recall);
}
