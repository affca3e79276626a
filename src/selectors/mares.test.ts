import { describe, expect, it } from 'vitest';

import { buildFoaledPregnancy, buildMare } from '@test/builders';

import { buildMareSections, getSelectedMare } from './mares';

const mares = [
  buildMare({ name: 'Zora', isArchived: true }),
  buildMare({ name: 'Žofie', breedingDate: '2026-06-01' }),
  buildMare({ name: 'Luna', pregnancies: [buildFoaledPregnancy()] }),
  buildMare({ name: 'Bella', breedingDate: '2026-05-14' }),
];

function listNames(query) {
  return buildMareSections(mares, query).map(({ key, data }) => [
    key,
    data.map((mare) => mare.name),
  ]);
}

describe('buildMareSections', () => {
  it('lists mares in foal first, soonest first', () => {
    expect(listNames('')).toEqual([
      ['inFoal', ['Bella', 'Žofie']],
      ['foaled', ['Luna']],
      ['archived', ['Zora']],
    ]);
  });

  it('searches without regard to case, diacritics or spaces', () => {
    expect(listNames(' zof ')).toEqual([['inFoal', ['Žofie']]]);
  });
});

describe('getSelectedMare', () => {
  it('falls back to the oldest unarchived mare, also after she has foaled', () => {
    const [archivedMare, , foaledMare, mareInFoal] = mares;
    const data = {
      mares: [archivedMare, foaledMare, mareInFoal],
      settings: { selectedMareId: 'deleted' },
    };

    expect(getSelectedMare(data).name).toBe('Luna');
  });
});
