import { describe, expect, it } from 'vitest';

import { buildReminder, toLocalTime, toTimestamp } from '@test/builders';

import { listOccurrences } from './reminders';

function listNextTimes(overrides, now, maxCount = 1) {
  const reminder = buildReminder({ firstAt: toTimestamp('2027-03-10T07:00'), ...overrides });
  return listOccurrences(reminder, toTimestamp(now), maxCount).map(toLocalTime);
}

describe('listOccurrences', () => {
  it('keeps the wall-clock time across the spring clock change', () => {
    expect(listNextTimes({ repeatWeeks: 4 }, '2027-03-10T07:00')).toEqual(['2027-04-07T07:00']);
  });

  it('does not skip an occurrence in the hour before it after the autumn clock change', () => {
    const overrides = { repeatWeeks: 1, firstAt: toTimestamp('2027-10-27T07:00') };

    expect(listNextTimes(overrides, '2027-11-03T06:30')).toEqual(['2027-11-03T07:00']);
  });

  it('starts with the first occurrence when it is in the future', () => {
    expect(listNextTimes({ repeatWeeks: 6 }, '2026-01-01T00:00', 2)).toEqual([
      '2027-03-10T07:00',
      '2027-04-21T07:00',
    ]);
  });

  it('returns nothing for a one-off that has passed', () => {
    expect(listNextTimes({}, '2027-03-10T07:00')).toEqual([]);
  });

  it('returns nothing for an inactive reminder', () => {
    expect(listNextTimes({ repeatWeeks: 1, isActive: false }, '2027-01-01T00:00')).toEqual([]);
  });
});
