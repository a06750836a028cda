import { openURL } from 'expo-linking';

/** Whether the dialler opened. A tablet may have none. */
export const dial = (phone: string) => openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => false);
