import type { Translation } from "@lehja/contract";
import * as Clipboard from "expo-clipboard";
import * as Haptics from "expo-haptics";
import { router } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";

import { recordError, runInBackground } from "@/src/lib/log";
import { fullScreenOpened, type FullScreenContent } from "@/src/lib/store/full-screen";
import { editTranslation } from "@/src/lib/store/records";
import { reopenTranslation } from "@/src/lib/store/translation-thunks";
import { appendMismatchWarnings, formatShareText } from "@/src/lib/text/share-text";
import { showToast } from "@/src/lib/toast";

import { useAppDispatch } from "./use-store";

type TranslationActions = {
  copyTranslation: (content: Pick<Translation, "targetText" | "flags">) => void;
  shareTranslation: (translation: Translation) => void;
  toggleStar: (translation: Translation) => void;
  openFullScreen: (content: FullScreenContent) => void;
  openInTranslate: (translation: Translation) => void;
};

/** Returns the actions that every view of a translation offers. The object is stable across renders. */
export function useTranslationActions(): TranslationActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return useMemo<TranslationActions>(
    () => ({
      copyTranslation({ targetText, flags }) {
        const text = appendMismatchWarnings(targetText, flags, t);
        runInBackground(
          "copy",
          Clipboard.setStringAsync(text).then(() => showToast(t("actions.copied"))),
        );
      },
      shareTranslation(translation) {
        runInBackground("share", Share.share({ message: formatShareText(translation, t) }));
      },
      toggleStar({ id, starred }) {
        runInBackground("haptic feedback", Haptics.selectionAsync());
        dispatch(editTranslation(id, { starred: !starred })).catch((error: unknown) => {
          recordError("star translation", error);
          showToast(t("failures.storage"));
        });
      },
      openFullScreen(content) {
        dispatch(fullScreenOpened(content));
        router.navigate("/full-screen");
      },
      openInTranslate(translation) {
        dispatch(reopenTranslation(translation));
        router.navigate("/");
      },
    }),
    [dispatch, t],
  );
}
