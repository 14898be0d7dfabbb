import { canTranscribeLanguage } from "@lehja/contract";

import { MIN_DETECTION_CONFIDENCE } from "../detection/language-detector";
import { ApiError } from "../http/api-error";
import type { Transcription } from "../inference/transcriber";
import { getSum } from "../statistics";
import { findLanguageTag } from "./whisper-languages";

/** The languages of a group differ more in writing than in everyday speech. */
const CONFUSABLE_LANGUAGE_GROUPS = [
  ["hi", "ur"],
  ["zh-Hans", "zh-Hant"],
  ["id", "ms"],
  ["bs", "hr", "sr"],
];
const MAX_CANDIDATE_COUNT = 3;

type Prediction = { tag: string; probability: number };

function getConfusableTags(tag: string): string[] {
  return CONFUSABLE_LANGUAGE_GROUPS.find((group) => group.includes(tag)) ?? [tag];
}

/** Returns the first of `preferredTags` that sounds like `detectedTag`, or else `detectedTag`. */
export function choosePreferredLanguage(detectedTag: string, preferredTags: string[]): string {
  return preferredTags.find((tag) => getConfusableTags(detectedTag).includes(tag)) ?? detectedTag;
}

/** Returns the recogniser's language predictions, most probable first. */
function listPredictions({
  language,
  language_probabilities: probabilities,
}: Transcription): Prediction[] {
  // Without probabilities, the reported language is the only prediction.
  return Object.entries(probabilities ?? { [language ?? ""]: 1 })
    .flatMap(([codeOrName, probability]) => {
      const tag = findLanguageTag(codeOrName);
      return tag === undefined ? [] : [{ tag, probability }];
    })
    .sort((a, b) => b.probability - a.probability);
}

/** Hindi at 0.5 and Urdu at 0.4 is a confident answer, so a group's probabilities add up. */
function getConfidence(detectedTag: string, predictions: Prediction[]): number {
  const group = predictions.filter(({ tag }) => getConfusableTags(detectedTag).includes(tag));
  return getSum(group.map(({ probability }) => probability));
}

/** Returns the tag of the language that the recogniser detected, or throws `language_uncertain`. */
export function getDetectedLanguage(transcription: Transcription, preferredTags: string[]): string {
  const predictions = listPredictions(transcription);
  const detectedTag = predictions[0]?.tag;
  if (
    detectedTag !== undefined &&
    getConfidence(detectedTag, predictions) >= MIN_DETECTION_CONFIDENCE
  ) {
    return detectedTag;
  }
  const candidates = new Set([
    ...predictions.map(({ tag }) => choosePreferredLanguage(tag, preferredTags)),
    ...preferredTags.filter(canTranscribeLanguage),
  ]);
  throw new ApiError(
    "language_uncertain",
    `no supported language reaches confidence ${MIN_DETECTION_CONFIDENCE}`,
    { candidates: [...candidates].slice(0, MAX_CANDIDATE_COUNT) },
  );
}
