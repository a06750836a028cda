import { localized } from '@dental/domain/text/language';
import { inDeviceLanguage } from './language';

export const GLOSSARY_WORDS = inDeviceLanguage(
  localized(
    {
      eyebrow: 'De A a Z',
      title: 'Dicionário',
      hint: 'As palavras do dentista e do plano, explicadas.',
      search: 'Buscar um termo',
      empty: 'Nenhum termo encontrado',
      emptyHint: 'Confira a grafia ou tente só o começo da palavra.',
      related: 'Termos relacionados',
      missing: 'Este termo não está no dicionário',
      showAll: 'Ver todos os termos',
    },
    {
      eyebrow: 'A to Z',
      title: 'Dictionary',
      hint: 'Dental and insurance words, explained in Portuguese.',
      search: 'Search for a term',
      empty: 'No term found',
      emptyHint: 'Check the spelling, or try just the start of the word.',
      related: 'Related terms',
      missing: 'This term is not in the dictionary',
      showAll: 'See all terms',
    },
  ),
);
