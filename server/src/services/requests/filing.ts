import { createHash } from 'node:crypto';
import { addDays, dayOf } from '@dental/domain/input/dates';
import { toCentavos } from '@dental/domain/input/money';
import { filingBar, proceduresProblem, serviceDateProblem } from '@dental/domain/rules/filing';
import { canBecomeRefund } from '@dental/domain/rules/requestStatus';
import type { NewRequest } from '@dental/domain/wire/requests';
import type { Context } from '../context';
import type { Db } from '../../db/database';
import { findFilingTerms, insertRequest, type FiledRequest } from '../../db/requests/filing';
import { findRequest, lockRequest, toRequest } from '../../db/requests/read';
import { EVERYONE } from '../../db/visibility';
import { found, invalid, Refusal } from '../../platform/refusal';
import { FILING_BARS, idReused, priorAlreadyLinked } from './refusals';
import { requireOwnUploads } from '../uploads';
import { announceRequests } from './announce';

/** Stored, so it must never change: the order is fixed here, and an absent field hashes as null. */
function contentOf(viewer: string, request: NewRequest) {
  const content = {
    memberId: request.memberId,
    filedBy: viewer,
    type: request.type,
    providerName: request.providerName,
    providerCro: request.providerCro,
    providerTaxId: request.providerTaxId ?? null,
    procedureCodes: request.procedureCodes,
    teeth: request.teeth ?? [],
    serviceDate: request.serviceDate ?? null,
    amountCentavos: toCentavos(request.amountBRL),
    bank: request.bank ?? null,
    pixKey: request.pixKey ?? null,
    pixKeyType: request.pixKeyType ?? null,
    attachmentUrls: request.attachmentUrls,
    priorRequestId: request.priorRequestId ?? null,
  };
  return {
    ...content,
    fingerprint: createHash('sha256').update(JSON.stringify(content)).digest('base64url'),
  };
}

/** Gives the filer's name, for the history. */
async function checkRules(db: Db, viewer: string, request: NewRequest, today: string) {
  const terms = found(await findFilingTerms(db, viewer, request));
  const bar = filingBar(terms.plan, terms.contract);
  if (bar) throw FILING_BARS[bar]();

  const serviceDate = request.serviceDate && serviceDateProblem(request.serviceDate, today);
  const procedureCodes = proceduresProblem(request.procedureCodes, terms.reimbursableCodes);
  if (serviceDate || procedureCodes) {
    throw invalid({ ...(serviceDate ? { serviceDate } : {}), ...(procedureCodes && { procedureCodes }) });
  }
  requireOwnUploads(request.attachmentUrls, terms.ownUrls);
  return terms.filerName;
}

/** The lock keeps an agent from paying the prior request while its refund is being linked. */
async function holdPrior(tx: Db, refund: FiledRequest, priorId: string) {
  const prior = await lockRequest(tx, refund.filedBy, priorId);
  if (prior?.linkedRefundId) throw priorAlreadyLinked();
  if (prior?.memberId !== refund.memberId || !canBecomeRefund(prior))
    throw invalid({ priorRequestId: 'prior.unusable' });
}

async function fileNew(
  { db, config, now }: Context,
  request: NewRequest,
  content: ReturnType<typeof contentOf>,
) {
  const at = now().toISOString();
  const today = dayOf(at);
  const actorName = await checkRules(db, content.filedBy, request, today);
  const filed: FiledRequest = {
    ...content,
    id: request.id,
    status: 'submitted',
    history: [{ status: 'submitted', at, note: null, actor: 'member', actorName }],
    dueDate: addDays(today, config.requestDeadlineDays),
    createdAt: at,
  };
  const protocolPrefix = config.insurer.ansRegistration + today.replaceAll('-', '');
  const { priorRequestId } = filed;
  const inserted = priorRequestId
    ? await db.transaction(async (tx) => {
        await holdPrior(tx, filed, priorRequestId);
        return insertRequest(tx, filed, protocolPrefix);
      })
    : await insertRequest(db, filed, protocolPrefix);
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
    const first = error instanceof Refusal && (await findRequest(context.db, EVERYONE, request.id));
    if (!first) throw error;
    if (first.fingerprint !== content.fingerprint) throw idReused();
    // The filer may have lost sight of a dependent since.
    return {
      isNew: false,
      request: toRequest(found(await findRequest(context.db, viewer, first.id)), viewer),
    };
  }
}

/** Content that cannot even be read is not what was filed under this id. */
export async function refuseIfFiled({ db }: Context, id: string) {
  if (await findRequest(db, EVERYONE, id)) throw idReused();
}
