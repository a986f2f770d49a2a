import { expect, test } from 'vitest';
import { COUNTRY_CODES } from '../schemas/country.ts';
import { keyDateSchema } from '../schemas/keyDate.ts';
import { LANGUAGES } from '../schemas/language.ts';
import { listKeyDates } from './keyDates.ts';

const listByDate = (country, date) =>
  listKeyDates(country, Number(date.slice(0, 4))).filter(keyDate => keyDate.date === date);

test.each([
  ['US', 'blackFriday', '2027-11-26'],
  ['IT', 'blackFriday', '2030-11-29'],
  ['DE', 'cyberMonday', '2030-12-02'],
  ['FR', 'valentines', '2027-02-14'],
  ['BR', 'valentines', '2027-06-12'],
  ['GB', 'mothersDay', '2027-03-07'],
  ['AR', 'mothersDay', '2027-10-17'],
  ['HN', 'mothersDay', '2027-05-09'],
  ['DE', 'fathersDay', '2027-05-06'],
  ['ES', 'fathersDay', '2027-03-19'],
  ['FR', 'easter', '2027-03-28'],
  ['GR', 'easter', '2027-05-02'],
  ['GB', 'christmas', '2027-12-25'],
  ['US', 'newYear', '2027-01-01'],
])('%s has %s once, on %s', (country, occasionId, date) => {
  const keyDates = listKeyDates(country, Number(date.slice(0, 4)));
  expect(keyDates.filter(({ tags }) => tags.includes(occasionId))).toMatchObject([{ date }]);
});

test.each([
  ['US', '2027-05-31'],
  ['DE', '2027-03-26'],
  ['DE', '2027-11-21'],
  ['NL', '2027-05-04'],
  ['FR', '2027-11-11'],
  ['BR', '2027-11-02'],
  ['AM', '2027-04-24'],
])('%s on %s is solemn and has no promotional tag', (country, date) => {
  const tags = listByDate(country, date).flatMap(keyDate => keyDate.tags);
  expect(tags.filter(tag => tag !== 'holiday')).toEqual(['solemn']);
});

test('Ash Wednesday in Brazil is not called Carnival', () => {
  const titles = listByDate('BR', '2027-02-10').map(keyDate => keyDate.titles.pt);
  expect(titles).toEqual(['Quarta-feira de Cinzas']);
});

test('a holiday of unknown character is only a holiday', () => {
  expect(listByDate('PT', '2027-10-05')).toMatchObject([{ tags: ['holiday'] }]);
});

test('prefers the local title of a holiday and fills in the other languages', () => {
  expect(listByDate('DE', '2027-10-03')).toMatchObject([
    { titles: { de: 'Tag der Deutschen Einheit', it: 'Festa nazionale' } },
  ]);
});

test('every country has sorted, valid key dates with a title in each language', () => {
  for (const country of COUNTRY_CODES) {
    const keyDates = keyDateSchema.array().min(1).parse(listKeyDates(country, 2027));
    const dates = keyDates.map(keyDate => keyDate.date);
    expect(dates).toEqual(dates.toSorted());
    for (const { titles } of keyDates) expect(Object.keys(titles)).toEqual(LANGUAGES);
  }
});
