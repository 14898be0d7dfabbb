import {
  dropDuplicateFlags,
  isMismatchFlag,
  PRO_MAX_LENGTH,
  sanitizeText,
  translationSchema,
  type Flag,
  type ScanBlock,
  type Translation,
} from "@lehja/contract";

type RecordTexts = Pick<Translation, "sourceText" | "targetText">;

const textsSchema = translationSchema.pick({ sourceText: true, targetText: true });
const flagsSchema = translationSchema.shape.flags;

/** Finds, by bisection, the longest prefix of `items` that `isValid` accepts. */
function takeValidPrefix<Item>(items: Item[], isValid: (prefix: Item[]) => boolean): Item[] {
  let validCount = 0;
  let invalidCount = items.length + 1;
  while (invalidCount - validCount > 1) {
    const count = Math.floor((validCount + invalidCount) / 2);
    if (isValid(items.slice(0, count))) {
      validCount = count;
    } else {
      invalidCount = count;
    }
  }
  return items.slice(0, validCount);
}

function joinBlocks(blocks: ScanBlock[]): RecordTexts {
  return {
    sourceText: sanitizeText(blocks.map((block) => block.text).join("\n")),
    targetText: sanitizeText(blocks.map((block) => block.targetText).join("\n")),
  };
}

function truncateText(text: string): string {
  const characters = Array.from(text);
  return characters.length > PRO_MAX_LENGTH
    ? `${characters.slice(0, PRO_MAX_LENGTH - 1).join("")}…`
    : text;
}

/** Drops whole blocks, so that both texts end together. Only an oversized first block is cut. */
function getRecordTexts(blocks: ScanBlock[]): RecordTexts {
  const keptBlocks = takeValidPrefix(
    blocks,
    (prefix) => textsSchema.safeParse(joinBlocks(prefix)).success,
  );
  if (keptBlocks.length > 0) {
    return joinBlocks(keptBlocks);
  }
  const { sourceText, targetText } = joinBlocks(blocks.slice(0, 1));
  return { sourceText: truncateText(sourceText), targetText: truncateText(targetText) };
}

function getRecordFlags(blocks: ScanBlock[], sceneNotes: Flag[]): Flag[] {
  const blockFlags = blocks.flatMap((block) => block.flags);
  const flagsByPriority = [
    ...blockFlags.filter(isMismatchFlag),
    ...sceneNotes.filter(({ kind }) => kind === "allergen"),
    ...sceneNotes,
    ...blockFlags,
  ];
  return takeValidPrefix(
    dropDuplicateFlags(flagsByPriority),
    (flags) => flagsSchema.safeParse(flags).success,
  );
}

/** Returns the texts and flags of one history item for `blocks`, within the limits that sync sets. */
export function getRecordFields(
  blocks: ScanBlock[],
  sceneNotes: Flag[],
): RecordTexts & { flags: Flag[] } {
  return { ...getRecordTexts(blocks), flags: getRecordFlags(blocks, sceneNotes) };
}
