import * as Haptics from "expo-haptics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Card } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { useStartTurn } from "@/src/lib/hooks/use-voice-turn";
import { runInBackground } from "@/src/lib/log";
import {
  selectCanStartTurn,
  selectIsAwaitingServer,
  selectIsRecording,
} from "@/src/lib/store/voice";
import { finishRecording } from "@/src/lib/store/voice-thunks";

const BUTTON_SIZE = 84;
const RING_WIDTH = 7;

/** Starts a turn, and finishes its recording. */
export function MicButton(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const startTurn = useStartTurn();
  const isRecording = useAppSelector(selectIsRecording);
  const isBusy = useAppSelector(selectIsAwaitingServer);
  const canStart = useAppSelector(selectCanStartTurn);
  const isEnabled = isRecording || (canStart && !isBusy);

  function handlePress(): void {
    runInBackground("haptic feedback", Haptics.selectionAsync());
    if (isRecording) {
      dispatch(finishRecording());
    } else {
      startTurn();
    }
  }

  return (
    <Card color={isRecording ? "accentSurface" : "background"} style={styles.ring}>
      <Touchable
        aria-label={t(isRecording ? "voice.finish" : "voice.start")}
        aria-busy={isBusy}
        disabled={!isEnabled}
        onPress={handlePress}
        style={[styles.button, { backgroundColor: isEnabled ? palette.accent : palette.border }]}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden size="large" color={palette.accent} />
        ) : (
          <Icon
            name={isRecording ? "stop" : "microphone"}
            size={40}
            color={isEnabled ? "onAccent" : "textSecondary"}
          />
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: { padding: RING_WIDTH, borderRadius: BUTTON_SIZE / 2 + RING_WIDTH },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: BUTTON_SIZE / 2,
  },
});
