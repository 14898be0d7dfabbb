import { CHAT_PATH } from "../../../dev/fakeModel/server";
import type { Scene, SceneContext } from "../scene";

const FIXTURE_DIRECTORY = "tests/fixtures/scans";

const TRAVELLER: Omit<Scene, "name"> = {
  settings: { allergies: ["peanuts"] },
  pair: { sourceLang: "detect", targetLang: "ja" },
};

async function openCamera({ page, t, pressControl }: SceneContext): Promise<void> {
  await pressControl("tab", t("tabs.camera"));
  await page.getByRole("button", { name: t("camera.capture"), disabled: false }).waitFor();
}

async function importFixture(context: SceneContext, fileName: string): Promise<void> {
  const { page, t, pressControl } = context;
  await openCamera(context);
  const fileChooser = page.waitForEvent("filechooser");
  await pressControl("button", t("camera.gallery"));
  await (await fileChooser).setFiles(`${FIXTURE_DIRECTORY}/${fileName}`);
}

async function scanFixture(context: SceneContext, fileName: string): Promise<void> {
  await importFixture(context, fileName);
  await context.page.getByText(context.t("scan.disclaimer")).waitFor();
}

function scanMenu(context: SceneContext): Promise<void> {
  return scanFixture(context, "japanese-menu.jpg");
}

function queueTranslations(
  { api }: SceneContext,
  detectedLang: string,
  targetTexts: string[],
): void {
  const blocks = targetTexts.map((targetText, index) => ({ index, targetText }));
  api.model.queueChatReply({ detectedLang, blocks, sceneNotes: [] });
}

function scanDoseLabel(context: SceneContext): Promise<void> {
  queueTranslations(context, "hi", [
    "Paracetamol 500 mg",
    "1 tablet in the morning",
    "With 100 ml of water",
  ]);
  return scanFixture(context, "dose-label.jpg");
}

export const CAMERA_SCENES: Scene[] = [
  { name: "camera-preview", prepare: openCamera },
  {
    name: "camera-offline",
    async prepare(context) {
      await openCamera(context);
      await context.page.context().setOffline(true);
    },
  },
  {
    name: "camera-denied",
    async prepare({ page, t, pressControl }) {
      await page.context().clearPermissions();
      await pressControl("tab", t("tabs.camera"));
      await page.getByText(t("camera.permissionTitle")).waitFor();
    },
  },
  {
    name: "camera-loading",
    ...TRAVELLER,
    async prepare(context) {
      const { received } = context.api.model.holdNextRequest(CHAT_PATH);
      await importFixture(context, "japanese-menu.jpg");
      await received;
    },
  },
  {
    name: "camera-no-text",
    async prepare(context) {
      await importFixture(context, "blank-wall.jpg");
      await context.page.getByText(context.t("camera.failures.noTextTitle")).waitFor();
    },
  },
  { name: "camera-menu", ...TRAVELLER, prepare: scanMenu },
  {
    name: "camera-block",
    ...TRAVELLER,
    async prepare(context) {
      await scanMenu(context);
      await context.page.getByTestId("block-overlay").nth(1).click();
    },
  },
  { name: "camera-dose", prepare: scanDoseLabel },
  {
    name: "camera-dose-check",
    async prepare(context) {
      await scanDoseLabel(context);
      await context.page.getByText(context.t("scan.checkNumber")).nth(1).click();
    },
  },
  { name: "camera-unread-number", prepare: (context) => scanFixture(context, "half-doses.png") },
  {
    name: "camera-unread-text",
    prepare: (context) => scanFixture(context, "cursive-prescription.jpg"),
  },
  {
    name: "camera-unread-text-history",
    async prepare(context) {
      const { page, t, pressControl } = context;
      await scanFixture(context, "cursive-prescription.jpg");
      queueTranslations(context, "en", ["सनराइज़ फ़ैमिली क्लिनिक", "सोमवार से शनिवार खुला"]);
      await pressControl("button", t("scan.pickTarget"));
      await page.getByRole("radio", { name: /हिन्दी/ }).first().click();
      await page.getByText("सोमवार से शनिवार खुला").first().waitFor();
      await pressControl("tab", t("tabs.history"));
      await page.getByText(t("flags.sentenceMissing")).waitFor();
    },
  },
  {
    name: "camera-vertical-text",
    ...TRAVELLER,
    prepare(context) {
      queueTranslations(context, "ja", ["Kitsune udon", "Tempura soba"]);
      return scanFixture(context, "vertical-japanese.png");
    },
  },
  {
    name: "camera-same-language",
    ...TRAVELLER,
    prepare: (context) => scanFixture(context, "peanut-label.jpg"),
  },
  {
    name: "camera-thumbnail",
    async prepare(context) {
      const { page, t, pressControl } = context;
      await scanDoseLabel(context);
      await pressControl("tab", t("tabs.history"));
      await pressControl("button", /Paracetamol.+morning/s);
      await page.getByRole("button", { name: t("scan.open") }).scrollIntoViewIfNeeded();
    },
  },
];
