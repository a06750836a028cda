import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { addFamily, makeStorage, PASSWORD, startLive } from './install';
import { cpfOf, importPeople, signInAs } from './people';
import { flushMail, startMailServer } from './surroundings';
import { follow, signInNewStaff, visit } from './visitors';

const smtp = await startMailServer();
const storage = await makeStorage();
const server = await startLive({ ...storage.settings, SMTP_URL: smtp.url });
await addFamily(server.context);
const admin = await signInNewStaff(server, 'admin');

beforeEach(() => void server.pass(16));
afterAll(() => server.close().then(storage.remove).then(smtp.close));

const load = (people) => importPeople(server, admin, people);
const at = (mailbox) => `${mailbox}@example.test`;

async function newMail() {
  await flushMail(server.context);
  return smtp.inbox.splice(0);
}

async function mailFor(id) {
  await newMail();
  expect((await visit(server, 'first-access', { cpf: cpfOf(id) })).status).toBe(303);
  return (await newMail())[0];
}

async function whereCodesGo(...ids) {
  const addresses = [];
  for (const id of ids) addresses.push((await mailFor(id))?.to ?? null);
  return addresses;
}

const setPassword = async (id, code) =>
  (await visit(server, 'password', { cpf: cpfOf(id), code, password: PASSWORD })).status;

const askToConfirm = (id, password = PASSWORD) =>
  visit(server, 'confirm-email', { cpf: cpfOf(id), password });

async function typeAddress(member, id, email) {
  expect((await member.call(`PATCH /members/${id}`, { email })).body.email).toBe(email);
  return newMail();
}

describe('an address typed in the app', () => {
  test('gets no code, stops those of the old address, and an import does not vouch for it', async () => {
    await load({ ana: { email: at('ana') } });
    const phone = await signInAs(server, 'ana');
    const earlier = await mailFor('ana');

    expect(await typeAddress(phone, 'ana', at('thief'))).toMatchObject([{ to: at('ana'), code: undefined }]);
    await load({ ana: { email: at('ana') } });

    expect(await setPassword('ana', earlier.code)).toBe(422);
    expect(await whereCodesGo('ana')).toEqual([null]);
    expect((await phone.call('GET /session/code-address')).body).toEqual({ codeEmail: null });
    expect((await askToConfirm('ana', 'a wrong guess')).status).toBe(401);
    expect(await newMail()).toEqual([]);
  });

  test('is trusted after the password and a code from its mailbox', async () => {
    await load({ bia: { email: at('bia') } });
    await typeAddress(await signInAs(server, 'bia'), 'bia', at('bia.nova'));
    const asked = await askToConfirm('bia');
    const [{ to, code }] = await newMail();
    expect(to).toBe(at('bia.nova'));
    expect(await whereCodesGo('bia')).toEqual([null]);

    expect((await follow(server, asked, { code: '00000000' })).status).toBe(422);
    expect((await follow(server, await follow(server, asked, { code }))).html).toContain('E-mail confirmed');
    await load({ bia: { email: at('bia') } });
    const mail = await mailFor('bia');
    expect(mail.to).toBe(at('bia.nova'));
    expect(await setPassword('bia', mail.code)).toBe(303);
  });

  test("is not confirmed by a thief who gets the code that the owner's password sent", async () => {
    await load({ caio: { email: at('caio') } });
    await typeAddress(await signInAs(server, 'caio'), 'caio', at('thief'));
    await askToConfirm('caio');
    const [{ code }] = await newMail();

    const open = await visit(server, 'first-access', { cpf: cpfOf('caio') });
    const ticket = new URL(open.headers.get('location'), server.url).searchParams.get('ticket');
    for (const query of [{}, { ticket }, { ticket: 'made-up' }])
      expect((await visit(server, 'confirm-email/code', { code }, query)).status).toBe(422);
    expect(await setPassword('caio', code)).toBe(422);
    expect(await whereCodesGo('caio')).toEqual([null]);
  });

  test('is not confirmed by a code that went to the address before it, or that has expired', async () => {
    await load({ davi: {} });
    const phone = await signInAs(server, 'davi');
    expect((await askToConfirm('davi')).html).toContain('no e-mail on file');
    for (const meanwhile of [() => typeAddress(phone, 'davi', at('thief')), () => server.pass(15)]) {
      await typeAddress(phone, 'davi', at('davi'));
      const asked = await askToConfirm('davi');
      const [{ code }] = await newMail();
      await meanwhile();
      expect((await follow(server, asked, { code })).status).toBe(422);
    }
  });

  test("does not stop a stranger's codes, but counts as shared within the family", async () => {
    await load({ eva: { email: at('eva') }, fabio: {}, gil: { holderId: 'fabio', email: at('gil') } });
    const phone = await signInAs(server, 'fabio');
    await typeAddress(phone, 'fabio', at('gil'));
    await typeAddress(phone, 'fabio', at('eva'));
    expect(await whereCodesGo('eva', 'gil')).toEqual([at('eva'), null]);
  });
});

