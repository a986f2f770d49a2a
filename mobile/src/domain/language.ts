export const LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'it', 'nl'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language of `languageTags` (BCP 47), or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const languageCode = languageTag.toLowerCase().split(/[-_]/)[0];
    const language = LANGUAGES.find(candidate => candidate === languageCode);
    if (language) return language;
  }
  return 'en';
}

export const LANGUAGE_ENDONYMS: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  nl: 'Nederlands',
};
