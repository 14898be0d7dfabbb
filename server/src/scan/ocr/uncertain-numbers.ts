import { NUMBER_MASK } from "@lehja/contract";

import { NUMBERS_WITH_LETTER_O } from "./number-patterns";
import { hasLowConfidence, type Token } from "./tokens";

const DIGITS = /\p{Nd}/gu;
const DIGITS_EXCEPT_ZERO = /[^\P{Nd}0]/gu;
const DIGIT_MARKER = "\uFFFD";
const NUMBERS = /[\p{Nd}\uFFFD]+(?:[.,/][\p{Nd}\uFFFD]+)*/gu;
const ASCII_DIGIT = /\d/;
const NON_ASCII_DIGIT = /[^\P{Nd}\d]/u;

export function hasAsciiDigit({ text }: Token): boolean {
  return ASCII_DIGIT.test(text);
}

export function disputeDigits(tokens: Token[]): Token[] {
  return tokens.map((token) => (hasAsciiDigit(token) ? { ...token, isDisputed: true } : token));
}

/** Marks the digits of a disputed or low-confidence `token` for `maskUncertainNumbers`. */
export function markUncertainDigits(token: Token): Token {
  if (!token.isDisputed && !hasLowConfidence(token)) {
    return token;
  }
  // A low confidence in 0 only means that it may be the letter O.
  const text = token.text.replace(token.isDisputed ? DIGITS : DIGITS_EXCEPT_ZERO, DIGIT_MARKER);
  return text === token.text ? token : { ...token, text };
}

function isUncertainNumber(number: string): boolean {
  const hasMixedScripts = ASCII_DIGIT.test(number) && NON_ASCII_DIGIT.test(number);
  return hasMixedScripts || number.includes(DIGIT_MARKER);
}

/** Masks each uncertain number as a whole, since its other digits would form a different number. */
export function maskUncertainNumbers(text: string): string {
  return text
    .replace(NUMBERS_WITH_LETTER_O, DIGIT_MARKER)
    .replace(NUMBERS, (number) => (isUncertainNumber(number) ? NUMBER_MASK : number));
}
