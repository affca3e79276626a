import { describe, expect, it } from 'vitest';

import { buildLogEntry } from '@test/builders';

import { buildCalciumChart } from './calciumChart';

const buildChart = (...entries) => buildCalciumChart(entries, 348, 172);
const buildReading = (localTime, calciumPpm) => buildLogEntry(localTime, { calciumPpm });

describe('buildCalciumChart', () => {
  it('plots nothing for entries without calcium', () => {
    expect(buildChart(buildLogEntry('2027-04-08T19:00', { ph: 6.2 }))).toBeUndefined();
  });

  it('spaces points by their time', () => {
    const { points } = buildChart(
      buildReading('2027-04-01T00:00', 50),
      buildReading('2027-04-01T12:00', 75),
      buildReading('2027-04-03T00:00', 100),
    );

    expect(points.map(({ x }) => Math.round(x))).toEqual([38, 88, 238]);
  });

  it('puts 0 and 1000 ppm on the edges of the plot', () => {
    const { points, plot } = buildChart(
      buildReading('2027-04-01T08:00', 0),
      buildReading('2027-04-02T08:00', 1000),
    );

    expect(points.map(({ y }) => y)).toEqual([plot.bottom, plot.top]);
  });

  it('keeps the threshold on the axis when all readings are low', () => {
    const { valueTicks } = buildChart(buildReading('2027-04-01T08:00', 25));

    expect(valueTicks.map(({ ppm }) => ppm)).toEqual([0, 100, 200, 300]);
  });

  it('labels the day of a single reading', () => {
    const { dateTicks } = buildChart(buildReading('2027-04-01T08:00', 25));

    expect(dateTicks).toEqual([{ x: 188, date: '2027-04-01' }]);
  });
});
