import { toAsciiDigits } from "@lehja/contract";

const NUMBER_FORMAT = new Intl.NumberFormat("en-IN");
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

// Dates use ASCII digits, as phones, tickets and prescriptions do. Hermes on iOS ignores `-u-nu-latn`.

/** Formats the ISO 8601 `time` as a local date, such as "8 Jan 2028". */
export function formatDate(time: string, appLang: string): string {
  const options = { day: "numeric", month: "short", year: "numeric" } as const;
  return toAsciiDigits(new Date(time).toLocaleDateString(`${appLang}-IN`, options));
}

/** Formats the ISO 8601 `time` as a local time of day, such as "6:42 pm", that does not wrap. */
export function formatTime(time: string, appLang: string): string {
  const options = { hour: "numeric", minute: "2-digit" } as const;
  const text = new Date(time).toLocaleTimeString(`${appLang}-IN`, options);
  return toAsciiDigits(text).replaceAll(" ", "\u00A0");
}
