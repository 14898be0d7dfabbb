import { getBaseTag, getLanguage } from "@lehja/contract";

import { hasPhrases, PHRASE_LANGUAGES } from "@/src/lib/data/emergency/phrase-catalog";

import type { LanguagePair } from "./languages";

/** Translate starts with one of these targets, so they do not indicate where the user is. */
const INITIAL_TARGET_TAGS = ["en", "hi"];

type PairInputs = {
  /** The pair that the user picked for the emergency phrases. */
  savedPair: LanguagePair | null;
  homeLang: string;
  /** The pair of the Translate tab. */
  textPair: LanguagePair;
  /** The language of the country that the phone is in. */
  localLang?: string;
};

/** Returns `homeLang` if it has phrases, else an Indian language in the same script, else English. */
function getSourceLanguage(homeLang: string): string {
  if (hasPhrases(homeLang)) {
    return homeLang;
  }
  const home = getLanguage(homeLang);
  const substitute = PHRASE_LANGUAGES.find(
    ({ isIndian, script }) => home.isIndian && isIndian && script === home.script,
  );
  return substitute?.tag ?? "en";
}

/** Returns two different languages that both have emergency phrases. */
export function getEmergencyPair({
  savedPair,
  homeLang,
  textPair,
  localLang,
}: PairInputs): LanguagePair {
  if (savedPair && hasPhrases(savedPair.sourceLang) && hasPhrases(savedPair.targetLang)) {
    return savedPair;
  }
  const sourceLang = getSourceLanguage(homeLang);
  const textTags = [textPair.targetLang, getBaseTag(textPair.sourceLang)];
  const pickedTags = textTags.filter((tag) => !INITIAL_TARGET_TAGS.includes(tag));
  const targetLang = [...pickedTags, localLang, ...textTags].find(
    (tag) => tag !== undefined && tag !== sourceLang && hasPhrases(tag),
  );
  return { sourceLang, targetLang: targetLang ?? (sourceLang === "en" ? "hi" : "en") };
}
