import type { Box } from '@dental/domain/receipts/layout';
import { PDFiumLibrary, PDFiumModule } from '@hyzyla/pdfium';

// Each file gets a decoder of its own, so nothing needs closing, and one that breaks it spoils no other.

/** The library's classes give a page's text without positions, so the letters come from PDFium's own API. */
type Pdfium = Awaited<ReturnType<typeof PDFiumModule>> & {
  _FPDF_InitLibrary(): void;
  _FPDFText_GetUnicode(text: number, index: number): number;
  _FPDFText_GetMatrix(text: number, index: number, sixFloats: number): number;
  _FPDFText_GetLooseCharBox(text: number, index: number, fourFloats: number): number;
};

const PASSWORD_ERROR = 4;
/** A dense invoice has about 4,000. */
const MAX_LETTERS_A_PAGE = 12_000;

/** In points, with y running down the page. `degrees` is the direction of writing, clockwise. */
export type Letter = Box & { text: string; degrees: number };

function lettersOn(pdfium: Pdfium, page: number) {
  const text = pdfium._FPDFText_LoadPage(page);
  const address = pdfium.wasmExports.malloc(6 * Float32Array.BYTES_PER_ELEMENT);
  const answer = () => new Float32Array(pdfium.HEAPU8.buffer, address, 6);
  const length = Math.min(pdfium._FPDFText_CountChars(text), MAX_LETTERS_A_PAGE);
  return Array.from({ length }, (_, index): Letter => {
    pdfium._FPDFText_GetMatrix(text, index, address);
    const [across = 1, up = 0] = answer();
    pdfium._FPDFText_GetLooseCharBox(text, index, address);
    const [left = 0, top = 0, right = 0, bottom = 0] = answer();
    const letter = String.fromCharCode(pdfium._FPDFText_GetUnicode(text, index));
    return {
      text: letter,
      degrees: (Math.atan2(-up, across) * 180) / Math.PI,
      left,
      top: -top,
      right,
      bottom: -bottom,
    };
  });
}

/** The letters of each of the first pages, in the order that they are drawn. Blank pages are left out. */
export async function lettersOf(pdf: Uint8Array, maxPages: number): Promise<Letter[][] | 'needsPassword'> {
  const pdfium = (await PDFiumModule({})) as Pdfium;
  pdfium._FPDF_InitLibrary();
  const address = pdfium.wasmExports.malloc(pdf.length);
  pdfium.HEAPU8.set(pdf, address);
  const document = pdfium._FPDF_LoadMemDocument(address, pdf.length, 0);
  if (!document) return pdfium._FPDF_GetLastError() === PASSWORD_ERROR ? 'needsPassword' : [];
  const length = Math.min(pdfium._FPDF_GetPageCount(document), maxPages);
  return Array.from({ length }, (_, index) => pdfium._FPDF_LoadPage(document, index))
    .filter((page) => pdfium._FPDFPage_CountObjects(page) > 0)
    .map((page) => lettersOn(pdfium, page));
}

/** Each of the first pages as pixels of four channels, with its longer side as given. */
export async function* drawPages(pdf: Uint8Array, maxPages: number, sidePixels: number) {
  const document = await (await PDFiumLibrary.init()).loadDocument(pdf);
  for (const page of document.pages()) {
    if (page.number >= maxPages) return;
    const { originalWidth, originalHeight } = page.getOriginalSize();
    yield page.render({ scale: sidePixels / Math.max(originalWidth, originalHeight) });
  }
}
