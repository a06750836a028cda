export type Language = 'pt' | 'en';

/** The same words in both languages. Portuguese sets the shape, so English can miss no key. */
export type Localized<Words> = Record<Language, Words>;

export const localized = <Words>(pt: Words, en: NoInfer<Words>): Localized<Words> => ({ pt, en });

export const LANGUAGE_TAGS: Localized<string> = { pt: 'pt-BR', en: 'en' };

/** Portuguese, unless the first choice of a locale tag or an `Accept-Language` header is English. */
export const languageOf = (tags: string | null | undefined): Language =>
  /^\s*en\b/i.test(tags ?? '') ? 'en' : 'pt';
