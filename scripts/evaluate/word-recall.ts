import { getScript, type Script } from "@lehja/contract";

/** Their spaces are optional, so a word counts if it occurs anywhere in the text. */
const SUBSTRING_SCRIPTS: readonly Script[] = ["Hans", "Hant", "Jpan", "Kore", "Thai"];
/** A run of letters and digits. A decimal separator is part of its number. */
const WORD = /(?:[\p{L}\p{M}\p{N}]|(?<=\p{N})[.,](?=\p{N}))+/gu;

function findWords(text: string): string[] {
  return (
    text
      .normalize("NFKC")
      .toLowerCase()
      .replace(/\p{Cf}/gu, "")
      .match(WORD) ?? []
  );
}

/** Returns the share of the words of `expectedText` that `actualText` has, ignoring case. */
export function getWordRecall(expectedText: string, actualText: string, lang: string): number {
  const separator = SUBSTRING_SCRIPTS.includes(getScript(lang)) ? "" : " ";
  const addSeparators = (text: string): string => separator + text + separator;
  const expectedWords = findWords(expectedText).sort((a, b) => b.length - a.length);

  // Each match is removed, longest word first, so a word that occurs twice must be read twice.
  let unmatchedText = addSeparators(findWords(actualText).join(separator));
  let matchCount = 0;
  for (const word of expectedWords.map(addSeparators)) {
    if (unmatchedText.includes(word)) {
      unmatchedText = unmatchedText.replace(word, " ");
      matchCount++;
    }
  }
  return matchCount / expectedWords.length;
}
