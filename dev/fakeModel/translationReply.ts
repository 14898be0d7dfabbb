import { getScript, type Mode, type SpeakerGender } from "@lehja/contract";

import type { PromptLanguage } from "../../server/src/inference/prompt-language";
import { createPlaceholder } from "./placeholder";
import { translateWithSamples } from "./samples";
import explanations from "./samples/explanations.json";

type Languages = { targetLanguage: PromptLanguage; homeLanguage: PromptLanguage };
type TranslationData = Languages & { text: string; situation: Mode; speakerGender?: SpeakerGender };
type ExplanationData = Languages & { sourceText: string; targetText: string };

const NON_ASCII_LETTER = /[^\P{L}A-Za-z]/u;

/** Guesses English for ASCII text that is to be translated into another language. */
function guessLanguage(text: string, targetLang: string): string {
  return targetLang === "en" || NON_ASCII_LETTER.test(text) ? "und" : "en";
}

export function createTranslationReply(data: unknown): object {
  const { text, situation, speakerGender, targetLanguage, homeLanguage } = data as TranslationData;
  const targetLang = targetLanguage.tag;
  const sample = translateWithSamples({ text, targetLang, mode: situation, speakerGender });
  return {
    detectedLang: sample.sourceLang ?? guessLanguage(text, targetLang),
    confidence: 0.9,
    targetText: sample.targetText,
    pronunciation: sample.pronunciationByScript[getScript(homeLanguage.tag)] ?? "",
    flags: [],
  };
}

export function createExplanationReply(data: unknown): object {
  const { sourceText, targetText, targetLanguage, homeLanguage } = data as ExplanationData;
  const homeLang = homeLanguage.tag;
  const sample = explanations.find(
    (explanation) => explanation.targetText === targetText && explanation.homeLang === homeLang,
  );
  return (
    sample ?? {
      rationale: createPlaceholder("A real model explains the wording here.", homeLang),
      alternatives: [
        { text: createPlaceholder(sourceText, targetLanguage.tag), register: "SAMPLE" },
      ],
      culturalNotes: [createPlaceholder("A real model adds notes here.", homeLang)],
    }
  );
}
