import { localized } from '@dental/domain/text/language';
import { inBrowserLanguage } from './language';

export const QUEUE_WORDS = inBrowserLanguage(
  localized(
    {
      subtitle: 'Por prazo: o que vence primeiro vem primeiro.',
      search: 'Protocolo, CPF ou nome',
      toDecide: 'A decidir',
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
      searchHint: 'Confira o protocolo, o CPF ou o nome, ou escolha outro status.',
      next: 'Próximo pedido',
      noNext: 'Você chegou ao fim desta lista.',
    },
    {
      subtitle: 'By due date, earliest first.',
      search: 'Protocol, CPF or name',
      toDecide: 'To decide',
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
      searchHint: 'Check the protocol, CPF or name, or choose another status.',
      next: 'Next request',
      noNext: 'You reached the end of this list.',
    },
  ),
);
