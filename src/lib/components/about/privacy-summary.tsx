import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { SectionTitle } from "@/src/lib/components/section-title";

const TOPICS = [
  { key: "requests", icon: "translate" },
  { key: "history", icon: "history" },
  { key: "account", icon: "account-outline" },
  { key: "tracking", icon: "eye-off-outline" },
  { key: "backups", icon: "cloud-outline" },
  { key: "deletion", icon: "delete-outline" },
] as const;

export function PrivacySummary(): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <SectionTitle title={t("about.privacyTitle")} />
      <Card style={styles.card}>
        {TOPICS.map(({ key, icon }) => (
          <View key={key} accessible style={styles.topic}>
            <Icon name={icon} />
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{t(`about.privacy.${key}.title`)}</AppText>
              <AppText variant="small" color="textSecondary">
                {t(`about.privacy.${key}.text`)}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, padding: 14 },
  topic: { flexDirection: "row", gap: 12 },
  texts: { flex: 1, gap: 2 },
});
