import { describe, expect, it } from 'vitest';

import { buildFoaledPregnancy, buildMare } from '@test/builders';

import {
  needsPregnancyConfirmation,
  needsYearConfirmation,
  validateBreedingDate,
} from './breedings';

describe('validateBreedingDate', () => {
  const mare = buildMare({ breedingDate: '2026-05-14' });
  const foaledMare = buildMare({
    pregnancies: [buildFoaledPregnancy({ birthDate: '2027-04-16' })],
  });

  it('accepts today', () => {
    expect(validateBreedingDate(mare, '2026-06-01', '2026-06-01')).toBeUndefined();
  });

  it('rejects tomorrow', () => {
    expect(validateBreedingDate(mare, '2026-06-02', '2026-06-01')).toBe('future');
  });

  it('rejects a duplicate', () => {
    expect(validateBreedingDate(mare, '2026-05-14', '2026-06-01')).toBe('duplicate');
  });

  it('accepts the unchanged date of the edited breeding', () => {
    const breedingId = mare.pregnancies[0].breedings[0].id;

    expect(validateBreedingDate(mare, '2026-05-14', '2026-06-01', breedingId)).toBeUndefined();
  });

  it('rejects a new breeding before the last birth', () => {
    expect(validateBreedingDate(foaledMare, '2027-04-10', '2027-05-01')).toBe('beforePreviousEnd');
  });

  it('rejects moving a breeding past the end of its pregnancy', () => {
    const breedingId = foaledMare.pregnancies[0].breedings[0].id;

    expect(validateBreedingDate(foaledMare, '2027-04-26', '2027-05-01', breedingId)).toBe(
      'afterEnd',
    );
  });

  it('accepts a breeding that precedes the day on which "not in foal" was recorded', () => {
    const emptyMare = buildMare({ pregnancy: { outcome: 'notInFoal', endDate: '2026-06-10' } });

    expect(validateBreedingDate(emptyMare, '2026-06-04', '2026-06-10')).toBeUndefined();
  });
});

describe('needsPregnancyConfirmation', () => {
  it.each([
    ['2026-07-13', false],
    ['2026-07-14', true],
  ])('for a breeding on %s after one on 2026-05-14 is %s', (date, expected) => {
    expect(needsPregnancyConfirmation(buildMare(), date)).toBe(expected);
  });
});

describe('needsYearConfirmation', () => {
  it.each([
    ['2026-01-04', false],
    ['2026-01-03', true],
  ])('for %s on 2027-01-09 is %s', (date, expected) => {
    expect(needsYearConfirmation(date, '2027-01-09')).toBe(expected);
  });
});
