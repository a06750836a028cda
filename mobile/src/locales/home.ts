import { localized } from '@dental/domain/text/language';
import { inDeviceLanguage } from './language';

export const HOME_WORDS = inDeviceLanguage(
  localized(
    {
      greeting: (name: string) => `Olá, ${name}`,
      beneficiary: 'Beneficiário',
      notifications: (unread: number) =>
        unread === 0 ? 'Notificações' : `Notificações, ${unread} ${unread === 1 ? 'não lida' : 'não lidas'}`,
      services: 'Seu plano',
      tabs: {
        index: 'Início',
        card: 'Carteirinha',
        network: 'Rede',
        reimbursement: 'Reembolso',
        profile: 'Perfil',
      },
      tiles: {
        card: 'Carteirinha',
        network: 'Buscar dentista',
        treatments: 'Histórico',
        coverage: 'Cobertura',
        requests: 'Reembolso',
        glossary: 'Dicionário',
        contact: 'Contato',
        profile: 'Perfil',
      },
    },
    {
      greeting: (name) => `Hello, ${name}`,
      beneficiary: 'Beneficiary',
      notifications: (unread) => (unread === 0 ? 'Notifications' : `Notifications, ${unread} unread`),
      services: 'Your plan',
      tabs: {
        index: 'Home',
        card: 'Card',
        network: 'Network',
        reimbursement: 'Reimbursement',
        profile: 'Profile',
      },
      tiles: {
        card: 'Card',
        network: 'Find provider',
        treatments: 'History',
        coverage: 'Coverage',
        requests: 'Reimbursement',
        glossary: 'Dictionary',
        contact: 'Contact',
        profile: 'Profile',
      },
    },
  ),
);
