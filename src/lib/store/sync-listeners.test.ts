import { FREE_ENTITLEMENT, type Entitlement, type SyncResponse } from "@lehja/contract";
import { combineSlices, configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createTestDevice } from "@/tests/support/test-device";

import { accountReceived, accountSlice } from "./account";
import { deviceSlice, deviceStateChanged } from "./device";
import { recordsChanged, recordsSlice } from "./records";
import { addSyncListeners } from "./sync-listeners";
import type { StartListening } from "./types";

vi.mock("expo-crypto", () => import("node:crypto"));

const IDLE_RESPONSE: SyncResponse = {
  cursor: 0,
  checkpointId: null,
  isReset: false,
  changes: [],
  hasMore: false,
  invalidIds: [],
};

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function createPlanAction(plan: Entitlement["plan"]) {
  const user = {
    id: "user",
    email: "",
    homeLang: "en",
    defaultMode: "casual",
    createdAt: "",
  } as const;
  const entitlement = { ...FREE_ENTITLEMENT, plan };
  return accountReceived({
    account: { user, entitlement, left: null, resetsAt: "" },
    checkedAt: 0,
  });
}

/** Starts a Pro user's store in the foreground. `requestSeconds` collects the time of each request. */
async function startStore(respond = () => Promise.resolve(IDLE_RESPONSE)) {
  const requestSeconds: number[] = [];
  function sendRequest() {
    requestSeconds.push(Date.now() / 1000);
    return respond();
  }
  const { database } = await createTestDevice();
  const extraArgument = { database, api: { syncChanges: sendRequest } };

  const { middleware, startListening } = createListenerMiddleware();
  addSyncListeners(startListening as StartListening);
  const store = configureStore({
    reducer: combineSlices(accountSlice, deviceSlice, recordsSlice),
    middleware: (getDefaults) => getDefaults({ thunk: { extraArgument } }).prepend(middleware),
  });
  store.dispatch(createPlanAction("lifetime"));
  store.dispatch(deviceStateChanged({ isInForeground: true }));
  return { store, requestSeconds };
}

function advanceSeconds(seconds: number) {
  return vi.advanceTimersByTimeAsync(seconds * 1000);
}

test("syncs every 15 s", async () => {
  const { requestSeconds } = await startStore();

  await advanceSeconds(40);

  expect(requestSeconds).toEqual([0, 15, 30]);
});

test("an idle sync does not make the lists reload", async () => {
  const { store } = await startStore();

  await advanceSeconds(40);

  expect(store.getState()).toMatchObject({ records: { revision: 0 } });
});

test("syncs at once after a change", async () => {
  const { store, requestSeconds } = await startStore();
  await advanceSeconds(3);

  store.dispatch(recordsChanged());
  await advanceSeconds(1);

  expect(requestSeconds).toEqual([0, 3]);
});

test("doubles the delay after each failure, up to 30 s", async () => {
  const { requestSeconds } = await startStore(() => Promise.reject(new Error("no route")));

  await advanceSeconds(100);

  expect(requestSeconds).toEqual([0, 2, 6, 14, 30, 60, 90]);
});

test.each(["isOnline", "isInForeground"])(
  "pauses while %s is false, then syncs at once",
  async (field) => {
    const { store, requestSeconds } = await startStore();
    await advanceSeconds(1);

    store.dispatch(deviceStateChanged({ [field]: false }));
    await advanceSeconds(99);
    store.dispatch(deviceStateChanged({ [field]: true }));
    await advanceSeconds(1);

    expect(requestSeconds).toEqual([0, 100]);
  },
);

test.each([
  ["in the background", deviceStateChanged({ isInForeground: false })],
  ["after Pro ends", createPlanAction("free")],
])("leaves no timer running %s", async (_condition, action) => {
  const { store } = await startStore();
  await advanceSeconds(1);

  store.dispatch(action);
  await advanceSeconds(0);

  expect(vi.getTimerCount()).toBe(0);
});
