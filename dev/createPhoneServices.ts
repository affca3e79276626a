import { createDeviceServices } from '@/adapters/createDeviceServices';
import type { Services } from '@/services/services';

import { createStandInControls } from './standInControls';
import { createFakeBilling } from './standIns/fakeBilling';
import { createFakeNameService } from './standIns/fakeNameService';

/** The real adapters, except for the services that need a store account or a server. */
export function createPhoneServices(): Services {
  const services = createDeviceServices();
  const controls = createStandInControls();
  return {
    ...services,
    billing: createFakeBilling(controls, services),
    nameService: createFakeNameService(controls, services.clock),
  };
}
