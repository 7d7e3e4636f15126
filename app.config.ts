import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'jp.reshipa.app';
const BRAND_COLOR = '#1C2A4E';

const PERMISSION_TEXTS = {
  ja: {
    NSCameraUsageDescription: '領収書を撮影するためにカメラを使用します。',
    NSPhotoLibraryUsageDescription: '撮影済みの領収書を取り込むために写真を使用します。',
  },
  en: {
    NSCameraUsageDescription: 'Reshipa uses the camera to photograph your receipts.',
    NSPhotoLibraryUsageDescription: 'Reshipa imports the receipt photos that you select.',
  },
};

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https URL in a release build, got ${apiUrl}`);
}

const config: ExpoConfig = {
  name: 'Reshipa',
  slug: 'reshipa',
  scheme: 'reshipa',
  version,
  platforms: ['ios', 'android'],
  // An iPad that supports split view rotates regardless. Android tablets unlock at launch.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: { ja: { ios: PERMISSION_TEXTS.ja }, en: { ios: PERMISSION_TEXTS.en } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'ja',
      CFBundleAllowMixedLocalizations: true,
      // Required by `ScreenStatusBar`.
      UIViewControllerBasedStatusBarAppearance: true,
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    'expo-background-task',
    'expo-sqlite',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    // An app that is built with Xcode 27 crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.ja.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.ja.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.ja.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
