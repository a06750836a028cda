import multipart from '@fastify/multipart';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from './context';
import type { Api } from './http/api';
import { answerFailure } from './http/failures';
import { guardRoutes } from './http/guard';
import { describeRoutes } from './http/openapi';
import { checkInput, checkOutput } from './http/schemas';
import { notFound } from './refusal';
import { ROUTES } from './routes';

const MAX_JSON_BYTES = 64 * 1024;

/** The whole server, not yet listening. */
export async function buildApp(context: Context): Promise<Api> {
  const loggerInstance: FastifyBaseLogger = context.log;
  const api = Fastify({
    loggerInstance,
    // URLs hold names, CPFs and positions.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: answerFailure,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(checkInput);
  api.setSerializerCompiler(checkOutput);
  api.setErrorHandler(answerFailure);
  api.setNotFoundHandler((request, reply) => answerFailure(notFound(), request, reply));
  guardRoutes(api, context);

  await api.register(multipart);
  await describeRoutes(api);
  for (const routes of ROUTES) await api.register(async (scope: Api) => routes(scope, context));
  return api;
}
