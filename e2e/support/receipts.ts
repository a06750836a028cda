import { buffer } from 'node:stream/consumers';
import { formatDate } from '@dental/domain/input/dates';
import { formatCpf } from '@dental/domain/input/display';
import PDFDocument from 'pdfkit';
import type { SentFile } from './api';

type Receipt = {
  clinic: string;
  patient: { name: string; cpf: string };
  date: string;
  amount: string;
  services: string[];
  userPassword?: string;
};

/** A made-up clinic's receipt, as a PDF with text. */
export async function receiptPdf(name: string, receipt: Receipt): Promise<SentFile> {
  const { clinic, patient, date, amount, services, userPassword } = receipt;
  const document = new PDFDocument({ size: 'A4', userPassword });
  const lines = [
    'RECIBO',
    `Prestador: ${clinic}`,
    'CNPJ: 11.222.333/0001-81',
    'CRO-SP 45678',
    `Paciente: ${patient.name}`,
    `CPF: ${formatCpf(patient.cpf)}`,
    `Data do atendimento: ${formatDate(date)}`,
    'Descrição dos serviços',
    ...services,
    `Valor total: R$ ${amount}`,
  ];
  document.text(lines.join('\n'), { lineGap: 10 }).end();
  return { name, mimeType: 'application/pdf', buffer: await buffer(document) };
}
