import { connectionLost } from '../../platform/refusal';
import { createTurns } from '../../platform/turns';
import type { Api } from './api';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** How many of one account's calls to a writing route are served together. */
    atOnce?: number;
  }
}

/** Calls that wait here hold no database link and no disk, so one account's stuck writes are its own trouble. */
export function takeWritesInTurns(api: Api) {
  api.addHook('onRoute', (route) => {
    if (route.method === 'GET' || route.method === 'HEAD') return;
    const { handler, config } = route;
    const inTurn = createTurns({ atOnce: config?.atOnce ?? 2 });
    route.handler = function (request, reply) {
      if (!request.caller) return handler.call(this, request, reply);
      return inTurn(request.caller.id, async () => {
        if (request.socket.destroyed) throw connectionLost();
        return handler.call(this, request, reply);
      });
    };
  });
}
