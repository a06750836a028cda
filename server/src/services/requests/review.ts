import { dayOf } from '@dental/domain/input/dates';
import { toReais } from '@dental/domain/input/money';
import { foreseenBy } from '@dental/domain/rules/sameCare';
import type { Flag, RequestBrief, Review } from '@dental/domain/wire/staffRequests';
import { recordLook } from '../../db/audit';
import type { Db } from '../../db/database';
import { findMemberFile, reaisOrNull } from '../../db/members';
import { findPaymentFacts } from '../../db/requests/payments';
import { findHandling } from '../../db/requests/queue';
import { findRequest, type RequestRow } from '../../db/requests/read';
import * as related from '../../db/requests/related';
import { EVERYONE } from '../../db/visibility';
import type { Staff } from '../../platform/callers';
import { found } from '../../platform/refusal';
import type { Context } from '../context';
import { lastMailOf } from '../mail';
import { checkReceipts } from '../receipts/forAgent';
import { assess, type Assessment } from './assessing';
import { onlookerOf } from './queue';

const flagged = (kind: Flag['kind'], others: RequestBrief[]) =>
  others.map((other): Flag => ({ kind, requestId: other.id, protocol: other.protocol, other }));

async function cautionsFor(db: Db, row: RequestRow) {
  const { marks, batchNumber } = await findPaymentFacts(db, row.id);
  const flags = [
    ...flagged('same_file', await related.withSameFile(db, row)),
    ...flagged('same_invoice', await related.withSameInvoice(db, row)),
    ...flagged('same_service', await related.withSameService(db, row)),
    ...flagged('payout_changed', await related.withOtherPayout(db, row)),
    ...marks.map((kind) => ({ kind, requestId: row.id, protocol: row.protocol })),
  ];
  return { flags, batchNumber };
}

/** A later instalment is bound by the prior request that only the first is linked to. */
const bindingPriorId = ({ estimate, usage, claim }: Assessment) =>
  estimate.priorRequestId ?? usage.find((use) => foreseenBy(use, claim).some(Boolean))?.prior?.id ?? null;

export async function reviewRequest(context: Context, staff: Staff, id: string): Promise<Review> {
  const { db, config, now } = context;
  const row = found(await findRequest(db, EVERYONE, id));
  // First, as the estimate and the flags draw on what is read.
  const receipt = await checkReceipts(context, row);
  const [assessment, cautions, handling, filer, sameTeeth, sameReceipt] = await Promise.all([
    assess(db, row, dayOf(now())),
    cautionsFor(db, row),
    findHandling(db, onlookerOf(context, staff), id),
    findMemberFile(db, EVERYONE, row.filedBy),
    related.withSameTeeth(db, row),
    related.withSameReceipt(db, row),
    recordLook(db, staff, now(), { action: 'request.view', memberId: row.memberId, target: row.protocol }),
  ]);
  return {
    ...assessment,
    ...cautions,
    ...handling,
    plan: { ...assessment.plan, name: row.terms.planName, reimbursementCapBRL: row.terms.capBRL },
    filer: found(filer).member,
    procedures: assessment.estimate.lines.map(({ procedureCode, name, referenceCentavos }) => ({
      code: procedureCode,
      name,
      referenceValueBRL: reaisOrNull(referenceCentavos),
    })),
    prior: await related.findBrief(db, bindingPriorId(assessment)),
    contested: await related.findBrief(db, row.reanalysisOf),
    sameTeeth,
    sameReceipt,
    receipt,
    mail: await lastMailOf(context, id),
    newAttachmentUrls: row.history.findLast(({ roundUrls }) => roundUrls)?.roundUrls ?? [],
    staffNotes: row.staffNotes,
    agentLimitBRL: toReais(config.agentLimitCentavos),
  };
}
