import { existsSync } from "node:fs";
import path from "node:path";

import { exitWithError, StartupError } from "../../server/src/startup-error";
import { evaluateAllergens } from "./allergens";
import { evaluateDetection } from "./detection";
import { evaluateFlags } from "./flags";
import { evaluateChrf, evaluateFormality } from "./model-quality";
import { evaluateNumbers } from "./numbers";
import { evaluatePhotos } from "./photos";
import { formatFigures, type Figure } from "./report";
import { evaluateScript } from "./script";
import { evaluateSentences } from "./sentences";

type Measure = {
  name: string;
  evaluate: (dataDirectory: string) => Promise<Figure[]>;
  needsModel?: boolean;
};

const MEASURES: Measure[] = [
  { name: "numbers", evaluate: evaluateNumbers },
  { name: "script", evaluate: evaluateScript },
  { name: "sentences", evaluate: evaluateSentences },
  { name: "allergens", evaluate: evaluateAllergens },
  { name: "flags", evaluate: evaluateFlags },
  { name: "detection", evaluate: evaluateDetection },
  { name: "photos", evaluate: evaluatePhotos },
  { name: "chrf", evaluate: evaluateChrf, needsModel: true },
  { name: "formality", evaluate: evaluateFormality, needsModel: true },
];

const USAGE = `Usage: npm run evaluate -- <data directory> [measure ...]
Measures: ${MEASURES.map(({ name }) => name).join(", ")}`;

function getMeasure(name: string): Measure {
  const measure = MEASURES.find((candidate) => candidate.name === name);
  if (!measure) {
    throw new StartupError(`Unknown measure "${name}".\n${USAGE}`);
  }
  return measure;
}

function resolveDataDirectory(argument: string | undefined): string {
  if (argument === undefined) {
    throw new StartupError(USAGE);
  }
  // npm runs a script in the package's root, and keeps the caller's directory in INIT_CWD.
  const dataDirectory = path.resolve(process.env.INIT_CWD ?? "", argument);
  if (!existsSync(dataDirectory)) {
    throw new StartupError(`Data directory ${dataDirectory} does not exist.\n${USAGE}`);
  }
  return dataDirectory;
}

try {
  const [directoryArgument, ...names] = process.argv.slice(2);
  const dataDirectory = resolveDataDirectory(directoryArgument);
  const measures = names.length > 0 ? names.map(getMeasure) : MEASURES;
  for (const { name, evaluate, needsModel } of measures) {
    console.log(`\n${name}`);
    if (needsModel && !process.env.LLM_BASE_URL) {
      console.log("  Skipped. Set LLM_BASE_URL and LLM_MODEL to measure a real model.");
    } else {
      console.log(formatFigures(await evaluate(dataDirectory)));
    }
  }
} catch (error) {
  exitWithError(error);
}
