import { addPrefix } from '@/models/foalNames';
import type { Clock } from '@/services/clock';
import { NAME_SERVICE_TIMEOUT_MS, type NameService } from '@/services/nameService';

import type { StandInControls } from '../standInControls';
import { listFixedNames } from './fixedNames';

/** Applies no name rules, so that the app's own filtering is exercised. */
export function createFakeNameService(controls: StandInControls, clock: Clock): NameService {
  async function connectToService(): Promise<void> {
    const mode = controls.getState().nameService;
    if (mode === 'timeout') {
      await new Promise<void>((resolve) => clock.setTimer(resolve, NAME_SERVICE_TIMEOUT_MS));
    }
    if (mode !== 'succeed') throw new Error(`nameService is "${mode}"`);
  }

  return {
    async suggestNames({ sex, initialLetter, prefix }) {
      await connectToService();
      return listFixedNames(sex, initialLetter).map((givenName) => addPrefix(givenName, prefix));
    },

    async reportName() {
      await connectToService();
      return 'accepted';
    },
  };
}
