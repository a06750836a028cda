import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { AppState, Platform } from 'react-native';

/** Full brightness for a scanner, until the returned function is called. It needs no permission. */
export function brightenScreen() {
  let original: number | null = null;
  let steps: Promise<unknown> = Promise.resolve();
  const inTurn = (step: () => Promise<void>) => (steps = steps.then(step).catch(() => undefined));

  async function raise() {
    original ??= await getBrightnessAsync();
    await setBrightnessAsync(1);
  }

  async function restore() {
    if (original === null) return;
    await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(original));
    original = null;
  }

  inTurn(raise);
  // On iOS the brightness is the whole phone's, and would stay up in other apps.
  const subscription = AppState.addEventListener('change', (state) =>
    inTurn(state === 'active' ? raise : restore),
  );
  return () => {
    subscription.remove();
    inTurn(restore);
  };
}
