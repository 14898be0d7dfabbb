import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { SwitchRow } from "@/src/lib/components/list-row";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { conversationToggled, turnsCleared } from "@/src/lib/store/voice";
import { cancelTurn } from "@/src/lib/store/voice-thunks";
import { SCREEN_PADDING, SECTION_GAP } from "@/src/lib/theme";

import { MicButton } from "./mic-button";
import { TurnStatus } from "./turn-status";

/** The screen can time out sooner than a recording ends, which would interrupt the turn. */
function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The fixed lower part of the Voice tab. */
export function VoiceControls(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.voice.status);
  const isConversation = useAppSelector((state) => state.voice.isConversation);
  const hasContent = useAppSelector(
    ({ voice }) => voice.turns.length > 0 || voice.transcript !== null,
  );
  const isTurnActive = status !== "idle" && status !== "done";

  return (
    <View style={styles.controls}>
      {isTurnActive && <WakeLock />}
      <TurnStatus />
      <View style={styles.buttons}>
        <View style={styles.side}>
          {isTurnActive && (
            <Button
              variant="text"
              label={t("actions.cancel")}
              onPress={() => dispatch(cancelTurn())}
            />
          )}
        </View>
        <MicButton />
        <View style={styles.side}>
          {!isTurnActive && hasContent && (
            <Button
              variant="text"
              label={t("voice.clear")}
              onPress={() => dispatch(turnsCleared())}
            />
          )}
        </View>
      </View>
      <Card>
        <SwitchRow
          icon="forum-outline"
          label={t("voice.conversation")}
          isOn={isConversation}
          onChange={(isOn) => dispatch(conversationToggled(isOn))}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 4, paddingHorizontal: SCREEN_PADDING, paddingVertical: SECTION_GAP },
  buttons: { flexDirection: "row", alignItems: "center" },
  side: { flex: 1, alignItems: "center" },
});
