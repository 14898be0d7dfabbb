import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from "@reduxjs/toolkit";

import type { Api } from "@/src/lib/api/api";
import type { Session } from "@/src/lib/api/session";
import type { Database } from "@/src/lib/data/database";
import type { Services } from "@/src/lib/services/services";

import type { RootState } from "./root-reducer";
import type { SpeechCache } from "./speech-cache";
import type { TaskRegistry } from "./task-registry";

/** The entry point's services, and what start-up builds from them. Thunks get it as their extra argument. */
export type AppServices = Services & {
  deviceId: string;
  session: Session;
  api: Api;
  database: Database;
  tasks: TaskRegistry;
  speechCache: SpeechCache;
};

export type { RootState };
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  AppServices,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, AppServices>;
