import AsyncStorage from '@react-native-async-storage/async-storage';

/** Plain storage. Sign-out removes every key that does not start with `device.`. */
export const keyValue = AsyncStorage;

export async function removeAccountKeys() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith('device.')));
}
