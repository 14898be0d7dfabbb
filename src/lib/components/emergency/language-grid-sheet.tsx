import type { Language } from "@lehja/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import type { LanguageSheetProps } from "@/src/lib/components/languages/language-sheet";
import { Sheet } from "@/src/lib/components/sheet";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme";
import { PHRASE_LANGUAGES } from "@/src/lib/data/emergency/phrase-catalog";
import { useLanguageName } from "@/src/lib/hooks/use-language-name";
import { sortLanguages } from "@/src/lib/text/language-names";
import { CORNER_RADIUS } from "@/src/lib/theme";

type CellProps = { language: Language; isSelected: boolean; onPress: () => void };

function LanguageCell({ language, isSelected, onPress }: CellProps): ReactElement {
  const palette = usePalette();
  const name = useLanguageName()(language.tag);
  const hasSecondName = language.nativeName !== name;
  const colors = isSelected
    ? { backgroundColor: palette.accentSurface, borderColor: palette.accent }
    : { backgroundColor: palette.background, borderColor: palette.background };

  return (
    <Touchable
      role="radio"
      aria-label={hasSecondName ? `${name}, ${language.nativeName}` : name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.cell, colors]}
    >
      <AppText variant="smallStrong">{name}</AppText>
      {hasSecondName && (
        <AppText variant="caption" color="textSecondary">
          {language.nativeName}
        </AppText>
      )}
    </Touchable>
  );
}

/** Offers the phrase languages as a grid, so that picking one needs no typing and little scrolling. */
export function LanguageGridSheet({
  title,
  selectedTag,
  onSelect,
  onClose,
}: LanguageSheetProps): ReactElement {
  const { i18n } = useTranslation();

  function handleSelect(tag: string): void {
    onClose();
    onSelect(tag);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.grid}>
        {sortLanguages(PHRASE_LANGUAGES, i18n.language).map((language) => (
          <LanguageCell
            key={language.tag}
            language={language}
            isSelected={language.tag === selectedTag}
            onPress={() => handleSelect(language.tag)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
  // Three cells share a row, unless a long name or a large font needs more room.
  cell: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minWidth: "32%",
    paddingHorizontal: 2,
    borderWidth: 2,
    borderRadius: CORNER_RADIUS,
  },
});
