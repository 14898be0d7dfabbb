import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { PALETTES } from "@/src/lib/theme";

export type StorePrompt = { title: string; choices: string[]; onChoose: (choice: string) => void };

/** Covers the app like a store's payment sheet, and lets the developer pick the outcome. */
export function FakeStorePrompt({ title, choices, onChoose }: StorePrompt): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Card style={styles.card}>
        <AppText role="heading" variant="title">{`Fake store: ${title}`}</AppText>
        {choices.map((choice) => (
          <Button
            key={choice}
            variant="secondary"
            label={choice}
            onPress={() => onChoose(choice)}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { justifyContent: "center", padding: 24, backgroundColor: PALETTES.light.scrim },
  card: { gap: 10, padding: 20 },
});
