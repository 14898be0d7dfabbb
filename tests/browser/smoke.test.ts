import { expect, onTestFinished, test } from "vitest";

import { startPreview } from "./preview";

const DISPLAY = { width: 412, height: 915, scale: 1 };

test(
  "a new user's first translation is still in History after a reload",
  { timeout: 360_000 },
  async () => {
    const preview = await startPreview();
    onTestFinished(preview.close);
    const { page } = await preview.openApp(DISPLAY, { settings: { isOnboarded: false } });

    await page.getByRole("button", { name: "Continue" }).click();
    await page.getByRole("button", { name: "Start translating" }).click();
    await page.getByRole("button", { name: "Translate from: Detect" }).click();
    await page.getByRole("searchbox").fill("english");
    await page.getByRole("radio", { name: "English" }).click();
    await page.getByLabel("Text to translate").fill("Where is the station?");
    await page.getByRole("button", { name: "Translate", exact: true }).click();
    await page.getByText("स्टेशन कहाँ है?").waitFor();
    await page.reload();
    await page.getByRole("tab", { name: "History" }).click();

    const historyRow = page.getByRole("button", { name: /^Where is the station.*\d:\d\d/ });
    expect(await historyRow.innerText()).toContain("स्टेशन कहाँ है?");
  },
);
