export const TREATMENT_STATUSES = ['authorized', 'in_progress', 'completed', 'cancelled'] as const;
export type TreatmentStatus = (typeof TREATMENT_STATUSES)[number];

/** Procedures follow their treatment from one status to another, unless they had an outcome of their own. */
export const movedWithTreatment = <Procedure extends { status: TreatmentStatus }>(
  { procedures, status: from }: { procedures: Procedure[]; status: TreatmentStatus },
  to: TreatmentStatus,
) =>
  procedures.map((procedure) =>
    procedure.status === from || !['completed', 'cancelled'].includes(procedure.status)
      ? { ...procedure, status: to }
      : procedure,
  );
