import { DETECT, getBaseTag, getLanguage } from "@lehja/contract";

import { getSum } from "../../statistics";
import { readWithModel, RELIABLE_SCORE, type Line, type ReadingContext } from "./line-reading";
import { getAspectRatio } from "./line-region";
import type { OcrLanguages } from "./ocr-task";
import { findTesseractModel, SCRIPT_MODELS, type TesseractModel } from "./tesseract-models";
import { joinTokens } from "./tokens";

const LOW_SCORE_THRESHOLD = 0.7;
/** Other scripts are tried if this share of the text's area has a low score. */
const MIN_LOW_SCORE_AREA_SHARE = 0.25;
const SAMPLE_LINE_COUNT = 2;
/** Some model reads any one or two shapes with confidence. */
const MIN_SAMPLE_LENGTH = 3;
const MIN_SAMPLE_ASPECT_RATIO = 1.5;

/** Returns the models, other than Latin ones, that every line is tried with. */
export function getExpectedModels({
  sourceLang,
  homeLang,
  hintLang,
}: OcrLanguages): TesseractModel[] {
  let tags = [sourceLang];
  if (sourceLang === DETECT) {
    tags = [hintLang ?? homeLang, homeLang];
  } else if (getLanguage(sourceLang).isIndian) {
    // Public signs in India repeat their text in Hindi.
    tags = [getBaseTag(sourceLang), "hi"];
  }
  const models = tags.flatMap((tag) => findTesseractModel(tag) ?? []);
  return models.filter(
    ({ name, script }, index) =>
      script !== "Latn" && models.findIndex((model) => model.name === name) === index,
  );
}

function getArea({ region }: Line): number {
  return region.length * region.height;
}

/** Returns how much better `reading` is than `line`, if it is reliable evidence of its script. */
function getGain(line: Line, reading: Line): number {
  const isEvidence =
    reading.score >= RELIABLE_SCORE && joinTokens(reading.tokens).length >= MIN_SAMPLE_LENGTH;
  return isEvidence ? reading.score - line.score : 0;
}

/** If much of the text has a low score, returns the model of the script that reads a sample best. */
export async function findUnexpectedModel(
  context: ReadingContext,
  lines: Line[],
): Promise<TesseractModel | undefined> {
  const lowScoreLines = lines.filter(
    ({ region, score }) =>
      score < LOW_SCORE_THRESHOLD && getAspectRatio(region) >= MIN_SAMPLE_ASPECT_RATIO,
  );
  if (getSum(lowScoreLines.map(getArea)) <= MIN_LOW_SCORE_AREA_SHARE * getSum(lines.map(getArea))) {
    return undefined;
  }

  const sample = lowScoreLines.sort((a, b) => getArea(b) - getArea(a)).slice(0, SAMPLE_LINE_COUNT);
  const expectedScripts = getExpectedModels(context.languages).map(({ script }) => script);
  const models = SCRIPT_MODELS.filter(
    ({ script }) => script !== "Latn" && !expectedScripts.includes(script),
  );
  const gains = await context.tesseractPool.mapItems(models, async (model, recognize) => {
    context.throwIfCancelled();
    let gain = 0;
    for (const line of sample) {
      const reading = await readWithModel(line, model, (image, variant) =>
        recognize(image, variant, { canRetry: false }),
      );
      gain += getGain(line, reading);
    }
    return gain;
  });
  const bestGain = Math.max(...gains);
  return bestGain > 0 ? models[gains.indexOf(bestGain)] : undefined;
}
