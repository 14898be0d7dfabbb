import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "@/src/lib/hooks/use-store";
import { selectRemainingCount } from "@/src/lib/store/account";
import { SCREEN_PADDING } from "@/src/lib/theme";

import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { ModeChip } from "./modes/mode-chip";
import { SettingsButton } from "./screen-header";

/** The header of the Translate, Voice and Camera tabs. */
export function TranslatorHeader(): ReactElement {
  const { t } = useTranslation();
  const remainingCount = useAppSelector(selectRemainingCount);

  return (
    <View style={styles.header}>
      <View style={styles.status}>
        <ModeChip />
        {remainingCount !== null && (
          <AppText variant="small" color={remainingCount === 0 ? "danger" : "textSecondary"}>
            {t("translate.remaining", { remainingCount })}
          </AppText>
        )}
      </View>
      <IconButton
        icon="medical-bag"
        color="danger"
        label={t("emergency.title")}
        onPress={() => router.navigate("/emergency")}
      />
      <SettingsButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    padding: 4,
    paddingLeft: SCREEN_PADDING,
  },
  status: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
    paddingRight: 4,
  },
});
