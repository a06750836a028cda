import { networking, webSockets } from './network';
import { SAFE_AREA, WINDOW, type Host } from './phone';

type Answer<Value> = (error: null, value: Value) => void;

const answerNo = (answer: (isOn: boolean) => void) => answer(false);

function asyncStorage({ phone: { storage }, clock }: Host) {
  const answer = <Value>(done: Answer<Value>, work: () => Value) => clock.soon(() => done(null, work()));
  return {
    getAllKeys: (done: Answer<string[]>) => answer(done, () => [...storage.keys()]),
    multiGet: (keys: string[], done: Answer<unknown>) =>
      answer(done, () => keys.map((key) => [key, storage.get(key) ?? null])),
    multiSet: (rows: [string, string][], done: Answer<void>) =>
      answer(done, () => rows.forEach(([key, value]) => storage.set(key, value))),
    multiRemove: (keys: string[], done: Answer<void>) =>
      answer(done, () => keys.forEach((key) => storage.delete(key))),
  };
}

const datePicker = ({ phone, clock, emit }: Host) => ({
  openPicker({ id }: { id?: string }, onConfirm: (choice: object) => void) {
    const date = new Date(`${phone.calendarDay}T23:59:00`);
    if (phone.platform === 'ios') clock.soon(() => onConfirm({ timestamp: date.getTime() }));
    else emit('onConfirm', { id, date: date.toISOString() });
  },
});

/** The native modules of React Native, and of the libraries that are not Expo's. */
export function coreModules(host: Host) {
  const { phone, clock, engine } = host;
  // Sheets pass some to worklets, which take only objects made in the app's runtime.
  const constants = (values: object) => ({
    getConstants: (): unknown => engine.JSON.parse(JSON.stringify(values)),
  });
  const screen = { ...WINDOW, scale: 3, fontScale: 1 };
  const reactNativeVersion = { major: 0, minor: 86, patch: 3 };
  const links = { getInitialURL: async () => null };
  const ofPlatform = {
    ios: {
      PlatformConstants: constants({ reactNativeVersion, osVersion: '26.0', interfaceIdiom: 'phone' }),
      AccessibilityManager: { getCurrentReduceMotionState: answerNo },
      LinkingManager: links,
      KeyboardObserver: {},
      NativeAnimatedTurboModule: {},
    },
    android: {
      PlatformConstants: constants({ reactNativeVersion, Version: 36 }),
      AccessibilityInfo: { isReduceMotionEnabled: answerNo },
      IntentAndroid: links,
      DeviceEventManager: {},
      SoundManager: {},
      NativeAnimatedModule: {},
    },
  };
  return {
    ...ofPlatform[phone.platform],
    NativeMicrotasksCxx: { queueMicrotask: clock.queueMicrotask },
    NativeIdleCallbacksCxx: { requestIdleCallback: clock.soon },
    NativeReactNativeFeatureFlagsCxx: {},
    ExceptionsManager: {},
    ImageLoader: {},
    SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
    DeviceInfo: constants({ Dimensions: { window: screen, screen }, isEdgeToEdge: true }),
    AppState: constants({ initialAppState: 'active' }),
    I18nManager: constants({ isRTL: false }),
    StatusBarManager: constants({ HEIGHT: SAFE_AREA.insets.top }),
    Appearance: { getColorScheme: () => phone.colorScheme },
    Networking: networking(host),
    WebSocketModule: webSockets(host),
    BlobModule: constants({ BLOB_URI_SCHEME: 'blob' }),
    RNCAsyncStorage: asyncStorage(host),
    RNCSafeAreaContext: constants({ initialWindowMetrics: SAFE_AREA }),
    RNCNetInfo: {
      getCurrentState: async () => ({ type: phone.isOnline ? 'wifi' : 'none', isConnected: phone.isOnline }),
    },
    RNSModule: {},
    RNDatePicker: datePicker(host),
  };
}
