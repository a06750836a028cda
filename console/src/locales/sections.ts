import { localized } from '@dental/domain/text/language';
import { inBrowserLanguage } from './language';

export const SECTION_NAMES = inBrowserLanguage(
  localized(
    {
      requests: 'Pedidos',
      batches: 'Pagamentos',
      chats: 'Conversas',
      members: 'Beneficiários',
      imports: 'Importações',
      accounts: 'Equipe',
      audit: 'Auditoria',
    },
    {
      requests: 'Requests',
      batches: 'Payments',
      chats: 'Chats',
      members: 'Members',
      imports: 'Imports',
      accounts: 'Staff',
      audit: 'Audit log',
    },
  ),
);
