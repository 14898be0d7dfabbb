import { parseArgs } from "node:util";

import { z } from "zod";

import { APP_LANGUAGES } from "../../locales";
import { startPreview } from "../../tests/browser/preview";
import { captureScene } from "./capture-scene";
import { SCENES } from "./scenes";

const OUTPUT_DIRECTORY = "screenshots";

// npm run screenshots -- [scene name prefix...] [--size 360x640] [--theme dark] [--lang ta]
const { values, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: "string", default: "412x915" },
    theme: { type: "string", multiple: true, default: ["light", "dark"] },
    lang: { type: "string", default: "en" },
  },
});
const [width, height] = z
  .tuple([z.coerce.number(), z.coerce.number()])
  .parse(values.size.split("x"));
const colorSchemes = z.array(z.enum(["light", "dark"])).parse(values.theme);
const appLang = z.enum(APP_LANGUAGES).parse(values.lang);
const scenes = SCENES.filter(
  ({ name }) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
);

const preview = await startPreview();
for (const scene of scenes) {
  const outputs = colorSchemes.map((colorScheme) => ({
    colorScheme,
    path: `${OUTPUT_DIRECTORY}/${values.size}-${appLang}/${scene.name}-${colorScheme}.png`,
  }));
  try {
    await captureScene(preview, scene, { width, height, scale: 1, appLang, outputs });
    console.log(outputs.map(({ path }) => path).join("\n"));
  } catch (error) {
    console.error(`scene ${scene.name} failed:`, error);
    process.exitCode = 1;
  }
}
await preview.close();
