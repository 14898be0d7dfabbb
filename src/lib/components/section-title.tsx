import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

type Props = { title: string; icon?: IconName };

export function SectionTitle({ title, icon }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={18} color="accent" />}
      <AppText role="heading" variant="smallStrong" color="accent" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingTop: 12,
    paddingBottom: 6,
    paddingHorizontal: 2,
  },
  title: { flexShrink: 1 },
});
