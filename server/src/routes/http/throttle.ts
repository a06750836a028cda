import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { withoutPort } from '../../platform/addresses';
import type { Config } from '../../platform/config';
import { tooOften } from '../../platform/refusal';
import type { Api } from './api';

/** Mobile carriers put many people behind one address. */
const PEOPLE_PER_ADDRESS = 10;
const CALLERS_REMEMBERED = 50_000;

export type Throttle = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** The caller's address, as far as the trusted proxies vouch for it. An IPv6 network counts as one. */
export const addressOf = (request: FastifyRequest) => normalizeIP(withoutPort(request.ip));

/** Counts a signed-in caller's requests by account and the rest by address, in this process's memory. */
export async function createThrottle(api: Api, { requestsPerMinute }: Config): Promise<Throttle | undefined> {
  if (!requestsPerMinute) return undefined;
  await api.register(rateLimit, {
    global: false,
    cache: CALLERS_REMEMBERED,
    timeWindow: 60_000,
    max: ({ caller }) => requestsPerMinute * (caller ? 1 : PEOPLE_PER_ADDRESS),
    keyGenerator: (request) => request.caller?.id ?? addressOf(request),
  });
  const count = api.createRateLimit();
  return async (request, reply) => {
    const usage = await count(request);
    if (usage.isAllowed || !usage.isExceeded) return;
    reply.header('retry-after', usage.ttlInSeconds);
    throw tooOften();
  };
}
