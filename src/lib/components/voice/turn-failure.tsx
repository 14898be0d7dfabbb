import * as Linking from "expo-linking";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isPlanRefusal } from "@/src/lib/api/request-error";
import { Notice } from "@/src/lib/components/notice";
import { useFailureMessage } from "@/src/lib/hooks/use-failure-message";
import { useLanguageName } from "@/src/lib/hooks/use-language-name";
import { useAppSelector } from "@/src/lib/hooks/use-store";
import { useRunTurn } from "@/src/lib/hooks/use-voice-turn";
import { runInBackground } from "@/src/lib/log";
import { selectIsPro } from "@/src/lib/store/account";
import type { VoiceFailure } from "@/src/lib/store/voice";
import { retryTurn } from "@/src/lib/store/voice-thunks";

import { LanguageFailure } from "./language-failure";

/** Says why a turn has no translation, and offers the next step. */
export function TurnFailure({ failure }: { failure: VoiceFailure }): ReactElement {
  const { t } = useTranslation();
  const getName = useLanguageName();
  const getMessage = useFailureMessage();
  const runTurn = useRunTurn();
  const isPro = useAppSelector(selectIsPro);
  const sourceLang = useAppSelector((state) => state.languages.text.sourceLang);
  const transcript = useAppSelector((state) => state.voice.transcript);

  const typeAction = { label: t("voice.typeInstead"), onPress: () => router.navigate("/") };
  const settingsAction = {
    label: t("actions.openSettings"),
    onPress: () => runInBackground("open settings", Linking.openSettings()),
  };
  const retryActions = transcript
    ? [{ label: t("actions.retry"), onPress: () => runTurn(retryTurn(transcript)) }]
    : [];

  if (failure.code === "service_unavailable" && !transcript) {
    // Typed text does not need the recogniser, so it may still work.
    return (
      <Notice tone="danger" message={t("voice.failures.unavailable")} actions={[typeAction]} />
    );
  }
  if (isPro && isPlanRefusal(failure.code)) {
    return <Notice message={t("paywall.unlocked")} actions={retryActions} />;
  }
  switch (failure.code) {
    case "permission_denied":
      return (
        <Notice
          icon="microphone-off"
          title={t("voice.failures.permissionTitle")}
          message={t("voice.failures.permission")}
          actions={[typeAction, settingsAction]}
        />
      );
    case "language_unsupported":
      return (
        <Notice
          icon="microphone-off"
          message={t("voice.failures.unsupportedLanguage", { language: getName(sourceLang) })}
          actions={[typeAction]}
        />
      );
    case "no_speech":
      return (
        <Notice
          icon="ear-hearing"
          title={t("voice.failures.noSpeechTitle")}
          message={t("voice.failures.noSpeech")}
        />
      );
    case "interrupted":
      return <Notice message={t("voice.failures.interrupted")} actions={retryActions} />;
    case "recording_failed":
    case "unsupported_media":
      return (
        <Notice tone="danger" message={t("voice.failures.recording")} actions={[typeAction]} />
      );
    case "language_uncertain":
    case "same_language":
      return <LanguageFailure failure={failure} />;
    default:
      return <Notice tone="danger" message={getMessage(failure)} actions={retryActions} />;
  }
}
