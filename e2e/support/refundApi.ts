import { randomInt, randomUUID } from 'node:crypto';
import type { Page } from '@dental/domain/wire/common';
import type { Coverage } from '@dental/domain/wire/coverage';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import type { Membership } from '@dental/domain/wire/session';
import type { Decision } from '@dental/domain/wire/staffRequests';
import type { ApiClient } from './api';
import { receiptPhoto } from './files';
import { LOGINS } from './logins';
import { daysFromToday } from './refundForm';

// Requests as the API makes and moves them, for what a browser test starts from or checks.

export const familyOf = (api: ApiClient, cpf = LOGINS.holder): Promise<Membership> =>
  api.post('/session/match', { cpf });

/** One filling a tooth, each worth R$ 180, by a dentist of their own, so that no other request is the same care. */
export const fillings = (...teeth: number[]) => ({
  procedureCodes: teeth.map(() => '85100196'),
  teeth,
  providerCro: `CRO-RJ ${randomInt(1000, 1_000_000)}`,
});

/** The holder files a small refund. `changes` replace its fields. */
export async function fileRequest(
  holder: ApiClient,
  providerName: string,
  changes: object = {},
  cpf?: string,
) {
  const { member } = await familyOf(holder, cpf);
  const coverage: Page<Coverage> = await holder.get(`/members/${member.id}/coverage`);
  const { url } = await holder.upload(await receiptPhoto('receipt.jpg'));
  const request: ReimbursementRequest = await holder.post('/requests', {
    id: randomUUID(),
    memberId: member.id,
    type: 'refund',
    providerName,
    providerCro: 'CRO-RJ 777',
    procedureCodes: [coverage.items.find((item) => item.reimbursable)?.procedureCode],
    serviceDate: daysFromToday(-5),
    amountBRL: 40,
    bank: { code: '001', branch: '0123', account: '004455-X' },
    attachmentUrls: [url],
    ...changes,
  });
  return request;
}

/** The agent takes a request through review, if it is not there yet, to a decision. */
export async function decide(
  agent: ApiClient,
  request: ReimbursementRequest,
  decision: Omit<Decision, 'version'>,
) {
  const move = ({ id, version }: ReimbursementRequest, change: object): Promise<ReimbursementRequest> =>
    agent.post(`/staff/requests/${id}/status`, { version, ...change });
  const isWaiting = request.status === 'submitted' && decision.status !== 'in_review';
  return move(isWaiting ? await move(request, { status: 'in_review' }) : request, decision);
}

/** The requests of the holder's family that name a dentist. */
export async function requestsFor(holder: ApiClient, providerName: string) {
  const { beneficiaries } = await familyOf(holder);
  const pages: Page<ReimbursementRequest>[] = await Promise.all(
    beneficiaries.map(({ id }) => holder.get(`/members/${id}/requests`)),
  );
  return pages.flatMap(({ items }) => items).filter((request) => request.providerName === providerName);
}
