const DOUBLE_PRESS_MS = 500;
const DOUBLE_PRESS_PX = 16;

/** React may keep an element and give it another job, so its words count too. */
function controlAt({ target }: MouseEvent) {
  const element = target instanceof Element ? target.closest('button, a') : null;
  return { element, words: element?.textContent };
}

/**
 * The second half of a double press is meant for what the first half pressed. Whatever has taken that place since,
 * on the next page or in a dialog, ignores it. The keyboard's presses have no place, and always count.
 */
export function guardAgainstDoublePresses() {
  let last: { click: MouseEvent; control: ReturnType<typeof controlAt> } | undefined;
  let beganAt = 0;

  const follows = (click: MouseEvent, first: MouseEvent) =>
    // `detail` follows the system's own double-click speed, which may be slower than ours.
    (click.detail > 1 || beganAt - first.timeStamp < DOUBLE_PRESS_MS) &&
    Math.hypot(click.clientX - first.clientX, click.clientY - first.clientY) < DOUBLE_PRESS_PX;

  function judge(click: MouseEvent) {
    if (!click.detail) return;
    const control = controlAt(click);
    const meant = last && follows(click, last.click) ? last.control : control;
    last = { click, control: meant };
    if (!control.element || (control.element === meant.element && control.words === meant.words)) return;
    click.preventDefault();
    click.stopPropagation();
  }

  window.addEventListener('pointerdown', ({ timeStamp }) => (beganAt = timeStamp), { capture: true });
  window.addEventListener('click', judge, { capture: true });
  // Two presses with typing between them are two.
  for (const typing of ['keydown', 'beforeinput'])
    window.addEventListener(typing, () => (last = undefined), { capture: true });
}
