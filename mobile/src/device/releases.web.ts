import { onForeground } from './foreground';

/** Where a reload interrupts nothing. On any other screen, a new release waits for the next opening. */
const AT_REST = /^\/app\/?(card)?$/;

async function lookForRelease(workers: ServiceWorkerContainer) {
  // With no slash, so that the bare `/app` opens offline too.
  const registration = await workers.register('/app/sw.js', { scope: '/app' });
  await registration.update();
}

/** Keeps the web build's files for offline use, and moves to a new release by itself. */
export function followReleases() {
  const workers = navigator.serviceWorker;
  if (__DEV__ || !workers) return;

  let hasRelease = Boolean(workers.controller);
  workers.addEventListener('controllerchange', () => {
    if (hasRelease && AT_REST.test(location.pathname)) location.reload();
    hasRelease = true;
  });

  const update = () => lookForRelease(workers).catch(() => undefined);
  void update();
  onForeground(update);
}
