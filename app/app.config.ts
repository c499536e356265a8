import type { ExpoConfig } from 'expo/config';
import { withXcodeProject } from 'expo/config-plugins';

import english from './locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.cupfolio.mobile';
const LOCALES = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pt-BR', 'ru', 'ja', 'ko', 'zh-Hans', 'zh-Hant'];
const ACCENT_COLOR = '#0A7562';

/** Apple's reason codes for the APIs that React Native, MMKV and the Expo modules call. */
const REQUIRED_API_REASONS = {
  // Checking for free space before a write.
  NSPrivacyAccessedAPICategoryDiskSpace: 'E174.1',
  // Reading the metadata of files in the app's container.
  NSPrivacyAccessedAPICategoryFileTimestamp: 'C617.1',
  // Measuring elapsed time.
  NSPrivacyAccessedAPICategorySystemBootTime: '35F9.1',
  // Reading and writing the app's own defaults.
  NSPrivacyAccessedAPICategoryUserDefaults: 'CA92.1',
};

const config: ExpoConfig = {
  name: 'Cupfolio',
  slug: 'cupfolio',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: ACCENT_COLOR,
  experiments: { reactCompiler: true },
  updates: { enabled: false },
  // Each file nests its texts under `ios`. At the top level they would also become Android string
  // resources without a default value, which fails the release lint check ExtraTranslation.
  locales: Object.fromEntries(LOCALES.map((locale) => [locale, `./locales/${locale}.json`])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...english.ios },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    // Expo's project template and the libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: LOCALES, supportsRTL: false }],
    ['expo-media-library', { granularPermissions: [], preventAutomaticLimitedAccessAlert: true }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#F5F5F5',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#060607' },
      },
    ],
  ],
};

/** Moves Hermes's debug information out of the iOS release bundle, as Android builds do by default. */
function withReleaseSourceMap(baseConfig: ExpoConfig): ExpoConfig {
  return withXcodeProject(baseConfig, (xcodeConfig) => {
    xcodeConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(DERIVED_FILE_DIR)/main.jsbundle.map"',
      'Release',
    );
    return xcodeConfig;
  });
}

export default withReleaseSourceMap(config);
