import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AccountCard } from "@/src/lib/components/account/account-card";
import { ScreenContainer } from "@/src/lib/components/screen-container";
import { ScreenHeader } from "@/src/lib/components/screen-header";
import { ScreenScrollView } from "@/src/lib/components/screen-scroll-view";
import { AppSettings } from "@/src/lib/components/settings/app-settings";
import { PrivacySettings } from "@/src/lib/components/settings/privacy-settings";
import { TranslationSettings } from "@/src/lib/components/settings/translation-settings";
import { closeScreen } from "@/src/lib/navigation";

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenContainer>
      <ScreenHeader title={t("settings.title")} onBack={closeScreen} />
      <ScreenScrollView>
        <View>
          <AccountCard isLink />
          <TranslationSettings />
          <AppSettings />
          <PrivacySettings />
        </View>
      </ScreenScrollView>
    </ScreenContainer>
  );
}
