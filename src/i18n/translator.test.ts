import { describe, expect, it } from 'vitest';

import { getTranslator } from './translator';

const english = getTranslator('en');
const czech = getTranslator('cs');

describe('translator', () => {
  it('formats an English date day first', () => {
    expect(english.formatDate('2027-03-29')).toBe('29 Mar 2027');
  });

  it('formats a Czech date with numerals', () => {
    expect(czech.formatDate('2027-03-29')).toBe('29. 3. 2027');
  });

  it('gives both years of a range that crosses New Year', () => {
    expect(english.formatDateRange('2026-12-20', '2027-02-08')).toBe('20 Dec 2026 – 8 Feb 2027');
  });

  it.each([
    [0, '0 dní'],
    [1, '1 den'],
    [2, '2 dny'],
    [4, '4 dny'],
    [5, '5 dní'],
    [22, '22 dní'],
  ])('selects the Czech plural for %i', (count, expectedText) => {
    expect(czech.t('common.dayCount', { count })).toBe(expectedText);
  });

  it('uses a decimal comma in Czech', () => {
    expect(czech.formatNumber(6.4)).toBe('6,4');
  });

  it('inserts a parameter that contains placeholder syntax verbatim', () => {
    expect(english.t('breedings.bredTo', { sire: '$& %{sire} {{x}}' })).toBe(
      'Bred to $& %{sire} {{x}}',
    );
  });
});
