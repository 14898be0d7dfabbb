import { LANGUAGES, type Allergen, type Flag } from "@lehja/contract";

import { PHRASE_FILES, type PhraseFile } from "./phrases";

export type PhraseId = keyof PhraseFile["phrases"];

/** The phrases in display order. The allergy card follows the first one. */
export const PHRASE_SECTIONS = {
  urgent: ["ambulance", "cannotBreathe", "doctor", "police", "hospital", "help"],
  accident: ["accident", "unconscious", "fire"],
  health: ["allergicReaction", "chestPain", "pain", "diabetes", "asthma", "pregnant"],
  pharmacy: ["pharmacy", "medicine", "dosage", "medicineAllergy"],
  lost: ["lostWay", "lostPassport", "callNumber"],
} as const satisfies Record<string, PhraseId[]>;

export function hasPhrases(tag: string): boolean {
  return tag in PHRASE_FILES;
}

export const PHRASE_LANGUAGES = LANGUAGES.filter(({ tag }) => hasPhrases(tag));

function getPhraseFile(tag: string): PhraseFile {
  const file = PHRASE_FILES[tag];
  if (!file) {
    throw new Error(`language tag "${tag}" is not in PHRASE_FILES`);
  }
  return file;
}

export function getPhrase(id: PhraseId, tag: string): string {
  return getPhraseFile(tag).phrases[id];
}

/** Returns the sentence that lists `allergies`, in the language `tag`. */
export function formatAllergyStatement(allergies: Allergen[], tag: string): string {
  const { allergyCard, allergens } = getPhraseFile(tag);
  const names = allergies.map((allergen) => allergens[allergen]).join(allergyCard.separator);
  return allergyCard.statement.replace("{{allergens}}", names);
}

/** Returns the allergy statement, followed by the request to leave those ingredients out. */
export function formatAllergyCard(allergies: Allergen[], tag: string): string {
  return `${formatAllergyStatement(allergies, tag)}\n\n${getPhraseFile(tag).allergyCard.request}`;
}

/** Returns the flags that mark `allergies` on the allergy card in the language `tag`. */
export function getAllergyFlags(allergies: Allergen[], tag: string): Flag[] {
  return allergies.map((category) => {
    const name = getPhraseFile(tag).allergens[category];
    return { kind: "allergen", category, span: name, message: name };
  });
}
