import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { requests } from '../../src/db/schema/requests';
import { contentOf } from '../../src/services/requests/resends';
import { startDemo } from './demoServer';

const { context, holder, otherHolder } = await startDemo();

const BANK = { code: '104', branch: '0123', account: '4455-6' };
const cro = (providerCro) => ({ providerCro });
const bank = (changes) => ({ bank: { ...BANK, ...changes } });
const pix = (pixKey, pixKeyType?) => ({ bank: null, pixKey, pixKeyType });

test.each([
  [cro('CRO SP n. 12345'), cro('CRO-SP N12345'), cro('CRO RJ n. 12345')],
  [cro('Dra. Ana, SP 12345'), cro('CRO-SP DRAANA12345'), cro('SP 12346')],
  [bank({ account: '013 00012345-6' }), bank({ account: '01300012345-6' }), bank({ account: '12345-6' })],
  [bank({ branch: '0123.4' }), bank({ branch: '01234' }), bank({ branch: '01234', accountType: 'savings' })],
  [bank({ code: '0', branch: '0000' }), bank({ code: '000', branch: '0000' }), bank({})],
  [
    { ...cro('Dr SP 9'), ...pix('Ana@example.test') },
    { ...cro('CRO-SP DR9'), ...pix('ana@example.test', 'email') },
    { ...cro('Dr SP 9'), ...pix('a.na@example.test') },
  ],
  [pix('11987654374', 'phone'), pix('+5511987654374', 'phone'), pix('11987654374', 'cpf')],
])('%j, which version 0.1 stored as %j, is still a resend, and %j is not', async (typed, stored, other) => {
  const refund = await holder.refund({ providerCro: 'CRO-SP 1', pixKey: null, bank: BANK });
  const send = (changes?, member = holder) => member.call('POST /requests', { ...refund, ...changes });
  const { protocol } = (await send()).body;
  const { fingerprint } = contentOf('marina', { ...refund, ...stored });
  await context.db
    .update(requests)
    .set({ ...stored, fingerprint })
    .where(eq(requests.id, refund.id));

  for (const same of [typed, stored])
    expect(await send(same)).toMatchObject({ status: 200, body: { protocol } });
  const others = [await send(other), await send({ ...typed, amountBRL: 20 }), await send(typed, otherHolder)];
  expect(others.map(({ status }) => status)).toEqual([409, 409, 409]);
});
