import { diffArrays } from "diff";

import { splitIntoCharacters, type Token } from "./tokens";

/** One character that both recognizers read, or a run where they differ. Either run may be empty. */
type Segment =
  | { isMatch: true; paddle: Token; tesseract: Token }
  | { isMatch: false; paddle: Token[]; tesseract: Token[] };

/** Keeps the Vietnamese horn, so that "ư" conflicts with all of PaddleOCR's "ur". */
function getBaseLetter({ text }: Token): string {
  return text
    .normalize("NFD")
    .replace(/(?!\u031B)\p{M}/gu, "")
    .toLowerCase();
}

/** Aligns two readings of a line by their characters, ignoring accents and case. */
export function alignReadings(paddleCharacters: Token[], tesseractWords: Token[]): Segment[] {
  const paddleQueue = [...paddleCharacters];
  const changes = diffArrays(paddleCharacters, splitIntoCharacters(tesseractWords), {
    comparator: (a, b) => getBaseLetter(a) === getBaseLetter(b),
  });

  const segments: Segment[] = [];
  for (const { added, removed, value } of changes) {
    const previous = segments.at(-1);
    if (removed) {
      segments.push({ isMatch: false, paddle: paddleQueue.splice(0, value.length), tesseract: [] });
    } else if (added && previous?.isMatch === false) {
      // A substitution is a removal followed by an addition.
      previous.tesseract = value;
    } else if (added) {
      segments.push({ isMatch: false, paddle: [], tesseract: value });
    } else {
      for (const tesseract of value) {
        segments.push({ isMatch: true, paddle: paddleQueue.shift() ?? tesseract, tesseract });
      }
    }
  }
  return segments;
}
