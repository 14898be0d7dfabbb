import about from "./en/about.json";
import camera from "./en/camera.json";
import core from "./en/core.json";
import emergency from "./en/emergency.json";
import history from "./en/history.json";
import voice from "./en/voice.json";

export const APP_LANGUAGES = ["en"] as const;
export type AppLanguage = (typeof APP_LANGUAGES)[number];

export const LOCALES = { en: { ...core, ...about, ...camera, ...emergency, ...history, ...voice } };

/** Returns `tag` if the app is available in that language, and English otherwise. */
export function toAppLanguage(tag: string): AppLanguage {
  return APP_LANGUAGES.find((appLanguage) => appLanguage === tag) ?? "en";
}
