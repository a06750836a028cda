import { isIP } from 'node:net';

export const isLoopbackName = (hostname: string) => ['localhost', '127.0.0.1', '[::1]'].includes(hostname);

/** An address, or a range that is less than the whole Internet. */
export function isNetwork(text: string) {
  const [, address = '', prefix = '1'] = /^([^/%]*)(?:\/(\d+))?$/.exec(text) ?? [];
  const version = isIP(address);
  return version > 0 && Number(prefix) >= 1 && Number(prefix) <= (version === 4 ? 32 : 128);
}

/** Some proxies forward `203.0.113.7:51234` or `[2001:db8::7]:51234`, and the port changes with each connection. */
export const withoutPort = (address: string) => address.replace(/^(?:\[(.*)\]|([\d.]+))(?::\d+)?$/, '$1$2');
