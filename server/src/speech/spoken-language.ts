import { canTranscribeLanguage } from "@lehja/contract";

import { MIN_DETECTION_CONFIDENCE } from "../detection/language-detector";
import { ApiError } from "../http/api-error";
import type { Transcription } from "../inference/transcriber";
import { findLanguageTag } from "./whisper-languages";

/** The languages of a group differ more in writing than in everyday speech. */
const CONFUSABLE_LANGUAGE_GROUPS = [
  ["hi", "ur"],
  ["zh-Hans", "zh-Hant"],
  ["id", "ms"],
  ["bs", "hr", "sr"],
];
const MAX_CANDIDATE_COUNT = 3;

type Guess = { tag: string; probability: number };

function getConfusableTags(tag: string): string[] {
  return CONFUSABLE_LANGUAGE_GROUPS.find((group) => group.includes(tag)) ?? [tag];
}

/** Returns the first of `preferredTags` that sounds like `heardTag`, or else `heardTag`. */
export function choosePreferredLanguage(heardTag: string, preferredTags: string[]): string {
  return preferredTags.find((tag) => getConfusableTags(heardTag).includes(tag)) ?? heardTag;
}

/** Returns the recogniser's guesses at the language, most probable first. */
function listGuesses({ language, language_probabilities: probabilities }: Transcription): Guess[] {
  // Without probabilities, the reported language is the only guess.
  return Object.entries(probabilities ?? { [language ?? ""]: 1 })
    .flatMap(([codeOrName, probability]) => {
      const tag = findLanguageTag(codeOrName);
      return tag === undefined ? [] : [{ tag, probability }];
    })
    .sort((a, b) => b.probability - a.probability);
}

/** Hindi at 0.5 and Urdu at 0.4 is a confident answer, so a group's probabilities add up. */
function getConfidence(heardTag: string, guesses: Guess[]): number {
  return guesses
    .filter(({ tag }) => getConfusableTags(heardTag).includes(tag))
    .reduce((sum, { probability }) => sum + probability, 0);
}

/** Returns the tag of the language that the recogniser detected, or throws `language_uncertain`. */
export function getHeardLanguage(transcription: Transcription, preferredTags: string[]): string {
  const guesses = listGuesses(transcription);
  const heardTag = guesses[0]?.tag;
  if (heardTag !== undefined && getConfidence(heardTag, guesses) >= MIN_DETECTION_CONFIDENCE) {
    return heardTag;
  }
  const candidates = new Set([
    ...guesses.map(({ tag }) => choosePreferredLanguage(tag, preferredTags)),
    ...preferredTags.filter(canTranscribeLanguage),
  ]);
  throw new ApiError(
    "language_uncertain",
    `no supported language reaches confidence ${MIN_DETECTION_CONFIDENCE}`,
    { candidates: [...candidates].slice(0, MAX_CANDIDATE_COUNT) },
  );
}
