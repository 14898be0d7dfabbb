import { BottomSheetSectionList } from "@gorhom/bottom-sheet";
import { DETECT, getLanguage, LANGUAGES, type Language } from "@lehja/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { AppText } from "@/src/lib/components/app-text";
import { OptionRow } from "@/src/lib/components/option-row";
import { SearchField } from "@/src/lib/components/search-field";
import { SectionTitle } from "@/src/lib/components/section-title";
import { Sheet } from "@/src/lib/components/sheet";
import { useAppSelector } from "@/src/lib/hooks/use-store";
import { searchLanguages, sortLanguages } from "@/src/lib/text/language-names";

import { LanguageRow } from "./language-row";

export type LanguageSheetProps = {
  title: string;
  selectedTag?: string;
  /** The languages to offer. All by default. */
  languages?: readonly Language[];
  canDetect?: boolean;
  onSelect: (tag: string) => void;
  onClose: () => void;
};

type Section = { title?: string; data: readonly Language[] };

// The query lives below the sheet's portal, which would pass each keystroke on one render late.
function LanguageList({
  selectedTag,
  languages = LANGUAGES,
  canDetect,
  onSelect,
  onClose,
}: LanguageSheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  const recentTags = useAppSelector((state) => state.languages.recentTags);
  const keyboardHeight = useKeyboardState((state) => state.height);
  const [query, setQuery] = useState("");
  const isSearching = query.trim() !== "";

  const sections: Section[] = isSearching
    ? [{ data: searchLanguages(languages, query, i18n.language) }]
    : [
        {
          title: t("languages.recent"),
          data: recentTags.map(getLanguage).filter((language) => languages.includes(language)),
        },
        { title: t("languages.indian"), data: languages.filter(({ isIndian }) => isIndian) },
        { title: t("languages.all"), data: sortLanguages(languages, i18n.language) },
      ];

  function handleSelect(tag: string): void {
    Keyboard.dismiss();
    onClose();
    onSelect(tag);
  }

  return (
    <>
      <SearchField
        color="background"
        label={t("languages.search")}
        query={query}
        onChange={setQuery}
      />
      <BottomSheetSectionList<Language, Section>
        sections={sections.filter(({ data }) => data.length > 0)}
        keyExtractor={({ tag }) => tag}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom: keyboardHeight }]}
        ListHeaderComponent={
          canDetect && !isSearching ? (
            <OptionRow
              icon="auto-fix"
              label={t("languages.detect")}
              isSelected={selectedTag === DETECT}
              onPress={() => handleSelect(DETECT)}
            />
          ) : undefined
        }
        ListEmptyComponent={
          <AppText color="textSecondary" style={styles.noMatch}>
            {t("languages.noMatch")}
          </AppText>
        }
        renderSectionHeader={({ section }) =>
          section.title === undefined ? null : <SectionTitle title={section.title} />
        }
        renderItem={({ item }) => (
          <LanguageRow
            tag={item.tag}
            isSelected={item.tag === selectedTag}
            onSelect={handleSelect}
          />
        )}
      />
    </>
  );
}

export function LanguageSheet(props: LanguageSheetProps): ReactElement {
  return (
    <Sheet isFullHeight title={props.title} onClose={props.onClose}>
      <LanguageList {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 8 },
  noMatch: { padding: 24, textAlign: "center" },
});
