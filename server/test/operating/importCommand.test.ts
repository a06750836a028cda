import fs from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { signIn } from '../../src/cli/signIn';
import { createMemberAccount } from '../../src/services/accounts';
import { addFamily, CPFS, PASSWORD, startLive } from '../access/install';
import { connect, nextEvent } from '../access/visitors';
import { command, newInstall } from './commands';

// The embedded database takes no command while its server runs.
test.runIf(process.env.TEST_DATABASE_URL)('a suspension by the command reaches an open app', async () => {
  const settings = await newInstall();
  const server = await startLive(settings);
  onTestFinished(server.close);
  await addFamily(server.context);
  const cpf = CPFS.ownAddress;
  await createMemberAccount(server.context, { cpf, password: PASSWORD });
  const token = await signIn(server.url, cpf, PASSWORD);
  const changed = nextEvent(await connect(server, token), 'changed');

  const file = path.join(settings.DATA_DIR, 'contratos.csv');
  fs.writeFileSync(file, 'id;segmento;plano;situação\ncontract;individual;plan;suspenso');
  expect((await command(settings, 'import', 'contracts', file)).stdout).toContain('Updated: 1');
  expect(await changed).toEqual(['membership']);
  expect((await server.call('POST /session/match', token, { cpf })).body.contract.status).toBe('suspended');
});
