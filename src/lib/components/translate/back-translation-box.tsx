import { getBaseTag, type Translation } from "@lehja/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { usePalette } from "@/src/lib/contexts/theme";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { selectIsPro } from "@/src/lib/store/account";
import { hasBackTranslation, requestBackTranslation } from "@/src/lib/store/translation-thunks";
import { CORNER_RADIUS } from "@/src/lib/theme";

/** Shows the result translated back. A reopened result offers it as a button, so that reopening makes no request. */
export function BackTranslationBox({
  translation,
}: {
  translation: Translation;
}): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const backTranslation = useAppSelector((state) => state.translation.backTranslation);
  const sendRequest = (): void => void dispatch(requestBackTranslation());

  if (!isPro || !hasBackTranslation(translation)) {
    return null;
  }
  if (backTranslation.status === "idle") {
    return (
      <Button
        variant="secondary"
        icon="swap-vertical"
        label={t("result.translateBack")}
        onPress={sendRequest}
      />
    );
  }
  return (
    <View style={[styles.box, { borderColor: palette.border }]}>
      <AppText variant="small" color="textSecondary">
        {t("result.translatedBack")}
      </AppText>
      {backTranslation.status === "loading" && (
        <AppText color="textSecondary">{t("translate.loading")}</AppText>
      )}
      {backTranslation.status === "done" && (
        <AppText language={getBaseTag(translation.sourceLang)}>{backTranslation.text}</AppText>
      )}
      {backTranslation.status === "failed" && (
        <>
          <AppText>{t("result.translateBackFailed")}</AppText>
          <Button
            variant="text"
            label={t("actions.retry")}
            onPress={sendRequest}
            style={styles.retry}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: 12, borderWidth: 1, borderRadius: CORNER_RADIUS },
  retry: { alignSelf: "flex-end" },
});
