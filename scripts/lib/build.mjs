import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { inRoot, npm } from './run.mjs';
import { fingerprintOf, makeIfStale } from './stale.mjs';

const SHARED_SOURCES = ['domain/src', 'package-lock.json', 'tsconfig.base.json', 'scripts/lib/build.mjs'];

/** The package's own libraries stay outside the bundle; `domain` and the workspaces' libraries go in. */
async function bundleServer(folder) {
  const esbuild = await import('esbuild');
  const { dependencies } = JSON.parse(await fs.readFile(inRoot('package.json'), 'utf8'));
  await fs.rm(folder, { recursive: true, force: true });
  await esbuild.build({
    absWorkingDir: inRoot(),
    // The browser tests import `listen`, to start many servers in one process.
    entryPoints: ['server/src/cli/main.ts', 'server/src/cli/listen.ts', 'server/src/**/*.worker.ts'],
    entryNames: '[name]',
    outdir: folder,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // For bundled CommonJS, which may require Node's own modules.
    banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
    external: Object.keys(dependencies),
  });
}

// The highest quality takes ten times as long, for a few percent.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

async function precompress(file) {
  const content = await fs.readFile(file);
  await fs.writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(content, BROTLI));
  await fs.writeFile(`${file}.gz`, await promisify(zlib.gzip)(content));
}

const buildSite = (args, env) => async (folder) => {
  await npm(['run', '--silent', ...args], env);
  const names = await fs.readdir(folder, { recursive: true });
  const texts = names.filter((name) => /\.(?:html|js|css|json|svg|ttf)$/.test(name));
  await Promise.all(texts.map((name) => precompress(path.join(folder, name))));
};

const PARTS = {
  server: { sources: ['server/src', 'package.json'], make: bundleServer },
  console: { sources: ['console'], make: buildSite(['build', '-w', 'console']) },
  app: {
    sources: ['mobile', 'patches'],
    settings: ['APP_NAME', 'APP_IMAGES'],
    // The web build talks to the server that serves it.
    make: buildSite(['build:web', '-w', 'mobile'], { EXPO_PUBLIC_SERVER_URL: undefined }),
  },
};

export const PART_NAMES = Object.keys(PARTS);

/** Builds each named part into `dist/`, unless its sources are unchanged. */
export async function build(names = PART_NAMES) {
  for (const name of names) {
    const { sources, settings = [], make } = PARTS[name];
    const values = settings.map((setting) => process.env[setting]).join();
    await makeIfStale(`dist/${name}`, fingerprintOf([...sources, ...SHARED_SOURCES], values), () => {
      console.log(`Building the ${name}…`);
      return make(inRoot('dist', name));
    });
  }
}
