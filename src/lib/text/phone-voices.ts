/** A voice of the phone's speech engine. Its `language` is a locale, such as `hi-IN`. */
export type PhoneVoice = { identifier: string; language: string; quality: string };

/** The locales, best first, of each language that speech engines list under another tag. */
const VOICE_LOCALES: Record<string, string[]> = {
  fil: ["fil", "tl"],
  he: ["he", "iw"],
  id: ["id", "in"],
  nb: ["nb", "no"],
  yi: ["yi", "ji"],
  yue: ["yue", "zh-HK"],
  "zh-Hans": ["zh-CN", "zh-TW", "cmn"],
  "zh-Hant": ["zh-TW", "zh-CN", "cmn"],
};

/** iOS lists its robotic and sound-effect voices, such as "Bells", among the ordinary ones. */
const NOVELTY_VOICE = /^com\.apple\.(eloquence|speech\.synthesis)\./;

/** Returns the best of `voices` for the language `tag`, on a phone that is set to `phoneLocale`. */
export function chooseVoice(
  voices: PhoneVoice[],
  tag: string,
  phoneLocale: string,
): PhoneVoice | undefined {
  const locales = VOICE_LOCALES[tag] ?? [`${tag}-IN`, tag];
  const preferences: ((voice: PhoneVoice) => boolean)[] = [
    // Android's network voices fail offline.
    ({ identifier }) => !identifier.endsWith("-network"),
    // Android also lists voices that are not installed. This one is the likeliest to be.
    ({ language }) => language === phoneLocale,
    ({ language }) => language === locales[0],
    ({ quality }) => quality === "Enhanced",
  ];

  let candidates = voices.filter(
    ({ identifier, language }) =>
      !NOVELTY_VOICE.test(identifier) &&
      locales.some((locale) => language === locale || language.startsWith(`${locale}-`)),
  );
  for (const isPreferred of preferences) {
    if (candidates.some(isPreferred)) {
      candidates = candidates.filter(isPreferred);
    }
  }
  return candidates[0];
}
