/** Titles, "Rs." and initials, whose full stop ends no sentence. */
const ABBREVIATION = String.raw`(?:^|[\s(.])(?:Dra?|Mrs?|Ms|Mme|Prof|Sra?|St|Rs|Tab|Cap|डॉ|रु|ডা|\p{Lu}|\p{Ll})`;

/** A full stop counts only before a space, so that 2.5 stays whole. */
const SENTENCE_END = new RegExp(
  String.raw`[!?।॥。！？؟۔\n]|\.(?<!${ABBREVIATION}\.)(?=["'”’)]?\s)`,
  "gu",
);

/** Returns, for each of the ascending `offsets`, the index of its sentence in `text`. */
export function getSentenceIndexes(text: string, offsets: number[]): number[] {
  const sentenceEnds = Array.from(text.matchAll(SENTENCE_END), (match) => match.index);
  let sentenceIndex = 0;
  return offsets.map((offset) => {
    while ((sentenceEnds[sentenceIndex] ?? Infinity) < offset) {
      sentenceIndex++;
    }
    return sentenceIndex;
  });
}
