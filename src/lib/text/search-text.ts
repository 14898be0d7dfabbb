// Accents on Latin and Greek letters only. Indic vowel signs and kana voicing marks change the word.
const ACCENTED_LETTER = /([a-z\u03B1-\u03C9])[\u0300-\u036F]+/g;
// Marks that people often leave out: the Indic nuktas, Arabic short vowels and zero-width joiners.
const OPTIONAL_MARK = /\u093C|\u09BC|\u0A3C|\u0ABC|\u0B3C|\u0CBC|[\u064B-\u0652]|\u200C|\u200D/g;
// People type either nasal sign: कहाँ and कहां are the same word.
const CANDRABINDU = /\u0901/g;
const ANUSVARA = "\u0902";

/** Returns the form of `text` that searches compare. Apply it to both the text and the query. */
export function toSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTED_LETTER, "$1")
    .replace(OPTIONAL_MARK, "")
    .replace(CANDRABINDU, ANUSVARA)
    .normalize("NFC")
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, " ")
    .trim();
}
