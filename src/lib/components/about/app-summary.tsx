import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppLogo } from "@/src/lib/components/app-logo";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";

export function AppSummary(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.brand}>
        <AppLogo size={64} />
        <View style={styles.brandTexts}>
          <AppText variant="headline">Lehja</AppText>
          <AppText color="textSecondary">
            {t("about.version", { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
      </View>
      <AppText variant="small">{t("about.caution")}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 14 },
  brand: { flexDirection: "row", alignItems: "center", gap: 14 },
  brandTexts: { flex: 1 },
});
