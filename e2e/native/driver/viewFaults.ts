import type { View } from '../host/fabric';
import { isTextInput, nameOf } from '../host/views';

const CONTROL_ROLES = /^(?:button|link|checkbox|radio|switch|tab|progressbar|img)$/;

const isColourAsText = ([key, value]: [string, unknown]) => /color$/i.test(key) && typeof value === 'string';

/** React Native turns a colour that it can read into a number, and drops any other. Text and borders are then black. */
function hasUnresolvedColour(view: View) {
  const props = Object.entries(view.props).filter(([, value]) => value != null);
  const has = (name: RegExp) => props.some(([key]) => name.test(key));
  const hasBorder = props.some(([key, value]) => /^border.*Width$/.test(key) && value !== 0);
  const asked = [view.firstStyle].flat(Infinity).flatMap((style) => Object.entries(style ?? {}));
  return (
    props.some(isColourAsText) ||
    asked.filter(isColourAsText).some(([key]) => view.props[key] === undefined) ||
    ((view.type === 'RCTText' || isTextInput(view)) && !has(/^color$/)) ||
    (hasBorder && !has(/^border.*Color$/))
  );
}

/** VoiceOver stops at a plain view only when it is `accessible`, whatever its role and label. */
function isUnnamedControl(view: View) {
  const { accessible, accessibilityLabel, role } = view.props;
  if (isTextInput(view) || /Switch$/.test(view.type)) return !accessibilityLabel;
  if (view.type === 'RCTText') return false;
  return accessible ? !nameOf(view) : CONTROL_ROLES.test(String(role));
}

/** Unless it is told not to, Fabric moves a view's children up to its parent, where no change of theirs is announced. */
function isFlattenedLiveRegion({ props }: View) {
  const isLive = /^(?:status|alert)$/.test(String(props.role)) || Boolean(props.accessibilityLiveRegion);
  return isLive && props.collapsable !== false && !props.accessible;
}

const DETECTORS = {
  'Unresolved colour': hasUnresolvedColour,
  'Unnamed control': isUnnamedControl,
  'Flattened live region': isFlattenedLiveRegion,
};

/** The faults of these views and all within them. Commits share most of their views, so each is judged once. */
export function faultsIn(roots: View[]) {
  const views = new Set(roots);
  const faults = new Set<string>();
  for (const view of views) {
    for (const child of view.children) views.add(child);
    for (const [fault, isIn] of Object.entries(DETECTORS)) {
      if (isIn(view))
        faults.add(`${fault}: ${view.type} "${nameOf(view).slice(0, 80)}" ${JSON.stringify(view.props)}`);
    }
  }
  return [...faults];
}
