import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import type { ListFilter } from "@/src/lib/data/translation-lists";
import { useAppDispatch } from "@/src/lib/hooks/use-store";
import { filterChanged, isFilterActive } from "@/src/lib/store/history";

/** Says why no translation matches `filter`, and what to do next. */
export function EmptyList({ filter }: { filter: ListFilter }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { listName } = filter;

  if (isFilterActive(filter)) {
    return (
      <EmptyState
        icon="magnify"
        title={t("history.noMatchTitle")}
        message={t("history.noMatchMessage")}
      >
        <Button
          variant="secondary"
          label={t("history.showAll")}
          onPress={() => dispatch(filterChanged({ listName, query: "" }))}
        />
      </EmptyState>
    );
  }
  const isHistory = listName === "history";
  return (
    <EmptyState
      icon={isHistory ? "history" : "star-outline"}
      title={t(`${listName}.emptyTitle`)}
      message={t(`${listName}.emptyMessage`)}
    >
      <Button
        variant="secondary"
        label={t(isHistory ? "history.startTranslating" : "phrasebook.openHistory")}
        onPress={() => router.navigate(isHistory ? "/" : "/history")}
      />
    </EmptyState>
  );
}
