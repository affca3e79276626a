import { expoDevice } from '@/adapters/expoDevice';
import type { Device } from '@/services/device';

import type { StandInControls } from '../standInControls';
import { browserDialogs } from './browserDialogs';
import { showSystemBanner } from './systemBanner';

function skipPhoneOnlyCall(): void {}

export function createBrowserDevice(controls: StandInControls): Device {
  return {
    ...expoDevice,
    hideSplashScreen: skipPhoneOnlyCall,
    playHaptic: skipPhoneOnlyCall,
    acquireWakeLock: () => skipPhoneOnlyCall,

    setAppearance(appearance) {
      document.body.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
    },

    // A change in the dev panel is treated as a return from the phone's settings.
    addForegroundListener(listener) {
      const removeListener = expoDevice.addForegroundListener(listener);
      const unsubscribe = controls.subscribe(() => listener());
      return () => {
        removeListener();
        unsubscribe();
      };
    },

    async dialNumber(dialableNumber) {
      if (controls.getState().phoneCalls === 'fail') {
        throw new Error(`Cannot open tel:${dialableNumber}: phoneCalls is "fail"`);
      }
      showSystemBanner('Phone', `tel:${dialableNumber}`);
    },

    async openAppSettings() {
      const buttonIndex = await browserDialogs.showDialog({
        title: 'Phone settings',
        message: 'Allow notifications and the camera for Foalward?',
        cancelLabel: 'Cancel',
        buttons: [{ label: 'Allow' }],
      });
      if (buttonIndex === undefined) return;
      controls.setState({ notificationPermission: 'allowed', cameraPermission: 'allowed' });
    },

    async requestStoreReview() {
      showSystemBanner('App store', 'The rating dialog would appear now.');
    },
  };
}
