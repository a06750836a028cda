import { buffer } from 'node:stream/consumers';
import { PALETTES } from '@dental/domain/look/palette';

/** A row with no value is left out. */
export type Section = { heading: string; rows: [label: string, value: string | null | false][] };
export type Sheet = { eyebrow: string; title: string; sections: Section[]; footer: string };

const MARGIN = 56;
const LABEL_WIDTH = 130;
const { brand, ink, muted } = PALETTES.light;

/** The built-in fonts hold Windows-1252 alone, and would draw anything else as other letters. */
const drawable = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[^\n -~\u00a0-\u00ff€‘’“”•–—…]/gu, (other) => (/\s/.test(other) ? ' ' : '?'));

/** An A4 document of labelled rows under headings. */
export async function drawPdf({ eyebrow, title, sections, footer }: Sheet) {
  const { default: PdfDocument } = await import('pdfkit');
  const pdf = new PdfDocument({ size: 'A4', margin: MARGIN, info: { Title: title } });
  const write = (text: string, font: string, size: number, color: string, x = MARGIN, y?: number) =>
    pdf.font(font).fontSize(size).fillColor(color).text(drawable(text), x, y, { lineGap: 3 });
  const makeRoom = (points: number) => pdf.y + points > pdf.page.maxY() && pdf.addPage();

  write(eyebrow, 'Helvetica-Bold', 11, brand);
  write(title, 'Helvetica-Bold', 18, ink);
  for (const { heading, rows } of sections) {
    pdf.moveDown();
    makeRoom(60);
    write(heading, 'Helvetica-Bold', 13, brand).moveDown(0.3);
    for (const [label, value] of rows) {
      if (!value) continue;
      makeRoom(20);
      const top = pdf.y;
      write(label, 'Helvetica', 10, muted);
      write(value, 'Helvetica', 10, ink, MARGIN + LABEL_WIDTH, top).moveDown(0.3);
    }
  }
  pdf.moveDown(2);
  write(footer, 'Helvetica', 9, muted).end();
  return buffer(pdf);
}
