import { describe, expect, it } from 'vitest';

import { buildBreedings, buildFoaledPregnancy, buildMare } from '@test/builders';

import { listCurrentGuides } from './guides';

describe('listCurrentGuides', () => {
  it.each([
    [1, '2026-05-14', ['earlyPregnancy', 'twins']],
    [101, '2026-08-22', ['earlyPregnancy']],
    [122, '2026-09-12', ['laterPregnancy']],
    [285, '2027-02-22', ['checklist', 'foalingSigns', 'placentitis']],
    [310, '2027-03-19', ['milkTesting', 'foalingSigns', 'checklist']],
    [320, '2027-03-29', ['foalingSigns', 'birth', 'redBag', 'milkTesting']],
  ])('on day %i (%s) lists %j', (_day, today, expectedGuides) => {
    expect(listCurrentGuides(buildMare(), today)).toEqual(expectedGuides);
  });

  it('adds the guide of each recorded risk once', () => {
    const mare = buildMare({ pregnancy: { risks: ['placentitis', 'twins', 'other'] } });

    expect(listCurrentGuides(mare, '2026-06-01')).toEqual([
      'earlyPregnancy',
      'twins',
      'placentitis',
    ]);
  });

  it('counts preparation from the earliest date of a pasture breeding', () => {
    const mare = buildMare({
      pregnancy: { breedings: buildBreedings('2026-05-01', '2026-06-30') },
    });

    expect(listCurrentGuides(mare, '2027-03-16')[0]).toBe('foalingSigns');
  });

  it.each([
    ['2027-04-30', ['newborn', 'mareAfterwards', 'feeding']],
    ['2027-05-01', ['feeding']],
    ['2027-12-01', []],
  ])('on %s, after a birth on 2027-04-16, lists %j', (today, expectedGuides) => {
    const mare = buildMare({ pregnancies: [buildFoaledPregnancy()] });

    expect(listCurrentGuides(mare, today)).toEqual(expectedGuides);
  });

  it('omits the newborn guide after a stillbirth', () => {
    const mare = buildMare({ pregnancy: { outcome: 'stillborn', endDate: '2027-04-16' } });

    expect(listCurrentGuides(mare, '2027-04-16')).toEqual(['mareAfterwards']);
  });
});
