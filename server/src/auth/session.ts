import type { AuthorizeQuery, CodeExchange, Grant } from '@dental/domain/wire/session';
import { memberLoginAddress } from './hashes';
import type { Provider } from './provider';
import type { Context } from '../services/context';
import { refusal } from '../platform/refusal';
import { countAttempt, forgiveAttempt, type Attempt } from './attempts';
import { identify } from './identity';

export type AuthContext = Context & { provider: Provider };

const wrongLogin = refusal(401, 'wrong_login', 'CPF ou senha incorretos.', 'Wrong CPF or password.');

const staleCode = refusal(
  401,
  'invalid_code',
  'Esta entrada expirou ou já foi usada. Entre novamente.',
  'This sign-in has expired or was already used. Sign in again.',
);

/** `address` is the caller's network address. */
export type Credentials = { cpf: string; password: string; address: string };

export async function checkMemberPassword(context: AuthContext, { cpf, password, address }: Credentials) {
  const attempt: Attempt = { kind: 'password', account: cpf, address };
  await countAttempt(context, attempt);
  const login = await context.provider.checkPassword(memberLoginAddress(cpf), password);
  context.log.info({ isAccepted: Boolean(login) }, 'member sign-in');
  if (!login) throw wrongLogin();
  await forgiveAttempt(context, attempt);
  return login;
}

/** Gives the address that takes the member back to the app. */
export async function signInMember(context: AuthContext, credentials: Credentials, query: AuthorizeQuery) {
  const { cookie } = await checkMemberPassword(context, credentials);
  const returnUrl = await context.provider.authorize(cookie, query);
  if (!returnUrl) throw wrongLogin();
  return returnUrl;
}

export async function exchangeCode(context: AuthContext, exchange: CodeExchange): Promise<Grant> {
  const issued = await context.provider.exchange(exchange);
  const caller = issued && (await identify(context, issued.token));
  if (!issued || caller?.kind !== 'account') throw staleCode();
  return { token: issued.token, cpf: caller.cpf, expiresAt: issued.expiresAt.toISOString() };
}
