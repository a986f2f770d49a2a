import { getKeyDateTitle, isPromotionalKeyDate } from '../domain/trends/keyDate';
import { getBundledKeyDates } from './keyDates';

const findKeyDate = (country, date) =>
  getBundledKeyDates(country).find(keyDate => keyDate.date === date);

test.each([
  ['2027-02-14', 'Valentinstag'],
  ['2027-11-26', 'Black Friday'],
])('the German title of %s is %s', (date, expected) => {
  expect(getKeyDateTitle(findKeyDate('DE', date), 'de')).toBe(expected);
});

test.each([
  ['Black Friday', '2027-11-26', true],
  ['Good Friday', '2027-03-26', false],
  ['an untagged holiday', '2027-10-03', false],
])('whether %s (%s) suits a promotional post: %s', (_, date, expected) => {
  expect(isPromotionalKeyDate(findKeyDate('DE', date))).toBe(expected);
});

test('returns the same list on each call', () => {
  expect(getBundledKeyDates('BR')).toBe(getBundledKeyDates('BR'));
});

test('an unknown country has no key dates', () => {
  expect(getBundledKeyDates('ZZ')).toEqual([]);
});
