import { localized } from '@dental/domain/text/language';
import { inBrowserLanguage } from './language';

export const QUEUE_WORDS = inBrowserLanguage(
  localized(
    {
      subtitle: 'Por prazo: o que vence primeiro vem primeiro.',
      search: 'Protocolo, CPF, nome ou dentista',
      toDecide: 'A decidir',
      forAdmin: 'Para administradores',
      waitsForAdmin: 'Aguarda administrador',
      openBy: (name: string) => `Aberto por ${name}`,
      all: 'Todos',
      member: 'Beneficiário',
      protocol: 'Protocolo',
      type: 'Tipo',
      asked: 'Valor pedido',
      due: 'Prazo',
      overdue: (days: number) => (days === 1 ? 'Atrasado 1 dia' : `Atrasado ${days} dias`),
      dueIn: (days: number) => ['Vence hoje', 'Vence amanhã'][days] ?? `Vence em ${days} dias`,
      empty: 'Nenhum pedido aqui',
      emptyHint: 'Os novos aparecem sozinhos.',
      searchHint:
        'Busque pelo fim do protocolo, ou pelo nome ou CPF do beneficiário, de quem recebe ou do dentista.',
      next: 'Próximo pedido',
      noNext: 'Você chegou ao fim desta lista.',
    },
    {
      subtitle: 'By due date, earliest first.',
      search: 'Protocol, CPF, name or dentist',
      toDecide: 'To decide',
      forAdmin: 'For administrators',
      waitsForAdmin: 'Awaits an administrator',
      openBy: (name) => `${name} has it open`,
      all: 'All',
      member: 'Member',
      protocol: 'Protocol',
      type: 'Type',
      asked: 'Asked',
      due: 'Due',
      overdue: (days) => (days === 1 ? '1 day overdue' : `${days} days overdue`),
      dueIn: (days) => ['Due today', 'Due tomorrow'][days] ?? `Due in ${days} days`,
      empty: 'No requests here',
      emptyHint: 'New ones appear by themselves.',
      searchHint:
        "Search by a protocol's last digits, or by the name or CPF of the member, the payee or the dentist.",
      next: 'Next request',
      noNext: 'You reached the end of this list.',
    },
  ),
);
