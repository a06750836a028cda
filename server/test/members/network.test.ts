import { distanceKm } from '@dental/domain/rules/distance';
import { fold } from '@dental/domain/text/search';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { providers } from '../../src/db/schema/network';
import { startDemo } from './demoServer';

const { context, holder } = await startDemo();

// A crowd in one building, so that ties cross pages and both plans of a search by name run.
const building = { type: 'clinic', name: 'Edifício', specialties: [], lat: -23.55, lng: -46.63 };
await context.db
  .insert(providers)
  .values(Array.from({ length: 520 }, (_, room) => ({ ...building, id: `room-${room}` })));
const everyProvider = await context.db.select().from(providers);

async function searchAllPages(query) {
  const found = [];
  let cursor = '';
  do {
    const { body } = await holder.call(`GET /providers?${new URLSearchParams({ ...query, cursor })}`);
    found.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return found;
}

test('search across pages equals a brute-force haversine', async () => {
  const degrees = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
  const origins = fc.record({ lat: degrees(-24, -23), lng: degrees(-47, -46) });
  const property = fc.asyncProperty(origins, async (origin) => {
    const expected = everyProvider
      .filter((provider) => provider.active && distanceKm(origin, provider) <= 50)
      .sort((a, b) => distanceKm(origin, a) - distanceKm(origin, b));
    const found = await searchAllPages(origin);
    const distances = (list) => list.map((provider) => distanceKm(origin, provider));
    expect(distances(found)).toEqual(distances(expected));
    for (const list of [found, await searchAllPages({ ...origin, sort: 'name' })]) {
      expect(list.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 15 });
});

test('case and accents never matter, a wildcard is text, and a CEP takes its longest prefix', async () => {
  const inCity = everyProvider.filter(({ active, city }) => active && city === 'São Paulo');
  expect(await searchAllPages({ city: 'SAO  paulo' })).toHaveLength(inCity.length);
  expect(await searchAllPages({ q: '%' })).toEqual([]);
  expect((await searchAllPages({ cep: '04022-020' })).map(({ cep }) => cep)).toEqual(['04022000']);
});

test.each(["Olho-d'Água", 'olho d’agua', 'OLHO D´ÁGUA', 'Olho–dAgua'])(
  "%s is one city, to the database and to the phone's own searches",
  async (city) => {
    const clinic = { id: 'olho', type: 'clinic', name: 'Clínica', specialties: [], city: "Olho-d'Água" };
    await context.db.insert(providers).values(clinic).onConflictDoNothing();
    expect(await searchAllPages({ city })).toMatchObject([{ id: 'olho' }]);
    expect(fold(city)).toBe('olho dagua');
  },
);

test('concurrent edits leave one rating, and the mean of it', async () => {
  const rate = (stars, providerId = 'provider-1') => holder.call('POST /ratings', { providerId, stars });
  await Promise.all([1, 2, 3, 4, 5].map((stars) => rate(stars)));
  const { ratingAvg, ratingCount, myRating } = (await holder.call('GET /providers/provider-1')).body;
  expect([ratingAvg, ratingCount]).toEqual([myRating.stars, 1]);
  expect((await rate(5, 'provider-2')).status).toBe(403);
});

test('a profile takes contact data as typed, and nothing else', async () => {
  const change = (body) => holder.call('PATCH /members/marina', body);
  expect((await change({ mobile: '+55 11 99374-0395' })).body.mobile).toBe('11993740395');
  for (const body of [{ cep: '0402202' }, { cpf: '00000010669' }, { role: 'dependent' }]) {
    expect(Object.keys((await change(body)).body.fields)).toEqual(Object.keys(body));
  }
});
