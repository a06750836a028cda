import { languageOf, type Localized } from '@dental/domain/text/language';
import { deviceLocale } from '@/utils/deviceLocale';

export const LANGUAGE = languageOf(deviceLocale());

export const inDeviceLanguage = <Words>(words: Localized<Words>) => words[LANGUAGE];
