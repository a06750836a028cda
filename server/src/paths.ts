import path from 'node:path';

// This file stands two folders below the package's root, in `server/src` and in the bundle's `dist/server` alike.
export const PACKAGE_DIR = path.resolve(import.meta.dirname, '../..');

export const MIGRATIONS_DIR = path.join(PACKAGE_DIR, 'server/migrations');
