import type { Notification } from '@dental/domain/wire/notifications';
import { create } from 'zustand';

/** The notification that the app's own banner shows. */
export const usePushBanner = create<Notification | null>(() => null);

/** A reply that the member is reading needs no announcement. */
export const useIsChatOpen = create<boolean>(() => false);
