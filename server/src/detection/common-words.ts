import { isRomanised } from "@lehja/contract";

import arabic from "./common-words/arabic.json";
import bengali from "./common-words/bengali.json";
import cyrillic from "./common-words/cyrillic.json";
import devanagari from "./common-words/devanagari.json";
import english from "./common-words/english.json";
import latin from "./common-words/latin.json";
import romanised from "./common-words/romanised.json";
import distinctiveLetters from "./distinctive-letters.json";

/** The words that all of `languages` use, as lines of lower-case words separated by spaces. */
type WordList = { languages: string[]; words: string[] };

/** Shorter words, such as "se" and "ja", occur in too many languages to be evidence. */
const MIN_ROMANISED_EVIDENCE_LENGTH = 3;

function indexTagsByWord(wordLists: WordList[]): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const { languages, words } of wordLists) {
    for (const word of words.join(" ").normalize("NFKC").split(" ")) {
      index.set(word, [...(index.get(word) ?? []), ...languages]);
    }
  }
  return index;
}

const tagsByWord = indexTagsByWord(
  [arabic, bengali, cyrillic, devanagari, english, latin, romanised].flat(),
);
const tagsByLetter = new Map(
  Object.entries(distinctiveLetters).flatMap(([tag, letters]) =>
    [...letters].map((letter) => [letter, tag]),
  ),
);

/** Returns the languages that list `word` as common, or else those that alone use a letter of it. */
function getWordLanguages(word: string): string[] {
  return tagsByWord.get(word) ?? [...word].flatMap((letter) => tagsByLetter.get(letter) ?? []);
}

type TaggedWord = { word: string; tags: string[] };

/** Romanised text borrows English freely ("station kahan hai"), so its English words count too. */
function countRomanisedWords(words: TaggedWord[], tag: string): number {
  const ownWords = words.filter(({ tags }) => tags.includes(tag));
  const loanwords = words.filter(({ tags }) => !tags.includes(tag) && tags.includes("en"));
  const evidence = ownWords.filter(
    ({ word, tags }) => word.length >= MIN_ROMANISED_EVIDENCE_LENGTH && tags.every(isRomanised),
  );
  if (evidence.length === 0) {
    return 0;
  }
  // "thank you bhai" is English with one borrowed word.
  const isEnglish = evidence.length === 1 && loanwords.length > ownWords.length;
  return ownWords.length + (isEnglish ? 0 : Math.min(loanwords.length, 2 * evidence.length));
}

/** Returns, for each language that any of `words` belongs to, how many of them do. */
export function countWordsByLanguage(words: string[]): Map<string, number> {
  const taggedWords = words.map((word) => ({ word, tags: getWordLanguages(word) }));
  const counts = new Map<string, number>();
  for (const tag of new Set(taggedWords.flatMap(({ tags }) => tags))) {
    const count = isRomanised(tag)
      ? countRomanisedWords(taggedWords, tag)
      : taggedWords.filter(({ tags }) => tags.includes(tag)).length;
    if (count > 0) {
      counts.set(tag, count);
    }
  }
  return counts;
}
