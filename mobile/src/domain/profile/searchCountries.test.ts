import { createCountrySearch } from './searchCountries';

test.each([
  ['de', 'österreich', 'AT'],
  ['de', ' OSTERREICH ', 'AT'],
  ['de', 'Austria', 'AT'],
  ['fr', 'etats unis', 'US'],
  ['en', 'U.S.A.', 'US'],
  ['en', 'uk', 'GB'],
  ['en', 'kingdom', 'GB'],
  ['pt', 'br', 'BR'],
])('in %s, %j finds %s', (language, query, expectedCode) => {
  expect(createCountrySearch(language)(query)).toContain(expectedCode);
});

test('a query matches only at the start of a word', () => {
  expect(createCountrySearch('en')('many')).toEqual([]);
});
