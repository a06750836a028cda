import { isPdf } from '@dental/domain/rules/attachments';
import { getReading } from '@/api/receipts';
import { changeFile } from '@/stores/drafts/actions';
import { getDraft } from '@/stores/drafts/store';
import { setReadingState, useTransfers } from '@/stores/transfers';

const PAUSE_MS = 1_000;
const PATIENCE_MS = 60_000;

function isBeingEdited(draftId: string, name: string) {
  const draft = getDraft(draftId);
  return draft?.stage === 'editing' && draft.files.some((file) => file.name === name);
}

async function read(draftId: string, name: string, url: string) {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    const reading = await getReading(url);
    if (!isBeingEdited(draftId, name)) return;
    if (reading) return changeFile(draftId, name, { reading });
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
}

/** Has the server read a draft's receipts, and its other PDFs, which may need a password. Nothing waits for it. */
export function readAhead(draftId: string) {
  for (const { name, url, isReceipt, reading } of getDraft(draftId)?.files ?? []) {
    const isRunning = useTransfers.getState().readings[name] === 'running';
    if (!url || reading || isRunning || !(isReceipt || isPdf(name))) continue;
    const end = () => setReadingState(name, 'over');
    setReadingState(name, 'running');
    read(draftId, name, url).then(end, end);
  }
}
