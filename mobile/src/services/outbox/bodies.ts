import { parseCro } from '@dental/domain/input/identifiers';
import type { Line } from '@dental/domain/rules/lines';
import { isSamePayout } from '@dental/domain/rules/payout';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { payoutFacts, serviceFacts, teethIn, type ServiceFacts } from '@/stores/drafts/facts';
import type { DocumentsDraft, Draft, Payout, RequestDraft } from '@/stores/drafts/format';
import { isSame } from '@/utils/isSame';

// What a draft is sent as, and whether that is what the server holds.

const urlsOf = (draft: Draft) => draft.files.flatMap((file) => file.url ?? []);

export const roundBody = (draft: DocumentsDraft) => ({
  id: draft.id,
  attachmentUrls: urlsOf(draft),
  statement: draft.statement.trim(),
});

/** A draft of version 1 keeps that version's body, by which the server knows a resend. */
export function requestBody(draft: RequestDraft, payout: Payout) {
  const { lines, ...service } = serviceFacts(draft.answers);
  const { lists } = draft;
  return {
    id: draft.id,
    attachmentUrls: urlsOf(draft),
    ...service,
    ...(lists ? { procedureCodes: lists.procedureCodes, teeth: teethIn(lists.teeth) } : { lines }),
    ...payoutFacts(payout),
  };
}

const lineKeys = (lines: Line[]) => lines.map(({ procedureCode, tooth }) => [procedureCode, tooth]);

const serviceKeys = ({ type, memberId, serviceDate, providerName, providerCro, amountBRL }: ServiceFacts) => [
  type,
  memberId,
  serviceDate,
  providerName,
  parseCro(providerCro),
  amountBRL,
];

function hasOtherAnswers(
  { answers, lists }: RequestDraft,
  payout: Payout | null,
  request: ReimbursementRequest,
) {
  const facts = serviceFacts(answers);
  return (
    !isSame(serviceKeys(facts), serviceKeys(request)) ||
    (!lists && !isSame(lineKeys(facts.lines), lineKeys(request.lines))) ||
    // An agent may have filled in one that was left blank.
    (facts.providerTaxId !== null && facts.providerTaxId !== request.providerTaxId) ||
    (payout !== null && !isSamePayout(payoutFacts(payout), request))
  );
}

/** Whether a draft says something that the send which arrived under its id did not. */
export function holdsEdits(draft: Draft, payout: Payout | null, request: ReimbursementRequest) {
  // Two browser tabs upload the same files to different URLs, so only an edited draft's files tell.
  if (draft.wasUnqueued && urlsOf(draft).some((url) => !request.attachmentUrls.includes(url))) return true;
  if (draft.kind === 'request') return hasOtherAnswers(draft, payout, request);
  const { statement } = roundBody(draft);
  return statement !== '' && request.history.every((event) => event.statement !== statement);
}
