import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AlertDialog } from "@/src/lib/components/alert-dialog";
import { Button } from "@/src/lib/components/button";
import { Notice } from "@/src/lib/components/notice";
import { CheckboxRow } from "@/src/lib/components/option-row";
import { countTranslations } from "@/src/lib/data/translation-lists";
import { useAsyncAction } from "@/src/lib/hooks/use-async-action";
import { useRecordsQuery } from "@/src/lib/hooks/use-records-query";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { selectIsPro } from "@/src/lib/store/account";
import { clearHistory } from "@/src/lib/store/history-thunks";
import { hideToast } from "@/src/lib/toast";

function ClearHistoryDialog({ onClose }: { onClose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const counts = useRecordsQuery(countTranslations);
  const { isRunning, failure, runAction } = useAsyncAction("clear history");
  const [includesStarred, setIncludesStarred] = useState(false);

  if (counts.status === "loading") {
    return null;
  }
  if (counts.status === "failed") {
    return (
      <AlertDialog
        title={t("history.loadFailed")}
        confirmLabel={t("actions.retry")}
        onConfirm={counts.retry}
        onCancel={onClose}
      />
    );
  }

  const { totalCount, starredCount } = counts.value;
  const deletedCount = includesStarred ? totalCount : totalCount - starredCount;
  const sentences = [
    t("history.clear.deletedCount", { deletedCount }),
    isPro && t("history.clear.otherDevices"),
    deletedCount < totalCount && t("history.clear.starredKept"),
  ];

  async function confirmDeletion(): Promise<void> {
    // The toast may offer Undo for a row that is about to be deleted.
    hideToast();
    await dispatch(clearHistory({ includesStarred }));
    onClose();
  }

  return (
    <AlertDialog
      isDestructive
      title={t("history.clear.title")}
      message={sentences.filter(Boolean).join(" ")}
      confirmLabel={t("history.clear.confirm")}
      isConfirmDisabled={deletedCount === 0}
      isBusy={isRunning}
      onConfirm={() => runAction(confirmDeletion)}
      onCancel={onClose}
    >
      {starredCount > 0 && (
        <CheckboxRow
          label={t("history.clear.includeStarred", { starredCount })}
          isChecked={includesStarred}
          onChange={setIncludesStarred}
        />
      )}
      {failure && <Notice tone="danger" message={t("history.deleteFailed")} />}
    </AlertDialog>
  );
}

export function ClearHistoryButton(): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Button
        variant="text"
        label={t("history.clear.open")}
        onPress={() => setIsDialogOpen(true)}
        style={styles.button}
      />
      {isDialogOpen && <ClearHistoryDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

// A long label wraps, and leaves the screen's title its room.
const styles = StyleSheet.create({ button: { maxWidth: "34%", paddingHorizontal: 8 } });
