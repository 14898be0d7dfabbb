import type { Size } from "./overlay-geometry";

/** `isRotated` text runs down the box, as the translation of a vertical line does. */
export type TextFit = { fontSize: number; isRotated: boolean };

const MAX_FONT_SIZE = 28;
const MIN_FONT_SIZE = 0.5;
const FONT_SIZE_STEP = 0.95;
/** Rotated text is harder to read, so it has to be this many times larger. */
const MIN_ROTATION_GAIN = 1.8;

/** Estimates, in ems, for the system fonts. The first pattern that matches applies. */
type Metrics = [RegExp, number][];

const CHARACTER_WIDTHS: Metrics = [
  [/[iljtfr.,:;'!|()]/, 0.35],
  [/[mwMW]/, 0.9],
  [/[a-z0-9]/, 0.59],
  [/\p{Mn}/u, 0.1],
  // Tamil to Sinhala, Myanmar, and the Chinese, Japanese and Korean blocks.
  [/[\u0B80-\u0DFF\u1000-\u109F\u2E80-\uD7AF\uFF00-\uFFEF]/, 1],
];
const DEFAULT_CHARACTER_WIDTH = 0.68;
const SPACE_WIDTH = 0.28;

const LINE_HEIGHTS: Metrics = [
  // Tibetan and Myanmar.
  [/[\u0F00-\u109F]/, 2.85],
  // Arabic.
  [/[\u0600-\u06FF]/, 1.95],
  // Kannada.
  [/[\u0C80-\u0CFF]/, 1.65],
  // Any other letter past the Latin, Greek and Cyrillic blocks.
  [/(?=\p{L})[\u0530-\uFFFF]/u, 1.5],
];
const DEFAULT_LINE_HEIGHT = 1.25;

/** A word, or one character of a script that wraps without spaces: Thai, Lao, Myanmar, Khmer, CJK. */
const UNBREAKABLE_RUN =
  /[^\s\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u2E80-\u9FFF\uFF00-\uFFEF]+\s*|\S\s*/g;

type Run = { width: number; spaceWidth: number };

function findMetric(metrics: Metrics, text: string): number | undefined {
  return metrics.find(([pattern]) => pattern.test(text))?.[1];
}

function getCharacterWidth(character: string): number {
  return findMetric(CHARACTER_WIDTHS, character) ?? DEFAULT_CHARACTER_WIDTH;
}

function measureRuns(paragraph: string): Run[] {
  return (paragraph.match(UNBREAKABLE_RUN) ?? []).map((run) => {
    const word = run.trimEnd();
    return {
      width: Array.from(word, getCharacterWidth).reduce((sum, width) => sum + width, 0),
      spaceWidth: (run.length - word.length) * SPACE_WIDTH,
    };
  });
}

/** Returns Infinity if a word is wider than `lineWidth`, since a split number would be misread. */
function countLines(runs: Run[], lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const { width, spaceWidth } of runs) {
    if (width > lineWidth) {
      return Infinity;
    }
    if (usedWidth + width > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    usedWidth += width + spaceWidth;
  }
  return lineCount;
}

/** Returns the largest font size, and the direction, at which `text` wraps within `box`. */
export function fitText(text: string, box: Size): TextFit {
  const paragraphs = text.split("\n").map(measureRuns);
  const lineHeight = findMetric(LINE_HEIGHTS, text) ?? DEFAULT_LINE_HEIGHT;

  function getTextHeight(fontSize: number, width: number): number {
    const lineCount = paragraphs.reduce((sum, runs) => sum + countLines(runs, width / fontSize), 0);
    return lineCount * lineHeight * fontSize;
  }

  function findFontSize(width: number, height: number): number {
    let fontSize = MAX_FONT_SIZE;
    while (fontSize > MIN_FONT_SIZE && getTextHeight(fontSize, width) > height) {
      fontSize *= FONT_SIZE_STEP;
    }
    return fontSize;
  }

  const uprightSize = findFontSize(box.width, box.height);
  const rotatedSize = findFontSize(box.height, box.width);
  const isRotated = rotatedSize > uprightSize * MIN_ROTATION_GAIN;
  return { fontSize: isRotated ? rotatedSize : uprightSize, isRotated };
}
