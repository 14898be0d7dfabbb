import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { runInBackground } from "@/src/lib/log";
import { selectPlaybackStatus, type Utterance } from "@/src/lib/store/playback";
import { playUtterance, stopPlayback, stopUtterance } from "@/src/lib/store/playback-thunks";
import { selectIsRecording } from "@/src/lib/store/voice";
import { MIN_TOUCH_SIZE } from "@/src/lib/theme";

import type { IconName } from "./icon";
import { IconButton } from "./icon-button";
import { Touchable } from "./touchable";

type Props = Utterance & { icon: IconName; label: string };

/** Speaks an utterance, and becomes Stop while it loads or plays. */
function PlaybackButton({ text, language, id, icon, label }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => selectPlaybackStatus(state, { text, language, id }));
  const isRecording = useAppSelector(selectIsRecording);

  // Once this button is gone, the user would have no way to stop its sound.
  useEffect(
    () => () => dispatch(stopUtterance({ text, language, id })),
    [dispatch, text, language, id],
  );

  function handlePlay(): void {
    runInBackground("play", dispatch(playUtterance({ text, language, id })));
  }
  function handleStop(): void {
    dispatch(stopPlayback());
  }

  switch (status) {
    case "idle":
      return <IconButton icon={icon} label={label} disabled={isRecording} onPress={handlePlay} />;
    case "loading":
      return (
        <Touchable
          aria-busy
          aria-label={t("playback.stop")}
          onPress={handleStop}
          style={styles.loading}
        >
          <ActivityIndicator aria-hidden color={palette.accent} />
        </Touchable>
      );
    case "playing":
      return (
        <IconButton
          icon="stop-circle"
          color="accent"
          label={t("playback.stop")}
          onPress={handleStop}
        />
      );
  }
}

export function PlayButton(props: Utterance): ReactElement {
  const { t } = useTranslation();
  return <PlaybackButton {...props} icon="volume-high" label={t("playback.play")} />;
}

export function ReplayButton(props: Utterance): ReactElement {
  const { t } = useTranslation();
  return <PlaybackButton {...props} icon="replay" label={t("playback.replay")} />;
}

const styles = StyleSheet.create({
  loading: { alignItems: "center", justifyContent: "center", borderRadius: MIN_TOUCH_SIZE / 2 },
});
