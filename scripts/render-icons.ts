import sharp from "sharp";

import { PALETTES } from "../src/lib/theme";

type MarkColors = { bubble: string; echo: string };

type MarkImage = {
  path: string;
  colors: MarkColors;
  /** The diameter of the mark, as a fraction of `size`. */
  markScale: number;
  size?: number;
  /** Without it, the image is transparent. */
  background?: string;
};

const APP_DIRECTORY = "assets/images";
const PLAY_DIRECTORY = "fastlane/metadata/android/en-IN/images";

const { light, dark } = PALETTES;
const ON_ACCENT = { bubble: light.onAccent, echo: "#FFC861" };
const ON_LIGHT = { bubble: light.accent, echo: "#F2A92B" };
const ON_DARK = { bubble: dark.accent, echo: ON_ACCENT.echo };
const MONOCHROME = { bubble: "#FFFFFF", echo: "#FFFFFF" };

const ICON = { colors: ON_ACCENT, markScale: 0.8, background: light.accent };
/** A launcher shows the central 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_SCALE = 0.76 * (72 / 108);

const IMAGES: MarkImage[] = [
  { path: `${APP_DIRECTORY}/icon.png`, ...ICON },
  { path: `${APP_DIRECTORY}/icon-dark.png`, colors: ON_DARK, markScale: ICON.markScale },
  { path: `${APP_DIRECTORY}/icon-tinted.png`, ...ICON, colors: MONOCHROME, background: "#000000" },
  { path: `${APP_DIRECTORY}/icon-foreground.png`, colors: ON_ACCENT, markScale: ADAPTIVE_SCALE },
  { path: `${APP_DIRECTORY}/icon-monochrome.png`, colors: MONOCHROME, markScale: ADAPTIVE_SCALE },
  { path: `${APP_DIRECTORY}/splash-light.png`, colors: ON_LIGHT, markScale: 1 },
  { path: `${APP_DIRECTORY}/splash-dark.png`, colors: ON_DARK, markScale: 1 },
  { path: `${APP_DIRECTORY}/logo.png`, ...ICON, size: 256 },
  { path: `${PLAY_DIRECTORY}/icon.png`, ...ICON, size: 512 },
];

async function renderMarkImage({
  path,
  colors,
  markScale,
  size = 1024,
  background = "transparent",
}: MarkImage): Promise<void> {
  const stylesheet = Object.entries(colors)
    .map(([id, color]) => `#${id} { fill: ${color} !important }`)
    .join("\n");
  const mark = await sharp("assets/mark.svg", { svg: { stylesheet } })
    .resize(Math.round(size * markScale))
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: mark }])
    .toFile(path);
}

await Promise.all(IMAGES.map(renderMarkImage));
await sharp("assets/feature-graphic.svg")
  .removeAlpha()
  .toFile(`${PLAY_DIRECTORY}/featureGraphic.png`);
