import { addDays, dayOf } from '@dental/domain/input/dates';
import { coverageEndOf } from '@dental/domain/rules/benefits';
import { estimate } from '@dental/domain/rules/estimate';
import { filingBar, proceduresProblem, serviceDateProblem } from '@dental/domain/rules/filing';
import { canBecomeRefund } from '@dental/domain/rules/requestStatus';
import type { NewRequest } from '@dental/domain/wire/requests';
import type { Db } from '../../db/database';
import { reaisOrNull } from '../../db/members';
import { findFilingFacts, insertRequest, type FiledRequest } from '../../db/requests/filing';
import { lockRequest, toRequest } from '../../db/requests/read';
import { toUsage } from '../../db/usage';
import { EVERYONE } from '../../db/visibility';
import type { Config } from '../../platform/config';
import { found, invalid, Refusal } from '../../platform/refusal';
import type { Context } from '../context';
import { requireOwnUploads } from '../uploads';
import { announceRequests } from './announce';
import { keptEstimate } from './assessing';
import { FILING_BARS, idReused, priorAlreadyLinked } from './refusals';
import { contentOf, findFirstSent } from './resends';

export const protocolPrefix = ({ insurer }: Config, today: string) =>
  insurer.ansRegistration + today.replaceAll('-', '');

async function checkedFacts(db: Db, viewer: string, request: NewRequest, today: string) {
  const facts = found(await findFilingFacts(db, viewer, request));
  const bar = filingBar(facts.plan, facts.contract);
  if (bar) throw FILING_BARS[bar]();

  const serviceDate = request.serviceDate && serviceDateProblem(request.serviceDate, today);
  const reimbursable = facts.procedures.map(({ procedureCode }) => procedureCode);
  const procedures = proceduresProblem(request.procedureCodes, reimbursable);
  if (serviceDate || procedures) {
    const field = request.lines ? 'lines' : 'procedureCodes';
    throw invalid({ ...(serviceDate ? { serviceDate } : {}), ...(procedures && { [field]: procedures }) });
  }
  requireOwnUploads(request.attachmentUrls, facts.ownUrls);
  return facts;
}

/** The lock keeps an agent from paying the prior request while its refund is being linked. */
async function holdChosenPrior(tx: Db, refund: FiledRequest, priorId: string) {
  const prior = await lockRequest(tx, refund.filedBy, priorId);
  if (prior?.linkedRefundId) throw priorAlreadyLinked();
  if (prior?.memberId !== refund.memberId || !canBecomeRefund(prior))
    throw invalid({ priorRequestId: 'prior.unusable' });
  return priorId;
}

/** One that the member did not choose is no reason to refuse: if it was taken just now, the refund goes without. */
async function holdMatchingPrior(tx: Db, priorId: string) {
  const prior = await lockRequest(tx, EVERYONE, priorId);
  return prior?.linkedRefundId ? null : priorId;
}

async function fileNew(
  { db, config, now }: Context,
  request: NewRequest,
  content: ReturnType<typeof contentOf>,
) {
  const at = now().toISOString();
  const today = dayOf(at);
  const facts = await checkedFacts(db, content.filedBy, request, today);
  const { plan, member, procedures } = facts;
  const limits = { capBRL: reaisOrNull(plan.capCentavos), coverageStart: member.coverageStart };
  const claim = { amountBRL: request.amountBRL, date: content.serviceDate ?? today, ...content };
  const benefits = { coverageEnd: coverageEndOf(member), usage: toUsage(facts), ...limits };
  const estimated = estimate(claim, procedures, benefits);
  const filed: FiledRequest = {
    id: request.id,
    ...content,
    ...keptEstimate(estimated),
    terms: { planName: plan.name, procedures, ...limits },
    status: 'submitted',
    history: [{ status: 'submitted', at, note: null, actor: 'member', actorName: facts.filerName }],
    dueDate: addDays(today, config.requestDeadlineDays),
    createdAt: at,
  };
  const prefix = protocolPrefix(config, today);
  const priorId = estimated.priorRequestId;
  const inserted = priorId
    ? await db.transaction(async (tx) => {
        const held = filed.priorRequestId
          ? holdChosenPrior(tx, filed, priorId)
          : holdMatchingPrior(tx, priorId);
        return insertRequest(tx, { ...filed, priorRequestId: await held }, prefix);
      })
    : await insertRequest(db, filed, prefix);
  if (!inserted) throw idReused();
  return inserted;
}

/** A resend gets the first request, whatever today's rules would say of it, and also when both arrive at once. */
export async function fileRequest(context: Context, viewer: string, request: NewRequest) {
  const content = contentOf(viewer, request);
  try {
    const { row, readers } = await fileNew(context, request, content);
    announceRequests(context, readers);
    return { isNew: true, request: toRequest(row, viewer) };
  } catch (error) {
    const first = error instanceof Refusal && (await findFirstSent(context, viewer, request));
    if (!first) throw error;
    return { isNew: false, request: first };
  }
}
