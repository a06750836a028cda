/** Large libraries that need nothing of Babel's presets here, and that Sucrase transforms faster. */
const PLAIN_LIBRARIES =
  'expo-router|@gorhom|react-native-(?:reanimated|worklets|gesture-handler|screens|svg)';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/support/nativeModules.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/empty.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transform: {
    [`/node_modules/(?:${PLAIN_LIBRARIES})/.+\\.[jt]sx?$`]: [
      '@sucrase/jest-plugin',
      { jsxRuntime: 'automatic', production: true },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom|nativewind|p-limit|yocto-queue))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
