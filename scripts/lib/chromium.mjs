import { findProgram } from './programs.mjs';
import { npm } from './run.mjs';

/** The headless shell is the lightest. Undefined leaves Playwright to use its own copy. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
    .map((name) => findProgram(name))
    .find(Boolean);

export const CHROMIUM = {
  name: 'chromium-headless-shell',
  find: findChromium,
  download() {
    console.log('Installing Chromium. To use a browser that you have, name it in CHROMIUM_PATH.');
    return npm(['exec', '--no', '--', 'playwright', 'install', 'chromium']);
  },
};
