import type { Translation } from "@lehja/contract";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/src/lib/components/icon";
import type { ListName } from "@/src/lib/data/translation-lists";
import { useAppDispatch } from "@/src/lib/hooks/use-store";
import { useTranslationActions } from "@/src/lib/hooks/use-translation-actions";
import { deletionRequested, translationUnhidden, UNDO_TIMEOUT_MS } from "@/src/lib/store/history";
import { showToast } from "@/src/lib/toast";

export type RowAction = {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  isSwipeAction?: boolean;
  onPress: () => void;
};

export type RowContext = {
  listName: ListName;
  translation: Translation;
  onEditNote: (translation: Translation) => void;
};

/** Returns a row's actions. Its menu and screen readers offer all of them, and a swipe offers two. */
export function useRowActions({ listName, translation, onEditNote }: RowContext): RowAction[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { toggleStar, copyTranslation, shareTranslation, openFullScreen } = useTranslationActions();
  const { id, starred, note } = translation;

  function offerUndo(message: string, onPress: () => void): void {
    showToast(message, {
      action: { label: t("history.undo"), onPress },
      durationMs: UNDO_TIMEOUT_MS,
    });
  }

  function removeFromPhrasebook(): void {
    // The row keeps its note, so starring it again restores the whole entry.
    toggleStar(translation);
    offerUndo(t("phrasebook.removed"), () => toggleStar({ ...translation, starred: false }));
  }

  function requestDeletion(): void {
    dispatch(deletionRequested(id));
    offerUndo(t("history.deleted"), () => dispatch(translationUnhidden(id)));
  }

  const noteAction: RowAction = {
    icon: "note-edit-outline",
    label: t(note ? "phrasebook.note.edit" : "phrasebook.note.add"),
    onPress: () => onEditNote(translation),
  };
  const commonActions: RowAction[] = [
    {
      icon: "fullscreen",
      label: t("actions.fullScreen"),
      onPress: () => openFullScreen(translation),
    },
    { icon: "content-copy", label: t("actions.copy"), onPress: () => copyTranslation(translation) },
    {
      icon: "share-variant",
      label: t("actions.share"),
      onPress: () => shareTranslation(translation),
    },
  ];

  if (listName === "phrasebook") {
    return [
      { ...noteAction, isSwipeAction: true },
      ...commonActions,
      {
        icon: "star-off",
        label: t("actions.unstar"),
        isDestructive: true,
        isSwipeAction: true,
        onPress: removeFromPhrasebook,
      },
    ];
  }
  return [
    {
      icon: starred ? "star-off" : "star",
      label: t(starred ? "actions.unstar" : "actions.star"),
      isSwipeAction: true,
      onPress: starred ? removeFromPhrasebook : () => toggleStar(translation),
    },
    ...(starred || note ? [noteAction] : []),
    ...commonActions,
    {
      icon: "delete",
      label: t("history.delete"),
      isDestructive: true,
      isSwipeAction: true,
      onPress: requestDeletion,
    },
  ];
}
