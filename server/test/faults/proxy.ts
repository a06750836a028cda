import { once } from 'node:events';
import net from 'node:net';
import { onTestFinished } from 'vitest';

const POSTGRES_PORT = 5432;

/**
 * A loopback line to `target`. Each chunk is shown to `cutsAt`, which may cut its connection in its place, and to
 * `freezesAt`, after which that connection carries nothing more, not even its end.
 */
export async function startProxy(target, test = { onTestFinished }) {
  const { hostname, port } = new URL(target);
  const open = new Set<net.Socket>();
  const frozen = new WeakSet<net.Socket>();
  const proxy = {
    /** `target`, by way of this line. */
    url: '',
    cuts: { request: 0, reply: 0 },
    cutsAt: (_chunk, _way) => false,
    frozen: 0,
    freezesAt: (_chunk, _way) => false,
    cutAll: () => open.forEach((socket) => socket.destroy()),
  };

  function carry(from, to, way) {
    open.add(from.setNoDelay());
    from.on('error', () => undefined);
    from.on('close', () => {
      open.delete(from);
      if (!frozen.has(from)) to.end();
    });
    from.on('data', (chunk) => {
      if (!frozen.has(from) && proxy.freezesAt(chunk, way)) {
        proxy.frozen++;
        for (const end of [from, to]) frozen.add(Object.assign(end, { allowHalfOpen: true }));
      }
      if (frozen.has(from)) return;
      if (!proxy.cutsAt(chunk, way)) return to.write(chunk);
      proxy.cuts[way]++;
      from.destroy();
      to.destroy();
    });
  }

  const server = net.createServer((near) => {
    const far = net.connect(Number(port || POSTGRES_PORT), hostname);
    carry(near, far, 'request');
    carry(far, near, 'reply');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  proxy.url = Object.assign(new URL(target), { host: `127.0.0.1:${server.address().port}` }).href.replace(
    /\/$/,
    '',
  );
  test.onTestFinished(() => {
    server.close();
    proxy.cutAll();
  });
  return proxy;
}
