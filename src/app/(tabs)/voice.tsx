import type { ReactElement } from "react";

import { StoredLanguageBar } from "@/src/lib/components/languages/stored-language-bar";
import { ScreenContainer } from "@/src/lib/components/screen-container";
import { TranslatorHeader } from "@/src/lib/components/translator-header";
import { TurnList } from "@/src/lib/components/voice/turn-list";
import { VoiceControls } from "@/src/lib/components/voice/voice-controls";
import { useAppSelector } from "@/src/lib/hooks/use-store";

export default function VoiceScreen(): ReactElement {
  const detectedLang = useAppSelector((state) => state.voice.turns.at(-1)?.translation.sourceLang);

  return (
    <ScreenContainer isTab>
      <TranslatorHeader />
      <StoredLanguageBar pairName="text" detectedLang={detectedLang} />
      <TurnList />
      <VoiceControls />
    </ScreenContainer>
  );
}
