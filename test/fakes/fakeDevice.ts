import type { HapticPattern } from '@/services/device';
import type { StandInControls } from '@dev/standInControls';

export function createFakeDevice(controls: StandInControls) {
  const foregroundListeners = new Set<() => void>();
  const calls = {
    dialledNumbers: [] as string[],
    haptics: [] as HapticPattern[],
    openedUrls: [] as string[],
    appearance: 'system',
    isSplashScreenVisible: true,
    openSettingsCount: 0,
    reviewRequestCount: 0,
    wakeLockCount: 0,
  };

  return {
    calls,
    emitForeground: () => [...foregroundListeners].forEach((listener) => listener()),

    getLanguage: () => 'en' as const,
    getAppVersion: () => '1.0.0',
    hideSplashScreen() {
      calls.isSplashScreenVisible = false;
    },
    setAppearance(appearance: string) {
      calls.appearance = appearance;
    },
    addForegroundListener(listener: () => void) {
      foregroundListeners.add(listener);
      return () => void foregroundListeners.delete(listener);
    },
    playHaptic(pattern: HapticPattern) {
      calls.haptics.push(pattern);
    },
    async dialNumber(dialableNumber: string) {
      if (controls.getState().phoneCalls === 'fail') {
        throw new Error(`Unable to open URL tel:${dialableNumber}`);
      }
      calls.dialledNumbers.push(dialableNumber);
    },
    async openAppSettings() {
      calls.openSettingsCount += 1;
    },
    async openWebPage(url: string) {
      calls.openedUrls.push(url);
    },
    acquireWakeLock() {
      calls.wakeLockCount += 1;
      return () => {
        calls.wakeLockCount -= 1;
      };
    },
    async requestStoreReview() {
      calls.reviewRequestCount += 1;
    },
  };
}
