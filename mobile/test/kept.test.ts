import { InfiniteQueryObserver } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import fc from 'fast-check';
import { server } from '@/api/client';
import { KEYS } from '@/api/keys';
import { followChanges } from '@/services/kept/changes';
import { familyRequestsQuery } from '@/services/requestCache';
import { serverData } from '@/services/serverData';
import { setSession } from '@/stores/session';
import { ownAnswer } from './support/answers';

const EVERYONE = ['holder', 'child'];

/** A server whose records are two small numbers. It reads them, and its answer arrives, only when told to. */
function startWorld() {
  const records = { familySize: 2, version: 0 };
  const calls = [];
  const family = () => EVERYONE.slice(0, records.familySize);
  const recordOf = (memberId) => ({ id: memberId, version: records.version });

  function answer({ subjects, held }) {
    const pages = family().map((memberId) => ({ memberId, items: [recordOf(memberId)], nextCursor: 'more' }));
    const parts = [
      ['membership', 'holder', { beneficiaries: family().map((id) => ({ id })) }],
      ['requests', 'holder', pages],
      ...family().map((memberId) => ['treatments', memberId, [recordOf(memberId)]]),
    ].map(([subject, memberId, data]) => {
      const stamp = JSON.stringify([subject, data]);
      return { subject, memberId, ...(!held.includes(stamp) && { stamp, data }) };
    });
    return { spreadMs: 0, parts: parts.filter(({ subject }) => subjects.includes(subject)) };
  }

  server.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      let body;
      const laterPage = () => ({ items: [recordOf('older')], nextCursor: null });
      const read = () => (body ??= config.data ? answer(JSON.parse(config.data)) : laterPage());
      calls.push({
        read,
        arrive: () => resolve(ownAnswer(config, read())),
        fail: () => reject(new AxiosError()),
      });
    });
  serverData.clear();
  setSession({ status: 'signedIn', accountId: 'holder', cpf: '', token: '' });

  async function settle() {
    await jest.advanceTimersByTimeAsync(0);
    while (calls.length) {
      calls.shift().arrive();
      await jest.advanceTimersByTimeAsync(0);
    }
  }
  return { records, calls, family, recordOf, settle };
}

beforeEach(() => jest.useFakeTimers());

test('after any order of changes, late answers, failures and local edits, one question leaves nothing stale', async () => {
  const actions = {
    family: ({ records }) => (records.familySize = 3 - records.familySize),
    change: ({ records }) => (records.version = 1 - records.version),
    askAll: () => followChanges(),
    askCard: () => followChanges([]),
    askRequests: () => followChanges(['requests']),
    read: ({ calls }) => calls[0]?.read(),
    arrive: ({ calls }) => calls.shift()?.arrive(),
    fail: ({ calls }) => calls.shift()?.fail(),
    editTreatments: () => serverData.setQueryData(KEYS.treatments('holder'), ['edited']),
    editProfile: () =>
      serverData.setQueryData(KEYS.membership, (known) => known && { ...known, edited: true }),
  };
  const steps = fc.array(fc.constantFrom(...Object.keys(actions), 'arrive'), {
    minLength: 10,
    maxLength: 30,
  });
  const property = fc.asyncProperty(steps, async (names) => {
    const world = startWorld();
    for (const name of [...names, 'askAll']) {
      actions[name](world);
      await jest.advanceTimersByTimeAsync(0);
    }
    await world.settle();

    const { family, recordOf } = world;
    const kept = (subject) => serverData.getQueriesData({ queryKey: [subject] }).map(([, data]) => data);
    expect(kept('membership')).toEqual([{ beneficiaries: family().map((id) => ({ id })) }]);
    expect(kept('requests').map(({ pages }) => pages[0].items)).toEqual([family().map(recordOf)]);
    expect(serverData.getQueryData(KEYS.requests.list(...family()))).toBeDefined();
    expect(new Set(kept('treatments').flat())).toEqual(new Set(family().map(recordOf)));
  });
  await fc.assert(property, { seed: 2027, numRuns: 150 });
});

test("a list's later pages never outlive a change", async () => {
  const { records, settle } = startWorld();
  const list = new InfiniteQueryObserver(serverData, familyRequestsQuery(EVERYONE.map((id) => ({ id }))));
  const stop = list.subscribe(() => {});
  const versions = () => list.getCurrentResult().data.map(({ version }) => version);
  await settle();
  await Promise.all([list.fetchNextPage(), settle()]);
  expect(versions()).toEqual([0, 0, 0, 0]);

  records.version = 1;
  followChanges(['requests']);
  await settle();
  expect(versions()).toEqual([1, 1]);
  await Promise.all([list.fetchNextPage(), settle()]);
  expect(versions()).toEqual([1, 1, 1, 1]);
  stop();
});
