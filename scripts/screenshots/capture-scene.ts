import { createInstance } from "i18next";

import { LOCALES, type AppLanguage } from "../../locales";
import type { Display, Preview } from "../../tests/browser/preview";
import { ANIMATION_DURATION_MS, type Scene } from "./scene";

// A phone draws no focus ring, and its window does not scroll. Chromium on Linux can fall back to a
// font with only some Tamil letters, so a name in the font stack points at the full one.
const PHONE_STYLES = `
  * { outline: none }
  #root { overflow: clip }
  @font-face { font-family: "Segoe UI"; src: local("NotoSansTamil-Regular"); unicode-range: U+0B80-0BFF }
`;

type Output = { colorScheme: "light" | "dark"; path: string };
type CaptureOptions = Display & { appLang: AppLanguage; outputs: Output[] };

export async function captureScene(
  preview: Preview,
  scene: Scene,
  { appLang, outputs, ...display }: CaptureOptions,
): Promise<void> {
  const t = await createInstance().init({
    lng: appLang,
    resources: { [appLang]: { translation: LOCALES[appLang] } },
    interpolation: { escapeValue: false },
  });
  preview.api.model.reset();
  const { page, client } = await preview.openApp(display, {
    ...scene,
    settings: { appLang, ...scene.settings },
  });
  page.on("pageerror", (error) => console.error(`${scene.name}: ${error.message}`));

  try {
    await page.addStyleTag({ content: PHONE_STYLES });
    await page.getByRole("button").first().waitFor();
    await scene.prepare?.({
      page,
      client,
      api: preview.api,
      t,
      // The last match belongs to the topmost screen or sheet.
      pressControl: (role, name) => page.getByRole(role, { name, exact: true }).last().click(),
    });
  } finally {
    // After a failure, the images show where the scene stopped.
    for (const { colorScheme, path } of outputs) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path });
    }
    await page.context().close();
  }
}
