import { useState, type ComponentType, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { IconButton } from "@/src/lib/components/icon-button";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme";
import { useLanguageName } from "@/src/lib/hooks/use-language-name";
import { setPairLanguage, swapPair, type LanguagePair } from "@/src/lib/store/languages";
import { CORNER_RADIUS, SCREEN_PADDING, SECTION_GAP } from "@/src/lib/theme";

import { LanguageSheet, type LanguageSheetProps } from "./language-sheet";

type Side = keyof LanguagePair;

type Props = {
  pair: LanguagePair;
  /** On Detect, Swap uses this language, and is disabled without it. */
  detectedLang?: string;
  /** Replaces the sheet that offers every language. */
  PickerSheet?: ComponentType<LanguageSheetProps>;
  onChange: (pair: LanguagePair) => void;
};

/** The source and target pickers, with Swap between them. */
export function LanguageBar({
  pair,
  detectedLang,
  PickerSheet = LanguageSheet,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const getName = useLanguageName();
  const [openSide, setOpenSide] = useState<Side | null>(null);
  const swappedPair = swapPair(pair, detectedLang);

  function renderPicker(side: Side): ReactElement {
    return (
      <Touchable
        aria-label={`${t(`languages.${side}`)}: ${getName(pair[side])}`}
        onPress={() => setOpenSide(side)}
        style={[styles.picker, { backgroundColor: palette.surface }]}
      >
        <AppText maxFontSizeMultiplier={1.5} style={styles.name}>
          {getName(pair[side])}
        </AppText>
        <Icon name="menu-down" size={22} />
      </Touchable>
    );
  }

  return (
    <View style={styles.bar}>
      {renderPicker("sourceLang")}
      <IconButton
        icon="swap-horizontal"
        color="accent"
        label={t("languages.swap")}
        disabled={swappedPair === null}
        onPress={() => onChange(swappedPair ?? pair)}
      />
      {renderPicker("targetLang")}
      {openSide && (
        <PickerSheet
          title={t(`languages.${openSide}`)}
          selectedTag={pair[openSide]}
          canDetect={openSide === "sourceLang"}
          onSelect={(tag) => onChange(setPairLanguage(pair, openSide, tag))}
          onClose={() => setOpenSide(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SECTION_GAP,
  },
  picker: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    paddingLeft: 14,
    paddingRight: 6,
    paddingVertical: 4,
    borderRadius: CORNER_RADIUS,
  },
  name: { flex: 1 },
});
