import { randomUUID } from "node:crypto";

import type { Account, Plan } from "@lehja/contract";

import type { LanguagePair } from "../../src/lib/store/languages";
import type { Settings } from "../../src/lib/store/settings";
import { toStorageEntries } from "../support/persisted-state";
import { createTestAccount } from "../support/test-accounts";
import { startTestApi } from "../support/test-api";
import { createTestClient } from "../support/test-client";
import { launchChromium } from "./chromium";
import { startMetro } from "./metro";

const DEV_API_URL = "http://localhost:3000";
/** Metro builds the bundle on the first request. */
const PAGE_LOAD_TIMEOUT_MS = 300_000;

export type Display = { width: number; height: number; scale: number };

export type Installation = {
  /** Signs in to an account on this plan. Without it the user is a guest. */
  plan?: Plan;
  email?: string;
  settings?: Partial<Settings>;
  pair?: LanguagePair;
};

export type Preview = Awaited<ReturnType<typeof startPreview>>;

/** Starts the browser preview of the dev entry, against its own API and database. */
export async function startPreview() {
  const browser = await launchChromium();
  const api = await startTestApi();
  const metro = await startMetro();

  async function openApp(
    { width, height, scale }: Display,
    { plan, email, settings, pair }: Installation,
  ) {
    const deviceId = randomUUID();
    const account = plan && (await createTestAccount(api, { plan, email, deviceId }));
    const client = account?.client ?? createTestClient(api, { deviceId });
    const { user, entitlement } = (await client.get<Account>("/me")).body;
    const entries = [
      ["deviceId", deviceId],
      ["tokens", JSON.stringify(account?.tokens ?? null)],
      ...toStorageEntries({
        settings: { isOnboarded: true, ...settings },
        languages: pair ? { text: pair } : {},
        account: { user, entitlement, checkedAt: Date.now() },
      }),
    ] as const;

    const context = await browser.newContext({
      viewport: { width, height },
      deviceScaleFactor: scale,
      locale: "en-IN",
      timezoneId: "Asia/Kolkata",
      permissions: ["camera", "microphone"],
      storageState: {
        cookies: [],
        origins: [
          { origin: metro.url, localStorage: entries.map(([name, value]) => ({ name, value })) },
        ],
      },
    });
    await context.route(`${DEV_API_URL}/**`, async (route) => {
      const url = route.request().url().replace(DEV_API_URL, api.url);
      const response = await route.fetch({ url, timeout: 0 }).catch(() => null);
      // The request can outlive its page.
      await (response ? route.fulfill({ response }) : route.abort()).catch(() => undefined);
    });
    const page = await context.newPage();
    page.setDefaultTimeout(20_000);
    await page.goto(metro.url, { timeout: PAGE_LOAD_TIMEOUT_MS });
    return { page, client };
  }

  async function close() {
    metro.stop();
    await browser.close();
    await api.close();
  }

  return { api, openApp, close };
}
