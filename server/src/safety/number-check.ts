import type { Flag } from "@lehja/contract";

import { findChangedPeriods } from "./numbers/periods";
import { readQuantities, type Quantity } from "./numbers/quantities";
import { areUnitsIn, DOSE_FORMS, DOSE_UNITS, type Unit } from "./numbers/terms";
import { readTokens, type Token } from "./numbers/tokens";
import { findUnmatchedQuantities } from "./numbers/unmatched-quantities";
import { getVocabulary } from "./numbers/vocabulary";
import type { TextPair } from "./text-pair";

/** The numbers of the source or of the translation. */
type TextNumbers = {
  text: string;
  tokens: Token[];
  quantities: Quantity[];
  /** Every unit in the text, with or without a number. */
  units: Set<Unit>;
  hasNumberWords: boolean;
  hasImplicitOne: boolean;
};

function readNumbers(pair: TextPair, side: "source" | "target"): TextNumbers {
  const isSource = side === "source";
  const text = isSource ? pair.sourceText : pair.targetText;
  const vocabulary = getVocabulary(isSource ? pair.sourceLang : pair.targetLang);
  const otherVocabulary = getVocabulary(isSource ? pair.targetLang : pair.sourceLang);
  const tokens = readTokens(text, vocabulary);
  const isScaleOptional = !otherVocabulary.hasNumberWords;
  return {
    text,
    tokens,
    quantities: readQuantities(text, tokens, { vocabulary, isSource, isScaleOptional }),
    units: new Set(tokens.flatMap(({ kind, units }) => (kind === "unit" ? units : []))),
    hasNumberWords: vocabulary.hasNumberWords,
    hasImplicitOne: vocabulary.hasImplicitOne,
  };
}

/** Translations add and drop a one freely: "a tablet", "1 गोली", "गोली". */
function isArticle({ values, units }: Quantity): boolean {
  return values[0] === 1 && !areUnitsIn(units, DOSE_UNITS) && !units.includes("monthOfYear");
}

function isDose(quantity: Quantity): boolean {
  return areUnitsIn(quantity.units, [...DOSE_UNITS, ...DOSE_FORMS]) && !isArticle(quantity);
}

function lacksDoseUnit({ units }: Quantity, otherText: TextNumbers): boolean {
  return areUnitsIn(units, DOSE_UNITS) && !units.some((unit) => otherText.units.has(unit));
}

/** Returns the units that `quantity` counts. Two unmatched numbers that share one conflict. */
function listCountedUnits(quantity: Quantity): (Unit | "none")[] {
  if (quantity.form === "implied") {
    return isArticle(quantity) ? [] : quantity.units;
  }
  if (quantity.units.length > 0) {
    return quantity.units;
  }
  return quantity.form === "digits" || !isArticle(quantity) ? ["none"] : [];
}

function isPrescriptionUnit(unit: Unit): boolean {
  return unit !== "month" && unit !== "year";
}

/** Outside a prescription, a correct translation may omit a spelled number: "the two of us". */
function isRequired(quantity: Quantity, target: TextNumbers): boolean {
  const isUnitKept = quantity.units.some((unit) => target.units.has(unit));
  switch (quantity.form) {
    case "digits":
      return !(target.hasImplicitOne && isUnitKept && isArticle(quantity));
    case "words":
      return (
        target.hasNumberWords &&
        (isUnitKept || quantity.units.some(isPrescriptionUnit)) &&
        !isArticle(quantity)
      );
    case "implied":
      // A month's name is a number only where the translation numbers its months: "3月".
      return isUnitKept && quantity.units.includes("monthOfYear");
  }
}

/** Returns the source's quantities that the translation changed or dropped. */
function findChangedQuantities(
  source: TextNumbers,
  target: TextNumbers,
  missing: Set<Quantity>,
  added: Set<Quantity>,
): Quantity[] {
  const addedUnits = new Set([...added].flatMap(listCountedUnits));
  return source.quantities.filter((quantity) => {
    if (!missing.has(quantity)) {
      return target.hasNumberWords && lacksDoseUnit(quantity, target);
    }
    const hasConflict = listCountedUnits(quantity).some((unit) => addedUnits.has(unit));
    return hasConflict || isRequired(quantity, target);
  });
}

/** Returns the translation's quantities that nothing in the source accounts for. */
function findAddedQuantities(
  source: TextNumbers,
  target: TextNumbers,
  added: Set<Quantity>,
): Quantity[] {
  if (!source.hasNumberWords) {
    // Any number may be spelled in the source, but a dose would have left its unit there.
    return [...added].filter((quantity) => lacksDoseUnit(quantity, source));
  }
  return target.quantities.filter((quantity) => {
    if (!added.has(quantity)) {
      return lacksDoseUnit(quantity, source);
    }
    const { form, span } = quantity;
    // A plain zero may translate "none", or be the minutes of "8 h 00".
    return isDose(quantity) || (form === "digits" && Number(span) !== 0 && !isArticle(quantity));
  });
}

/** Returns the source's times that the translation cuts off after the colon: "8:" for "8:00". */
function findTruncatedTimes(source: TextNumbers, target: TextNumbers): Token[] {
  const targetTexts = new Set(target.tokens.map(({ text }) => text));
  const textsBeforeColon = new Set(
    target.tokens.filter(({ endIndex }) => target.text[endIndex] === ":").map(({ text }) => text),
  );
  return source.tokens.filter(
    ({ text }) =>
      text.endsWith(":00") &&
      !targetTexts.has(text) &&
      textsBeforeColon.has(text.replace(":00", "")),
  );
}

function createFlags(spans: string[], describeSpan: (span: string) => string): Flag[] {
  return [...new Set(spans)].map((span) => ({
    kind: "critical",
    category: "number_mismatch",
    span,
    message: describeSpan(span),
  }));
}

/**
 * Returns a flag for each changed or dropped number or dose unit of the source, and each changed period.
 * If there is none, it returns one for each that the translation invented, with the translation's span.
 */
export function findNumberMismatches(pair: TextPair): Flag[] {
  const source = readNumbers(pair, "source");
  const target = readNumbers(pair, "target");
  if (source.tokens.length === 0 && target.tokens.length === 0) {
    return [];
  }
  const { missing, added } = findUnmatchedQuantities(source.quantities, target.quantities);

  const changedTokens = [
    ...findChangedPeriods(source.tokens, target.tokens),
    ...findTruncatedTimes(source, target),
  ];
  const changedSpans = [
    ...findChangedQuantities(source, target, missing, added).map(({ span }) => span),
    ...changedTokens.map(({ startIndex, endIndex }) => source.text.slice(startIndex, endIndex)),
  ];
  if (changedSpans.length > 0) {
    return createFlags(
      changedSpans,
      (span) => `"${span}" is missing or different in the translation.`,
    );
  }
  return createFlags(
    findAddedQuantities(source, target, added).map(({ span }) => span),
    (span) => `The translation says "${span}", but the original does not.`,
  );
}
