import { GENERATIONS_PREFIX } from '@/storage/keys';

import { buildSeedEntries, type Seed } from '../sampleData/seed';
import {
  createStandInControls,
  STAND_IN_SETTINGS_KEY,
  type StandInControls,
  type StandInSettings,
} from '../standInControls';

// In a browser, AsyncStorage keeps its entries in localStorage under the same keys.

export function isStorageEmpty(): boolean {
  return !Object.keys(localStorage).some((key) => key.startsWith(GENERATIONS_PREFIX));
}

export function writeSeed(seed: Seed, controls: StandInControls): void {
  for (const [key, value] of buildSeedEntries(seed)) localStorage.setItem(key, value);
  controls.setState({ notificationPermission: 'allowed' });
}

export function loadStandInControls(): StandInControls {
  const storedJson = localStorage.getItem(STAND_IN_SETTINGS_KEY) ?? '{}';
  const controls = createStandInControls(JSON.parse(storedJson) as Partial<StandInSettings>);
  controls.subscribe((settings) => {
    localStorage.setItem(STAND_IN_SETTINGS_KEY, JSON.stringify(settings));
  });
  return controls;
}
