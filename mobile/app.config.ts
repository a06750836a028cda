import type { ExpoConfig } from 'expo/config';

const name = process.env.APP_NAME ?? 'Meu Dental';
const appId = process.env.APP_ID ?? 'com.example.dentalmember';
const images = process.env.APP_IMAGES ?? './assets';
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') || undefined;

const DARK_PAGE = '#0b0f10';
const ICON_GROUND = '#08786e';

const PERMISSION_TEXTS = {
  pt: {
    NSCameraUsageDescription: 'Para fotografar recibos e documentos.',
    NSPhotoLibraryUsageDescription: 'Para anexar fotos de recibos e documentos.',
    NSLocationWhenInUseUsageDescription: 'Para mostrar os dentistas mais próximos de você.',
  },
  en: {
    NSCameraUsageDescription: 'To photograph receipts and documents.',
    NSPhotoLibraryUsageDescription: 'To attach photos of receipts and documents.',
    NSLocationWhenInUseUsageDescription: 'To show the dentists nearest to you.',
  },
};

const config: ExpoConfig = {
  name,
  slug: 'dental-member',
  version: '0.2.0',
  scheme: process.env.APP_SCHEME ?? 'dentalmember',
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
  locales: { 'pt-BR': { ios: PERMISSION_TEXTS.pt }, en: { ios: PERMISSION_TEXTS.en } },
  plugins: [
    // First, so that its changes are made last.
    './plugins/withPrivateIos',
    // Built with the iOS 27 SDK, an app without the scene life cycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { asyncRoutes: { web: true } }],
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
        cameraPermission: PERMISSION_TEXTS.pt.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.pt.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.pt.NSLocationWhenInUseUsageDescription,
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
