import multipart from '@fastify/multipart';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from './services/context';
import type { Api } from './routes/http/api';
import { compressAnswers } from './routes/http/compression';
import { allowDevelopmentOrigins } from './routes/http/cors';
import { drainOnClose } from './routes/http/drain';
import { answerFailure } from './routes/http/failures';
import { guardRoutes } from './routes/http/guard';
import { addSecurityHeaders } from './routes/http/headers';
import { describeRoutes } from './routes/http/openapi';
import { logRequests } from './routes/http/requestLog';
import { checkInput, checkOutput } from './routes/http/schemas';
import { createThrottle } from './routes/http/throttle';
import { takeCallsInTurns } from './routes/http/turns';
import { notFound } from './platform/refusal';
import { ROUTES } from './routes';
import { openOutbox } from './services/mail';
import { acceptSockets } from './sockets/connection';

const MAX_JSON_BYTES = 64 * 1024;
/** Long enough for a 10 MB file on a weak signal. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;

/** The whole server, not yet listening. */
export async function buildApp(context: Context): Promise<Api> {
  const { tls, trustedProxies } = context.config;
  const loggerInstance: FastifyBaseLogger = context.log;
  const api = Fastify({
    loggerInstance,
    // URLs hold names, CPFs and positions.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerFailure,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    ...(tls && { https: tls }),
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(checkInput);
  api.setSerializerCompiler(checkOutput);
  api.setErrorHandler(answerFailure);
  api.setNotFoundHandler((request, reply) => answerFailure(notFound(), request, reply));
  addSecurityHeaders(api, context.config);
  await allowDevelopmentOrigins(api, context.config);
  guardRoutes(api, context, await createThrottle(api, context.config));
  takeCallsInTurns(api);
  logRequests(api, context);
  acceptSockets(api, context);
  drainOnClose(api);
  api.addHook('preClose', openOutbox(context));

  await api.register(multipart);
  await compressAnswers(api);
  await describeRoutes(api);
  for (const routes of ROUTES) await api.register(async (scope: Api) => routes(scope, context));
  return api;
}
