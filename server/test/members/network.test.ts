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
// Many share a CEP, so that ties cross pages on both sides of a search.
const inParana = Array.from({ length: 170 }, (_, n) => ({
  id: `pr-${n}`,
  cep: String(80_000_000 + (n % 5) * 10_000),
  uf: n % 2 ? 'PR' : null,
}));
const unplaced = [
  ...inParana,
  { id: 'paulista-1', name: 'Paulista', cep: '01310900', city: 'São Paulo', uf: 'SP' },
  { id: 'paulista-2', name: 'Paulista', cep: '01311000', city: 'São Paulo', uf: 'SP' },
  { id: 'luziania', cep: '72800000' },
  { id: 'sobradinho', cep: '73010000', uf: 'DF' },
  { id: 'mistyped', cep: '29010000', uf: 'RJ' },
  { id: 'ruth', name: 'Dra. Ruth Prado', city: 'Rio Branco', uf: 'AC' },
  { id: 'sorriso', name: 'Doutor Sorriso', city: 'Rio Branco do Sul', uf: 'PR' },
];
await context.db
  .insert(providers)
  .values(unplaced.map((own) => ({ ...building, lat: null, lng: null, ...own })));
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

test('case and accents never matter, and a wildcard is text', async () => {
  const inCity = everyProvider.filter(({ active, city }) => active && city === 'São Paulo');
  expect(await searchAllPages({ city: 'SAO  paulo' })).toHaveLength(inCity.length);
  expect(await searchAllPages({ q: '%' })).toEqual([]);
});

const cepsNear = async (cep, more?) =>
  (await searchAllPages({ cep, ...more })).map((provider) => provider.cep);

test('a CEP lists the closest first, then their neighbours, and its own city before the next', async () => {
  const found = await searchAllPages({ cep: '04022-020' });
  expect(found.slice(0, 6).map(({ cep }) => cep.slice(0, 5))).toEqual([
    '04022',
    '04024',
    '04020',
    '04026',
    '04028',
    '04018',
  ]);
  expect(found.map(({ city }) => city)).toEqual([
    ...Array(129).fill('São Paulo'),
    ...Array(29).fill('Campinas'),
  ]);
  expect((await cepsNear('01310-000')).slice(0, 3)).toEqual(['01310900', '01311000', '04000000']);
  expect(await cepsNear('04022-020', { q: 'paulista' })).toEqual(['01311000', '01310900']);
});

test('a CEP never lists another state', async () => {
  for (const sort of ['', 'name']) expect(await cepsNear('29010-000', { sort })).toEqual([]);
  expect(await cepsNear('00100-000')).toEqual([]);
  expect(await cepsNear('72799-000')).toEqual(['73010000']);
});

test.each(['80000000', '80020000', '80020500', '87999999'])(
  'pages from the CEP %s skip and repeat nobody',
  async (cep) => {
    const shared = (other) => [...`${cep}.`].findIndex((digit, place) => digit !== other[place]);
    const remoteness = (provider) => (8 - shared(provider.cep)) * 1e8 + Math.abs(provider.cep - Number(cep));
    const found = await searchAllPages({ cep });
    expect(found.map(({ id }) => id).sort()).toEqual(inParana.map(({ id }) => id).sort());
    expect(found.map(remoteness)).toEqual(inParana.map(remoteness).sort((a, b) => a - b));
  },
);

test.each([
  ['Dra. Débora Falcão', 'Débora Falcão'],
  ['dra.debora falcao', 'Débora Falcão'],
  ['Dr.ª Débora F.', 'Débora Falcão'],
  ['Drª Falcão, Débora', 'Débora Falcão'],
  ['Dr Caio', 'Caio'],
  ['DOUTOR Caio', 'Caio'],
  ['Dr(a). Caio', 'Caio'],
  ['Doutora Ruth', 'Dra. Ruth Prado'],
  ['Doutor', 'Doutor Sorriso'],
])('%s finds %s', async (q, name) => {
  const expected = everyProvider.filter((provider) => provider.active && provider.name.includes(name));
  expect(expected).not.toEqual([]);
  expect((await searchAllPages({ q })).map(({ id }) => id).sort()).toEqual(
    expected.map(({ id }) => id).sort(),
  );
});

test.each([
  [{ city: 'Campi' }, ['Campinas'], ['Campinas']],
  [{ city: 'S. Paulo' }, ['São Paulo'], ['São Paulo']],
  [{ city: 'Rio' }, ['Rio de Janeiro', 'Rio Branco', 'Rio Branco do Sul'], []],
  [{ city: 'Rio', uf: 'RJ' }, ['Rio de Janeiro'], ['Rio de Janeiro']],
  [{ city: 'Rio Branco' }, undefined, ['Rio Branco']],
  [{ city: 'Rio Branco', q: 'Sorriso' }, undefined, []],
  [{ city: 'ampinas' }, [], []],
])('%j suggests %j and lists %j', async (query, suggested, listed) => {
  const { items, cities } = (await holder.call(`GET /providers?${new URLSearchParams(query)}`)).body;
  expect(cities?.map(({ city }) => city)).toEqual(suggested);
  expect([...new Set(items.map(({ city }) => city))]).toEqual(listed);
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
