import { Keyboard } from "react-native";

import { runInBackground } from "@/src/lib/log";
import { openPaywall, openPaywallOnRefusal } from "@/src/lib/navigation";
import { selectRemainingCount } from "@/src/lib/store/account";
import { translateDraft } from "@/src/lib/store/translation-thunks";

import { useAppDispatch, useAppSelector } from "./use-store";

/** Returns a function that translates the draft, or opens the paywall if the plan does not allow it. */
export function useTranslateDraft(): (sourceLang?: string) => void {
  const dispatch = useAppDispatch();
  const isQuotaSpent = useAppSelector((state) => selectRemainingCount(state) === 0);

  return (sourceLang) => {
    Keyboard.dismiss();
    if (isQuotaSpent) {
      openPaywall("quota");
    } else {
      runInBackground("translate", dispatch(translateDraft(sourceLang)).then(openPaywallOnRefusal));
    }
  };
}
