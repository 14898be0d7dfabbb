import { isMismatchFlag, type Flag } from "@lehja/contract";

export type Segment = { text: string; kind?: Flag["kind"] };

// Latin letters and digits only: other scripts attach suffixes to a word, or have no spaces.
const WORD_CHARACTER = /[0-9A-Za-z\u00C0-\u024F]/;

function isInsideWord(text: string, index: number): boolean {
  return WORD_CHARACTER.test(text.charAt(index - 1)) && WORD_CHARACTER.test(text.charAt(index));
}

function hasSpanAt(text: string, span: string, index: number): boolean {
  return (
    text.startsWith(span, index) &&
    !isInsideWord(text, index) &&
    !isInsideWord(text, index + span.length)
  );
}

/** Splits `text` into plain segments and the segments that `flags` mark. The longest span wins. */
export function splitFlaggedText(text: string, flags: Flag[]): Segment[] {
  // A mismatch flag's span belongs to the source text.
  const termFlags = flags
    .filter((flag) => flag.span !== "" && !isMismatchFlag(flag))
    .sort((a, b) => b.span.length - a.span.length);
  const segments: Segment[] = [];
  let plainStartIndex = 0;
  let index = 0;

  while (index < text.length) {
    const flag = termFlags.find(({ span }) => hasSpanAt(text, span, index));
    if (flag) {
      segments.push(
        { text: text.slice(plainStartIndex, index) },
        { text: flag.span, kind: flag.kind },
      );
      index += flag.span.length;
      plainStartIndex = index;
    } else {
      index += 1;
    }
  }
  segments.push({ text: text.slice(plainStartIndex) });
  return segments.filter((segment) => segment.text !== "");
}
