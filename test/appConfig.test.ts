import { execSync } from 'node:child_process';

import { describe, expect, it } from 'vitest';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', { encoding: 'utf8' }),
);
const { ios, android } = config._internal.modResults;

describe('the generated iOS project', () => {
  it('includes the records in the device backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('has the time-sensitive entitlement and no push entitlement', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('has a Czech text for every permission that it declares', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual(Object.keys(config.locales.cs.ios).sort());
  });

  it('offers English and Czech as app languages', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'cs']);
  });
});

describe('the generated Android project', () => {
  it('declares only the permissions that the app uses', () => {
    const permissions = android.manifest.manifest['uses-permission']
      .map((permission) => permission.$)
      .filter((attributes) => attributes['tools:node'] !== 'remove')
      .map((attributes) => attributes['android:name'].replace('android.permission.', ''));

    // expo-image-picker needs WRITE_EXTERNAL_STORAGE for the camera below Android 10.
    expect(permissions.sort()).toEqual([
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('raises the size limit of the database', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });
});
