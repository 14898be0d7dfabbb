import { useTranslation } from "react-i18next";

import { selectIsEntitlementStale, selectIsPro } from "@/src/lib/store/account";
import { formatDate } from "@/src/lib/text/format";

import { useAppSelector } from "./use-store";

/** Returns the plan and its renewal or end date, such as "Pro Yearly · renews 8 Jan 2028". */
export function usePlanSummary(): string {
  const { t, i18n } = useTranslation();
  const { entitlement, isSessionExpired } = useAppSelector((state) => state.account);
  const isPro = useAppSelector(selectIsPro);
  const isStale = useAppSelector(selectIsEntitlementStale);
  const { status, currentPeriodEnd } = entitlement;
  const plan = t(`account.plans.${entitlement.plan}`);

  if (isSessionExpired) {
    return t("account.signInAgain");
  }
  if (currentPeriodEnd === null) {
    return plan;
  }
  if (isStale) {
    return t("account.status.unconfirmed", { plan });
  }
  return t(`account.status.${isPro ? status : "expired"}`, {
    plan,
    date: formatDate(currentPeriodEnd, i18n.language),
  });
}
