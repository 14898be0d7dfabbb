import { ALLERGENS, type Mode } from "@lehja/contract";

import { STYLE_GUIDES, TRANSLATION_RULES } from "./style-guides";

const CORRECTIONS_FIELD = `- corrections (optional): what was wrong with your previous reply to this request. Fix each one.`;

const TRANSLATION_FORMAT = `The user message is JSON:
- text: what to translate.
- sourceLanguage: its language, or null if you must identify it.
- targetLanguage: the language and script to translate into.
- homeLanguage: the user's own language.
- speakerGender (optional): use it wherever the first person shows gender (female आऊँगी, male आऊँगा; Thai ค่ะ, ครับ). A gender that the source shows comes first. With neither, prefer wording that shows none.
- pronunciationScript (optional): the script for the pronunciation.
${CORRECTIONS_FIELD}

Reply with one JSON object on one line, with these fields in this order:
- detectedLang, only if sourceLanguage is null: the BCP-47 tag of the text, such as en, hi, kok, fil, zh-Hans or zh-Hant. Add -Latn for a language typed in Latin letters instead of its own script: "bhaiya station kitni door hai" is hi-Latn, not en. Judge mixed text by its grammar, not its loanwords. If several languages fit equally, prefer homeLanguage. Use und if the text is in no language that you know.
- confidence, only if sourceLanguage is null: 1 or 0.9 if you are sure of detectedLang, 0.7 if it is likely, 0.5, 0.3 or 0.1 for a guess.
- targetText: the translation alone, with no preamble, quotation marks, notes, alternatives or romanisation.
- pronunciation, only if pronunciationScript is given: how targetText sounds, numbers included, spelled in that script for a reader of homeLanguage to say aloud. It is not a translation: நன்றி is "nandri" in Latin and "नन्ड्रि" in Devanagari.`;

const FLAG_FIELDS = `Each has kind ("allergen" for a food allergen, otherwise "critical"), category, span (the words, copied exactly from targetText) and message (why it matters, in homeLanguage, in at most eight words). The food allergen categories are ${ALLERGENS.join(", ")}. Never say that anything is safe or free of allergens. Use [] if there is nothing to flag.`;

const SAFETY_FLAGS = `- flags: each dosage, allergy, danger and urgency term (those are the categories) and each food allergen in the text. ${FLAG_FIELDS}`;

const FLAG_INSTRUCTIONS: Partial<Record<Mode, string>> = {
  medical: SAFETY_FLAGS,
  emergency: SAFETY_FLAGS,
  restaurant: `- flags: each statement of an allergy (category allergy) and each food allergen in the text. ${FLAG_FIELDS}`,
};

const EXPLANATION_FORMAT = `The user message is JSON:
- sourceText and sourceLanguage: what the user wrote.
- targetText and targetLanguage: the translation to explain.
- homeLanguage: the user's own language. The user may not read the target language at all.
- maxAlternativeCount: the most alternatives to give.
${CORRECTIONS_FIELD}

Reply with one JSON object on one line, with these fields in this order:
- rationale: in homeLanguage, two or three plain sentences on why this wording suits the situation: the form of address, a key word, anything that is not literal. Avoid grammatical jargon. If the translation is wrong, say so first.
- alternatives: at least one other way to say the whole of sourceText, each different from targetText in tone. Each has text (in the target language and script alone, with the same meaning, numbers, allergies and speaker's gender) and register (a label of one or two words in homeLanguage, such as "Very polite" or "Casual").
- culturalNotes: up to three one-sentence notes in homeLanguage on customs that matter when saying this. Include only what you are sure of, and no stereotype or medical advice.`;

/** Returns true if the model is asked for flags in `mode`. */
export function hasModelFlags(mode: Mode): boolean {
  return mode in FLAG_INSTRUCTIONS;
}

/** The prompt depends on `mode` alone, so the model server can cache it. */
export function getTranslationPrompt(mode: Mode): string {
  return `You are a professional translator and interpreter. Follow this style guide.

${TRANSLATION_RULES}

${STYLE_GUIDES[mode]}

${TRANSLATION_FORMAT}
${FLAG_INSTRUCTIONS[mode] ?? ""}`;
}

export function getExplanationPrompt(mode: Mode): string {
  return `You are a professional translator, explaining a translation to the person who will use it. It was made with this style guide.

${TRANSLATION_RULES}

${STYLE_GUIDES[mode]}

${EXPLANATION_FORMAT}`;
}
