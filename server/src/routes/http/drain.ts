import type { Socket } from 'node:net';
import type { Api } from './api';

/** Below the ten seconds that container runtimes allow a stop. */
const GRACE_MS = 8000;
const LOOK_EVERY_MS = 50;

/** On close, requests under way get their answers, and no kept-alive connection holds the process. */
export function drainOnClose(api: Api) {
  const connections = new Set<Socket>();
  api.server.on('connection', (connection) => {
    connections.add(connection.once('close', () => connections.delete(connection)));
  });

  api.addHook('preClose', async () => {
    const deadline = Date.now() + GRACE_MS;
    const timer = setInterval(() => {
      if (!connections.size) clearInterval(timer);
      api.server.closeIdleConnections();
      // Browsers open connections ahead of need, and Node does not count those as idle.
      for (const connection of connections)
        if (!connection.bytesRead || Date.now() > deadline) connection.destroy();
    }, LOOK_EVERY_MS);
  });
}
