import { runExpo } from './expo.mjs';

// Hermes' compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

const options = '-p ios -p android --output-dir dist/native --max-workers 2'.split(' ');

// These bundles prove that the phones' code builds. Nobody installs them, so any address will do.
runExpo(['export', ...options, ...bytecode, ...process.argv.slice(2)], {
  EXPO_PUBLIC_SERVER_URL: 'https://server.invalid',
});
