import type { Translation } from "@lehja/contract";

import type { ListName } from "@/src/lib/data/translation-lists";

/** A header's `translation` is the first of its group. */
export type ListItem = { key: string; translation: Translation } & (
  { type: "header" } | { type: "row"; isFirst: boolean; isLast: boolean }
);

/** Groups the history by local day and the phrasebook by mode, with a header before each group. */
export function toListItems(translations: Translation[], listName: ListName): ListItem[] {
  const groupKeys = translations.map(({ createdAt, mode }) =>
    listName === "history" ? new Date(createdAt).toDateString() : mode,
  );

  return translations.flatMap((translation, index): ListItem[] => {
    const isFirst = groupKeys[index] !== groupKeys[index - 1];
    const isLast = groupKeys[index] !== groupKeys[index + 1];
    const row: ListItem = { type: "row", key: translation.id, translation, isFirst, isLast };
    // FlashList holds the first visible key in place. With a constant key at the top, a list that
    // is not scrolled shows a new first group instead of inserting it out of view.
    const headerKey = `header ${index === 0 ? "top" : groupKeys[index]}`;
    return isFirst ? [{ type: "header", key: headerKey, translation }, row] : [row];
  });
}
