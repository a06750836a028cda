import formbody from '@fastify/formbody';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { CONFIRMATION_PAGES } from '../auth/pages/confirmation';
import { typedForm } from '../auth/pages/forms';
import type { Markup } from '../auth/pages/html';
import { deadEndPage, LAYOUT_DIRECTIVES } from '../auth/pages/layout';
import { LOGIN_PAGES, loginQuery } from '../auth/pages/login';
import { PAGE_PATHS, pageQuery, type HostedPage, type PageQuery, type Visit } from '../auth/pages/visit';
import type { AuthContext } from '../auth/session';
import { openTicket } from '../auth/tickets';
import { refusal } from '../platform/refusal';
import type { Api } from './http/api';
import { languageFor, reportFailure } from './http/failures';
import { policyAllowing } from './http/headers';
import { addressOf } from './http/throttle';

const strangeLink = refusal(
  422,
  'redirect_uri',
  'Este link não veio do aplicativo, ou o endereço de retorno não é permitido.',
  'This link did not come from the app, or its return address is not allowed.',
);

/** Browsers hold the redirect that follows a post to `form-action` too. */
function returnSourceOf(redirectUri: string) {
  const { protocol, origin } = new URL(redirectUri);
  return protocol.startsWith('http') ? origin : protocol;
}

function sendPage(reply: FastifyReply, page: Markup, redirectUri?: string) {
  const formAction = `form-action 'self' ${redirectUri ? returnSourceOf(redirectUri) : ''}`;
  return reply
    .headers(policyAllowing(...LAYOUT_DIRECTIVES, formAction))
    .type('text/html; charset=utf-8')
    .send(page.text);
}

/** The hosted pages: plain forms, with no cookie. */
export async function loginPageRoutes(api: Api, context: AuthContext) {
  const { insurer } = context.config;
  await api.register(formbody);

  api.setErrorHandler((error, request, reply) => {
    const language = languageFor(request);
    const failure = 'validationContext' in Object(error) ? strangeLink() : reportFailure(error, request);
    const page = deadEndPage({ insurer, language }, failure.body(language).message);
    return sendPage(reply.status(failure.status), page);
  });

  function addPage<Query extends PageQuery & { redirectUri?: string }>(
    querystring: z.ZodType<Query>,
    { name, summary, show, submit }: HostedPage<Query>,
  ) {
    const options = { config: { access: 'public', isPage: true }, schema: { summary, querystring } } as const;

    async function visitOf(request: FastifyRequest): Promise<Visit<Query>> {
      const query = request.query as Query;
      return {
        insurer,
        language: query.lang ?? languageFor(request),
        query,
        ticket: query.ticket ? await openTicket(context, query.ticket) : undefined,
        address: addressOf(request),
        typed: typedForm.parse(request.body),
      };
    }

    api.get(PAGE_PATHS[name], options, async (request, reply) => {
      const visit = await visitOf(request);
      return sendPage(reply, show(visit), visit.query.redirectUri);
    });

    if (!submit) return;
    api.post(PAGE_PATHS[name], options, async (request, reply) => {
      const visit = await visitOf(request);
      try {
        return reply.redirect(await submit(context, visit, request.body ?? {}), 303);
      } catch (error) {
        const failure = reportFailure(error, request);
        const page = show({ ...visit, failure: failure.body(visit.language) });
        return sendPage(reply.status(failure.status), page, visit.query.redirectUri);
      }
    });
  }

  for (const page of LOGIN_PAGES) addPage(loginQuery(context.config), page);
  for (const page of CONFIRMATION_PAGES) addPage(pageQuery, page);
}
