import { DETECT, getBaseTag, getScript, type ScanQuery } from "@lehja/contract";
import { randomUUID } from "expo-crypto";
import { shallowEqual } from "react-redux";

import { toFailure, type Failure } from "@/src/lib/api/request-error";
import type { CameraScan } from "@/src/lib/data/scans";
import { recordError } from "@/src/lib/log";
import { preparePhoto, type Photo } from "@/src/lib/services/photo";

import { remainingCountReceived } from "./account";
import { photoSubmitted, scanCleared, scanFailed, scanStarted, scanSucceeded } from "./camera";
import { saveScan } from "./scan-records";
import { selectMode } from "./settings";
import type { AppThunk, RootState } from "./types";

const TASK_NAME = "scan";

/** Resolves with the request's failure, if any. */
type ScanThunk = AppThunk<Promise<Failure | null>>;

/** Returns the Translate tab's other language. OCR always tries Latin, so another script is preferred. */
function selectHintLang({ languages, settings }: RootState): string | undefined {
  const tags = [languages.text.targetLang, getBaseTag(languages.text.sourceLang)].filter(
    (tag) => tag !== DETECT && tag !== settings.homeLang,
  );
  return tags.find((tag) => getScript(tag) !== "Latn") ?? tags[0];
}

function submitPhoto(photo: Photo, signal: AbortSignal): ScanThunk {
  return async (dispatch, getState, { api, fileStorage }) => {
    const state = getState();
    const query: ScanQuery = {
      ...state.languages.camera,
      mode: selectMode(state),
      homeLang: state.settings.homeLang,
      hintLang: selectHintLang(state),
    };
    const previous = state.camera.attempt;
    const idempotencyKey =
      previous && shallowEqual(previous.query, query) ? previous.idempotencyKey : randomUUID();
    dispatch(photoSubmitted({ photo, attempt: { query, idempotencyKey } }));

    try {
      const image = { bytes: await fileStorage.readFile(photo.uri), contentType: "image/jpeg" };
      const { detectedLang, left, ...content } = await api.scanImage(image, query, {
        idempotencyKey,
        signal,
      });
      dispatch(remainingCountReceived(left));
      const scan: CameraScan = {
        ...content,
        sourceLang: detectedLang,
        detected: detectedLang !== query.sourceLang,
        targetLang: query.targetLang,
        mode: query.mode,
        imageSize: photo.size,
      };
      const result = await dispatch(saveScan(scan, photo.uri));
      if (!signal.aborted) {
        dispatch(scanSucceeded(result));
      }
      return null;
    } catch (error) {
      if (signal.aborted) {
        return null;
      }
      const failure = toFailure(error);
      dispatch(scanFailed(failure));
      return failure;
    }
  };
}

/**
 * Scans the image at `temporaryUri`, and deletes that file. The camera and the gallery picker both
 * return a file in the app's cache, never the user's original.
 */
export function scanImage(temporaryUri: string): ScanThunk {
  return async (dispatch, _getState, { fileStorage, tasks }) => {
    const signal = tasks.startTask(TASK_NAME);
    dispatch(scanStarted());

    let photo: Photo;
    try {
      photo = await preparePhoto(temporaryUri, fileStorage).finally(() =>
        fileStorage.deleteFile(temporaryUri),
      );
    } catch (error) {
      recordError("prepare photo", error);
      if (!signal.aborted) {
        dispatch(scanFailed({ code: "unsupported_media" }));
      }
      return null;
    }

    if (signal.aborted) {
      fileStorage.deleteFile(photo.uri);
      return null;
    }
    return dispatch(submitPhoto(photo, signal));
  };
}

/** Sends the current photo again, with the current languages and mode. */
export function retryScan(): ScanThunk {
  return async (dispatch, getState, { tasks }) => {
    const { photo } = getState().camera;
    return photo && dispatch(submitPhoto(photo, tasks.startTask(TASK_NAME)));
  };
}

/** Cancels the scan in flight, or closes its outcome, and returns to the preview. */
export function clearScan(): AppThunk<void> {
  return (dispatch, _getState, { tasks }) => {
    tasks.abortTask(TASK_NAME);
    dispatch(scanCleared());
  };
}
