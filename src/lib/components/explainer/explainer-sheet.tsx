import type { Alternative, Translation } from "@lehja/contract";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { toFailure } from "@/src/lib/api/request-error";
import { AppText } from "@/src/lib/components/app-text";
import { MismatchWarning } from "@/src/lib/components/flags/mismatch-warning";
import { LoadingRow } from "@/src/lib/components/loading-row";
import { Notice } from "@/src/lib/components/notice";
import { Sheet } from "@/src/lib/components/sheet";
import { useAsyncValue } from "@/src/lib/hooks/use-async-value";
import { useFailureMessage } from "@/src/lib/hooks/use-failure-message";
import { useAppDispatch } from "@/src/lib/hooks/use-store";
import { runInBackground } from "@/src/lib/log";
import { loadExplanation, saveAlternative } from "@/src/lib/store/explanation-thunks";
import { SECTION_GAP } from "@/src/lib/theme";

import { ExplanationSections } from "./explanation-sections";

type Props = { translation: Translation; onClose: () => void };

export function ExplainerSheet({ translation, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getMessage = useFailureMessage();
  const explanation = useAsyncValue(
    useCallback(
      (signal: AbortSignal) => dispatch(loadExplanation(translation, signal)),
      [dispatch, translation],
    ),
  );

  function handleSelect(alternative: Alternative): void {
    onClose();
    runInBackground("save alternative", dispatch(saveAlternative(translation, alternative)));
  }

  return (
    <Sheet title={t("explainer.title")} onClose={onClose}>
      <View style={styles.summary}>
        <MismatchWarning flags={translation.flags} />
        <AppText variant="translation" language={translation.targetLang} numberOfLines={4}>
          {translation.targetText}
        </AppText>
        {explanation.status === "loading" && <LoadingRow label={t("explainer.loading")} />}
        {explanation.status === "failed" && (
          <Notice
            tone="danger"
            message={getMessage(toFailure(explanation.error))}
            actions={[{ label: t("actions.retry"), onPress: explanation.retry }]}
          />
        )}
      </View>
      {explanation.status === "done" && (
        <ExplanationSections
          explanation={explanation.value}
          targetLang={translation.targetLang}
          onSelect={handleSelect}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ summary: { gap: SECTION_GAP } });
