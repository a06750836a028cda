import fs from 'node:fs';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { members } from '../../src/db/schema/members';
import { addFamily, startLive } from '../access/install';
import { signInNewStaff } from '../access/visitors';
import { command, newInstall } from './commands';

const nextProtocol = async ({ context }) =>
  Number((await context.db.execute(sql`select nextval('protocol_sequence') as next`)).rows[0].next);

const allMembers = ({ context }) => context.db.select().from(members).orderBy(members.id);

test(
  'an embedded install comes back whole in either database, and again from there',
  { timeout: 400_000 },
  async () => {
    const [first, second, third] = [
      await newInstall({ isEmbedded: true }),
      await newInstall(),
      await newInstall({ isEmbedded: true }),
    ];
    const archive = (name) => path.join(first.DATA_DIR, name);
    expect((await command(first, 'admin', 'add', 'ana@example.test', 'Ana', 'Sá')).stdout).toMatch(
      /otpauth:/,
    );

    const before = await startLive(first);
    await addFamily(before.context);
    const { token } = await signInNewStaff(before, 'admin');
    const [protocol, family] = [await nextProtocol(before), await allMembers(before)];
    fs.mkdirSync(path.join(first.DATA_DIR, 'files/ab'), { recursive: true });
    fs.writeFileSync(path.join(first.DATA_DIR, 'files/ab/receipt.pdf'), 'a receipt');
    await before.close();

    await command(first, 'backup', archive('one.tgz'));
    fs.writeFileSync(archive('cut.tgz'), fs.readFileSync(archive('one.tgz')).subarray(0, -200));
    await expect(command(second, 'restore', archive('cut.tgz'))).rejects.toThrow(/is damaged/);
    await command(second, 'restore', archive('one.tgz'));
    await expect(command(second, 'restore', archive('one.tgz'))).rejects.toThrow(/overwrites nothing/);
    await command(second, 'backup', archive('two.tgz'));
    await command(third, 'restore', archive('two.tgz'));
    await expect(command(third, 'demo')).rejects.toThrow(/holds real data/);

    const after = await startLive(third);
    onTestFinished(after.close);
    expect(await allMembers(after)).toEqual(family);
    expect(await nextProtocol(after)).toBe(protocol + 1);
    expect((await after.call('GET /staff/accounts', token)).body.items).toHaveLength(2);
    expect((await after.call('GET /staff/audit', token)).body.items).toMatchObject([
      { staffName: 'dental-member', action: 'account.create', target: 'ana@example.test' },
    ]);
    expect(fs.readFileSync(path.join(third.DATA_DIR, 'files/ab/receipt.pdf'), 'utf8')).toBe('a receipt');
  },
);
