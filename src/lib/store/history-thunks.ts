import * as Sharing from "expo-sharing";
import i18next from "i18next";

import { formatList } from "@/src/lib/data/format-list";
import type { ListFilter } from "@/src/lib/data/translation-lists";
import { deleteAllTranslations } from "@/src/lib/data/translations";
import type { ExportFormat } from "@/src/lib/text/export-formats";

import { selectOwnerId } from "./account";
import { filterChanged, selectRecordScope } from "./history";
import { recordsChanged } from "./records";
import type { AppThunk } from "./types";

export function clearHistory(options: { includesStarred: boolean }): AppThunk {
  return async (dispatch, getState, { database }) => {
    await deleteAllTranslations(database, selectOwnerId(getState()), options, new Date());
    dispatch(filterChanged({ listName: "history", query: "" }));
    dispatch(recordsChanged());
  };
}

/** Opens the share sheet with a file of every translation that matches `filter`. */
export function shareList(filter: ListFilter, format: ExportFormat): AppThunk {
  return async (_dispatch, getState, { database, fileStorage }) => {
    const text = await formatList(database, selectRecordScope(getState()), filter, format, i18next);
    // The file stays in the cache: on Android the receiving app reads it after the sheet closes.
    const fileName = `lehja-${filter.listName}.${format.extension}`;
    const uri = await fileStorage.writeCacheFile(fileName, text);
    await Sharing.shareAsync(uri, { mimeType: format.mimeType });
  };
}
