import { describe, expect, it } from 'vitest';

import { estimateFoaledShare } from './foalingDistribution';

describe('estimateFoaledShare', () => {
  it.each([
    [320, 2],
    [330, 14],
    [340, 44],
    [350, 78],
    [360, 96],
  ])('after %i elapsed days is %i percent', (elapsedDays, expectedPercent) => {
    expect(Math.round(100 * estimateFoaledShare(elapsedDays + 1))).toBe(expectedPercent);
  });
});
