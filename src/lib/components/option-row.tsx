import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme";
import { CORNER_RADIUS } from "@/src/lib/theme";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

export type OptionContent = {
  label: string;
  description?: string;
  /** A short text at the end of the row. */
  detail?: string;
  icon?: IconName;
  isLocked?: boolean;
};

type Props = OptionContent & { isSelected: boolean; onPress: () => void };

/** One choice in a picker. */
export function OptionRow({
  label,
  description,
  detail,
  icon,
  isLocked,
  isSelected,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <Touchable
      role="radio"
      aria-label={[label, detail, isLocked && t("actions.needsPro")].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={[styles.row, isSelected && { backgroundColor: palette.accentSurface }]}
    >
      {icon && <Icon name={icon} color={isSelected ? "accent" : "textSecondary"} />}
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="small" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {detail !== undefined && (
        <AppText variant="small" color="textSecondary" style={styles.detail}>
          {detail}
        </AppText>
      )}
      {isSelected && <Icon name="check" size={22} color="accent" />}
      {isLocked && <Icon name="lock-outline" size={22} />}
    </Touchable>
  );
}

type CheckboxRowProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function CheckboxRow({ label, isChecked, onChange }: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
        color={isChecked ? "accent" : "textSecondary"}
      />
      <AppText style={styles.texts}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: CORNER_RADIUS,
  },
  texts: { flex: 1, alignItems: "flex-start" },
  detail: { maxWidth: "50%", textAlign: "right" },
});
