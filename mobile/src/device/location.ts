import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

export type Position = { lat: number; lng: number };

// `maximumAge` is for a browser, which would otherwise give its first position for ever.
const FIX_OPTIONS = { accuracy: Accuracy.Balanced, maximumAge: 60_000 };

/** Asks for permission if need be. Indoors it may never answer. */
export async function findPosition(): Promise<Position | 'denied' | 'unavailable'> {
  try {
    const { status } = await requestForegroundPermissionsAsync();
    if (status !== 'granted') return 'denied';
    const { coords } = await getCurrentPositionAsync(FIX_OPTIONS);
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return 'unavailable';
  }
}
