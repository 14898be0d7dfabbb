import { CHAT_PATH } from "../../../dev/fakeModel/server";
import type { Scene, SceneContext } from "../scene";

const RESTAURANT = {
  plan: "pro_yearly",
  settings: { mode: "restaurant" },
  pair: { sourceLang: "detect", targetLang: "ja" },
} as const;
const MEDICAL = {
  plan: "pro_yearly",
  settings: { mode: "medical" },
  pair: { sourceLang: "en", targetLang: "hi" },
} as const;
const MEDICAL_TEXT = "I am allergic to penicillin. I take 500 mg of metformin.";

async function submitText({ page, t, pressControl }: SceneContext, text: string): Promise<void> {
  await page.getByLabel(t("translate.inputLabel")).fill(text);
  await pressControl("button", t("translate.submit"));
}

async function translateText(context: SceneContext, text: string): Promise<void> {
  await submitText(context, text);
  await context.page
    .getByRole("button", { name: context.t("actions.copy"), exact: true })
    .waitFor();
}

export const TRANSLATE_SCENES: Scene[] = [
  { name: "translate-empty" },
  {
    name: "translate-restaurant",
    ...RESTAURANT,
    prepare: (context) => translateText(context, "bring the bill"),
  },
  {
    name: "translate-medical",
    ...MEDICAL,
    prepare: (context) => translateText(context, MEDICAL_TEXT),
  },
  {
    name: "translate-mismatch",
    ...MEDICAL,
    async prepare(context) {
      const reply = {
        targetText: "हर 6 घंटे में 25 ml दें।",
        pronunciation: "har 6 ghante mein 25 ml dein",
        flags: [],
      };
      context.api.model.queueChatReply(reply);
      context.api.model.queueChatReply(reply);
      context.api.model.queueChatReply({
        targetText: "Give 25 ml every 6 hours.",
      });
      await translateText(context, "Give 2.5 ml every 6 hours");
      await context.pressControl("button", new RegExp(`^${context.t("flags.categories.dosage")}`));
    },
  },
  {
    name: "translate-long",
    ...MEDICAL,
    pair: { sourceLang: "en", targetLang: "ta" },
    prepare(context) {
      const sentences = "எனக்கு பென்சிலின் ஒவ்வாமை உள்ளது. நான் 500 mg மெட்ஃபார்மின் எடுத்துக்கொள்கிறேன். ";
      context.api.model.queueChatReply({ targetText: sentences.repeat(30) });
      return translateText(context, `${MEDICAL_TEXT} `.repeat(30));
    },
  },
  {
    name: "translate-loading",
    async prepare(context) {
      context.api.model.holdNextRequest(CHAT_PATH);
      await submitText(context, "Where is the station?");
    },
  },
  {
    name: "translate-failure",
    async prepare(context) {
      context.api.model.queueResponse(CHAT_PATH, { status: 503, body: {} });
      await submitText(context, "Where is the station?");
    },
  },
  { name: "translate-uncertain", prepare: (context) => submitText(context, "pain") },
  {
    name: "translate-too-long",
    prepare: ({ page, t }) =>
      page.getByLabel(t("translate.inputLabel")).fill("Take one tablet after food. ".repeat(22)),
  },
  { name: "translate-offline", prepare: ({ page }) => page.context().setOffline(true) },
  {
    name: "translate-mode-sheet",
    prepare: ({ t, pressControl }) =>
      pressControl("button", t("modes.current", { mode: t("modes.casual.name") })),
  },
  {
    name: "translate-language-sheet",
    prepare: ({ t, pressControl }) =>
      pressControl("button", new RegExp(`^${t("languages.sourceLang")}:`)),
  },
  {
    name: "translate-explainer",
    ...RESTAURANT,
    async prepare(context) {
      await translateText(context, "bring the bill");
      await context.pressControl("button", context.t("result.explain"));
    },
  },
  {
    name: "translate-full-screen",
    ...MEDICAL,
    async prepare(context) {
      await translateText(context, MEDICAL_TEXT);
      await context.pressControl("button", context.t("actions.fullScreen"));
    },
  },
];
