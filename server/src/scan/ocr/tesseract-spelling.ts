/** Sequences that Tesseract's models write, and the standard encoding of the same glyphs. */
const REPLACEMENTS: [RegExp, string][] = [
  // Malayalam chillu letters, in their encoding from before Unicode 5.1.
  [/ണ്\u200D/g, "ൺ"],
  [/ന്\u200D/g, "ൻ"],
  [/ര്\u200D/g, "ർ"],
  [/ല്\u200D/g, "ൽ"],
  [/ള്\u200D/g, "ൾ"],
  // The Kannada and Telugu digit zero looks like the anusvara.
  [/(?<=[\p{L}\p{M}])೦/gu, "ಂ"],
  [/(?<=[\p{L}\p{M}])౦/gu, "ం"],
  // The Thai vowel sara am, decomposed.
  [/\u0E4D\u0E32/g, "\u0E33"],
  // Japanese fonts draw the backslash as a yen sign.
  [/\\(?=\d)/g, "¥"],
  // The Devanagari and Bengali models may take the rupee sign for a letter.
  [/^(?:र्?|ত্?)\p{Join_Control}?₹?(?=\p{Nd})/gu, "₹"],
  // A table's rule.
  [/[|_]/g, ""],
  // Direction marks, and a joiner at the end of a word.
  [/[\u200E\u200F]|\p{Join_Control}(?!\p{L})/gu, ""],
];

export function normalizeSpelling(word: string): string {
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    word.normalize("NFC"),
  );
}
