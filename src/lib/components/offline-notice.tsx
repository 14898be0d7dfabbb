import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppSelector } from "@/src/lib/hooks/use-store";

import { Notice } from "./notice";

/** Renders nothing while the phone has a connection. */
export function OfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useAppSelector((state) => state.device.isOnline);
  if (isOnline) {
    return null;
  }
  return (
    <Notice
      icon="cloud-off-outline"
      message={t("failures.offline")}
      actions={[
        {
          label: t("translate.openEmergencyPhrases"),
          onPress: () => router.navigate("/emergency"),
        },
      ]}
    />
  );
}
