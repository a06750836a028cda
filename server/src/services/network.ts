import { localized } from '@dental/domain/text/language';
import type { NewRating, ProviderDetail, ProviderQuery } from '@dental/domain/wire/network';
import type { Context } from './context';
import { findProvider } from '../db/network/providers';
import { searchProviders, statesOfCity } from '../db/network/search';
import { findRating, saveRating } from '../db/ratings';
import { hasCompletedTreatment } from '../db/treatments';
import { found, invalid, refusal } from '../platform/refusal';

const WHICH_STATE = localized(
  'Há cidades com este nome em mais de um estado. Informe o estado.',
  'More than one state has a city of this name. Give the state.',
);

const notTreated = refusal(
  403,
  'no_completed_treatment',
  'Você pode avaliar depois de concluir um tratamento com este prestador.',
  'You can rate a provider after completing a treatment with them.',
);

export async function searchNetwork({ db }: Context, query: ProviderQuery) {
  if (!query.city || query.uf) return searchProviders(db, query);
  const { first, last } = await statesOfCity(db, query.city);
  if (first !== last) throw invalid({ uf: WHICH_STATE });
  return searchProviders(db, query);
}

/** A provider who has left the network is still shown here, as members' histories lead to them. */
export async function providerDetail({ db }: Context, viewer: string, id: string): Promise<ProviderDetail> {
  const [provider, canRate, myRating = null] = await Promise.all([
    findProvider(db, id),
    hasCompletedTreatment(db, viewer, id),
    findRating(db, viewer, id),
  ]);
  return { ...found(provider), canRate, myRating };
}

export async function rateProvider(context: Context, viewer: string, rating: NewRating) {
  if (!(await providerDetail(context, viewer, rating.providerId)).canRate) throw notTreated();
  return saveRating(context.db, viewer, rating, context.now().toISOString());
}
