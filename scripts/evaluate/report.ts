/** One row of the accuracy report. */
export type Figure = {
  name: string;
  /** From 0 to 1. NaN if `sampleCount` is 0. */
  value: number;
  /** The number of samples that `value` was measured on. */
  sampleCount: number;
};

/** Returns the share of `samples` that satisfy `predicate`. */
export function measureShare<Sample>(
  name: string,
  samples: Sample[],
  predicate: (sample: Sample) => boolean,
): Figure {
  const sampleCount = samples.length;
  return { name, value: samples.filter(predicate).length / sampleCount, sampleCount };
}

/** Returns one line for each figure, with the values aligned as percentages. */
export function formatFigures(figures: Figure[]): string {
  const lines = figures.map(({ name, value, sampleCount }) => {
    const percentage = sampleCount === 0 ? "n/a" : `${(value * 100).toFixed(2)}%`;
    return `${percentage.padStart(8)}  ${name} (n = ${sampleCount})`;
  });
  return lines.join("\n");
}
