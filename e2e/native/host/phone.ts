import type { ColorScheme } from '@dental/domain/look/palette';
import type { SentFile } from '../../support/api';
import type { Clock } from './clock';
import type { Engine } from './engine';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
export const SAFE_AREA = { frame: WINDOW, insets: { top: 47, right: 0, bottom: 34, left: 0 } };

/** All that outlasts a run of the app. */
export class Phone {
  isOnline = true;
  colorScheme: ColorScheme = 'light';
  readonly storage = new Map<string, string>();
  readonly keychain = new Map<string, string>();
  /** By address. The app's own start with `file:`. */
  readonly files = new Map<string, Buffer>();
  /** What the member chooses in the system's file picker. */
  document?: SentFile;
  /** What the member chooses on the system's calendar. */
  calendarDay?: string;
  /** Each as `METHOD /path`. */
  readonly requests: string[] = [];
  /** What the system's share sheet was given. */
  readonly shared: SentFile[] = [];

  constructor(
    readonly platform: Platform,
    readonly serverUrl: string,
    /** What the member types on the login page. */
    readonly login: { cpf: string; password: string },
  ) {}
}

/** What a stand-in for native code has at hand. */
export type Host = {
  phone: Phone;
  clock: Clock;
  engine: Engine;
  /** Aborts when the app ends. */
  signal: AbortSignal;
  /** Sends the app one of React Native's device events. */
  emit: (event: string, payload: unknown) => void;
};
