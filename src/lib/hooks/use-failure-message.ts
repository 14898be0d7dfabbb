import type { ParseKeys } from "i18next";
import { useTranslation } from "react-i18next";

import type { Failure, FailureCode } from "@/src/lib/api/request-error";

import { useLanguageName } from "./use-language-name";
import { useAppSelector } from "./use-store";

const MESSAGE_KEYS: Partial<Record<FailureCode, ParseKeys>> = {
  network: "failures.network",
  invalid_response: "failures.invalidResponse",
  timeout: "failures.timeout",
  inference_timeout: "failures.timeout",
  inference_failed: "failures.inferenceFailed",
  service_unavailable: "failures.unavailable",
  internal_error: "failures.unavailable",
  rate_limited: "failures.rateLimited",
  request_in_progress: "failures.inProgress",
  unauthorized: "failures.sessionExpired",
  account_deleted: "failures.accountDeleted",
  quota_exceeded: "failures.quotaExceeded",
  pro_required: "failures.proRequired",
  text_too_long: "failures.textTooLong",
  language_uncertain: "failures.languageUncertain",
};

/** Returns a function that words a failure for the user. Screens word their own special cases first. */
export function useFailureMessage(): (failure: Failure) => string {
  const { t } = useTranslation();
  const getName = useLanguageName();
  const isOnline = useAppSelector((state) => state.device.isOnline);

  return ({ code, detectedLang }) => {
    if (code === "network" && !isOnline) {
      return t("failures.offline");
    }
    if (code === "same_language" && detectedLang) {
      return t("failures.sameLanguage", { language: getName(detectedLang) });
    }
    return t(MESSAGE_KEYS[code] ?? "failures.unexpected");
  };
}
