import { LANGUAGES, type Script } from "@lehja/contract";

/** The Unicode scripts of the ISO 15924 codes that are not Unicode scripts themselves. */
const UNICODE_SCRIPTS: Partial<Record<Script, string[]>> = {
  Hans: ["Hani"],
  Hant: ["Hani"],
  Jpan: ["Hani", "Hira", "Kana"],
  Kore: ["Hang"],
};

/** A run of Latin letters, or a run of other letters. */
const WORD_PATTERN =
  /\p{sc=Latn}(?:['’]?[\p{sc=Latn}\p{M}\p{Lm}])*|(?:[^\P{L}\p{sc=Latn}]\p{M}*)+/gu;
/** Web addresses, email addresses and unit symbols, which are the same in every language. */
const NEUTRAL_PATTERN =
  /(?:https?:\/\/|www\.)[!-~]+|(?<![\w.+-])[\w.+-]+@[\w.-]+|(?<=\d ?)(?:[µμmk]?[glm]|mcg)(?![\p{L}'’])/gu;

function createScriptPattern(script: Script): RegExp {
  const classes = (UNICODE_SCRIPTS[script] ?? [script]).map((name) => `\\p{sc=${name}}`);
  return new RegExp(`[${classes.join("")}]`, "u");
}

const SCRIPTS = [...new Set(LANGUAGES.map(({ script }) => script))];
const scriptPatterns = new Map(SCRIPTS.map((script) => [script, createScriptPattern(script)]));

/** Returns the words of `text`. In a script without spaces, a word is a whole run of letters. */
export function splitWords(text: string): string[] {
  return text.replace(NEUTRAL_PATTERN, " ").match(WORD_PATTERN) ?? [];
}

export function isInScript(word: string, script: Script): boolean {
  return scriptPatterns.get(script)?.test(word) ?? false;
}

/** Returns the script of more than half of `words`. For Chinese characters that is `Hant`. */
export function findMainScript(words: string[]): Script | undefined {
  return SCRIPTS.find(
    (script) => words.filter((word) => isInScript(word, script)).length > words.length / 2,
  );
}
