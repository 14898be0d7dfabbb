import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

export const TABS = [
  { routeName: "index", labelKey: "tabs.translate", icon: "translate" },
  { routeName: "voice", labelKey: "tabs.voice", icon: "microphone" },
  { routeName: "camera", labelKey: "tabs.camera", icon: "camera" },
  { routeName: "history", labelKey: "tabs.history", icon: "history" },
  { routeName: "phrasebook", labelKey: "tabs.phrasebook", icon: "book-open-variant" },
] as const;

/** Unlike the default bar, it has no fixed height, so Indic labels and large text fit. */
export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <View
      // VoiceOver has no tab role. It names the subviews of a tab bar as tabs.
      accessibilityRole={Platform.OS === "ios" ? "tabbar" : "tablist"}
      collapsable={false}
      style={[styles.bar, { backgroundColor: palette.surface, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const tab = TABS.find(({ routeName }) => routeName === route.name);
        const isSelected = index === state.index;
        const color = isSelected ? "accent" : "textSecondary";
        return (
          tab && (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(tab.labelKey)}
              aria-selected={isSelected}
              onPress={() => navigateToTab(route.key)}
              style={styles.tab}
            >
              <View
                style={[styles.indicator, isSelected && { backgroundColor: palette.accentSurface }]}
              >
                <Icon name={tab.icon} color={color} />
              </View>
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
              >
                {t(tab.labelKey)}
              </AppText>
            </Touchable>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row" },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 6,
  },
  indicator: { paddingHorizontal: 14, paddingVertical: 3, borderRadius: 15, overflow: "hidden" },
});
