import { describe, expect, it } from 'vitest';

import { getNextStepAngle, LAYER_COUNT, projectLayer } from './turntableGeometry';

describe('projectLayer', () => {
  it.each([
    [0, 1],
    [60, 0.5],
    [90, 0.08],
    [180, -1],
    [360, 1],
  ])('at %i° scales a layer by %d', (angleDegrees, expectedScale) => {
    expect(projectLayer(angleDegrees, 0).scaleX).toBeCloseTo(expectedScale);
  });

  it('spreads the layers over the full thickness at 90°', () => {
    expect([0, LAYER_COUNT].map((index) => projectLayer(90, index).translateX)).toEqual([-13, 13]);
  });

  it('moves the painted face to the opposite side past 90°', () => {
    expect(projectLayer(150, LAYER_COUNT).translateX).toBeCloseTo(-6.5);
  });
});

describe('getNextStepAngle', () => {
  it.each([
    [-25, 1, 0],
    [-25, -1, -45],
    [45, 1, 90],
    [90, -1, 45],
  ])('from %i° in direction %i returns %i°', (angleDegrees, direction, expectedAngle) => {
    expect(getNextStepAngle(angleDegrees, direction)).toBe(expectedAngle);
  });
});
