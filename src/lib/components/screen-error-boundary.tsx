import { router, useCanGoBack, type ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { recordError } from "@/src/lib/log";

import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { ScreenContainer } from "./screen-container";

/** Replaces a screen that threw while rendering. The tab bar and the other screens keep working. */
export function ScreenErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const canGoBack = useCanGoBack();

  useEffect(() => recordError("render screen", error), [error]);

  return (
    <ScreenContainer>
      <EmptyState
        icon="alert-circle-outline"
        title={t("failures.screenTitle")}
        message={t("failures.screenMessage")}
      >
        <Button label={t("actions.retry")} onPress={() => void retry()} />
        {canGoBack && <Button variant="text" label={t("actions.back")} onPress={router.back} />}
      </EmptyState>
    </ScreenContainer>
  );
}
