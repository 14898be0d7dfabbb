import { BottomSheetSectionList } from "@gorhom/bottom-sheet";
import { DETECT, getLanguage, LANGUAGES, type Language } from "@lehja/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { OptionRow } from "@/src/lib/components/option-row";
import { SearchSheet, type SearchListProps } from "@/src/lib/components/search-sheet";
import { SectionTitle } from "@/src/lib/components/section-title";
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

export function LanguageSheet({
  title,
  selectedTag,
  languages = LANGUAGES,
  canDetect,
  onSelect,
  onClose,
}: LanguageSheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  const recentTags = useAppSelector((state) => state.languages.recentTags);

  const allSections: Section[] = [
    {
      title: t("languages.recent"),
      data: recentTags.map(getLanguage).filter((language) => languages.includes(language)),
    },
    { title: t("languages.indian"), data: languages.filter(({ isIndian }) => isIndian) },
    { title: t("languages.all"), data: sortLanguages(languages, i18n.language) },
  ];

  function handleSelect(tag: string): void {
    onClose();
    onSelect(tag);
  }

  function renderList(query: string, listProps: SearchListProps): ReactElement {
    const isSearching = query.trim() !== "";
    const sections = isSearching
      ? [{ data: searchLanguages(languages, query, i18n.language) }]
      : allSections;
    return (
      <BottomSheetSectionList<Language, Section>
        {...listProps}
        sections={sections.filter(({ data }) => data.length > 0)}
        keyExtractor={({ tag }) => tag}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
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
    );
  }

  return (
    <SearchSheet
      title={title}
      searchLabel={t("languages.search")}
      renderList={renderList}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ noMatch: { padding: 24, textAlign: "center" } });
