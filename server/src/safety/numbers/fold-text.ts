import { toAsciiDigits } from "@lehja/contract";

const DIGIT_PATTERN = /\p{Nd}/u;

/** Characters that writers use interchangeably, and that Unicode normalisation keeps apart. */
const REPLACEMENTS: Record<string, string> = {
  "\u0901": "\u0902", // Devanagari candrabindu and anusvara
  "\u060c": ",", // Arabic comma
  "\u0643": "\u06a9", // Arabic and Persian kaf
  "\u064a": "\u06cc", // Arabic and Persian yeh
  "\u2011": "-",
  "\u2013": "-",
  "\u2019": "'",
  "\u2044": "/",
  ё: "е",
};

/**
 * Besides digits and REPLACEMENTS: no-break and thin spaces, the micro sign, dotted capital I, alef
 * with hamza, letters with nukta, subscripts, and full-width forms other than the comma.
 */
const FOLDABLE_PATTERN = new RegExp(
  `[^\\P{Nd}0-9\\u{10000}-\\u{10ffff}]|[${Object.keys(REPLACEMENTS).join("")}]|` +
    "[\u00a0\u2009\u202f\u00b5\u0130\u0622\u0623\u0625\u0958-\u095f\u09dc-\u09df\u0a36\u0a59-\u0a5b\u0a5e\u0b5c\u0b5d\u2080-\u2089\uff0d-\uff5a]",
  "gu",
);

function foldCharacter(character: string): string {
  if (DIGIT_PATTERN.test(character)) {
    return toAsciiDigits(character);
  }
  return REPLACEMENTS[character] ?? character.normalize("NFKD").charAt(0);
}

/** Returns `text` in lower case with ASCII digits. An index into the result is one into `text`. */
export function foldText(text: string): string {
  return text.replace(FOLDABLE_PATTERN, foldCharacter).toLowerCase();
}
