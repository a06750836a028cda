export async function sharePdf(uri: string, name: string) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export const showPdf = sharePdf;
