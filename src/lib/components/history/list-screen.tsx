import type { Translation } from "@lehja/contract";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { LoadingRow } from "@/src/lib/components/loading-row";
import { ScreenContainer } from "@/src/lib/components/screen-container";
import { ScreenHeader, SettingsButton } from "@/src/lib/components/screen-header";
import { SearchField } from "@/src/lib/components/search-field";
import type { ListFilter, ListName } from "@/src/lib/data/translation-lists";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { useTranslationList } from "@/src/lib/hooks/use-translation-list";
import { filterChanged, isFilterActive } from "@/src/lib/store/history";
import { SCREEN_PADDING, SECTION_GAP } from "@/src/lib/theme";

import { ClearHistoryButton } from "./clear-history-button";
import { EmptyList } from "./empty-list";
import { FilterChips } from "./filter-chips";
import { NoteDialog } from "./note-dialog";
import { RowMenu } from "./row-menu";
import { ShareListButton } from "./share-list-button";
import { TranslationList } from "./translation-list";

type Props = { listName: ListName; banner?: ReactNode };

/** The History or the Phrasebook tab. Search and filters are at the bottom, within a thumb's reach. */
export function ListScreen({ listName, banner }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filter = useAppSelector((state) => state.history.filters[listName]);
  const list = useTranslationList(filter);
  const [menuTarget, setMenuTarget] = useState<Translation | null>(null);
  const [noteTarget, setNoteTarget] = useState<Translation | null>(null);

  const isHistory = listName === "history";
  const hasRows = list.status === "done" && list.value.translations.length > 0;
  const isSearchable = hasRows || (list.status === "done" && isFilterActive(list.value.filter));

  function changeFilter(changedFilter: ListFilter): void {
    dispatch(filterChanged(changedFilter));
  }

  function renderList(): ReactElement {
    if (list.status === "loading") {
      return <LoadingRow label={t("history.loading")} />;
    }
    if (list.status === "failed") {
      return (
        <EmptyState icon="alert-circle-outline" message={t("history.loadFailed")}>
          <Button label={t("actions.retry")} onPress={list.retry} />
        </EmptyState>
      );
    }
    if (!hasRows) {
      return <EmptyList filter={list.value.filter} />;
    }
    return (
      <TranslationList {...list.value} onOpenMenu={setMenuTarget} onEditNote={setNoteTarget} />
    );
  }

  return (
    <ScreenContainer isTab>
      <ScreenHeader title={t(`tabs.${listName}`)}>
        {hasRows && isHistory && <ClearHistoryButton />}
        {hasRows && <ShareListButton filter={filter} />}
        <SettingsButton />
      </ScreenHeader>
      {banner}
      <View style={styles.list}>{renderList()}</View>
      {isSearchable && isHistory && <FilterChips filter={filter} onChange={changeFilter} />}
      {isSearchable && (
        <View style={[styles.search, !isHistory && styles.searchBelowList]}>
          <SearchField
            label={t(`${listName}.search`)}
            query={filter.query}
            onChange={(query) => changeFilter({ ...filter, query })}
          />
        </View>
      )}
      {menuTarget && (
        <RowMenu
          listName={listName}
          translation={menuTarget}
          onEditNote={setNoteTarget}
          onClose={() => setMenuTarget(null)}
        />
      )}
      {noteTarget && <NoteDialog translation={noteTarget} onClose={() => setNoteTarget(null)} />}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  search: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SECTION_GAP },
  searchBelowList: { paddingTop: SECTION_GAP },
});
