import { runExpo } from './expo.mjs';

// Hermes' compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

runExpo([
  'export',
  '-p',
  'ios',
  '-p',
  'android',
  '--output-dir',
  'dist/native',
  '--max-workers',
  '2',
  ...bytecode,
  ...process.argv.slice(2),
]);
