import { runExpo } from './expo.mjs';
import { EXPORTED } from './nativeBundles.mjs';

// A release is not minified either, since Hermes' compiler does that.
const options = '-p ios -p android --no-bytecode --no-minify --max-workers 2'.split(' ');

// Nobody installs these bundles, so any address will do.
runExpo(['export', ...options, '--output-dir', EXPORTED, ...process.argv.slice(2)], {
  EXPO_PUBLIC_SERVER_URL: 'https://server.invalid',
});
