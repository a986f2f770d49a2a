import type { Language } from '../domain/language';
import de from './generated/countryNames/de.json';
import en from './generated/countryNames/en.json';
import es from './generated/countryNames/es.json';
import fr from './generated/countryNames/fr.json';
import it from './generated/countryNames/it.json';
import nl from './generated/countryNames/nl.json';
import pt from './generated/countryNames/pt.json';

/** Names by ISO 3166-1 alpha-2 code, in the alphabetical order of each language. */
export const COUNTRY_NAMES: Record<Language, Record<string, string>> = {
  en,
  es,
  pt,
  fr,
  de,
  it,
  nl,
};
