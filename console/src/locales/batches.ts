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
      taxYear: 'Reembolsos do ano',
      taxHint: 'Por pessoa e dentista, o que foi pago e reembolsado. Serve à DMED.',
      taxDownload: 'Baixar reembolsos do ano',
      batch: 'Lote',
      createdAt: 'Criado em',
      refunds: 'Reembolsos',
      total: 'Total',
      paidOn: (date: string) => `Pago em ${date}`,
      download: 'Planilha',
      fileName: (number: number) => `lote-${number}.xlsx`,
      payQuestion: (number: number) => `Marcar o lote ${number} como pago?`,
      payConsequence: (total: string) =>
        `Confirme só depois que o banco transferir ${total}. Cada beneficiário vê o pagamento no aplicativo. Marque antes as linhas que o banco devolveu.`,
      count: (count: number) => (count === 1 ? '1 reembolso' : `${count} reembolsos`),
      returnedCount: (count: number) => (count === 1 ? '1 devolvido' : `${count} devolvidos`),
      marked: (count: number) =>
        `Confira os dados de pagamento de ${count === 1 ? '1 linha marcada' : `${count} linhas marcadas`} antes de enviar a planilha ao banco.`,
      search: 'Protocolo, nome ou CPF',
      amount: 'Valor',
      emptied: 'Nada a pagar',
      states: { batched: 'A pagar', paid: 'Pago', left_out: 'Fora do lote', returned: 'Devolvido' },
      leaveOut: 'Tirar do lote',
      leaveOutQuestion: (amount: string, payee: string) => `Tirar do lote ${amount} para ${payee}?`,
      leaveOutConsequence:
        'O reembolso entra no próximo lote. Se o banco já recebeu a planilha com esta linha, tire-a lá primeiro, ou ela será paga duas vezes.',
      leaveOutReason: 'Motivo (opcional)',
      empty: 'Nenhum lote ainda',
      emptyHint: 'Aprove um reembolso e crie o primeiro lote.',
    },
    {
      subtitle: 'Gather approved refunds, send the spreadsheet to the bank, then mark the batch as paid.',
      waiting: (count) =>
        count === 1 ? '1 approved refund waits for a batch' : `${count} approved refunds wait for a batch`,
      noneWaiting: 'No approved refund waits for a batch',
      create: 'Create batch',
      taxYear: "A year's refunds",
      taxHint: 'What was paid and refunded, by person and dentist. It serves the DMED.',
      taxDownload: "Download the year's refunds",
      batch: 'Batch',
      createdAt: 'Created',
      refunds: 'Refunds',
      total: 'Total',
      paidOn: (date) => `Paid on ${date}`,
      download: 'Spreadsheet',
      fileName: (number) => `batch-${number}.xlsx`,
      payQuestion: (number) => `Mark batch ${number} as paid?`,
      payConsequence: (total) =>
        `Confirm only once the bank has transferred ${total}. Each member sees the payment in the app. First mark the rows that the bank returned.`,
      count: (count) => (count === 1 ? '1 refund' : `${count} refunds`),
      returnedCount: (count) => `${count} returned`,
      marked: (count) =>
        `Check the payout data of ${count === 1 ? '1 marked row' : `${count} marked rows`} before you send the spreadsheet to the bank.`,
      search: 'Protocol, name or CPF',
      amount: 'Amount',
      emptied: 'Nothing to pay',
      states: { batched: 'To pay', paid: 'Paid', left_out: 'Left out', returned: 'Returned' },
      leaveOut: 'Leave out',
      leaveOutQuestion: (amount, payee) => `Leave out ${amount} for ${payee}?`,
      leaveOutConsequence:
        'The refund joins the next batch. If the bank already has a spreadsheet with this row, remove it there first, or it will be paid twice.',
      leaveOutReason: 'Reason (optional)',
      empty: 'No batches yet',
      emptyHint: 'Approve a refund, then create the first batch.',
    },
  ),
);
