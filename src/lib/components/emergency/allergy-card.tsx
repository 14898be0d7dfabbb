import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/lib/components/button";
import { AllergySheet } from "@/src/lib/components/settings/allergy-sheet";
import { usePalette } from "@/src/lib/contexts/theme";
import {
  formatAllergyCard,
  formatAllergyStatement,
  getAllergyFlags,
} from "@/src/lib/data/emergency/phrase-catalog";
import { useAppSelector } from "@/src/lib/hooks/use-store";
import type { LanguagePair } from "@/src/lib/store/languages";

import { PhraseRow } from "./phrase-row";

/** The phrase made from "My allergies", with a button that edits them. */
export function AllergyCard({ pair }: { pair: LanguagePair }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const allergies = useAppSelector((state) => state.settings.allergies);
  const [isEditing, setIsEditing] = useState(false);
  const hasAllergies = allergies.length > 0;

  return (
    <View style={hasAllergies && { backgroundColor: palette.allergenSurface }}>
      {hasAllergies && (
        <PhraseRow
          pair={pair}
          getText={(tag) => formatAllergyStatement(allergies, tag)}
          getFullText={(tag) => formatAllergyCard(allergies, tag)}
          flags={getAllergyFlags(allergies, pair.targetLang)}
        />
      )}
      <Button
        variant="text"
        icon={hasAllergies ? "pencil-outline" : "plus"}
        label={t(hasAllergies ? "emergency.editAllergies" : "emergency.addAllergies")}
        onPress={() => setIsEditing(true)}
        style={styles.button}
      />
      {isEditing && <AllergySheet onClose={() => setIsEditing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: "flex-start", borderRadius: 0 },
});
