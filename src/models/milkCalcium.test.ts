import { describe, expect, it } from 'vitest';

import { HOUR_MS } from './dates';
import { getCalciumOutlook, isMilkTestUnreliable, listVetPromptReasons } from './milkCalcium';

const NOW = 1000 * HOUR_MS;
const buildEntry = (ageHours, fields) => ({ observedAt: NOW - ageHours * HOUR_MS, ...fields });
const buildReading = (ageHours, calciumPpm) => buildEntry(ageHours, { calciumPpm });

describe('getCalciumOutlook', () => {
  it.each([
    ['200 ppm, 72 h old', 'likely', [buildReading(72, 200)]],
    ['200 ppm, 73 h old', 'staleHigh', [buildReading(73, 200)]],
    [
      'a low reading after a recent high one',
      'otherSigns',
      [buildReading(30, 250), buildReading(1, 150)],
    ],
    [
      'a low reading after wax',
      'otherSigns',
      [buildEntry(72, { udder: 'waxing' }), buildReading(1, 50)],
    ],
    ['pH 8.4 then 6.2', 'otherSigns', [buildEntry(30, { ph: 8.4 }), buildEntry(1, { ph: 6.2 })]],
    ['pH 6.4', 'otherSigns', [buildEntry(1, { ph: 6.4 })]],
    ['pH 6.5', 'noReading', [buildEntry(1, { ph: 6.5 })]],
    ['an empty log', 'noReading', []],
    ['100 ppm, three days old', 'staleLow', [buildReading(72, 100)]],
    ['199 ppm, 25 h old', 'staleLow', [buildReading(25, 199)]],
    ['199 ppm, 24 h old', 'unlikely', [buildReading(24, 199)]],
    ['0 ppm', 'unlikely', [buildReading(1, 0)]],
  ])('reads %s as %s', (_description, expectedOutlook, entries) => {
    expect(getCalciumOutlook(entries, NOW)).toBe(expectedOutlook);
  });
});

describe('isMilkTestUnreliable', () => {
  it.each([
    ['placentitis', true],
    ['twins', true],
    ['other', false],
  ])('for risk %s is %s', (risk, expected) => {
    expect(isMilkTestUnreliable([risk])).toBe(expected);
  });
});

describe('listVetPromptReasons', () => {
  it.each([
    [{ calciumPpm: 200 }, 319, ['earlySigns']],
    [{ udder: 'waxing' }, 319, ['earlySigns']],
    [{ milk: 'white' }, 319, ['earlySigns']],
    [{ calciumPpm: 200 }, 320, []],
    [{ temperatureCelsius: 38.5 }, 100, []],
    [{ temperatureCelsius: 38.6 }, 340, ['fever']],
    [{ temperatureCelsius: 39, milk: 'white' }, undefined, ['fever']],
  ])('for %j on day %s returns %j', (entry, gestationDay, expectedReasons) => {
    expect(listVetPromptReasons(entry, gestationDay)).toEqual(expectedReasons);
  });
});
