import {
  allergenSchema,
  FREE_MODE,
  languageTagSchema,
  modeSchema,
  speakerGenderSchema,
  voiceSchema,
  type Mode,
} from "@lehja/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { getLocales } from "expo-localization";
import { z } from "zod";

import { APP_LANGUAGES, toAppLanguage } from "@/locales";
import { getDeviceLanguage } from "@/src/lib/text/device-language";

import { accountReceived, isReportedAsPro, selectIsPro, signedOut } from "./account";
import type { RootState } from "./types";

export const THEME_SETTINGS = ["system", "light", "dark"] as const;

export const settingsSchema = z.object({
  isOnboarded: z.boolean(),
  homeLang: languageTagSchema,
  appLang: z.enum(APP_LANGUAGES),
  /** The saved mode. Requests use `selectMode`, which also applies the plan. */
  mode: modeSchema,
  speakerGender: speakerGenderSchema.nullable(),
  allergies: z.array(allergenSchema),
  voice: voiceSchema,
  autoPlay: z.boolean(),
  theme: z.enum(THEME_SETTINGS),
  adsConsent: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

function getInitialSettings(): Settings {
  const homeLang = getDeviceLanguage(getLocales().map(({ languageTag }) => languageTag));
  return {
    isOnboarded: false,
    homeLang,
    appLang: toAppLanguage(homeLang),
    mode: FREE_MODE,
    speakerGender: null,
    allergies: [],
    voice: "standard",
    autoPlay: false,
    theme: "system",
    adsConsent: false,
  };
}

export const settingsSlice = createSlice({
  name: "settings",
  initialState: getInitialSettings,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) => {
    builder
      .addCase(accountReceived, (state, { payload: { account } }) => {
        // An expired session gets a guest's account, which says nothing about the user's plan.
        if (account.user !== null && !isReportedAsPro(account.entitlement)) {
          state.mode = FREE_MODE;
        }
      })
      .addCase(signedOut, (state) => {
        state.mode = FREE_MODE;
      });
  },
});

export const { settingsChanged } = settingsSlice.actions;

export function selectMode(state: RootState): Mode {
  return selectIsPro(state) ? state.settings.mode : FREE_MODE;
}

export function selectVoice(state: RootState): Settings["voice"] {
  return selectIsPro(state) ? state.settings.voice : "standard";
}
