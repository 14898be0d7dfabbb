/** Indian conventions with Latin digits, as on phones, tickets and prescriptions. */
function getFormatLocale(appLang: string): string {
  return `${appLang}-IN-u-nu-latn`;
}

export function formatNumber(value: number): string {
  return value.toLocaleString("en-IN");
}

/** Formats the ISO 8601 `time` as a local date, such as "8 Jan 2028". */
export function formatDate(time: string, appLang: string): string {
  return new Date(time).toLocaleDateString(getFormatLocale(appLang), {
    day: "numeric",
    month: "short",
    year: "numeric",
  });
}

/** Formats the ISO 8601 `time` as a local time of day, such as "6:42 pm". */
export function formatTime(time: string, appLang: string): string {
  return new Date(time).toLocaleTimeString(getFormatLocale(appLang), {
    hour: "numeric",
    minute: "2-digit",
  });
}
