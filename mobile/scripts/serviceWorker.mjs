import { generateSW } from 'workbox-build';

/** Writes `sw.js`, which keeps a web build's own files and nothing that the API answers. */
export const writeServiceWorker = (folder, webPath) =>
  generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,png,ico}'],
    swDest: `${folder}/sw.js`,
    navigateFallback: `${webPath}/index.html`,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
    mode: 'production',
  });
