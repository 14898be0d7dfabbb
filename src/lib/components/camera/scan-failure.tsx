import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Failure } from "@/src/lib/api/request-error";
import { Notice } from "@/src/lib/components/notice";
import { useFailureMessage } from "@/src/lib/hooks/use-failure-message";
import { useLanguageName } from "@/src/lib/hooks/use-language-name";
import { useAppSelector } from "@/src/lib/hooks/use-store";
import { selectIsPro } from "@/src/lib/store/account";

/** Says why the photo was not translated. */
export function ScanFailure({ failure }: { failure: Failure }): ReactElement | null {
  const { t } = useTranslation();
  const getName = useLanguageName();
  const message = useFailureMessage()(failure);
  const isPro = useAppSelector(selectIsPro);
  const { sourceLang } = useAppSelector(
    (state) => state.camera.attempt?.query ?? state.languages.camera,
  );

  switch (failure.code) {
    case "no_text":
      return (
        <Notice
          icon="text-search"
          title={t("camera.failures.noTextTitle")}
          message={t("camera.failures.noText")}
        />
      );
    case "language_uncertain":
      return (
        <Notice icon="translate" title={message} message={t("camera.failures.uncertainLanguage")} />
      );
    case "language_unsupported":
      return (
        <Notice
          icon="translate"
          message={t("camera.failures.unsupportedLanguage", { language: getName(sourceLang) })}
        />
      );
    case "unsupported_media":
      return <Notice tone="danger" message={t("camera.failures.unreadable")} />;
    case "payload_too_large":
      return <Notice tone="danger" message={t("camera.failures.tooLarge")} />;
    case "quota_exceeded":
    case "pro_required":
      // After an upgrade only Retry remains.
      return isPro ? null : <Notice message={message} />;
    default:
      return <Notice tone="danger" message={message} />;
  }
}
