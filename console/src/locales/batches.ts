import { localized } from '@dental/domain/text/language';
import { inBrowserLanguage } from './language';

export const BATCH_WORDS = inBrowserLanguage(
  localized(
    {
      subtitle: 'Reúna os reembolsos aprovados, envie a planilha ao banco e marque o lote como pago.',
      waiting: (count: number) =>
        count === 1
          ? '1 reembolso aprovado aguarda um lote'
          : `${count} reembolsos aprovados aguardam um lote`,
      noneWaiting: 'Nenhum reembolso aprovado aguarda um lote',
      create: 'Criar lote',
      created: (number: number) => `Lote ${number} criado. Baixe a planilha para o banco.`,
      batch: 'Lote',
      createdAt: 'Criado em',
      refunds: 'Reembolsos',
      total: 'Total',
      toPay: 'A pagar',
      paidOn: (date: string) => `Pago em ${date}`,
      download: 'Planilha',
      fileName: (number: number) => `lote-${number}.xlsx`,
      payQuestion: (number: number) => `Marcar o lote ${number} como pago?`,
      payConsequence: (total: string) =>
        `Confirme só depois que o banco transferir ${total}. Cada beneficiário é notificado, e não há como desfazer.`,
      empty: 'Nenhum lote ainda',
      emptyHint: 'Aprove um reembolso e crie o primeiro lote.',
    },
    {
      subtitle: 'Gather approved refunds, send the spreadsheet to the bank, then mark the batch as paid.',
      waiting: (count) =>
        count === 1 ? '1 approved refund waits for a batch' : `${count} approved refunds wait for a batch`,
      noneWaiting: 'No approved refund waits for a batch',
      create: 'Create batch',
      created: (number) => `Batch ${number} created. Download its spreadsheet for the bank.`,
      batch: 'Batch',
      createdAt: 'Created',
      refunds: 'Refunds',
      total: 'Total',
      toPay: 'To pay',
      paidOn: (date) => `Paid on ${date}`,
      download: 'Spreadsheet',
      fileName: (number) => `batch-${number}.xlsx`,
      payQuestion: (number) => `Mark batch ${number} as paid?`,
      payConsequence: (total) =>
        `Confirm only once the bank has transferred ${total}. Each member is notified, and this cannot be undone.`,
      empty: 'No batches yet',
      emptyHint: 'Approve a refund, then create the first batch.',
    },
  ),
);
