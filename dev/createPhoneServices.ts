import { createDeviceServices } from '@/adapters/createDeviceServices';
import type { Services } from '@/services/services';

/** The real adapters, except for the two services that need a store account or a server. */
export function createPhoneServices(): Services {
  return createDeviceServices();
}
