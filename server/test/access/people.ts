import { parseCpf } from '@dental/domain/input/identifiers';
import { expect } from 'vitest';
import { createMemberAccount } from '../../src/auth/accounts';
import { signIn } from '../../src/cli/signIn';
import { clientOf } from '../members/demoServer';
import { PASSWORD } from './install';

const ids = [];

/** A made-up CPF, the same for the same id. */
export function cpfOf(id) {
  if (!ids.includes(id)) ids.push(id);
  const candidates = Array.from({ length: 100 }, (_, check) => (900 + ids.indexOf(id)) * 100 + check);
  return candidates.map((number) => parseCpf(String(number).padStart(11, '0'))).find(Boolean);
}

/** Imports `{id: fields}` as an administrator would. Whoever has a `holderId` is a dependent. */
export async function importPeople(server, admin, people) {
  const rows = Object.entries(people).map(([id, { holderId = '', email = '', endedOn = '' }]) => ({
    id,
    cpf: cpfOf(id),
    name: `Pessoa ${id}`,
    birthDate: '1990-01-01',
    role: holderId ? 'dependent' : 'holder',
    holderId,
    contractId: 'contract',
    cardNumber: `8${cpfOf(id)}`,
    validUntil: '2099-12-31',
    email,
    endedOn,
  }));
  const form = new FormData();
  form.append(
    'file',
    new Blob([[Object.keys(rows[0]), ...rows.map(Object.values), ''].join('\n')]),
    'people.csv',
  );
  const { status, body } = await clientOf(server.url, admin.token).call('POST /staff/imports/members', form);
  expect(status, JSON.stringify(body)).toBe(200);
}

export async function signInAs({ url, context }, id) {
  await createMemberAccount(context, { cpf: cpfOf(id), password: PASSWORD });
  return clientOf(url, await signIn(url, cpfOf(id), PASSWORD));
}
