import type { Engine } from './engine';

/** A runtime in which react-native-worklets has installed its unpackers. */
export type WorkletEngine = Engine & {
  __valueUnpacker: (packed: object) => unknown;
  __remoteFunctionUnpacker: (name: string) => object;
  __synchronizableUnpacker: (ref: Ref) => unknown;
  __shareableHostUnpacker: (initial: unknown, decorate: unknown) => unknown;
  __shareableGuestUnpacker: (hostId: number, ref: Ref, decorate: unknown) => unknown;
};

/** JavaScript's hold on a value that native code keeps, to copy into either runtime. */
export type Ref = object;
type Copier = (into: WorkletEngine) => unknown;
type Fields = Record<string, Ref>;

const copiers = new WeakMap<Ref, Copier>();
const synchronized = new WeakMap<Ref, { value: Ref }>();

export function unpack<Value>(ref: Ref, into: WorkletEngine) {
  const copier = copiers.get(ref);
  if (!copier) throw new Error('Worklets passed a value that it had not serialized');
  return copier(into) as Value;
}

function refTo(copier: Copier, ref: Ref = { __serializableRef: true }) {
  copiers.set(ref, copier);
  return ref;
}

const asItIs = (value?: unknown) => refTo(() => value);

function copyFields(fields: Fields, into: WorkletEngine) {
  return into.Object.fromEntries(Object.entries(fields).map(([key, ref]) => [key, unpack(ref, into)]));
}

const copyItems = (items: Ref[], into: WorkletEngine) =>
  into.Array.from(items, (ref) => ref && unpack(ref, into));

/** How values leave `home`. As on a phone, the other runtime gets copies, and cannot call a plain function. */
export function serializers(home: WorkletEngine, ui: WorkletEngine) {
  /** The UI runtime gets the same copy each time. */
  function retained(copier: Copier): Copier {
    let copy: unknown;
    return (into) => (into === ui ? (copy ??= copier(into)) : copier(into));
  }
  const compound = (copier: Copier, isRetained?: boolean) => refTo(isRetained ? retained(copier) : copier);
  const object = (fields: Fields, isRetained?: boolean) =>
    compound((into) => copyFields(fields, into), isRetained);
  const worklet = (fields: Fields) =>
    compound((into) => into.__valueUnpacker(copyFields(fields, into)), true);

  return {
    createSerializableUndefined: asItIs,
    createSerializableNull: () => asItIs(null),
    createSerializableBoolean: asItIs,
    createSerializableNumber: asItIs,
    createSerializableString: asItIs,
    createSerializableHostObject: asItIs,
    createSerializableSynchronizable: (ref: Ref) => ref,
    createSerializableRegExp: (source: string, flags: string) =>
      refTo((into) => new into.RegExp(source, flags)),
    createSerializableArray: (items: Ref[], isRetained?: boolean) =>
      compound((into) => copyItems(items, into), isRetained),
    createSerializableSet: (items: Ref[]) => refTo((into) => new into.Set(copyItems(items, into))),
    createSerializableMap: (keys: Ref[], values: Ref[]) =>
      refTo((into) => {
        const copies = copyItems(values, into);
        return new into.Map(copyItems(keys, into).map((key, index) => [key, copies[index]]));
      }),
    createSerializableObject: object,
    createSerializableWorklet: worklet,
    createSerializableInitializer: worklet,
    createSerializableLEGACY: (fields: Fields) => (fields.__workletHash ? worklet(fields) : object(fields)),
    createSerializableNonWorkletFunction(plain: () => unknown) {
      const copier: Copier = (into) =>
        into === home ? plain : refTo(copier, into.__remoteFunctionUnpacker(plain.name));
      return refTo(copier);
    },
    createShareable(hostId: number, initial: Ref, _isEager: boolean, asHost: Ref, asGuest: Ref) {
      const copier: Copier = retained((into) =>
        into === ui
          ? ui.__shareableHostUnpacker(unpack(initial, ui), unpack(asHost, ui))
          : into.__shareableGuestUnpacker(hostId, refTo(copier), unpack(asGuest, into)),
      );
      return refTo(copier);
    },
    createSynchronizable(value: Ref) {
      const cell = { value };
      function newRef(): Ref {
        const ref = refTo((into) => into.__synchronizableUnpacker(newRef()));
        synchronized.set(ref, cell);
        return ref;
      }
      return Object.setPrototypeOf(newRef(), home.Object.prototype) as Ref;
    },
    synchronizableGetBlocking: (ref: Ref) => unpack(synchronized.get(ref)!.value, home),
    synchronizableSetBlocking: (ref: Ref, value: Ref) => (synchronized.get(ref)!.value = value),
  };
}
