import { localized } from '@dental/domain/text/language';
import { fold, hasWordStarting } from '@dental/domain/text/search';
import type { ProviderPage, ProviderQuery } from '@dental/domain/wire/network';
import type { Context } from './context';
import type { Db } from '../db/database';
import { listCities, listSpecialties } from '../db/network/providers';
import { searchProviders, statesOfCity } from '../db/network/search';
import { wholePage } from '../db/paging';
import { invalid } from '../platform/refusal';

const WHICH_STATE = localized(
  'Há cidades com este nome em mais de um estado. Informe o estado.',
  'More than one state has a city of this name. Give the state.',
);

const LIST_FRESH_MS = 60_000;
const MOST_SUGGESTIONS = 5;

/** For a list that takes a scan of every provider, and changes only with an import. */
function keptBriefly<List>(read: (db: Db) => Promise<List>) {
  const readings = new WeakMap<Db, { list: List; readAt: number }>();
  return async (db: Db) => {
    const last = readings.get(db);
    if (last && Date.now() - last.readAt < LIST_FRESH_MS) return last.list;
    const list = await read(db);
    readings.set(db, { list, readAt: Date.now() });
    return list;
  };
}

const specialtiesOf = keptBriefly(listSpecialties);
const citiesOf = keptBriefly(listCities);

export const specialtiesPage = async ({ db }: Context) => wholePage(await specialtiesOf(db));

/** A full stop only shortens a word, as in `S. Paulo` and `Dra.Débora`. */
const wordsOf = (typed: string): string[] => fold(typed).match(/[^ .,]+/g) ?? [typed];

const TITLE = /^(?:dra?|doutora?|prof(?:essor)?a?|sra?|dentista)?(?:[ªº°]|\(a\))?$/;

/** A name may be stored with another title, or with none. A title alone may be the start of a name. */
const withoutTitles = (name: string) =>
  wordsOf(name)
    .filter((word) => !TITLE.test(word))
    .join(' ') || name;

/** Undefined when the network has a city of that very name. */
async function suggestCities(db: Db, typed: string, state: string | undefined) {
  const cities = (await citiesOf(db)).filter(({ uf }) => !state || uf === state);
  const [whole, starts] = [fold(typed), wordsOf(typed)];
  if (cities.some(({ folded }) => folded === whole)) return undefined;
  return cities
    .filter(({ folded }) => starts.every((start) => hasWordStarting(folded, start)))
    .slice(0, MOST_SUGGESTIONS)
    .map(({ city, uf }) => ({ city, uf }));
}

export async function searchNetwork({ db }: Context, asked: ProviderQuery): Promise<ProviderPage> {
  const query = { ...asked, q: asked.q && withoutTitles(asked.q) };
  if (!query.city) return searchProviders(db, query);
  if (!query.uf) {
    const { first, last } = await statesOfCity(db, query.city);
    if (first !== last) throw invalid({ uf: WHICH_STATE });
  }
  const page = await searchProviders(db, query);
  const cities = !page.items.length && (await suggestCities(db, query.city, query.uf));
  if (!cities) return page;
  const [meant, another] = cities;
  if (!meant || another) return { ...page, cities };
  return { ...(await searchProviders(db, { ...query, city: meant.city })), cities };
}
