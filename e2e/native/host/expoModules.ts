import { hash, randomUUID } from 'node:crypto';
import path from 'node:path';
import { CACHE_FOLDER, contentOf, fileSystem } from './fileSystem';
import type { Host, Phone } from './phone';
import { registryOf } from './registry';

/** Libraries refuse to load without these, and the tests need no answer from them. */
const IDLE_MODULES =
  `ExpoApplication ExpoBrightness ExpoClipboard ExpoGlassEffect ExpoImage ExponentImagePicker
  ExpoLinking ExpoLocation SymbolModule ExpoBackgroundNotificationTasksModule ExpoBadgeModule ExpoPushTokenManager
  ExpoNotificationCategoriesModule ExpoNotificationChannelGroupManager ExpoNotificationChannelManager
  ExpoNotificationPresenter ExpoNotificationScheduler ExpoNotificationsEmitter ExpoNotificationsHandlerModule
  NotificationsServerRegistrationModule`.split(/\s+/);

/** The base of Expo's native classes and modules. No stand-in emits an event. */
class Emitter {
  addListener() {
    return { remove() {} };
  }
}

/** The system's browser, in which the member fills in the real login page. */
function webBrowser({ phone, clock, emit }: Host) {
  function logIn(url: string) {
    const posted = fetch(url, { method: 'POST', body: new URLSearchParams(phone.login), redirect: 'manual' });
    clock.waitFor(posted);
    return posted.then(({ headers }) => headers.get('location'));
  }
  return {
    ios: { openAuthSessionAsync: async (url: string) => ({ type: 'success', url: await logIn(url) }) },
    // It has no such session: the app goes behind the browser, and a link brings it back.
    android: {
      async openBrowserAsync(url: string) {
        emit('appStateDidChange', { app_state: 'background' });
        emit('url', { url: await logIn(url) });
        emit('appStateDidChange', { app_state: 'active' });
        return { type: 'opened' };
      },
    },
  }[phone.platform];
}

const documentPicker = (phone: Phone) => ({
  async getDocumentAsync({ copyToCacheDirectory }: { copyToCacheDirectory: boolean }) {
    if (!phone.document) return { canceled: true, assets: null };
    const { name, mimeType, buffer } = phone.document;
    const uri = `${copyToCacheDirectory ? `${CACHE_FOLDER}DocumentPicker` : 'content://downloads'}/${name}`;
    phone.files.set(uri, buffer);
    return { canceled: false, assets: [{ uri, name, mimeType, size: buffer.length }] };
  },
});

function expoModules(host: Host): Record<string, object> {
  const { phone } = host;
  const { keychain, serverUrl } = phone;
  return {
    ExponentConstants: {
      executionEnvironment: 'bare',
      manifest: { name: 'Meu Dental', scheme: 'dentalmember', extra: { serverUrl } },
    },
    ExpoLocalization: { getLocales: () => [{ languageTag: 'en-US' }] },
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
      setValueWithKeyAsync: async (value: string, key: string) => void keychain.set(key, value),
      deleteValueWithKeyAsync: async (key: string) => void keychain.delete(key),
    },
    ExpoCrypto: {
      randomUUID: () => randomUUID(),
      digestStringAsync: async (
        algorithm: string,
        text: string,
        { encoding }: { encoding: 'hex' | 'base64' },
      ) => hash(algorithm, text, encoding),
    },
    ExpoCryptoAES: { EncryptionKey: Emitter, SealedData: Emitter },
    ExpoWebBrowser: webBrowser(host),
    FileSystem: fileSystem(phone),
    ExpoDocumentPicker: documentPicker(phone),
    ExpoSharing: {
      async shareAsync(uri: string, { mimeType }: { mimeType: string }) {
        phone.shared.push({ name: path.posix.basename(uri), mimeType, buffer: contentOf(phone, uri) });
      },
    },
    ExpoNotificationPermissionsModule: { getPermissionsAsync: async () => ({ granted: true }) },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoAsset: { downloadAsync: async (uri: string) => uri },
    ExpoFontUtils: { renderToImageAsync: async () => ({ uri: 'icon.png', width: 24, height: 24, scale: 3 }) },
    ...Object.fromEntries(IDLE_MODULES.map((name) => [name, {}])),
  };
}

/** The `expo` global, through which Expo's libraries reach their native halves. */
export function expoGlobal(host: Host, calls: string[]) {
  const modules = expoModules(host);
  for (const module of Object.values(modules)) Object.setPrototypeOf(module, Emitter.prototype);
  return {
    EventEmitter: Emitter,
    NativeModule: Emitter,
    SharedObject: Emitter,
    SharedRef: Emitter,
    uuidv4: () => randomUUID(),
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: registryOf(modules, calls),
  };
}
