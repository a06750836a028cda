import { codeAddress, codeExchange, grant, revocation } from '@dental/domain/wire/session';
import { staffAccount, staffGrant, staffSignIn } from '@dental/domain/wire/staff';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { readCodeAddress } from '../auth/emailConfirmation';
import { hashOfToken } from '../auth/hashes';
import { openProvider } from '../auth/provider';
import type { Api, Routes } from './http/api';
import { accountOf, bearerToken, staffOf } from './http/guard';
import { addressOf } from './http/throttle';
import { forgetExpired, revokeToken } from '../auth/identity';
import { exchangeCode } from '../auth/session';
import { readStaffAccount } from '../auth/staffAccounts';
import { signInStaff } from '../auth/staffSession';
import { loginPageRoutes } from './login';

const FORGET_EVERY_MS = 60 * 60_000;

export const signInRoutes: Routes = async (api, base) => {
  const context = { ...base, provider: await openProvider(base) };
  const open = { access: 'public' } as const;

  const upkeep = setInterval(() => context.background.run(forgetExpired(context)), FORGET_EVERY_MS).unref();
  api.addHook('onClose', async () => clearInterval(upkeep));
  api.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));

  async function signOut(request: FastifyRequest, reply: FastifyReply) {
    await revokeToken(context, hashOfToken(bearerToken(request) ?? ''));
    return reply.status(204).send();
  }

  await api.register((pages: Api) => loginPageRoutes(pages, context));

  api.post(
    '/session/token',
    {
      config: open,
      schema: {
        summary: "Trade the login page's code for a token",
        body: codeExchange,
        response: { 200: grant },
      },
    },
    ({ body }) => exchangeCode(context, body),
  );

  api.delete(
    '/session',
    { config: { access: 'account' }, schema: { summary: 'Revoke this token' } },
    signOut,
  );

  api.post(
    '/session/revocations',
    { config: open, schema: { summary: 'Revoke a token by its hash', body: revocation } },
    async ({ body }, reply) => {
      await revokeToken(context, body.tokenHash);
      return reply.status(204).send();
    },
  );

  api.get(
    '/session/code-address',
    { schema: { summary: "Where the caller's sign-in codes are mailed", response: { 200: codeAddress } } },
    (request) => readCodeAddress(context, accountOf(request)),
  );

  api.post(
    '/staff/session',
    {
      config: open,
      schema: { summary: 'Sign in as staff', body: staffSignIn, response: { 200: staffGrant } },
    },
    (request) => signInStaff(context, request.body, addressOf(request)),
  );

  api.get(
    '/staff/session',
    { schema: { summary: "The caller's staff account", response: { 200: staffAccount } } },
    (request) => readStaffAccount(context, staffOf(request).id),
  );

  api.delete('/staff/session', { schema: { summary: 'Revoke this staff token' } }, signOut);
};
