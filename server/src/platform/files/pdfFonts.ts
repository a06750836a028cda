import { createRequire } from 'node:module';

/** The built-in fonts hold Windows-1252 alone, which misspells many names. */
const WEIGHTS = { regular: '400Regular', bold: '600SemiBold' };

export type FontName = keyof typeof WEIGHTS;

async function parseFonts() {
  const { openSync } = await import('fontkit');
  const { resolve } = createRequire(import.meta.url);
  return Object.entries(WEIGHTS).map(([name, weight]) => ({
    name,
    font: openSync(resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`)),
  }));
}

let fonts: ReturnType<typeof parseFonts> | undefined;

/** Parsed once, as that costs more than drawing a document. */
export async function addFonts(pdf: PDFKit.PDFDocument) {
  // pdfkit takes a parsed font, though its types name only files.
  for (const { name, font } of await (fonts ??= parseFonts())) pdf.registerFont(name, font as never);
}
