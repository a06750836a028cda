import { formatInstant } from '@dental/domain/input/dates';
import { formatPhone } from '@dental/domain/input/display';
import { DISQUE_ANS_PHONE } from '@dental/domain/rules/card';
import type { Language } from '@dental/domain/text/language';
import type { Context } from '../context';
import { PRINTOUT_WORDS } from './printoutText';

/** What heads and foots each of the insurer's PDFs. `name` tells a loose page's document. */
export function letterheadOf({ config: { insurer }, now }: Context, name: string, language: Language) {
  const words = PRINTOUT_WORDS[language];
  return {
    language,
    eyebrow: [insurer.name, `ANS ${insurer.ansRegistration}`, ...(insurer.isDemo ? [words.demo] : [])].join(
      ' · ',
    ),
    footer: `${name} · ${words.issued} ${formatInstant(now())}
      ${words.service} ${formatPhone(insurer.servicePhone)} · Disque ANS ${formatPhone(DISQUE_ANS_PHONE)}`,
  };
}
