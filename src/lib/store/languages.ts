import { DETECT, getBaseTag, languageTagSchema, sourceLanguageSchema } from "@lehja/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

const MAX_RECENT_COUNT = 5;

const pairSchema = z.object({ sourceLang: sourceLanguageSchema, targetLang: languageTagSchema });
export type LanguagePair = z.infer<typeof pairSchema>;

export const languagesSchema = z.object({
  /** The pair of the Translate and Voice tabs. */
  text: pairSchema,
  camera: pairSchema,
  /** The pair of the emergency phrases. Null until the user picks one. */
  emergency: pairSchema.nullable(),
  recentTags: z.array(languageTagSchema),
});
type LanguagesState = z.infer<typeof languagesSchema>;
type PairName = Exclude<keyof LanguagesState, "recentTags">;

function getInitialState(homeLang: string): LanguagesState {
  return {
    text: { sourceLang: DETECT, targetLang: homeLang === "en" ? "hi" : "en" },
    camera: { sourceLang: DETECT, targetLang: homeLang },
    emergency: null,
    recentTags: [...new Set([homeLang, "en"])],
  };
}

export const languagesSlice = createSlice({
  name: "languages",
  initialState: getInitialState("en"),
  reducers: {
    /** The payload is the home language that onboarding ended with. */
    pairsInitialized: (_state, action: PayloadAction<string>) => getInitialState(action.payload),
    pairChanged(state, action: PayloadAction<{ name: PairName; pair: LanguagePair }>) {
      const { name, pair } = action.payload;
      const usedTags = [pair.targetLang, getBaseTag(pair.sourceLang)].filter(
        (tag) => tag !== DETECT,
      );
      state[name] = pair;
      state.recentTags = [...new Set([...usedTags, ...state.recentTags])].slice(
        0,
        MAX_RECENT_COUNT,
      );
    },
  },
});

export const { pairsInitialized, pairChanged } = languagesSlice.actions;

/** Returns `pair` reversed. On Detect it needs `detectedLang`, and returns null without it. */
export function swapPair(pair: LanguagePair, detectedLang?: string): LanguagePair | null {
  const sourceLang = pair.sourceLang === DETECT ? detectedLang : pair.sourceLang;
  if (sourceLang === undefined || getBaseTag(sourceLang) === pair.targetLang) {
    return null;
  }
  return { sourceLang: pair.targetLang, targetLang: getBaseTag(sourceLang) };
}

/** Returns `pair` with one `side` set to `tag`. Picking the other side's language swaps the two. */
export function setPairLanguage(
  pair: LanguagePair,
  side: keyof LanguagePair,
  tag: string,
): LanguagePair {
  const changedPair = { ...pair, [side]: tag };
  return changedPair.sourceLang === changedPair.targetLang
    ? (swapPair(pair) ?? changedPair)
    : changedPair;
}
