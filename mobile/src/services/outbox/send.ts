import { problemText } from '@dental/domain/text/problems';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { isRefusal, type ServerFailure } from '@/api/failure';
import { getRequest, postDocuments, postReanalysis, postRequest } from '@/api/requests';
import { LANGUAGE } from '@/locales/language';
import { SENDING_WORDS } from '@/locales/requests/sending';
import { changeDraft, changeFiles, removeDraft } from '@/stores/drafts/actions';
import type { Draft, Refusal } from '@/stores/drafts/format';
import { readPayout } from '@/stores/drafts/payouts';
import { getDraft } from '@/stores/drafts/store';
import { useTransfers } from '@/stores/transfers';
import { rememberRequest } from '../requestCache';
import { holdsEdits, requestBody, roundBody } from './bodies';
import { uploadFilesOf } from './uploads';

/** The sign-in that a send belongs to. Its signal fires as that ends, so nothing leaves under the next. */
export type Sender = { account: string; signal: AbortSignal };

async function settle(id: string, request: ReimbursementRequest) {
  const receipts = getDraft(id)?.files.filter((file) => file.isReceipt);
  if (!receipts) return;
  rememberRequest(request);
  useTransfers.setState(({ arrivals }) => ({ arrivals: { ...arrivals, [id]: { request, receipts } } }));
  await removeDraft(id);
}

/**
 * Asks the server whether a draft has arrived, and takes it out of the queue if so. One that was edited since goes
 * back to the member, as its edits have not. Rejects when the server cannot say.
 */
export async function settleIfArrived(draft: Draft, { account, signal }: Sender) {
  const isRound = draft.kind === 'documents';
  const request = await getRequest(isRound ? draft.requestId : draft.id, signal).catch((error: unknown) => {
    if (isRefusal(error)) return null;
    throw error;
  });
  if (!request || (isRound && !request.history.some(({ roundId }) => roundId === draft.id))) return false;
  if (holdsEdits(draft, await readPayout(account, draft.id), request)) {
    rememberRequest(request);
    const message = SENDING_WORDS.editsUnsent[draft.kind === 'request' ? 'request' : 'other'];
    await changeDraft(draft.id, { stage: 'editing', refusal: { message, fields: {} } });
  } else await settle(draft.id, request);
  return true;
}

/** Returns a draft to the member, unless it has arrived after all: by an earlier send, or from another browser tab. */
async function giveBack(draft: Draft, { message, fields }: Refusal, sender: Sender) {
  if (await settleIfArrived(draft, sender)) return;
  // A list has no fields to show them at, and the first one says more than the general message.
  const [cause = message] = Object.values(fields);
  await changeDraft(draft.id, { stage: 'editing', refusal: { message: cause, fields } });
}

/** Null when a request's payout data is gone from secure storage. */
async function postingOf(draft: Draft, { account, signal }: Sender) {
  if (draft.kind !== 'request') {
    const post = draft.kind === 'documents' ? postDocuments : postReanalysis;
    return () => post(draft.requestId, roundBody(draft), signal);
  }
  const payout = await readPayout(account, draft.id);
  return payout && (() => postRequest(requestBody(draft, payout), signal));
}

/** Gives a field to the refusals of a request that come with none. All that it can fail to find is its person. */
function fieldsOf(draft: Draft, { code, message, fields }: ServerFailure) {
  if (code === 'prior_linked') return { priorRequestId: message };
  return code === 'not_found' && draft.kind === 'request' ? { memberId: SENDING_WORDS.memberLeft } : fields;
}

async function answerRefusal(draft: Draft, failure: ServerFailure, sender: Sender) {
  const isFaulted = (index: number) => `attachmentUrls.${index}` in failure.fields;
  await changeFiles(draft.id, (files) =>
    files.map((file, at) => (isFaulted(at) ? { ...file, url: null } : file)),
  );
  if (failure.code === 'upload_missing') return changeDraft(draft.id, { stage: 'queued' });
  await giveBack(draft, { message: failure.message, fields: fieldsOf(draft, failure) }, sender);
}

/** One try. It ends with the draft sent, given back to the member, or still queued for a later one. */
export async function sendDraft(queued: Draft, sender: Sender) {
  const { id } = queued;
  if (queued.stage === 'in_doubt') {
    if (await settleIfArrived(queued, sender)) return;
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
    return giveBack(draft, { message, fields: fileRefusal ? {} : { pixKey: message } }, sender);
  }
  if (draft.files.some((file) => !file.url)) return;

  await changeDraft(id, { stage: 'in_doubt' });
  try {
    await settle(id, await post());
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await answerRefusal(draft, error, sender);
  }
}
