import type { Translation } from "@lehja/contract";
import type { i18n, ParseKeys } from "i18next";
import Papa from "papaparse";

import { getLanguageName } from "./language-names";
import { formatShareText, getMismatchMessages } from "./share-text";

/** A file is its header followed by the text of each page of translations. */
export type ExportFormat = {
  extension: string;
  mimeType: string;
  formatHeader: (i18n: i18n) => string;
  formatPage: (translations: Translation[], i18n: i18n) => string;
};

// Papa Parse's default pattern misses a formula in a cell of several lines.
const FORMULA_START = /^[=+\-@\t\r]/;
const MS_PER_MINUTE = 60_000;

/** Formats the ISO 8601 `time` as local "YYYY-MM-DD hh:mm", which spreadsheets read as a date. */
function formatSpreadsheetTime(time: string): string {
  const date = new Date(time);
  const shiftedDate = new Date(date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE);
  return shiftedDate.toISOString().slice(0, 16).replace("T", " ");
}

type CsvField = [titleKey: ParseKeys, getValue: (translation: Translation, i18n: i18n) => string];

const CSV_FIELDS: CsvField[] = [
  ["export.fields.sourceText", ({ sourceText }) => sourceText],
  ["export.fields.targetText", ({ targetText }) => targetText],
  ["export.fields.warnings", ({ flags }, { t }) => getMismatchMessages(flags, t).join("\n")],
  ["export.fields.pronunciation", ({ pronunciation }) => pronunciation ?? ""],
  ["export.fields.note", ({ note }) => note ?? ""],
  ["export.fields.sourceLang", (row, { language }) => getLanguageName(row.sourceLang, language)],
  ["export.fields.targetLang", (row, { language }) => getLanguageName(row.targetLang, language)],
  ["export.fields.mode", ({ mode }, { t }) => t(`modes.${mode}.name`)],
  ["export.fields.createdAt", ({ createdAt }) => formatSpreadsheetTime(createdAt)],
];

function formatCsvRows(rows: string[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
}

export const CSV_FORMAT: ExportFormat = {
  extension: "csv",
  mimeType: "text/csv",
  // Without the byte order mark, Excel decodes the file in the system's legacy code page.
  formatHeader: ({ t }) =>
    Papa.BYTE_ORDER_MARK + formatCsvRows([CSV_FIELDS.map(([titleKey]) => t(titleKey))]),
  formatPage: (translations, i18n) =>
    formatCsvRows(translations.map((row) => CSV_FIELDS.map(([, getValue]) => getValue(row, i18n)))),
};

export const TEXT_FORMAT: ExportFormat = {
  extension: "txt",
  mimeType: "text/plain",
  formatHeader: () => "",
  formatPage: (translations, { t }) =>
    translations.map((translation) => `${formatShareText(translation, t)}\n\n`).join(""),
};
