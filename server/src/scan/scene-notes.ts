import { dropDuplicateFlags, isAllergen, type Flag } from "@lehja/contract";

import { mergeFlags } from "../safety/merge-flags";
import { findScanFlags } from "../safety/term-flags";
import type { ReviewedBlock } from "./block-review";

/** `ocrText` is the block's text before any correction by the model. */
export type FlaggableBlock = ReviewedBlock & { ocrText: string };

type BlockFlags = {
  /** Every flag of the block, in its source and its translation. */
  flags: Flag[];
  /** What the block adds to the scene notes, which report each finding once. */
  notes: Flag[];
};

const RANK_BY_KIND: Record<Flag["kind"], number> = {
  critical: 0,
  warning: 0,
  allergen: 1,
  dish: 2,
};

/** Returns the model's notes whose span occurs in `block`. Only an allergen has a category. */
function selectModelNotes({ sourceText, targetText }: FlaggableBlock, notes: Flag[]): Flag[] {
  return notes
    .filter(({ span }) => span !== "" && (targetText.includes(span) || sourceText.includes(span)))
    .map(({ category, ...note }) => (note.kind === "allergen" ? { ...note, category } : note));
}

/** Returns the flags of `kind` from the first of `sources` that has any. */
function selectFirstSource(kind: Flag["kind"], sources: Flag[][]): Flag[] {
  const matches = sources.map((flags) => flags.filter((flag) => flag.kind === kind));
  return matches.find((flags) => flags.length > 0) ?? [];
}

/** The model's warning says what a danger is, in the home language, so it replaces those in its span. */
function mergeWarnings(modelNotes: Flag[], lexiconWarnings: Flag[]): Flag[] {
  const modelWarnings = modelNotes.filter(({ kind }) => kind === "warning");
  const otherWarnings = lexiconWarnings.filter(
    ({ span }) => !modelWarnings.some((warning) => warning.span.includes(span)),
  );
  return [...modelWarnings, ...otherWarnings];
}

export function flagBlock(block: FlaggableBlock, allModelNotes: Flag[]): BlockFlags {
  const { ocrText, sourceText, sourceLang, targetText, targetLang, mismatchFlags } = block;
  const sourceFlags = findScanFlags(sourceText, sourceLang);
  const targetFlags = findScanFlags(targetText, targetLang);
  // A "correction" by the model must not make an allergen or a danger disappear.
  const ocrFlags = ocrText === sourceText ? [] : findScanFlags(ocrText, sourceLang);
  const modelNotes = selectModelNotes(block, allModelNotes);

  const checkedFlags = dropDuplicateFlags([...mismatchFlags, ...sourceFlags, ...targetFlags]);
  const flags = mergeFlags(checkedFlags, modelNotes);
  const lexiconWarnings = selectFirstSource("warning", [targetFlags, sourceFlags, ocrFlags]);
  return {
    flags,
    notes: [
      ...mismatchFlags,
      // The source's dose is the one that the user can compare with the photo.
      ...selectFirstSource("critical", [sourceFlags, targetFlags]),
      ...mergeWarnings(modelNotes, lexiconWarnings),
      ...[...flags, ...ocrFlags].filter(({ kind }) => kind === "allergen" || kind === "dish"),
    ],
  };
}

/** Returns the allergens and dangers in `text`, but no dose, since its number may be misread. */
export function flagUncertainReading(text: string, lang: string): Flag[] {
  return findScanFlags(text, lang).filter(({ kind }) => kind === "allergen" || kind === "warning");
}

/** Returns warnings and doses, then each allergen once, then dishes. */
export function collectSceneNotes(allNotes: Flag[]): Flag[] {
  const notes = dropDuplicateFlags(allNotes);
  return notes
    .filter(
      ({ category }, index) =>
        !isAllergen(category) || notes.findIndex((note) => note.category === category) === index,
    )
    .sort((a, b) => RANK_BY_KIND[a.kind] - RANK_BY_KIND[b.kind]);
}
