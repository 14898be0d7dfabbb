import { getLanguage, TRANSCRIPTION_LANGUAGES } from "@lehja/contract";

type WhisperLanguage = { tag: string; code: string; name: string };

/**
 * The first matching row applies. The explicit rows are those where Whisper's code is not the tag,
 * or its name is not the English name in lower case.
 */
const WHISPER_LANGUAGES: readonly WhisperLanguage[] = [
  { tag: "fil", code: "tl", name: "tagalog" },
  { tag: "jv", code: "jw", name: "javanese" },
  { tag: "mi", code: "mi", name: "maori" },
  { tag: "my", code: "my", name: "myanmar" },
  { tag: "nb", code: "no", name: "norwegian" },
  { tag: "nb", code: "nn", name: "nynorsk" },
  { tag: "zh-Hans", code: "zh", name: "chinese" },
  { tag: "zh-Hant", code: "zh", name: "chinese" },
  ...TRANSCRIPTION_LANGUAGES.map((tag) => ({
    tag,
    code: tag,
    name: getLanguage(tag).englishName.toLowerCase(),
  })),
];

/** Returns Whisper's code for `tag`, or undefined if Whisper lacks the language. */
export function findWhisperCode(tag: string): string | undefined {
  return WHISPER_LANGUAGES.find((language) => language.tag === tag)?.code;
}

/** Returns the tag for one of Whisper's codes or names, or undefined if the app lacks the language. */
export function findLanguageTag(codeOrName: string): string | undefined {
  return WHISPER_LANGUAGES.find(({ code, name }) => [code, name].includes(codeOrName))?.tag;
}
