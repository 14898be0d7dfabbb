import { getSum } from "../statistics";

/** A failed check of a model's reply. Any problem causes the one retry. */
export type Problem = {
  /** A `fatal` problem rejects the reply. The others rank it; see `getPenalty`. */
  severity: "fatal" | "major" | "minor";
  /** Names the problem in error messages and logs. */
  code: string;
  /** Tells the model what to correct. It may quote the user's text, so it is never logged. */
  correction: string;
};

/** The result that a caller derives from a reply, and the problems that it found. */
export type Review<Result> = { result: Result; problems: Problem[] };

const PENALTY_BY_SEVERITY = { fatal: Infinity, major: 100, minor: 1 };

export function isFatal(problem: Problem): boolean {
  return problem.severity === "fatal";
}

/** Returns a number by which replies are ranked. Lower is better. */
export function getPenalty(problems: Problem[]): number {
  return getSum(problems.map(({ severity }) => PENALTY_BY_SEVERITY[severity]));
}
