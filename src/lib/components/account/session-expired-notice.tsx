import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/src/lib/components/notice";
import { useAppSelector } from "@/src/lib/hooks/use-store";

/** Renders nothing unless the user has to sign in again. */
export function SessionExpiredNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isSessionExpired = useAppSelector((state) => state.account.isSessionExpired);
  if (!isSessionExpired) {
    return null;
  }
  return (
    <Notice
      icon="account-alert-outline"
      message={t("account.sessionExpired")}
      actions={[{ label: t("account.signInAgain"), onPress: () => router.navigate("/sign-in") }]}
    />
  );
}
