import { cp } from "node:fs/promises";

import { startPreview } from "../../tests/browser/preview";
import { captureScene } from "./capture-scene";
import type { Scene } from "./scene";
import { SCENES } from "./scenes";

const CAPTURE_DIRECTORY = "screenshots/store";
const STORE_DIRECTORY = "fastlane/metadata/android/en-IN/images/phoneScreenshots";
/** 1080×1920 pixels. Google Play refuses an image that is over twice as tall as it is wide. */
const DISPLAY = { width: 432, height: 768, scale: 2.5 };
/** The fake ad banner, and the fake model server's placeholder translation. */
const FAKE_CONTENT = /Sample ad|\[SAMPLE\]/;

const SCREENSHOTS = [
  { sceneName: "translate-restaurant", colorScheme: "light" },
  { sceneName: "translate-medical", colorScheme: "dark" },
  { sceneName: "voice-conversation", colorScheme: "light" },
  { sceneName: "camera-menu", colorScheme: "light" },
  { sceneName: "history-list", colorScheme: "dark" },
  { sceneName: "emergency-phrases", colorScheme: "light" },
] as const;

/** Returns the scene `name`, extended to fail if it shows anything that the release lacks. */
function getStoreScene(name: string): Scene {
  const scene = SCENES.find((candidate) => candidate.name === name);
  if (!scene) {
    throw new Error(`no scene is named ${name}`);
  }
  return {
    ...scene,
    async prepare(context) {
      await scene.prepare?.(context);
      if ((await context.page.getByText(FAKE_CONTENT).count()) > 0) {
        throw new Error(`scene ${name} shows text that matches ${FAKE_CONTENT}`);
      }
    },
  };
}

const preview = await startPreview();
try {
  for (const [index, { sceneName, colorScheme }] of SCREENSHOTS.entries()) {
    const path = `${CAPTURE_DIRECTORY}/${index + 1}.png`;
    const outputs = [{ colorScheme, path }];
    await captureScene(preview, getStoreScene(sceneName), { ...DISPLAY, appLang: "en", outputs });
  }
} finally {
  await preview.close();
}

// A failed scene is captured too, so the images are copied only after all have succeeded.
await cp(CAPTURE_DIRECTORY, STORE_DIRECTORY, { recursive: true });
console.log(`Wrote ${SCREENSHOTS.length} screenshots to ${STORE_DIRECTORY}`);
