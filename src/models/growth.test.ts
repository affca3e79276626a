import { describe, expect, it } from 'vitest';

import { getGrowthStage, GROWTH_STAGES } from './growth';

const TYPICAL_ANIMAL_WEIGHTS_KG = {
  badger: 11,
  beaver: 20,
  cat: 4,
  chipmunk: 0.1,
  dog: 25,
  ewe: 56,
  goat: 34,
  hedgehog: 0.8,
  honeybee: 0.0001,
  mouse: 0.022,
  rabbit: 2.5,
};

const listNonIncreasingValues = (values) =>
  values.filter((value, index) => index > 0 && !(value > values[index - 1]));

describe('getGrowthStage', () => {
  it.each([
    [1, 'honeybee'],
    [30, 'honeybee'],
    [31, 'mouse'],
    [101, 'hedgehog'],
    [303, 'goat'],
    [304, 'ewe'],
  ])('compares day %i with a %s', (gestationDay, expectedAnimal) => {
    expect(getGrowthStage(gestationDay).animal).toBe(expectedAnimal);
  });

  it.each([335, 400])('stays at month 11 on day %i', (gestationDay) => {
    expect(getGrowthStage(gestationDay).month).toBe(11);
  });
});

describe('GROWTH_STAGES', () => {
  it('has a heavier animal each month', () => {
    const weights = GROWTH_STAGES.map(({ animal }) => TYPICAL_ANIMAL_WEIGHTS_KG[animal]);

    expect(listNonIncreasingValues(weights)).toEqual([]);
  });

  it.each(['lengthCm', 'weightGrams'])('increases %s each month', (field) => {
    expect(listNonIncreasingValues(GROWTH_STAGES.map((stage) => stage[field]))).toEqual([]);
  });
});
