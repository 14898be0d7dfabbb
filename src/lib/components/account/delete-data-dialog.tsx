import { isRenewingSubscription } from "@lehja/contract";
import { router } from "expo-router";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AlertDialog } from "@/src/lib/components/alert-dialog";
import { Notice } from "@/src/lib/components/notice";
import { TextField } from "@/src/lib/components/text-field";
import { useServices } from "@/src/lib/contexts/services";
import { useAsyncAction } from "@/src/lib/hooks/use-async-action";
import { useAsyncValue } from "@/src/lib/hooks/use-async-value";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { hasOtherAccountRecords } from "@/src/lib/data/owners";
import { runInBackground } from "@/src/lib/log";
import { selectOwnerId } from "@/src/lib/store/account";
import { deleteAllData } from "@/src/lib/store/deletion-thunks";
import { manageSubscription } from "@/src/lib/store/purchase-thunks";
import { showToast } from "@/src/lib/toast";

const CONFIRMATION_WORD = "DELETE";

/** Asks the user to type DELETE, or explains what must happen first. */
export function DeleteDataDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { database } = useServices();
  const { user, entitlement, isSessionExpired } = useAppSelector((state) => state.account);
  const ownerId = useAppSelector(selectOwnerId);
  const otherRecords = useAsyncValue(
    useCallback(() => hasOtherAccountRecords(database, ownerId), [database, ownerId]),
  );
  const { isRunning, failure, runAction } = useAsyncAction("delete data");
  const [typedText, setTypedText] = useState("");
  const dialogProps = { title: t("deletion.title"), onCancel: onClose };

  function openSignIn(): void {
    onClose();
    router.navigate("/sign-in");
  }

  function openSubscription(): void {
    onClose();
    runInBackground("manage subscription", dispatch(manageSubscription()));
  }

  async function deleteData(): Promise<void> {
    await dispatch(deleteAllData());
    showToast(t("deletion.done"));
  }

  if (isSessionExpired) {
    return (
      <AlertDialog
        {...dialogProps}
        message={t("deletion.signInFirst")}
        confirmLabel={t("signIn.title")}
        onConfirm={openSignIn}
      />
    );
  }
  if (isRenewingSubscription(entitlement) || failure?.code === "subscription_active") {
    return (
      <AlertDialog
        {...dialogProps}
        message={t("deletion.cancelFirst")}
        confirmLabel={t("account.manageSubscription")}
        onConfirm={openSubscription}
      />
    );
  }
  return (
    <AlertDialog
      {...dialogProps}
      isDestructive
      message={t(user ? "deletion.accountMessage" : "deletion.guestMessage")}
      confirmLabel={t("deletion.confirm")}
      isConfirmDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
      isBusy={isRunning}
      onConfirm={() => runAction(deleteData)}
    >
      {entitlement.plan === "lifetime" && (
        <Notice tone="allergen" message={t("deletion.lifetimeWarning")} />
      )}
      {otherRecords.status === "done" && otherRecords.value && (
        <Notice tone="allergen" message={t("deletion.otherAccountWarning")} />
      )}
      <TextField
        label={t("deletion.inputLabel", { word: CONFIRMATION_WORD })}
        error={
          failure
            ? t(failure.code === "unexpected" ? "failures.unexpected" : "deletion.unreachable")
            : undefined
        }
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedText}
        onChangeText={setTypedText}
      />
    </AlertDialog>
  );
}
