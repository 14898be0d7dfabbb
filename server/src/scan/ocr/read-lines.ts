import { DETECT } from "@lehja/contract";

import { getMean } from "../../statistics";
import { rereadBengaliNumbers } from "./bengali-numbers";
import { readCleanLines } from "./body-text";
import { checkFractions } from "./fractions";
import { restoreHanForms } from "./han-forms";
import { refineLatinLines } from "./latin-lines";
import { getLegibility, isUnreadText } from "./legibility";
import {
  readWithModels,
  readWithPaddle,
  RELIABLE_SCORE,
  type Line,
  type ReadingContext,
} from "./line-reading";
import {
  isBodyText,
  isVertical,
  reverseRegion,
  type LineRegion,
  type TextLine,
} from "./line-region";
import type { UnreadText } from "./ocr-task";
import { restoreRupeeSigns } from "./rupee-signs";
import { findUnexpectedModel, getExpectedModels } from "./script-selection";
import { joinTokens } from "./tokens";
import { markUncertainDigits, maskUncertainNumbers } from "./uncertain-numbers";

const SAMPLE_LINE_COUNT = 3;
const MIN_REVERSED_SCORE = 0.7;
const MIN_BODY_LINE_COUNT = 8;
const MIN_CLEAN_PRINT_SCORE = 0.9;

async function readExpectedScripts(
  context: ReadingContext,
  regions: LineRegion[],
): Promise<Line[]> {
  const lines: Line[] = [];
  for (const region of regions) {
    lines.push(await readWithPaddle(context, region));
  }
  return readWithModels(context, lines, getExpectedModels(context.languages));
}

function getMeanScore(lines: Line[]): number {
  return getMean(lines.map(({ score }) => score));
}

/**
 * Reads parallel `regions` in the direction in which the longest of them read better. One line
 * cannot decide for itself, since 106 upside down is a plausible 901.
 */
async function readParallelLines(context: ReadingContext, regions: LineRegion[]): Promise<Line[]> {
  const otherRegions = regions.toSorted((a, b) => b.length - a.length);
  const sampleRegions = otherRegions.splice(0, SAMPLE_LINE_COUNT);
  const sample = await readExpectedScripts(context, sampleRegions);

  const isUpright = sample.some(
    ({ region, score }) => !isVertical(region) && score >= RELIABLE_SCORE,
  );
  if (!isUpright) {
    const reversed = await readExpectedScripts(context, sampleRegions.map(reverseRegion));
    if (getMeanScore(reversed) > Math.max(MIN_REVERSED_SCORE, getMeanScore(sample))) {
      return [
        ...reversed,
        ...(await readExpectedScripts(context, otherRegions.map(reverseRegion))),
      ];
    }
  }
  return [...sample, ...(await readExpectedScripts(context, otherRegions))];
}

async function readAllScripts(context: ReadingContext, regions: LineRegion[]): Promise<Line[]> {
  const horizontalRegions = regions.filter((region) => !isVertical(region));
  let lines = [
    ...(await readParallelLines(context, horizontalRegions)),
    ...(await readParallelLines(context, regions.filter(isVertical))),
  ];
  if (context.languages.sourceLang === DETECT) {
    const model = await findUnexpectedModel(context, lines);
    lines = model ? await readWithModels(context, lines, [model]) : lines;
  }
  lines = await rereadBengaliNumbers(context, lines);
  lines = await restoreRupeeSigns(context, lines);
  lines = await refineLatinLines(context, lines);
  return checkFractions(context, lines);
}

/** On a page of body text, a sample shows which model can read most of the other lines by itself. */
async function readPage(context: ReadingContext, regions: LineRegion[]): Promise<Line[]> {
  const bodyRegions = regions.filter(isBodyText).sort((a, b) => b.length - a.length);
  if (bodyRegions.length < MIN_BODY_LINE_COUNT) {
    return readAllScripts(context, regions);
  }
  const sampleRegions = bodyRegions.splice(0, SAMPLE_LINE_COUNT);
  const sample = await readAllScripts(context, sampleRegions);
  const model = getMeanScore(sample) >= MIN_CLEAN_PRINT_SCORE && sample[0]?.model;
  const cleanLines = model ? await readCleanLines(context, bodyRegions, model) : [];

  const finishedRegions = new Set([...sampleRegions, ...cleanLines.map(({ region }) => region)]);
  const otherRegions = regions.filter((region) => !finishedRegions.has(region));
  return [...sample, ...cleanLines, ...(await readAllScripts(context, otherRegions))];
}

/** Returns one reading for each of `regions` that holds legible text, and reports the others. */
export async function readLines(
  context: ReadingContext,
  regions: LineRegion[],
): Promise<UnreadText & { lines: TextLine[] }> {
  const allLines = await readPage(context, regions);
  const legibleLines = allLines.filter((line) => getLegibility(line) === "legible");
  const uncertainLines = allLines.filter((line) => getLegibility(line) === "uncertain");

  const imageText = legibleLines.map(({ tokens }) => joinTokens(tokens)).join("\n");
  const { sourceLang } = context.languages;
  const lines = await Promise.all(
    legibleLines.map(async (line) => {
      const tokens = line.tokens.map(markUncertainDigits);
      const text = await restoreHanForms({ ...line, tokens }, imageText, sourceLang);
      return { region: line.region, text: maskUncertainNumbers(text) };
    }),
  );
  return {
    lines,
    hasUnreadText: allLines.some(isUnreadText),
    uncertainReadings: uncertainLines.map(({ tokens }) => joinTokens(tokens)),
  };
}
