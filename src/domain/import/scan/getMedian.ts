/** The lower median; 0 for no values. */
export function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor((values.length - 1) / 2)] ?? 0;
}
