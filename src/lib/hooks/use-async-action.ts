import { useState } from "react";

import { toFailure, type Failure } from "@/src/lib/api/request-error";
import { recordError } from "@/src/lib/log";

type AsyncAction = {
  isRunning: boolean;
  failure: Failure | null;
  runAction: (action: () => Promise<unknown>) => void;
};

/** Tracks the progress and the failure of an action that the user starts. `operation` names it in the log. */
export function useAsyncAction(operation: string): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  function runAction(action: () => Promise<unknown>): void {
    if (isRunning) {
      return;
    }
    setIsRunning(true);
    setFailure(null);
    action()
      .catch((error: unknown) => {
        recordError(operation, error);
        setFailure(toFailure(error));
      })
      .finally(() => setIsRunning(false));
  }

  return { isRunning, failure, runAction };
}
