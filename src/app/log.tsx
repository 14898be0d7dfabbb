import Constants from "expo-constants";
import * as Sharing from "expo-sharing";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { EmptyState } from "@/src/lib/components/empty-state";
import { Notice } from "@/src/lib/components/notice";
import { ScreenContainer } from "@/src/lib/components/screen-container";
import { ScreenHeader } from "@/src/lib/components/screen-header";
import { ScreenFooter, ScreenScrollView } from "@/src/lib/components/screen-scroll-view";
import { useServices } from "@/src/lib/contexts/services";
import { useAsyncAction } from "@/src/lib/hooks/use-async-action";
import { getLogText } from "@/src/lib/log";
import { closeScreen } from "@/src/lib/navigation";

/** The screen omits stack frames. The shared text includes them. */
const STACK_FRAMES = /(\n +at .*)+/g;

function LogReport({ logText }: { logText: string }): ReactElement {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const { isRunning, failure, runAction } = useAsyncAction("share log");
  const report = `Lehja ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}\n\n${logText}`;

  async function shareReport(): Promise<void> {
    const uri = await fileStorage.writeCacheFile("lehja-log.txt", report);
    await Sharing.shareAsync(uri, { mimeType: "text/plain" });
  }

  return (
    <>
      <ScreenScrollView>
        <Notice message={t("log.hint")} />
        <Card>
          <AppText selectable variant="caption" language="en" style={styles.report}>
            {report.replace(STACK_FRAMES, "\n").trimEnd()}
          </AppText>
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        {failure && <Notice tone="danger" message={t("log.shareFailed")} />}
        <Button
          icon="share-variant"
          label={t("log.share")}
          isBusy={isRunning}
          onPress={() => runAction(shareReport)}
        />
      </ScreenFooter>
    </>
  );
}

export default function LogScreen(): ReactElement {
  const { t } = useTranslation();
  const [logText] = useState(getLogText);

  return (
    <ScreenContainer>
      <ScreenHeader title={t("log.title")} onBack={closeScreen} />
      {logText === "" ? (
        <EmptyState icon="check" title={t("log.emptyTitle")} message={t("log.emptyMessage")} />
      ) : (
        <LogReport logText={logText} />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  report: { padding: 14, fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }) },
});
