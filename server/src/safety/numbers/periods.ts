import { DOSE_FORMS, DOSE_UNITS, type Unit } from "./terms";
import type { Token } from "./tokens";

const PERIOD_UNITS: Unit[] = ["hour", "day", "week", "month"];
const DOSAGE_UNITS: Unit[] = [...DOSE_UNITS, ...DOSE_FORMS, "iu", "times"];

function hasUnitIn(token: Token, units: Unit[]): boolean {
  return token.units.some((unit) => units.includes(unit));
}

/** Returns the tokens that name a single period: "weekly", "per day", "1日", but not "5 days". */
function listPeriods(tokens: Token[]): Token[] {
  return tokens.filter((token, index) => {
    const countToken = token.kind === "unit" && token.link !== "other" ? tokens[index - 1] : token;
    const count = countToken?.value ?? NaN;
    return hasUnitIn(token, PERIOD_UNITS) && (count === 1 || Number.isNaN(count));
  });
}

function listUnsharedPeriods(periods: Token[], otherPeriods: Token[]): Token[] {
  const otherUnits = [...new Set(otherPeriods.flatMap(({ units }) => units))];
  return periods.filter((period) => !hasUnitIn(period, otherUnits));
}

/** Returns the source's periods that the translation replaces with another: "weekly" with "daily". */
export function findChangedPeriods(sourceTokens: Token[], targetTokens: Token[]): Token[] {
  // Without a dose or a frequency, such words are often idiom: "good day", "quelle heure".
  if (!sourceTokens.some((token) => hasUnitIn(token, DOSAGE_UNITS))) {
    return [];
  }
  const sourcePeriods = listPeriods(sourceTokens);
  const targetPeriods = listPeriods(targetTokens);
  const hasAddedPeriod = listUnsharedPeriods(targetPeriods, sourcePeriods).length > 0;
  return hasAddedPeriod ? listUnsharedPeriods(sourcePeriods, targetPeriods) : [];
}
