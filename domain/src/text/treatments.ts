import type { Tone } from '../look/palette';
import type { TreatmentStatus } from '../rules/treatmentStatus';
import { localized } from './language';

export const TREATMENT_STATUS_NAMES = localized<Record<TreatmentStatus, string>>(
  { authorized: 'Autorizado', in_progress: 'Em andamento', completed: 'Concluído', cancelled: 'Cancelado' },
  { authorized: 'Authorized', in_progress: 'In progress', completed: 'Completed', cancelled: 'Cancelled' },
);

export const TREATMENT_STATUS_TONES: Record<TreatmentStatus, Tone | 'neutral'> = {
  authorized: 'brand',
  in_progress: 'accent',
  completed: 'success',
  cancelled: 'neutral',
};
