import { sanitizeText } from "@lehja/contract";
import { useRef, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type LayoutChangeEvent } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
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

/** Reports only its first layout. Later ones come from typing, which must not scroll the screen. */
function ResultPosition({ onResultShown, children }: PropsWithChildren<Props>): ReactElement {
  const hasReportedRef = useRef(false);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!hasReportedRef.current) {
      hasReportedRef.current = true;
      onResultShown(layout.y);
    }
  }

  return <View onLayout={handleLayout}>{children}</View>;
}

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
        <ResultPosition key={result.translation.id} onResultShown={onResultShown}>
          <ResultCard {...result} />
        </ResultPosition>
      </>
    )
  );
}
