import { ANIMATION_DURATION_MS, type Scene, type SceneContext } from "../scene";

const ALLERGIC_TRAVELLER: Omit<Scene, "name"> = {
  pair: { sourceLang: "detect", targetLang: "ja" },
  settings: { allergies: ["peanuts"] },
};

async function openPhrases({ page, t, pressControl }: SceneContext): Promise<void> {
  await pressControl("button", t("emergency.title"));
  await page.getByRole("heading", { name: t("emergency.title") }).waitFor();
}

async function pressScreenButton(context: SceneContext, name: string | RegExp): Promise<void> {
  await openPhrases(context);
  await context.pressControl("button", name);
}

function openNumbers(context: SceneContext): Promise<void> {
  return pressScreenButton(context, context.t("emergency.numbers"));
}

async function openCountries(context: SceneContext): Promise<void> {
  await openNumbers(context);
  await context.pressControl(
    "button",
    new RegExp(context.t("emergency.country", { country: ".+" })),
  );
}

async function searchCountries(context: SceneContext, query: string): Promise<void> {
  await openCountries(context);
  // A click while the sheet is still opening makes the browser scroll its container.
  await context.page.waitForTimeout(ANIMATION_DURATION_MS);
  await context.pressControl("searchbox", context.t("emergency.searchCountries"));
  await context.page.keyboard.insertText(query);
}

export const EMERGENCY_SCENES: Scene[] = [
  { name: "emergency-phrases", ...ALLERGIC_TRAVELLER, prepare: openPhrases },
  {
    name: "emergency-pharmacy",
    settings: { homeLang: "hi" },
    pair: { sourceLang: "detect", targetLang: "ta" },
    async prepare(context) {
      await openPhrases(context);
      await context.page.getByText("मुझे यह दवा चाहिए।").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "emergency-right-to-left",
    settings: { homeLang: "ta" },
    pair: { sourceLang: "detect", targetLang: "ar" },
    prepare: openPhrases,
  },
  {
    name: "emergency-allergy-card",
    ...ALLERGIC_TRAVELLER,
    prepare: (context) => pressScreenButton(context, /落花生/),
  },
  {
    name: "emergency-languages",
    prepare: (context) =>
      pressScreenButton(context, new RegExp(`^${context.t("languages.targetLang")}`)),
  },
  { name: "emergency-numbers", prepare: openNumbers },
  { name: "emergency-countries", prepare: openCountries },
  {
    name: "emergency-numbers-abroad",
    ...ALLERGIC_TRAVELLER,
    async prepare(context) {
      await searchCountries(context, "Japan");
      await context.page.getByRole("radio").click();
    },
  },
  {
    name: "emergency-country-missing",
    prepare: (context) => searchCountries(context, "Peru"),
  },
];
