/** A word, a number, a punctuation mark, or one character of a script without spaces. */
export type Token = {
  /** The text with case, accents and spelling variants folded. Every number is `NUMBER_TOKEN`. */
  folded: string;
  /** Offsets in the original text. */
  start: number;
  end: number;
};

export const NUMBER_TOKEN = "0";

type CharacterClass = "mark" | "digit" | "unspaced" | "latin" | "letter" | "space" | "punctuation";
type CharacterInfo = { characterClass: CharacterClass; folded: string };

/** The first pattern that matches decides. Thai's trailing vowels count as marks. */
const CHARACTER_CLASSES: [CharacterClass, RegExp][] = [
  ["space", /[\s\u200B'’`_‐‑-]/u],
  ["mark", /[\p{M}\p{Cf}]|[\u0E30\u0E32]|\u0E33|[\uFF9E-\uFF9F]/u],
  ["digit", /0/],
  ["unspaced", /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}ーｰ]/u],
  ["latin", /[\p{sc=Latin}㎍㎎㎖]/u],
  ["letter", /\p{L}/u],
];

/** Classes whose consecutive characters form one token. */
const RUN_CLASSES: CharacterClass[] = ["latin", "letter", "digit"];

/**
 * A whole quantity, so that a span never shows part of one: 2.5, .5, 1-2, 1 1/2, 1 000, 二十五.
 * The digits of a name, as in "B12 500 mg", do not join the next number.
 */
const NUMBER =
  /(?<=[A-Za-z])\d+(?=\s)|(?:(?<=^|[\s(])\.)?\p{N}+(?:[.,·٫/⁄~〜–-]\p{N}+|[ \u00A0\u202F](?:\p{Nd}{3}(?!\p{Nd})|\d\/\d|[¼½¾]))*|[一二两兩三四五六七八九十百千半]+/gu;

/** A dash between spaces separates list items; any other hyphen joins words. */
const SPACED_DASH = / - /g;

/** Accents, Hebrew and Arabic vowel points, Indic nuktas and invisible characters. */
const OPTIONAL_MARKS =
  /[\u0300-\u036F\u0591-\u05C7\u064B-\u065F]|\u0640|\u0670|\u093C|\u09BC|\u0A3C|\u0ABC|\u0B3C|\u0CBC|\p{Cf}/gu;

/** Letters that writers, keyboards and OCR interchange, and that NFKD leaves apart. */
// prettier-ignore
const LETTER_VARIANTS: Record<string, string> = {
  ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ı: "i", ς: "σ",
  ى: "ي", ی: "ي", ک: "ك", ة: "ه", ہ: "ه", ھ: "ه", ە: "ه",
  ൺ: "ണ്", ൻ: "ന്", ർ: "ര്", ൽ: "ല്", ൾ: "ള്",
  "\u0901": "\u0902", "\u0A70": "\u0A02",
};

const characterInfoCache = new Map<string, CharacterInfo>();

function foldCharacter(character: string): string {
  const base = character.normalize("NFKD").toLowerCase().replace(OPTIONAL_MARKS, "");
  return LETTER_VARIANTS[base] ?? base;
}

function getCharacterInfo(character: string): CharacterInfo {
  let info = characterInfoCache.get(character);
  if (!info) {
    const [characterClass = "punctuation"] =
      CHARACTER_CLASSES.find(([, pattern]) => pattern.test(character)) ?? [];
    info = { characterClass, folded: foldCharacter(character) };
    characterInfoCache.set(character, info);
  }
  return info;
}

/** Rewrites numbers as runs of zeros and spaced dashes as commas. Every offset is preserved. */
function maskText(text: string): string {
  return text
    .replace(NUMBER, (number) => NUMBER_TOKEN.repeat(number.length))
    .replace(SPACED_DASH, " , ");
}

function splitTokens(maskedText: string): Token[] {
  const tokens: Token[] = [];
  let previousClass: CharacterClass = "space";
  let end = 0;
  for (const character of maskedText) {
    const start = end;
    end += character.length;
    const { characterClass, folded } = getCharacterInfo(character);
    const isMark = characterClass === "mark";
    const continuesRun = characterClass === previousClass && RUN_CLASSES.includes(characterClass);
    const openToken = previousClass === "space" ? undefined : tokens.at(-1);

    if (openToken && (isMark || continuesRun)) {
      openToken.folded += characterClass === "digit" ? "" : folded;
      openToken.end = end;
    } else if (!isMark && characterClass !== "space") {
      tokens.push({ folded, start, end });
    }
    if (!isMark) {
      previousClass = characterClass;
    }
  }
  return tokens;
}

/** Splits `text` into the tokens that lexicon patterns are matched against. */
export function tokenizeText(text: string, lang: string): Token[] {
  const tokens = splitTokens(maskText(text));
  if (lang !== "vi") {
    return tokens;
  }
  // Vietnamese keeps its accents: cá is fish, and cà is aubergine.
  return tokens.map((token) =>
    token.folded === NUMBER_TOKEN
      ? token
      : { ...token, folded: text.slice(token.start, token.end).toLowerCase().normalize() },
  );
}

/** Returns the folded tokens with one space before and after each. */
export function joinTokens(tokens: Token[]): string {
  return ` ${tokens.map((token) => token.folded).join(" ")} `;
}
