import { useEffect, useMemo, useState } from "react";

export type AsyncValue<Value> =
  | { status: "loading" }
  | { status: "done"; value: Value }
  | { status: "failed"; error: unknown; retry: () => void };

const LOADING = { status: "loading" } as const;

/** Runs `load` on mount and whenever its identity changes. Its signal aborts when the result is no longer needed. */
export function useAsyncValue<Value>(
  load: (signal: AbortSignal) => Promise<Value>,
): AsyncValue<Value> {
  const [retryCount, setRetryCount] = useState(0);
  const attempt = useMemo(() => ({ load, retryCount }), [load, retryCount]);
  const [outcome, setOutcome] = useState<{ attempt: typeof attempt; result: AsyncValue<Value> }>();

  useEffect(() => {
    const controller = new AbortController();
    function setResult(result: AsyncValue<Value>): void {
      if (!controller.signal.aborted) {
        setOutcome({ attempt, result });
      }
    }
    attempt.load(controller.signal).then(
      (value) => setResult({ status: "done", value }),
      (error: unknown) =>
        setResult({ status: "failed", error, retry: () => setRetryCount(attempt.retryCount + 1) }),
    );
    return () => controller.abort();
  }, [attempt]);

  return outcome?.attempt === attempt ? outcome.result : LOADING;
}
