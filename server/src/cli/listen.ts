import type { AddressInfo } from 'node:net';
import { buildApp } from '../app';
import { readConfig, type Config, type Mode } from '../platform/config';
import { openContext } from '../services/context';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/logins';
import { seedDemo } from '../demo/seed';
import type { Api } from '../routes/http/api';
import { sweepScratchFolders } from '../platform/scratch';
import { loadStarterGlossary } from '../services/glossary';
import { checkMailServer } from '../services/mail';
import { sweepUploads } from '../services/uploads';
import { checkFolder, claimData, markDatabaseKind, seedOnce } from './installation';

/** Several times a day, as a sweep that meets a backup deletes nothing. */
const SWEEP_EVERY_MS = 6 * 3_600_000;
const STOP_WITHIN_MS = 15_000;

/** Never removed: Ctrl-C under npm arrives twice, and the second must not cut the shutdown short. */
const stopSignal = () =>
  new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
  });

/** Ending by force loses nothing that was acknowledged, as with a kill. */
function giveUpStopping() {
  console.error(`Still waiting after ${STOP_WITHIN_MS / 1000} seconds, so stopping by force.`);
  process.exit(1);
}

async function listen(api: Api, { host, port, publicUrl, tls }: Config) {
  try {
    await api.listen({ host, port });
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw cause;
    throw new Error(`Port ${port} is in use. Stop what holds it, or set PORT.`, { cause });
  }
  const name = ['127.0.0.1', '0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  return publicUrl ?? `${tls ? 'https' : 'http'}://${name}:${(api.server.address() as AddressInfo).port}`;
}

function greet(address: string, mode: Mode) {
  if (mode === 'demo') {
    const logins = Object.values(DEMO_LOGINS).map(({ login, who }) => `  ${login.padEnd(20)} ${who}`);
    console.log(`\n  Made-up demo logins, all with the password ${DEMO_PASSWORD}\n${logins.join('\n')}`);
  }
  // A live server's standard output holds JSON lines alone.
  (mode === 'demo' ? console.log : console.error)(
    `\n  App      ${address}/app\n  Console  ${address}/console\n  API      ${address}/openapi.json\n`,
  );
}

export async function serveUntil(stopped: Promise<unknown>, settings: NodeJS.ProcessEnv, mode: Mode) {
  const config = readConfig(settings, mode);
  checkFolder(config.dataDir, mode);
  const context = await openContext(config);
  try {
    await claimData(context);
    markDatabaseKind(config);
    if (mode === 'demo') await seedOnce(context, seedDemo);
    await loadStarterGlossary(context);
    const api = await buildApp(context);
    greet(await listen(api, config), mode);
    void checkMailServer(context);
    const sweep = () => {
      context.background.run(sweepUploads(context));
      context.background.run(sweepScratchFolders(config.dataDir, context.now()));
    };
    sweep();
    setInterval(sweep, SWEEP_EVERY_MS).unref();
    await stopped;
    await api.close();
  } finally {
    await context.close();
  }
}

/** Serves until the process is told to stop. */
export async function runServer(mode: Mode) {
  const stopped = stopSignal().then(() => setTimeout(giveUpStopping, STOP_WITHIN_MS).unref());
  await serveUntil(stopped, process.env, mode);
  // Receipts may still wait for their worker. Each is read when it is next asked for.
  process.exit();
}
