export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `NaN` for no values. */
export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** Interpolates between the two nearest ranks. `fraction` is from 0 to 1. `NaN` for no values. */
export function computeQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const rank = (sortedValues.length - 1) * fraction;
  const lowerValue = sortedValues[Math.floor(rank)];
  return lowerValue + (sortedValues[Math.ceil(rank)] - lowerValue) * (rank % 1);
}

export function computeMedian(values: readonly number[]): number {
  return computeQuantile(values, 0.5);
}

/** The population standard deviation. */
export function computeStandardDeviation(values: readonly number[]): number {
  const mean = computeMean(values);
  return Math.sqrt(computeMean(values.map((value) => (value - mean) ** 2)));
}
