import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { RowGroup } from "@/src/lib/components/card";
import { SectionTitle } from "@/src/lib/components/section-title";
import { getPhrase, PHRASE_SECTIONS, type PhraseId } from "@/src/lib/data/emergency/phrase-catalog";
import type { LanguagePair } from "@/src/lib/store/languages";
import { SECTION_GAP } from "@/src/lib/theme";

import { AllergyCard } from "./allergy-card";
import { PhraseRow } from "./phrase-row";

const TITLED_SECTIONS = [
  { name: "accident", icon: "alert-outline" },
  { name: "health", icon: "heart-pulse" },
  { name: "pharmacy", icon: "pill" },
  { name: "lost", icon: "map-marker-question-outline" },
] as const;

export function PhraseList({ pair }: { pair: LanguagePair }): ReactElement {
  const { t } = useTranslation();
  const [firstId, ...otherUrgentIds] = PHRASE_SECTIONS.urgent;

  function renderPhrase(id: PhraseId): ReactElement {
    return <PhraseRow key={id} pair={pair} getText={(tag) => getPhrase(id, tag)} />;
  }

  return (
    <View>
      <RowGroup>
        {renderPhrase(firstId)}
        <AllergyCard pair={pair} />
        {otherUrgentIds.map(renderPhrase)}
      </RowGroup>
      <AppText variant="small" color="textSecondary" style={styles.hint}>
        {t("emergency.fullScreenHint")}
      </AppText>
      {TITLED_SECTIONS.map(({ name, icon }) => (
        <View key={name}>
          <SectionTitle icon={icon} title={t(`emergency.sections.${name}`)} />
          <RowGroup>{PHRASE_SECTIONS[name].map(renderPhrase)}</RowGroup>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: SECTION_GAP, paddingHorizontal: 2 },
});
