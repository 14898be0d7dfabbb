import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isPlanRefusal, type Failure } from "@/src/lib/api/request-error";
import { LanguageSheet } from "@/src/lib/components/languages/language-sheet";
import { Notice } from "@/src/lib/components/notice";
import { useFailureMessage } from "@/src/lib/hooks/use-failure-message";
import { useLanguageName } from "@/src/lib/hooks/use-language-name";
import { useAppSelector } from "@/src/lib/hooks/use-store";
import { useTranslateDraft } from "@/src/lib/hooks/use-translate-draft";
import { selectIsPro } from "@/src/lib/store/account";

const MAX_CANDIDATE_COUNT = 3;

/** Says why the draft was not translated, and offers a retry or a choice of source language. */
export function TranslationFailure({ failure }: { failure: Failure }): ReactElement | null {
  const { t } = useTranslation();
  const getName = useLanguageName();
  const message = useFailureMessage()(failure);
  const submitDraft = useTranslateDraft();
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const isPro = useAppSelector(selectIsPro);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { code, candidates = [] } = failure;

  const isCoveredByOfflineNotice = code === "network" && !isOnline;
  const isResolvedByUpgrade = isPro && isPlanRefusal(code);
  if (isCoveredByOfflineNotice || isResolvedByUpgrade) {
    return null;
  }
  if (code !== "language_uncertain" && code !== "same_language") {
    return (
      <Notice
        tone="danger"
        message={message}
        actions={[{ label: t("actions.retry"), onPress: submitDraft }]}
      />
    );
  }

  const actions = [
    ...candidates
      .slice(0, MAX_CANDIDATE_COUNT)
      .map((tag) => ({ label: getName(tag), onPress: () => submitDraft(tag) })),
    { label: t("translate.pickSource"), onPress: () => setIsSheetOpen(true) },
  ];
  return (
    <>
      <Notice icon="translate" message={message} actions={actions} />
      {isSheetOpen && (
        <LanguageSheet
          title={t("languages.sourceLang")}
          onSelect={submitDraft}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
