import { canTranscribeLanguage, LANGUAGES } from "@lehja/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Failure } from "@/src/lib/api/request-error";
import { LanguageSheet } from "@/src/lib/components/languages/language-sheet";
import { Notice } from "@/src/lib/components/notice";
import { useFailureMessage } from "@/src/lib/hooks/use-failure-message";
import { useLanguageName } from "@/src/lib/hooks/use-language-name";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { useRunTurn } from "@/src/lib/hooks/use-voice-turn";
import { pairChanged, setPairLanguage, type LanguagePair } from "@/src/lib/store/languages";
import { cancelTurn, retryTurn } from "@/src/lib/store/voice-thunks";

const SPOKEN_LANGUAGES = LANGUAGES.filter(({ tag }) => canTranscribeLanguage(tag));

type Side = keyof LanguagePair;

/** Offers other languages when the spoken one is uncertain, or is already the target. */
export function LanguageFailure({ failure }: { failure: Failure }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getName = useLanguageName();
  const runTurn = useRunTurn();
  const title = useFailureMessage()(failure);
  const pair = useAppSelector((state) => state.languages.text);
  const transcript = useAppSelector((state) => state.voice.transcript);
  const [openSide, setOpenSide] = useState<Side | null>(null);

  function pickLanguage(side: Side, tag: string): void {
    dispatch(pairChanged({ name: "text", pair: setPairLanguage(pair, side, tag) }));
    // A transcript serves any target, but another source needs a new recording.
    if (side === "targetLang" && transcript) {
      runTurn(retryTurn(transcript));
    } else {
      dispatch(cancelTurn());
    }
  }

  if (transcript && transcript.detectedLang !== pair.targetLang) {
    // The user has since picked another target in the language bar.
    return (
      <Notice
        icon="translate"
        message={t("voice.failures.targetChanged", { language: getName(pair.targetLang) })}
        actions={[{ label: t("translate.submit"), onPress: () => runTurn(retryTurn(transcript)) }]}
      />
    );
  }

  const firstActions = transcript
    ? [{ label: t("voice.pickTarget"), onPress: () => setOpenSide("targetLang") }]
    : (failure.candidates ?? []).map((tag) => ({
        label: getName(tag),
        onPress: () => pickLanguage("sourceLang", tag),
      }));
  return (
    <>
      <Notice
        icon="translate"
        title={title}
        message={t(transcript ? "voice.failures.sameLanguage" : "voice.failures.uncertainLanguage")}
        actions={[
          ...firstActions,
          { label: t("voice.pickSource"), onPress: () => setOpenSide("sourceLang") },
        ]}
      />
      {openSide && (
        <LanguageSheet
          title={t(`languages.${openSide}`)}
          languages={openSide === "sourceLang" ? SPOKEN_LANGUAGES : LANGUAGES}
          onSelect={(tag) => pickLanguage(openSide, tag)}
          onClose={() => setOpenSide(null)}
        />
      )}
    </>
  );
}
