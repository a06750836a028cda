import { localized } from '@dental/domain/text/language';
import { inBrowserLanguage } from './language';

export const SHORTCUT_WORDS = inBrowserLanguage(
  localized(
    {
      title: 'Atalhos de teclado',
      short: 'Atalhos',
      enabled: 'Usar atalhos de uma tecla',
      keys: {
        '/': 'Buscar',
        'J, K': 'Linha seguinte, linha anterior',
        N: 'Próximo pedido',
        F: 'Próximo arquivo',
        D: 'Ir para a decisão',
        'Ctrl + Enter': 'Enviar a decisão',
      },
    },
    {
      title: 'Keyboard shortcuts',
      short: 'Shortcuts',
      enabled: 'Use single-key shortcuts',
      keys: {
        '/': 'Search',
        'J, K': 'Next row, previous row',
        N: 'Next request',
        F: 'Next file',
        D: 'Go to the decision',
        'Ctrl + Enter': 'Send the decision',
      },
    },
  ),
);
