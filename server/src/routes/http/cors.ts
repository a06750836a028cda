import { OWN_ANSWER_HEADER } from '@dental/domain/rules/ownAnswers';
import cors from '@fastify/cors';
import { isDevelopmentOrigin } from '../../auth/redirects';
import type { Config } from '../../platform/config';
import type { Api } from './api';

/** Metro serves the web build from a port of its own. Outside the demo no other origin may call. */
export async function allowDevelopmentOrigins(api: Api, { mode }: Config) {
  if (mode !== 'demo') return;
  await api.register(cors, {
    origin: (origin, answer) => answer(null, origin !== undefined && isDevelopmentOrigin(origin)),
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [OWN_ANSWER_HEADER],
  });
}
