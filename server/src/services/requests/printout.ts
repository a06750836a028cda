import { formatDate, formatInstant } from '@dental/domain/input/dates';
import { formatCardNumber, formatPhone, formatTaxId } from '@dental/domain/input/display';
import { formatReais } from '@dental/domain/input/money';
import { displayName } from '@dental/domain/rules/card';
import { withheldCentavos } from '@dental/domain/rules/requestActions';
import { DECIDED_STATUSES, standingOf, whoActsNext } from '@dental/domain/rules/requestStatus';
import { toldHistory } from '@dental/domain/text/history';
import type { Language } from '@dental/domain/text/language';
import {
  ESTIMATE_WORDS,
  REANALYSIS_NOTICE,
  REQUEST_STATUS_NAMES,
  REQUEST_STATUS_TONES,
  requestKindName,
} from '@dental/domain/text/requests';
import type { RequestLine } from '@dental/domain/wire/requests';
import type { Context } from '../context';
import { findMemberFile } from '../../db/members';
import { findRequest, toRequest } from '../../db/requests/read';
import { EVERYONE } from '../../db/visibility';
import { found } from '../../platform/refusal';
import { letterheadOf } from './letterhead';
import { PRINTOUT_WORDS } from './printoutText';
import { renderPdf, type Section } from '../../platform/files/documents';

const joined = (parts: (string | null | false | undefined)[], separator = ' · ') =>
  parts.filter(Boolean).join(separator);

function lineRow(line: RequestLine, language: Language): Section['rows'][number] {
  const { procedureCode, name, tooth, estimatedBRL, approvedBRL, cause, reason } = line;
  const words = PRINTOUT_WORDS[language];
  const amounts = joined([
    estimatedBRL !== null && `${words.estimated}: ${formatReais(estimatedBRL)}`,
    approvedBRL !== null && `${words.approved}: ${formatReais(approvedBRL)}`,
  ]);
  const why = reason ?? (cause && cause !== 'amount' && ESTIMATE_WORDS[language].limitedBy[cause]);
  return [
    joined([procedureCode, tooth !== null && `${words.tooth} ${tooth}`]),
    joined([name, amounts, why], '\n'),
  ];
}

/** A request and its decision in writing. It is made to be handed on, so it holds no payout data. */
export async function printRequest(context: Context, viewer: string, id: string, language: Language) {
  const { db } = context;
  const { insurer } = context.config;
  const row = found(await findRequest(db, viewer, id));
  const { member } = found(await findMemberFile(db, EVERYONE, row.memberId));
  const contested = row.reanalysisOf && (await findRequest(db, viewer, row.reanalysisOf));
  const request = toRequest(row, viewer);
  const words = PRINTOUT_WORDS[language];
  const statusNames = REQUEST_STATUS_NAMES[language];
  const standing = standingOf(request);
  const mayAppeal = DECIDED_STATUSES.includes(request.status) && withheldCentavos(request) > 0;
  const reanalyses = request.reanalyses.map(({ protocol, status, approvedBRL }) =>
    joined([protocol, statusNames[status], approvedBRL !== null && formatReais(approvedBRL)]),
  );

  const decision: Section['rows'] = [
    [words.dueDate, whoActsNext(request) !== null && formatDate(request.dueDate)],
    [words.asked, formatReais(request.amountBRL)],
    [words.estimated, request.estimatedBRL !== null && formatReais(request.estimatedBRL)],
    [words.approved, request.approvedBRL !== null && formatReais(request.approvedBRL)],
    [words.reason, request.reason],
    [words.missing, request.pendingDocuments.map((name) => `• ${name}`).join('\n')],
    [words.reanalyses, reanalyses.join('\n')],
    [words.reanalysis, mayAppeal && REANALYSIS_NOTICE[language]],
    [words.ombudsman, mayAppeal && joined([formatPhone(insurer.ombudsmanPhone), insurer.ombudsmanEmail])],
  ];
  const details: Section['rows'] = [
    [words.contested, contested ? contested.protocol : null],
    [words.beneficiary, displayName(member)],
    [words.card, formatCardNumber(member.cardNumber)],
    [words.plan, row.terms.planName],
    [words.dentist, request.providerName],
    ['CRO', request.providerCro],
    [words.taxId, request.providerTaxId && formatTaxId(request.providerTaxId)],
    [words.serviceDate, request.serviceDate && formatDate(request.serviceDate)],
    [words.teeth, request.teeth.join(', ')],
    [words.attachments, String(request.attachmentUrls.length)],
  ];
  const history: Section['rows'] = toldHistory(request, language).map(
    ({ at, title, change, statement, note }) => [
      formatInstant(at),
      joined([title, change, statement && `“${statement}”`, note], '\n'),
    ],
  );

  const protocol = `${words.protocol} ${request.protocol}`;
  const bytes = await renderPdf(viewer, {
    ...letterheadOf(context, protocol, language),
    title: requestKindName(request, language),
    subtitle: protocol,
    status: { name: statusNames[standing], tone: REQUEST_STATUS_TONES[standing] },
    sections: [
      { heading: words.decision, rows: decision },
      { heading: words.procedures, rows: request.lines.map((line) => lineRow(line, language)) },
      { heading: words.request, rows: details },
      { heading: words.history, rows: history },
    ],
  });
  return { name: `${request.protocol}.pdf`, bytes };
}
