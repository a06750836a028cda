import { randomInt } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { addDays, dayOf, formatDate } from '@dental/domain/input/dates';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { drawPages } from '../../src/platform/files/text/pdfium';

/** What `invoicePdf` says by default, as the demo's holder reads it. */
export const INVOICE_READING = {
  providerName: 'Clínica Dente de Leão Ltda',
  providerTaxId: '11222333000181',
  providerCro: 'CRO-SP 45678',
  serviceDate: addDays(dayOf(Date.now()), -4),
  amountBRL: 390,
  memberId: 'rafael',
  procedureCodes: ['85100200', '84000198'],
};

type InvoiceOptions = { serial?: number; patient?: string; stamp?: string; userPassword?: string };

/** A made-up town's invoice: a ruled form, with each label over its value. */
export function invoicePdf(options: InvoiceOptions = {}) {
  const { serial = randomInt(1e5, 1e6), patient = 'Rafael Albuquerque Teles', stamp, userPassword } = options;
  const rows = [
    ['PREFEITURA DE VILA FICTÍCIA\nNOTA FISCAL DE SERVIÇOS ELETRÔNICA - NFS-e'],
    [
      `Número da nota\n${serial}`,
      `Data de emissão\n${formatDate(INVOICE_READING.serviceDate)}`,
      'Código de verificação\nAB12-CD34',
    ],
    ['PRESTADOR DE SERVIÇOS'],
    [
      `Razão social\n${INVOICE_READING.providerName}`,
      'CPF/CNPJ\n11.222.333/0001-81',
      'Inscrição municipal\n3.456.789-0',
    ],
    ['Endereço\nRua dos Exemplos, 500, sala 12', 'Município\nVila Fictícia - SP', 'Telefone\n(11) 3000-0000'],
    ['TOMADOR DE SERVIÇOS'],
    ['Nome\nMarina Albuquerque Teles', 'CPF/CNPJ\n000.000.101-54', 'E-mail\nmarina@example.test'],
    ['Endereço\nRua dos Exemplos, 120, apto 42', 'Município\nSão Paulo - SP', 'CEP\n04022-020'],
    ['DISCRIMINAÇÃO DOS SERVIÇOS'],
    [
      `Restauração em resina, 2 faces, dente 26 - R$ 230,00\nLimpeza - R$ 160,00\nPaciente: ${patient}\nDra. Helena Sampaio, CRO-SP 45678`,
    ],
    ['Código do serviço\n04.12 - Odontologia'],
    ['Valor dos serviços\nR$ 390,00', 'Deduções\nR$ 0,00', 'Base de cálculo\nR$ 390,00', 'Alíquota\n2,00%'],
    ['ISS retido\nR$ 7,80', 'IRRF\nR$ 0,00', 'Outras retenções\nR$ 0,00', 'Valor líquido\nR$ 382,20'],
    [
      'OUTRAS INFORMAÇÕES\nDocumento fictício, sem valor fiscal. Valor aproximado dos tributos: R$ 52,46 (13,45%).\nA autenticidade de uma nota pode ser verificada pela consulta do seu código no portal da prefeitura.',
    ],
  ];
  const document = new PDFDocument({ size: 'A4', userPassword }).fontSize(9).lineWidth(0.5);
  let top = 40;
  for (const row of rows) {
    const width = 515 / row.length;
    const height = 10 + 14 * Math.max(...row.map((cell) => cell.split('\n').length));
    row.forEach((cell, column) => {
      const left = 40 + column * width;
      document
        .rect(left, top, width, height)
        .stroke()
        .text(cell, left + 4, top + 6, { lineGap: 4 });
    });
    top += height;
  }
  if (stamp)
    document
      .rotate(-40, { origin: [300, 400] })
      .fontSize(70)
      .opacity(0.3)
      .text(stamp, 80, 350);
  document.end();
  return buffer(document);
}

/** The page as a 12-megapixel camera sees it: askew on a desk, in dim light and a little out of focus. */
export async function photoOf(pdf: Buffer, degrees = 3) {
  const { data, width, height } = (await drawPages(pdf, 1, 3600).next()).value!;
  return sharp(data, { raw: { width, height, channels: 4 } })
    .rotate(degrees, { background: '#654' })
    .linear(0.6, 40)
    .blur(1.2)
    .jpeg()
    .toBuffer();
}