describe('an imported address that a family shares', () => {
  const family = (name) => ({
    [name]: { email: at(name) },
    [`${name}-jr`]: { holderId: name, email: at(name) },
  });

  test("stays closed to the dependent when the holder's changes, in the app or by import", async () => {
    await load({ ...family('hugo'), ...family('iris') });
    expect(await whereCodesGo('hugo', 'hugo-jr')).toEqual([at('hugo'), null]);
    await typeAddress(await signInAs(server, 'hugo'), 'hugo', at('hugo.novo'));
    await load({ iris: { email: at('iris.nova') } });
    expect(await whereCodesGo('hugo-jr', 'iris-jr', 'iris')).toEqual([null, null, at('iris.nova')]);
  });

  test('stays closed to a dependent who becomes a holder, until they have their own', async () => {
    await load(family('joel'));
    await load({ joel: { email: at('joel.novo') }, 'joel-jr': { email: at('joel') } });
    expect(await whereCodesGo('joel-jr')).toEqual([null]);
    await load({ 'joel-jr': { email: at('junior') } });
    expect(await whereCodesGo('joel-jr')).toEqual([at('junior')]);
  });

  test("is known to be shared even when the file's address gives way to the holder's own edit", async () => {
    await load({ kaio: { email: at('kaio') } });
    await typeAddress(await signInAs(server, 'kaio'), 'kaio', at('kaio.novo'));
    const email = at('kaio.trabalho');
    await load({ kaio: { email }, 'kaio-jr': { holderId: 'kaio', email } });
    expect(await whereCodesGo('kaio', 'kaio-jr')).toEqual([null, null]);
  });

  test('is closed to siblings who share one that is not the holder’s', async () => {
    const child = { holderId: 'lia', email: at('filhos') };
    await load({ lia: {}, leo: child, luan: child });
    expect(await whereCodesGo('leo', 'luan')).toEqual([null, null]);
  });
});

test("holders on a company's address get no code there, and one already mailed ends", async () => {
  await load({ mara: { email: at('rh') } });
  const { code } = await mailFor('mara');
  await load({ nilo: { email: at('RH') } });
  expect(await setPassword('mara', code)).toBe(422);
  expect(await whereCodesGo('mara', 'nilo')).toEqual([null, null]);
  await load({ nilo: { email: at('nilo') } });
  expect(await whereCodesGo('mara', 'nilo')).toEqual([null, at('nilo')]);
});

test('staff put right the contact data and the trusted address, and the audit log says what changed', async () => {
  await load({ olga: { email: at('olga') } });
  await typeAddress(await signInAs(server, 'olga'), 'olga', at('thief'));
  const call = (route, body?) => server.call(route, admin.token, body);

  const corrected = await call('PATCH /staff/members/olga', { email: at('olga'), mobile: '(11) 98765-4321' });
  expect(corrected.body).toMatchObject({ email: at('olga'), mobile: '11987654321' });
  expect(await whereCodesGo('olga')).toEqual([null]);
  await call('PUT /staff/members/olga/code-address', { codeEmail: at('Olga') });
  const { to, code } = await mailFor('olga');
  expect(to).toBe(at('olga'));

  expect((await call('GET /staff/audit?q=olga')).body.items).toMatchObject([
    {
      action: 'member.code_address',
      memberId: 'olga',
      details: { fields: [{ from: null, to: at('olga') }] },
    },
    {
      action: 'member.contact',
      details: { fields: [{ name: 'email', from: at('thief'), to: at('olga') }, { name: 'mobile' }] },
    },
  ]);

  await call('PUT /staff/members/olga/code-address', { codeEmail: null });
  expect(await newMail()).toMatchObject([{ to: at('olga'), code: undefined }]);
  expect(await setPassword('olga', code)).toBe(422);
  expect((await call('PATCH /staff/members/olga', { cpf: cpfOf('ana') })).status).toBe(422);
  expect((await call('PUT /staff/members/nobody/code-address', { codeEmail: null })).status).toBe(404);
});
