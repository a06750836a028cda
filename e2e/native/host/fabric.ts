import type { Clock } from './clock';
import { SAFE_AREA, WINDOW } from './phone';

export type Props = Record<string, unknown>;

/** One revision of a native view, with its props as native code would get them. */
export type View = {
  tag: number;
  type: string;
  props: Props;
  children: View[];
  /** What Reanimated has set, behind React's back. All revisions share it. */
  animated: Props;
  /** React's own, by which it takes events. */
  handle: { pendingProps: { style?: unknown } };
  /** The style that the view was first given, before React Native translated it. */
  firstStyle: unknown;
};

const ROW_PT = 48;

/** There is no layout: a view that stretches is as tall as the window, and any other as a row. */
function frameOf({ props }: View) {
  const stretches = props.flex || props.flexGrow || ('top' in props && 'bottom' in props);
  return { ...WINDOW, height: stretches ? WINDOW.height : ROW_PT };
}

const revise = (view: View, props: Props, children: View[]): View => ({
  ...view,
  props: { ...view.props, ...props },
  children,
});

/** Stands in for React Native's renderer: it keeps the trees that React commits, and sends it events. */
export function createFabric(clock: Clock, onCommit: (views: View[]) => void) {
  let dispatch: (handle: unknown, event: string, payload: object) => void;
  const send = (view: View, event: string, payload: object = {}) =>
    clock.soon(() => dispatch(view.handle, event, { target: view.tag, ...payload }));

  const manager = {
    createNode(tag: number, type: string, _rootTag: number, props: Props | null, handle: View['handle']) {
      const view = {
        tag,
        type,
        props: props ?? {},
        children: [],
        animated: {},
        handle,
        firstStyle: handle.pendingProps.style,
        // By this key Worklets knows a native object, which it passes between runtimes uncopied.
        REANIMATED_MAGIC_KEY: 1,
      };
      if (type === 'RNCSafeAreaProvider') send(view, 'topInsetsChange', SAFE_AREA);
      if (props?.onLayout) send(view, 'topLayout', { layout: frameOf(view) });
      return view;
    },
    cloneNodeWithNewProps: (view: View, props: Props) => revise(view, props, [...view.children]),
    cloneNodeWithNewChildren: (view: View) => revise(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view: View, props: Props) => revise(view, props, []),
    appendChild: (parent: View, child: View) => parent.children.push(child),
    createChildSet: (): View[] => [],
    appendChildToSet: (views: View[], child: View) => views.push(child),
    completeRoot: (_rootTag: number, views: View[]) => onCommit(views),
    registerEventHandler: (handler: typeof dispatch) => (dispatch = handler),
    findShadowNodeByTag_DEPRECATED: () => null,
    dispatchCommand() {},
    sendAccessibilityEvent() {},
    setIsJSResponder() {},
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => 0,
  };
  const modules = { NativeDOMCxx: { getBoundingClientRect: (view: View) => Object.values(frameOf(view)) } };
  return { manager, modules, send };
}
