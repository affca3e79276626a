// Gestation length in elapsed days, from 19,315 Hanoverian records (Celle state stud).
const MEAN_ELAPSED_DAYS = 341.7;
const STANDARD_DEVIATION_DAYS = 10.7;

/** Returns the normal density on `gestationDay`, scaled so that the peak is 1. */
export function getRelativeFoalingDensity(gestationDay: number): number {
  const elapsedDays = gestationDay - 1;
  const standardScore = (elapsedDays - MEAN_ELAPSED_DAYS) / STANDARD_DEVIATION_DAYS;
  return Math.exp(-(standardScore ** 2) / 2);
}

/** Returns the share of mares (0 to 1) that have foaled by `gestationDay`, by the midpoint rule. */
export function estimateFoaledShare(gestationDay: number): number {
  let area = 0;
  for (let day = 1; day <= gestationDay; day += 1) {
    area += getRelativeFoalingDensity(day - 0.5);
  }
  return area / (STANDARD_DEVIATION_DAYS * Math.sqrt(2 * Math.PI));
}
