import { setImmediate as microtasks } from 'node:timers/promises';

export const FRAME_MS = 16;

type Task = (...args: unknown[]) => void;
type Timer = { id: number; at: number; run: () => void; everyMs?: number };

/** The app's time. It stands still while the server works, so a busy machine changes no outcome. */
export class Clock {
  now = 0;
  private lastId = 0;
  private readonly timers = new Map<number, Timer>();
  private readonly awaited: Promise<unknown>[] = [];

  constructor(private readonly onError: (error: unknown) => void) {}

  after(delayMs: number, run: () => void, everyMs?: number) {
    const id = ++this.lastId;
    this.timers.set(id, { id, at: this.now + Math.max(0, delayMs), run, everyMs });
    return id;
  }

  /** As native code answers: never within the call. */
  soon = (run: () => void) => this.after(0, run);

  queueMicrotask = (run: () => void) => queueMicrotask(() => this.attempt(run));

  onNextFrame = (run: (now: number) => void) => this.after(FRAME_MS, () => run(this.now));

  /** Holds the time until real work has ended. */
  waitFor(work: Promise<unknown>) {
    this.awaited.push(work.catch(this.onError));
  }

  get globals() {
    const cancel = (id: number) => void this.timers.delete(id);
    return {
      setTimeout: (task: Task, ms = 0, ...args: unknown[]) => this.after(ms, () => task(...args)),
      setInterval: (task: Task, ms: number) => this.after(ms, task, ms),
      requestAnimationFrame: this.onNextFrame,
      clearTimeout: cancel,
      clearInterval: cancel,
      cancelAnimationFrame: cancel,
      nativePerformanceNow: () => this.now,
    };
  }

  async advance(ms: number) {
    const end = this.now + ms;
    for (;;) {
      do {
        await Promise.all(this.awaited.splice(0));
        await microtasks();
      } while (this.awaited.length);
      const [next] = [...this.timers.values()].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
      this.now = next?.at ?? end;
      if (!next) return;
      this.fire(next);
    }
  }

  private fire(timer: Timer) {
    if (timer.everyMs) timer.at += timer.everyMs;
    else this.timers.delete(timer.id);
    this.attempt(timer.run);
  }

  private attempt(run: () => void) {
    try {
      run();
    } catch (error) {
      this.onError(error);
    }
  }
}
