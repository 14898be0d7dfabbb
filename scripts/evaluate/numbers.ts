import { findNumberMismatches } from "../../server/src/safety/number-check";
import type { TextPair } from "../../server/src/safety/text-pair";
import { changeDigits, dropNumbers, moveDecimalPoints } from "./number-mutations";
import { measureShare, type Figure } from "./report";
import { readTextPairs } from "./text-pairs";

function isFlagged(pair: TextPair): boolean {
  return findNumberMismatches(pair).length > 0;
}

/** Returns, for each mutation of each translation, whether the check flags it. */
function checkMutations(pairs: TextPair[], mutateText: (text: string) => string[]): boolean[] {
  return pairs.flatMap((pair) =>
    mutateText(pair.targetText).map((targetText) => isFlagged({ ...pair, targetText })),
  );
}

export async function evaluateNumbers(dataDirectory: string): Promise<Figure[]> {
  const medicalPairs = await readTextPairs(dataDirectory, "medical-pairs.jsonl");
  const newsPairs = await readTextPairs(dataDirectory, "number-pairs.jsonl");
  // A pair that is flagged anyway would count as a hit for every mutation.
  const passingPairs = [...medicalPairs, ...newsPairs].filter((pair) => !isFlagged(pair));
  const changed = checkMutations(passingPairs, changeDigits);
  const moved = checkMutations(passingPairs, moveDecimalPoints);
  const dropped = checkMutations(passingPairs, dropNumbers);
  return [
    measureShare("False-positive rate, medical", medicalPairs, isFlagged),
    measureShare("False-positive rate, news", newsPairs, isFlagged),
    measureShare("Recall, all mutations", [...changed, ...moved, ...dropped], Boolean),
    measureShare("Recall, digit changed", changed, Boolean),
    measureShare("Recall, decimal point moved", moved, Boolean),
    measureShare("Recall, number dropped", dropped, Boolean),
  ];
}
