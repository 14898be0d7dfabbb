/** The units that a translation must keep. */
export const DOSE_UNITS = ["mcg", "mg", "g", "ml"] as const;
/** Before these units, a separator has only the meaning that the language gives it. */
export const MEASUREMENT_UNITS = [...DOSE_UNITS, "kg", "l", "iu"] as const;
export const DOSE_FORMS = ["tablet", "drop", "teaspoon", "tablespoon"] as const;
const TIME_UNITS = ["times", "minute", "hour", "day", "week", "month", "year", "am", "pm"] as const;

export const UNITS = [...MEASUREMENT_UNITS, ...DOSE_FORMS, ...TIME_UNITS, "monthOfYear"] as const;
export type Unit = (typeof UNITS)[number];

/** A word or phrase and its meaning. docs/safety.md has an example of each kind. */
export type Term = {
  text: string;
  kind:
    | "number"
    | "scale"
    | "optionalScale"
    | "offset"
    | "amount"
    | "optionalAmount"
    | "unit"
    | "period"
    | "connector"
    | "exception";
  /** NaN for a unit, a period, a connector and an exception. */
  value: number;
  /** Every unit that the term can mean: French "heures" is a duration or a time of day. */
  units: Unit[];
};

/** Returns true if `units` is not empty, and all of them are in `group`. */
export function areUnitsIn(units: Unit[], group: readonly Unit[]): boolean {
  return units.length > 0 && units.every((unit) => group.includes(unit));
}
