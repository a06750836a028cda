import type { View } from './fabric';

export const isTextInput = ({ type }: View) => /TextInput/.test(type);

export const textOf = (view: View): string =>
  view.type === 'RCTRawText'
    ? String(view.props.text)
    : view.children
        .map(textOf)
        .filter(Boolean)
        .join(/Text$/.test(view.type) ? '' : '\n');

/** What a screen reader calls a view. */
export const nameOf = (view: View) => String(view.props.accessibilityLabel ?? textOf(view));

/** Of a stack's screens only the last is in view, and of the tabs only the chosen one. */
function shownChildren({ type, children }: View) {
  if (type === 'RNSScreenStack') return children.slice(-1);
  return type.startsWith('RNSTabsHost')
    ? children.filter(({ props }) => props.pointerEvents !== 'none')
    : children;
}

/** In drawing order, so the last is on top. */
export const shownViews = (views: View[]): View[] =>
  views.flatMap((view) => [view, ...shownViews(shownChildren(view))]);
