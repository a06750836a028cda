import { formatDate, formatInstant } from '@dental/domain/input/dates';
import { formatCardNumber, formatPhone, formatTaxId } from '@dental/domain/input/display';
import { formatReais } from '@dental/domain/input/money';
import { displayName, DISQUE_ANS_PHONE } from '@dental/domain/rules/card';
import { whoActsNext } from '@dental/domain/rules/requestStatus';
import { countEach } from '@dental/domain/text/countEach';
import type { Language } from '@dental/domain/text/language';
import {
  REANALYSIS_NOTICE,
  REQUEST_STATUS_NAMES,
  REQUEST_STATUS_TONES,
  REQUEST_TYPE_NAMES,
} from '@dental/domain/text/requests';
import type { Context } from '../context';
import { listCoverage } from '../../db/coverage';
import { findMemberFile } from '../../db/members';
import { findRequest, toRequest } from '../../db/requests/read';
import { found } from '../../platform/refusal';
import { PRINTOUT_WORDS } from './printoutText';
import { renderPdf, type Section } from '../../platform/files/documents';
import { proceduresOf } from './review';

const joined = (parts: (string | null | false)[], separator = ' · ') => parts.filter(Boolean).join(separator);

/** A request and its decision in writing. It is made to be handed on, so it holds no payout data. */
export async function printRequest(
  { db, config: { insurer }, now }: Context,
  viewer: string,
  id: string,
  language: Language,
) {
  const row = found(await findRequest(db, viewer, id));
  const { member, plan } = found(await findMemberFile(db, viewer, row.memberId));
  const procedures = countEach(proceduresOf(row, await listCoverage(db, plan.id)), ({ code }) => code).map(
    ({ item: { code, name }, count }) => joined([code, count > 1 ? `${count} × ${name}` : name]),
  );
  const request = toRequest(row, viewer);
  const words = PRINTOUT_WORDS[language];
  const statusNames = REQUEST_STATUS_NAMES[language];
  const mayAppeal = request.status === 'denied' || (request.approvedBRL ?? Infinity) < request.amountBRL;

  const decision: Section['rows'] = [
    [words.dueDate, whoActsNext(request) !== null && formatDate(request.dueDate)],
    [words.asked, formatReais(request.amountBRL)],
    [words.approved, request.approvedBRL !== null && formatReais(request.approvedBRL)],
    [words.reason, request.reason],
    [words.missing, request.pendingDocuments.map((name) => `• ${name}`).join('\n')],
    [words.reanalysis, mayAppeal && REANALYSIS_NOTICE[language]],
    [words.ombudsman, mayAppeal && joined([formatPhone(insurer.ombudsmanPhone), insurer.ombudsmanEmail])],
  ];
  const details: Section['rows'] = [
    [words.beneficiary, displayName(member)],
    [words.card, formatCardNumber(member.cardNumber)],
    [words.plan, plan.name],
    [words.dentist, request.providerName],
    ['CRO', request.providerCro],
    [words.taxId, request.providerTaxId && formatTaxId(request.providerTaxId)],
    [words.serviceDate, request.serviceDate && formatDate(request.serviceDate)],
    [words.procedures, procedures.join('\n')],
    [words.teeth, request.teeth.join(', ')],
    [words.attachments, String(request.attachmentUrls.length)],
  ];
  const history: Section['rows'] = request.history.map(({ at, status, note }) => [
    formatInstant(at),
    joined([statusNames[status], note], '\n'),
  ]);

  const protocol = `${words.protocol} ${request.protocol}`;
  const bytes = await renderPdf(viewer, {
    language,
    eyebrow: joined([insurer.name, `ANS ${insurer.ansRegistration}`, insurer.isDemo && words.demo]),
    title: REQUEST_TYPE_NAMES[language][request.type],
    subtitle: protocol,
    status: { name: statusNames[request.status], tone: REQUEST_STATUS_TONES[request.status] },
    sections: [
      { heading: words.decision, rows: decision },
      { heading: words.request, rows: details },
      { heading: words.history, rows: history },
    ],
    footer: `${protocol} · ${words.issued} ${formatInstant(now())}
      ${words.service} ${formatPhone(insurer.servicePhone)} · Disque ANS ${formatPhone(DISQUE_ANS_PHONE)}`,
  });
  return { name: `${request.protocol}.pdf`, bytes };
}
