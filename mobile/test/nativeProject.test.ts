import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';

const APP = path.join(__dirname, '..');
// A copy, as prebuild writes into its project. It stays in the checkout, where the libraries are.
const PROJECT = path.join(APP, `../.cache/prebuild-${Platform.OS}`);

const read = (name) => fs.readFileSync(path.join(PROJECT, Platform.OS, name), 'utf8');
const allOf = (pattern, text) => [...text.matchAll(pattern)].map(([, found]) => found).sort();

beforeAll(() => {
  fs.rmSync(PROJECT, { recursive: true, force: true });
  for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets'])
    fs.cpSync(path.join(APP, name), path.join(PROJECT, name), { recursive: true });
  const prebuild = ['prebuild', '--no-install', '--platform', Platform.OS];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...prebuild], {
    cwd: PROJECT,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      APP_NAME: 'Sorriso',
      APP_SCHEME: 'sorriso',
    },
  });
});

function checkIos() {
  const [info, delegate] = [read('Sorriso/Info.plist'), read('Sorriso/AppDelegate.swift')];
  expect(info).toMatch(/UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/);
  expect(delegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('UIWindow(frame:');

  expect(delegate).toContain('isExcludedFromBackup = true');
  expect(info).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/);
  expect(info).toContain('<string>sorriso</string>');

  expect(read('Sorriso/Sorriso.entitlements')).not.toContain('<key>');
  const [portuguese, english] = ['pt-BR', 'en'].map((language) =>
    read(`Sorriso/Supporting/${language}.lproj/InfoPlist.strings`),
  );
  for (const text of [info, portuguese, english])
    expect(allOf(/NS(\w+)UsageDescription/g, text)).toEqual(['Camera', 'LocationWhenInUse', 'PhotoLibrary']);
  expect(portuguese).toContain('Para fotografar recibos');
}

function checkAndroid() {
  const manifest = read('app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  // Android 12's transfer to a new phone ignores allowBackup. These rules leave out databases and files.
  expect(manifest).toContain('android:dataExtractionRules="@xml/secure_store_data_extraction_rules"');
  expect(manifest).toContain('android:scheme="sorriso"');
  expect(allOf(/android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g, manifest)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
}

test('prebuild writes a project that can launch, stays out of backups, and asks for no more than it uses', () =>
  Platform.OS === 'ios' ? checkIos() : checkAndroid());
