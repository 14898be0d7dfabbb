import { RESEND_INTERVAL_SECONDS } from "@lehja/contract";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";

type Props = { sentAt: number; onPress: () => void };

/** Counts down from `sentAt` by the clock, since timers pause while the user is in their mail app. */
export function ResendButton({ sentAt, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const [currentTime, setCurrentTime] = useState(sentAt);
  const elapsedSeconds = Math.floor(Math.max(0, currentTime - sentAt) / 1000);
  const seconds = RESEND_INTERVAL_SECONDS - elapsedSeconds;

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Button
      variant="text"
      label={seconds > 0 ? t("signIn.resendIn", { seconds }) : t("signIn.resend")}
      disabled={seconds > 0}
      onPress={onPress}
    />
  );
}
