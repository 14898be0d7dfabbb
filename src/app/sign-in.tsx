import { useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CodeForm } from "@/src/lib/components/account/code-form";
import { EmailForm } from "@/src/lib/components/account/email-form";
import { ScreenContainer } from "@/src/lib/components/screen-container";
import { ScreenHeader } from "@/src/lib/components/screen-header";
import { useAppSelector } from "@/src/lib/hooks/use-store";
import { closeScreen } from "@/src/lib/navigation";
import { selectIsSignedIn } from "@/src/lib/store/account";

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const previousEmail = useAppSelector((state) => state.account.user?.email ?? "");
  const [{ email, isCodeSent }, setStep] = useState({ email: previousEmail, isCodeSent: false });

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) {
        closeScreen();
      }
    }, [isSignedIn]),
  );

  return (
    <ScreenContainer>
      <ScreenHeader title={t("signIn.title")} onBack={closeScreen} />
      {isCodeSent ? (
        <CodeForm email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
      ) : (
        <EmailForm
          initialEmail={email}
          onCodeSent={(sentEmail) => setStep({ email: sentEmail, isCodeSent: true })}
        />
      )}
    </ScreenContainer>
  );
}
