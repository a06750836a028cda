import { expect, onTestFinished, test } from 'vitest';
import { checkFolder, claimData, seedOnce } from '../../src/cli/installation';
import { readConfig } from '../../src/platform/config';
import { openContext } from '../../src/services/context';
import { members } from '../../src/db/schema/members';
import { addFamily, makeStorage } from '../access/install';

test('the demo seeds once, also after a cut seed, and its data never goes live', async () => {
  const storage = await makeStorage();
  const context = await openContext(readConfig(storage.settings, 'demo'));
  onTestFinished(() => context.close().then(storage.remove));
  await claimData(context);

  const cutSeed = () => addFamily(context).then(() => Promise.reject(new Error('cut')));
  await expect(seedOnce(context, cutSeed)).rejects.toThrow('cut');
  await seedOnce(context, addFamily);
  await seedOnce(context, cutSeed);
  expect(await context.db.$count(members)).toBe(4);

  expect(() => checkFolder(context.config.dataDir, 'serve')).toThrow(/made by the demo/);
  await expect(claimData({ ...context, config: { ...context.config, mode: 'serve' } })).rejects.toThrow(
    /made by the demo/,
  );
});
