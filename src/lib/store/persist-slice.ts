import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Reducer } from "@reduxjs/toolkit";
import { persistReducer, type PersistedState } from "redux-persist";
import type { z } from "zod";

import { recordError } from "@/src/lib/log";

import { dataErased } from "./deletion-thunks";

type StateSchema = z.ZodObject<Record<string, z.ZodType>>;

/** Drops each stored field that fails `schema`, so that only that field returns to its default. */
function dropInvalidFields(stored: PersistedState, schema: StateSchema): PersistedState {
  if (!stored) {
    return undefined;
  }
  const validEntries = Object.entries(stored).filter(
    ([name, value]) => schema.shape[name]?.safeParse(value).success,
  );
  return { ...Object.fromEntries(validEntries), _persist: stored._persist };
}

/** Returns the reducer of `slice`, persisted in AsyncStorage under the slice's name. */
export function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  schema: StateSchema,
): Reducer<State> {
  const reducer = persistReducer<State>(
    {
      key: slice.name,
      version: 1,
      storage: AsyncStorage,
      // By default a read that takes 5 s is abandoned, and the defaults overwrite the stored state.
      timeout: 0,
      migrate: (stored) => Promise.resolve(dropInvalidFields(stored, schema)),
      writeFailHandler: (error) => recordError(`persist ${slice.name}`, error),
    },
    (state, action) => slice.reducer(dataErased.match(action) ? undefined : state, action),
  );
  // The cast hides redux-persist's `_persist` field from selectors.
  return reducer as unknown as Reducer<State>;
}
