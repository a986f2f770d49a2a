import type { Language } from '../domain/language';
import de from './generated/countryNames/de.json';
import en from './generated/countryNames/en.json';
import es from './generated/countryNames/es.json';
import fr from './generated/countryNames/fr.json';
import it from './generated/countryNames/it.json';
import nl from './generated/countryNames/nl.json';
import pt from './generated/countryNames/pt.json';

/** Functions, so that Metro's inline requires evaluate only the names in use. */
const NAME_LOADERS: Record<Language, () => Record<string, string>> = {
  en: () => en,
  es: () => es,
  pt: () => pt,
  fr: () => fr,
  de: () => de,
  it: () => it,
  nl: () => nl,
};

/** Returns names by ISO 3166-1 alpha-2 code, in the alphabetical order of `language`. */
export function getCountryNames(language: Language): Record<string, string> {
  return NAME_LOADERS[language]();
}
