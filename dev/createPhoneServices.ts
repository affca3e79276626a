import { readAppConfig } from '@/adapters/appConfig';
import { createDeviceServices } from '@/adapters/createDeviceServices';
import type { Services } from '@/services/services';

import { createStandInControls } from './standInControls';
import { createFakeBilling } from './standIns/fakeBilling';
import { createFakeNameService } from './standIns/fakeNameService';

/** The real adapters, with stand-ins for billing and, unless `NAME_SERVICE_URL` is set, names. */
export function createPhoneServices(): Services {
  const services = createDeviceServices();
  const controls = createStandInControls();
  return {
    ...services,
    billing: createFakeBilling(controls, services),
    nameService: readAppConfig().nameServiceUrl
      ? services.nameService
      : createFakeNameService(controls, services.clock),
  };
}
