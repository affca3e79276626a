import { describe, expect, it } from 'vitest';

import { buildFoaledPregnancy, buildPregnancy } from '@test/builders';

import { getFeedingStage } from './feeding';

describe('getFeedingStage', () => {
  it.each([
    [121, '2026-09-11', 'early'],
    [122, '2026-09-12', 'middle'],
    [243, '2027-01-11', 'middle'],
    [244, '2027-01-12', 'late'],
    [380, '2027-05-28', 'late'],
  ])('on day %i (%s) is %s', (_day, today, expectedStage) => {
    expect(getFeedingStage(buildPregnancy(), today)).toBe(expectedStage);
  });

  it('is lactation from the day of the birth', () => {
    expect(getFeedingStage(buildFoaledPregnancy(), '2027-04-16')).toBe('lactation');
  });

  it('is undefined more than six months after the birth', () => {
    expect(getFeedingStage(buildFoaledPregnancy(), '2027-10-17')).toBeUndefined();
  });

  it('is undefined from the day of a loss', () => {
    const pregnancy = buildPregnancy({ outcome: 'lost', endDate: '2026-08-22' });

    expect(getFeedingStage(pregnancy, '2026-08-22')).toBeUndefined();
  });
});
