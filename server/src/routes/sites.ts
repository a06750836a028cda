import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyReply } from 'fastify';
import type { Routes } from './http/api';
import { PACKAGE_DIR } from '../platform/paths';
import { notFound } from '../platform/refusal';

/** Each site, and the names that its bundler gives to files by their content. */
const HASHED_FILES = {
  app: /^(?:_expo\/static|assets)\/.*[-.][0-9a-f]{32}[.@]/,
  console: /^assets\//,
};

/** A record's id may hold a dot, so a page is whatever does not end like a built file. */
const BUILT_FILE = /^(?:_expo|assets)\/|\.(?:html|js|css|map|json|webmanifest|png|ico|svg|ttf|woff2?|txt)$/;

/** The app's web build and the console. Each routes its own pages, from its `index.html`. */
export const siteRoutes: Routes = async (api) => {
  await api.register(fastifyStatic, { serve: false, preCompressed: true, cacheControl: false });
  const options = { config: { access: 'public' }, schema: { hide: true } } as const;

  api.get('/', options, (_request, reply) => reply.redirect('/app'));

  for (const [site, hashed] of Object.entries(HASHED_FILES)) {
    const send = (reply: FastifyReply, name: string) => {
      if (/\0|\.\.[/\\]/.test(name)) throw notFound();
      const file = BUILT_FILE.test(name) ? name : 'index.html';
      return reply
        .header('vary', 'accept-encoding')
        .sendFile(`/${file}`, path.join(PACKAGE_DIR, 'dist', site));
    };

    api.get(`/${site}`, options, (_request, reply) => send(reply.header('cache-control', 'no-cache'), ''));
    api.get<{ Params: { '*': string } }>(
      `/${site}/*`,
      {
        ...options,
        onSend: async ({ params }, reply) => {
          const isLasting = reply.statusCode < 400 && hashed.test(params['*']);
          // So that `/app`, with no slash, opens offline too.
          if (params['*'] === 'sw.js') reply.header('service-worker-allowed', `/${site}`);
          reply.header('cache-control', isLasting ? 'public, max-age=31536000, immutable' : 'no-cache');
        },
      },
      (request, reply) => send(reply, request.params['*']),
    );
  }
};
