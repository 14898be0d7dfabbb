import { randomUUID } from "node:crypto";

import type { Account, Plan, Translation } from "@lehja/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen, waitFor } from "@testing-library/react-native";

import { fakeAds } from "@/dev/fakeAds";
import { createFakeBilling } from "@/dev/fakeBilling";
import { AppRoot } from "@/src/app-root";
import { openDatabase } from "@/src/lib/data/open-database";
import { GUEST_OWNER_ID } from "@/src/lib/data/owners";
import { insertTranslation } from "@/src/lib/data/translations";
import type { Services } from "@/src/lib/services/services";
import type { LanguagePair } from "@/src/lib/store/languages";
import type { Settings } from "@/src/lib/store/settings";
import type { RootState } from "@/src/lib/store/types";
import { routeContext } from "@/src/route-context";
import { toStorageEntries } from "@/tests/support/persisted-state";
import { createSqliteConnection } from "@/tests/support/sqlite-connection";
import { createTestTranslation } from "@/tests/support/test-records";
import { fetchRemainingCount, spendQuota } from "@/tests/support/test-translations";

import { backend } from "./backend";
import { createFakeStorage } from "./fake-storage";

// With an empty Babel cache, loading the routes inside the first test could exceed its timeout.
routeContext.keys().forEach((routePath) => void routeContext(routePath));

type Options = {
  /** Signs in to a new account on this plan. Without it the user is a guest. */
  plan?: Plan;
  settings?: Partial<Settings>;
  /** The pair of the Translate and Voice tabs. */
  pair?: LanguagePair;
  /** Overrides what the phone has cached about the account. */
  cachedAccount?: Partial<RootState["account"]>;
  history?: Partial<Translation>[];
  /** Translations already made today. */
  usedCount?: number;
  services?: Partial<Services>;
};

async function launchApp(services: Services) {
  await render(<AppRoot services={services} />);
  await waitFor(() => expect(screen.queryAllByRole("button")).not.toHaveLength(0));
}

/** Installs the app with the given state, past onboarding, and launches it against the real API. */
export async function renderApp({
  plan,
  settings,
  pair,
  cachedAccount,
  history = [],
  usedCount = 0,
  services: overrides,
}: Options = {}) {
  const deviceId = randomUUID();
  const account = plan && (await backend.createAccount({ plan, deviceId }));
  const client = account?.client ?? backend.createClient({ deviceId });
  await spendQuota(client, usedCount);

  const { user, entitlement, left, resetsAt } = (await client.get<Account>("/me")).body;
  await AsyncStorage.multiSet([
    ["deviceId", deviceId],
    ...toStorageEntries({
      settings: { isOnboarded: true, ...settings },
      languages: pair ? { text: pair } : {},
      account: {
        user,
        entitlement,
        remainingCount: left,
        resetsAt,
        checkedAt: Date.now(),
        ...cachedAccount,
      },
    }),
  ]);

  const connection = createSqliteConnection();
  const database = await openDatabase(connection);
  for (const translation of history) {
    await insertTranslation(
      database,
      user?.id ?? GUEST_OWNER_ID,
      createTestTranslation(translation),
    );
  }

  const services: Services = {
    apiUrl: backend.url,
    openSqlite: () => Promise.resolve(connection),
    ...createFakeStorage(account?.tokens ?? null),
    ...createFakeBilling((_title, [firstChoice = ""]) => Promise.resolve(firstChoice)),
    ads: fakeAds,
    ...overrides,
  };
  await launchApp(services);

  return {
    deviceId,
    userId: user?.id ?? "",
    email: user?.email ?? "",
    /** Calls the API as this phone's user. */
    client,
    connection,
    database,
    /** Returns today's remaining translations, as the server counts them. */
    getRemainingCount: () => fetchRemainingCount(client),
    async restartApp() {
      await screen.unmount();
      await launchApp(services);
    },
  };
}
