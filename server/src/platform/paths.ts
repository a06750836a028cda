import path from 'node:path';

// This file runs from the source's folder, or from the bundle's.
export const PACKAGE_DIR = import.meta.dirname.replace(/.(?:server.src.platform|dist.server)$/, '');

export const MIGRATIONS_DIR = path.join(PACKAGE_DIR, 'server/migrations');
