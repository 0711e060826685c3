import { describe, expect, it } from '@jest/globals';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { version } from '../../../package.json';
import { expo, ROOT } from './expoCli';

const config = JSON.parse(expo(ROOT, 'config', '--type', 'introspect', '--json'));
const { android, ios } = config._internal.modResults;
const { manifest }: AndroidConfig.Manifest.AndroidManifest = android.manifest;
const infoPlist: InfoPlist = ios.infoPlist;

it("is Recallwell, at the package's version, with no hosted service", () => {
  expect(config).toMatchObject({
    name: 'Recallwell',
    version,
    ios: { bundleIdentifier: 'com.recallwell.app', supportsTablet: true },
    android: { package: 'com.recallwell.app' },
  });
  expect(config.extra?.eas).toBeUndefined();
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
});

describe('Android', () => {
  const application = manifest.application![0]!;
  const permissions = (node?: 'remove') =>
    manifest['uses-permission']!.filter(({ $ }) => $['tools:node'] === node)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  it('asks only for mail and sound', () => {
    expect(permissions()).toEqual(['INTERNET', 'MODIFY_AUDIO_SETTINGS']);
  });

  it.each([
    'RECORD_AUDIO',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
  ])('lets no library add %s', (permission) => expect(permissions('remove')).toContain(permission));

  it('runs no background service', () => {
    expect(application.service ?? []).toEqual([]);
  });

  it('turns off backup and device transfer', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('turns with the tablet', () => {
    expect(application.activity![0]!.$['android:screenOrientation']).toBe('unspecified');
  });
});

describe('iOS', () => {
  it('asks for no permission and no background mode', () => {
    expect(Object.keys(infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([]);
  });

  it('is light, and turns with the tablet', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Light');
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });
});
