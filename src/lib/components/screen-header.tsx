import { router } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "./app-text";
import { IconButton } from "./icon-button";

type Props = PropsWithChildren<{ title: string; onBack?: () => void }>;

/** A screen's title row. `children` are its actions. */
export function ScreenHeader({ title, onBack, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-left" label={t("actions.back")} onPress={onBack} />}
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="cog"
      label={t("settings.title")}
      onPress={() => router.navigate("/settings")}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", minHeight: 56, paddingHorizontal: 4 },
  title: { flex: 1, paddingHorizontal: 10, paddingVertical: 6 },
});
