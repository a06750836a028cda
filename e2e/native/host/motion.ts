import vm from 'node:vm';
import FLAGS from 'react-native-reanimated/src/featureFlags/staticFlags.json' with { type: 'json' };
import type { Clock } from './clock';
import { createEngine, type Engine } from './engine';
import type { Props, View } from './fabric';
import { serializers, unpack, type Ref, type WorkletEngine } from './workletValues';

type Job = (...args: unknown[]) => Ref;
type UiEngine = WorkletEngine & { __callMicrotasks: () => void };

/** Runs worklets as a phone does: from their source text, in a second runtime. */
function installWorklets(app: WorkletEngine, ui: UiEngine, clock: Clock) {
  const runNow = (worklet: Ref) => unpack(unpack<Job>(worklet, ui)(), app);
  const scheduling = {
    // Each unpacker comes as its code, its file and its source map.
    loadUnpackers: (...texts: string[]) =>
      texts.forEach((code, index) => index % 3 === 0 && vm.runInContext(`(${code})()`, ui)),
    runOnUISync: runNow,
    runOnRuntimeSyncWithId: (_id: number, worklet: Ref) => runNow(worklet),
    scheduleOnUI: (worklets: Ref) =>
      clock.soon(() => {
        for (const job of unpack<Job[]>(worklets, ui)) job();
        ui.__callMicrotasks();
      }),
    scheduleOnRN: (job: Ref, args?: Ref) =>
      clock.soon(() => unpack<Job>(job, app)(...(args ? unpack<unknown[]>(args, app) : []))),
    getUIRuntimeHolder: () => ({}),
    getUISchedulerHolder: () => ({}),
    getStaticFeatureFlag: () => false,
    setDynamicFeatureFlag() {},
  };
  const fromUi = serializers(ui, ui);
  Object.assign(app, { __workletsModuleProxy: { ...scheduling, ...serializers(app, ui) } });
  Object.assign(ui, {
    ...Object.fromEntries(Object.entries(fromUi).map(([name, serializer]) => [`_${name}`, serializer])),
    __workletsModuleProxy: { ...scheduling, ...fromUi },
  });
}

/** The native halves of Worklets, Reanimated and Gesture Handler. */
export function createMotion(app: Engine, clock: Clock) {
  const ui = createEngine<UiEngine>({
    _WORKLET: true,
    __DEV__: false,
    __RUNTIME_KIND: 2,
    __RUNTIME_NAME: 'UI',
    __nativeRequestAnimationFrame: clock.onNextFrame,
    performance: { now: () => clock.now },
    _getAnimationTimestamp: () => clock.now,
    _maybeFlushUIUpdatesQueue() {},
    _updateProps(changes: { shadowNodeWrapper: View; updates: Props }[]) {
      for (const { shadowNodeWrapper, updates } of changes)
        Object.assign(shadowNodeWrapper.animated, updates);
    },
  });
  const listeners: ({ worklet: Ref; event: string; viewTag: number } | null)[] = [];
  /** By the tag of the view that it is attached to. */
  const gestureTags = new Map<number, number>();

  const reanimated = {
    registerEventHandler: (worklet: Ref, event: string, viewTag: number) =>
      listeners.push({ worklet, event, viewTag }) - 1,
    unregisterEventHandler: (index: number) => (listeners[index] = null),
    getSettledUpdates: () => [],
    getStaticFeatureFlag: (name: keyof typeof FLAGS) => FLAGS[name],
    setDynamicFeatureFlag() {},
    setViewStyle() {},
    markNodeAsRemovable() {},
    unmarkNodeAsRemovable() {},
  };

  return {
    modules: {
      WorkletsModule: { installTurboModule: () => installWorklets(app as WorkletEngine, ui, clock) },
      ReanimatedModule: {
        installTurboModule: () => Object.assign(app, { __reanimatedModuleProxy: reanimated }),
      },
      RNGestureHandlerModule: {
        attachGestureHandler: (gestureTag: number, viewTag: number) => gestureTags.set(viewTag, gestureTag),
      },
    },
    hasGesture: (view: View) => gestureTags.has(view.tag),
    sendGesture({ tag }: View, eventName: string, payload: object) {
      const event = { ...payload, eventName, handlerTag: gestureTags.get(tag) };
      for (const listener of listeners) {
        if (listener?.viewTag !== tag || listener.event !== eventName) continue;
        clock.soon(() => unpack<Job>(listener.worklet, ui)(clock.now, event));
      }
    },
  };
}
