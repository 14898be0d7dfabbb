import type { Translation } from "@lehja/contract";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { LoadedList } from "@/src/lib/hooks/use-translation-list";
import { SCREEN_PADDING, SECTION_GAP } from "@/src/lib/theme";

import { GroupHeader } from "./group-header";
import { toListItems, type ListItem } from "./list-items";
import { TranslationRow } from "./translation-row";

type Props = LoadedList & {
  onOpenMenu: (translation: Translation) => void;
  onEditNote: (translation: Translation) => void;
};

export function TranslationList({
  filter,
  translations,
  loadNextPage,
  onOpenMenu,
  onEditNote,
}: Props): ReactElement {
  const { listName } = filter;
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const items = useMemo(() => toListItems(translations, listName), [translations, listName]);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter]);

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) =>
      item.type === "header" ? (
        <GroupHeader listName={listName} translation={item.translation} />
      ) : (
        <TranslationRow
          listName={listName}
          translation={item.translation}
          isFirst={item.isFirst}
          isLast={item.isLast}
          isSwiped={item.translation.id === swipedId}
          onSwipe={setSwipedId}
          onOpenMenu={onOpenMenu}
          onEditNote={onEditNote}
        />
      ),
    [listName, swipedId, onOpenMenu, onEditNote],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      onScrollBeginDrag={() => setSwipedId(null)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SECTION_GAP },
});
