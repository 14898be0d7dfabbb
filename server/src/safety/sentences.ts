/** Titles, "Rs." and initials, whose full stop ends no sentence. */
const ABBREVIATION = String.raw`(?:^|[\s(.])(?:Dra?|Mrs?|Ms|Mme|Prof|Sra?|St|Rs|Tab|Cap|डॉ|रु|ডা|\p{Lu}|\p{Ll})`;

/** A full stop counts only before a space, so that 2.5 stays whole. */
const SENTENCE_END = new RegExp(
  String.raw`\n|(?![.．])\p{Sentence_Terminal}|\.(?<!${ABBREVIATION}\.)(?=["'”’)]?\s)`,
  "gu",
);

/** Returns the offset after each sentence of `text`. */
function findSentenceEnds(text: string): number[] {
  return [...Array.from(text.matchAll(SENTENCE_END), ({ index }) => index + 1), text.length];
}

/** Returns the sentences of `text` with their punctuation. Some may be blank. */
export function splitSentences(text: string): string[] {
  return findSentenceEnds(text).map((end, index, ends) => text.slice(ends[index - 1], end));
}

/** Returns, for each of the ascending `offsets`, the index of its sentence in `text`. */
export function getSentenceIndexes(text: string, offsets: number[]): number[] {
  const sentenceEnds = findSentenceEnds(text);
  let sentenceIndex = 0;
  return offsets.map((offset) => {
    while ((sentenceEnds[sentenceIndex] ?? Infinity) <= offset) {
      sentenceIndex++;
    }
    return sentenceIndex;
  });
}

export function hasQuestionMark(text: string): boolean {
  return /[?？؟]/.test(text);
}
