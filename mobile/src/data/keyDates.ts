import type { KeyDate } from '../domain/trends/keyDate';
import { ENCODED_KEY_DATES, listKeyDateDescriptions } from './generated/keyDates';

const keyDatesByCountry = new Map<string, readonly KeyDate[]>();

/** Returns the key dates that ship with the app, decoding a country on its first use. */
export function getBundledKeyDates(country: string): readonly KeyDate[] {
  const keyDates = keyDatesByCountry.get(country) ?? decodeKeyDates(country);
  keyDatesByCountry.set(country, keyDates);
  return keyDates;
}

function decodeKeyDates(country: string): KeyDate[] {
  const descriptions = listKeyDateDescriptions();
  const pairs = ENCODED_KEY_DATES[country]?.split(' ') ?? [];
  return pairs.flatMap(pair => {
    const [date, index] = pair.split(':');
    const description = descriptions[Number(index)];
    if (!date || !description) return [];
    const [title, titles, tags] = description;
    return { date, country, title, titles, tags };
  });
}
