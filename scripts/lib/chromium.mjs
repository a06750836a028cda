import { canUseApt, findProgram, installByApt } from './programs.mjs';
import { npm } from './run.mjs';

/** Undefined leaves Playwright to use its own copy. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  ['chromium', 'chromium-browser', 'google-chrome'].map((name) => findProgram(name)).find(Boolean);

export function installChromium() {
  if (findChromium()) return;
  console.log('Installing Chromium. To use a browser that you have, name it in CHROMIUM_PATH.');
  if (canUseApt()) installByApt('chromium');
  else npm(['exec', '--no', '--', 'playwright', 'install', 'chromium']);
}
