import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { useAsyncAction } from "@/src/lib/hooks/use-async-action";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { selectIsSignedIn } from "@/src/lib/store/account";
import { restorePurchase } from "@/src/lib/store/purchase-thunks";
import { showToast } from "@/src/lib/toast";

/** A plan belongs to an account, so for a guest this button opens sign-in. */
export function RestoreButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { isRunning, runAction } = useAsyncAction("restore purchase");

  async function restorePlan(): Promise<void> {
    try {
      const isPro = await dispatch(restorePurchase());
      if (!isPro) {
        showToast(t("paywall.nothingToRestore"));
      }
    } catch (error) {
      showToast(t("paywall.restoreFailed"));
      throw error;
    }
  }

  return (
    <Button
      variant="text"
      label={t("paywall.restore")}
      isBusy={isRunning}
      onPress={() => (isSignedIn ? runAction(restorePlan) : router.navigate("/sign-in"))}
    />
  );
}
