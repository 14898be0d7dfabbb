import { getLanguage, getScript, LANGUAGES } from "@lehja/contract";

/** A language as prompts name it. A model may not know a bare tag, or which script is meant. */
export type PromptLanguage = { tag: string; name: string; script: string };

const displayNames = new Intl.DisplayNames("en", { type: "script" });
const scriptNames = new Map(LANGUAGES.map(({ script }) => [script, displayNames.of(script)]));

export function describeLanguage(tag: string): PromptLanguage {
  const script = getScript(tag);
  return { tag, name: getLanguage(tag).englishName, script: scriptNames.get(script) ?? script };
}
