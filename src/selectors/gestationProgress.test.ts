import { describe, expect, it } from 'vitest';

import { buildBreedings, buildMare } from '@test/builders';

import { getGestationProgress } from './gestationProgress';

const buildMareBredOn = (...dates) =>
  buildMare({ pregnancy: { breedings: buildBreedings(...dates) } });

describe('getGestationProgress', () => {
  const pastureMare = buildMareBredOn('2026-05-01', '2026-06-30');

  it('counts the window from the last breeding', () => {
    expect(getGestationProgress(pastureMare, '2027-01-09').foalingWindow.startDate).toBe(
      '2027-05-15',
    );
  });

  it('adds the earliest opening when the dates span more than 7 days', () => {
    expect(getGestationProgress(pastureMare, '2027-01-09').earliestStartDate).toBe('2027-03-16');
  });

  it('omits the earliest opening when the dates span exactly 7 days', () => {
    const mare = buildMareBredOn('2026-05-01', '2026-05-08');

    expect(getGestationProgress(mare, '2027-01-09').earliestStartDate).toBeUndefined();
  });

  it.each([
    ['2027-02-23', false],
    ['2027-02-24', true],
  ])('counts day 300 from the earliest breeding: isFoalingNear on %s is %s', (today, expected) => {
    expect(getGestationProgress(pastureMare, today).isFoalingNear).toBe(expected);
  });

  it('returns nothing after the pregnancy has ended', () => {
    const mare = buildMare({ pregnancy: { outcome: 'lost' } });

    expect(getGestationProgress(mare, '2027-01-09')).toBeUndefined();
  });
});
