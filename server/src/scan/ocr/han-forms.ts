import { DETECT, getScript } from "@lehja/contract";

import { countHanVariants } from "../../detection/han-variants";
import { isInScript } from "../../detection/scripts";
import type { Line } from "./line-reading";
import { joinTokens } from "./tokens";

type TextConverter = (text: string) => string;

/** OpenCC's names for the Japanese and Traditional Chinese character forms. */
type Locale = "jp" | "tw";

const KANA_PAIR = /[\p{sc=Hiragana}\p{sc=Katakana}]{2}/u;
const MIN_TRADITIONAL_COUNT = 2;

const convertersByLocale: Partial<Record<Locale, TextConverter>> = {};

function findLocale(imageText: string, sourceLang: string): Locale | undefined {
  const script = sourceLang === DETECT ? undefined : getScript(sourceLang);
  if (script === "Jpan" || KANA_PAIR.test(imageText)) {
    return "jp";
  }
  const hasTraditionalForms = countHanVariants(imageText).Hant >= MIN_TRADITIONAL_COUNT;
  return script === "Hant" || (script !== "Hans" && hasTraditionalForms) ? "tw" : undefined;
}

/** A converter takes about 50 MB, so it is loaded only when a scan needs it. */
async function loadConverter(locale: Locale): Promise<TextConverter> {
  const { Converter } = await import("opencc-js/cn2t");
  return (convertersByLocale[locale] ??= Converter({ from: "cn", to: locale }));
}

/**
 * PaddleOCR writes many Traditional and Japanese characters in their Simplified form: 饺 for 餃.
 * Returns the text of `line` in the forms of the language that `sourceLang` or `imageText` shows.
 */
export async function restoreHanForms(
  line: Line,
  imageText: string,
  sourceLang: string,
): Promise<string> {
  const { tokens, paddleCharacters, model } = line;
  const paddleTokens = tokens.filter((token) => paddleCharacters.includes(token));
  const locale = isInScript(joinTokens(paddleTokens), "Hans") && findLocale(imageText, sourceLang);
  if (!locale) {
    return joinTokens(tokens);
  }
  const convertText = await loadConverter(locale);
  if (!model) {
    // The whole line gives context: 面 is 麵 only where it means noodles.
    return convertText(joinTokens(tokens));
  }
  return joinTokens(
    tokens.map((token) =>
      paddleTokens.includes(token) ? { ...token, text: convertText(token.text) } : token,
    ),
  );
}
