import { getGestationMonth } from './gestation';

/** Rounded sizes at the end of each month, for a foal that is born at about 50 kg. */
export const GROWTH_STAGES = [
  { month: 1, animal: 'honeybee', lengthCm: 1, weightGrams: 0.2 },
  { month: 2, animal: 'mouse', lengthCm: 6, weightGrams: 20 },
  { month: 3, animal: 'chipmunk', lengthCm: 14, weightGrams: 130 },
  { month: 4, animal: 'hedgehog', lengthCm: 25, weightGrams: 1000 },
  { month: 5, animal: 'rabbit', lengthCm: 35, weightGrams: 2500 },
  { month: 6, animal: 'cat', lengthCm: 55, weightGrams: 5000 },
  { month: 7, animal: 'badger', lengthCm: 60, weightGrams: 9000 },
  { month: 8, animal: 'beaver', lengthCm: 70, weightGrams: 15_000 },
  { month: 9, animal: 'dog', lengthCm: 80, weightGrams: 23_000 },
  { month: 10, animal: 'goat', lengthCm: 90, weightGrams: 33_000 },
  { month: 11, animal: 'ewe', lengthCm: 100, weightGrams: 50_000 },
] as const;

export type GrowthStage = (typeof GROWTH_STAGES)[number];
export type Animal = GrowthStage['animal'];

const FINAL_GROWTH_STAGE = GROWTH_STAGES[10];

/** Returns the stage of the month in progress. Every day after month 11 has the final stage. */
export function getGrowthStage(gestationDay: number): GrowthStage {
  return GROWTH_STAGES[getGestationMonth(gestationDay) - 1] ?? FINAL_GROWTH_STAGE;
}
