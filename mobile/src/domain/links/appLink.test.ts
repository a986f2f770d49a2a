import fc from 'fast-check';
import { formatLink, parseLink } from './appLink';

const POST_ID = '0b8f6c1e-52d7-4a39-9f0e-7c2d1a6b3e45';

test.each([
  ['hookline://today', { screen: 'today' }],
  ['hookline://radar', { screen: 'radar' }],
  ['hookline://plan', { screen: 'plan' }],
  ['hookline://create', { screen: 'create', idea: '' }],
  [
    'hookline://create?idea=Tea%20%26%20cake%3B%202%2B1%0A%23treat',
    { screen: 'create', idea: 'Tea & cake; 2+1\n#treat' },
  ],
  [`hookline://post/${POST_ID}`, { screen: 'post', postId: POST_ID }],
])('parses and formats %s', (url, link) => {
  expect(parseLink(url)).toEqual(link);
  expect(formatLink(link)).toBe(url);
});

test.each([
  'HOOKLINE://Plan',
  'hookline://plan/',
  'hookline:///plan',
  'hookline:plan',
  ' hookline://plan\n',
  'hookline://plan?utm_source=mail#top',
])('reads %j as the Plan link', url => {
  expect(parseLink(url)).toEqual({ screen: 'plan' });
});

test.each([
  ['idea=rye+bread', 'rye bread'],
  ['idea=Frühstück 🥖', 'Frühstück 🥖'],
  ['idea=%20one%0D%0Atwo%20', 'one\ntwo'],
  ['idea=a%00b%1Bc', 'abc'],
  ['idea=20% off', '20% off'],
  ['generate=1&idea=rye&idea=spelt', 'rye'],
  ['idea=', ''],
])('reads the query %j as the idea %j', (query, expectedIdea) => {
  expect(parseLink(`hookline://create?${query}`)).toEqual({ screen: 'create', idea: expectedIdea });
});

test.each([
  '',
  'hookline://',
  'hookline://settings',
  'hookline://constructor',
  'hookline://today/extra',
  'hookline://today.example.com',
  'hookline://post',
  'hookline://post/',
  'hookline://post/a/b',
  'hookline://post/..%2Fprofile',
  `hookline://post/${'a'.repeat(65)}`,
  'https://example.com/?next=hookline://today',
])('refuses %j', url => {
  expect(parseLink(url)).toEqual({ error: 'unknown_link' });
});

test.each(['a', '🧑‍🍳'])('limits an idea to 500 × %s', grapheme => {
  const parseIdea = idea => parseLink(formatLink({ screen: 'create', idea }));
  expect(parseIdea(grapheme.repeat(500)).idea).toBe(grapheme.repeat(500));
  expect(parseIdea(grapheme.repeat(501))).toEqual({ error: 'idea_too_long' });
});

test('any printable idea survives a round trip', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 100 }), text => {
      const link = { screen: 'create', idea: text.trim() };
      expect(parseLink(formatLink(link))).toEqual(link);
    }),
  );
});

test('a malformed query still opens Create', () => {
  const fragment = fc.constantFrom(
    '%',
    '%E2',
    '%F0%9F',
    '\ud83e',
    '&',
    '=',
    '#',
    '?',
    'idea',
    '\n',
  );
  fc.assert(
    fc.property(fc.string({ unit: fragment }), query => {
      expect(parseLink(`hookline://create?idea=${query}`).screen).toBe('create');
    }),
  );
});
