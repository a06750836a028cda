import { formatPhone } from '@dental/domain/input/display';
import { isSecurityNews, type RequestNews } from '@dental/domain/rules/mail';
import type { Config } from '../../platform/config';

// A mailbox may be shared, so these name no person, dentist, procedure, document or amount.
// They are in Portuguese alone, as a member's language is not on file.
const WORDS: Record<RequestNews, [subject: string, text: string]> = {
  documents_needed: [
    'faltam documentos no seu pedido',
    'Precisamos de mais documentos para analisar o seu pedido.',
  ],
  decided: ['seu pedido foi analisado', 'Terminamos a análise do seu pedido.'],
  corrected: ['seu pedido foi corrigido', 'Corrigimos a decisão sobre o seu pedido.'],
  paid: ['seu pedido foi pago', 'Enviamos o pagamento do seu pedido.'],
  payment_returned: [
    'o banco devolveu o pagamento do seu pedido',
    'O banco devolveu o pagamento do seu pedido. Informe novos dados para receber.',
  ],
  payout_changed: [
    'os dados de pagamento do seu pedido foram alterados',
    'Os dados para receber o pagamento do seu pedido foram alterados.',
  ],
  reminder: [
    'seu pedido aguarda a sua resposta',
    'O seu pedido ainda aguarda a sua resposta para continuar.',
  ],
};

export function requestMailWords(
  { insurer, publicUrl, port }: Config,
  { news, protocol }: { news: RequestNews; protocol: string },
  path: string,
) {
  const [subject, text] = WORDS[news];
  const phone = formatPhone(insurer.servicePhone);
  return {
    subject: `${insurer.name}: ${subject}`,
    text: [
      `${text}\nProtocolo ${protocol}`,
      `Veja a situação atual:\n${publicUrl ?? `http://localhost:${port}`}${path}`,
      isSecurityNews(news)
        ? `Se não foi você, ligue agora para ${phone}.`
        : `Dúvidas: ${phone}. Para não receber estes avisos, desligue as notificações em Perfil, no aplicativo.`,
    ].join('\n\n'),
  };
}
