import { createWorker, OEM, PSM } from "tesseract.js";

import { CONSERVATIVE_INK_STYLE, DEFAULT_INK_STYLE } from "./ink";
import { renderInk, type LineImage } from "./line-image";
import { ENGLISH_MODEL, type TesseractModel } from "./tesseract-models";
import { SYLLABLE_SCRIPTS, toTokens } from "./tesseract-tokens";
import { getConfidence, type Token } from "./tokens";

/** Returns one token for each word of the line. By default a poor reading is retried once. */
export type TesseractRecognizer = (
  image: LineImage,
  model: TesseractModel,
  options?: { canRetry: boolean },
) => Promise<Token[]>;

export type TesseractPool = {
  /** Maps `items` on all of the pool's threads. One call must finish before the next starts. */
  mapItems: <Item, Result>(
    items: readonly Item[],
    mapItem: (item: Item, recognize: TesseractRecognizer) => Promise<Result>,
  ) => Promise<Result[]>;
};

/** A thread for each model would take over 1 GB, so these threads switch between models. */
const THREAD_COUNT = 2;
/** A line with a word below this confidence is retried. */
const MIN_WORD_CONFIDENCE = 0.75;

/** A Tesseract config file. It overrides the config inside each model. */
const TESSERACT_CONFIG = `# Warnings would go to stderr.
debug_file /dev/null
preserve_interword_spaces 1
# Line images are already dark on light.
tessedit_do_invert 0
# Some models also load a second one, if an earlier scan happened to use it.
tessedit_load_sublangs
# The Chinese and Japanese models set these globally. Fixed values keep scans independent.
edges_use_new_outline_complexity T
edges_children_fix T
edges_children_count_limit 1000
edges_max_children_per_outline 20
textord_force_make_prop_words T
`;

async function startRecognizer(dataDirectory: string): Promise<TesseractRecognizer> {
  let modelName = ENGLISH_MODEL.name;
  const options = { langPath: dataDirectory, cacheMethod: "none" };
  const worker = await createWorker(modelName, OEM.LSTM_ONLY, options, TESSERACT_CONFIG);

  async function recognizeWords(png: Buffer, model: TesseractModel, mode: PSM): Promise<Token[]> {
    await worker.setParameters({
      tessedit_pageseg_mode: mode,
      tessedit_char_blacklist: model.excludedLetters ?? "",
    });
    const { data } = await worker.recognize(png, {}, { text: true, blocks: true });
    return toTokens(data, model.script);
  }

  return async (image, model, { canRetry } = { canRetry: true }) => {
    if (model.name !== modelName) {
      await worker.reinitialize(model.name);
      modelName = model.name;
    }
    const ink = await renderInk(image, DEFAULT_INK_STYLE);
    const words = await recognizeWords(ink, model, PSM.SINGLE_LINE);
    const isConfident =
      words.length > 0 && words.every(({ confidence }) => confidence >= MIN_WORD_CONFIDENCE);
    const isAlsoReadByPaddle = model.script === "Latn" || model.script === "Hant";
    if (!canRetry || isAlsoReadByPaddle || isConfident) {
      return words;
    }
    // RAW_LINE loses spaces, but skips the layout analysis that takes some short words for noise.
    const isRaw = words.length === 0 || SYLLABLE_SCRIPTS.includes(model.script);
    const fallbackMode = isRaw ? PSM.RAW_LINE : PSM.SINGLE_LINE;
    const fallbackInk = await renderInk(image, CONSERVATIVE_INK_STYLE);
    const fallbackWords = await recognizeWords(fallbackInk, model, fallbackMode);
    return getConfidence(fallbackWords) > getConfidence(words) ? fallbackWords : words;
  };
}

export async function startTesseractPool(dataDirectory: string): Promise<TesseractPool> {
  const recognizers = await Promise.all(
    Array.from({ length: THREAD_COUNT }, () => startRecognizer(dataDirectory)),
  );

  return {
    async mapItems(items, mapItem) {
      const results: Awaited<ReturnType<typeof mapItem>>[] = [];
      // The threads share one iterator, so each takes the next item as soon as it is free.
      const entries = items.entries();
      const runs = recognizers.map(async (recognize) => {
        for (const [index, item] of entries) {
          results[index] = await mapItem(item, recognize);
        }
      });
      // A failure is thrown only once every thread is idle.
      await Promise.allSettled(runs);
      await Promise.all(runs);
      return results;
    },
  };
}
