import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TONES, type Tone } from "@/src/lib/theme";

import { AppText } from "./app-text";
import { Button } from "./button";
import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { useAnnouncement } from "./use-announcement";

type NoticeAction = { label: string; onPress: () => void };

type Props = {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  actions?: NoticeAction[];
};

/** A tinted message in the flow of a screen. Screen readers announce it when it appears. */
export function Notice({
  tone = "accent",
  icon,
  title,
  message,
  actions = [],
}: Props): ReactElement {
  const { foreground, background } = TONES[tone];
  useAnnouncement(title);
  useAnnouncement(message);

  return (
    <Card color={background}>
      <View
        accessible
        role="alert"
        aria-live="polite"
        style={[styles.body, actions.length > 0 && styles.bodyAboveActions]}
      >
        <Icon
          name={icon ?? (tone === "accent" ? "information-outline" : "alert")}
          size={22}
          color={foreground}
        />
        <View style={styles.texts}>
          {title !== undefined && (
            <AppText variant="bodyStrong" color={foreground}>
              {title}
            </AppText>
          )}
          <AppText variant={title === undefined ? "body" : "small"}>{message}</AppText>
        </View>
      </View>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button
            key={action.label}
            variant={tone === "danger" ? "dangerText" : "text"}
            {...action}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: "row", gap: 10, padding: 12 },
  bodyAboveActions: { paddingBottom: 0 },
  texts: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end" },
});
