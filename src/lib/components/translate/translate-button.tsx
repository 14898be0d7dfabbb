import { countCharacters, PRO_MAX_LENGTH } from "@lehja/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { Notice } from "@/src/lib/components/notice";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { useTranslateDraft } from "@/src/lib/hooks/use-translate-draft";
import { openPaywall } from "@/src/lib/navigation";
import { selectIsPro, selectMaxLength } from "@/src/lib/store/account";
import { clearTranslation } from "@/src/lib/store/translation-thunks";
import { formatNumber } from "@/src/lib/text/format";

/** The Translate button, which becomes Cancel during a request, and the reason when the draft is too long. */
export function TranslateButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const submitDraft = useTranslateDraft();
  const isPro = useAppSelector(selectIsPro);
  const isLoading = useAppSelector((state) => state.translation.isLoading);
  const isEmpty = useAppSelector((state) => state.draft.text.trim() === "");
  const isTooLong = useAppSelector(
    (state) => countCharacters(state.draft.text) > selectMaxLength(state),
  );
  const maxLength = formatNumber(PRO_MAX_LENGTH);

  if (isLoading) {
    return (
      <Button
        variant="secondary"
        label={t("actions.cancel")}
        onPress={() => dispatch(clearTranslation())}
      />
    );
  }
  return (
    <>
      <Button label={t("translate.submit")} disabled={isEmpty || isTooLong} onPress={submitDraft} />
      {isTooLong && isPro && (
        <Notice tone="danger" message={t("translate.tooLongForPro", { maxLength })} />
      )}
      {isTooLong && !isPro && (
        <Notice
          icon="lock-outline"
          message={t("translate.tooLongForFree", { maxLength })}
          actions={[{ label: t("paywall.open"), onPress: () => openPaywall("length") }]}
        />
      )}
    </>
  );
}
