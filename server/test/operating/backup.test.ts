import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import * as tar from 'tar';
import { expect, onTestFinished, test } from 'vitest';
import { members } from '../../src/db/schema/members';
import { connectDatabase } from '../../src/db/open';
import { tableNames } from '../../src/db/tables';
import { pathOf } from '../../src/platform/files/store';
import { saveUpload, sweepUploads } from '../../src/services/uploads';
import { addFamily, startLive } from '../access/install';
import { signInNewStaff } from '../access/visitors';
import { isPostgres, lastingStorage } from '../faults/serverProcess';
import { pdfOf } from '../platform/files';
import { command, newInstall } from './commands';

const nextProtocol = async ({ context }) =>
  Number((await context.db.execute(sql`select nextval('protocol_sequence') as next`)).rows[0].next);

const allMembers = ({ context }) => context.db.select().from(members).orderBy(members.id);

/** Gives the file's name in the data folder. */
const store = async ({ context }, bytes) =>
  pathOf('files', (await saveUpload(context, 'member:holder', bytes)).url);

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
    await before.context.db.update(members).set({ complement: 'a\u2028b\u2029c\u0085d\re\nf' });
    const { token } = await signInNewStaff(before, 'admin');
    const [protocol, family] = [await nextProtocol(before), await allMembers(before)];
    const receipt = pdfOf();
    const twins = [await store(before, receipt), await store(before, receipt)];
    // As a tool that removes duplicates leaves them.
    fs.rmSync(path.join(first.DATA_DIR, twins[1]));
    fs.linkSync(...twins.map((name) => path.join(first.DATA_DIR, name)));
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
    for (const name of twins) expect(fs.readFileSync(path.join(third.DATA_DIR, name))).toEqual(receipt);
  },
);

test('a file that is missing, cut or changed fails a backup and a restore, by name', async () => {
  const { settings } = await lastingStorage();
  const at = (name) => path.join(settings.DATA_DIR, name);
  await command(settings, 'admin', 'add', 'ana@example.test', 'Ana');
  const server = await startLive(settings);
  const photo = await sharp({ create: { width: 9, height: 9, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const [missing, cut, changed] = await Promise.all(
    [pdfOf(), pdfOf(), photo, photo].map((bytes) => store(server, bytes)),
  );
  await server.close();
  fs.rmSync(at(missing));
  fs.truncateSync(at(cut), 100);
  fs.writeFileSync(at(changed), fs.readFileSync(at(changed)).reverse());

  async function expectNamed(run, code) {
    const outcome = await run.catch((error) => error);
    expect(outcome.code).toBe(code);
    for (const fault of [`${missing} is missing`, `${cut} has 100 of`, `${changed} has changed`])
      expect(outcome.stderr).toContain(fault);
    return outcome.stdout;
  }
  await expectNamed(command(settings, 'backup', at('one.tgz')), 1);
  expect(fs.existsSync(at('one.tgz'))).toBe(false);
  expect(await expectNamed(command(settings, 'backup', at('one.tgz'), '--skip-damaged-files'))).toContain(
    ' 1 files',
  );

  // Version 0.1 packed the folder as it found it.
  const cwd = fs.mkdtempSync(at('unpacked'));
  await tar.extract({ file: at('one.tgz'), cwd });
  fs.cpSync(at('files'), path.join(cwd, 'files'), { recursive: true });
  await tar.create({ file: at('two.tgz'), cwd, gzip: true }, fs.readdirSync(cwd));
  const other = await newInstall();
  await expectNamed(command(other, 'restore', at('two.tgz')), 1);
  expect(fs.readdirSync(other.DATA_DIR)).toEqual([]);
  expect(await expectNamed(command(other, 'restore', at('two.tgz'), '--skip-damaged-files'))).toContain(
    ' 1 files',
  );

  fs.rmSync(at('files'), { recursive: true });
  await expect(command(settings, 'backup', at('three.tgz'))).rejects.toThrow('4 of 4 files');
  expect(fs.existsSync(at('files'))).toBe(false);
});

test.runIf(isPostgres)('a backup of the wrong database fails, and creates nothing', async () => {
  const [moved, empty] = [await newInstall(), await newInstall()];
  const { DATA_DIR } = moved;
  const backUp = (settings, name) => command({ ...settings, DATA_DIR }, 'backup', path.join(DATA_DIR, name));
  await command({ DATA_DIR }, 'admin', 'add', 'ana@example.test', 'Ana');
  await backUp({}, 'move.tgz');
  await command(moved, 'restore', path.join(DATA_DIR, 'move.tgz'));
  await expect(backUp({}, 'leftover.tgz')).rejects.toThrow('set DATABASE_URL');

  for (const name of ['database', 'uses-postgres']) fs.rmSync(path.join(DATA_DIR, name), { recursive: true });
  const before = fs.readdirSync(DATA_DIR);
  await expect(backUp({}, 'unset.tgz')).rejects.toThrow('set DATABASE_URL');
  await expect(backUp(empty, 'empty.tgz')).rejects.toThrow('set DATABASE_URL');
  expect(fs.readdirSync(DATA_DIR)).toEqual(before);
  const { db, close } = await connectDatabase({ databaseUrl: empty.DATABASE_URL }, expect.unreachable);
  expect(await tableNames(db).finally(close)).toEqual([]);
});

test.runIf(isPostgres)('the sweep takes no file from under a running backup', async () => {
  const { settings } = await lastingStorage();
  const at = (name) => path.join(settings.DATA_DIR, name);
  await command(settings, 'admin', 'add', 'ana@example.test', 'Ana');
  const server = await startLive(settings);
  onTestFinished(server.close);
  const [first, second] = [await store(server, pdfOf()), await store(server, pdfOf())];
  server.pass(31 * 24 * 60);
  // A pipe in the first file's place holds the backup there, after its snapshot.
  fs.rmSync(at(first));
  execFileSync('mkfifo', [at(first)]);
  const backup = command(settings, 'backup', at('backup.tgz'), '--skip-damaged-files');
  const pipe = await fs.promises.open(at(first), 'w');
  await sweepUploads(server.context);
  await pipe.close();
  expect((await backup).stdout).toContain(' 1 files');
  await expect
    .poll(() => sweepUploads(server.context).then(() => fs.existsSync(at(second))), { timeout: 30_000 })
    .toBe(false);
});
