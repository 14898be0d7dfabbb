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
/** At this share of common words, the classifiers are not asked. */
const DECISIVE_WORD_SHARE = 0.65;
/** At this probability from fastText, CLD3 is not asked: it takes four times as long. */
const DECISIVE_PROBABILITY = 0.95;
const DOUBT_FACTOR = 0.5;
const ASCII_OR_DEVANAGARI_PATTERN = /^[a-z'\p{sc=Deva}]+$/u;

/** Languages that the classifiers lack, or mostly take for a larger one in the same script. */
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
function chooseLeader(leaders: string[], homeLang: string): string | undefined {
  const hasDefault = leaders.length === 1 || leaders.every((tag) => getLanguage(tag).isIndian);
  return leaders.find((tag) => isHinted(tag, homeLang)) ?? (hasDefault ? leaders[0] : undefined);
}

/** Returns true where the classifiers are known to name `tag` with confidence and be wrong. */
function isDoubtful(
  tag: string,
  { words, homeLang }: Sample,
  wordCounts: Map<string, number>,
): boolean {
  const wordCount = wordCounts.get(tag) ?? 0;
  // The classifiers cannot vote for most romanised languages, so a tie with one is enough.
  const hasRival = [...wordCounts].some(
    ([otherTag, count]) =>
      count > wordCount || (count === wordCount && isRomanised(otherTag) && !isRomanised(tag)),
  );
  if (hasRival) {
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
  // Romanised Tamil passes for Finnish, and Bodo for Hindi, without any of their common words.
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
  const leaders = [...wordCounts.keys()].filter((tag) => wordCounts.get(tag) === maxWordCount);
  const leader = chooseLeader(leaders, homeLang);
  if (leader && maxWordCount / words.length >= DECISIVE_WORD_SHARE) {
    return new Map([[leader, maxWordCount / words.length]]);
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
    const wordScore = hasWordVote && leaders.includes(tag) ? WEIGHTS.commonWords : 0;
    const homeScore = isHinted(tag, homeLang) ? WEIGHTS.homeLanguage : 0;
    const score = Math.min(1, classifierScore + wordScore + homeScore);
    return isDoubtful(tag, sample, wordCounts) ? score * DOUBT_FACTOR : score;
  }

  const tags = [...fastTextScores.keys(), ...cld3Scores.keys(), ...leaders, homeLang];
  return new Map(
    tags.filter((tag) => isDetectable(tag, script)).map((tag) => [tag, getScore(tag)]),
  );
}
