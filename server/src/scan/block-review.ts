import type { Flag, Mode } from "@lehja/contract";

import { isFatal, type Problem, type Review } from "../inference/reply-review";
import type { TextPair } from "../safety/text-pair";
import { getSum } from "../statistics";
import { reviewText } from "../translation/text-review";

/** `mayStayUnchanged` is true for a block that has no words, or may be in the target language. */
type BlockTranslation = TextPair & { mayStayUnchanged: boolean };

export type ReviewedBlock = TextPair & { mismatchFlags: Flag[] };

const EMPTY_TRANSLATION: Problem = {
  code: "empty",
  severity: "fatal",
  correction: "The translation was empty.",
};

/** As a mismatch, its warning is also shown, saved and shared with the scan's history item. */
const REJECTED_BLOCK_FLAG: Flag = {
  kind: "critical",
  category: "sentence_missing",
  span: "",
  message: "A block was not translated. Its targetText repeats its text.",
};

function reviewBlock(block: BlockTranslation, mode: Mode): Review<Flag[]> {
  if (block.targetText === "") {
    return { result: [], problems: [EMPTY_TRANSLATION] };
  }
  const isUnchanged = block.targetText === block.sourceText;
  return isUnchanged && block.mayStayUnchanged
    ? { result: [], problems: [] }
    : reviewText(block, mode);
}

function getSourceLength(blocks: TextPair[]): number {
  return getSum(blocks.map(({ sourceText }) => sourceText.length));
}

/**
 * Checks each block as a typed translation is checked. A rejected block keeps its source text and is
 * flagged, so one garbled line does not fail the scan. The reply is rejected if most of its text is.
 */
export function reviewBlocks<Block extends BlockTranslation>(
  blocks: Block[],
  mode: Mode,
): Review<(Block & ReviewedBlock)[]> {
  const reviews = blocks.map((block) => {
    const { result: mismatchFlags, problems } = reviewBlock(block, mode);
    return { block, mismatchFlags, problems, isRejected: problems.some(isFatal) };
  });
  const rejectedBlocks = reviews.filter(({ isRejected }) => isRejected).map(({ block }) => block);
  const isMostlyRejected = getSourceLength(rejectedBlocks) > getSourceLength(blocks) / 2;

  return {
    result: reviews.map(({ block, mismatchFlags, isRejected }) =>
      isRejected
        ? { ...block, targetText: block.sourceText, mismatchFlags: [REJECTED_BLOCK_FLAG] }
        : { ...block, mismatchFlags },
    ),
    problems: reviews.flatMap(({ problems }, index) =>
      problems.map(({ code, severity, correction }) => ({
        code,
        severity: severity === "fatal" && !isMostlyRejected ? "major" : severity,
        correction: `Block ${index}: ${correction}`,
      })),
    ),
  };
}
