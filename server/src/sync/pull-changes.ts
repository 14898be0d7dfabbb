import { SYNC_PAGE_SIZE, type SyncResponse } from "@lehja/contract";
import { and, eq, gt } from "drizzle-orm";

import type { Database } from "../db/connection";
import { translations, type TranslationRow } from "../db/schema/translations";

/**
 * Returns the next page of the user's records above `cursor`, in revision order. The page starts
 * with each of `conflictingRows` that the cursor has passed, since no later page would hold it.
 */
export async function pullChanges(
  database: Database,
  userId: string,
  cursor: number,
  conflictingRows: TranslationRow[],
): Promise<Pick<SyncResponse, "cursor" | "changes" | "hasMore">> {
  const repeatedRows = conflictingRows.filter(({ revision }) => revision <= cursor);
  const maxRowCount = SYNC_PAGE_SIZE - repeatedRows.length;
  const rows = await database
    .select({ revision: translations.revision, change: translations.change })
    .from(translations)
    .where(and(eq(translations.userId, userId), gt(translations.revision, cursor)))
    .orderBy(translations.revision)
    .limit(maxRowCount + 1);

  const pageRows = rows.slice(0, maxRowCount);
  return {
    cursor: pageRows.at(-1)?.revision ?? cursor,
    changes: [...repeatedRows, ...pageRows].map(({ change }) => change),
    hasMore: rows.length > maxRowCount,
  };
}
