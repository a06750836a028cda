import { onForeground } from './foreground';

/** Where a reload interrupts nothing. */
const AT_REST = /^\/app\/?(card)?$/;

async function lookForRelease(workers: ServiceWorkerContainer) {
  // With no slash, so that the bare `/app` opens offline too.
  const registration = await workers.register('/app/sw.js', { scope: '/app' });
  await registration.update();
}

function moveToNewRelease() {
  if (AT_REST.test(location.pathname)) return location.reload();
  // This release's files are gone, so the next screen that it has not yet fetched opens in the new one.
  addEventListener('error', ({ target }) => target instanceof HTMLScriptElement && location.reload(), true);
}

/** Keeps the web build's files for offline use, and moves to a new release by itself. */
export function followReleases() {
  const workers = navigator.serviceWorker;
  if (__DEV__ || !workers) return;

  let hasRelease = Boolean(workers.controller);
  workers.addEventListener('controllerchange', () => {
    if (hasRelease) moveToNewRelease();
    hasRelease = true;
  });

  const update = () => lookForRelease(workers).catch(() => undefined);
  void update();
  onForeground(update);
}
