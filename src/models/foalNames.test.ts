import * as v from 'valibot';
import { describe, expect, it } from 'vitest';

import { buildNameRequest } from '@test/nameBuilders';

import { getInitial, nameRequestSchema, selectValidNames } from './foalNames';

const selectNames = (names: string[], overrides = {}) =>
  selectValidNames(names, buildNameRequest(overrides));

describe('selectValidNames', () => {
  it('accepts 18 characters and rejects 19, counting spaces', () => {
    expect(selectNames(['Bella of the Hills', 'Bessa of the Meadow'])).toEqual([
      'Bella of the Hills',
    ]);
  });

  it('counts the prefix and its space', () => {
    const names = selectNames(['Willow Bella Donna', 'Willow Bella Aurora'], { prefix: 'Willow' });

    expect(names).toEqual(['Willow Bella Donna']);
  });

  it('applies the initial to the name after the prefix', () => {
    expect(selectNames(['Birch Aurora', 'Birch Bonita'], { prefix: 'Birch' })).toEqual([
      'Birch Bonita',
    ]);
  });

  it('rejects a name that lacks the prefix, or is only the prefix', () => {
    expect(selectNames(['Elm Bonita', 'Bonita', 'Oak'], { prefix: 'Oak' })).toEqual([]);
  });

  it('composes decomposed accents before counting', () => {
    const names = selectNames(['Černá Perla'.normalize('NFD')], {
      initialLetter: 'Č',
      maxLength: 11,
    });

    expect(names).toEqual(['Černá Perla']);
  });

  it('treats a curly apostrophe as a straight one', () => {
    expect(selectNames(['D’Artagnan'], { initialLetter: 'D' })).toEqual(["D'Artagnan"]);
  });

  it.each(['Amara VI-9', 'Amara 2', 'Anne-Marie', 'A. Star', 'Amara 🐴', ''])(
    'rejects "%s"',
    (name) => {
      expect(selectNames([name], { initialLetter: 'A' })).toEqual([]);
    },
  );

  it.each([
    ['C', 'Cora'],
    ['Č', 'Čára'],
    ['Ch', 'Chvála'],
  ])('treats %s as an initial of its own', (initialLetter, expectedName) => {
    expect(selectNames(['Cora', 'Čára', 'Chvála'], { initialLetter })).toEqual([expectedName]);
  });

  it('keeps the first of names that differ in case or spacing', () => {
    expect(selectNames([' Bella  Donna', 'BELLA DONNA'])).toEqual(['Bella Donna']);
  });
});

describe('getInitial', () => {
  it.each([
    ['bella', 'B'],
    ['Šárka'.normalize('NFD'), 'Š'],
    ['CHARLOTTA', 'Ch'],
    ['2805 Le Patron', 'L'],
    ['“Star”', 'S'],
    ['107', ''],
  ])('of %s is "%s"', (name, expectedInitial) => {
    expect(getInitial(name)).toBe(expectedInitial);
  });
});

describe('nameRequestSchema', () => {
  it('normalises a typed prefix and initial', () => {
    const request = buildNameRequest({ prefix: ' O’Hara\u00a0 Stud ', initialLetter: 'ch ' });

    expect(v.parse(nameRequestSchema, request)).toMatchObject({
      prefix: "O'Hara Stud",
      initialLetter: 'Ch',
    });
  });

  it.each([
    [14, true],
    [15, false],
  ])('validates a prefix of %i characters as %s', (length, isValid) => {
    expect(v.is(nameRequestSchema, buildNameRequest({ prefix: 'a'.repeat(length) }))).toBe(isValid);
  });
});
