import { localized } from '@dental/domain/text/language';
import { inBrowserLanguage } from './language';

export const TREATMENT_WORDS = inBrowserLanguage(
  localized(
    {
      treatments: 'Tratamentos',
      provider: 'Prestador',
      procedures: 'Procedimentos',
      tooth: (tooth: number) => `dente ${tooth}`,
      started: 'Início',
      change: 'Mudar status',
      newStatus: 'Novo status',
      notified: 'O beneficiário vê a mudança no aplicativo. Nenhum e-mail é enviado.',
      choose: 'Escolha',
      since: (status: string, at: string) => `${status} desde ${at}`,
      save: 'Salvar',
      empty: 'Nenhum tratamento na rede',
    },
    {
      treatments: 'Treatments',
      provider: 'Provider',
      procedures: 'Procedures',
      tooth: (tooth) => `tooth ${tooth}`,
      started: 'Started',
      change: 'Change status',
      newStatus: 'New status',
      notified: 'The member sees the change in the app. No e-mail is sent.',
      choose: 'Choose',
      since: (status, at) => `${status} since ${at}`,
      save: 'Save',
      empty: 'No treatments in the network',
    },
  ),
);
