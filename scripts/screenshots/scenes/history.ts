import assert from "node:assert";

import type { Translation } from "@lehja/contract";
import type { Locator } from "playwright-core";

import { createTestTranslation } from "../../../tests/support/test-records";
import type { Scene, SceneContext } from "../scene";

const HOUR_MS = 60 * 60 * 1000;
const PRO_USER = { plan: "pro_yearly" } as const;

/** Model-written samples, each with its age in hours. */
const RECORDS: [number, Partial<Translation>][] = [
  [0, { mode: "travel", starred: true }],
  [
    0.2,
    {
      sourceText: "How much is this?",
      targetLang: "ta",
      targetText: "இது எவ்வளவு?",
      inputType: "voice",
    },
  ],
  [
    24,
    {
      sourceText: "Give 2.5 ml every 6 hours",
      targetText: "हर 6 घंटे में 25 ml दें।",
      mode: "medical",
      flags: [
        { kind: "critical", category: "number_mismatch", span: "2.5 ml", message: "" },
        { kind: "critical", category: "dosage", span: "25 ml", message: "" },
      ],
    },
  ],
  [
    24.2,
    {
      sourceText: "प्रवेश निषेध",
      sourceLang: "hi",
      targetLang: "en",
      targetText: "No entry",
      inputType: "camera",
    },
  ],
  [
    72,
    {
      sourceText: "bring the bill",
      targetLang: "ja",
      targetText: "お会計をお願いします。",
      mode: "restaurant",
      starred: true,
      note: "Pay at the counter",
    },
  ],
  [
    73,
    {
      sourceText: "Where is the ATM?",
      targetLang: "ur",
      targetText: "ATM کہاں ہے؟",
      mode: "travel",
      starred: true,
    },
  ],
];

/** Adds `RECORDS` to the account, and foregrounds the app again so that it pulls them at once. */
async function syncSampleRecords({ client, page }: SceneContext): Promise<void> {
  const changes = RECORDS.map(([ageHours, fields]) =>
    createTestTranslation({
      ...fields,
      createdAt: new Date(Date.now() - ageHours * HOUR_MS).toISOString(),
    }),
  );
  await client.post("/sync", { cursor: 0, changes });
  await page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });
}

function getRow({ page }: SceneContext, sourceText: string): Locator {
  return page.getByRole("button", { name: `${sourceText},` });
}

/** Returns a scene on the tab `listName`, which holds `RECORDS`. */
function createListScene(
  name: string,
  listName: "history" | "phrasebook",
  prepare?: Scene["prepare"],
): Scene {
  return {
    name,
    ...PRO_USER,
    async prepare(context) {
      await syncSampleRecords(context);
      await context.pressControl("tab", context.t(`tabs.${listName}`));
      await getRow(context, "Where is the station?").waitFor();
      await prepare?.(context);
    },
  };
}

async function openFirstMenu({ page, t }: SceneContext): Promise<void> {
  await page
    .getByRole("button", { name: t("history.moreActions") })
    .first()
    .click();
}

/** Swipes with touch events, since the browser ends a mouse drag with a click on the row. */
async function swipeRow(context: SceneContext): Promise<void> {
  const box = await getRow(context, "How much is this?").boundingBox();
  assert(box);
  const y = box.y + box.height / 2;
  const session = await context.page.context().newCDPSession(context.page);
  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: [{ x: 250, y }],
  });
  for (let x = 230; x > 50; x -= 20) {
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [{ x, y }] });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

export const HISTORY_SCENES: Scene[] = [
  {
    name: "history-empty",
    prepare: ({ t, pressControl }) => pressControl("tab", t("tabs.history")),
  },
  createListScene("history-list", "history"),
  createListScene("history-swipe", "history", swipeRow),
  createListScene("history-menu", "history", openFirstMenu),
  createListScene("history-undo", "history", async (context) => {
    await openFirstMenu(context);
    await context.pressControl("button", context.t("history.delete"));
  }),
  createListScene("history-no-match", "history", async ({ page, t, pressControl }) => {
    await pressControl("button", t("history.inputTypes.voice"));
    await page.getByLabel(t("history.search")).fill("station");
  }),
  createListScene("history-clear", "history", ({ t, pressControl }) =>
    pressControl("button", t("history.clear.open")),
  ),
  createListScene("history-share", "history", ({ t, pressControl }) =>
    pressControl("button", t("export.titles.history")),
  ),
  {
    name: "history-suggestions",
    ...PRO_USER,
    async prepare(context) {
      await syncSampleRecords(context);
      await context.page.getByLabel(context.t("translate.inputLabel")).fill("where is");
      await getRow(context, "Where is the station?").waitFor();
    },
  },
  {
    name: "phrasebook-empty",
    prepare: ({ t, pressControl }) => pressControl("tab", t("tabs.phrasebook")),
  },
  createListScene("phrasebook-list", "phrasebook"),
  createListScene("phrasebook-note", "phrasebook", async (context) => {
    await openFirstMenu(context);
    await context.pressControl("button", context.t("phrasebook.note.edit"));
  }),
];
