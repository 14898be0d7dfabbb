import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/src/lib/components/notice";

import { NumberRow } from "./number-row";

/** Every mobile phone treats this number as an emergency call, though a network may not route it. */
const MOBILE_EMERGENCY_NUMBER = "112";

/** Shown in place of a country's numbers. `reason` says why there are none. */
export function FallbackNumber({ reason }: { reason: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        title={reason}
        message={t("emergency.fallbackHint", { phoneNumber: MOBILE_EMERGENCY_NUMBER })}
      />
      <NumberRow service="general" phoneNumber={MOBILE_EMERGENCY_NUMBER} />
    </>
  );
}
