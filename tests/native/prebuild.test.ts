import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import app from '../../app.json';
import { EXPO_CLI, EXPO_ENVIRONMENT } from '../../dev/web-app';

// Prebuild writes into the project, so it gets a copy, with a version whose build number is known.
const copy = mkdtempSync(join(tmpdir(), 'pataca-prebuild-'));
const env = { ...EXPO_ENVIRONMENT, CI: '1', EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example.com/1' };
const run = (...args) => execFileSync(process.execPath, args, { cwd: copy, env, stdio: 'pipe' }).toString();
const read = (path) => readFileSync(join(copy, path), 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);

const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const gradle = () => read('android/app/build.gradle');
const plist = () => read('ios/Pataca/Info.plist').replaceAll(/>\s+</g, '><');

beforeAll(() => {
  for (const path of ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'])
    cpSync(path, join(copy, path), { recursive: true });
  writeFileSync(join(copy, 'app.json'), JSON.stringify({ expo: { ...app.expo, version: '2.10.3' } }));
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
  run(EXPO_CLI, 'prebuild', '--no-install');
}, 180_000);
afterAll(() => rmSync(copy, { recursive: true }));

test('the build number follows the version on both platforms', () => {
  expect(matches(gradle(), /versionCode (\d+)/g)).toEqual(['2010003']);
  expect(plist()).toContain('<key>CFBundleVersion</key><string>2010003</string>');
});

test('an Android release is signed with the upload key', () => {
  expect(matches(gradle(), /release \{[^{}]*signingConfig (\S+)/g).at(-1)).toBe('signingConfigs.release');
  expect(gradle()).toContain('storeFile file(PATACA_UPLOAD_STORE_FILE)');
});

test('Android neither backs data up nor carries it to a new phone', () => {
  const [name] = matches(manifest(), /android:dataExtractionRules="@xml\/(\w+)"/g);
  const rules = read(`modules/app-setup/android/src/main/res/xml/${name}.xml`);
  expect(manifest()).toContain('android:allowBackup="false"');
  for (const way of ['cloud-backup', 'device-transfer']) {
    const excluded = matches(rules.split(way)[1], /<exclude domain="(\w+)" path="\."/g);
    expect(excluded).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  }
});

test("the app's manifest asks only for the permissions that it uses", () => {
  expect(matches(manifest(), /"android\.permission\.(\w+)"\/>/g)).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('the permission without which expo-screen-capture crashes Android 14 is not blocked', () => {
  const blocked = matches(manifest(), /"android\.permission\.(\w+)" tools:node="remove"/g);
  expect(blocked).toContain('READ_MEDIA_IMAGES');
  expect(blocked).not.toContain('DETECT_SCREEN_CAPTURE');
});

test('neither platform allows plain HTTP to the internet, or audio in the background', () => {
  expect(manifest()).not.toMatch(/usesCleartextTraffic="true"|<service/);
  expect(plist()).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
  expect(plist()).not.toContain('UIBackgroundModes');
});

test('iOS starts through a scene', () => {
  expect(plist()).toContain('<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>');
  expect(read('ios/Pataca/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});

test.each(['pt-BR', 'en'])('iOS explains each permission in %s', (language) => {
  const asked = matches(plist(), /<key>(\w+UsageDescription)</g);
  const strings = read(`ios/Pataca/Supporting/${language}.lproj/InfoPlist.strings`);
  expect(asked).toHaveLength(3);
  expect(matches(strings, /(\w+UsageDescription)/g).sort()).toEqual(asked);
});

test('a build with a Sentry DSN uploads its source maps', () => {
  expect(gradle()).toContain('sentry.gradle');
  expect(read('ios/Pataca.xcodeproj/project.pbxproj')).toContain('sentry-xcode.sh');
});

test.each([
  ['android', 'br.com.pataca.setup.AppSetupPackage'],
  ['apple', 'BackupExclusion'],
])("the app's own native code is linked on %s", (platform, entry) => {
  const linked = run(
    'node_modules/.bin/expo-modules-autolinking',
    'resolve',
    '--platform',
    platform,
    '--json',
  );
  expect(linked).toContain(`"${entry}"`);
});
