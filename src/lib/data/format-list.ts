import type { i18n } from "i18next";

import type { ExportFormat } from "@/src/lib/text/export-formats";

import type { Queries } from "./database";
import { listTranslations, type ListFilter, type RecordScope } from "./translation-lists";

/** Bounds the rows in memory, and the time for which formatting blocks the JavaScript thread. */
const EXPORT_PAGE_SIZE = 500;

/** Returns the content of an export file that holds every translation that matches `filter`. */
export async function formatList(
  queries: Queries,
  scope: RecordScope,
  filter: ListFilter,
  format: ExportFormat,
  i18n: i18n,
): Promise<string> {
  const parts = [format.formatHeader(i18n)];
  const limit = EXPORT_PAGE_SIZE;
  let page = await listTranslations(queries, scope, filter, { limit });
  while (page.length > 0) {
    parts.push(format.formatPage(page, i18n));
    page = await listTranslations(queries, scope, filter, { after: page.at(-1), limit });
  }
  return parts.join("");
}
