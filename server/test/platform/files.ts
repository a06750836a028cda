import { randomUUID } from 'node:crypto';

/** A PDF of one blank page. The comment makes it unlike any other, and as large as wanted. */
export function pdfOf(comment: string = randomUUID()) {
  const objects = [
    '/Catalog /Pages 2 0 R',
    '/Pages /Kids [3 0 R] /Count 1',
    '/Page /Parent 2 0 R /MediaBox [0 0 200 200]',
  ];
  let body = `%PDF-1.4\n% ${comment}\n`;
  let table = 'xref\n0 4\n0000000000 65535 f \n';
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj <</Type ${object}>> endobj\n`;
  }
  return Buffer.from(`${body}${table}trailer <</Size 4 /Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`);
}
