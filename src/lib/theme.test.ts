import { describe, expect, test } from "vitest";

import { PALETTES, TONES, type ColorName } from "./theme";

const WCAG_AA_RATIO = 4.5;

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...(["text", "textSecondary", "accent", "danger", "allergen"] as const).flatMap(
    (color): [ColorName, ColorName][] => [
      [color, "background"],
      [color, "surface"],
      [color, "accentSurface"],
    ],
  ),
  ...[TONES.danger, TONES.allergen].flatMap(
    ({ foreground, background }): [ColorName, ColorName][] => [
      [foreground, background],
      ["text", background],
      ["accent", background],
    ],
  ),
  ["onAccent", "accent"],
  ["onAccent", "danger"],
  // The toast.
  ["surface", "text"],
  ["accentSurface", "text"],
];

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color: string) {
  const getChannel = (index: number) => {
    const value = parseInt(color.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))("the %s palette", (_scheme, palette) => {
  test.each(TEXT_PAIRS)("%s on %s meets WCAG AA", (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(
      WCAG_AA_RATIO,
    );
  });
});
