import type { Quantity } from "./quantities";
import { createQuantityPool, type QuantityPool, type UnitRule } from "./quantity-pool";

function matchValues(
  pool: QuantityPool,
  otherPool: QuantityPool,
  unitRule: UnitRule,
  isIncluded: (quantity: Quantity) => boolean,
): void {
  for (const quantity of pool.remaining) {
    if (isIncluded(quantity) && otherPool.takeQuantity(quantity, unitRule)) {
      pool.remaining.delete(quantity);
    }
  }
}

/** Matches "8:30" with "8時30分". A dose has no parts: "1/2 tablet" is not "1-2 tablets". */
function matchParts(pool: QuantityPool, otherPool: QuantityPool): void {
  for (const quantity of pool.remaining) {
    const { parts, units } = quantity;
    const isDivisible =
      parts.length > 0 && (units.length === 0 || units.includes("am") || units.includes("pm"));
    const amounts = parts.map((part, index) => ({
      values: [part],
      units: index === 0 ? units : [],
      isInName: false,
    }));
    if (
      isDivisible &&
      amounts.every(otherPool.isIndexed) &&
      amounts.every((amount) => otherPool.takeQuantity(amount, "any"))
    ) {
      pool.remaining.delete(quantity);
    }
  }
}

/** Pairs equal quantities one to one, by the strictest rule first, and returns those that remain. */
export function findUnmatchedQuantities(
  sourceQuantities: Quantity[],
  targetQuantities: Quantity[],
): { missing: Set<Quantity>; added: Set<Quantity> } {
  const source = createQuantityPool(sourceQuantities);
  const target = createQuantityPool(targetQuantities);
  matchValues(source, target, "same", ({ form, units }) => form === "digits" && units.length > 0);
  matchValues(source, target, "same", ({ form, units }) => form !== "digits" && units.length > 0);
  matchValues(source, target, "any", ({ form }) => form === "digits");
  matchValues(target, source, "any", ({ form }) => form === "digits");
  matchParts(source, target);
  matchParts(target, source);
  matchValues(source, target, "any", ({ form }) => form !== "digits");

  // A translation may repeat a number of the source.
  const added = [...target.remaining].filter((quantity) => !source.isIndexed(quantity));
  return { missing: source.remaining, added: new Set(added) };
}
