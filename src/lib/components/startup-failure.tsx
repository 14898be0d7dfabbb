import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "./button";
import { Card } from "./card";
import { EmptyState } from "./empty-state";
import { ThemeProvider } from "./theme-provider";

/** Shown in place of the app when the database cannot be opened or migrated. */
export function StartupFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeProvider setting="system">
      <Card color="background" style={styles.screen}>
        <EmptyState
          icon="database-alert-outline"
          title={t("failures.startupTitle")}
          message={t("failures.startupMessage")}
        >
          <Button label={t("actions.retry")} onPress={onRetry} />
        </EmptyState>
      </Card>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, borderRadius: 0 } });
