import { useFocusEffect } from "expo-router";
import { useCallback, type ReactElement } from "react";
import { BackHandler } from "react-native";

import { CaptureArea } from "@/src/lib/components/camera/capture-area";
import { PendingScan } from "@/src/lib/components/camera/pending-scan";
import { ScanViewer } from "@/src/lib/components/camera/scan-viewer";
import { StoredLanguageBar } from "@/src/lib/components/languages/stored-language-bar";
import { ScreenContainer } from "@/src/lib/components/screen-container";
import { TranslatorHeader } from "@/src/lib/components/translator-header";
import { useScanActions } from "@/src/lib/hooks/use-scan-actions";
import { useAppSelector } from "@/src/lib/hooks/use-store";

export default function CameraScreen(): ReactElement {
  const { clearScan } = useScanActions();
  const { isLoading, failure, result } = useAppSelector((state) => state.camera);
  const hasScan = isLoading || failure !== null || result !== null;

  // Android's Back returns to the preview before it leaves the tab.
  useFocusEffect(
    useCallback(() => {
      if (!hasScan) {
        return;
      }
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        clearScan();
        return true;
      });
      return () => subscription.remove();
    }, [hasScan, clearScan]),
  );

  if (result) {
    return (
      <ScreenContainer isTab>
        <ScanViewer result={result} onBack={clearScan} />
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer isTab>
      <TranslatorHeader />
      <StoredLanguageBar pairName="camera" />
      {hasScan ? <PendingScan /> : <CaptureArea />}
    </ScreenContainer>
  );
}
