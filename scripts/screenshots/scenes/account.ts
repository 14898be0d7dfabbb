import type { Scene, SceneContext } from "../scene";

const PRO_USER = { plan: "pro_yearly", email: "asha@example.com" } as const;

function openSettings({ t, pressControl }: SceneContext): Promise<void> {
  return pressControl("button", t("settings.title"));
}

async function openSettingsRow(context: SceneContext, label: string): Promise<void> {
  await openSettings(context);
  await context.pressControl("button", new RegExp(`^${label}`));
}

export const ACCOUNT_SCENES: Scene[] = [
  { name: "onboarding-language", settings: { isOnboarded: false } },
  {
    name: "onboarding-mode",
    settings: { isOnboarded: false },
    prepare: ({ t, pressControl }) => pressControl("button", t("actions.continue")),
  },
  {
    name: "paywall",
    async prepare({ t, pressControl }) {
      await pressControl("button", t("modes.current", { mode: t("modes.casual.name") }));
      await pressControl("radio", new RegExp(`^${t("modes.medical.name")}`));
    },
  },
  {
    name: "sign-in-email",
    prepare: (context) => openSettingsRow(context, context.t("signIn.title")),
  },
  {
    name: "sign-in-code",
    async prepare(context) {
      const { page, t, pressControl } = context;
      await openSettingsRow(context, t("signIn.title"));
      await page.getByLabel(t("signIn.emailLabel")).fill(PRO_USER.email);
      await pressControl("button", t("signIn.sendCode"));
      await page.getByLabel(t("signIn.codeLabel")).fill("123 456");
    },
  },
  {
    name: "settings",
    ...PRO_USER,
    settings: { mode: "travel", allergies: ["peanuts"], voice: "premium", autoPlay: true },
    prepare: openSettings,
  },
  {
    name: "settings-allergies",
    settings: { allergies: ["peanuts"] },
    prepare: (context) => openSettingsRow(context, context.t("settings.allergies")),
  },
  {
    name: "settings-speaker",
    prepare: (context) => openSettingsRow(context, context.t("settings.speaker")),
  },
  {
    name: "settings-delete",
    plan: "lifetime",
    prepare: (context) => openSettingsRow(context, context.t("deletion.title")),
  },
  { name: "account", ...PRO_USER, prepare: (context) => openSettingsRow(context, PRO_USER.email) },
  {
    name: "account-sign-out",
    ...PRO_USER,
    plan: "free",
    async prepare(context) {
      await openSettingsRow(context, PRO_USER.email);
      await context.pressControl("button", context.t("account.signOut"));
    },
  },
];
