import type { Alternative, Explanation } from "@lehja/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { MismatchWarning } from "@/src/lib/components/flags/mismatch-warning";
import { Icon } from "@/src/lib/components/icon";
import { SectionTitle } from "@/src/lib/components/section-title";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme";
import { useAppSelector } from "@/src/lib/hooks/use-store";
import { CORNER_RADIUS, SECTION_GAP } from "@/src/lib/theme";

type Props = {
  explanation: Explanation;
  targetLang: string;
  onSelect: (alternative: Alternative) => void;
};

export function ExplanationSections({ explanation, targetLang, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const homeLang = useAppSelector((state) => state.settings.homeLang);
  const { rationale, alternatives, culturalNotes } = explanation;

  return (
    <>
      <SectionTitle title={t("explainer.rationale")} />
      <AppText language={homeLang}>{rationale}</AppText>

      <SectionTitle title={t("explainer.alternatives")} />
      <View style={styles.list}>
        {alternatives.map((alternative, index) => (
          <Touchable
            key={index}
            accessibilityHint={t("explainer.alternativeHint")}
            onPress={() => onSelect(alternative)}
            style={[styles.alternative, { borderColor: palette.border }]}
          >
            <View style={styles.alternativeRow}>
              <AppText language={targetLang}>{alternative.text}</AppText>
              <Card color="accentSurface" style={styles.register}>
                <AppText variant="caption" color="accent">
                  {alternative.register}
                </AppText>
              </Card>
            </View>
            <MismatchWarning flags={alternative.flags} />
          </Touchable>
        ))}
      </View>

      {culturalNotes.length > 0 && <SectionTitle title={t("explainer.notes")} />}
      <View style={styles.list}>
        {culturalNotes.map((note, index) => (
          <View key={index} style={styles.note}>
            <Icon name="lightbulb-outline" size={20} />
            <AppText language={homeLang} style={styles.noteText}>
              {note}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SECTION_GAP },
  alternative: {
    justifyContent: "center",
    gap: 8,
    padding: 12,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
  alternativeRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
  },
  register: { maxWidth: "100%", paddingHorizontal: 10, paddingVertical: 3, borderRadius: 12 },
  note: { flexDirection: "row", gap: 8 },
  noteText: { flex: 1 },
});
