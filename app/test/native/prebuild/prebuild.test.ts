import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

const APP_DIRECTORY = path.resolve(__dirname, '../../..');
const NODE_MODULES_DIRECTORY = path.resolve(APP_DIRECTORY, '../node_modules');
const LOCALES = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pt-BR', 'ru', 'ja', 'ko', 'zh-Hans', 'zh-Hant'];
const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const PREBUILD_TIMEOUT_MS = 180_000;

let projectDirectory;

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'cupfolio-prebuild-'));
  for (const name of ['app.config.ts', 'assets', 'locales', 'package.json']) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(NODE_MODULES_DIRECTORY, path.join(projectDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the Android project', () => {
  function getSourcePath(relativePath) {
    return path.join(projectDirectory, 'android/app/src/main', relativePath);
  }

  async function readApplication() {
    const { manifest } = await XML.readXMLAsync({ path: getSourcePath('AndroidManifest.xml') });
    return manifest.application[0];
  }

  async function readStringNames(directoryName) {
    const { resources } = await XML.readXMLAsync({
      path: getSourcePath(`res/${directoryName}/strings.xml`),
      fallback: '<resources/>',
    });
    return (resources.string ?? []).map((element) => element.$.name);
  }

  /** Combines the app's manifest with those of the libraries, as Gradle's manifest merger does. */
  async function readMergedPermissions() {
    const { packages } = JSON.parse(readFileSync(path.join(APP_DIRECTORY, '../package-lock.json'), 'utf8'));
    const libraryPaths = Object.keys(packages)
      .map((packagePath) =>
        path.join(APP_DIRECTORY, '..', packagePath, 'android/src/main/AndroidManifest.xml'),
      )
      .filter((manifestPath) => existsSync(manifestPath));
    const permissions = new Set();
    for (const manifestPath of [...libraryPaths, getSourcePath('AndroidManifest.xml')]) {
      const { manifest } = await XML.readXMLAsync({ path: manifestPath });
      for (const { $: attributes } of manifest['uses-permission'] ?? []) {
        if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
        else permissions.add(attributes['android:name']);
      }
    }
    return [...permissions].sort();
  }

  test('has exactly the permissions that the app uses', async () => {
    expect(await readMergedPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('disables cloud backup', async () => {
    expect((await readApplication()).$['android:allowBackup']).toBe('false');
  });

  test('does not allow plain HTTP', async () => {
    expect((await readApplication()).$).not.toHaveProperty('android:usesCleartextTraffic');
  });

  test('disables hosted updates', async () => {
    expect((await readApplication())['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  test('declares every language', async () => {
    const localeConfig = await XML.readXMLAsync({ path: getSourcePath('res/xml/locales_config.xml') });
    expect(localeConfig['locale-config'].locale.map((element) => element.$['android:name'])).toEqual(LOCALES);
  });

  test('has no translated string without a default, which release lint rejects as ExtraTranslation', async () => {
    const directoryNames = readdirSync(getSourcePath('res')).filter((name) => name.startsWith('values-'));
    const translatedNames = (await Promise.all(directoryNames.map(readStringNames))).flat();
    const defaultNames = await readStringNames('values');
    expect(defaultNames).toContain('app_name');
    expect(translatedNames.filter((name) => !defaultNames.includes(name))).toEqual([]);
  });
});

describe('the iOS project', () => {
  function readSourceFile(relativePath) {
    return readFileSync(path.join(projectDirectory, 'ios/Cupfolio', relativePath), 'utf8');
  }

  function readPlist(relativePath) {
    return plist.parse(readSourceFile(relativePath));
  }

  /** Prebuild does not escape the texts, so a line with a quotation mark in its text does not match. */
  function readUsageTexts(locale) {
    const matches = readSourceFile(`Supporting/${locale}.lproj/InfoPlist.strings`).matchAll(
      /^(\w+) = "([^"]+)";$/gm,
    );
    return Object.fromEntries(Array.from(matches, ([, key, text]) => [key, text]));
  }

  test('has exactly the permissions that the app and the development client use', () => {
    const usageKeys = Object.keys(readPlist('Info.plist')).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys.sort()).toEqual([...USAGE_KEYS, 'NSLocalNetworkUsageDescription'].sort());
  });

  test("strips the development client's permission from release builds", () => {
    expect(readSourceFile('../Cupfolio.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });

  test('uses the English usage texts by default', () => {
    expect(Object.keys(readUsageTexts('en')).sort()).toEqual(USAGE_KEYS);
    expect(readPlist('Info.plist')).toMatchObject(readUsageTexts('en'));
  });

  test.each(LOCALES.filter((locale) => locale !== 'en'))('translates every usage text to %s', (locale) => {
    const englishTexts = readUsageTexts('en');
    const translatedEntries = Object.entries(readUsageTexts(locale)).filter(
      ([key, text]) => text !== englishTexts[key],
    );
    expect(translatedEntries.map(([key]) => key).sort()).toEqual(USAGE_KEYS);
  });

  test('declares every language', () => {
    expect(readPlist('Info.plist').CFBundleLocalizations).toEqual(LOCALES);
  });

  test("follows the system's appearance", () => {
    expect(readPlist('Info.plist').UIUserInterfaceStyle).toBe('Automatic');
  });

  test('does not allow plain HTTP', () => {
    expect(readPlist('Info.plist').NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('disables hosted updates', () => {
    expect(readPlist('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  });

  test('writes a source map in release builds', () => {
    expect(readSourceFile('../Cupfolio.xcodeproj/project.pbxproj')).toContain(
      'SOURCEMAP_FILE = "$(DERIVED_FILE_DIR)/main.jsbundle.map";',
    );
  });

  test('declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('declares a reason for each API that requires one', () => {
    const apiTypes = readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes;
    expect(
      apiTypes.map((type) => [type.NSPrivacyAccessedAPIType, ...type.NSPrivacyAccessedAPITypeReasons]),
    ).toEqual([
      ['NSPrivacyAccessedAPICategoryDiskSpace', 'E174.1'],
      ['NSPrivacyAccessedAPICategoryFileTimestamp', 'C617.1'],
      ['NSPrivacyAccessedAPICategorySystemBootTime', '35F9.1'],
      ['NSPrivacyAccessedAPICategoryUserDefaults', 'CA92.1'],
    ]);
  });
});
