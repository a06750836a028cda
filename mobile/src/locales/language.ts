import { languageOf, type Localized } from '@dental/domain/text/language';
import { getLocales } from 'expo-localization';

export const LANGUAGE = languageOf(getLocales()[0]?.languageTag);

export const inDeviceLanguage = <Words>(words: Localized<Words>) => words[LANGUAGE];
