import type { ScanResponse, Translation } from "@lehja/contract";

import type { Size } from "@/src/lib/text/overlay-geometry";

import type { Queries } from "./database";
import { fromRow, type TranslationRow } from "./translation-rows";

/** A scan's row and its image are both addressed by the id of its history item. */
export type CameraScan = Pick<Translation, "sourceLang" | "detected" | "targetLang" | "mode"> &
  Omit<ScanResponse, "detectedLang" | "left"> & { imageSize: Size };

export function insertScan(
  queries: Queries,
  ownerId: string,
  translationId: string,
  scan: CameraScan,
): Promise<void> {
  return queries.runStatement(
    "INSERT INTO scans (ownerId, translationId, content, createdAt) VALUES (?, ?, ?, ?)",
    [ownerId, translationId, JSON.stringify(scan), new Date().toISOString()],
  );
}

export async function findScan(
  queries: Queries,
  ownerId: string,
  translationId: string,
): Promise<CameraScan | null> {
  const [row] = await queries.selectRows<{ content: string }>(
    "SELECT content FROM scans WHERE ownerId = ? AND translationId = ?",
    [ownerId, translationId],
  );
  return row ? (JSON.parse(row.content) as CameraScan) : null;
}

export function deleteScan(
  queries: Queries,
  ownerId: string,
  translationId: string,
): Promise<void> {
  return queries.runStatement("DELETE FROM scans WHERE ownerId = ? AND translationId = ?", [
    ownerId,
    translationId,
  ]);
}

/**
 * Returns the saved translation, if any, of each of `blocks`. It matches by text, so that a block
 * is not saved twice, even from another photo of the same sign.
 */
export async function findBlockTranslations(
  queries: Queries,
  ownerId: string,
  { blocks, targetLang, mode }: CameraScan,
): Promise<(Translation | undefined)[]> {
  const rows = await queries.selectRows<TranslationRow>(
    `SELECT * FROM translations
     WHERE ownerId = ? AND inputType = 'camera' AND targetLang = ? AND mode = ?
       AND sourceText IN (SELECT value FROM json_each(?))
     ORDER BY starred DESC, createdAt DESC`,
    [ownerId, targetLang, mode, JSON.stringify(blocks.map((block) => block.text))],
  );
  const translations = rows.map(fromRow);
  return blocks.map((block) =>
    translations.find(
      ({ sourceText, targetText }) => sourceText === block.text && targetText === block.targetText,
    ),
  );
}
