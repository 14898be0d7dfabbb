import { useMemo } from "react";

import { runInBackground } from "@/src/lib/log";
import { openPaywallOnRefusal } from "@/src/lib/navigation";
import { clearScan, retryScan, scanImage } from "@/src/lib/store/camera-thunks";

import { useAppDispatch } from "./use-store";

type ScanActions = {
  scanImage: (temporaryUri: string) => void;
  /** Runs even when the quota is spent, since the server answers a counted request again. */
  retryScan: () => void;
  clearScan: () => void;
};

/** A scan that the plan does not allow opens the paywall. The object is stable across renders. */
export function useScanActions(): ScanActions {
  const dispatch = useAppDispatch();

  return useMemo<ScanActions>(
    () => ({
      scanImage: (uri) =>
        runInBackground("scan", dispatch(scanImage(uri)).then(openPaywallOnRefusal)),
      retryScan: () => runInBackground("scan", dispatch(retryScan()).then(openPaywallOnRefusal)),
      clearScan: () => dispatch(clearScan()),
    }),
    [dispatch],
  );
}
