import type { Flag } from "@lehja/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { PlayButton } from "@/src/lib/components/play-button";
import { Touchable } from "@/src/lib/components/touchable";
import { useTranslationActions } from "@/src/lib/hooks/use-translation-actions";
import type { LanguagePair } from "@/src/lib/store/languages";

type Props = {
  pair: LanguagePair;
  getText: (tag: string) => string;
  /** The text to play and to show full screen, if it is longer than the row's. */
  getFullText?: (tag: string) => string;
  /** Highlighted in full screen. */
  flags?: Flag[];
};

export function PhraseRow({
  pair,
  getText,
  getFullText = getText,
  flags = [],
}: Props): ReactElement {
  const { t } = useTranslation();
  const { openFullScreen } = useTranslationActions();
  const { sourceLang, targetLang } = pair;
  const sourceText = getFullText(sourceLang);
  const targetText = getFullText(targetLang);

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint={t("actions.fullScreen")}
        onPress={() => openFullScreen({ ...pair, sourceText, targetText, flags })}
        style={styles.texts}
      >
        <AppText variant="small" color="textSecondary" language={sourceLang}>
          {getText(sourceLang)}
        </AppText>
        <AppText variant="large" language={targetLang}>
          {getText(targetLang)}
        </AppText>
      </Touchable>
      <PlayButton text={targetText} language={targetLang} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: 2 },
  texts: { flex: 1, gap: 2, paddingLeft: 14, paddingRight: 4, paddingVertical: 10 },
});
