import { inspect } from 'node:util';
import type vm from 'node:vm';
import { Clock } from './clock';
import { coreModules } from './coreModules';
import { createEngine } from './engine';
import { expoGlobal } from './expoModules';
import { createFabric, type View } from './fabric';
import { createMotion } from './motion';
import type { Host, Phone } from './phone';
import { registryOf } from './registry';
import { shownViews, textOf } from './views';

/** What a bundle leaves for native code to call. */
type Installed = {
  RN$AppRegistry: { runApplication: (name: string, parameters: object) => void };
  __rctDeviceEventEmitter: { emit: Host['emit'] };
};

const WARNING_LEVEL = 2;

/** Starts a bundle on a phone. Nothing runs until its clock is advanced. */
export function startProcess(phone: Phone, bundle: vm.Script) {
  /** What was thrown, and what was logged as a warning or worse. */
  const errors: string[] = [];
  /** Each call to a native module, as `Module.method`. */
  const calls: string[] = [];
  const commits: { views: View[]; callCount: number }[] = [];
  const shown = () => shownViews(commits.at(-1)?.views ?? []);

  const life = new AbortController();
  const clock = new Clock((error) => errors.push(inspect(error)));
  const engine = createEngine<Installed>(clock.globals);
  const emit: Host['emit'] = (...event) =>
    void clock.soon(() => engine.__rctDeviceEventEmitter.emit(...event));
  const host = { phone, clock, engine, emit, signal: life.signal };
  const fabric = createFabric(clock, (views) => commits.push({ views, callCount: calls.length }));
  const motion = createMotion(engine, clock);

  // Nothing draws here, so the picture of a view is its text.
  const RNViewShot = {
    async captureRef(tag: number) {
      const view = shown().find((candidate) => candidate.tag === tag);
      if (view?.props.collapsable !== false) throw new Error(`No view found with reactTag: ${tag}`);
      return Buffer.from(textOf(view)).toString('base64');
    },
  };

  Object.assign(engine, {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeLoggingHook: (message: string, level: number) => level >= WARNING_LEVEL && errors.push(message),
    nativeFabricUIManager: fabric.manager,
    nativeModuleProxy: registryOf(
      { ...coreModules(host), ...fabric.modules, ...motion.modules, RNViewShot },
      calls,
    ),
    expo: expoGlobal(host, calls),
  });
  clock.soon(() => {
    bundle.runInContext(engine, { displayErrors: false });
    engine.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
  });
  return { errors, calls, commits, shown, clock, emit, fabric, motion, end: () => life.abort() };
}

export type AppProcess = ReturnType<typeof startProcess>;
