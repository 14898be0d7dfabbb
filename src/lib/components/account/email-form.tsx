import { emailSchema } from "@lehja/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { ScreenFooter, ScreenScrollView } from "@/src/lib/components/screen-scroll-view";
import { TextField } from "@/src/lib/components/text-field";
import { useServices } from "@/src/lib/contexts/services";
import { useAsyncAction } from "@/src/lib/hooks/use-async-action";

import { getSignInMessage } from "./sign-in-message";

type Props = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailForm({ initialEmail, onCodeSent }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const { isRunning, failure, runAction } = useAsyncAction("request code");
  const [text, setText] = useState(initialEmail);
  const [isInvalid, setIsInvalid] = useState(false);

  function sendCode(): void {
    const email = emailSchema.safeParse(text).data;
    setIsInvalid(email === undefined);
    if (email !== undefined) {
      runAction(() => api.requestCode(email).then(() => onCodeSent(email)));
    }
  }

  return (
    <>
      <ScreenScrollView>
        <AppText color="textSecondary">{t("signIn.emailPrompt")}</AppText>
        <TextField
          autoFocus
          label={t("signIn.emailLabel")}
          error={isInvalid ? t("signIn.invalidEmail") : getSignInMessage(failure, t)}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          value={text}
          onChangeText={setText}
          onSubmitEditing={sendCode}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t("signIn.sendCode")} isBusy={isRunning} onPress={sendCode} />
      </ScreenFooter>
    </>
  );
}
