import {
  isAllergen,
  type Allergen,
  type Flag,
  type ScanBlock,
  type ScanResponse,
} from "@lehja/contract";

/** One card of the scene panel. */
export type SceneNote = {
  flag: Flag;
  spans: string[];
  /** Undefined if the flag occurs in text that the scan left out. */
  block: ScanBlock | undefined;
  isOnAllergyList: boolean;
  /** How many more blocks name the same allergen. Naming only `block` would imply that they do not. */
  otherBlockCount: number;
};

const RANK_BY_KIND: Record<Flag["kind"], number> = {
  critical: 1,
  warning: 1,
  allergen: 2,
  dish: 3,
};
/** The characters that an excerpt keeps on each side of its span. */
const EXCERPT_MARGIN = 40;

/** OCR can misread a digit, so the user is asked to check each dose against the photo. */
export function isDoseFlag(flag: Flag): boolean {
  return flag.category === "dosage";
}

function hasFlag(block: ScanBlock, { kind, category, span }: Flag): boolean {
  return block.flags.some(
    (flag) => flag.kind === kind && flag.category === category && flag.span === span,
  );
}

/** The same dose or danger word means something else in each block. Other flags need one card. */
function findNoteBlocks(flag: Flag, blocks: ScanBlock[]): (ScanBlock | undefined)[] {
  const matches = blocks.filter((block) => hasFlag(block, flag));
  const isPerBlock = isDoseFlag(flag) || flag.category === "danger";
  return isPerBlock && matches.length > 0 ? matches : [matches[0]];
}

function countOtherBlocks(
  { category }: Flag,
  noteBlock: ScanBlock | undefined,
  blocks: ScanBlock[],
): number {
  if (!isAllergen(category)) {
    return 0;
  }
  return blocks.filter(
    (block) => block !== noteBlock && block.flags.some((flag) => flag.category === category),
  ).length;
}

function getRank({ flag, isOnAllergyList }: SceneNote): number {
  return isOnAllergyList ? 0 : RANK_BY_KIND[flag.kind];
}

/**
 * Returns the notes on `allergies`, then warnings and doses, other allergens, and dishes.
 * The flags of one category in one block share a note.
 */
export function arrangeSceneNotes(
  { blocks, sceneNotes }: Pick<ScanResponse, "blocks" | "sceneNotes">,
  allergies: Allergen[],
): SceneNote[] {
  const notesByKey = new Map<string, SceneNote>();
  for (const flag of sceneNotes) {
    const isOnAllergyList = allergies.some((allergen) => allergen === flag.category);
    for (const block of findNoteBlocks(flag, blocks)) {
      const key = `${flag.kind} ${flag.category ?? flag.span} ${block && blocks.indexOf(block)}`;
      const otherBlockCount = countOtherBlocks(flag, block, blocks);
      const note = notesByKey.get(key) ?? {
        flag,
        spans: [],
        block,
        isOnAllergyList,
        otherBlockCount,
      };
      notesByKey.set(key, { ...note, spans: [...note.spans, flag.span] });
    }
  }
  return [...notesByKey.values()].sort((a, b) => getRank(a) - getRank(b));
}

/** Returns the flagged words of `note` with their context, from the translation if it has them. */
export function getNoteExcerpt({
  flag: { span },
  block,
}: Pick<SceneNote, "flag" | "block">): string {
  const text = [block?.targetText, block?.text].find((candidate) => candidate?.includes(span));
  if (text === undefined) {
    return span;
  }
  const spanIndex = text.indexOf(span);
  const before = Array.from(text.slice(0, spanIndex));
  const after = Array.from(text.slice(spanIndex + span.length));
  // A cut through a number would show a different number, so the digits at a cut are dropped.
  const prefix =
    before.length > EXCERPT_MARGIN
      ? before
          .slice(-EXCERPT_MARGIN)
          .join("")
          .replace(/^(\S*\s|[\p{Nd}.,]*)/u, "…")
      : before.join("");
  const suffix =
    after.length > EXCERPT_MARGIN
      ? after
          .slice(0, EXCERPT_MARGIN)
          .join("")
          .replace(/(\s\S*|[\p{Nd}.,]*)$/u, "…")
      : after.join("");
  return (prefix + span + suffix).replaceAll("\n", " ");
}
