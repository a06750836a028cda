import { problemText } from '@dental/domain/text/problems';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { isRefusal, type ServerFailure } from '@/api/failure';
import { getRequest, postDocuments, postRequest } from '@/api/requests';
import { LANGUAGE } from '@/locales/language';
import { changeDraft, changeFiles, removeDraft } from '@/stores/drafts/actions';
import { payoutFacts, serviceFacts } from '@/stores/drafts/facts';
import type { Draft, Refusal } from '@/stores/drafts/format';
import { readPayout } from '@/stores/drafts/payouts';
import { getDraft } from '@/stores/drafts/store';
import { useTransfers } from '@/stores/transfers';
import { rememberRequest } from '../requestCache';
import { uploadFilesOf } from './uploads';

/** The sign-in that a send belongs to. Its signal fires as that ends, so nothing leaves under the next. */
export type Sender = { account: string; signal: AbortSignal };

async function settle(id: string, request: ReimbursementRequest) {
  if (!getDraft(id)) return;
  rememberRequest(request);
  useTransfers.setState(({ arrivals }) => ({ arrivals: { ...arrivals, [id]: request } }));
  await removeDraft(id);
}

/** Asks the server whether a draft has arrived, and settles it if so. Rejects when the server cannot say. */
export async function settleIfArrived(draft: Draft, signal: AbortSignal) {
  const isRequest = draft.kind === 'request';
  const request = await getRequest(isRequest ? draft.id : draft.requestId, signal).catch((error: unknown) => {
    if (isRefusal(error)) return null;
    throw error;
  });
  if (!request || !(isRequest || request.history.some(({ roundId }) => roundId === draft.id))) return false;
  await settle(draft.id, request);
  return true;
}

/** Returns a draft to the member, unless it has arrived after all: by an earlier send, or from another browser tab. */
async function giveBack(draft: Draft, { message, fields }: Refusal, signal: AbortSignal) {
  if (await settleIfArrived(draft, signal)) return;
  // A list has no fields to show them at, and the first one says more than the general message.
  const [cause = message] = Object.values(fields);
  await changeDraft(draft.id, { stage: 'editing', refusal: { message: cause, fields } });
}

/** Null when a request's payout data is gone from secure storage. */
async function postingOf(draft: Draft, { account, signal }: Sender) {
  const round = { id: draft.id, attachmentUrls: draft.files.flatMap((file) => file.url ?? []) };
  if (draft.kind === 'documents') return () => postDocuments(draft.requestId, round, signal);
  const payout = await readPayout(account, draft.id);
  return (
    payout &&
    (() => postRequest({ ...round, ...serviceFacts(draft.answers), ...payoutFacts(payout) }, signal))
  );
}

async function answerRefusal(draft: Draft, failure: ServerFailure, signal: AbortSignal) {
  const isFaulted = (index: number) => `attachmentUrls.${index}` in failure.fields;
  await changeFiles(draft.id, (files) =>
    files.map((file, at) => (isFaulted(at) ? { ...file, url: null } : file)),
  );
  if (failure.code === 'upload_missing') return changeDraft(draft.id, { stage: 'queued' });
  const { code, message } = failure;
  const fields = code === 'prior_linked' ? { priorRequestId: message } : failure.fields;
  await giveBack(draft, { message, fields }, signal);
}

/** One try. It ends with the draft sent, given back to the member, or still queued for a later one. */
export async function sendDraft(queued: Draft, sender: Sender) {
  const { id } = queued;
  if (queued.stage === 'in_doubt') {
    if (await settleIfArrived(queued, sender.signal)) return;
    if (getDraft(id)?.stage === 'in_doubt') await changeDraft(id, { stage: 'queued' });
  }
  await uploadFilesOf(id);

  const draft = getDraft(id);
  const post = draft && (await postingOf(draft, sender));
  // The member may have taken it back meanwhile.
  if (!draft || draft.stage !== 'queued' || draft !== getDraft(id)) return;
  const fileRefusal = draft.files.find((file) => file.refusal)?.refusal;
  if (fileRefusal || !post) {
    const message = fileRefusal ?? problemText('payout.required', LANGUAGE);
    return giveBack(draft, { message, fields: fileRefusal ? {} : { pixKey: message } }, sender.signal);
  }
  if (draft.files.some((file) => !file.url)) return;

  await changeDraft(id, { stage: 'in_doubt' });
  try {
    await settle(id, await post());
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await answerRefusal(draft, error, sender.signal);
  }
}
