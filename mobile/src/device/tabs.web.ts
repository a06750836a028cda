/** This tab's own. A popup that it opens starts with a copy. */
export const tabSecrets = {
  get: async (key: string) => sessionStorage.getItem(key),
  set: async (key: string, value: string) => sessionStorage.setItem(key, value),
  remove: async (key: string) => sessionStorage.removeItem(key),
};

export function onOtherTabWrite(listener: () => void) {
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}
