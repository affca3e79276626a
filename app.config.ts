import type { ExpoConfig } from 'expo/config';

const LIGHT_BACKGROUND = '#FBF7EF';
const DARK_BACKGROUND = '#17130F';
const APPLICATION_ID = 'app.foalward';

const environment: NodeJS.Dict<string> = process.env;

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Foalward uses the camera for photos of your mare and her foal.',
    NSPhotoLibraryUsageDescription: 'Foalward lets you pick photos of your mare and her foal.',
    NSPhotoLibraryAddUsageDescription: 'Foalward saves the cards that you choose to your photos.',
  },
  cs: {
    NSCameraUsageDescription: 'Foalward používá fotoaparát k focení vaší klisny a jejího hříběte.',
    NSPhotoLibraryUsageDescription: 'Foalward vám umožní vybrat fotky klisny a jejího hříběte.',
    NSPhotoLibraryAddUsageDescription: 'Foalward uloží vybrané kartičky mezi vaše fotky.',
  },
};

/** `rootPath` leads from the Expo project that uses the config to the repository's root. */
export function createAppConfig(rootPath: string): ExpoConfig {
  return {
    name: 'Foalward',
    slug: 'foalward',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${rootPath}/assets/icon.png`,
    locales: { en: { ios: PERMISSION_TEXTS.en }, cs: { ios: PERMISSION_TEXTS.cs } },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      infoPlist: {
        ...PERMISSION_TEXTS.en,
        CFBundleAllowMixedLocalizations: true,
        // AsyncStorage excludes its files from the device backup by default.
        RCTAsyncStorageExcludeFromBackup: false,
      },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: `${rootPath}/assets/adaptive-icon.png`,
        monochromeImage: `${rootPath}/assets/monochrome-icon.png`,
        backgroundColor: LIGHT_BACKGROUND,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      // Removes the entitlement only when it is listed before expo-notifications.
      `${rootPath}/plugins/withoutPushEntitlement.js`,
      [
        'expo-notifications',
        { icon: `${rootPath}/assets/notification-icon.png`, color: '#3F6B4A' },
      ],
      [
        'expo-splash-screen',
        {
          image: `${rootPath}/assets/splash.png`,
          imageWidth: 240,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: `${rootPath}/assets/splash-dark.png`, backgroundColor: DARK_BACKGROUND },
        },
      ],
      ['expo-image-picker', { microphonePermission: false }],
      ['expo-localization', { supportedLocales: ['en', 'cs'] }],
      `${rootPath}/plugins/withAndroidStorage.js`,
    ],
    extra: {
      nameServiceUrl: environment.NAME_SERVICE_URL,
      slotCodePublicKey: environment.SLOT_CODE_PUBLIC_KEY,
    },
  };
}

export default createAppConfig('.');
