import { getLanguage } from "@lehja/contract";
import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { APP_LANGUAGES } from "@/locales";
import { RowGroup } from "@/src/lib/components/card";
import { ListRow } from "@/src/lib/components/list-row";
import { SectionTitle } from "@/src/lib/components/section-title";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { settingsChanged, THEME_SETTINGS } from "@/src/lib/store/settings";

import { OptionSetting } from "./option-setting";

export function AppSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { appLang, theme } = useAppSelector((state) => state.settings);

  return (
    <View>
      <SectionTitle title={t("settings.appSection")} />
      <RowGroup>
        <OptionSetting
          icon="web"
          label={t("settings.appLanguage")}
          options={APP_LANGUAGES.map((tag) => ({ value: tag, label: getLanguage(tag).nativeName }))}
          value={appLang}
          onChange={(value) => dispatch(settingsChanged({ appLang: value }))}
        />
        <OptionSetting
          icon="theme-light-dark"
          label={t("settings.theme")}
          options={THEME_SETTINGS.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={(value) => dispatch(settingsChanged({ theme: value }))}
        />
        <ListRow
          icon="information-outline"
          label={t("about.title")}
          value={Constants.expoConfig?.version}
          onPress={() => router.navigate("/about")}
        />
      </RowGroup>
    </View>
  );
}
