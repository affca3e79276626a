// SVG that both a PDF and its preview on the screen draw.
import type { Translator } from '@/i18n/translator';
import type { LogEntry } from '@/models/logEntries';
import type { WallpaperId } from '@/models/mare';
import type { Pregnancy } from '@/models/pregnancy';
import { buildCalciumChart } from '@/selectors/calciumChart';
import { LIGHT_COLORS as colors } from '@/theme/colors';
import { FOAL_PATHS, MARE_IN_FOAL_PATHS, MARE_PATHS } from '@/theme/horsePaths';
import { getLandscapePalette } from '@/theme/landscapes';

import { buildMarkup, type Markup } from './markup';

export const CHART_SIZE = { width: 680, height: 200 };
export const COVER_SCENE_SIZE = { width: 600, height: 500 };

/** With more readings the markers would overlap and hide the line. */
const MAX_MARKED_READING_COUNT = 60;

/** The circle that encloses each silhouette. */
const EMBLEMS = {
  mare: { paths: MARE_PATHS, x: 190, y: 160, radius: 240 },
  foal: { paths: FOAL_PATHS, x: 120, y: 198, radius: 165 },
};

function buildPaths(paths: readonly string[]): Markup[] {
  return paths.map((pathData) => buildMarkup`<path d="${pathData}"/>`);
}

export function buildEmblemSvg(figure: keyof typeof EMBLEMS): Markup {
  const { paths, x, y, radius } = EMBLEMS[figure];
  return buildMarkup`<svg viewBox="${x - radius} ${y - radius} ${2 * radius} ${2 * radius}">
    <circle cx="${x}" cy="${y}" r="${radius}" fill="${colors.windowSoft}"/>
    <g fill="${colors.text}">${buildPaths(paths)}</g>
  </svg>`;
}

export function buildCoverSceneSvg(
  wallpaperId: WallpaperId,
  outcome: Pregnancy['outcome'],
): Markup {
  const palette = getLandscapePalette(wallpaperId, false);
  const { width, height } = COVER_SCENE_SIZE;
  const hasFoal = outcome === 'foaled';
  const marePaths = buildPaths(outcome === 'ongoing' ? MARE_IN_FOAL_PATHS : MARE_PATHS);
  return buildMarkup`<svg viewBox="0 0 ${width} ${height}">
    <defs><linearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
      <stop offset="0" stop-color="${palette.skyTop}"/>
      <stop offset="0.7" stop-color="${palette.skyBottom}"/>
    </linearGradient></defs>
    <rect width="${width}" height="${height}" fill="url(#sky)"/>
    <circle cx="310" cy="255" r="150" fill="${palette.sun}"/>
    <path d="M0 330C90 285 190 300 290 340S490 350 600 305V500H0Z" fill="${palette.farHill}"/>
    <path d="M0 385C110 345 220 365 330 382S510 380 600 360V500H0Z" fill="${palette.middleHill}"/>
    <path d="M0 432C150 404 450 404 600 428V500H0Z" fill="${palette.nearHill}"/>
    <g fill="${palette.horse}" transform="translate(300 200) scale(0.78)">
      <g transform="translate(${hasFoal ? -95 : -190} 0)">${marePaths}</g>
      ${hasFoal && buildMarkup`<g transform="translate(-42 0) scale(-1 1)">${buildPaths(FOAL_PATHS)}</g>`}
    </g>
  </svg>`;
}

/** Returns `undefined` when `entries` has no calcium reading. */
export function buildCalciumChartSvg(
  { formatShortDate }: Translator,
  entries: readonly LogEntry[],
): Markup | undefined {
  const { width, height } = CHART_SIZE;
  const chart = buildCalciumChart(entries, width, height);
  if (!chart) return undefined;
  const { plot, points, thresholdY, valueTicks, dateTicks } = chart;
  const markedPoints = points.length <= MAX_MARKED_READING_COUNT ? points : [];
  const buildGridLine = (y: number): string => `M${plot.left} ${y}H${plot.right}`;

  return buildMarkup`<svg viewBox="0 0 ${width} ${height}">
    <rect x="${plot.left}" y="${plot.top}" width="${plot.right - plot.left}"
      height="${thresholdY - plot.top}" fill="${colors.windowSoft}"/>
    <path d="${valueTicks.map(({ y }) => buildGridLine(y))}" stroke="${colors.border}"/>
    <path d="${buildGridLine(thresholdY)}" stroke="${colors.windowText}" stroke-dasharray="4 4"/>
    <g fill="${colors.textMuted}" font-size="11" font-family="sans-serif">
      ${valueTicks.map(({ y, ppm }) => buildMarkup`<text x="${plot.left - 6}" y="${y + 4}" text-anchor="end">${ppm}</text>`)}
      ${dateTicks.map(({ x, date }) => buildMarkup`<text x="${x}" y="${plot.bottom + 18}" text-anchor="middle">${formatShortDate(date)}</text>`)}
    </g>
    <g stroke="${colors.primary}" stroke-width="1.8" stroke-linejoin="round">
      <polyline fill="none" points="${points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}"/>
      ${markedPoints.map(({ x, y }) => buildMarkup`<circle cx="${x}" cy="${y}" r="3" fill="${colors.card}"/>`)}
    </g>
  </svg>`;
}
