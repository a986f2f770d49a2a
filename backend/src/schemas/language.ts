export const LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'it', 'nl'] as const;

export type Language = (typeof LANGUAGES)[number];
