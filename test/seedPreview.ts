import type { Page } from '@playwright/test';

import type { Language } from '@/models/settings';
import { buildSeedEntries } from '@dev/sampleData/seed';
import { STAND_IN_SETTINGS_KEY } from '@dev/standInControls';

import type { TestSetup } from './fakes/fakeServices';

/** Replaces the preview's storage and opens it. Without any seed field it is a fresh install. */
export async function seedPreview(
  page: Page,
  language: Language,
  { standIns, ...seed }: Omit<TestSetup, 'now'>,
) {
  const isSeeded = Object.keys(seed).length > 0;
  const entries = isSeeded
    ? buildSeedEntries({ ...seed, settings: { language, ...seed.settings } })
    : [];
  const notificationPermission = isSeeded ? 'allowed' : 'canAsk';
  entries.push([STAND_IN_SETTINGS_KEY, JSON.stringify({ notificationPermission, ...standIns })]);

  // Any document of the preview's origin gives access to its storage before the app starts.
  await page.goto('/metadata.json');
  await page.evaluate((storageEntries) => {
    localStorage.clear();
    for (const [key, value] of storageEntries) localStorage.setItem(key, value);
  }, entries);
  await page.goto('/');
  await page.locator('#root').getByRole('button').first().waitFor();
}
