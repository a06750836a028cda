import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_PORT = 4000;

function defaultAddress() {
  if (Platform.OS === 'web' && !__DEV__) return window.location.origin;
  // In development the server runs beside Metro.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_PORT}`;
}

export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL || defaultAddress()).replace(/\/+$/, '');

export const REQUEST_TIMEOUT_MS = 15_000;
