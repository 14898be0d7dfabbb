import { useFocusEffect } from "expo-router";
import { useCallback, type ReactElement } from "react";
import { BackHandler } from "react-native";

import { CaptureArea } from "@/src/lib/components/camera/capture-area";
import { PendingScan } from "@/src/lib/components/camera/pending-scan";
import { ScanViewer } from "@/src/lib/components/camera/scan-viewer";
import { LanguageBar } from "@/src/lib/components/languages/language-bar";
import { ScreenContainer } from "@/src/lib/components/screen-container";
import { TranslatorHeader } from "@/src/lib/components/translator-header";
import { useScanActions } from "@/src/lib/hooks/use-scan-actions";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { pairChanged } from "@/src/lib/store/languages";

export default function CameraScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { clearScan } = useScanActions();
  const pair = useAppSelector((state) => state.languages.camera);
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
      <LanguageBar
        pair={pair}
        onChange={(changedPair) => dispatch(pairChanged({ name: "camera", pair: changedPair }))}
      />
      {hasScan ? <PendingScan /> : <CaptureArea />}
    </ScreenContainer>
  );
}
