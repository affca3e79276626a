import { App } from '@/App';
import type { Services } from '@/services/services';
import { registerRootComponent } from 'expo';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { startBrowserPreview } from './browser/startBrowserPreview';
import { createPhoneServices } from './createPhoneServices';

const pendingServices =
  Platform.OS === 'web' ? startBrowserPreview() : Promise.resolve(createPhoneServices());

function DevApp(): ReactNode {
  const [services, setServices] = useState<Services>();
  useEffect(() => {
    void pendingServices.then(setServices);
  }, []);
  return services && <App services={services} />;
}

registerRootComponent(DevApp);
