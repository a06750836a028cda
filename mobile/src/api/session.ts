import type { CodeExchange, Grant, Insurer, Membership } from '@dental/domain/wire/session';
import { bearer, read, server } from './client';

type Credentials = Pick<Grant, 'token' | 'cpf'>;

const signedWith = (token: string) => ({ headers: { Authorization: bearer(token) } });

export const getInsurer = () => read<Insurer>('/insurer');

export const checkHealth = () => read<unknown>('/health');

export const exchangeCode = async (exchange: CodeExchange) =>
  (await server.post<Grant>('/session/token', exchange)).data;

export const matchMember = async ({ cpf, token }: Credentials) =>
  (await server.post<Membership>('/session/match', { cpf }, signedWith(token))).data;

export const revokeToken = (token: string) => server.delete('/session', signedWith(token));
