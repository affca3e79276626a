// Renders the icons and splash images in assets/ from the foal drawing. Run: npm run icons
import { chromium } from '@playwright/test';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';
import { FOAL_PATHS } from '@/theme/horsePaths';

import playwrightConfig from '../playwright.config';

type LogoColors = Pick<Colors, 'primary' | 'window' | 'text'>;

interface IconFile {
  readonly fileName: string;
  readonly sizePx: number;
  /** The logo's share of the image. Android masks all but the central two thirds. */
  readonly logoScale: number;
  readonly colors: LogoColors;
  readonly background?: string;
}

const WHITE: LogoColors = { primary: '#FFFFFF', window: '#FFFFFF', text: '#FFFFFF' };

const ICON_FILES: IconFile[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    logoScale: 0.8,
    colors: LIGHT_COLORS,
    background: LIGHT_COLORS.background,
  },
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoScale: 0.54, colors: LIGHT_COLORS },
  { fileName: 'monochrome-icon.png', sizePx: 1024, logoScale: 0.54, colors: WHITE },
  { fileName: 'notification-icon.png', sizePx: 96, logoScale: 0.95, colors: WHITE },
  { fileName: 'splash.png', sizePx: 1024, logoScale: 0.66, colors: LIGHT_COLORS },
  { fileName: 'splash-dark.png', sizePx: 1024, logoScale: 0.66, colors: DARK_COLORS },
];

function buildIconSvg({ sizePx, logoScale, colors, background = 'none' }: IconFile): string {
  const foalPaths = FOAL_PATHS.map((pathData) => `<path d="${pathData}"/>`).join('');
  return `<svg width="${sizePx}" height="${sizePx}" viewBox="-100 -100 200 200" display="block">
    <rect x="-100" y="-100" width="200" height="200" fill="${background}"/>
    <g transform="scale(${logoScale}) translate(0 12)">
      <g fill="none" stroke-linecap="round">
        <path d="M-62.2 62.2A88 88 0 1 1 86.7 15.3" stroke="${colors.primary}" stroke-width="17"/>
        <path d="M86.7 15.3A88 88 0 0 1 62.2 62.2" stroke="${colors.window}" stroke-width="22"/>
      </g>
      <g fill="${colors.text}" transform="scale(0.53) translate(-122 -184)">${foalPaths}</g>
    </g>
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage();
  for (const iconFile of ICON_FILES) {
    await page.setContent(buildIconSvg(iconFile));
    await page
      .locator('svg')
      .screenshot({ path: `assets/${iconFile.fileName}`, omitBackground: !iconFile.background });
  }
  await browser.close();
}

void generateIcons();
