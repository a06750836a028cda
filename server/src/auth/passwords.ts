import { localized } from '@dental/domain/text/language';
import { fold } from '@dental/domain/text/search';
import { invalid } from '../platform/refusal';
import { MIN_PASSWORD_LENGTH } from './text';

const TOO_SHORT = localized(
  `Use ${MIN_PASSWORD_LENGTH} caracteres ou mais.`,
  `Use ${MIN_PASSWORD_LENGTH} characters or more.`,
);
const GUESSABLE = localized(
  'Esta senha é fácil de adivinhar. Não use só números, como CPF ou datas, nem uma letra repetida.',
  'This password is easy to guess. Do not use digits alone, such as a CPF or a date, or one repeated letter.',
);
const COMMON = localized(
  'Esta senha é muito comum, mesmo com números ou símbolos. Junte duas ou três palavras.',
  'This password is too common, even with digits or symbols. Put two or three words together.',
);

/** What Brazilians, and a dental plan's members, add to the world's list. */
// prettier-ignore
const LOCAL_FAVOURITES = [
  'mudar', 'trocar', 'acesso', 'entrar', 'bemvindo', 'novasenha', 'senhanova', 'senhaforte', 'senhasenha',
  'odonto', 'dente', 'dentes', 'sorriso', 'plano', 'saude', 'reembolso',
  'deus', 'deusefiel', 'deuseamor', 'jesuscristo', 'jesusteama', 'euteamo', 'meuamor',
  'corinthians', 'saopaulo', 'fluminense', 'botafogo', 'vascodagama', 'cruzeiro', 'atletico', 'internacional',
];

/** "Senha@123" is "senha": digits and symbols around a common word are the first thing that a guesser tries. */
async function isCommon(password: string) {
  // Loaded on first use, as it takes megabytes and most runs set no password.
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const plain = fold(password).replaceAll(' ', '');
  const word = plain.replace(/^\P{L}+|\P{L}+$/gu, '');
  return [LOCAL_FAVOURITES, dictionary['passwords-common']].some(
    (list) => list.includes(plain) || list.includes(word),
  );
}

export async function refuseWeakPassword(password: string) {
  if ([...password].length < MIN_PASSWORD_LENGTH) throw invalid({ password: TOO_SHORT });
  if (/^([\d\s./-]+|(.)\2+)$/u.test(password)) throw invalid({ password: GUESSABLE });
  if (await isCommon(password)) throw invalid({ password: COMMON });
}
