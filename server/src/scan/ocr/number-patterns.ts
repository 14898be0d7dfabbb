/** The units that labels in every script write in Latin letters. */
export const UNIT_PATTERN = "(?:mcg|ml|[km]?g|kcal|iu)";

/** PaddleOCR may drop the space after a word. One or two letters start a formula, such as H2O. */
const NUMBER_START = String.raw`(?:(?<![\p{sc=Latin}\d])|(?<=\p{sc=Latin}{3})(?=\d))`;
const DIGITS_WITH_O = String.raw`(?:\d[\d.,]*o|o[.,]\d)(?:[.,]?[\do])*`;
/** Only a unit may follow, which excludes 5oz and 1OD. */
const NUMBER_END = String.raw`(?=${UNIT_PATTERN}?(?![\p{sc=Latin}\d]))`;

/** Matches 5o0 and O.5. */
export const NUMBERS_WITH_LETTER_O = new RegExp(NUMBER_START + DIGITS_WITH_O + NUMBER_END, "giu");
