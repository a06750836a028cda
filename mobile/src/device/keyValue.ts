import AsyncStorage from '@react-native-async-storage/async-storage';

export const keyValue = AsyncStorage;

/** Removes all but the phone's own settings, and drafts, which each account keeps apart and removes itself. */
export async function removeAccountKeys() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !/^(device|draft)\./.test(key)));
}
