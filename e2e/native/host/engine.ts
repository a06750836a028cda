import vm from 'node:vm';

/** The global object of one JavaScript runtime. */
export type Engine = typeof globalThis;

/** What Node has, or will have, and React Native 0.86's Hermes does not. Each key is an expression. */
const LACKING = {
  globalThis: 'Iterator WebAssembly SharedArrayBuffer Atomics',
  'Array.prototype': 'toSorted',
  Object: 'groupBy',
  Map: 'groupBy',
  'Object.getPrototypeOf(Object.getPrototypeOf([].values()))':
    'drop every filter find flatMap forEach map reduce some take toArray',
  Intl: 'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter',
};

/** The uses of these that a bundle's text gives away, for code that no test reaches. */
export const LACKING_USE =
  /\.toSorted\(|\b(?:Object|Map)\.groupBy\(|\.(?:values|entries)\(\)\.(?!next\b)\w+\(|new Intl\.(?!Collator|NumberFormat|DateTimeFormat)/;

/** A new runtime with none of Node's globals, and without the built-ins that Hermes lacks. */
export function createEngine<Installed>(globals: object = {}) {
  const engine = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  for (const [owner, names] of Object.entries(LACKING)) {
    for (const name of names.split(' ')) vm.runInContext(`delete ${owner}.${name}`, engine);
  }
  const hermes = { atob, btoa, TextEncoder, HermesInternal: { hasPromise: () => true } };
  return Object.assign(engine, { global: engine }, hermes, globals) as unknown as Engine & Installed;
}
