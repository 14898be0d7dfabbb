export type Palette = {
  background: string;
  surface: string;
  border: string;
  text: string;
  textSecondary: string;
  accent: string;
  /** Text on `accent` and on `danger`. */
  onAccent: string;
  accentSurface: string;
  danger: string;
  dangerSurface: string;
  allergen: string;
  allergenSurface: string;
  ripple: string;
  scrim: string;
};

export type ColorName = keyof Palette;
export type ColorScheme = "light" | "dark";

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    background: "#EEF1F3",
    surface: "#FFFFFF",
    border: "#D8DEE2",
    text: "#14181B",
    textSecondary: "#5A646B",
    accent: "#0B7285",
    onAccent: "#FFFFFF",
    accentSurface: "#DDF1F4",
    danger: "#B42318",
    dangerSurface: "#FEE4E2",
    allergen: "#8A4B00",
    allergenSurface: "#FFEFC7",
    ripple: "#14181B1F",
    scrim: "#00000080",
  },
  dark: {
    background: "#0B0E10",
    surface: "#1A1F23",
    border: "#2E363C",
    text: "#E6EAED",
    textSecondary: "#9AA5AD",
    accent: "#4CC9DB",
    onAccent: "#04252B",
    accentSurface: "#12343A",
    danger: "#FF9B92",
    dangerSurface: "#46191A",
    allergen: "#FFC861",
    allergenSurface: "#40300C",
    ripple: "#E6EAED29",
    scrim: "#000000A6",
  },
};

/** A foreground and background pair for notices and badges. */
export const TONES = {
  accent: { foreground: "accent", background: "accentSurface" },
  danger: { foreground: "danger", background: "dangerSurface" },
  allergen: { foreground: "allergen", background: "allergenSurface" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const CORNER_RADIUS = 8;
export const SCREEN_PADDING = 12;
/** The gap between stacked cards and buttons. */
export const SECTION_GAP = 10;
export const MIN_TOUCH_SIZE = 48;
