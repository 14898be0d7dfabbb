import type { TFunction } from "i18next";

import type { Failure } from "@/src/lib/api/request-error";

export function getSignInMessage(failure: Failure | null, t: TFunction): string | undefined {
  switch (failure?.code) {
    case undefined:
      return undefined;
    case "code_invalid":
      return t("signIn.wrongCode");
    case "code_expired":
      return t("signIn.expiredCode");
    case "rate_limited":
      return t("signIn.tooManyCodes");
    default:
      return t("signIn.failed");
  }
}
