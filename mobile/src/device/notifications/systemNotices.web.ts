import type { SystemNotices } from './types';

/** In a browser the app draws its own banner, which needs no permission. */
export const systemNotices: SystemNotices = {
  isAllowed: async () => true,
  show: async () => false,
  onTap: () => () => {},
  clear: async () => {},
};
