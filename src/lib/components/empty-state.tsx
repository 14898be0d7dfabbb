import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "./app-text";
import { Card } from "./card";
import { Icon, type IconName } from "./icon";

type Props = PropsWithChildren<{ icon: IconName; title?: string; message: string }>;

/** Fills a screen or list that has nothing to show. `children` are its buttons. */
export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <Card color="accentSurface" style={styles.iconCircle}>
        <Icon name={icon} size={36} color="accent" />
      </Card>
      {title !== undefined && (
        <AppText role="heading" variant="title" style={styles.centered}>
          {title}
        </AppText>
      )}
      <AppText color="textSecondary" style={styles.centered}>
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 12, padding: 24 },
  iconCircle: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 36,
  },
  centered: { textAlign: "center" },
});
