import { describe, expect, it } from 'vitest';

import { buildFoaledPregnancy, buildMare, buildPregnancy } from '@test/builders';

import { isSameOrigin } from './pickerOrigin';

const pregnancies = [buildFoaledPregnancy({ id: 'earlier' }), buildPregnancy({ id: 'current' })];
const mares = [buildMare({ id: 'bella', pregnancies }), buildMare({ id: 'luna' })];
const origin = { name: 'Photos', params: { mareId: 'bella' } };

describe('isSameOrigin', () => {
  it.each([
    ['Photos', { mareId: 'bella', pregnancyId: 'current' }, true],
    ['Photos', { mareId: 'bella', pregnancyId: 'earlier' }, false],
    ['Photos', { mareId: 'luna' }, false],
    ['Wallpaper', { mareId: 'bella' }, false],
  ])('compares the current Photos of bella with %s %j as %s', (name, params, expectedResult) => {
    expect(isSameOrigin(mares, origin, { name, params })).toBe(expectedResult);
  });
});
