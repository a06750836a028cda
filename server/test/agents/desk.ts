import { onTestFinished, vi } from 'vitest';
import { startDemo } from '../members/demoServer';

/** The demo, with the agent's moves. */
export async function startDesk() {
  const demo = await startDemo();
  const move = ({ id, version }, decision) =>
    demo.agent.call(`POST /staff/requests/${id}/status`, { version, ...decision });
  const inReview = async (changes?, filer = demo.holder) =>
    (await move((await filer.file(changes)).body, { status: 'in_review' })).body;
  const approve = (request) => move(request, { status: 'approved', approvedBRL: request.amountBRL });
  const approved = async (changes?, filer?) => (await approve(await inReview(changes, filer))).body;
  const reviewOf = async ({ id }) => (await demo.agent.call(`GET /staff/requests/${id}`)).body;
  return { ...demo, move, inReview, approve, approved, reviewOf };
}

/** Sets the clock to a time in São Paulo, for the rest of the test. */
export function travelTo(day, time = '12:00') {
  vi.setSystemTime(`${day}T${time}-03:00`);
  onTestFinished(() => void vi.useRealTimers());
}
