import type { TextPair } from "../../server/src/safety/text-pair";
import { hasMissingSentence } from "../../server/src/translation/shape-checks";
import { measureShare, type Figure } from "./report";
import { readTextPairs } from "./text-pairs";

function reversePair({ sourceText, sourceLang, targetText, targetLang }: TextPair): TextPair {
  return {
    sourceText: targetText,
    sourceLang: targetLang,
    targetText: sourceText,
    targetLang: sourceLang,
  };
}

/** Joins each pair with the next one in its languages, with and without the second translation. */
function joinPairs(pairs: TextPair[]): { whole: TextPair; truncated: TextPair }[] {
  return pairs.flatMap((pair, index) => {
    const nextPair = pairs.find(
      ({ sourceLang, targetLang }, otherIndex) =>
        otherIndex > index && sourceLang === pair.sourceLang && targetLang === pair.targetLang,
    );
    if (!nextPair) {
      return [];
    }
    const truncated = { ...pair, sourceText: `${pair.sourceText} ${nextPair.sourceText}` };
    return {
      truncated,
      whole: { ...truncated, targetText: `${pair.targetText} ${nextPair.targetText}` },
    };
  });
}

/** Measures `sentence_missing` on two-sentence medical texts, from and into English. */
export async function evaluateSentences(dataDirectory: string): Promise<Figure[]> {
  const pairs = await readTextPairs(dataDirectory, "medical-pairs.jsonl");
  const samples = [pairs, pairs.map(reversePair)].flatMap(joinPairs);
  return [
    measureShare("False-positive rate", samples, ({ whole }) => hasMissingSentence(whole)),
    measureShare("Recall, second sentence dropped", samples, ({ truncated }) =>
      hasMissingSentence(truncated),
    ),
  ];
}
