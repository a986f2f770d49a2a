import type { Language } from '../domain/language';
import { de } from './de';
import { en, type Catalog } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { nl } from './nl';
import { pt } from './pt';

/** Functions, so that Metro's inline requires evaluate only the catalogue in use. */
const CATALOG_LOADERS: Record<Language, () => Catalog> = {
  en: () => en,
  es: () => es,
  pt: () => pt,
  fr: () => fr,
  de: () => de,
  it: () => it,
  nl: () => nl,
};

export function getCatalog(language: Language): Catalog {
  return CATALOG_LOADERS[language]();
}
