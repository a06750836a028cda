import Constants from 'expo-constants';
import { Platform } from 'react-native';

function serverAddress(): string {
  if (Platform.OS === 'web' && !__DEV__) return window.location.origin;
  const { extra, hostUri = 'localhost' } = Constants.expoConfig ?? {};
  // A release is not built without the setting. In development the server runs beside Metro.
  return extra?.serverUrl ?? `http://${hostUri.split(':')[0]}:${extra?.developmentPort ?? 4000}`;
}

export const SERVER_URL = serverAddress();

export const REQUEST_TIMEOUT_MS = 15_000;
