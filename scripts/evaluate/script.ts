import { isInTargetScript } from "../../server/src/safety/script-check";
import { measureShare, type Figure } from "./report";
import { readTextPairs } from "./text-pairs";

export async function evaluateScript(dataDirectory: string): Promise<Figure[]> {
  const pairs = await readTextPairs(dataDirectory, "script-pairs.jsonl");
  return [measureShare("Correct translations rejected", pairs, (pair) => !isInTargetScript(pair))];
}
