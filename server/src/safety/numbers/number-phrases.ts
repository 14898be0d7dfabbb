import { getSum } from "../../statistics";
import type { Unit } from "./terms";
import type { Token } from "./tokens";
import type { Grammar } from "./vocabulary-file";

/** The tokens of one number and its unit: "two hundred and fifty mg", "1億4200万", "1 ½". */
export type NumberPhrase = {
  firstToken: Token;
  lastToken: Token;
  /** The terms of the value's sum: 200 and 50. */
  addends: number[];
  /** True if the value comes from more than one token. */
  isComposed: boolean;
  /** The last scale word's value, or 1. */
  scale: number;
  units: Unit[];
};

/** The kinds of token that have a value of their own, and join no other token. */
const STANDALONE_KINDS: Token["kind"][] = ["amount", "optionalAmount"];
/** The kinds of token that end a phrase, and cannot start one. */
const SUFFIX_KINDS: Token["kind"][] = ["unit", "optionalScale"];

function applyScale({ addends }: NumberPhrase, { value: scale, link }: Token): number[] | null {
  // A connector joins "half a million", but not "between two and a hundred".
  if (link === "connector" && getSum(addends) >= 1) {
    return null;
  }
  const smaller = addends.filter((addend) => addend < scale);
  const larger = addends.filter((addend) => addend >= scale);
  return smaller.length === 0 ? [getSum(larger) * scale] : [...larger, getSum(smaller) * scale];
}

function applyFraction({ addends, lastToken }: NumberPhrase, token: Token): number[] | null {
  const isAdded =
    token.kind === "numeral" ? !/[.,٫:]/.test(token.text) : token.link === "connector";
  if (isAdded) {
    // "1 ½", "one and a half"
    return Number.isInteger(getSum(addends)) ? [...addends, token.value] : null;
  }
  // "three quarters"
  return token.kind === "number" && lastToken.kind === "number"
    ? [getSum(addends) * token.value]
    : null;
}

function applyNumber(phrase: NumberPhrase, token: Token, grammar: Grammar): number[] | null {
  const { addends, firstToken, lastToken } = phrase;
  const { value } = token;
  if (token.kind === "numeral" && token.link === "connector") {
    return null;
  }
  if (lastToken.kind === "offset") {
    return [value + lastToken.value];
  }
  if (value > 0 && value < 1) {
    return applyFraction(phrase, token);
  }
  if (lastToken.kind === "scale") {
    // "5 lakh two years ago" has two numbers.
    const isWordAfterDigits = firstToken.kind === "numeral" && token.kind === "number";
    return value < lastToken.value && !isWordAfterDigits ? [...addends, value] : null;
  }
  const areWords = lastToken.kind === "number" && token.kind === "number";
  const isDescending = lastToken.value % 10 === 0 && value < lastToken.value;
  const isAscending = grammar.hasOnesBeforeTens && lastToken.value < 10 && value % 10 === 0;
  return areWords && (isDescending || isAscending) ? [...addends, value] : null;
}

/** Returns `phrase` with `token` appended, or null if `token` is no part of it. */
function extendPhrase(phrase: NumberPhrase, token: Token, grammar: Grammar): NumberPhrase | null {
  const lastKind = phrase.lastToken.kind;
  if (
    token.link === "other" ||
    STANDALONE_KINDS.includes(lastKind) ||
    SUFFIX_KINDS.includes(lastKind)
  ) {
    return null;
  }
  if (SUFFIX_KINDS.includes(token.kind)) {
    return { ...phrase, lastToken: token, units: token.units };
  }
  if (
    STANDALONE_KINDS.includes(token.kind) ||
    token.kind === "offset" ||
    Number.isNaN(phrase.lastToken.value)
  ) {
    return null;
  }
  const isScale = token.kind === "scale";
  const addends = isScale ? applyScale(phrase, token) : applyNumber(phrase, token, grammar);
  const scale = isScale ? token.value : phrase.scale;
  return addends && { ...phrase, lastToken: token, addends, isComposed: true, scale };
}

function startPhrase(token: Token): NumberPhrase {
  // An offset without a number applies to one: "सवा लाख" is 1.25 lakh.
  const value = token.kind === "offset" ? 1 + token.value : token.value;
  const { units } = token;
  return {
    firstToken: token,
    lastToken: token,
    addends: [value],
    isComposed: false,
    scale: 1,
    units,
  };
}

export function groupNumberPhrases(tokens: Token[], grammar: Grammar): NumberPhrase[] {
  const phrases: NumberPhrase[] = [];
  for (const [index, token] of tokens.entries()) {
    if (token.kind === "period") {
      continue;
    }
    const phrase = phrases.at(-1);
    const nextToken = tokens[index + 1];
    // A repeated scale word starts a new number: "2 lakh-3 lakh".
    const repeatsScale =
      nextToken?.kind === "scale" &&
      nextToken.link === "space" &&
      nextToken.value === phrase?.scale;
    const canExtend =
      phrase !== undefined && phrase.lastToken === tokens[index - 1] && !repeatsScale;
    const extendedPhrase = canExtend ? extendPhrase(phrase, token, grammar) : null;
    if (extendedPhrase) {
      phrases[phrases.length - 1] = extendedPhrase;
    } else if (!SUFFIX_KINDS.includes(token.kind)) {
      phrases.push(startPhrase(token));
    }
  }
  return phrases;
}
