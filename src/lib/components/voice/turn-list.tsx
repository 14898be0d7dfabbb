import { useRef, type ComponentRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { EmptyState } from "@/src/lib/components/empty-state";
import { FirstLayoutView } from "@/src/lib/components/first-layout-view";
import { OfflineNotice } from "@/src/lib/components/offline-notice";
import { useLanguageName } from "@/src/lib/hooks/use-language-name";
import { useAppSelector } from "@/src/lib/hooks/use-store";
import { isNextTurnReply, selectCanTranscribeSource } from "@/src/lib/store/voice";
import { SCREEN_PADDING, SECTION_GAP } from "@/src/lib/theme";

import { TranscriptBubble, TurnBubble } from "./turn-bubble";
import { TurnFailure } from "./turn-failure";

function VoiceIntroduction(): ReactElement {
  const { t } = useTranslation();
  const getName = useLanguageName();
  const isConversation = useAppSelector((state) => state.voice.isConversation);
  const targetLang = useAppSelector((state) => state.languages.text.targetLang);

  return isConversation ? (
    <EmptyState icon="forum-outline" message={t("voice.emptyConversation")} />
  ) : (
    <EmptyState
      icon="account-voice"
      message={t("voice.empty", { language: getName(targetLang) })}
    />
  );
}

/** The turns so far, then the current turn's transcript and notices. */
export function TurnList(): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const turns = useAppSelector((state) => state.voice.turns);
  const transcript = useAppSelector((state) => state.voice.transcript);
  const failure = useAppSelector((state) => state.voice.failure);
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const canTranscribe = useAppSelector(selectCanTranscribeSource);

  // The list scrolls to the top of a new item, since the end of a long turn would hide its warning.
  function scrollToOffset(offset: number): void {
    // The native view has its new content height only on the next frame.
    requestAnimationFrame(() => scrollViewRef.current?.scrollTo({ y: offset }));
  }

  if (turns.length === 0 && !transcript && !failure && isOnline && canTranscribe) {
    return <VoiceIntroduction />;
  }
  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      {turns.map((turn) => (
        <FirstLayoutView key={turn.translation.id} onFirstLayout={scrollToOffset}>
          <TurnBubble turn={turn} />
        </FirstLayoutView>
      ))}
      {transcript && (
        <FirstLayoutView onFirstLayout={scrollToOffset}>
          <TranscriptBubble
            transcript={transcript}
            isReply={isNextTurnReply(turns, transcript.detectedLang)}
          />
        </FirstLayoutView>
      )}
      {failure && (
        <FirstLayoutView onFirstLayout={scrollToOffset}>
          <TurnFailure failure={failure} />
        </FirstLayoutView>
      )}
      {!canTranscribe && failure?.code !== "language_unsupported" && (
        <FirstLayoutView onFirstLayout={scrollToOffset}>
          <TurnFailure failure={{ code: "language_unsupported" }} />
        </FirstLayoutView>
      )}
      {!isOnline && failure?.code !== "network" && (
        <FirstLayoutView onFirstLayout={scrollToOffset}>
          <OfflineNotice />
        </FirstLayoutView>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SECTION_GAP, paddingHorizontal: SCREEN_PADDING },
});
