import { countCharacters } from "@lehja/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { ScanThumbnail } from "@/src/lib/components/camera/scan-thumbnail";
import { Card, Divider } from "@/src/lib/components/card";
import { ExplainerSheet } from "@/src/lib/components/explainer/explainer-sheet";
import { FlagBadges } from "@/src/lib/components/flags/flag-badges";
import { FlaggedText } from "@/src/lib/components/flags/flagged-text";
import { LexiconNotice } from "@/src/lib/components/flags/lexicon-notice";
import { MismatchWarning } from "@/src/lib/components/flags/mismatch-warning";
import { IconButton } from "@/src/lib/components/icon-button";
import { Notice } from "@/src/lib/components/notice";
import { PlayButton } from "@/src/lib/components/play-button";
import { Touchable } from "@/src/lib/components/touchable";
import { useAnnouncement } from "@/src/lib/components/use-announcement";
import { useLanguageName } from "@/src/lib/hooks/use-language-name";
import { useAppSelector } from "@/src/lib/hooks/use-store";
import { useTranslationActions } from "@/src/lib/hooks/use-translation-actions";
import { openPaywall } from "@/src/lib/navigation";
import { selectIsPro } from "@/src/lib/store/account";
import type { TranslationResult } from "@/src/lib/store/records";
import { selectMode } from "@/src/lib/store/settings";

import { BackTranslationBox } from "./back-translation-box";

/** A longer result uses smaller type, so that it needs less scrolling. */
const MAX_PHRASE_LENGTH = 200;

export function ResultCard({ translation, isSaved }: TranslationResult): ReactElement {
  const { t } = useTranslation();
  const getName = useLanguageName();
  const actions = useTranslationActions();
  const isPro = useAppSelector(selectIsPro);
  const currentMode = useAppSelector(selectMode);
  const [isExplainerOpen, setIsExplainerOpen] = useState(false);
  const {
    sourceText,
    sourceLang,
    detected,
    targetText,
    targetLang,
    pronunciation,
    mode,
    flags,
    starred,
  } = translation;

  const sourceName = detected
    ? t("result.detected", { language: getName(sourceLang) })
    : getName(sourceLang);
  const modeSuffix = mode === currentMode ? "" : ` · ${t(`modes.${mode}.name`)}`;

  useAnnouncement(targetText);

  function openExplainer(): void {
    if (isPro) {
      setIsExplainerOpen(true);
    } else {
      openPaywall("explain");
    }
  }

  return (
    <Card>
      <View style={styles.body}>
        <AppText
          variant="small"
          color="textSecondary"
        >{`${sourceName} → ${getName(targetLang)}${modeSuffix}`}</AppText>
        <MismatchWarning flags={flags} />
        <Touchable
          accessibilityHint={t("result.explainHint")}
          accessibilityLanguage={targetLang}
          aria-live="polite"
          onPress={openExplainer}
          style={styles.text}
        >
          <FlaggedText
            variant={countCharacters(targetText) > MAX_PHRASE_LENGTH ? "large" : "translation"}
            text={targetText}
            language={targetLang}
            flags={flags}
          />
          {pronunciation ? <AppText color="textSecondary">{pronunciation}</AppText> : null}
        </Touchable>
        <FlagBadges flags={flags} sourceText={sourceText} />
        <LexiconNotice translation={translation} />
        <BackTranslationBox translation={translation} />
        <ScanThumbnail translation={translation} />
        {!isSaved && <Notice tone="allergen" message={t("result.notSaved")} />}
        <Divider />
      </View>
      <View style={styles.actions}>
        <PlayButton text={targetText} language={targetLang} />
        <IconButton
          icon="content-copy"
          label={t("actions.copy")}
          onPress={() => actions.copyTranslation(translation)}
        />
        <IconButton
          icon="share-variant"
          label={t("actions.share")}
          onPress={() => actions.shareTranslation(translation)}
        />
        <IconButton
          icon={starred ? "star" : "star-outline"}
          color={starred ? "accent" : undefined}
          label={t(starred ? "actions.unstar" : "actions.star")}
          disabled={!isSaved}
          onPress={() => actions.toggleStar(translation)}
        />
        <IconButton
          icon="fullscreen"
          label={t("actions.fullScreen")}
          onPress={() => actions.openFullScreen(translation)}
        />
        <Button
          variant="text"
          label={t("result.explain")}
          onPress={openExplainer}
          style={styles.explain}
        />
      </View>
      {isExplainerOpen && (
        <ExplainerSheet translation={translation} onClose={() => setIsExplainerOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: 8, padding: 14, paddingBottom: 0 },
  text: { justifyContent: "center", gap: 2 },
  actions: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", paddingLeft: 2 },
  explain: { marginLeft: "auto" },
});
