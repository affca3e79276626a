import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL, sendIntent } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { requestReview } from 'expo-store-review';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, AppState, Platform } from 'react-native';

import { LANGUAGES } from '@/models/settings';
import type { Device, HapticPattern } from '@/services/device';

const HAPTIC_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Handles rejections of optional system features that the user cannot act on. */
function ignoreRejection(): void {}

/** Android 12 introduced the permission for exact alarms. */
const EXACT_ALARM_API_LEVEL = 31;
const hasAlarmSettings = Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL;

function openAlarmSettings(): Promise<void> {
  return sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => openSettings());
}

export const expoDevice: Device = {
  getLanguage() {
    const supportedLanguages = getLocales().flatMap((locale) =>
      LANGUAGES.filter((language) => language === locale.languageCode),
    );
    return supportedLanguages[0] ?? 'en';
  },

  getAppVersion: () => Constants.expoConfig?.version ?? '',

  hideSplashScreen: () => SplashScreen.hide(),

  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },

  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  playHaptic(pattern) {
    HAPTIC_PLAYERS[pattern]().catch(ignoreRejection);
  },

  // canOpenURL('tel:') is unreliable on both platforms, so the rejection of openURL is the signal.
  async dialNumber(dialableNumber) {
    await openURL(`tel:${dialableNumber}`);
  },

  openAppSettings: () => openSettings(),
  openAlarmSettings: hasAlarmSettings ? openAlarmSettings : undefined,

  async openWebPage(url) {
    await openBrowserAsync(url);
  },

  acquireWakeLock() {
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(ignoreRejection);
    return () => {
      deactivateKeepAwake(tag).catch(ignoreRejection);
    };
  },

  requestStoreReview: () => requestReview().catch(ignoreRejection),
};
