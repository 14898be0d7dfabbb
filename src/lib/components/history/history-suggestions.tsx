import { sanitizeText } from "@lehja/contract";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowGroup } from "@/src/lib/components/card";
import { SectionTitle } from "@/src/lib/components/section-title";
import type { Queries } from "@/src/lib/data/database";
import { listSuggestions, type RecordScope } from "@/src/lib/data/translation-lists";
import { useRecordsQuery } from "@/src/lib/hooks/use-records-query";
import { useAppSelector } from "@/src/lib/hooks/use-store";
import type { RootState } from "@/src/lib/store/types";

import { TranslationSummary } from "./translation-summary";

function selectHasUntranslatedDraft({ draft, translation }: RootState): boolean {
  const text = sanitizeText(draft.text);
  return (
    text !== "" && !translation.isLoading && text !== translation.result?.translation.sourceText
  );
}

function DraftMatches(): ReactElement | null {
  const { t } = useTranslation();
  const draftText = useAppSelector((state) => state.draft.text);
  const shownTranslation = useAppSelector((state) => state.translation.result?.translation);
  const suggestions = useRecordsQuery(
    useCallback(
      (queries: Queries, scope: RecordScope) =>
        listSuggestions(queries, scope, draftText, shownTranslation),
      [draftText, shownTranslation],
    ),
  );
  if (suggestions.status !== "done" || suggestions.value.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionTitle icon="history" title={t("history.suggestions")} />
      <RowGroup>
        {suggestions.value.map((translation) => (
          <TranslationSummary
            key={translation.id}
            listName="suggestions"
            translation={translation}
          />
        ))}
      </RowGroup>
    </View>
  );
}

/** Up to three saved translations that match the draft, until it is translated. */
export function HistorySuggestions(): ReactElement | null {
  return useAppSelector(selectHasUntranslatedDraft) ? <DraftMatches /> : null;
}
