import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, type ColorName } from "@/src/lib/theme";

import { AppTextInput } from "./app-text-input";
import { Card } from "./card";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";

type Props = { label: string; query: string; onChange: (query: string) => void; color?: ColorName };

export function SearchField({ label, query, onChange, color }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Card color={color} style={styles.field}>
      <Icon name="magnify" size={22} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== "" && (
        <IconButton icon="close" label={t("actions.clearSearch")} onPress={() => onChange("")} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 14,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, fontSize: 16 },
});
