import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startDemo } from './demoServer';

const { nobody, holder, dependent, otherHolder, noMember, agent, admin } = await startDemo();

const { paths } = (await nobody.call('GET /openapi.json')).body;
const routes = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, about]) => ({
    name: `${method.toUpperCase()} ${path}`,
    path,
    access: about['x-access'],
  })),
);

const request = (await holder.file()).body;
const HOLDERS_RECORDS = {
  members: 'marina',
  requests: request.id,
  treatments: 'treatment-1',
  uploads: request.attachmentUrls[0].split('/').at(-1),
  notifications: (await holder.call('GET /notifications')).body.items[0].id,
};
const BODIES = {
  'PATCH /members/{id}': { notifyEnabled: false },
  'POST /requests/{id}/documents': { id: randomUUID(), attachmentUrls: request.attachmentUrls },
  'POST /requests/{id}/payout': { pixKey: 'outra@example.test' },
  'POST /requests/{id}/reanalysis': { id: randomUUID(), statement: 'Discordo.' },
};

const visit = async (client, { name, path }) =>
  (await client.call(name.replace(/\{\w+\}/, HOLDERS_RECORDS[path.split('/')[1]] ?? '1'), BODIES[name]))
    .status;

test('only the ways in are open to nobody', () => {
  const isWayIn = /^\/(health|insurer|openapi\.json|session\/(?!match).+|staff\/session)$/;
  const open = routes.filter(({ access }) => access === 'public');
  expect(open.filter(({ path }) => !isWayIn.test(path))).toEqual([]);
});

test.each(routes.filter(({ access }) => access !== 'public'))(
  '$name turns away nobody and the wrong role',
  async (route) => {
    expect(await visit(nobody, route)).toBe(401);
    expect(route.path.startsWith('/staff/')).toBe(['staff', 'admin'].includes(route.access));
    const wrong = {
      account: [agent],
      member: [agent, admin, noMember],
      staff: [holder],
      admin: [holder, agent],
    };
    for (const client of wrong[route.access]) expect(await visit(client, route)).toBe(403);
  },
);

const personal = routes.filter(
  ({ access, path }) => access === 'member' && /^\/(?!providers|tax-statements).*\{/.test(path),
);

test.each(personal)(
  "$name hides the holder's record from the other family and the dependent",
  async (route) => {
    expect(await visit(otherHolder, route)).toBe(404);
    expect(await visit(dependent, route)).toBe(404);
    expect([200, 202, 409]).toContain(await visit(holder, route));
  },
);

test("nobody files for, matches or attaches what is another's", async () => {
  expect((await otherHolder.file()).status).toBe(404);
  expect((await dependent.file()).status).toBe(404);
  expect((await holder.call('POST /session/match', { cpf: '00000010235' })).status).toBe(404);
  expect((await holder.call('PATCH /members/rafael', { notifyEnabled: false })).status).toBe(404);
  const borrowed = await otherHolder.file({ memberId: 'joao', attachmentUrls: request.attachmentUrls });
  expect(borrowed.body.code).toBe('upload_missing');
});

test("a dependent sees the holder's request for them and its file, but not the payout data", async () => {
  const { id, attachmentUrls } = (await holder.file({ memberId: 'rafael' })).body;
  expect((await dependent.call(`GET /requests/${id}`)).body).toMatchObject({ id, pixKey: null, bank: null });
  expect((await dependent.call(`GET ${attachmentUrls[0]}`)).status).toBe(200);
});
