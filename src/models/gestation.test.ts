import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { addCalendarDays, combineDateAndTime, toIsoDate } from './dates';
import {
  calculateFoalingWindow,
  calculateGestationAge,
  getGestationDate,
  getGestationDay,
  getGestationFraction,
  getGestationMonth,
  getMonthCompletionDay,
  getWindowPhase,
} from './gestation';

const EXAMPLES = [
  {
    breedingDate: '2026-05-14',
    today: '2026-08-22',
    day: 101,
    age: { months: 3, days: 9 },
    foalingWindow: { startDate: '2027-03-29', averageDate: '2027-04-18', endDate: '2027-05-18' },
  },
  {
    breedingDate: '2026-05-05',
    today: '2027-01-09',
    day: 250,
    age: { months: 8, days: 6 },
    foalingWindow: { startDate: '2027-03-20', averageDate: '2027-04-09', endDate: '2027-05-09' },
  },
  {
    breedingDate: '2027-05-01',
    today: '2028-04-04',
    day: 340,
    age: { months: 11, days: 5 },
    foalingWindow: { startDate: '2028-03-15', averageDate: '2028-04-04', endDate: '2028-05-04' },
  },
];

describe.each([
  ['Europe/Prague', -60],
  ['America/Los_Angeles', 480],
  ['Pacific/Auckland', -780],
])('date rules in %s', (timeZone, januaryOffsetMinutes) => {
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
  });

  it('runs in that time zone', () => {
    expect(new Date(2027, 0, 9).getTimezoneOffset()).toBe(januaryOffsetMinutes);
  });

  it('counts the breeding date as day 1', () => {
    expect(getGestationDay('2026-05-14', '2026-05-14')).toBe(1);
  });

  it.each(EXAMPLES)('counts $today as day $day', ({ breedingDate, today, day }) => {
    expect(getGestationDay(breedingDate, today)).toBe(day);
  });

  it.each(EXAMPLES)('calculates the window from $breedingDate', (example) => {
    expect(calculateFoalingWindow(example.breedingDate)).toEqual(example.foalingWindow);
  });

  it('counts 29 February', () => {
    expect(getGestationDay('2028-02-28', '2028-03-01')).toBe(3);
  });

  it('counts whole days across the clock changes of March and April', () => {
    expect(getGestationDay('2027-03-01', '2027-04-10')).toBe(41);
  });

  it('reads day N at every hour of the date of day N', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 1500 }),
      fc.integer({ min: 1, max: 400 }),
      fc.integer({ min: 0, max: 23 }),
      (dayOffset, gestationDay, hours) => {
        const breedingDate = addCalendarDays('2026-01-01', dayOffset);
        const date = getGestationDate(breedingDate, gestationDay);
        const now = combineDateAndTime(date, { hours, minutes: 30 });

        expect(getGestationDay(breedingDate, toIsoDate(now))).toBe(gestationDay);
      },
    );
    fc.assert(property, { seed: 340, numRuns: 1000 });
  });
});

describe('calculateGestationAge', () => {
  it.each(EXAMPLES)('splits day $day into months and days', ({ day, age }) => {
    expect(calculateGestationAge(day)).toEqual(age);
  });

  it('completes a month every 30.4 days', () => {
    const days = Array.from({ length: 12 }, (_, index) => getMonthCompletionDay(index + 1));

    expect(days).toEqual([31, 61, 92, 122, 152, 183, 213, 244, 274, 304, 335, 365]);
  });

  it('starts month 2 on day 31', () => {
    expect([30, 31].map(getGestationMonth)).toEqual([1, 2]);
  });
});

describe('getWindowPhase', () => {
  it.each([
    [319, 'beforeWindow'],
    [320, 'inWindow'],
    [370, 'inWindow'],
    [371, 'afterWindow'],
  ])('classifies day %i as %s', (gestationDay, expectedPhase) => {
    expect(getWindowPhase(gestationDay)).toBe(expectedPhase);
  });
});

describe('getGestationFraction', () => {
  it('keeps the ring full after day 370', () => {
    expect(getGestationFraction(385)).toBe(1);
  });
});
