import { countCharacters } from "@lehja/contract";
import { useKeepAwake } from "expo-keep-awake";
import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Divider } from "@/src/lib/components/card";
import { FlaggedText } from "@/src/lib/components/flags/flagged-text";
import { MismatchWarning } from "@/src/lib/components/flags/mismatch-warning";
import { IconButton } from "@/src/lib/components/icon-button";
import { PlayButton } from "@/src/lib/components/play-button";
import { ScreenContainer } from "@/src/lib/components/screen-container";
import { ScreenScrollView } from "@/src/lib/components/screen-scroll-view";
import { useAppSelector } from "@/src/lib/hooks/use-store";
import { closeScreen } from "@/src/lib/navigation";

function getFontSize(text: string): number {
  const length = countCharacters(text);
  if (length <= 20) {
    return 48;
  }
  return length <= 100 ? 38 : 30;
}

/** Shows one translation in large type, for another person to read. */
export default function FullScreenTranslationScreen(): ReactElement {
  const { t } = useTranslation();
  const content = useAppSelector((state) => state.fullScreen.content);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (content === null) {
    return <Redirect href="/" />;
  }
  const { sourceText, sourceLang, targetText, targetLang, pronunciation, flags } = content;
  return (
    <ScreenContainer>
      <View style={styles.header}>
        <IconButton icon="close" label={t("actions.close")} onPress={closeScreen} />
        <PlayButton text={targetText} language={targetLang} />
      </View>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <MismatchWarning flags={flags} />
        <View style={styles.translation}>
          <FlaggedText
            role="heading"
            text={targetText}
            language={targetLang}
            flags={flags}
            maxFontSizeMultiplier={1.2}
            style={{ fontSize: getFontSize(targetText) }}
          />
          {pronunciation ? (
            <AppText variant="title" color="textSecondary">
              {pronunciation}
            </AppText>
          ) : null}
        </View>
        <Divider />
        <AppText variant="large" color="textSecondary" language={sourceLang}>
          {sourceText}
        </AppText>
      </ScreenScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", justifyContent: "space-between", padding: 4 },
  content: { gap: 16, paddingHorizontal: 16, paddingBottom: 24 },
  translation: { flexGrow: 1, justifyContent: "center", gap: 12 },
});
