import { setStringAsync } from 'expo-clipboard';

/** Whether the text was copied. */
export const copyText = (text: string) => setStringAsync(text).catch(() => false);
