import bn from "./bn.json";
import en from "./en.json";
import hi from "./hi.json";
import mr from "./mr.json";
import ta from "./ta.json";
import te from "./te.json";

export const APP_LANGUAGES = ["en", "hi", "bn", "mr", "te", "ta"] as const;
export type AppLanguage = (typeof APP_LANGUAGES)[number];

/** All but English are model-written translations. No speaker has reviewed them. */
export const LOCALES: Record<AppLanguage, typeof en> = { en, hi, bn, mr, te, ta };

/** Returns `tag` if the app is available in that language, and English otherwise. */
export function toAppLanguage(tag: string): AppLanguage {
  return APP_LANGUAGES.find((appLanguage) => appLanguage === tag) ?? "en";
}
