import 'expo-router/entry';
import { loadSharedCodeOnDemand } from './src/device/sharedCode';

loadSharedCodeOnDemand();

// The web build fetches each screen when it is opened. Naming these keeps the way to the card in its first file.
export { default as RootLayout } from './src/app/_layout';
export { default as MemberLayout } from './src/app/(member)/_layout';
export { default as TabsLayout } from './src/app/(member)/(tabs)/_layout';
export { default as Card } from './src/app/(member)/(tabs)/card';
export { default as Home } from './src/app/(member)/(tabs)/index';
