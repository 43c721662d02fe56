import { execFileSync } from 'node:child_process';
import path from 'node:path';

import packageJson from '../../package.json';

const APP_ID = 'app.cottontrail.planner';

/** Returns the app config with the native files that its plugins generate. */
function introspectConfig() {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.resolve(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

const config = introspectConfig();
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

function listAndroidPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name'])
    .sort();
}

describe('the app', () => {
  it('is named Cottontrail', () => {
    expect(ios.infoPlist.CFBundleDisplayName).toBe('Cottontrail');
  });

  it('has the same identifier in both stores', () => {
    expect([config.ios.bundleIdentifier, config.android.package]).toEqual([APP_ID, APP_ID]);
  });

  it('has the version of package.json', () => {
    expect(config.version).toBe(packageJson.version);
  });

  it('uses no hosted update service', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });
});

describe('the iOS build', () => {
  it('supports tablets', () => {
    expect(config.ios.supportsTablet).toBe(true);
  });

  it('declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it.each(['FileTimestamp', 'DiskSpace', 'UserDefaults', 'SystemBootTime'])(
    'gives a reason for the %s API',
    (category) => {
      expect(config.ios.privacyManifests.NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([expect.any(String)]),
      });
    },
  );

  it('prompts only for the camera, and says why', () => {
    // A build phase of expo-dev-launcher removes its own local network prompt from a release.
    const prompts = Object.entries(ios.infoPlist).filter(
      ([key, text]) => key.endsWith('UsageDescription') && !text.startsWith('Expo Dev Launcher'),
    );
    expect(prompts).toEqual([
      ['NSCameraUsageDescription', expect.stringContaining('hiding spots')],
    ]);
  });

  it('has no background audio', () => {
    expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  it('leaves out the barcode scanner', () => {
    expect(ios.podfileProperties['expo.camera.barcode-scanner-enabled']).toBe('false');
  });

  it('supports scenes, without which an Xcode 27 build crashes at launch', () => {
    expect(ios.infoPlist).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication',
    );
  });
});

describe('the Android build', () => {
  it('requests the camera, and otherwise only permissions without a prompt', () => {
    expect(listAndroidPermissions({ isRemoved: false })).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  it.each([
    'android.permission.RECORD_AUDIO',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'com.google.android.gms.permission.AD_ID',
  ])('removes %s when a library adds it', (permission) => {
    expect(listAndroidPermissions({ isRemoved: true })).toContain(permission);
  });

  it('has no background audio service', () => {
    expect(application.service ?? []).toEqual([]);
  });

  it('leaves out the barcode scanner', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'expo.camera.barcode-scanner-enabled', value: 'false' }),
    );
  });

  it('builds the camera from source, since the precompiled library includes the scanner', () => {
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain('expo-camera');
  });

  it('is not backed up', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('has predictive back off, so that the gate receives the back button', () => {
    expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
  });
});
