import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const EXPORTED = fileURLToPath(new URL('../dist/native', import.meta.url));

/** The file that `exportNative.mjs` wrote: a release's JavaScript, as Hermes' compiler is given it. */
export function bundleOf(platform) {
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(EXPORTED, 'metadata.json'), 'utf8'));
  return path.join(EXPORTED, fileMetadata[platform].bundle);
}

const COMPILER = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
  linux: process.arch === 'x64' && 'linux64-bin/hermesc',
}[process.platform];

/** Gives the file of bytecode, or null on Linux on Arm, for which Hermes' compiler has no build. */
export function compileForHermes(platform, optimization) {
  if (!COMPILER) return null;
  const reactNative = createRequire(import.meta.url).resolve('react-native/package.json');
  const compiler = createRequire(reactNative).resolve(`hermes-compiler/hermesc/${COMPILER}`);
  const bytecode = path.join(EXPORTED, `${platform}.hbc`);
  execFileSync(compiler, ['-emit-binary', '-w', optimization, '-out', bytecode, bundleOf(platform)]);
  return bytecode;
}
