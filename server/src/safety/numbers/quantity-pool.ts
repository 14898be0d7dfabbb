import type { Value } from "./numerals";
import type { Quantity } from "./quantities";
import { areUnitsIn, type Unit } from "./terms";

/** A quantity with a unit is also indexed under "some", and one without under "none". */
type KeyUnit = Unit | "none" | "some";

type Amount = Pick<Quantity, "values" | "units" | "isInName">;

/** With "same", both quantities have the unit or neither has one. With "any", one may lack it. */
export type UnitRule = "same" | "any";

export type QuantityPool = {
  /** Removes and returns a quantity that equals `amount`. Digits are taken before words. */
  takeQuantity: (amount: Amount, unitRule: UnitRule) => Quantity | undefined;
  /** Returns true if a quantity equals `amount`, whether or not it has been taken. */
  isIndexed: (amount: Amount) => boolean;
  remaining: Set<Quantity>;
};

/** "Half an hour" equals "30 minutes". Doses have no such table: their unit must stay as it is. */
const DURATIONS: Partial<Record<KeyUnit, [size: number, baseUnit: Unit]>> = {
  hour: [60, "minute"],
  day: [24 * 60, "minute"],
  week: [7 * 24 * 60, "minute"],
  year: [12, "month"],
};

function createKey(value: Value, unit: KeyUnit): string {
  if (typeof value === "string") {
    return `${value} ${unit}`;
  }
  const [size, baseUnit] = DURATIONS[unit] ?? [1, unit];
  const baseValue = unit === "pm" && value >= 13 ? value - 12 : value * size;
  // Rounding removes the float error in a result such as 16.1 * 100000 or 20.3 - 12.
  const roundedValue = Number.isInteger(baseValue) ? baseValue : Number(baseValue.toPrecision(14));
  return `${roundedValue} ${baseUnit}`;
}

/** Returns a key for each value with each unit, and then for each value with `wildcard`. */
function listKeys({ values, units }: Amount, wildcard?: KeyUnit): string[] {
  const keyUnits: KeyUnit[] = units.length > 0 ? units : ["none"];
  const keys: string[] = [];
  for (const unit of wildcard ? [...keyUnits, wildcard] : keyUnits) {
    keys.push(...values.map((value) => createKey(value, unit)));
  }
  return keys;
}

function listIndexKeys(quantity: Quantity): string[] {
  return listKeys(quantity, quantity.units.length > 0 ? "some" : undefined);
}

function listSearchKeys(amount: Amount, unitRule: UnitRule): string[] {
  if (unitRule === "same") {
    return listKeys(amount);
  }
  const keys = listKeys(amount, amount.units.length > 0 ? "none" : "some");
  const [value] = amount.values;
  // "21 Uhr" translates "at nine".
  const isAfterNoon =
    areUnitsIn(amount.units, ["am", "pm"]) && typeof value === "number" && value >= 13;
  return isAfterNoon ? [...keys, createKey(value - 12, "none")] : keys;
}

/** Indexes `quantities`, so that each search takes constant time. */
export function createQuantityPool(quantities: Quantity[]): QuantityPool {
  const remaining = new Set(quantities);
  const stacks = new Map<string, Quantity[]>();
  const inDigits = quantities.filter(({ form }) => form === "digits");
  const inWords = quantities.filter(({ form }) => form !== "digits");
  const hasDigits = inDigits.length > 0;
  for (const quantity of [...inDigits, ...inWords].reverse()) {
    for (const key of listIndexKeys(quantity)) {
      const stack = stacks.get(key) ?? [];
      stack.push(quantity);
      stacks.set(key, stack);
    }
  }

  function canMatchAmount({ form, units }: Quantity, amount: Amount): boolean {
    // In a text that writes numbers in digits, a bare "एक" or "un" is an article, not a 1.
    const isBareOne = amount.values[0] === 1 && amount.units.length === 0 && units.length === 0;
    return form === "digits" || !(amount.isInName || (form === "words" && hasDigits && isBareOne));
  }

  function takeQuantity(amount: Amount, unitRule: UnitRule): Quantity | undefined {
    for (const key of listSearchKeys(amount, unitRule)) {
      const stack = stacks.get(key) ?? [];
      // A quantity is in several stacks, and leaves each one when it reaches the top.
      stack.length = stack.findLastIndex((quantity) => remaining.has(quantity)) + 1;
      const quantity = stack.at(-1);
      if (quantity && canMatchAmount(quantity, amount)) {
        remaining.delete(quantity);
        return quantity;
      }
    }
    return undefined;
  }

  function isIndexed(amount: Amount): boolean {
    return listSearchKeys(amount, "any").some((key) => stacks.has(key));
  }

  return { takeQuantity, isIndexed, remaining };
}
