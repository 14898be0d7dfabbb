import { foldText } from "./fold-text";
import { parseNumeral } from "./numerals";
import type { Term } from "./terms";
import type { Vocabulary } from "./vocabulary";

/** A term or a numeral in a text. A numeral's `value` is its likeliest one. */
export type Token = Omit<Term, "kind"> & {
  kind: Term["kind"] | "numeral";
  startIndex: number;
  endIndex: number;
  /** The kind of separator between the previous token and this one. */
  link: "space" | "connector" | "other";
};

/** A numeral has no `term`. */
type TokenMatch = { text: string; startIndex: number; term: Term | undefined };

/** Spaces, direction marks and currency signs, or one hyphen. */
const SPACE_PATTERN = /^[ \p{Cf}\p{Sc}]*$|^-$/u;
/** "4G" is not four grams. */
const MOBILE_NETWORK_PATTERN = /(?<![\d.,])([2-6])G\b/g;

/** `String.matchAll` copies its pattern, which for one this large costs more than the search. */
function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    matches.push(match);
  }
  return matches;
}

function matchTokens(text: string, offset: number, vocabulary: Vocabulary): TokenMatch[] {
  const matches: TokenMatch[] = [];
  for (const match of findMatches(text, vocabulary.tokenPattern)) {
    const [wholeText, prefix = "", word, stem = ""] = match;
    const wordIndex = offset + match.index;
    if (prefix !== "") {
      matches.push(...matchTokens(prefix, wordIndex, vocabulary));
    }
    matches.push({
      text: wholeText.slice(prefix.length),
      startIndex: wordIndex + prefix.length,
      term: vocabulary.termsBySpelling.get(word ?? `${stem}*`),
    });
  }
  return matches;
}

function getNumeralValue(text: string, vocabulary: Vocabulary): number {
  const [value] = parseNumeral(text, vocabulary, { units: [], isSource: false }).values;
  return typeof value === "number" ? value : NaN;
}

/** Returns the numerals and the vocabulary's terms in `originalText`, in order. */
export function readTokens(originalText: string, vocabulary: Vocabulary): Token[] {
  const foldedText = foldText(originalText.replace(MOBILE_NETWORK_PATTERN, "$1_"));
  const tokens: Token[] = [];
  let link: Token["link"] = "other";
  let endIndex = 0;
  for (const { text, startIndex, term } of matchTokens(foldedText, 0, vocabulary)) {
    if (!SPACE_PATTERN.test(foldedText.slice(endIndex, startIndex))) {
      link = "other";
    }
    endIndex = startIndex + text.length;

    const kind = term?.kind ?? "numeral";
    if (kind === "exception") {
      link = "other";
    } else if (kind === "connector") {
      link = link === "other" ? "other" : "connector";
    } else {
      const value = term?.value ?? getNumeralValue(text, vocabulary);
      tokens.push({ text, kind, value, units: term?.units ?? [], startIndex, endIndex, link });
      link = "space";
    }
  }
  return tokens;
}
