import { Keyboard } from "react-native";

import { runInBackground } from "@/src/lib/log";
import { openPaywall, openPaywallOnRefusal } from "@/src/lib/navigation";
import { selectIsQuotaSpent } from "@/src/lib/store/account";
import { translateDraft } from "@/src/lib/store/translation-thunks";

import { useAppDispatch, useAppSelector } from "./use-store";

/** Returns a function that translates the draft, or opens the paywall if the plan does not allow it. */
export function useTranslateDraft(): (sourceLang?: string) => void {
  const dispatch = useAppDispatch();
  // An unanswered attempt may be what spent the quota, and the server answers it again.
  const needsUpgrade = useAppSelector(
    (state) => selectIsQuotaSpent(state) && state.translationRequest.unansweredAttempt === null,
  );

  return (sourceLang) => {
    Keyboard.dismiss();
    if (needsUpgrade) {
      openPaywall("quota");
    } else {
      runInBackground("translate", dispatch(translateDraft(sourceLang)).then(openPaywallOnRefusal));
    }
  };
}
