import { localized } from '@dental/domain/text/language';
import { inDeviceLanguage } from './language';

export const COMMON_WORDS = inDeviceLanguage(
  localized(
    {
      back: 'Voltar',
      close: 'Fechar',
      cancel: 'Cancelar',
      retry: 'Tentar de novo',
      loading: 'Carregando…',
      clearSearch: 'Limpar a busca',
      loadFailed: 'Não foi possível carregar',
      unreachable: 'Sem conexão com o servidor. Confira sua internet e tente de novo.',
      timeout: 'O servidor demorou demais para responder. Tente de novo.',
      unavailable: 'Nosso serviço está fora do ar no momento. Tente de novo mais tarde.',
      unexpected: 'Algo deu errado. Tente de novo.',
      offline: 'Offline',
      offlineSince: (time: string) => `Offline – última atualização ${time}`,
      ahead: (step: string) => `Etapa futura: ${step}`,
      crashed: 'Esta tela não abriu',
      crashedHint: 'A falha foi do aplicativo. O que você já tinha salvo continua guardado.',
    },
    {
      back: 'Back',
      close: 'Close',
      cancel: 'Cancel',
      retry: 'Try again',
      loading: 'Loading…',
      clearSearch: 'Clear the search',
      loadFailed: 'Could not load this',
      unreachable: 'No connection to the server. Check your internet and try again.',
      timeout: 'The server took too long to answer. Try again.',
      unavailable: 'Our service is down at the moment. Try again later.',
      unexpected: 'Something went wrong. Try again.',
      offline: 'Offline',
      offlineSince: (time) => `Offline – last updated ${time}`,
      ahead: (step) => `Still to come: ${step}`,
      crashed: 'This screen did not open',
      crashedHint: 'The fault is in the app. What you had saved is still there.',
    },
  ),
);
