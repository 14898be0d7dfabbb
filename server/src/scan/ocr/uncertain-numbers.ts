import { NUMBER_MASK } from "@lehja/contract";

import { hasLowConfidence, type Token } from "./tokens";

/** A low confidence in 0 only means that it may be the letter O. */
const DIGITS_EXCEPT_ZERO = /[^\P{Nd}0]/gu;
const DIGIT_MARKER = "\uFFFD";
const NUMBERS = /[\p{Nd}\uFFFD]+(?:[.,/][\p{Nd}\uFFFD]+)*/gu;
const ASCII_DIGIT = /\d/;
const NON_ASCII_DIGIT = /[^\P{Nd}\d]/u;

/** Marks the digits of a low-confidence `token` for `maskUncertainNumbers`. */
export function markUncertainDigits(token: Token): Token {
  const text = token.text.replace(DIGITS_EXCEPT_ZERO, DIGIT_MARKER);
  return hasLowConfidence(token) && text !== token.text ? { ...token, text } : token;
}

function isUncertainNumber(number: string): boolean {
  const hasMixedScripts = ASCII_DIGIT.test(number) && NON_ASCII_DIGIT.test(number);
  return hasMixedScripts || number.includes(DIGIT_MARKER);
}

/** Masks each uncertain number as a whole, since its other digits would form a different number. */
export function maskUncertainNumbers(text: string): string {
  return text.replace(NUMBERS, (number) => (isUncertainNumber(number) ? NUMBER_MASK : number));
}
