import { isAllergen, type Flag, type Mode } from "@lehja/contract";

import { mergeFlags } from "../safety/merge-flags";
import { findTermFlags, getFlaggedCategories } from "../safety/term-flags";
import type { TextPair } from "../safety/text-pair";
import type { ModelFlag } from "./translation-reply";

/** A flag without a category is shown in the modes that show this one. */
const DEFAULT_CATEGORY_BY_KIND = { allergen: "allergy", critical: "danger" } as const;

/** The category decides the kind, whichever kind the model gave. */
function correctKind(flag: ModelFlag): Flag {
  if (flag.category === undefined) {
    return flag;
  }
  return { ...flag, kind: isAllergen(flag.category) ? "allergen" : "critical" };
}

function isShownInMode({ kind, category }: ModelFlag, mode: Mode): boolean {
  return getFlaggedCategories(mode).includes(category ?? DEFAULT_CATEGORY_BY_KIND[kind]);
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
    .filter((flag) => isShownInMode(flag, mode) && isSpanInText(flag, pair))
    .map(correctKind);
  return mergeFlags([...mismatchFlags, ...findTermFlags(pair, mode)], validModelFlags);
}
