const SETTLE_MS = 100;

/** Runs work once the screen now being drawn is on display. The returned function cancels it, or stops it. */
export function afterPaint(start: () => (() => void) | void) {
  let stop: (() => void) | void;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(() => (stop = start()), SETTLE_MS);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
    stop?.();
  };
}
