import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL, sendIntent } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { requestReview } from 'expo-store-review';
import { AppState, Platform } from 'react-native';

import { expoDevice } from './expoDevice';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'tag-1' }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({
  openSettings: jest.fn(),
  openURL: jest.fn(),
  sendIntent: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-store-review', () => ({ requestReview: jest.fn() }));
jest.mock('react-native/Libraries/Utilities/Platform', () => {
  const platformModule = jest.requireActual('react-native/Libraries/Utilities/Platform');
  Object.defineProperty(platformModule.default, 'Version', { value: 34 });
  return platformModule;
});

describe('expoDevice', () => {
  it.each([
    [['sk', 'cs', 'en'], 'cs'],
    [['de'], 'en'],
  ])('resolves the system languages %j to %s', (languageCodes, expectedLanguage) => {
    getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

    expect(expoDevice.getLanguage()).toBe(expectedLanguage);
  });

  it('dials through a tel: URL', async () => {
    await expoDevice.dialNumber('+420601234567');

    expect(openURL).toHaveBeenCalledWith('tel:+420601234567');
  });

  it('reports only the change to the active state as foreground', () => {
    const listener = jest.fn();
    expoDevice.addForegroundListener(listener);

    ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('releases a wake lock by the tag that acquired it', () => {
    const releaseWakeLock = expoDevice.acquireWakeLock();

    releaseWakeLock();

    expect(activateKeepAwakeAsync).toHaveBeenCalledWith('tag-1');
    expect(deactivateKeepAwake).toHaveBeenCalledWith('tag-1');
  });

  it('plays the strongest notification haptic for a warning', () => {
    expoDevice.playHaptic('warning');

    expect(notificationAsync).toHaveBeenCalledWith('error');
  });

  it('ignores a rejected review request', async () => {
    requestReview.mockRejectedValue(new Error('Injected'));

    await expect(expoDevice.requestStoreReview()).resolves.toBeUndefined();
  });

  it('falls back to the app settings when Android lacks the alarm screen', async () => {
    sendIntent.mockRejectedValue(new Error('Injected'));

    await expoDevice.openAlarmSettings?.();

    expect(openSettings).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
  });
});
