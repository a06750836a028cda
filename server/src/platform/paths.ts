import path from 'node:path';

// This file runs from the source's folder, or from the bundle's.
export const IS_BUNDLED = path.basename(import.meta.dirname) === 'server';

export const PACKAGE_DIR = path.join(import.meta.dirname, IS_BUNDLED ? '../..' : '../../..');

export const MIGRATIONS_DIR = path.join(PACKAGE_DIR, 'server/migrations');

/** `source` is a path under `server/src`. Every such file is an entry of the bundle, under its own name. */
export const workerFileOf = (source: `${string}.worker`) =>
  IS_BUNDLED
    ? path.join(import.meta.dirname, `${path.basename(source)}.js`)
    : path.join(PACKAGE_DIR, 'server/src', `${source}.ts`);
