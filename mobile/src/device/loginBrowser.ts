import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
import { dismissAuthSession, maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

export function redirectUri() {
  if (Platform.OS === 'web') return `${window.location.origin}${__DEV__ ? '' : '/app'}/signed-in`;
  return isRunningInExpoGo() ? createURL('signed-in') : `${Constants.expoConfig?.scheme}://signed-in`;
}

/** Shows the login page, and gives the address that it returned to; null when it was closed instead. */
export async function openLoginPage(url: string) {
  // Ephemeral: iOS then asks no question first, and keeps no cookie for the next person.
  const result = await openAuthSessionAsync(url, redirectUri(), { preferEphemeralSession: true });
  return result.type === 'success' ? result.url : null;
}

export const closeLoginPopup = () => dismissAuthSession();

/** In a browser the login runs in a popup, which passes its address to the window that opened it. */
export const handBackToOpener = () =>
  Platform.OS === 'web' && Boolean(window.opener) && maybeCompleteAuthSession().type === 'success';
