import type { Translator } from '@/i18n/translator';
import {
  addCalendarDays,
  combineDateAndTime,
  countDaysBetween,
  type IsoDate,
  type Timestamp,
  toIsoDate,
} from '@/models/dates';
import type { LogEntry } from '@/models/logEntries';
import { CALCIUM_THRESHOLD_PPM, type CalciumReading, isCalciumReading } from '@/models/milkCalcium';

const MARGINS = { left: 38, right: 10, top: 10, bottom: 26 };
const MIN_AXIS_MAX_PPM = 300;
const MIN_DATE_LABEL_WIDTH = 60;

export interface ChartPoint {
  readonly x: number;
  readonly y: number;
  readonly reading: CalciumReading;
}

/** Coordinates for drawing the chart on the screen or in a document. */
export interface CalciumChartLayout {
  readonly plot: { left: number; right: number; top: number; bottom: number };
  readonly thresholdY: number;
  readonly points: readonly ChartPoint[];
  readonly valueTicks: readonly { y: number; ppm: number }[];
  readonly dateTicks: readonly { x: number; date: IsoDate }[];
}

function getHourInstant(date: IsoDate, hours: number): Timestamp {
  return combineDateAndTime(date, { hours, minutes: 0 });
}

/** Lays out the readings on a true time axis of whole days. Returns `undefined` without any. */
export function buildCalciumChart(
  entries: readonly LogEntry[],
  width: number,
  height: number,
): CalciumChartLayout | undefined {
  const readings = entries.filter(isCalciumReading);
  const [firstReading] = readings;
  const lastReading = readings.at(-1);
  if (!firstReading || !lastReading) return undefined;

  const plot = { ...MARGINS, right: width - MARGINS.right, bottom: height - MARGINS.bottom };
  const plotWidth = plot.right - plot.left;

  const firstDate = toIsoDate(firstReading.observedAt);
  const dayCount = countDaysBetween(firstDate, toIsoDate(lastReading.observedAt)) + 1;
  const startAt = getHourInstant(firstDate, 0);
  const durationMs = getHourInstant(addCalendarDays(firstDate, dayCount), 0) - startAt;
  const getX = (instant: Timestamp): number =>
    plot.left + ((instant - startAt) / durationMs) * plotWidth;

  const maxPpm = Math.max(MIN_AXIS_MAX_PPM, ...readings.map((reading) => reading.calciumPpm));
  const stepPpm = maxPpm > 500 ? 200 : 100;
  const stepCount = Math.ceil(maxPpm / stepPpm);
  const getY = (ppm: number): number =>
    plot.bottom - (ppm / (stepCount * stepPpm)) * (plot.bottom - plot.top);

  const stepDays = Math.ceil((dayCount * MIN_DATE_LABEL_WIDTH) / plotWidth);
  return {
    plot,
    thresholdY: getY(CALCIUM_THRESHOLD_PPM),
    points: readings.map((reading) => ({
      x: getX(reading.observedAt),
      y: getY(reading.calciumPpm),
      reading,
    })),
    valueTicks: Array.from({ length: stepCount + 1 }, (_, index) => ({
      y: getY(index * stepPpm),
      ppm: index * stepPpm,
    })),
    dateTicks: Array.from({ length: Math.ceil(dayCount / stepDays) }, (_, index) => {
      const date = addCalendarDays(firstDate, index * stepDays);
      return { x: getX(getHourInstant(date, 12)), date };
    }).filter(({ x }) => x + MIN_DATE_LABEL_WIDTH / 3 <= width),
  };
}

export function findNearestPoint(points: readonly ChartPoint[], x: number, y: number): ChartPoint {
  const getDistance = (point: ChartPoint): number => Math.hypot(point.x - x, point.y - y);
  return points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );
}

/** Describes the chart of a non-empty list of `readings` for a screen reader. */
export function formatChartSummary(
  { t, formatDateTime }: Translator,
  readings: readonly CalciumReading[],
  latestReading: CalciumReading,
): string {
  const values = readings.map((reading) => reading.calciumPpm);
  return t('log.chart.summary', {
    readingCount: readings.length,
    min: Math.min(...values),
    max: Math.max(...values),
    latest: latestReading.calciumPpm,
    time: formatDateTime(latestReading.observedAt),
    threshold: CALCIUM_THRESHOLD_PPM,
  });
}
