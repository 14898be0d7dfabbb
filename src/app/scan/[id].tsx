import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { ScanViewer } from "@/src/lib/components/camera/scan-viewer";
import { EmptyState } from "@/src/lib/components/empty-state";
import { LoadingRow } from "@/src/lib/components/loading-row";
import { ScreenContainer } from "@/src/lib/components/screen-container";
import { ScreenHeader } from "@/src/lib/components/screen-header";
import { useStoredScan } from "@/src/lib/hooks/use-stored-scan";
import { closeScreen } from "@/src/lib/navigation";

/** Shows the scan of the history item `id`. Makes no request. */
export default function StoredScanScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const storedScan = useStoredScan(id);

  if (storedScan.status === "done" && storedScan.value) {
    return (
      <ScreenContainer>
        <ScanViewer result={storedScan.value} onBack={closeScreen} />
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer>
      <ScreenHeader title={t("scan.title")} onBack={closeScreen} />
      {storedScan.status === "loading" && <LoadingRow label={t("scan.loading")} />}
      {storedScan.status === "done" && <EmptyState icon="image-off" message={t("scan.missing")} />}
      {storedScan.status === "failed" && (
        <EmptyState icon="alert" message={t("failures.unexpected")}>
          <Button label={t("actions.retry")} onPress={storedScan.retry} />
        </EmptyState>
      )}
    </ScreenContainer>
  );
}
