import { sanitizeText } from "@lehja/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { FirstLayoutView } from "@/src/lib/components/first-layout-view";
import { LoadingRow } from "@/src/lib/components/loading-row";
import { useAppSelector } from "@/src/lib/hooks/use-store";

import { ResultCard } from "./result-card";
import { TranslationFailure } from "./translation-failure";

/** Quotes `sourceText` once the draft differs from it, so that the result is not taken for the draft's. */
function StaleSourceLabel({ sourceText }: { sourceText: string }): ReactElement | null {
  const { t } = useTranslation();
  const isStale = useAppSelector((state) => sanitizeText(state.draft.text) !== sourceText);
  if (!isStale) {
    return null;
  }
  return (
    <AppText variant="small" color="textSecondary" numberOfLines={2}>
      {t("result.staleSource", { sourceText })}
    </AppText>
  );
}

type Props = {
  /** Called once for each result, with its offset from the top of the scroll content. */
  onResultShown: (offsetY: number) => void;
};

export function ResultArea({ onResultShown }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { isLoading, failure, result } = useAppSelector((state) => state.translation);

  if (isLoading) {
    return (
      <Card>
        <LoadingRow label={t("translate.loading")} />
      </Card>
    );
  }
  if (failure) {
    return <TranslationFailure failure={failure} />;
  }
  return (
    result && (
      <>
        <StaleSourceLabel sourceText={result.translation.sourceText} />
        <FirstLayoutView key={result.translation.id} onFirstLayout={onResultShown}>
          <ResultCard {...result} />
        </FirstLayoutView>
      </>
    )
  );
}
