import type { Scores } from "./classifiers";
import { countWordsByLanguage } from "./common-words";
import { countHanVariants, isChineseCharacter, isCommonKanji } from "./han-variants";

const KANA_PATTERN = /[\p{sc=Hira}\p{sc=Kana}]/u;
/** Japanese longer than this has kana. */
const MAX_KANJI_ONLY_LENGTH = 10;
const MIN_CANTONESE_SHARE = 0.05;

function getChineseTag(characters: string[], homeLang: string): string {
  const cantoneseCount = countWordsByLanguage(characters).get("yue") ?? 0;
  if (cantoneseCount / characters.length >= MIN_CANTONESE_SHARE) {
    return "yue";
  }
  const counts = countHanVariants(characters.join(""));
  if (counts.Hans === counts.Hant) {
    return homeLang === "zh-Hant" || homeLang === "yue" ? "zh-Hant" : "zh-Hans";
  }
  return counts.Hans > counts.Hant ? "zh-Hans" : "zh-Hant";
}

/** Scores the languages of `text`, which is in Chinese characters or kana. */
export function scoreHanText(text: string, homeLang: string): Scores {
  if (KANA_PATTERN.test(text)) {
    return new Map([["ja", 1]]);
  }
  const characters = [...text];
  const chineseTag = getChineseTag(characters, homeLang);
  if (characters.length > MAX_KANJI_ONLY_LENGTH || !characters.every(isCommonKanji)) {
    return new Map([[chineseTag, 1]]);
  }
  if (!characters.every(isChineseCharacter)) {
    return new Map([["ja", 1]]);
  }
  // A sign such as 出口 is both Chinese and Japanese.
  return new Map([
    [chineseTag, 0.5],
    ["ja", 0.5],
  ]);
}
