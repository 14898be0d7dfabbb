import { countCharacters, PRO_MAX_LENGTH } from "@lehja/contract";

/** On every plan. It is the longest text that one history item holds. */
const MAX_SCAN_LENGTH = PRO_MAX_LENGTH;
/** Each block adds JSON syntax to the model's reply, however short its text is. */
const MAX_BLOCK_COUNT = 100;

/** Returns how many of the first `texts` fit within the limits, when joined by line breaks. */
export function countBlocksWithinLimit(texts: string[]): number {
  let joinedLength = 0;
  for (const [index, text] of texts.entries()) {
    joinedLength += countCharacters(text) + (index === 0 ? 0 : 1);
    if (joinedLength > MAX_SCAN_LENGTH || index === MAX_BLOCK_COUNT) {
      return index;
    }
  }
  return texts.length;
}
