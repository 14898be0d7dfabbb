export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 if `values` is empty. */
export function getMean(values: number[]): number {
  return values.length === 0 ? 0 : getSum(values) / values.length;
}

/** Returns the value that `share` of `values` lie below, or 0 if `values` is empty. */
export function getQuantile(values: number[], share: number): number {
  return Float64Array.from(values).sort()[Math.floor(values.length * share)] ?? 0;
}
