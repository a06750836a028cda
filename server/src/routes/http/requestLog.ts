import type { Context } from '../../services/context';
import type { Api } from './api';

/** At the `debug` level, a line a request. It names the route's pattern, as URLs hold names and positions. */
export function logRequests(api: Api, { log }: Context) {
  if (!log.isLevelEnabled('debug')) return;
  api.addHook('onResponse', async (request, reply) => {
    const line = { req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    request.log.debug(line, 'request');
  });
}
