import type { Term, Unit } from "./terms";

/** Counts that select each plural form of most languages. */
const SAMPLE_COUNTS = [1, 2, 5, 11];
const SCALES = [1e3, 1e4, 1e5, 1e6, 1e7, 1e8, 1e9, 1e12];
const DURATION_UNITS: Unit[] = ["minute", "hour", "day", "week", "month", "year"];

/** Without the fallback, a language that the runtime lacks would take the machine's locale. */
function getLocales(lang: string): string[] {
  return [`${lang}-u-ca-gregory-nu-latn`, "en"];
}

/** Returns the words that `format` writes after a count of `multiplier`. */
function listWordsAfterCount(format: Intl.NumberFormat, multiplier: number): string[] {
  return SAMPLE_COUNTS.flatMap((count) => {
    const [, digits, word] = /^(\d+)\s*(\p{L}\D*)$/u.exec(format.format(count * multiplier)) ?? [];
    // Where CLDR has no word, it gives a one-letter symbol such as "m" for month.
    return digits === String(count) && word && !/^[a-z]$/i.test(word) ? [word] : [];
  });
}

function listScaleTerms(lang: string): Term[] {
  const options = { notation: "compact", compactDisplay: "long" } as const;
  const format = new Intl.NumberFormat(getLocales(lang), options);
  return SCALES.flatMap((value) =>
    listWordsAfterCount(format, value).map((text) => ({ text, kind: "scale", value, units: [] })),
  );
}

function listDurationTerms(lang: string, isHourAmbiguous: boolean): Term[] {
  return DURATION_UNITS.flatMap((unit) => {
    const options = { style: "unit", unit, unitDisplay: "long" } as const;
    const words = listWordsAfterCount(new Intl.NumberFormat(getLocales(lang), options), 1);
    const units: Unit[] = unit === "hour" && isHourAmbiguous ? ["hour", "am", "pm"] : [unit];
    return words.map((text) => ({ text, kind: "unit", value: NaN, units }));
  });
}

function listMonthTerms(lang: string, month: "long" | "short"): Term[] {
  const format = new Intl.DateTimeFormat(getLocales(lang), { day: "numeric", month });
  const terms = Array.from({ length: 12 }, (_, index): Term => {
    const parts = format.formatToParts(new Date(2000, index, 15));
    const name = parts.find(({ type }) => type === "month")?.value ?? "";
    const text = name.replace(/\.$/, "");
    return { text, kind: "optionalAmount", value: index + 1, units: ["monthOfYear"] };
  });
  return terms.filter(({ text }) => /^\D+$/.test(text));
}

/**
 * Returns the scale words, duration units and month names in the runtime's CLDR data. With
 * `isHourAmbiguous`, the word for hour may also mean "o'clock", as it does in many languages.
 */
export function listLocaleTerms(lang: string, isHourAmbiguous: boolean): Term[] {
  return [
    ...listScaleTerms(lang),
    ...listDurationTerms(lang, isHourAmbiguous),
    ...listMonthTerms(lang, "long"),
    ...listMonthTerms(lang, "short"),
  ];
}

export function getDecimalSeparator(lang: string): string {
  return new Intl.NumberFormat(getLocales(lang)).format(0.5).includes(",") ? "," : ".";
}
