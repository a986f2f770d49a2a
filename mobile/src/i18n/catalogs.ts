import type { Language } from '../domain/language';
import { en, type Catalog } from './en';

/** Functions, so that Metro's inline requires evaluate only the catalogue in use. */
const CATALOG_LOADERS: Record<Language, () => Catalog> = {
  en: () => en,
  es: () => en,
  pt: () => en,
  fr: () => en,
  de: () => en,
  it: () => en,
  nl: () => en,
};

export function getCatalog(language: Language): Catalog {
  return CATALOG_LOADERS[language]();
}
