import { DETECT } from "@lehja/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { useLanguageName } from "@/src/lib/hooks/use-language-name";
import { useAppSelector } from "@/src/lib/hooks/use-store";
import { MAX_RECORDING_MS } from "@/src/lib/services/microphone";
import { selectCanStartTurn, selectIsRecording } from "@/src/lib/store/voice";

import { LevelMeter } from "./level-meter";

/** The controls do not scroll, so their text must leave room for the turns. */
const MAX_FONT_SCALE = 1.5;

/** Formats `durationMs` as m:ss. */
function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

function RecordingTimer(): ReactElement {
  const elapsed = useAppSelector((state) => formatDuration(state.voice.meter.durationMs));
  return (
    <AppText
      variant="small"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.timer}
    >
      {`${elapsed} / ${formatDuration(MAX_RECORDING_MS)}`}
    </AppText>
  );
}

function useStatusText(): string {
  const { t } = useTranslation();
  const status = useAppSelector((state) => state.voice.status);
  const isConversation = useAppSelector((state) => state.voice.isConversation);
  const sourceLang = useAppSelector((state) => state.languages.text.sourceLang);
  const canStart = useAppSelector(selectCanStartTurn);
  const language = useLanguageName()(sourceLang);
  const isDetecting = sourceLang === DETECT;

  switch (status) {
    case "recording":
      return isDetecting
        ? t("voice.status.listeningToDetect")
        : t("voice.status.listening", { language });
    case "transcribing":
      return t("voice.status.transcribing");
    case "translating":
      return t("translate.loading");
    case "speaking":
      return t("voice.status.speaking");
    case "idle":
    case "done":
      if (isConversation && !isDetecting) {
        return t("voice.status.speakerTurn", { language });
      }
      if (!canStart) {
        return "";
      }
      return isDetecting ? t("voice.status.readyToDetect") : t("voice.status.ready", { language });
  }
}

/** Says which step the turn is in, or whose turn is next. */
export function TurnStatus(): ReactElement {
  const statusText = useStatusText();
  const isRecording = useAppSelector(selectIsRecording);

  return (
    <View style={styles.status}>
      <View style={styles.line}>
        <AppText
          // The microphone would record a screen reader's announcement.
          accessibilityLiveRegion={isRecording ? "none" : "polite"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.text}
        >
          {statusText}
        </AppText>
        {isRecording && <RecordingTimer />}
      </View>
      {isRecording && <LevelMeter />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: "center", gap: 4 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "center",
    alignSelf: "stretch",
    columnGap: 6,
  },
  text: { flexShrink: 1, textAlign: "center" },
  timer: { fontVariant: ["tabular-nums"] },
});
