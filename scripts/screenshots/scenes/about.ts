import { CHAT_PATH } from "../../../dev/fakeModel/server";
import type { Scene, SceneContext } from "../scene";

async function openAbout({ t, pressControl }: SceneContext): Promise<void> {
  await pressControl("button", t("settings.title"));
  await pressControl("button", new RegExp(`^${t("about.title")}`));
}

async function openLicenses(context: SceneContext): Promise<void> {
  await openAbout(context);
  await context.pressControl("button", context.t("licenses.title"));
}

async function openLog(context: SceneContext): Promise<void> {
  await openAbout(context);
  await context.pressControl("button", context.t("log.title"));
}

export const ABOUT_SCENES: Scene[] = [
  { name: "about", prepare: openAbout },
  {
    name: "about-privacy",
    async prepare(context) {
      await openAbout(context);
      await context.page
        .getByText(context.t("about.privacy.deletion.text"))
        .scrollIntoViewIfNeeded();
    },
  },
  { name: "about-licenses", prepare: openLicenses },
  {
    name: "about-license-text",
    async prepare(context) {
      await openLicenses(context);
      await context.pressControl("button", "@react-native-async-storage/async-storage: MIT");
    },
  },
  { name: "about-log-empty", prepare: openLog },
  {
    name: "about-log",
    async prepare(context) {
      const { api, page, t, pressControl } = context;
      api.model.queueResponse(CHAT_PATH, { status: 503, body: {} });
      await page.getByLabel(t("translate.inputLabel")).fill("Where is the station?");
      await pressControl("button", t("translate.submit"));
      await page.getByText(t("failures.unavailable")).waitFor();
      await openLog(context);
    },
  },
];
