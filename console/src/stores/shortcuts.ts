import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/** Single-key shortcuts get in the way of dictation, so they can be turned off. */
export const useShortcutChoice = create(
  persist(() => ({ isEnabled: true }), { name: 'device.console.shortcuts', version: 1 }),
);
