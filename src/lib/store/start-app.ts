import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";
import i18next from "i18next";
import { persistStore } from "redux-persist";

import { createApi } from "@/src/lib/api/api";
import { Session } from "@/src/lib/api/session";
import { openDatabase } from "@/src/lib/data/open-database";
import { initializeI18n } from "@/src/lib/i18n";
import { recordError, runInBackground } from "@/src/lib/log";
import { loadDeviceId } from "@/src/lib/services/device-id";
import type { Services } from "@/src/lib/services/services";

import { sessionExpired } from "./account";
import { addAccountListeners } from "./account-listeners";
import { applyRequestFailure } from "./account-thunks";
import { addCameraListeners } from "./camera-listeners";
import { addHistoryListeners } from "./history-listeners";
import { addPlaybackListeners } from "./playback-listeners";
import { addRecordListeners } from "./records";
import { createRootReducer } from "./root-reducer";
import { settingsSlice } from "./settings";
import { SpeechCache } from "./speech-cache";
import { addSyncListeners } from "./sync-listeners";
import { TaskRegistry } from "./task-registry";
import { addTranslationListeners } from "./translation-thunks";
import type { AppDispatch, AppServices, RootState } from "./types";
import { addVoiceListeners } from "./voice-listeners";

type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type StartedApp = { store: AppStore; services: AppServices };

function createStore(services: AppServices): AppStore {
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
  addSyncListeners(startListening);
  addTranslationListeners(startListening);
  addVoiceListeners(startListening);
  startListening({
    predicate: (_action, state) => state.settings.appLang !== i18next.language,
    effect: async (_action, { getState }) => {
      await i18next.changeLanguage(getState().settings.appLang);
    },
  });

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

/** Opens the database and restores the session and the persisted state. Makes no request. */
export async function startApp(entryServices: Services): Promise<StartedApp> {
  // First, so that a start-up error can be shown in the phone's language.
  await initializeI18n(settingsSlice.getInitialState().appLang);
  const database = await openDatabase(await entryServices.openSqlite());
  const deviceId = await loadDeviceId();

  const session = new Session({
    apiUrl: entryServices.apiUrl,
    deviceId,
    tokenStorage: entryServices.tokenStorage,
    onFailure: (failure): void =>
      runInBackground("apply request failure", store.dispatch(applyRequestFailure(failure))),
  });
  const services = {
    ...entryServices,
    deviceId,
    session,
    api: createApi(session),
    database,
    tasks: new TaskRegistry(),
    speechCache: new SpeechCache(),
  };
  const store = createStore(services);

  await Promise.all([
    session.loadTokens(),
    new Promise<void>((resolve) => persistStore(store, null, resolve)),
  ]);
  if (!session.hasTokens) {
    store.dispatch(sessionExpired());
  }
  return { store, services };
}
