/** A text and its translation. `sourceLang` may be romanised (`hi-Latn`). */
export type TextPair = {
  sourceText: string;
  sourceLang: string;
  targetText: string;
  targetLang: string;
};
