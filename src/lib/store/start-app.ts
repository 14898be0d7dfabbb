import { persistStore } from "redux-persist";

import { createApi } from "@/src/lib/api/api";
import { Session } from "@/src/lib/api/session";
import { openDatabase } from "@/src/lib/data/open-database";
import { initializeI18n } from "@/src/lib/i18n";
import { runInBackground } from "@/src/lib/log";
import { loadDeviceId } from "@/src/lib/services/device-id";
import type { Services } from "@/src/lib/services/services";

import { sessionExpired } from "./account";
import { clearCaches } from "./cache-thunks";
import { createStore, type AppStore } from "./create-store";
import { applyRequestFailure } from "./request-failure";
import { settingsSlice } from "./settings";
import { SpeechCache } from "./speech-cache";
import { TaskRegistry } from "./task-registry";
import type { AppServices } from "./types";

type StartedApp = { store: AppStore; services: AppServices };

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
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  store.dispatch(clearCaches());

  // iOS keeps the keychain after an uninstall, so tokens without a user are an earlier installation's.
  await (store.getState().account.user ? session.loadTokens() : session.replaceTokens(null));
  if (!session.hasTokens) {
    store.dispatch(sessionExpired());
  }
  return { store, services };
}
