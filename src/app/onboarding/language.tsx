import { getLanguage, LANGUAGES } from "@lehja/contract";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Keyboard, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { toAppLanguage } from "@/locales";
import { AppLogo } from "@/src/lib/components/app-logo";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Card, Divider } from "@/src/lib/components/card";
import { LanguageRow } from "@/src/lib/components/languages/language-row";
import { ScreenContainer } from "@/src/lib/components/screen-container";
import { ScreenFooter } from "@/src/lib/components/screen-scroll-view";
import { SearchField } from "@/src/lib/components/search-field";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { settingsChanged } from "@/src/lib/store/settings";
import { searchLanguages } from "@/src/lib/text/language-names";
import { SCREEN_PADDING, SECTION_GAP } from "@/src/lib/theme";

export default function OnboardingLanguageScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const homeLang = useAppSelector((state) => state.settings.homeLang);
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  const [query, setQuery] = useState("");
  // The order is fixed on mount, so that a row does not move when it is picked.
  const [languages] = useState(() => [
    ...new Set([...[homeLang, "hi", "en"].map(getLanguage), ...LANGUAGES]),
  ]);

  function handleSelect(tag: string): void {
    Keyboard.dismiss();
    dispatch(settingsChanged({ homeLang: tag, appLang: toAppLanguage(tag) }));
  }

  return (
    <ScreenContainer>
      <View style={styles.body}>
        {!isKeyboardOpen && (
          <View style={styles.brand}>
            <AppLogo size={64} />
            <View style={styles.brandTexts}>
              <AppText variant="headline" maxFontSizeMultiplier={1.2}>
                Lehja
              </AppText>
              <AppText color="textSecondary" maxFontSizeMultiplier={1.2}>
                {t("onboarding.tagline")}
              </AppText>
            </View>
          </View>
        )}
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
          {t("onboarding.languageQuestion")}
        </AppText>
        <Card style={styles.list}>
          <FlatList
            data={searchLanguages(languages, query, i18n.language)}
            keyExtractor={({ tag }) => tag}
            initialNumToRender={14}
            keyboardShouldPersistTaps="handled"
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <AppText color="textSecondary" style={styles.noMatch}>
                {t("languages.noMatch")}
              </AppText>
            }
            renderItem={({ item }) => (
              <LanguageRow
                isNativeNameFirst
                tag={item.tag}
                isSelected={item.tag === homeLang}
                onSelect={handleSelect}
              />
            )}
          />
        </Card>
      </View>
      <ScreenFooter>
        <SearchField label={t("languages.search")} query={query} onChange={setQuery} />
        <Button label={t("actions.continue")} onPress={() => router.navigate("/onboarding/mode")} />
      </ScreenFooter>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    gap: SECTION_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SCREEN_PADDING,
  },
  brand: { flexDirection: "row", alignItems: "center", gap: 14, paddingTop: 20, paddingBottom: 14 },
  brandTexts: { flex: 1 },
  list: { flexShrink: 1 },
  noMatch: { padding: 16 },
});
