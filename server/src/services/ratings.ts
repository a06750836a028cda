import type { NewRating, ProviderDetail } from '@dental/domain/wire/network';
import type { Treatment } from '@dental/domain/wire/treatments';
import type { Context } from './context';
import type { Db } from '../db/database';
import { findProvider } from '../db/network/providers';
import { findRating, ratedAmong, recountRatings, saveRating } from '../db/ratings';
import { familyTreatedBy } from '../db/treatments';
import { found, refusal } from '../platform/refusal';

const notTreated = refusal(
  403,
  'no_completed_treatment',
  'Só o próprio paciente avalia um prestador, depois de concluir um tratamento com ele.',
  'Only the patient can rate a provider, after completing a treatment of their own there.',
);

/** A provider who has left the network is still shown here, as members' histories lead to them. */
export async function providerDetail({ db }: Context, viewer: string, id: string): Promise<ProviderDetail> {
  const [provider, patients, myRating = null] = await Promise.all([
    findProvider(db, id),
    familyTreatedBy(db, viewer, id),
    findRating(db, viewer, id),
  ]);
  return {
    ...found(provider),
    canRate: patients.some((patient) => patient.id === viewer),
    treatedDependent: patients.find((patient) => patient.id !== viewer)?.name ?? null,
    myRating,
  };
}

export async function rateProvider(context: Context, viewer: string, rating: NewRating) {
  if (!(await providerDetail(context, viewer, rating.providerId)).canRate) throw notTreated();
  return saveRating(context.db, viewer, rating, context.now().toISOString());
}

type Care = Pick<Treatment, 'memberId' | 'providerId' | 'status'>;

const completedWith = (care?: Care) => (care?.status === 'completed' ? care.providerId : undefined);

/** Keeps the means true to treatments that `tx` has just saved. */
export async function recountAfter(tx: Db, saved: { before?: Care; after: Care }[]) {
  const moved = saved.filter(({ before, after }) => completedWith(before) !== completedWith(after));
  // Also where there is no rating yet, since the patient can still give one until `tx` ends.
  const undone = moved.flatMap(({ before }) => completedWith(before) ?? []);
  const completed = moved.map(({ after }) => after).filter(completedWith);
  await recountRatings(tx, [...undone, ...(await ratedAmong(tx, completed))]);
}
