import type { Flag, ScanBlock } from "@lehja/contract";

import {
  deleteScan,
  findBlockTranslations,
  insertScan,
  type CameraScan,
} from "@/src/lib/data/scans";
import { recordError, runInBackground } from "@/src/lib/log";
import { getRecordFields } from "@/src/lib/text/scan-record";

import { selectOwnerId } from "./account";
import type { ScanResult } from "./camera";
import { editTranslation, saveTranslation, type TranslationContent } from "./records";
import type { AppThunk } from "./types";

/** As a mismatch, its warning is shown, shared and synced with the history item. */
const OMITTED_TEXT_FLAG: Flag = {
  kind: "critical",
  category: "sentence_missing",
  span: "",
  message: "The scan left out some of the image's text.",
};

function toTranslationContent(scan: CameraScan): TranslationContent {
  const { sourceLang, detected, targetLang, mode, blocks, sceneNotes } = scan;
  const isIncomplete = scan.hasUnreadText || scan.omittedBlockCount > 0;
  return {
    ...getRecordFields(blocks, isIncomplete ? [OMITTED_TEXT_FLAG, ...sceneNotes] : sceneNotes),
    sourceLang,
    detected,
    targetLang,
    mode,
    inputType: "camera",
    starred: false,
  };
}

/** Saves `scan` as a history item with its image. A failure is reported in `saveStatus`. */
export function saveScan(scan: CameraScan, photoUri: string): AppThunk<Promise<ScanResult>> {
  return async (dispatch, getState, { database, imageStorage }) => {
    if (scan.isSameLanguage || scan.blocks.length === 0) {
      return { scan, imageUri: photoUri, saveStatus: "skipped" };
    }
    const ownerId = selectOwnerId(getState());
    const { translation, isSaved } = await dispatch(saveTranslation(toTranslationContent(scan)));
    if (!isSaved) {
      return { scan, imageUri: photoUri, saveStatus: "failed" };
    }

    const translationId = translation.id;
    try {
      // The row comes first, since an image without one is deleted as an orphan.
      await insertScan(database, ownerId, translationId, scan);
      await imageStorage.saveImage(translationId, photoUri);
    } catch (error) {
      recordError("save scan", error);
      runInBackground("delete scan without image", deleteScan(database, ownerId, translationId));
      return { scan, imageUri: photoUri, saveStatus: "textOnly", translationId };
    }
    const imageUri = imageStorage.getImageUri(translationId);
    return { scan, imageUri, saveStatus: "saved", translationId };
  };
}

/** Stars `block` as a translation of its own, or removes its star. Rejects if SQLite refuses. */
export function toggleBlockStar(scan: CameraScan, block: ScanBlock): AppThunk {
  return async (dispatch, getState, { database }) => {
    const blockScan = {
      ...scan,
      blocks: [block],
      sceneNotes: [],
      omittedBlockCount: 0,
      hasUnreadText: false,
    };
    const [stored] = await findBlockTranslations(database, selectOwnerId(getState()), blockScan);
    if (stored) {
      await dispatch(editTranslation(stored.id, { starred: !stored.starred }));
      return;
    }
    const { isSaved } = await dispatch(
      saveTranslation({ ...toTranslationContent(blockScan), starred: true }),
    );
    if (!isSaved) {
      throw new Error("the insert of the block's translation failed");
    }
  };
}
