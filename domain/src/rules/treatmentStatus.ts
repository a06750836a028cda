export const TREATMENT_STATUSES = ['authorized', 'in_progress', 'completed', 'cancelled'] as const;
export type TreatmentStatus = (typeof TREATMENT_STATUSES)[number];
