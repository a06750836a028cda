import { parseCpf } from '@dental/domain/input/identifiers';
import { eq } from 'drizzle-orm';
import { afterAll, expect } from 'vitest';
import { createMemberAccount } from '../../src/auth/accounts';
import { signIn } from '../../src/cli/signIn';
import { members } from '../../src/db/schema/members';
import { makeStorage, PASSWORD, startLive } from '../access/install';
import { signInNewStaff } from '../access/visitors';

export const counts = (created, updated, unchanged) => ({ status: 200, created, updated, unchanged });

export const fault = (row, column, cause) => ({ row, column, message: expect.stringMatching(cause) });

let people = 0;

/** The required cells of a holder whom no other test uses. */
export function person(cells = {}) {
  const n = ++people;
  return {
    id: `N${n}`,
    cpf: Array.from({ length: 100 }, (_, check) => String((300_000_000 + n) * 100 + check)).find(parseCpf),
    name: 'Pessoa Exemplo',
    birthDate: '1980-01-01',
    role: 'holder',
    holderId: '',
    contractId: 'C1',
    cardNumber: `7000${n}`,
    validUntil: '2099-12-31',
    ...cells,
  };
}

export const dependentOf = ({ id }, cells = {}) => person({ role: 'dependent', holderId: id, ...cells });

export const tableOf = (...records) => [Object.keys(records[0]), ...records.map(Object.values)];

export const csvOf = (...records) =>
  tableOf(...records)
    .map((cells) => cells.join(';'))
    .join('\r\n');

/** A live server with a plan, two contracts and an administrator who sends it files. */
export async function openOffice() {
  const storage = await makeStorage();
  const server = await startLive(storage.settings);
  afterAll(() => server.close().then(storage.remove));
  const { token } = await signInNewStaff(server, 'admin');

  async function send(kind, content, query = '', language = 'en') {
    const body = new FormData();
    body.set('file', new Blob([Array.isArray(content) ? content.join('\n') : content]), 'relação.csv');
    const headers = { authorization: `Bearer ${token}`, 'accept-language': language };
    const response = await fetch(`${server.url}/staff/imports/${kind}${query}`, {
      method: 'POST',
      headers,
      body,
    });
    return { status: response.status, ...(await response.json()) };
  }

  async function signInAs({ cpf }) {
    await createMemberAccount(server.context, { cpf, password: PASSWORD });
    const member = await signIn(server.url, cpf, PASSWORD);
    return (route, body?) => server.call(route, member, body);
  }

  await send('plans', ['id;nome;reembolso;teto', 'P1;Pleno;sim;1.850,00']);
  await send('contracts', ['id,segment,planId,status', 'C1,group,P1,active', 'C2,group,P1,active']);
  return {
    server,
    send,
    signInAs,
    asAdmin: (route, body?) => server.call(route, token, body),
    stored: async ({ id }) => (await server.context.db.select().from(members).where(eq(members.id, id)))[0],
  };
}
