import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppSummary } from "@/src/lib/components/about/app-summary";
import { PrivacySummary } from "@/src/lib/components/about/privacy-summary";
import { RowGroup } from "@/src/lib/components/card";
import { ListRow } from "@/src/lib/components/list-row";
import { ScreenContainer } from "@/src/lib/components/screen-container";
import { ScreenHeader } from "@/src/lib/components/screen-header";
import { ScreenScrollView } from "@/src/lib/components/screen-scroll-view";
import { closeScreen } from "@/src/lib/navigation";

export default function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenContainer>
      <ScreenHeader title={t("about.title")} onBack={closeScreen} />
      <ScreenScrollView>
        <AppSummary />
        <RowGroup>
          <ListRow
            icon="file-document-outline"
            label={t("licenses.title")}
            onPress={() => router.navigate("/licenses")}
          />
          <ListRow
            icon="bug-outline"
            label={t("log.title")}
            onPress={() => router.navigate("/log")}
          />
        </RowGroup>
        <PrivacySummary />
      </ScreenScrollView>
    </ScreenContainer>
  );
}
