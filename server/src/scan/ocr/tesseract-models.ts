import { getScript, type Script } from "@lehja/contract";

export type TesseractModel = {
  /** The name of an installed `@tesseract.js-data` package. */
  name: string;
  script: Script;
  /** Letters that the model knows, but that the language does not use. */
  excludedLetters?: string;
};

export const ENGLISH_MODEL: TesseractModel = { script: "Latn", name: "eng" };
/** The Hindi model cannot write the digit 1. The Marathi one reads Hindi equally well. */
export const DEVANAGARI_MODEL: TesseractModel = { script: "Deva", name: "mar" };

/** The default model for each script that can be scanned. PaddleOCR alone reads Simplified Chinese. */
export const SCRIPT_MODELS: readonly TesseractModel[] = [
  ENGLISH_MODEL,
  DEVANAGARI_MODEL,
  { script: "Beng", name: "ben" },
  { script: "Guru", name: "pan" },
  { script: "Gujr", name: "guj" },
  { script: "Orya", name: "ori" },
  { script: "Taml", name: "tam" },
  { script: "Telu", name: "tel" },
  { script: "Knda", name: "kan" },
  { script: "Mlym", name: "mal" },
  { script: "Arab", name: "ara" },
  // The Kazakh alphabet is the Russian one and these letters.
  { script: "Cyrl", name: "kaz", excludedLetters: "ӘәҒғҚқҢңӨөҰұҮүҺһІі" },
  { script: "Thai", name: "tha" },
  { script: "Hant", name: "chi_tra" },
  { script: "Jpan", name: "jpn" },
  { script: "Kore", name: "kor" },
];

export const VERTICAL_JAPANESE_MODEL: TesseractModel = { script: "Jpan", name: "jpn_vert" };

/** Languages whose letters another model covers better than their script's default. */
const LANGUAGES_BY_MODEL_NAME: Record<string, string[]> = {
  asm: ["as"],
  bul: ["bg"],
  ces: ["cs", "sk", "sl", "hr", "bs"],
  deu: ["de", "lb", "et"],
  fas: ["fa", "ps", "ckb", "ug"],
  fra: ["fr", "nl", "af", "ca", "ht", "sq"],
  ita: ["it"],
  kaz: ["kk", "ky", "mn", "tt", "ba"],
  pol: ["pl"],
  por: ["pt"],
  spa: ["es", "gl", "eu", "ga", "qu"],
  swe: ["sv", "fi", "da", "nb"],
  tur: ["tr", "az", "tk", "ku"],
  ukr: ["uk"],
  urd: ["ur", "ks", "sd"],
  vie: ["vi"],
};

export const MODEL_NAMES = new Set([
  ...[...SCRIPT_MODELS, VERTICAL_JAPANESE_MODEL].map(({ name }) => name),
  ...Object.keys(LANGUAGES_BY_MODEL_NAME),
]);

export function findTesseractModel(tag: string): TesseractModel | undefined {
  const script = getScript(tag);
  const [name] =
    Object.entries(LANGUAGES_BY_MODEL_NAME).find(([, tags]) => tags.includes(tag)) ?? [];
  return name ? { name, script } : SCRIPT_MODELS.find((model) => model.script === script);
}

export function isScannableLanguage(tag: string): boolean {
  return getScript(tag) === "Hans" || findTesseractModel(tag) !== undefined;
}
