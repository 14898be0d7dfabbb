import type { ScanBlock } from "@lehja/contract";
import * as Haptics from "expo-haptics";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import type { Queries } from "@/src/lib/data/database";
import { findBlockTranslations, type CameraScan } from "@/src/lib/data/scans";
import type { RecordScope } from "@/src/lib/data/translation-lists";
import { runInBackground } from "@/src/lib/log";
import { toggleBlockStar } from "@/src/lib/store/scan-records";
import { showToast } from "@/src/lib/toast";

import { useAsyncAction } from "./use-async-action";
import { useRecordsQuery } from "./use-records-query";
import { useAppDispatch } from "./use-store";

type BlockStars = { starredBlocks: ScanBlock[]; toggleStar: (block: ScanBlock) => void };

/** Tracks which blocks of `scan` are in the phrasebook. */
export function useBlockStars(scan: CameraScan): BlockStars {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useAsyncAction("star block");
  const translations = useRecordsQuery(
    useCallback(
      (queries: Queries, { ownerId }: RecordScope) => findBlockTranslations(queries, ownerId, scan),
      [scan],
    ),
  );
  const starredBlocks = scan.blocks.filter(
    (_block, index) => translations.status === "done" && translations.value[index]?.starred,
  );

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
