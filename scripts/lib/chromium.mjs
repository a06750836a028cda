import { canUseApt, findProgram, installByApt } from './programs.mjs';
import { npm } from './run.mjs';

/** The headless shell is the lightest. Undefined leaves Playwright to use its own copy. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
    .map((name) => findProgram(name))
    .find(Boolean);

export function installChromium() {
  if (findChromium()) return;
  console.log('Installing Chromium. To use a browser that you have, name it in CHROMIUM_PATH.');
  if (canUseApt()) installByApt('chromium-headless-shell');
  else npm(['exec', '--no', '--', 'playwright', 'install', 'chromium']);
}
