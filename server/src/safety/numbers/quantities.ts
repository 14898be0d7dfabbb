import { getSum } from "../../statistics";
import { groupNumberPhrases, type NumberPhrase } from "./number-phrases";
import { parseNumeral, type Numeral, type Value } from "./numerals";
import type { Unit } from "./terms";
import type { Token } from "./tokens";
import type { Vocabulary } from "./vocabulary";

export type Quantity = Numeral & {
  /** The number and its unit, as they occur in the text. */
  span: string;
  units: Unit[];
  /** An implied number, as in "March" or "both", can match a number but need not. */
  form: "digits" | "words" | "implied";
  /** True for the digits of a name such as "B12", which no translation spells out. */
  isInName: boolean;
};

type Options = {
  vocabulary: Vocabulary;
  isSource: boolean;
  /** True if "5 million" may match a plain 5, because the other text's scale words are unknown. */
  isScaleOptional: boolean;
};

/** The length of " to " or " और ", with room for longer words. */
const MAX_NEIGHBOUR_DISTANCE = 9;
const NAME_PREFIX_PATTERN = /[A-Z]-?$/;
const GREGORIAN_YEARS = { first: 1800, last: 2200 };

/** Indian languages say "two tablets each time" by doubling the number: "2-2 गोली". */
function isDoubled({ firstToken }: NumberPhrase, nextPhrase?: NumberPhrase): boolean {
  const nextToken = nextPhrase?.units.length ? nextPhrase.firstToken : undefined;
  return nextToken?.text === firstToken.text && nextToken.startIndex === firstToken.endIndex + 1;
}

function getForm(phrase: NumberPhrase, nextPhrase?: NumberPhrase): Quantity["form"] {
  const { firstToken, isComposed, units } = phrase;
  if (firstToken.kind === "numeral") {
    return isDoubled(phrase, nextPhrase) ? "implied" : "digits";
  }
  if (firstToken.kind === "optionalAmount") {
    return "implied";
  }
  return firstToken.kind === "number" || isComposed || units.length > 0 ? "words" : "implied";
}

/** "13:10" and "13:10 hours" can be a time of day or a duration. */
function getUnits({ firstToken, units }: NumberPhrase): Unit[] {
  const isBareTime = firstToken.text.includes(":") && units.every((unit) => unit === "hour");
  return isBareTime ? ["am", "pm", "hour", "minute"] : units;
}

function parsePhrase(phrase: NumberPhrase, { vocabulary, isSource }: Options): Numeral {
  const { firstToken, addends, isComposed, units } = phrase;
  return firstToken.kind === "numeral" && !isComposed
    ? parseNumeral(firstToken.text, vocabulary, { units, isSource })
    : { values: [getSum(addends)], parts: [] };
}

/** Returns `values`, adjusted for a scale word or a half that follows `phrase`. */
function applyNextPhrase(
  values: Value[],
  phrase: NumberPhrase,
  nextPhrase?: NumberPhrase,
): Value[] {
  const distance = (nextPhrase?.firstToken.startIndex ?? Infinity) - phrase.lastToken.endIndex;
  if (!nextPhrase || distance > MAX_NEIGHBOUR_DISTANCE) {
    return values;
  }
  const value = getSum(phrase.addends);
  if (phrase.units.length === 0 && phrase.scale === 1 && nextPhrase.scale > 1) {
    // "2 to 3 million"
    return [...values, value * nextPhrase.scale];
  }
  if (
    phrase.units.length > 0 &&
    nextPhrase.units.length === 0 &&
    getSum(nextPhrase.addends) === 0.5
  ) {
    // The half is added in "一片半", and may be in "two tablets and a half (glass)".
    return distance === 0 ? [value + 0.5] : [...values, value + 0.5];
  }
  return values;
}

function isYear(value: number): boolean {
  return value >= GREGORIAN_YEARS.first && value <= GREGORIAN_YEARS.last;
}

/** Returns the full Gregorian year for the 24 of "2023-24", and for the Thai 2567. */
function listYears(value: number, previousValue: number, { yearOffset }: Vocabulary): number[] {
  const previousShortYear = previousValue % 100;
  if (isYear(previousValue) && value > previousShortYear && value < 100) {
    return [previousValue - previousShortYear + value];
  }
  return yearOffset !== 0 && isYear(value - yearOffset) ? [value - yearOffset] : [];
}

function listScaledValues(phrase: NumberPhrase, isScaleOptional: boolean): number[] {
  const { addends, lastToken, scale } = phrase;
  if (lastToken.kind === "optionalScale") {
    return [getSum(addends) * lastToken.value];
  }
  return isScaleOptional && scale > 1 ? [getSum(addends) / scale] : [];
}

/** Returns the quantities that `tokens` form in `text`. */
export function readQuantities(text: string, tokens: Token[], options: Options): Quantity[] {
  const phrases = groupNumberPhrases(tokens, options.vocabulary);
  return phrases.flatMap((phrase, index): Quantity | Quantity[] => {
    const { startIndex } = phrase.firstToken;
    const span = text.slice(startIndex, phrase.lastToken.endIndex);
    const form = getForm(phrase, phrases[index + 1]);
    const textBefore = text.slice(Math.max(0, startIndex - 2), startIndex);
    const isInName = form === "digits" && NAME_PREFIX_PATTERN.test(textBefore);
    const units = getUnits(phrase);
    const { values, parts } = parsePhrase(phrase, options);
    if (values.length === 0) {
      // The unit of a list belongs to its last number.
      return parts.map((part, partIndex) => {
        const partUnits = partIndex === parts.length - 1 ? units : [];
        return { span, form, isInName, values: [part], parts: [], units: partUnits };
      });
    }
    const previousToken =
      phrase.firstToken.link === "space" ? phrases[index - 1]?.firstToken : undefined;
    const allValues = [
      ...applyNextPhrase(values, phrase, phrases[index + 1]),
      ...listScaledValues(phrase, options.isScaleOptional),
      ...listYears(getSum(phrase.addends), previousToken?.value ?? NaN, options.vocabulary),
    ];
    // Arithmetic on a numeral such as "120/80" gives NaN.
    const validValues = allValues.filter((value) => !Number.isNaN(value));
    return { span, form, isInName, values: validValues, parts, units };
  });
}
