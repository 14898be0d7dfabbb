import type { Flag, Translation } from "@lehja/contract";

import { toSearchText } from "@/src/lib/text/search-text";

/** `pending` rows wait for upload. `local` rows were refused by the server. */
export type SyncState = "local" | "pending" | "synced";

export type TranslationRow = Omit<
  Translation,
  "detected" | "starred" | "flags" | "pronunciation" | "note"
> & {
  ownerId: string;
  detected: number;
  starred: number;
  flags: string;
  pronunciation: string | null;
  note: string | null;
  searchText: string;
  syncState: SyncState;
};

export function toRow(
  ownerId: string,
  translation: Translation,
  syncState: SyncState,
): TranslationRow {
  const { sourceText, targetText, note } = translation;
  return {
    ...translation,
    ownerId,
    detected: Number(translation.detected),
    starred: Number(translation.starred),
    flags: JSON.stringify(translation.flags),
    pronunciation: translation.pronunciation ?? null,
    note: note ?? null,
    // A query holds no line break, so no match spans two fields.
    searchText: [sourceText, targetText, note ?? ""].map(toSearchText).join("\n"),
    syncState,
  };
}

export function fromRow({ ownerId, searchText, syncState, ...row }: TranslationRow): Translation {
  return {
    ...row,
    detected: row.detected === 1,
    starred: row.starred === 1,
    flags: JSON.parse(row.flags) as Flag[],
  };
}
