import type { Translation } from "@lehja/contract";
import { useCallback, useRef, useState } from "react";

import { useServices } from "@/src/lib/contexts/services";
import type { Queries } from "@/src/lib/data/database";
import {
  LIST_PAGE_SIZE,
  listTranslations,
  type ListFilter,
  type RecordScope,
} from "@/src/lib/data/translation-lists";
import { runInBackground } from "@/src/lib/log";

import type { AsyncValue } from "./use-async-value";
import { useRecordsQuery } from "./use-records-query";

export type LoadedList = {
  /** The filter that `translations` match. It lags behind the requested one during a search. */
  filter: ListFilter;
  translations: Translation[];
  loadNextPage: () => void;
};

/** The first `limit` rows of a list, or all of them if it has fewer. */
type Snapshot = {
  scope: RecordScope;
  filter: ListFilter;
  limit: number;
  translations: Translation[];
};

async function appendPage(queries: Queries, snapshot: Snapshot): Promise<Snapshot> {
  const { scope, filter, limit, translations } = snapshot;
  const range = { after: translations.at(-1), limit: LIST_PAGE_SIZE };
  const page = await listTranslations(queries, scope, filter, range);
  return { scope, filter, limit: limit + LIST_PAGE_SIZE, translations: [...translations, ...page] };
}

/** Loads the translations that match `filter` a page at a time, and keeps them current. */
export function useTranslationList(filter: ListFilter): AsyncValue<LoadedList> {
  const { database } = useServices();
  const [extension, setExtension] = useState<{ base: Snapshot; extended: Snapshot }>();
  // A change reloads as many rows as were requested, so that the list keeps its scroll position.
  const requestedRef = useRef({ filter, limit: LIST_PAGE_SIZE });

  const result = useRecordsQuery(
    useCallback(
      async (queries: Queries, scope: RecordScope): Promise<Snapshot> => {
        if (requestedRef.current.filter !== filter) {
          requestedRef.current = { filter, limit: LIST_PAGE_SIZE };
        }
        const { limit } = requestedRef.current;
        const translations = await listTranslations(queries, scope, filter, { limit });
        return { scope, filter, limit, translations };
      },
      [filter],
    ),
  );
  if (result.status !== "done") {
    return result;
  }

  const base = result.value;
  const snapshot = extension?.base === base ? extension.extended : base;

  function loadNextPage(): void {
    const isComplete = snapshot.translations.length < snapshot.limit;
    if (isComplete) {
      return;
    }
    requestedRef.current = { filter: snapshot.filter, limit: snapshot.limit + LIST_PAGE_SIZE };
    runInBackground(
      "load next page",
      appendPage(database, snapshot).then((extended) => setExtension({ base, extended })),
    );
  }

  return {
    status: "done",
    value: { filter: snapshot.filter, translations: snapshot.translations, loadNextPage },
  };
}
