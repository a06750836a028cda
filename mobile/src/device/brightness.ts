import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';

/** How to come back to the present brightness. Android's need not be read, and reading it throws on some phones. */
async function noteBrightness() {
  if (Platform.OS === 'android') return restoreSystemBrightnessAsync;
  const original = await getBrightnessAsync();
  return () => setBrightnessAsync(original);
}

/** Full brightness for a scanner, until the returned function is called. It needs no permission. */
export function brightenScreen() {
  let undo: (() => Promise<void>) | undefined;
  const oneAtATime = pLimit(1);
  const attempt = (step: () => Promise<void>) => oneAtATime(step).catch(() => undefined);

  async function raise() {
    undo ??= await noteBrightness();
    await setBrightnessAsync(1);
  }

  async function restore() {
    await undo?.();
    undo = undefined;
  }

  attempt(raise);
  // On iOS the brightness is the whole phone's, and would stay up in other apps.
  const subscription = AppState.addEventListener('change', (state) =>
    attempt(state === 'active' ? raise : restore),
  );
  return () => {
    subscription.remove();
    attempt(restore);
  };
}
