import fs from 'node:fs';
import path from 'node:path';
import { describe, test } from 'vitest';
import { lockFolder } from '../../src/platform/folderLock';
import { command } from '../operating/commands';
import { newStorage } from '../storage';
import { demoStorage, isPostgres, runningDemo } from './serverProcess';

function watchDisk({ DATA_DIR }) {
  const SYNC_LOG = path.join(DATA_DIR, 'synced');
  function takeSynced() {
    const names = fs.readFileSync(SYNC_LOG, 'utf8').split('\n');
    fs.truncateSync(SYNC_LOG);
    return names.map((name) => name.replace('.unfinished', ''));
  }
  return {
    watching: { SYNC_LOG, NODE_OPTIONS: `--import ${new URL('watchedDisk.mjs', import.meta.url)}` },
    takeSynced,
  };
}

describe.skipIf(isPostgres).concurrent('the embedded database', () => {
  test('a commit is synced before its answer, and a failed sync ends the server', async (context) => {
    const { expect } = context;
    const storage = await demoStorage(context);
    const { watching, takeSynced } = watchDisk(storage.settings);
    const server = await runningDemo(storage, context, watching);
    const save = (number) => server.holder.call('PATCH /members/marina', { number });
    const { id } = (await server.holder.file()).body;
    takeSynced();
    expect((await save('1')).status).toBe(200);
    expect(takeSynced()).toContainEqual(expect.stringContaining('/pg_wal/'));

    server.signal('SIGUSR2');
    await expect.poll(server.log, { timeout: 30_000 }).toContain('the disk fails');
    await expect(save('2')).rejects.toThrow('fetch failed');
    await expect.poll(server.isRunning, { timeout: 30_000 }).toBe(false);
    await server.start();
    expect(server.log()).toMatch(/cannot write to its disk.*EIO/);
    expect((await server.holder.call(`GET /requests/${id}`)).status).toBe(200);
  });

  test("a suspended server's lock is not taken, however old it looks", async (context) => {
    const storage = await demoStorage(context);
    const { DATA_DIR } = storage.settings;
    const server = await runningDemo(storage, context);
    server.signal('SIGSTOP');
    // It keeps trying for longer than the heartbeat takes to go stale.
    const backup = command({ DATA_DIR }, 'backup', path.join(DATA_DIR, 'backup.tgz'));
    await context.expect(backup).rejects.toThrow('Another process is using');
    server.signal('SIGCONT');
    context.expect((await server.holder.file()).status).toBe(201);
    await server.stop();
  });

  test('a folder too deep for the address of a socket is locked all the same', async (context) => {
    const { settings, remove } = await newStorage();
    context.onTestFinished(remove);
    const parent = path.join(settings.DATA_DIR, 'deep'.repeat(40));
    fs.mkdirSync(parent);
    const unlock = await lockFolder(path.join(parent, 'database'), context.expect.unreachable);
    context.expect(fs.statSync(path.join(parent, 'database.socket')).isSocket()).toBe(true);
    await unlock();
  });

  test('a restored folder is synced whole', async (context) => {
    const { settings } = await demoStorage(context);
    const { watching, takeSynced } = watchDisk(settings);
    const [archive, DATA_DIR] = ['backup.tgz', 'restored'].map((name) =>
      path.join(fs.realpathSync(settings.DATA_DIR), name),
    );
    await command(settings, 'backup', archive);
    await command({ DATA_DIR, ...watching }, 'restore', archive);
    const synced = new Set(takeSynced());
    const lasting = fs
      .readdirSync(DATA_DIR, { recursive: true })
      .filter(
        (name) => /^(files|database\/(base|global|pg_xact|PG_VERSION))/.test(name) && !name.endsWith('.init'),
      )
      .map((name) => path.join(DATA_DIR, name))
      .filter((name) => fs.statSync(name).size);
    context.expect(lasting.length).toBeGreaterThan(500);
    context.expect(lasting.filter((name) => !synced.has(name))).toEqual([]);
  });

  test("another version's folder is refused, with what to do", async (context) => {
    const { settings } = await demoStorage(context);
    fs.writeFileSync(path.join(settings.DATA_DIR, 'database/PG_VERSION'), '17\n');
    await context.expect(command(settings, 'demo')).rejects.toThrow(/made by PostgreSQL 17.*Back it up/);
  });
});
