import path from 'node:path';
import { vi } from 'vitest';

// A server that runs from the source starts the bundle's workers here. They are what ships, and start far sooner.
vi.mock('../src/platform/paths', async (original) => {
  const paths = await original();
  const workerFileOf = (source) => path.join(paths.PACKAGE_DIR, 'dist/server', `${path.basename(source)}.js`);
  return { ...paths, IS_BUNDLED: true, workerFileOf };
});
