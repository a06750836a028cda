import { onForeground } from '@/device/foreground';
import { onReconnect, useIsOffline } from '@/stores/connectivity';
import { changeDraft } from '@/stores/drafts/actions';
import { getDraft, listDrafts } from '@/stores/drafts/store';
import { useTransfers } from '@/stores/transfers';
import { sendDraft, settleIfArrived, type Sender } from './send';

const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 60_000;

type Outbox = Sender & {
  /** Each item backs off by itself, so that a bad one blocks no other. */
  waits: Map<string, { tries: number; until: number }>;
  timer?: ReturnType<typeof setTimeout>;
  isDraining: boolean;
};

let outbox: Outbox | undefined;

/** Doubles with each try, and is spread so that phones do not all return at once to a server that was down. */
const waitAfter = (tries: number) =>
  Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** tries) * (0.75 + Math.random() / 4);

function nextInLine({ waits }: Outbox) {
  const line = listDrafts()
    .filter((draft) => draft.stage !== 'editing')
    .reverse()
    .map((draft) => ({ draft, tries: 0, until: 0, ...waits.get(draft.id) }));
  return line.sort((a, b) => a.until - b.until)[0];
}

async function drain(box = outbox) {
  if (!box || box.isDraining) return;
  clearTimeout(box.timer);
  // Offline nothing is tried: a post into the void would leave its item in doubt, and so closed to edits.
  const next = !box.signal.aborted && !useIsOffline.getState() && nextInLine(box);
  if (!next) return;
  if (next.until > Date.now()) {
    box.timer = setTimeout(() => void drain(box), next.until - Date.now());
    return;
  }
  box.isDraining = true;
  useTransfers.setState({ sendingId: next.draft.id });
  // Whatever went wrong, the item is still queued.
  await sendDraft(next.draft, box).catch(() => undefined);
  if (box.signal.aborted) return;
  box.waits.set(next.draft.id, { tries: next.tries + 1, until: Date.now() + waitAfter(next.tries) });
  box.isDraining = false;
  useTransfers.setState({ sendingId: null });
  void drain(box);
}

/** Ends every wait. */
export function sendNow() {
  outbox?.waits.clear();
  void drain();
}

/** Sends an account's queue, one item at a time, until the signal fires. */
export function startOutbox(sender: Sender) {
  const box: Outbox = { ...sender, waits: new Map(), isDraining: false };
  outbox = box;
  // A reconnection cuts the waits short once, but keeps their count: the link may break on this very item.
  function resume() {
    for (const wait of box.waits.values()) wait.until = Math.min(wait.until, Date.now() + FIRST_WAIT_MS);
    void drain(box);
  }
  const stops = [onReconnect(resume), onForeground(sendNow)];
  sender.signal.addEventListener('abort', () => {
    stops.forEach((stop) => stop());
    clearTimeout(box.timer);
    useTransfers.setState(useTransfers.getInitialState());
  });
  void drain(box);
}

export async function enqueue(id: string) {
  await changeDraft(id, { stage: 'queued', refusal: null, updatedAt: Date.now() });
  outbox?.waits.delete(id);
  void drain();
}

/** Makes a queued item editable again. False while nobody knows whether it arrived. */
export async function takeBack(id: string) {
  const draft = getDraft(id);
  if (!draft || !outbox) return true;
  if (draft.stage === 'in_doubt') {
    const isPosting = () => useTransfers.getState().sendingId === id;
    if (isPosting()) return false;
    const hasArrived = await settleIfArrived(draft, outbox).catch(() => null);
    if (hasArrived) return true;
    if (hasArrived === null || isPosting()) return false;
  }
  await changeDraft(id, { stage: 'editing', wasUnqueued: true });
  return true;
}
