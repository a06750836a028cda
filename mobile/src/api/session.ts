import type { CodeExchange, Grant, Insurer, Membership, Revocation } from '@dental/domain/wire/session';
import { bearer, read, server } from './client';

type Credentials = Pick<Grant, 'token' | 'cpf'>;

export const getInsurer = () => read<Insurer>('/insurer');

export const checkHealth = () => read<unknown>('/health');

export const exchangeCode = async (exchange: CodeExchange) =>
  (await server.post<Grant>('/session/token', exchange)).data;

export const matchMember = async ({ cpf, token }: Credentials) =>
  (await server.post<Membership>('/session/match', { cpf }, { headers: { Authorization: bearer(token) } }))
    .data;

export const revokeToken = (revocation: Revocation) => server.post('/session/revocations', revocation);
