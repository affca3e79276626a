import type { WallpaperId } from '@/models/mare';

export interface LandscapePalette {
  readonly skyTop: string;
  readonly skyBottom: string;
  readonly sun: string;
  readonly farHill: string;
  readonly middleHill: string;
  readonly nearHill: string;
  readonly horse: string;
  readonly isDark: boolean;
}

type SkyColors = readonly [top: string, bottom: string, sun: string];
type HillColors = readonly [far: string, middle: string, near: string];

function createPalette(
  [skyTop, skyBottom, sun]: SkyColors,
  [farHill, middleHill, nearHill]: HillColors,
  isDark: boolean,
): LandscapePalette {
  const horse = isDark ? '#0C0E0D' : '#4A3728';
  return { skyTop, skyBottom, sun, farHill, middleHill, nearHill, horse, isDark };
}

const DARK_PALETTES: Record<WallpaperId, LandscapePalette> = {
  meadow: createPalette(['#141E1C', '#33433A', '#D9D0B0'], ['#2F4135', '#26362B', '#1C2A21'], true),
  dawn: createPalette(['#231A24', '#54393A', '#DFAE85'], ['#463331', '#392A26', '#2A211A'], true),
  harvest: createPalette(
    ['#211A12', '#4D3B20', '#DDB868'],
    ['#46381F', '#392D19', '#2B2212'],
    true,
  ),
  winter: createPalette(['#141C26', '#344453', '#DDE5E8'], ['#3A4854', '#47555F', '#56636B'], true),
  night: createPalette(['#161C26', '#2B3436', '#EADFC0'], ['#2A3832', '#23302A', '#1B2620'], true),
};

const LIGHT_PALETTES: Record<WallpaperId, LandscapePalette> = {
  meadow: createPalette(
    ['#DCE9DF', '#FAF1DA', '#F6DFA6'],
    ['#C3D4B8', '#A3BE9C', '#7FA27F'],
    false,
  ),
  dawn: createPalette(['#F3D9CE', '#FCF0DC', '#F4BE8C'], ['#E2C5B0', '#CDAE8E', '#A99668'], false),
  harvest: createPalette(
    ['#F3E3BD', '#FCF4DF', '#F0C873'],
    ['#E4CF9C', '#D4B477', '#BC9655'],
    false,
  ),
  winter: createPalette(
    ['#D5E0E8', '#F4F3EE', '#FFFFFF'],
    ['#C7D3DA', '#DDE5E8', '#F2F4F3'],
    false,
  ),
  night: DARK_PALETTES.night,
};

export function getLandscapePalette(wallpaperId: WallpaperId, isDark: boolean): LandscapePalette {
  return (isDark ? DARK_PALETTES : LIGHT_PALETTES)[wallpaperId];
}
