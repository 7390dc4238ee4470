export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for an empty array, as the other functions here do. */
export function computeMean(values: readonly number[]): number {
  return values.length === 0 ? 0 : computeSum(values) / values.length;
}

export function computeMedian(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  return computeMean(sorted.slice(Math.ceil(sorted.length / 2) - 1, Math.floor(sorted.length / 2) + 1));
}

/** Returns the value below which `fraction` of the total weight lies. */
export function computeWeightedQuantile(
  samples: readonly { value: number; weight: number }[],
  fraction: number,
): number {
  let remainingWeight = fraction * computeSum(samples.map((sample) => sample.weight));
  for (const { value, weight } of [...samples].sort((a, b) => a.value - b.value)) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) return value;
  }
  return 0;
}
