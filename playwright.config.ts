import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const TIME_ZONE = 'Europe/Prague';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const environment: NodeJS.Dict<string> = process.env;
const port = environment.PREVIEW_PORT ?? '4173';

// Test builders parse local times in this process, and the browser must agree with it.
process.env.TZ = TIME_ZONE;

function findChromium(): string {
  const executablePath =
    environment.CHROMIUM_PATH ??
    (environment.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
      .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

export default defineConfig({
  outputDir: 'dist/playwright',
  reporter: 'list',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    timezoneId: TIME_ZONE,
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `sirv dist/preview --single --dev --quiet --host 127.0.0.1 --port ${port}`,
    url: `http://127.0.0.1:${port}`,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'bench', testDir: 'bench' },
    { name: 'en-light', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'cs-dark',
      testDir: 'test/screenshots',
      use: {
        deviceScaleFactor: 2,
        locale: 'cs-CZ',
        colorScheme: 'dark',
        viewport: { width: 320, height: 640 },
      },
    },
  ],
});
