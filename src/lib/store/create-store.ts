import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";

import { recordError } from "@/src/lib/log";

import { addAccountListeners } from "./account-listeners";
import { addCameraListeners } from "./camera-listeners";
import { addHistoryListeners } from "./history-listeners";
import { addPlaybackListeners } from "./playback-listeners";
import { addRecordListeners } from "./record-listeners";
import { createRootReducer } from "./root-reducer";
import { addSettingsListeners } from "./settings-listeners";
import { addSyncListeners } from "./sync-listeners";
import type { AppDispatch, AppServices, RootState } from "./types";
import { addVoiceListeners } from "./voice-listeners";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: AppServices): AppStore {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    AppServices
  >({
    extra: services,
    onError: (error) => recordError("store listener", error),
  });
  addAccountListeners(startListening);
  addCameraListeners(startListening);
  addHistoryListeners(startListening);
  addPlaybackListeners(startListening);
  addRecordListeners(startListening);
  addSettingsListeners(startListening);
  addSyncListeners(startListening);
  addVoiceListeners(startListening);

  return configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // redux-persist's actions carry functions, and Immer already freezes the state.
        serializableCheck: false,
        immutableCheck: false,
      }).prepend(middleware),
  });
}
