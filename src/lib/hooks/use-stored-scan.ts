import { useCallback } from "react";

import { useServices } from "@/src/lib/contexts/services";
import { findScan } from "@/src/lib/data/scans";
import { selectOwnerId } from "@/src/lib/store/account";
import type { ScanResult } from "@/src/lib/store/camera";

import { useAsyncValue, type AsyncValue } from "./use-async-value";
import { useAppSelector } from "./use-store";

/** Loads the scan of a history item. The value is null if it has none, as on another phone. */
export function useStoredScan(translationId: string): AsyncValue<ScanResult | null> {
  const { database, imageStorage } = useServices();
  const ownerId = useAppSelector(selectOwnerId);

  return useAsyncValue(
    useCallback(async (): Promise<ScanResult | null> => {
      const scan = await findScan(database, ownerId, translationId);
      if (scan === null) {
        return null;
      }
      const imageUri = imageStorage.getImageUri(translationId);
      return { scan, imageUri, saveStatus: "saved", translationId };
    }, [database, imageStorage, ownerId, translationId]),
  );
}
