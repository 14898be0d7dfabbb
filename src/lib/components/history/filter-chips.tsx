import { INPUT_TYPES, MODES, type Mode } from "@lehja/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/src/lib/components/chip";
import { MODE_ICONS } from "@/src/lib/components/modes/mode-icons";
import { OptionSheet, type Option } from "@/src/lib/components/option-sheet";
import type { ListFilter } from "@/src/lib/data/translation-lists";
import { SCREEN_PADDING } from "@/src/lib/theme";

type Props = { filter: ListFilter; onChange: (filter: ListFilter) => void };

/** Filters by mode and by input type. A press on the selected input type clears it. */
export function FilterChips({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const modeName = t(filter.mode ? `modes.${filter.mode}.name` : "history.allModes");
  const modeOptions: Option<Mode | undefined>[] = [
    { value: undefined, icon: "format-list-bulleted", label: t("history.allModes") },
    ...MODES.map((mode) => ({
      value: mode,
      icon: MODE_ICONS[mode],
      label: t(`modes.${mode}.name`),
    })),
  ];

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        <Chip
          isDropdown
          tone={filter.mode && "accent"}
          label={modeName}
          aria-label={t("history.modeFilter", { mode: modeName })}
          onPress={() => setIsSheetOpen(true)}
        />
        {INPUT_TYPES.map((inputType) => {
          const isSelected = inputType === filter.inputType;
          return (
            <Chip
              key={inputType}
              aria-selected={isSelected}
              tone={isSelected ? "accent" : undefined}
              icon={isSelected ? "check" : undefined}
              label={t(`history.inputTypes.${inputType}`)}
              onPress={() => onChange({ ...filter, inputType: isSelected ? undefined : inputType })}
            />
          );
        })}
      </ScrollView>
      {isSheetOpen && (
        <OptionSheet
          title={t("history.modeFilterTitle")}
          options={modeOptions}
          value={filter.mode}
          onSelect={(mode) => onChange({ ...filter, mode })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: SCREEN_PADDING },
});
