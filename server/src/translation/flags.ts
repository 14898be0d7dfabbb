import { isAllergen, isSafetyMode, type Flag, type Mode } from "@lehja/contract";

import { mergeFlags } from "../safety/merge-flags";
import { findTermFlags } from "../safety/term-flags";
import type { TextPair } from "../safety/text-pair";
import type { ModelFlag } from "./translation-reply";

/** The category decides the kind, whichever kind the model gave. */
function correctKind(flag: ModelFlag): Flag {
  if (flag.category === undefined) {
    return flag;
  }
  return { ...flag, kind: isAllergen(flag.category) ? "allergen" : "critical" };
}

function isShownInMode({ kind, category }: Flag, mode: Mode): boolean {
  const isAboutAllergy = kind === "allergen" || category === "allergy";
  return isSafetyMode(mode) || (mode === "restaurant" && isAboutAllergy);
}

function isSpanInText({ span }: Flag, { sourceText, targetText }: TextPair): boolean {
  return span !== "" && (targetText.includes(span) || sourceText.includes(span));
}

/** Returns all flags of a translation: its mismatches, the lexicon's, and the model's valid ones. */
export function collectFlags(
  pair: TextPair,
  mode: Mode,
  mismatchFlags: Flag[],
  modelFlags: ModelFlag[] = [],
): Flag[] {
  const validModelFlags = modelFlags
    .map(correctKind)
    .filter((flag) => isShownInMode(flag, mode) && isSpanInText(flag, pair));
  return mergeFlags([...mismatchFlags, ...findTermFlags(pair, mode)], validModelFlags);
}
