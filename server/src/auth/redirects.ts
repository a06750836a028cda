import os from 'node:os';
import { isLoopbackName } from '../platform/addresses';
import type { Config } from '../platform/config';

const isThisMachine = (hostname: string) =>
  isLoopbackName(hostname) ||
  Object.values(os.networkInterfaces()).some((links) => links?.some(({ address }) => address === hostname));

const HOST_AND_PORT = String.raw`(\[::1\]|[\w.]+)(?::\d{1,5})?`;
const DEVELOPMENT_ORIGIN = new RegExp(`^https?://${HOST_AND_PORT}$`);
const DEVELOPMENT_RETURN = new RegExp(`^(?:https?|exp)://${HOST_AND_PORT}(?:/app|/--)?/signed-in$`);

const isHere = (pattern: RegExp, url: string) => isThisMachine(pattern.exec(url)?.[1] ?? '');

export const isDevelopmentOrigin = (origin: string) => isHere(DEVELOPMENT_ORIGIN, origin);

/** Where a sign-in may return: the phone app and the web app, and in the demo Metro and Expo Go on this machine. */
export const mayReturnTo = ({ mode, appScheme, publicUrl }: Config, uri: string) =>
  uri === `${appScheme}://signed-in` ||
  (publicUrl !== undefined && uri === `${publicUrl}/app/signed-in`) ||
  (mode === 'demo' && URL.canParse(uri) && isHere(DEVELOPMENT_RETURN, uri));
