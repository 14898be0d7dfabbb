import type { TranscribeResponse } from "@lehja/contract";
import { memo, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { FlagBadges } from "@/src/lib/components/flags/flag-badges";
import { FlaggedText } from "@/src/lib/components/flags/flagged-text";
import { LexiconNotice } from "@/src/lib/components/flags/lexicon-notice";
import { MismatchWarning } from "@/src/lib/components/flags/mismatch-warning";
import { Icon } from "@/src/lib/components/icon";
import { IconButton } from "@/src/lib/components/icon-button";
import { Notice } from "@/src/lib/components/notice";
import { ReplayButton } from "@/src/lib/components/play-button";
import { Touchable } from "@/src/lib/components/touchable";
import { useLanguageName } from "@/src/lib/hooks/use-language-name";
import { useAppDispatch } from "@/src/lib/hooks/use-store";
import { useTranslationActions } from "@/src/lib/hooks/use-translation-actions";
import { useEditTranscript } from "@/src/lib/hooks/use-voice-turn";
import { resultChanged } from "@/src/lib/store/translation";
import type { VoiceTurn } from "@/src/lib/store/voice";

/** The space beside a bubble, on the other speaker's side. */
const SIDE_INSET = 28;

type TranscriptProps = { text: string; language: string; onPress: () => void };

function TranscriptButton({ text, language, onPress }: TranscriptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={text}
      accessibilityHint={t("voice.editHint")}
      accessibilityLanguage={language}
      onPress={() => onPress()}
      style={styles.transcript}
    >
      <AppText
        variant="small"
        color="textSecondary"
        language={language}
        style={styles.transcriptText}
      >
        {text}
      </AppText>
      <Icon name="pencil-outline" size={16} />
    </Touchable>
  );
}

function Bubble({ isReply, children }: PropsWithChildren<{ isReply: boolean }>): ReactElement {
  return (
    <Card
      color={isReply ? "accentSurface" : "surface"}
      style={isReply ? styles.rightBubble : styles.leftBubble}
    >
      {children}
    </Card>
  );
}

type TranscriptBubbleProps = { transcript: TranscribeResponse; isReply: boolean };

/** What the speaker said, while it has no translation. */
export function TranscriptBubble({ transcript, isReply }: TranscriptBubbleProps): ReactElement {
  const editTranscript = useEditTranscript();
  return (
    <Bubble isReply={isReply}>
      <View style={styles.row}>
        <TranscriptButton
          text={transcript.text}
          language={transcript.detectedLang}
          onPress={editTranscript}
        />
      </View>
    </Bubble>
  );
}

export const TurnBubble = memo(function TurnBubble({ turn }: { turn: VoiceTurn }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getName = useLanguageName();
  const actions = useTranslationActions();
  const { translation, isSaved, isReply, isVoiceMissing } = turn;
  const { id, sourceText, sourceLang, targetText, targetLang, pronunciation, flags } = translation;

  function openInTranslate(): void {
    actions.openInTranslate(translation);
    // `actions.openInTranslate` sets `isSaved` to true.
    dispatch(resultChanged({ translation, isSaved }));
  }

  return (
    <Bubble isReply={isReply}>
      <View style={styles.row}>
        <TranscriptButton text={sourceText} language={sourceLang} onPress={openInTranslate} />
        <IconButton
          icon="fullscreen"
          label={t("actions.fullScreen")}
          onPress={() => actions.openFullScreen(translation)}
        />
        <ReplayButton id={id} text={targetText} language={targetLang} />
      </View>
      <View style={styles.body}>
        <MismatchWarning flags={flags} />
        <View>
          <FlaggedText variant="title" text={targetText} language={targetLang} flags={flags} />
          {pronunciation ? (
            <AppText variant="small" color="textSecondary">
              {pronunciation}
            </AppText>
          ) : null}
        </View>
        <FlagBadges flags={flags} sourceText={sourceText} />
        <LexiconNotice translation={translation} />
        {isVoiceMissing && (
          <Notice
            tone="allergen"
            icon="volume-off"
            message={t("playback.missingVoice", { language: getName(targetLang) })}
          />
        )}
        {!isSaved && <Notice tone="allergen" message={t("result.notSaved")} />}
      </View>
    </Bubble>
  );
});

const styles = StyleSheet.create({
  leftBubble: { marginRight: SIDE_INSET },
  rightBubble: { marginLeft: SIDE_INSET },
  row: { flexDirection: "row", alignItems: "flex-start" },
  transcript: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    padding: 8,
    paddingLeft: 14,
  },
  transcriptText: { flexShrink: 1 },
  body: { gap: 6, paddingHorizontal: 14, paddingBottom: 12 },
});
