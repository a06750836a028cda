import { oauthProvider } from '@better-auth/oauth-provider';
import type { AuthorizeQuery, CodeExchange } from '@dental/domain/wire/session';
import { betterAuth } from 'better-auth';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { isAPIError } from 'better-auth/api';
import type { Context } from '../services/context';
import { ensurePublicClient } from '../db/auth/tokens';
import { authorizationCodes, clients, logins, passwords, tokens, users } from '../db/schema/auth';
import { mayReturnTo } from './redirects';
import { MAX_PASSWORD_LENGTH } from './text';

const CLIENT_ID = 'member-app';
const LOGIN_LIFE_S = 10 * 60;
const TOKEN_LIFE_S = 365 * 24 * 60 * 60;

/** Null for better-auth's refusals. Its faults stay faults. */
function nullIfRefused(error: unknown) {
  if (isAPIError(error) && error.statusCode < 500) return null;
  throw error;
}

const configure = ({ config, db }: Context) =>
  betterAuth({
    baseURL: config.publicUrl ?? 'http://localhost',
    secret: config.secret,
    database: drizzleAdapter(db, {
      provider: 'pg',
      schema: {
        user: users,
        account: passwords,
        session: logins,
        verification: authorizationCodes,
        oauthClient: clients,
        oauthAccessToken: tokens,
      },
    }),
    // It counts UTF-16 units, of which a character has two at most.
    emailAndPassword: { enabled: true, disableSignUp: true, maxPasswordLength: 2 * MAX_PASSWORD_LENGTH },
    session: { expiresIn: LOGIN_LIFE_S, disableSessionRefresh: true },
    // The tables of refresh tokens, consents and resources are left out, as no flow here fills them.
    advanced: { database: { validateSchema: false } },
    // Its messages quote queries. What it throws reaches our own log.
    logger: { disabled: true },
    telemetry: { enabled: false },
    plugins: [
      oauthProvider({
        loginPage: '/session/authorize',
        consentPage: '/session/authorize',
        disableJwtPlugin: true,
        grantTypes: ['authorization_code'],
        scopes: ['plan'],
        storeTokens: 'hashed',
        accessTokenExpiresIn: TOKEN_LIFE_S,
        validateRedirectUri: (uri) => mayReturnTo(config, uri),
        allowInsecureRedirectUri: () => config.mode === 'demo',
      }),
    ],
  });

/**
 * The three calls of better-auth that the product makes. Its HTTP handler is never mounted, so none of
 * its routes can be reached, and no browser holds a cookie that would sign the last person back in.
 */
export async function openProvider(context: Context) {
  await ensurePublicClient(context.db, CLIENT_ID);
  const { api } = configure(context);

  /** Takes as long for an unknown address as for a wrong password. */
  async function checkPassword(email: string, password: string) {
    const login = await api
      .signInEmail({ body: { email, password }, returnHeaders: true })
      .catch(nullIfRefused);
    if (!login) return null;
    const cookies = login.headers.getSetCookie().map((cookie) => cookie.split(';')[0]);
    return { userId: login.response.user.id, cookie: cookies.join('; ') };
  }

  /** The app's address with a one-time code. */
  async function authorize(cookie: string, { redirectUri, codeChallenge, state }: AuthorizeQuery) {
    const answer = await api.oauth2Authorize({
      headers: new Headers({ cookie, accept: 'application/json' }),
      body: {},
      query: {
        response_type: 'code',
        client_id: CLIENT_ID,
        redirect_uri: redirectUri,
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
        state,
      },
    });
    const code = new URL(answer.url, redirectUri).searchParams.get('code');
    return code && `${redirectUri}?${new URLSearchParams({ code, state })}`;
  }

  async function exchange({ code, codeVerifier, redirectUri }: CodeExchange) {
    const body = { client_id: CLIENT_ID, code, code_verifier: codeVerifier, redirect_uri: redirectUri };
    const issued = await api
      .oauth2Token({ body: { grant_type: 'authorization_code', ...body } })
      .catch(nullIfRefused);
    return issued && { token: issued.access_token, expiresAt: new Date(issued.expires_at * 1000) };
  }

  return { checkPassword, authorize, exchange };
}

export type Provider = Awaited<ReturnType<typeof openProvider>>;
