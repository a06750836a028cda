import { authorizeQuery, type AuthorizeQuery } from '@dental/domain/wire/session';
import formbody from '@fastify/formbody';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { mayReturnTo } from '../auth/redirects';
import type { Api } from './http/api';
import { languageFor, reportFailure } from './http/failures';
import { policyAllowing } from './http/headers';
import { addressOf } from './http/throttle';
import { askCodeForm, readNewPassword, signInForm, typedForm } from '../auth/pages/forms';
import type { Markup } from '../auth/pages/html';
import { LAYOUT_DIRECTIVES } from '../auth/pages/layout';
import {
  askCodePage,
  deadEndPage,
  LOGIN_PATHS,
  setPasswordPage,
  signInPage,
  type Visit,
} from '../auth/pages/login';
import { refusal } from '../platform/refusal';
import { askForCode, setPassword } from '../auth/firstAccess';
import { signInMember, type AuthContext } from '../auth/session';

const strangeLink = refusal(
  422,
  'redirect_uri',
  'Este link não veio do aplicativo, ou o endereço de retorno não é permitido.',
  'This link did not come from the app, or its return address is not allowed.',
);

/** Gives the next page, or the address that leads back to the app. */
type Submit = (visit: Visit, body: unknown, address: string) => Promise<Markup | string>;

/** Browsers hold the redirect that follows a post to `form-action` too. */
function returnSourceOf({ redirectUri }: AuthorizeQuery) {
  const { protocol, origin } = new URL(redirectUri);
  return protocol.startsWith('http') ? origin : protocol;
}

function sendPage(reply: FastifyReply, page: Markup, query?: AuthorizeQuery) {
  const formAction = `form-action 'self' ${query ? returnSourceOf(query) : ''}`;
  return reply
    .headers(policyAllowing(...LAYOUT_DIRECTIVES, formAction))
    .type('text/html; charset=utf-8')
    .send(page.text);
}

/** The hosted pages: plain forms, with no cookie. */
export async function loginPageRoutes(api: Api, context: AuthContext) {
  const { config } = context;
  await api.register(formbody);

  api.setErrorHandler((error, request, reply) => {
    const language = languageFor(request);
    const failure = 'validationContext' in Object(error) ? strangeLink() : reportFailure(error, request);
    const page = deadEndPage({ insurer: config.insurer, language }, failure.body(language).message);
    return sendPage(reply.status(failure.status), page);
  });

  function visitOf(request: FastifyRequest, query: AuthorizeQuery): Visit {
    if (!mayReturnTo(config, query.redirectUri)) throw strangeLink();
    const language = query.lang ?? languageFor(request);
    return { insurer: config.insurer, language, query, typed: typedForm.parse(request.body) };
  }

  function addForm(path: string, summary: string, page: (visit: Visit) => Markup, submit: Submit) {
    const options = {
      config: { access: 'public', isPage: true },
      schema: { summary, querystring: authorizeQuery },
    } as const;

    api.get(path, options, (request, reply) => {
      return sendPage(reply, page(visitOf(request, request.query)), request.query);
    });

    api.post(path, options, async (request, reply) => {
      const visit = visitOf(request, request.query);
      const next = await submit(visit, request.body ?? {}, addressOf(request)).catch((error: unknown) => {
        const failure = reportFailure(error, request);
        reply.status(failure.status);
        return page({ ...visit, failure: failure.body(visit.language) });
      });
      return typeof next === 'string' ? reply.redirect(next, 303) : sendPage(reply, next, visit.query);
    });
  }

  addForm(LOGIN_PATHS.signIn, 'The login page', signInPage, async ({ query }, body, address) =>
    signInMember(context, { ...signInForm.parse(body), address }, query),
  );

  addForm(LOGIN_PATHS.askCode, 'The page that mails a code', askCodePage, async (visit, body, address) => {
    await askForCode(context, askCodeForm.parse(body).cpf, address, visit.language);
    return setPasswordPage({ ...visit, isCodeSent: true });
  });

  addForm(
    LOGIN_PATHS.setPassword,
    'The page that sets a password',
    setPasswordPage,
    async (visit, body, address) => {
      const form = { ...readNewPassword(body), address };
      await setPassword(context, form);
      return signInMember(context, form, visit.query);
    },
  );
}
