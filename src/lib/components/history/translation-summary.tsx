import type { InputType, Translation } from "@lehja/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View, type ViewProps } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { FlaggedText } from "@/src/lib/components/flags/flagged-text";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import type { ListName } from "@/src/lib/data/translation-lists";
import { useLanguageName } from "@/src/lib/hooks/use-language-name";
import { useTranslationActions } from "@/src/lib/hooks/use-translation-actions";
import { formatTime } from "@/src/lib/text/format";
import { getMismatchMessages } from "@/src/lib/text/share-text";

const INPUT_TYPE_ICONS: Record<InputType, IconName> = {
  text: "keyboard-outline",
  voice: "microphone",
  camera: "camera",
};

type Props = Pick<ViewProps, "accessibilityActions" | "onAccessibilityAction"> & {
  translation: Translation;
  listName: ListName | "suggestions";
};

/** The texts, warnings and details of a saved translation. A press opens it in Translate. */
export function TranslationSummary({
  translation,
  listName,
  ...accessibilityProps
}: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const getName = useLanguageName();
  const { openInTranslate } = useTranslationActions();
  const { sourceText, sourceLang, targetText, targetLang, flags, note } = translation;

  const warning = getMismatchMessages(flags, t).join("\n");
  const hasStar = translation.starred && listName !== "phrasebook";
  const details = [
    listName !== "phrasebook" && t(`modes.${translation.mode}.name`),
    `${getName(sourceLang)} → ${getName(targetLang)}`,
    listName === "history" && formatTime(translation.createdAt, i18n.language),
  ].filter(Boolean);
  const labels = [
    sourceText,
    targetText,
    warning,
    note,
    ...details,
    hasStar && t("history.starred"),
  ];

  function openTranslation(): void {
    Keyboard.dismiss();
    openInTranslate(translation);
  }

  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(", ")}
      accessibilityHint={t("history.openHint")}
      {...accessibilityProps}
      onPress={openTranslation}
      style={styles.summary}
    >
      <AppText variant="small" color="textSecondary" language={sourceLang} numberOfLines={2}>
        {sourceText}
      </AppText>
      <FlaggedText
        variant="large"
        text={targetText}
        language={targetLang}
        flags={flags}
        numberOfLines={3}
      />
      {warning !== "" && (
        <View style={styles.line}>
          <Icon name="alert" size={18} color="danger" />
          <AppText variant="smallStrong" color="danger" style={styles.lineText}>
            {warning}
          </AppText>
        </View>
      )}
      {note ? (
        <AppText variant="small" color="textSecondary" numberOfLines={3} style={styles.note}>
          {note}
        </AppText>
      ) : null}
      <View style={styles.line}>
        {hasStar && <Icon name="star" size={16} color="accent" />}
        {listName === "history" && (
          <Icon name={INPUT_TYPE_ICONS[translation.inputType]} size={15} />
        )}
        <AppText variant="caption" color="textSecondary" style={styles.lineText}>
          {details.join(" · ")}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    gap: 3,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  line: { flexDirection: "row", alignItems: "center", gap: 5 },
  lineText: { flex: 1 },
  note: { fontStyle: "italic" },
});
