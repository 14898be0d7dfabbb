import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme";
import type { Product } from "@/src/lib/services/billing";
import { CORNER_RADIUS } from "@/src/lib/theme";

type Props = { product: Product; isSelected: boolean; onPress: () => void };

export function ProductOption({
  product: { id, price },
  isSelected,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const name = t(`paywall.products.${id}.name`);
  const terms = t(`paywall.products.${id}.terms`);

  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${price}, ${terms}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        {
          backgroundColor: palette.surface,
          borderColor: isSelected ? palette.accent : palette.surface,
        },
      ]}
    >
      <Icon
        name={isSelected ? "radiobox-marked" : "radiobox-blank"}
        color={isSelected ? "accent" : "textSecondary"}
      />
      <View style={styles.texts}>
        <AppText>{name}</AppText>
        <AppText variant="small" color="textSecondary">
          {terms}
        </AppText>
      </View>
      <AppText variant="bodyStrong">{price}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: CORNER_RADIUS,
  },
  texts: { flex: 1 },
});
