import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { usePalette } from "@/src/lib/contexts/theme";
import type { Ads } from "@/src/lib/services/ads";
import { CORNER_RADIUS, SCREEN_PADDING } from "@/src/lib/theme";

function Banner({ isPersonalized }: { isPersonalized: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.banner, { borderColor: palette.border }]}>
      <AppText variant="small" color="textSecondary">
        {isPersonalized ? "Sample ad (personalised)" : "Sample ad"}
      </AppText>
    </View>
  );
}

export const fakeAds: Ads = { Banner };

const styles = StyleSheet.create({
  banner: {
    alignItems: "center",
    marginHorizontal: SCREEN_PADDING,
    padding: 15,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
});
