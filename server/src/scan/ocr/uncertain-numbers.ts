import { NUMBER_MASK } from "@lehja/contract";

import { hasLowConfidence, type Token } from "./tokens";
import { NUMBERS_WITH_LETTER_O } from "./zeros";

const DIGITS = /\p{Nd}/gu;
const DIGITS_EXCEPT_ZERO = /[^\P{Nd}0]/gu;
const DIGIT_MARKER = "\uFFFD";
const NUMBERS = /[\p{Nd}\uFFFD]+(?:[.,/][\p{Nd}\uFFFD]+)*/gu;
const ASCII_DIGIT = /\d/;
const NON_ASCII_DIGIT = /[^\P{Nd}\d]/u;

/** Marks the digits of a low-confidence `token` for `maskUncertainNumbers`. */
export function markUncertainDigits(token: Token): Token {
  // A low confidence in a zero only means that it resembles O. With no confidence, it is disputed.
  const uncertainDigits = token.confidence === 0 ? DIGITS : DIGITS_EXCEPT_ZERO;
  const text = token.text.replace(uncertainDigits, DIGIT_MARKER);
  return hasLowConfidence(token) && text !== token.text ? { ...token, text } : token;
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
