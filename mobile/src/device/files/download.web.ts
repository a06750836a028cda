export async function download(uri: string, name: string) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
