export async function handOverPdf(uri: string, name: string) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
