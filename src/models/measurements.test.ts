import { describe, expect, it } from 'vitest';

import { parseMeasurement } from './measurements';

describe('parseMeasurement', () => {
  it.each([
    ['6,4', 'ph', 6.4],
    ['6.4', 'ph', 6.4],
    [' 6.4 ', 'ph', 6.4],
    ['pH 6,4', 'ph', 6.4],
    ['5.5', 'ph', 5.5],
    ['8,5', 'ph', 8.5],
    ['37,8', 'celsius', 37.8],
    ['37,8 °C', 'celsius', 37.8],
    ['100.4', 'fahrenheit', 38],
    ['95', 'fahrenheit', 35],
    ['107.6', 'fahrenheit', 42],
    ['0', 'ppm', 0],
    ['1000', 'ppm', 1000],
    ['250.0', 'ppm', 250],
    ['250 ppm', 'ppm', 250],
    ['14', 'dH', 250],
    ['11,2', 'dH', 200],
    ['56', 'dH', 1000],
    ['  ', 'ppm', undefined],
  ])('stores "%s" in %s as %s', (text, unit, value) => {
    expect(parseMeasurement(text, unit)).toEqual({ value });
  });

  it.each([
    ['6,4,2', 'ph', 'multipleSeparators'],
    ['<50', 'ppm', 'comparison'],
    ['500+', 'ppm', 'comparison'],
    ['200-250', 'ppm', 'interval'],
    ['1e2', 'ppm', 'notNumber'],
    ['ppm', 'ppm', 'notNumber'],
    ['14 °dH', 'ppm', 'notNumber'],
    ['250,5', 'ppm', 'notWhole'],
    ['1,000', 'ppm', 'notWhole'],
    ['1001', 'ppm', 'outOfRange'],
    ['-1', 'ppm', 'outOfRange'],
    ['5.49', 'ph', 'outOfRange'],
    ['100.4', 'celsius', 'outOfRange'],
    ['38', 'fahrenheit', 'outOfRange'],
  ])('refuses "%s" in %s as %s', (text, unit, error) => {
    expect(parseMeasurement(text, unit)).toEqual({ error });
  });
});
