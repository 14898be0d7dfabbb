import { randomUUID } from "node:crypto";

import type { SyncResponse, User } from "@lehja/contract";
import { act, screen, waitFor } from "@testing-library/react-native";

import { insertTranslation } from "@/src/lib/data/translations";
import { createSyncDevice } from "@/tests/support/test-device";
import { createTestTombstone, createTestTranslation } from "@/tests/support/test-records";

import { backend } from "./support/backend";
import { loseNextResponse, setOnline } from "./support/fake-network";
import { savedImages } from "./support/fake-storage";
import { attachScan, expectRows, openAccount, signOut } from "./support/history-actions";
import { renderApp } from "./support/render-app";
import { openTab, pressButton, setAppState, signIn, translateText } from "./support/user-actions";

type Client = ReturnType<typeof backend.createClient>;

const STATION = "Where is the station?";
const record = createTestTranslation();

async function listServerRecords(client: Client) {
  return (await client.post<SyncResponse>("/sync", { cursor: 0, changes: [] })).body.changes;
}

async function expectServerRecords(client: Client, expected: object[]) {
  await waitFor(async () => expect(await listServerRecords(client)).toMatchObject(expected));
}

test("check 9: a translation from phone A appears on phone B when B comes online", async () => {
  const { email } = await renderApp({ plan: "lifetime" });
  await setOnline(false);
  const phoneA = await createSyncDevice(await backend.createAccount({ plan: "lifetime", email }));
  await phoneA.saveTranslations([record]);
  await phoneA.runSync();
  await openTab("History");

  await setOnline(true);

  await expectRows([STATION]);
});

test("check 9: phone A uploads a translation as soon as it is made", async () => {
  const { client } = await renderApp({ plan: "lifetime" });

  await translateText(STATION);

  await expectServerRecords(client, [{ sourceText: STATION, targetText: "स्टेशन कहाँ है?" }]);
});

test("a synced tombstone deletes the scan's image", async () => {
  const { client, database } = await renderApp({ plan: "lifetime", history: [record] });
  await setAppState("background");
  await attachScan(database, record.id);
  const tombstone = createTestTombstone(record.id, "2026-03-02T10:00:00.000Z");
  await client.post("/sync", { cursor: 0, changes: [tombstone] });

  await setAppState("active");

  await waitFor(() => expect(savedImages.size).toBe(0));
});

test("uploads the guest's history after a Pro user signs in", async () => {
  const { client, email } = await backend.createAccount({ plan: "lifetime" });
  await renderApp({ history: [record] });

  await pressButton("Settings");
  await pressButton(/^Sign in/);
  await signIn(email);

  await expectServerRecords(client, [{ id: record.id }]);
});

test("uploads the history after an upgrade", async () => {
  const { client, userId } = await renderApp({ plan: "free", history: [record] });
  await setAppState("background");

  await act(() => backend.grantPlan(userId, "lifetime"));
  await setAppState("active");

  await expectServerRecords(client, [{ id: record.id }]);
});

test("keeps the history of an account that a restored server has lost", async () => {
  const { client, email } = await backend.createAccount({ plan: "lifetime" });
  const { user } = (await client.get<{ user: User }>("/me")).body;
  const lostUser = { ...user, id: randomUUID() };
  const { database } = await renderApp({ cachedAccount: { user: lostUser } });
  await insertTranslation(database, lostUser.id, record);

  await pressButton(/^Sign in/);
  await signIn(email);

  await expectServerRecords(client, [{ id: record.id }]);
});

test("hides the account's history after it signs out", async () => {
  const { email } = await renderApp({ plan: "lifetime", history: [record] });
  await openTab("History");
  await expectRows([STATION]);

  await signOut(email);
  await pressButton("Back");

  expect(await screen.findByText("No translations yet")).toBeOnTheScreen();
});

describe("Account", () => {
  test("shows the last sync time", async () => {
    const { email } = await renderApp({ plan: "lifetime", history: [record] });

    await openAccount(email);

    expect(await screen.findByText("Up to date")).toBeOnTheScreen();
    expect(screen.getByText(/^Last synced: \d+ \w+ \d{4}, \d+:\d\d\s[ap]m$/)).toBeOnTheScreen();
  });

  test("says when an attempt has failed", async () => {
    const { email } = await renderApp({ plan: "lifetime" });
    await openAccount(email);
    await screen.findByText("Up to date");

    loseNextResponse("/sync");
    await pressButton("Sync now");

    expect(await screen.findByText("Couldn't sync. Lehja will keep trying.")).toBeOnTheScreen();
  });

  test("shows what is waiting while offline", async () => {
    await setOnline(false);
    const { email } = await renderApp({ plan: "lifetime", history: [record] });

    await openAccount(email);

    expect(await screen.findByText("Changes waiting: 1")).toBeOnTheScreen();
  });

  test("shows that sync is paused once Pro has expired", async () => {
    const { email, userId } = await renderApp({ plan: "lifetime", history: [record] });
    await openAccount(email);
    await screen.findByText("Up to date");

    await backend.grantPlan(userId, "free");
    await pressButton("Sync now");

    expect(await screen.findByText(/^Sync is paused/)).toBeOnTheScreen();
  });
});
