import { localized } from '@dental/domain/text/language';
import { inDeviceLanguage } from '../language';

export const TAX_STATEMENT_WORDS = inDeviceLanguage(
  localized(
    {
      title: 'Informe para o IR',
      hint: 'O que foi pago a cada dentista e o que foi reembolsado, para a sua declaração.',
      year: 'Ano',
      save: (year: number) => `Salvar PDF de ${year}`,
    },
    {
      title: 'Income tax statement',
      hint: 'What was paid to each dentist and what was refunded, for your tax return.',
      year: 'Year',
      save: (year) => `Save the PDF for ${year}`,
    },
  ),
);
