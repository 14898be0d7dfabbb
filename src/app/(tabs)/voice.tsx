import type { ReactElement } from "react";

import { LanguageBar } from "@/src/lib/components/languages/language-bar";
import { ScreenContainer } from "@/src/lib/components/screen-container";
import { TranslatorHeader } from "@/src/lib/components/translator-header";
import { TurnList } from "@/src/lib/components/voice/turn-list";
import { VoiceControls } from "@/src/lib/components/voice/voice-controls";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { pairChanged } from "@/src/lib/store/languages";

export default function VoiceScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const pair = useAppSelector((state) => state.languages.text);
  const detectedLang = useAppSelector((state) => state.voice.turns.at(-1)?.translation.sourceLang);

  return (
    <ScreenContainer isTab>
      <TranslatorHeader />
      <LanguageBar
        pair={pair}
        detectedLang={detectedLang}
        onChange={(changedPair) => dispatch(pairChanged({ name: "text", pair: changedPair }))}
      />
      <TurnList />
      <VoiceControls />
    </ScreenContainer>
  );
}
