declare global {
  /** Metro's hook for fetching a part of a split bundle. */
  var __loadBundleAsync: (path: string) => Promise<void>;
}

/** The code that the other screens share is fetched with the first of them. `scripts/buildWeb.mjs` names its file. */
export function loadSharedCodeOnDemand() {
  const file = document.querySelector<HTMLMetaElement>('meta[name="shared-code"]')?.content;
  const load = globalThis.__loadBundleAsync;
  if (file) globalThis.__loadBundleAsync = (path) => load(file).then(() => load(path));
}
