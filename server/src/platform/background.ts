/** Work that no answer waits for, and that a shutdown does. */
export function createBackground(onError: (error: unknown) => void) {
  const running = new Set<Promise<unknown>>();
  return {
    run(work: Promise<unknown>) {
      const settled = work.catch(onError).finally(() => running.delete(settled));
      running.add(settled);
    },
    async finish() {
      while (running.size) await Promise.all(running);
    },
  };
}

export type Background = ReturnType<typeof createBackground>;
