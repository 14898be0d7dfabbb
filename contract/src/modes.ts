import { z } from "zod";

/** The situations, in picker order. */
export const MODES = [
  "casual",
  "restaurant",
  "travel",
  "medical",
  "business",
  "shopping",
  "emergency",
  "education",
] as const;

export const modeSchema = z.enum(MODES);
export type Mode = z.infer<typeof modeSchema>;

/** The only mode on the Free plan. */
export const FREE_MODE = "casual" satisfies Mode;

/** Returns true for the modes that flag dosage, danger and urgency terms. */
export function isSafetyMode(mode: Mode): boolean {
  return mode === "medical" || mode === "emergency";
}
