export const LANGUAGES = ['pt', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The language for a tag such as `en-GB`. Anything but English gets Portuguese. */
export function languageOfTag(tag: string | null | undefined): Language {
  return /^en\b/i.test(tag ?? '') ? 'en' : 'pt';
}
