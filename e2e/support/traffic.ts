import { once } from 'node:events';
import net from 'node:net';
import { expect, type Page } from '@playwright/test';
import { waitUntilStored } from './app';
import { LOGINS } from './logins';
import { signInToApp } from './signIn';

/** Passes a server's traffic on, and counts it. The build's files, which a phone has installed, are left out. */
async function openMeter(serverPort: number) {
  let paths: string[] = [];
  let bytes = 0;
  let isConnected = false;
  let hasCaughtUp = false;
  const links = new Set<net.Socket>();

  const proxy = net.createServer((browser) => {
    const server = net.connect(serverPort, '127.0.0.1');
    let path = '';
    let isCatchingUp = false;
    browser.on('data', (chunk) => {
      const asked = /^[A-Z]+ (\/\S*) HTTP/.exec(String(chunk))?.[1];
      path = asked ?? path;
      if (path.startsWith('/app')) return;
      bytes += chunk.length;
      if (asked) paths.push(asked);
      isCatchingUp = isConnected && path === '/changes';
    });
    server.on('data', (chunk) => {
      if (path.startsWith('/app')) return;
      bytes += chunk.length;
      isConnected ||= chunk.includes('40{"sid"');
      hasCaughtUp ||= isCatchingUp;
    });
    for (const link of [browser, server]) links.add(link.on('error', () => undefined));
    browser.pipe(server).pipe(browser);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://localhost:${(proxy.address() as net.AddressInfo).port}`,
    /** An opening ends with the answer to what the app asks once its socket has connected. */
    untilCaughtUp: () => expect.poll(() => hasCaughtUp, { timeout: 60_000 }).toBe(true),
    read() {
      const reading = { paths, bytes };
      [paths, bytes, isConnected, hasCaughtUp] = [[], 0, false, false];
      return reading;
    },
    close() {
      links.forEach((link) => link.destroy());
      proxy.close();
    },
  };
}

/** The calls of a family of three at its first sign-in and at its next opening, and their bytes on the wire, both ways. */
export async function meterOpenings(page: Page, serverPort: number) {
  const meter = await openMeter(serverPort);
  async function costOf(opening: Promise<unknown>) {
    await opening;
    await meter.untilCaughtUp();
    await waitUntilStored(page, 3);
    return meter.read();
  }
  try {
    const firstSignIn = await costOf(
      page.goto(`${meter.url}/app/`).then(() => signInToApp(page, LOGINS.otherFamily)),
    );
    return { firstSignIn, reopening: await costOf(page.reload()) };
  } finally {
    meter.close();
  }
}
