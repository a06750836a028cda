import { languageOf, type Localized } from '@dental/domain/text/language';

export const LANGUAGE = languageOf(navigator.language);

export const inBrowserLanguage = <Words>(words: Localized<Words>) => words[LANGUAGE];
