import pLimit from 'p-limit';
import { connectionLost } from '../../platform/refusal';
import { createTurns } from '../../platform/turns';
import type { Api } from './api';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** How many of one account's calls to the route are served together. By default a read has no limit. */
    atOnce?: number;
    /** The same for all accounts together. A pile of documents would otherwise gather its rows ahead of every card. */
    atOnceInAll?: number;
  }
}

const WRITES_AT_ONCE = 2;

/** For a route that makes a document: one is laid out while the next one's rows are read. */
export const DOCUMENT_TURNS = { atOnce: 1, atOnceInAll: 2 };

/** Calls that wait here hold no database link and no disk, so one account's stuck calls are its own trouble. */
export function takeCallsInTurns(api: Api) {
  api.addHook('onRoute', (route) => {
    const { method, handler, config } = route;
    if (!config?.atOnce && (method === 'GET' || method === 'HEAD')) return;
    const inCallersLine = createTurns({ atOnce: config?.atOnce ?? WRITES_AT_ONCE });
    const inAll = config?.atOnceInAll && pLimit(config.atOnceInAll);
    route.handler = function (request, reply) {
      if (!request.caller) return handler.call(this, request, reply);
      const serve = async () => {
        if (request.socket.destroyed) throw connectionLost();
        return handler.call(this, request, reply);
      };
      return inCallersLine(request.caller.id, inAll ? () => inAll(serve) : serve);
    };
  });
}
