import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { inRoot } from './run.mjs';

const NOT_A_SOURCE = /^(?:node_modules|dist|test|ios|android|expo-env\.d\.ts|\.expo|.*\.tsbuildinfo)$/;

function filesUnder(source) {
  const stats = fs.statSync(inRoot(source), { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [source] : [];
  const names = fs.readdirSync(inRoot(source)).filter((name) => !NOT_A_SOURCE.test(name));
  return names.sort().flatMap((name) => filesUnder(path.join(source, name)));
}

/** By content, as a checkout or a copy changes every file's date. */
export function fingerprintOf(sources, settings = '') {
  const hash = createHash('sha256').update(settings);
  for (const file of sources.flatMap(filesUnder)) hash.update(file).update(fs.readFileSync(inRoot(file)));
  return hash.digest('hex');
}

/** Runs `make` unless `folder` was made from the same fingerprint. The stamp goes last, so a cut run is redone. */
export async function makeIfStale(folder, fingerprint, make) {
  const stamp = path.resolve(inRoot(), folder, '.made-from');
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === fingerprint) return;
  fs.rmSync(stamp, { force: true });
  await make();
  fs.writeFileSync(stamp, fingerprint);
}
