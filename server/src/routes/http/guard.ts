import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Account, Caller, Staff } from '../../platform/callers';
import type { Context } from '../../services/context';
import { forbidden, unauthorized } from '../../platform/refusal';
import { identify } from '../../auth/identity';
import type { Throttle } from './throttle';

const ADMITS = {
  account: (caller: Caller) => caller.kind === 'account',
  member: (caller: Caller) => caller.kind === 'account' && caller.memberId !== null,
  staff: (caller: Caller) => caller.kind === 'staff',
  admin: (caller: Caller) => caller.kind === 'staff' && caller.role === 'admin',
};

type Access = 'public' | keyof typeof ADMITS;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Closed by default: a route is for staff under `/staff`, and for members elsewhere, unless it says otherwise. */
export const accessOf = (url: string, declared: Access | undefined): Access =>
  declared ?? (url.startsWith('/staff/') ? 'staff' : 'member');

export const bearerToken = (request: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Runs before the body is read, so a stranger cannot make the server take a file. */
export function guardRoutes(app: FastifyInstance, context: Context, throttle?: Throttle) {
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request, reply) => {
    const { url, config } = request.routeOptions;
    const access = url === undefined ? 'public' : accessOf(url, config.access);
    const token = access !== 'public' && bearerToken(request);
    if (token) request.caller = await identify(context, token);
    if (throttle) await throttle(request, reply);
    if (access === 'public') return;
    reply.header('cache-control', 'no-store');
    if (!request.caller) throw unauthorized();
    if (!ADMITS[access](request.caller)) throw forbidden();
  });
}

export function accountOf({ caller }: FastifyRequest): Account {
  if (caller?.kind !== 'account') throw forbidden();
  return caller;
}

/** The id of the member who is calling. Every member-side read and write starts from it. */
export function viewerOf(request: FastifyRequest): string {
  const { memberId } = accountOf(request);
  if (memberId === null) throw forbidden();
  return memberId;
}

export function staffOf({ caller }: FastifyRequest): Staff {
  if (caller?.kind !== 'staff') throw forbidden();
  return caller;
}
