import { getCountryNames } from '../../data/countryNames';
import type { Language } from '../language';
import { foldText } from '../text/fold';

const ALIASES: Record<string, string> = {
  AE: 'UAE',
  GB: 'UK Great Britain England Scotland Wales Großbritannien Inglaterra',
  NL: 'Holland Holanda',
  TR: 'Turkey',
  US: 'USA America EUA EEUU',
};

function normalizeName(name: string): string {
  return foldText(name)
    .replaceAll('.', '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/**
 * Returns a function from a query to the matching country codes. A country matches when the query
 * starts a word of its name in `language`, of its English name or of an alias, or is its code.
 */
export function createCountrySearch(language: Language): (query: string) => string[] {
  const countries = Object.entries(getCountryNames(language)).map(([code, name]) => ({
    code,
    searchText: ` ${normalizeName([name, getCountryNames('en')[code], ALIASES[code], code].join(' '))}`,
  }));
  return query => {
    const prefix = ` ${normalizeName(query)}`;
    return countries
      .filter(country => country.searchText.includes(prefix))
      .map(country => country.code);
  };
}
