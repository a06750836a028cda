import type { KnownPayouts } from '@dental/domain/wire/payout';
import { read } from './client';

export const getKnownPayouts = () => read<KnownPayouts>('/payouts');
