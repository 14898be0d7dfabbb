import { measureShare, type Figure } from "./report";

type Formality = "formal" | "informal";

/** Two reference translations, whose distinguishing phrases are marked as in `[F]Sie[/F]`. */
type References = Record<Formality, string> & { targetLang: string };

export type FormalityResult = { expected: Formality; actual: Formality | null };

const MARKED_PHRASE_PATTERN = /(?<=\[F\]).+?(?=\[\/F\])/g;

/** Puts one space around each word, so that "du" is not found in "durch". */
function padWords(text: string): string {
  return ` ${text} `.replace(/[^\p{L}\p{M}\p{N}]+/gu, " ");
}

function hasMarkedPhrase(output: string, reference: string, targetLang: string): boolean {
  const phrases = reference.normalize().match(MARKED_PHRASE_PATTERN) ?? [];
  return phrases.some((phrase) =>
    targetLang === "ja" ? output.includes(phrase) : padWords(output).includes(padWords(phrase)),
  );
}

/** Returns the side whose marked phrases `output` has. Returns null if it has both or neither. */
export function labelFormality(output: string, references: References): Formality | null {
  const { formal, informal, targetLang } = references;
  const isFormal = hasMarkedPhrase(output.normalize(), formal, targetLang);
  const isInformal = hasMarkedPhrase(output.normalize(), informal, targetLang);
  if (isFormal === isInformal) {
    return null;
  }
  return isFormal ? "formal" : "informal";
}

/** Returns the accuracy among the outputs that match one side, and the share of those outputs. */
export function measureFormality(scope: string, results: FormalityResult[]): Figure[] {
  const labelled = results.filter(({ actual }) => actual !== null);
  return [
    measureShare(`Accuracy, ${scope}`, labelled, ({ expected, actual }) => actual === expected),
    measureShare(`Outputs that match one side, ${scope}`, results, ({ actual }) => actual !== null),
  ];
}
