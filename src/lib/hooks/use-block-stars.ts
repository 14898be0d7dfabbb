import type { ScanBlock } from "@lehja/contract";
import * as Haptics from "expo-haptics";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/src/lib/contexts/services";
import { findBlockTranslations, type CameraScan } from "@/src/lib/data/scans";
import { runInBackground } from "@/src/lib/log";
import { selectOwnerId } from "@/src/lib/store/account";
import { toggleBlockStar } from "@/src/lib/store/scan-records";
import { showToast } from "@/src/lib/toast";

import { useAsyncAction } from "./use-async-action";
import { useAppDispatch, useAppSelector } from "./use-store";

type BlockStars = { starredBlocks: ScanBlock[]; toggleStar: (block: ScanBlock) => void };

/** Tracks which blocks of `scan` are in the phrasebook. */
export function useBlockStars(scan: CameraScan): BlockStars {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { database } = useServices();
  const ownerId = useAppSelector(selectOwnerId);
  const revision = useAppSelector((state) => state.records.revision);
  const { runAction } = useAsyncAction("star block");
  const [starredBlocks, setStarredBlocks] = useState<ScanBlock[]>([]);

  // The database answers queries in order, so the last result is the current one.
  useEffect(() => {
    runInBackground(
      "load block stars",
      findBlockTranslations(database, ownerId, scan).then((translations) =>
        setStarredBlocks(scan.blocks.filter((_block, index) => translations[index]?.starred)),
      ),
    );
  }, [database, ownerId, scan, revision]);

  function toggleStar(block: ScanBlock): void {
    runInBackground("haptic feedback", Haptics.selectionAsync());
    runAction(() =>
      dispatch(toggleBlockStar(scan, block)).catch((error: unknown) => {
        showToast(t("failures.storage"));
        throw error;
      }),
    );
  }

  return { starredBlocks, toggleStar };
}
