import { describe, expect, it } from 'vitest';

import { parsePhoneNumber } from './phoneNumbers';

describe('parsePhoneNumber', () => {
  it.each([
    ['+420 601 234 567', '+420601234567'],
    ['(555) 010-0199', '5550100199'],
    ['555.010.0199', '5550100199'],
    ['+44 (0)20 7946 0958', '+442079460958'],
    ['\u202A+420\u00A0601\u2011234\u00A0567\u202C', '+420601234567'],
  ])('reads %s as %s', (text, expectedNumber) => {
    expect(parsePhoneNumber(text)).toBe(expectedNumber);
  });

  it.each(['', 'Dr Novak', '601 234 567 / 602 345 678', '601234567;9', '*21*601#'])(
    'rejects "%s"',
    (text) => {
      expect(parsePhoneNumber(text)).toBeUndefined();
    },
  );
});
