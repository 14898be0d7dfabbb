import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type ListRowProps = {
  icon: IconName;
  label: string;
  value?: string;
  isDestructive?: boolean;
  onPress: () => void;
};

/** A settings row. A long value wraps below its label. */
export function ListRow({
  icon,
  label,
  value,
  isDestructive,
  onPress,
}: ListRowProps): ReactElement {
  return (
    <Touchable
      aria-label={value ? `${label}: ${value}` : label}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon name={icon} color={isDestructive ? "danger" : "textSecondary"} />
      <View style={styles.texts}>
        <AppText color={isDestructive ? "danger" : "text"}>{label}</AppText>
        {value !== undefined && (
          <AppText variant="small" color="textSecondary">
            {value}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

type SwitchRowProps = {
  icon: IconName;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ icon, label, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Icon name={icon} />
      <View style={styles.texts}>
        <AppText>{label}</AppText>
      </View>
      <Icon
        name={isOn ? "toggle-switch" : "toggle-switch-off-outline"}
        size={40}
        color={isOn ? "accent" : "textSecondary"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 14 },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
    paddingVertical: 10,
  },
});
