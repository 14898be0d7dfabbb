import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import licenseList from "@/assets/licenses/generated.json";
import { AppText } from "@/src/lib/components/app-text";
import { Card, Divider } from "@/src/lib/components/card";
import { ScreenContainer } from "@/src/lib/components/screen-container";
import { ScreenHeader } from "@/src/lib/components/screen-header";
import { Touchable } from "@/src/lib/components/touchable";
import { closeScreen } from "@/src/lib/navigation";
import { SCREEN_PADDING } from "@/src/lib/theme";

function LibraryRow({ name, license }: { name: string; license: string }): ReactElement {
  return (
    <Touchable
      aria-label={`${name}: ${license}`}
      onPress={() => router.navigate({ pathname: "/license-text", params: { name } })}
      style={styles.row}
    >
      <AppText style={styles.name}>{name}</AppText>
      <AppText variant="small" color="textSecondary">
        {license}
      </AppText>
    </Touchable>
  );
}

export default function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenContainer>
      <ScreenHeader title={t("licenses.title")} onBack={closeScreen} />
      <Card style={styles.list}>
        <FlatList
          data={licenseList.libraries}
          keyExtractor={({ name }) => name}
          initialNumToRender={20}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => <LibraryRow name={item.name} license={item.license} />}
        />
      </Card>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: SCREEN_PADDING, marginBottom: SCREEN_PADDING },
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 14 },
  name: { flex: 1, paddingVertical: 10 },
});
