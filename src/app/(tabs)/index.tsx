import { useRef, useState, type ComponentRef, type ReactElement } from "react";
import type { ScrollView } from "react-native";

import { SessionExpiredNotice } from "@/src/lib/components/account/session-expired-notice";
import { HistorySuggestions } from "@/src/lib/components/history/history-suggestions";
import { StoredLanguageBar } from "@/src/lib/components/languages/stored-language-bar";
import { OfflineNotice } from "@/src/lib/components/offline-notice";
import { ScreenContainer } from "@/src/lib/components/screen-container";
import { ScreenScrollView } from "@/src/lib/components/screen-scroll-view";
import { DraftInput } from "@/src/lib/components/translate/draft-input";
import { ResultArea } from "@/src/lib/components/translate/result-area";
import { TranslateButton } from "@/src/lib/components/translate/translate-button";
import { TranslatorHeader } from "@/src/lib/components/translator-header";
import { useAppSelector } from "@/src/lib/hooks/use-store";

/** The input's footer and the Translate button, which stay visible above the keyboard. */
const CONTROLS_HEIGHT = 116;
const MAX_INPUT_HEIGHT = 220;

export default function TranslateScreen(): ReactElement {
  const detectedLang = useAppSelector((state) => state.translation.result?.translation.sourceLang);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [inputHeight, setInputHeight] = useState(MAX_INPUT_HEIGHT);

  return (
    <ScreenContainer isTab>
      <TranslatorHeader />
      <StoredLanguageBar pairName="text" detectedLang={detectedLang} />
      <ScreenScrollView
        ref={scrollViewRef}
        onLayout={({ nativeEvent: { layout } }) =>
          setInputHeight(Math.min(MAX_INPUT_HEIGHT, layout.height - CONTROLS_HEIGHT))
        }
      >
        <DraftInput maxHeight={inputHeight} />
        <TranslateButton />
        <HistorySuggestions />
        <ResultArea onResultShown={(offsetY) => scrollViewRef.current?.scrollTo({ y: offsetY })} />
        <OfflineNotice />
        <SessionExpiredNotice />
      </ScreenScrollView>
    </ScreenContainer>
  );
}
