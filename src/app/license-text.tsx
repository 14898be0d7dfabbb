import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import licenseList from "@/assets/licenses/generated.json";
import { AppText } from "@/src/lib/components/app-text";
import { RowGroup } from "@/src/lib/components/card";
import { ScreenContainer } from "@/src/lib/components/screen-container";
import { ScreenHeader } from "@/src/lib/components/screen-header";
import { ScreenScrollView } from "@/src/lib/components/screen-scroll-view";
import { closeScreen } from "@/src/lib/navigation";

export default function LicenseTextScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ name?: string }>();
  const library = licenseList.libraries.find(({ name }) => name === params.name);
  if (!library) {
    return <Redirect href="/licenses" />;
  }

  return (
    <ScreenContainer>
      <ScreenHeader title={t("licenses.textTitle")} onBack={closeScreen} />
      <ScreenScrollView>
        <RowGroup>
          <AppText role="heading" variant="bodyStrong" style={styles.text}>
            {library.name}
          </AppText>
          {library.textIndexes.map((index) => (
            <AppText key={index} selectable variant="small" language="en" style={styles.text}>
              {licenseList.texts[index]}
            </AppText>
          ))}
        </RowGroup>
      </ScreenScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ text: { padding: 14 } });
