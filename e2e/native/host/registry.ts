/** JavaScript itself asks any object for some of these, and a module's constants start with a capital. */
const NOT_A_METHOD = /^(?:then$|toJSON$|[^a-z])/;

/**
 * Native modules by name, which note each call in `calls`. A method that a stand-in leaves out does nothing.
 * A module that is left out is missing, and the library that needs it throws its name.
 */
export function registryOf(modules: Record<string, object>, calls: string[]) {
  const watched = (name: string, module: object) =>
    new Proxy(module, {
      get(target, key) {
        const member: unknown = Reflect.get(target, key);
        if (typeof key !== 'string' || NOT_A_METHOD.test(key)) return member;
        if (key in target && typeof member !== 'function') return member;
        return (...args: unknown[]): unknown => {
          calls.push(`${name}.${key}`);
          if (typeof member === 'function') return member.apply(target, args);
          return key.endsWith('Async') ? Promise.resolve() : undefined;
        };
      },
    });
  return Object.fromEntries(Object.entries(modules).map(([name, module]) => [name, watched(name, module)]));
}
