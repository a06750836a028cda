// A phone gets new releases from its store.
export function followReleases() {}
