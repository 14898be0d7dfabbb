const NUMBER_FORMAT = new Intl.NumberFormat("en-IN");
/** Zero to nine in Devanagari, then in Bengali. The other app languages format with Latin digits. */
const NATIVE_DIGITS = "०१२३४५६७८९০১২৩৪৫৬৭৮৯";

/** Phones, tickets and prescriptions use Latin digits. Hermes on iOS ignores `-u-nu-latn`. */
function toLatinDigits(text: string): string {
  return text.replace(/[०-९০-৯]/g, (digit) => String(NATIVE_DIGITS.indexOf(digit) % 10));
}

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Formats the ISO 8601 `time` as a local date, such as "8 Jan 2028". */
export function formatDate(time: string, appLang: string): string {
  const options = { day: "numeric", month: "short", year: "numeric" } as const;
  return toLatinDigits(new Date(time).toLocaleDateString(`${appLang}-IN`, options));
}

/** Formats the ISO 8601 `time` as a local time of day, such as "6:42 pm", that does not wrap. */
export function formatTime(time: string, appLang: string): string {
  const options = { hour: "numeric", minute: "2-digit" } as const;
  const text = new Date(time).toLocaleTimeString(`${appLang}-IN`, options);
  return toLatinDigits(text).replaceAll(" ", "\u00A0");
}
