import type { Tier } from '@/models/entitlement';
import { STORE_ACCOUNT_KEY } from '@dev/sampleData/seed';
import type { StandInControls } from '@dev/standInControls';
import { createFakeBilling } from '@dev/standIns/fakeBilling';

import { createTestId } from '../builders';
import { createFakeDisk } from './fakeDisk';
import { createFakeKeyValueStore } from './fakeKeyValueStore';

/** The dev stand-in, with its store account kept apart from the fake phone's storage. */
export function createTestBilling(controls: StandInControls, initialTier: Tier = 'free') {
  const keyValueStore = createFakeKeyValueStore(createFakeDisk());

  function setAccountTier(tier: Tier) {
    keyValueStore.entries.set(STORE_ACCOUNT_KEY, JSON.stringify(tier));
  }

  setAccountTier(initialTier);
  return {
    ...createFakeBilling(controls, { keyValueStore, createId: createTestId }),
    setAccountTier,
  };
}
