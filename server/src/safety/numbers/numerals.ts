import { areUnitsIn, MEASUREMENT_UNITS, type Unit } from "./terms";

/** A number, or a numeral that matches only as written: "007", "120/80", a card number. */
export type Value = number | string;

export type Numeral = {
  /** The values that the numeral can have as a whole, likeliest first. */
  values: Value[];
  /** The numbers that a translation can write apart: 8 and 30 for "8:30". */
  parts: Value[];
};

type Notation = { decimalSeparator: string; hasDecimalSlash: boolean };

type Context = { units: Unit[]; isSource: boolean };

const VULGAR_FRACTION = "[¼-¾⅐-⅞]";
/** Doses for morning, noon and night, as Indian prescriptions write them: 1-0-1. */
const SCHEDULE = "[0-4½](?: ?- ?[0-4½]){2,3}(?![.,/]?\\d)";
/** The digits of a vitamin's name, as in "B12 500 mcg", start no group. */
const SPACED_GROUPS = "(?<!\\b[bdk])[1-9]\\d{0,2}(?:[ ']\\d{3}(?!\\d))+(?:[.,]\\d+)?";
const LEADING_POINT = "(?<![^\\s(])\\.\\d+";
const SEPARATED_DIGITS = "\\d+(?:[.,٫٬]\\d+)+|\\d+(?:[:/]\\d+(?![.,]?\\d))*";

/** Matches one numeral in folded text. */
export const NUMERAL_PATTERN = [
  SCHEDULE,
  VULGAR_FRACTION,
  SPACED_GROUPS,
  LEADING_POINT,
  SEPARATED_DIGITS,
].join("|");

/** Groups of three, or the Indian 1,25,000, and then decimals after another separator. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., '٬])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,٫](\d+))?$/;
const DECIMAL_PATTERN = /^\d*[.,٫]\d+$/;
const TIME_PATTERN = /^(?:[01]?\d|2[0-4])[:.][0-5]\d$/;
const MAX_EXACT_DIGIT_COUNT = 15;

function isMeasurement(units: Unit[]): boolean {
  return MEASUREMENT_UNITS.some((unit) => units.includes(unit));
}

function parseInteger(digits: string): Value {
  const isCode = digits.length > MAX_EXACT_DIGIT_COUNT || /^0\d\d/.test(digits);
  return isCode ? digits : Number(digits);
}

function splitNumeral(text: string): Value[] {
  return text.split(/\D+/).map(parseInteger);
}

function parseSchedule(text: string): Numeral {
  const doses = text.split("-").map((dose) => (dose.includes("½") ? 0.5 : Number(dose)));
  return { values: [doses.join("-")], parts: doses.filter((dose) => dose > 0) };
}

/** Parses a fraction, or a pair such as 120/80 or a date. */
function parseSlashed(text: string, { hasDecimalSlash }: Notation): Numeral {
  const parts = splitNumeral(text.normalize("NFKC"));
  if (parts.length > 2) {
    return { values: [], parts };
  }
  const [numerator = NaN, denominator = NaN] = parts.map(Number);
  const isFraction = numerator < denominator && denominator <= 10;
  const value = isFraction ? numerator / denominator : parts.join("/");
  const isDecimal = hasDecimalSlash && text.includes("/");
  const isDoseFraction = isFraction && (denominator === 2 || denominator === 4);
  return {
    values: isDecimal ? [Number(text.replace("/", ".")), value] : [value],
    parts: isDoseFraction ? [] : parts,
  };
}

/** 8:30 is also written "8.30", and said as eight and a half ("साढ़े आठ"). */
function parseTime(text: string): Numeral {
  const [hours = NaN, minutes = NaN] = splitNumeral(text).map(Number);
  return {
    values: [hours + minutes / 60, text.replace(":", ".")],
    parts: minutes === 0 ? [] : [hours, minutes],
  };
}

function parseGrouped(text: string): number[] {
  const [, groups, , decimals = "0"] = GROUPED_PATTERN.exec(text) ?? [];
  return groups ? [Number(`${groups.replace(/\D/g, "")}.${decimals}`)] : [];
}

/** Parses a numeral with spaces or several separators. */
function parseGroupsOrList(text: string, notation: Notation, { units }: Context): Numeral {
  const grouped = parseGrouped(text);
  const canBeList = grouped.length === 0 || /^[\d ]+$/.test(text);
  // In English, "2 500 mg tablets" are two tablets.
  const isList = canBeList && isMeasurement(units) && notation.decimalSeparator === ".";
  return { values: isList ? [] : grouped, parts: canBeList ? splitNumeral(text) : [] };
}

/** Parses a numeral with one separator, whose meaning in "1.000" depends on the language. */
function parseDecimalOrGroup(text: string, notation: Notation, context: Context): Numeral {
  const decimal = Number(text.replace(/\D/, "."));
  const grouped = parseGrouped(text);
  // Outside a measurement, a numeral may be copied into a language with other separators.
  const isLenient = !isMeasurement(context.units);
  const copy = isLenient ? [text] : [];
  if (text.includes(notation.decimalSeparator) || text.includes("٫") || text.startsWith(".")) {
    // Users mix conventions: "42.000 people" means thousands even in English.
    const mistyped = isLenient && context.isSource ? grouped : [];
    const isTimeOrPrice = /\d\D\d\d$/.test(text);
    const parts = isTimeOrPrice ? splitNumeral(text) : [];
    return { values: [decimal, ...mistyped, ...copy], parts };
  }
  return grouped.length > 0
    ? { values: [...grouped, ...copy], parts: [] }
    : { values: [decimal, ...copy], parts: splitNumeral(text) };
}

/** Parses a match of NUMERAL_PATTERN. A list such as "1,2,3" has parts and no value. */
export function parseNumeral(text: string, notation: Notation, context: Context): Numeral {
  if (/^\d+$/.test(text)) {
    return { values: [parseInteger(text)], parts: [] };
  }
  if (text.includes("-")) {
    return parseSchedule(text);
  }
  if (text.includes("/") || !/\d/.test(text)) {
    return parseSlashed(text, notation);
  }
  if (TIME_PATTERN.test(text) && (text.includes(":") || areUnitsIn(context.units, ["am", "pm"]))) {
    return parseTime(text);
  }
  if (text.includes(":")) {
    return { values: [text], parts: splitNumeral(text) };
  }
  return DECIMAL_PATTERN.test(text)
    ? parseDecimalOrGroup(text, notation, context)
    : parseGroupsOrList(text, notation, context);
}
