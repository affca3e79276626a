import { describe, expect, it } from 'vitest';

import { toLocalTime, toTimestamp } from '@test/builders';

import { resolvePastTime } from './dates';

describe('resolvePastTime', () => {
  const now = toTimestamp('2027-04-17T00:10');

  it('reads 23:50 entered just after midnight as the previous day', () => {
    expect(toLocalTime(resolvePastTime('2027-04-17', { hours: 23, minutes: 50 }, now))).toBe(
      '2027-04-16T23:50',
    );
  });

  it('leaves a time shortly in the future for validation to reject', () => {
    expect(toLocalTime(resolvePastTime('2027-04-17', { hours: 0, minutes: 15 }, now))).toBe(
      '2027-04-17T00:15',
    );
  });
});
