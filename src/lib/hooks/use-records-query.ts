import { useEffect, useRef, useState } from "react";

import { useServices } from "@/src/lib/contexts/services";
import type { Queries } from "@/src/lib/data/database";
import type { RecordScope } from "@/src/lib/data/translation-lists";
import { recordError } from "@/src/lib/log";
import { selectRecordScope } from "@/src/lib/store/history";

import type { AsyncValue } from "./use-async-value";
import { useAppSelector } from "./use-store";

const LOADING = { status: "loading" } as const;

/**
 * Runs `query` on mount, and again when it, `refreshKey` or the user's records change. Unlike
 * `useAsyncValue`, it keeps the previous result meanwhile, unless that was another user's.
 */
export function useRecordsQuery<Value>(
  query: (queries: Queries, scope: RecordScope) => Promise<Value>,
  refreshKey?: number,
): AsyncValue<Value> {
  const { database } = useServices();
  const scope = useAppSelector(selectRecordScope);
  const revision = useAppSelector((state) => state.records.revision);
  const [retryCount, setRetryCount] = useState(0);
  const [outcome, setOutcome] = useState<{ ownerId: string; result: AsyncValue<Value> }>();
  const lastRunRef = useRef(Promise.resolve());

  useEffect(() => {
    let isSuperseded = false;
    async function runQuery(): Promise<void> {
      if (isSuperseded) {
        return;
      }
      let result: AsyncValue<Value>;
      try {
        result = { status: "done", value: await query(database, scope) };
      } catch (error) {
        recordError("query records", error);
        result = { status: "failed", error, retry: () => setRetryCount(retryCount + 1) };
      }
      if (!isSuperseded) {
        setOutcome({ ownerId: scope.ownerId, result });
      }
    }

    // Each run waits for the previous one, so fast typing skips searches instead of queueing them.
    lastRunRef.current = lastRunRef.current.then(runQuery);
    return () => {
      isSuperseded = true;
    };
  }, [query, database, scope, revision, retryCount, refreshKey]);

  return outcome?.ownerId === scope.ownerId ? outcome.result : LOADING;
}
