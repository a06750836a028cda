import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';

/** What `expo prebuild` would write into the native projects. */
const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  ),
)._internal.modResults;

function checkIos() {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  expect(ios.entitlements).toEqual({});
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
}

function checkAndroid() {
  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  expect(application[0].$['android:allowBackup']).toBe('false');
  // Android 12's transfer to a new phone ignores allowBackup. These rules leave out databases and files.
  expect(application[0].$['android:dataExtractionRules']).toBe('@xml/secure_store_data_extraction_rules');
  const asked = permissions.filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'].split('.').at(-1)).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
}

test('the native project stays out of backups, and asks for no more than it uses', () =>
  Platform.OS === 'ios' ? checkIos() : checkAndroid());
