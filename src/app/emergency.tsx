import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { LanguageGridSheet } from "@/src/lib/components/emergency/language-grid-sheet";
import { NumbersButton } from "@/src/lib/components/emergency/numbers-button";
import { PhraseList } from "@/src/lib/components/emergency/phrase-list";
import { LanguageBar } from "@/src/lib/components/languages/language-bar";
import { ScreenContainer } from "@/src/lib/components/screen-container";
import { ScreenHeader } from "@/src/lib/components/screen-header";
import { ScreenFooter, ScreenScrollView } from "@/src/lib/components/screen-scroll-view";
import { useLanguageName } from "@/src/lib/hooks/use-language-name";
import { useLocalCountry } from "@/src/lib/hooks/use-local-country";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { closeScreen } from "@/src/lib/navigation";
import { getEmergencyPair } from "@/src/lib/store/emergency-pair";
import { pairChanged, type LanguagePair } from "@/src/lib/store/languages";

export default function EmergencyScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getName = useLanguageName();
  const homeLang = useAppSelector((state) => state.settings.homeLang);
  const { emergency: savedPair, text: textPair } = useAppSelector((state) => state.languages);
  const localCountry = useLocalCountry();
  const localLang = localCountry?.language;
  const pair = getEmergencyPair({ savedPair, homeLang, textPair, localLang });

  function savePair(changedPair: LanguagePair): void {
    dispatch(pairChanged({ name: "emergency", pair: changedPair }));
  }

  return (
    <ScreenContainer>
      <ScreenHeader title={t("emergency.title")} onBack={closeScreen} />
      <LanguageBar pair={pair} PickerSheet={LanguageGridSheet} onChange={savePair} />
      <ScreenScrollView>
        {localLang !== undefined && !Object.values(pair).includes(localLang) && (
          <Button
            variant="secondary"
            icon="map-marker-outline"
            label={t("emergency.showInLanguage", { language: getName(localLang) })}
            onPress={() => savePair({ ...pair, targetLang: localLang })}
          />
        )}
        <PhraseList pair={pair} />
      </ScreenScrollView>
      <ScreenFooter>
        <AppText variant="caption" color="textSecondary" style={styles.disclaimer}>
          {t("emergency.machineTranslated")}
        </AppText>
        <NumbersButton localCountry={localCountry} />
      </ScreenFooter>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ disclaimer: { textAlign: "center" } });
