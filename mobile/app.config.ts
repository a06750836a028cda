import type { ExpoConfig } from 'expo/config';

const name = process.env.APP_NAME ?? 'Meu Dental';
const appId = process.env.APP_ID ?? 'com.example.dentalmember';
const images = process.env.APP_IMAGES ?? './assets';
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

if (process.env.NODE_ENV === 'production' && serverUrl && !serverUrl.startsWith('https://')) {
  throw new Error(`A release needs an https:// address in EXPO_PUBLIC_SERVER_URL, not ${serverUrl}`);
}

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
    blockedPermissions: ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'WRITE_SETTINGS'].map(
      (permission) => `android.permission.${permission}`,
    ),
  },
  web: { output: 'single', favicon: `${images}/favicon.png`, lang: 'pt-BR' },
  plugins: [
    'expo-router',
    ['expo-localization', { supportedLocales: ['pt-BR', 'en'] }],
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
    // Only the web build lives under a path. On a phone it would also move the bundled assets.
    baseUrl: process.env.APP_WEB_PATH,
  },
};

export default config;
