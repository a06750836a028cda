import { buffer } from 'node:stream/consumers';
import { MARK } from '@dental/domain/look/mark';
import { PALETTES, TEAL, type Tone } from '@dental/domain/look/palette';
import { LANGUAGE_TAGS, type Language } from '@dental/domain/text/language';
import PdfDocument from 'pdfkit';
import { addFonts, type FontName } from './pdfFonts';

/** A row with no value is left out. */
export type Section = { heading: string; rows: [label: string, value: string | null | false][] };

export type Sheet = {
  language?: Language;
  eyebrow: string;
  title: string;
  subtitle?: string;
  status?: { name: string; tone: Tone | 'neutral' };
  sections: Section[];
  /** Two lines at most, at the foot of every page. */
  footer: string;
};

type Pdf = PDFKit.PDFDocument;
type Style = { font: FontName; size: number; color: string };

const MARGIN = 56;
const FOOT_HEIGHT = 76;
const LABEL_WIDTH = 132;
const COLORS = PALETTES.light;

const STYLES = {
  eyebrow: { font: 'bold', size: 10, color: COLORS.brand },
  title: { font: 'bold', size: 22, color: COLORS.ink },
  heading: { font: 'bold', size: 12, color: COLORS.ink },
  label: { font: 'regular', size: 10, color: COLORS.muted },
  value: { font: 'regular', size: 10, color: COLORS.ink },
  footer: { font: 'regular', size: 8, color: COLORS.muted },
} satisfies Record<string, Style>;

const EMOJI_OR_INVISIBLE =
  /\p{Extended_Pictographic}\ufe0f|[\p{Emoji_Presentation}\p{Default_Ignorable_Code_Point}]|\u20e3/gu;

/** The font has no emoji, a run of blank lines would print blank pages, and pdfkit is slow to split a huge word. */
const printable = (text: string) =>
  text
    .normalize('NFC')
    .replace(EMOJI_OR_INVISIBLE, '')
    .replace(/[\p{Cc} ]+/gu, (gap) => (gap.includes('\n') ? '\n' : ' '))
    .replace(/\S{80}(?=\S)/gu, '$&\n')
    .trim();

const pen = (pdf: Pdf, { font, size, color }: Style) => pdf.font(font).fontSize(size).fillColor(color);

const write = (pdf: Pdf, text: string, style: Style, x = MARGIN, y = pdf.y) =>
  pen(pdf, style).text(printable(text), x, y, { lineGap: 2, paragraphGap: 2 });

const rule = (pdf: Pdf, y: number) =>
  pdf
    .moveTo(MARGIN, y)
    .lineTo(pdf.page.width - MARGIN, y)
    .lineWidth(0.75)
    .stroke(COLORS.line);

function drawStatus(pdf: Pdf, { name, tone }: NonNullable<Sheet['status']>) {
  const color = COLORS[tone === 'neutral' ? 'muted' : tone];
  const width = pen(pdf, { ...STYLES.heading, color }).widthOfString(name) + 24;
  const [x, y] = [pdf.page.width - MARGIN - width, pdf.y];
  pdf.save().roundedRect(x, y, width, 26, 13).fillOpacity(0.1).fill(color).restore();
  pdf.text(name, x + 12, y + 6, { lineBreak: false }).y = y;
}

function drawHead(pdf: Pdf, { eyebrow, title, subtitle, status }: Sheet) {
  pdf.save().translate(MARGIN, MARGIN).scale(0.5).translate(-6, -12).path(MARK.tooth).fill(TEAL);
  pdf.path(MARK.smile).lineWidth(MARK.smileWidth).lineCap('round').stroke(COLORS.page).restore();
  write(pdf, eyebrow, STYLES.eyebrow, MARGIN + 26).y += 16;
  if (status) drawStatus(pdf, status);
  write(pdf, title, STYLES.title);
  if (subtitle) write(pdf, subtitle, { ...STYLES.value, size: 12 });
}

function drawSection(pdf: Pdf, { heading, rows }: Section) {
  const makeRoom = (points: number) => pdf.y + points > pdf.page.maxY() && pdf.addPage();
  pdf.y += 16;
  makeRoom(72);
  rule(write(pdf, heading, STYLES.heading), pdf.y).y += 8;
  for (const [label, value] of rows) {
    if (!value) continue;
    makeRoom(32);
    const top = pdf.y;
    write(pdf, label, STYLES.label);
    write(pdf, value, STYLES.value, MARGIN + LABEL_WIDTH, top).y += 3;
  }
}

function drawFeet(pdf: Pdf, footer: string) {
  const { count } = pdf.bufferedPageRange();
  for (let index = 0; index < count; index++) {
    // Text below the bottom margin would start another page.
    pdf.switchToPage(index).margins.bottom = 0;
    const top = pdf.page.height - FOOT_HEIGHT + 20;
    write(rule(pdf, top - 8), footer, STYLES.footer, MARGIN, top);
    pdf.text(`${index + 1}/${count}`, MARGIN, top, { align: 'right' });
  }
}

/** An A4 document of labelled rows under headings. */
export async function drawPdf(sheet: Sheet): Promise<Uint8Array> {
  const pdf = new PdfDocument({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: FOOT_HEIGHT },
    bufferPages: true,
    lang: LANGUAGE_TAGS[sheet.language ?? 'pt'],
    info: { Title: [sheet.title, sheet.subtitle].filter(Boolean).join(' · ') },
  });
  await addFonts(pdf);
  drawHead(pdf, sheet);
  for (const section of sheet.sections) drawSection(pdf, section);
  drawFeet(pdf, sheet.footer);
  pdf.end();
  return buffer(pdf);
}
