import type { ExpoConfig } from 'expo/config';

const name = process.env.APP_NAME ?? 'Meu Dental';
const appId = process.env.APP_ID ?? 'com.example.dentalmember';
const images = process.env.APP_IMAGES ?? './assets';
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') || undefined;

const DARK_PAGE = '#0b0f10';
const ICON_GROUND = '#08786e';

const config: ExpoConfig = {
  name,
  slug: 'dental-member',
  version: '0.1.0',
  scheme: 'dentalmember',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${images}/icon.png`,
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'pt-BR', RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: ICON_GROUND,
      foregroundImage: `${images}/icon-foreground.png`,
      monochromeImage: `${images}/icon-foreground.png`,
    },
    blockedPermissions: [
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
    ].map((permission) => `android.permission.${permission}`),
  },
  web: { output: 'single', favicon: `${images}/favicon.png`, lang: 'pt-BR' },
  extra: { serverUrl, developmentPort: process.env.PORT },
  locales: {
    en: {
      ios: {
        NSCameraUsageDescription: 'To photograph receipts and documents.',
        NSPhotoLibraryUsageDescription: 'To attach photos of receipts and documents.',
        NSLocationWhenInUseUsageDescription: 'To show the dentists nearest to you.',
      },
    },
  },
  plugins: [
    // First, so that its changes are made last.
    './plugins/withPrivateIos',
    'expo-router',
    ['expo-localization', { supportedLocales: ['pt-BR', 'en'] }],
    ['expo-notifications', { icon: `${images}/icon-foreground.png`, color: ICON_GROUND }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: `${images}/splash.png`,
        imageWidth: 96,
        backgroundColor: '#ffffff',
        dark: { image: `${images}/splash.png`, backgroundColor: DARK_PAGE },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Para fotografar recibos e documentos.',
        photosPermission: 'Para anexar fotos de recibos e documentos.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Para mostrar os dentistas mais próximos de você.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  experiments: {
    typedRoutes: true,
    reactCompiler: true,
    // Set for the web build alone.
    baseUrl: process.env.APP_WEB_PATH,
  },
};

export default config;
