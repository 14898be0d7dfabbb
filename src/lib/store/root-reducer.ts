import { combineReducers, type Reducer } from "@reduxjs/toolkit";

import { accountSlice, accountStateSchema } from "./account";
import { cameraSlice } from "./camera";
import { deviceSlice } from "./device";
import { draftSchema, draftSlice } from "./draft";
import { fullScreenSlice } from "./full-screen";
import { historySlice } from "./history";
import { languagesSchema, languagesSlice } from "./languages";
import { persistSlice } from "./persist-slice";
import { playbackSlice } from "./playback";
import { recordsSlice } from "./records";
import { settingsSchema, settingsSlice } from "./settings";
import { syncSlice } from "./sync";
import { translationSlice } from "./translation";
import { translationRequestSlice } from "./translation-request";
import { voiceSlice } from "./voice";

const reducers = {
  account: accountSlice.reducer,
  camera: cameraSlice.reducer,
  device: deviceSlice.reducer,
  draft: draftSlice.reducer,
  fullScreen: fullScreenSlice.reducer,
  history: historySlice.reducer,
  languages: languagesSlice.reducer,
  playback: playbackSlice.reducer,
  records: recordsSlice.reducer,
  settings: settingsSlice.reducer,
  sync: syncSlice.reducer,
  translation: translationSlice.reducer,
  translationRequest: translationRequestSlice.reducer,
  voice: voiceSlice.reducer,
};

export type RootState = { [Name in keyof typeof reducers]: ReturnType<(typeof reducers)[Name]> };

/** A persisted reducer keeps write state of its own, so each store needs a new one. */
export function createRootReducer(): Reducer<RootState> {
  return combineReducers({
    ...reducers,
    account: persistSlice(accountSlice, accountStateSchema),
    draft: persistSlice(draftSlice, draftSchema),
    languages: persistSlice(languagesSlice, languagesSchema),
    settings: persistSlice(settingsSlice, settingsSchema),
  });
}
