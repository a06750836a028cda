export const TREATMENT_STATUSES = ['authorized', 'in_progress', 'completed', 'cancelled'] as const;
export type TreatmentStatus = (typeof TREATMENT_STATUSES)[number];

type WithStatus = { status: TreatmentStatus };
type Course<Procedure> = WithStatus & { procedures: Procedure[]; ownOutcomes?: number[] };

const hasEnded = ({ status }: WithStatus) => status === 'completed' || status === 'cancelled';

/**
 * The places of the procedures that ended by themselves, and not with their treatment. While the treatment has the
 * same status as one of them, only the earlier `ownOutcomes` tell it from the rest.
 */
export const ownOutcomesOf = ({ procedures, status, ownOutcomes = [] }: Course<WithStatus>) =>
  procedures.flatMap((procedure, place) =>
    hasEnded(procedure) && (procedure.status !== status || ownOutcomes.includes(place)) ? [place] : [],
  );

/** Procedures follow their treatment from one status to another, unless they had an outcome of their own. */
export function movedTo<Procedure extends WithStatus>(treatment: Course<Procedure>, status: TreatmentStatus) {
  const ownOutcomes = ownOutcomesOf(treatment);
  const procedures = treatment.procedures.map((procedure, place) =>
    ownOutcomes.includes(place) ? procedure : { ...procedure, status },
  );
  return { status, procedures, ownOutcomes };
}
