import {
  normalizeSignInCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from "@lehja/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { ScreenFooter, ScreenScrollView } from "@/src/lib/components/screen-scroll-view";
import { TextField } from "@/src/lib/components/text-field";
import { useServices } from "@/src/lib/contexts/services";
import { useAsyncAction } from "@/src/lib/hooks/use-async-action";
import { useAppDispatch } from "@/src/lib/hooks/use-store";
import { signIn } from "@/src/lib/store/account-thunks";

import { ResendButton } from "./resend-button";
import { getSignInMessage } from "./sign-in-message";

type Props = { email: string; onChangeEmail: () => void };

export function CodeForm({ email, onChangeEmail }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const { isRunning, failure, runAction } = useAsyncAction("sign in");
  const [code, setCode] = useState("");
  const [sentAt, setSentAt] = useState(() => Date.now());

  function submitCode(digits: string): void {
    runAction(() => dispatch(signIn(email, digits)));
  }

  // The field has no maxLength, which would cut a pasted "123 456" before it is normalised.
  function handleChangeText(text: string): void {
    const digits = normalizeSignInCode(text).slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) {
      submitCode(digits);
    }
  }

  async function resendCode(): Promise<void> {
    await api.requestCode(email);
    setCode("");
    setSentAt(Date.now());
  }

  return (
    <>
      <ScreenScrollView>
        <AppText color="textSecondary">
          {t("signIn.codePrompt", { email, minutes: SIGN_IN_CODE_TTL_MINUTES })}
        </AppText>
        <TextField
          autoFocus
          label={t("signIn.codeLabel")}
          error={getSignInMessage(failure, t)}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={handleChangeText}
          style={styles.code}
        />
        <ResendButton sentAt={sentAt} onPress={() => runAction(resendCode)} />
        <Button variant="text" label={t("signIn.changeEmail")} onPress={onChangeEmail} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t("signIn.title")}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          isBusy={isRunning}
          onPress={() => submitCode(code)}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 26, letterSpacing: 8, textAlign: "center" } });
