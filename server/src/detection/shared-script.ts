import {
  findLanguage,
  getBaseTag,
  getLanguage,
  getScript,
  isRomanised,
  type Script,
} from "@lehja/contract";

import type { Classifiers, Scores } from "./classifiers";
import { countWordsByLanguage } from "./common-words";

/** The weight of each vote. No single vote reaches MIN_DETECTION_CONFIDENCE. */
const WEIGHTS = { fastText: 0.5, cld3: 0.35, commonWords: 0.15, homeLanguage: 0.2 };
/** At this share of common words, the classifiers are skipped. */
const DECISIVE_WORD_SHARE = 0.65;
/** At this probability from fastText, CLD3 is skipped: it takes four times as long. */
const DECISIVE_PROBABILITY = 0.95;
const UNRELIABLE_SCORE_FACTOR = 0.5;
const ASCII_OR_DEVANAGARI_PATTERN = /^[a-z'\p{sc=Deva}]+$/u;

/** Languages that the classifiers lack, or mostly misclassify as a larger one in the same script. */
const POORLY_CLASSIFIED_TAGS = ["bho", "brx", "doi", "dz", "kok", "ks", "mai", "sa", "ti"];

/** Both classifiers often report the key for a text in the value's language. */
const CONFUSED_TAGS: Record<string, string> = { da: "nb", id: "ms" };

type Sample = { words: string[]; script: Script; homeLang: string };

function isDetectable(tag: string, script: Script): boolean {
  const language = findLanguage(tag);
  return !!language && getScript(tag) === script && (language.isIndian || !isRomanised(tag));
}

/** English is the default home language, so it says nothing about a text. */
function isHinted(tag: string, homeLang: string): boolean {
  return homeLang !== "en" && getBaseTag(tag) === homeLang;
}

/** Breaks a tie by the home language or, among Indian languages, by the order of the word lists. */
function chooseTopTag(topTags: string[], homeLang: string): string | undefined {
  const hasDefault = topTags.length === 1 || topTags.every((tag) => getLanguage(tag).isIndian);
  return topTags.find((tag) => isHinted(tag, homeLang)) ?? (hasDefault ? topTags[0] : undefined);
}

/** Returns true where the classifiers are known to name `tag` with confidence and be wrong. */
function isUnreliableTag(
  tag: string,
  { words, homeLang }: Sample,
  wordCounts: Map<string, number>,
): boolean {
  const wordCount = wordCounts.get(tag) ?? 0;
  // The classifiers cannot vote for most romanised languages, so a tie with one is enough.
  const hasConflictingCount = [...wordCounts].some(
    ([otherTag, count]) =>
      count > wordCount || (count === wordCount && isRomanised(otherTag) && !isRomanised(tag)),
  );
  if (hasConflictingCount) {
    return true;
  }
  if (isHinted(tag, homeLang) && !isRomanised(tag)) {
    return false;
  }
  if (tag === "en") {
    // fastText falls back on English for names and for languages that it lacks.
    return wordCount <= Math.max(1, words.length / 3);
  }
  const confusedTag = CONFUSED_TAGS[tag];
  if (confusedTag) {
    return wordCount === (wordCounts.get(confusedTag) ?? 0);
  }
  // Romanised Tamil is misclassified as Finnish, and Bodo as Hindi, without any of their common words.
  return wordCount === 0 && words.every((word) => ASCII_OR_DEVANAGARI_PATTERN.test(word));
}

/** Scores the languages of a sample whose script several languages share. */
export function scoreSharedScript(
  sample: Sample,
  { classifyWithFastText, classifyWithCld3 }: Classifiers,
): Scores {
  const { words, script, homeLang } = sample;
  const wordCounts = countWordsByLanguage(words);
  const maxWordCount = Math.max(...wordCounts.values());
  const topTags = [...wordCounts.keys()].filter((tag) => wordCounts.get(tag) === maxWordCount);
  const topTag = chooseTopTag(topTags, homeLang);
  if (topTag && maxWordCount / words.length >= DECISIVE_WORD_SHARE) {
    return new Map([[topTag, maxWordCount / words.length]]);
  }

  const text = words.join(" ");
  const fastTextScores = classifyWithFastText(text);
  const isDecided = Math.max(...fastTextScores.values()) >= DECISIVE_PROBABILITY;
  const cld3Scores = isDecided ? fastTextScores : classifyWithCld3(text);

  // One short word such as "par" or "di" is often a coincidence in plain ASCII.
  const hasWordVote = maxWordCount > 1 || /[^ -~]/.test(text);

  function getScore(tag: string): number {
    const classifierScore =
      tag === homeLang && POORLY_CLASSIFIED_TAGS.includes(tag)
        ? WEIGHTS.fastText + WEIGHTS.cld3
        : WEIGHTS.fastText * (fastTextScores.get(tag) ?? 0) +
          WEIGHTS.cld3 * (cld3Scores.get(tag) ?? 0);
    const wordScore = hasWordVote && topTags.includes(tag) ? WEIGHTS.commonWords : 0;
    const homeScore = isHinted(tag, homeLang) ? WEIGHTS.homeLanguage : 0;
    const score = Math.min(1, classifierScore + wordScore + homeScore);
    return isUnreliableTag(tag, sample, wordCounts) ? score * UNRELIABLE_SCORE_FACTOR : score;
  }

  const tags = [...fastTextScores.keys(), ...cld3Scores.keys(), ...topTags, homeLang];
  return new Map(
    tags.filter((tag) => isDetectable(tag, script)).map((tag) => [tag, getScore(tag)]),
  );
}
