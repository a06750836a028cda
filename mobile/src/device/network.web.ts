const EVENTS = ['online', 'offline'];

export function onNetworkChange(listener: () => void) {
  for (const event of EVENTS) window.addEventListener(event, listener);
  return () => EVENTS.forEach((event) => window.removeEventListener(event, listener));
}
