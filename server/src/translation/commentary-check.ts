import { getLanguage } from "@lehja/contract";

import type { TextPair } from "../safety/text-pair";

const MARKUP = /```|<\/?think>/i;
const ENGLISH_PREAMBLE = /\bhere(['’]s| is) (the|your) (\w+ )?translation\b/i;
const ENGLISH_ACKNOWLEDGEMENT = /^(sure|certainly|of course)[,.!]/i;

/** Text before the first colon, unless the colon belongs to a time or a URL. */
const LEADING_LABEL = /^([^:：\n]{1,100})(?:：|:(?![0-9/]))/;
const COLONS = /[:：]/g;

/** The stem of "translation" in the languages that models most often introduce one in. */
// prettier-ignore
const TRANSLATION_STEMS = [
  "translat", "tradu", "übersetz", "vertal", "översätt", "oversæt", "oversett", "käännö", "tłumacz",
  "překlad", "preklad", "prijevod", "prevod", "fordítás", "çeviri", "terjemah", "bản dịch", "tafsiri",
  "перевод", "переклад", "превод", "μετάφρασ", "תרגום", "ترجم", "अनुवाद", "भाषांतर", "অনুবাদ", "ਅਨੁਵਾਦ",
  "અનુવાદ", "ଅନୁବାଦ", "மொழிபெயர்", "అనువాద", "ಅನುವಾದ", "വിവർത്തന", "പരിഭാഷ", "පරිවර්තන", "แปล", "翻译",
  "翻譯", "翻訳", "번역",
];

/** Returns true for an added label that names the translation or its language, such as "In Hindi:". */
function hasAddedLabel({ sourceText, targetText, targetLang }: TextPair): boolean {
  const label = LEADING_LABEL.exec(targetText)?.[1]?.toLowerCase();
  if (label === undefined || targetText.split(COLONS).length <= sourceText.split(COLONS).length) {
    return false;
  }
  const { englishName, nativeName } = getLanguage(targetLang);
  return [...TRANSLATION_STEMS, englishName, nativeName].some((word) =>
    label.includes(word.toLowerCase()),
  );
}

/** Returns true if the translation has a preamble, a code fence or reasoning that the source lacks. */
export function hasCommentary(pair: TextPair): boolean {
  const isAdded = (pattern: RegExp): boolean =>
    pattern.test(pair.targetText) && !pattern.test(pair.sourceText);
  return (
    isAdded(MARKUP) ||
    isAdded(ENGLISH_PREAMBLE) ||
    (pair.targetLang !== "en" && isAdded(ENGLISH_ACKNOWLEDGEMENT)) ||
    hasAddedLabel(pair)
  );
}
