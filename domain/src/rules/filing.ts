import { daysBetween, type PlainDate } from '../input/dates';
import type { ProblemKey } from '../text/problems';
import { MAX_SERVICE_AGE_DAYS } from './limits';

// The filing rules that need the day or the plan. The rest are in `wire/requests`.

export type FilingBar = 'not_covered' | 'contract_inactive';

/** Why a member cannot file a new request, or null when they can. */
export function filingBar(
  plan: { reimbursementCovered: boolean },
  contract: { status: string },
): FilingBar | null {
  if (!plan.reimbursementCovered) return 'not_covered';
  return contract.status === 'active' ? null : 'contract_inactive';
}

export function serviceDateProblem(serviceDate: PlainDate, today: PlainDate): ProblemKey | null {
  const age = daysBetween(serviceDate, today);
  if (age < 0) return 'serviceDate.future';
  return age > MAX_SERVICE_AGE_DAYS ? 'serviceDate.tooOld' : null;
}

export const proceduresProblem = (codes: string[], reimbursableCodes: string[]): ProblemKey | null =>
  codes.every((code) => reimbursableCodes.includes(code)) ? null : 'procedures.notReimbursable';
