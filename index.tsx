import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createDeviceServices } from '@/adapters/createDeviceServices';
import { App } from '@/App';

void preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
