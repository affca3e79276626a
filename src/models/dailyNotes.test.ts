import { describe, expect, it } from 'vitest';

import { dailyNotes } from '@/i18n/en/dailyNotes';

import { getDailyNoteKey } from './dailyNotes';

const DAYS = Array.from({ length: 500 }, (_, index) => index + 1);

describe('getDailyNoteKey', () => {
  it('never repeats the note of the previous day', () => {
    expect(DAYS.filter((day) => getDailyNoteKey(day) === getDailyNoteKey(day + 1))).toEqual([]);
  });

  it('uses every note of the catalogue', () => {
    expect(new Set(DAYS.map(getDailyNoteKey))).toEqual(new Set(Object.keys(dailyNotes.notes)));
  });

  it.each([
    ['first six weeks', 1, 42, 42],
    ['last eight weeks', 285, 340, 50],
  ])('is dense in the %s', (_period, firstDay, lastDay, minNoteCount) => {
    const noteKeys = new Set(DAYS.slice(firstDay - 1, lastDay).map(getDailyNoteKey));

    expect(noteKeys.size).toBeGreaterThanOrEqual(minNoteCount);
  });

  it.each([
    ['breedingDay', 1],
    ['firstScan', 14],
    ['twinTiming', 16],
    ['startChecklist', 285],
    ['tryFoalingMode', 300],
    ['startMilkTests', 310],
    ['windowEve', 319],
    ['windowOpens', 320],
    ['averageDay', 340],
  ])('returns %s only on day %i', (noteKey, expectedDay) => {
    expect(DAYS.filter((day) => getDailyNoteKey(day) === noteKey)).toEqual([expectedDay]);
  });

  it('returns pastWindow no earlier than day 371', () => {
    expect(DAYS.find((day) => getDailyNoteKey(day) === 'pastWindow')).toBe(371);
  });

  it('rejects day 0', () => {
    expect(() => getDailyNoteKey(0)).toThrow('gestationDay 0 is not a positive integer');
  });
});
