import { describe, expect, it } from 'vitest';

import { WALLPAPER_IDS } from '@/models/mare';

import { DARK_COLORS, LIGHT_COLORS, TONE_COLORS } from './colors';
import { getLandscapePalette } from './landscapes';

/** WCAG 2 relative luminance of `#RRGGBB`. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = [
  'background',
  'card',
  ...Object.values(TONE_COLORS).map((tone) => tone.background),
];
const TEXT_COLORS = ['text', 'textMuted', 'primary', 'windowText', 'danger'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((textColor) => SURFACES.map((surface) => [textColor, surface])),
  ['primaryText', 'primary'],
  ['emergencyText', 'emergency'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (themeName, colors) => {
  it.each(COLOR_PAIRS)('has a contrast of 4.5 for %s on %s', (textColor, surface) => {
    expect(calculateContrast(colors[textColor], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  it('has a contrast of 3 for the outline of an input', () => {
    expect(calculateContrast(colors.outline, colors.background)).toBeGreaterThanOrEqual(3);
  });

  it.each(WALLPAPER_IDS)('has a contrast of 4.5 for text on the %s sky', (wallpaperId) => {
    const palette = getLandscapePalette(wallpaperId, themeName === 'dark');
    const { text } = palette.isDark ? DARK_COLORS : LIGHT_COLORS;
    const contrasts = [palette.skyTop, palette.skyBottom].map((sky) =>
      calculateContrast(text, sky),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});
