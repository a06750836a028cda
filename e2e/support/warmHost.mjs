import { once } from 'node:events';
import { pathToFileURL } from 'node:url';

// Serves the demo with the settings of one message until the next comes, again and again.

const { serveUntil } = await import(pathToFileURL(process.argv[2]));
process.on('disconnect', () => process.exit());

for (;;) {
  const [settings] = await once(process, 'message');
  await serveUntil(once(process, 'message'), settings, 'demo');
  process.send('stopped');
}
