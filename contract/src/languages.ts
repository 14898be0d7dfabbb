import { z } from "zod";

import { LANGUAGES, type Language, type Script } from "./language-table";

/** The `sourceLang` value that asks the server to detect the language. */
export const DETECT = "detect";

const ROMANISED_SUFFIX = "-Latn";
const RIGHT_TO_LEFT_SCRIPTS: readonly Script[] = ["Arab", "Hebr", "Thaa"];

const languagesByTag = new Map(LANGUAGES.map((language) => [language.tag, language]));

/** Returns true for a tag such as `hi-Latn`: a language typed in Latin letters instead of its own script. */
export function isRomanised(tag: string): boolean {
  return tag.endsWith(ROMANISED_SUFFIX);
}

/** Returns the tag of the language in its own script: `hi` for both `hi` and `hi-Latn`. */
export function getBaseTag(tag: string): string {
  return isRomanised(tag) ? tag.slice(0, -ROMANISED_SUFFIX.length) : tag;
}

export function getRomanisedTag(tag: string): string {
  return getBaseTag(tag) + ROMANISED_SUFFIX;
}

export function findLanguage(tag: string): Language | undefined {
  return languagesByTag.get(getBaseTag(tag));
}

/** Returns the language of a validated `tag`. */
export function getLanguage(tag: string): Language {
  const language = findLanguage(tag);
  if (!language) {
    throw new Error(`language tag "${tag}" is not in LANGUAGES`);
  }
  return language;
}

/** Returns the script that text tagged `tag` is written in. */
export function getScript(tag: string): Script {
  return isRomanised(tag) ? "Latn" : getLanguage(tag).script;
}

export function isRightToLeft(tag: string): boolean {
  return RIGHT_TO_LEFT_SCRIPTS.includes(getScript(tag));
}

const tags = LANGUAGES.map(({ tag }) => tag);
const romanisedTags = LANGUAGES.filter(({ script }) => script !== "Latn").map(({ tag }) =>
  getRomanisedTag(tag),
);
const error = "expected a supported language tag";

/** A language in its own script. Targets and home languages use it. */
export const languageTagSchema = z.enum(tags, { error });

/** The language of a source text, which may be romanised. */
export const textLanguageSchema = z.enum([...tags, ...romanisedTags], { error });

export const sourceLanguageSchema = z.enum([DETECT, ...tags, ...romanisedTags], { error });

export const homeLanguageSchema = languageTagSchema.default("en");
