import fc from 'fast-check';
import twitterText from 'twitter-text';
import { countTextLength } from './length';

test.each([
  ['x', 'New menu: https://example.com/menu?utm_source=spring&utm_medium=post', 33],
  ['x', 'Menu: example.com', 29],
  ['x', 'Meet our \u{1F9D1}\u200D\u{1F373}', 11],
  ['x', '5€…', 5],
  ['x', 'cafe\u0301', 4],
  ['x', '1️⃣2️⃣🇧🇷👍🏽', 8],
  ['threads', 'é𠀡', 2],
  ['youtube', 'é🥖', 6],
  ['instagram', 'é🥖', 3],
])('on %s, %j has length %i', (network, text, expectedLength) => {
  expect(countTextLength(text, network)).toBe(expectedLength);
});

test('on Threads an emoji costs its UTF-8 bytes', () => {
  expect(countTextLength(`${'a'.repeat(496)}🥖`, 'threads')).toBe(500);
});

test('the length on X agrees with twitter-text', () => {
  const token = fc.constantFrom(
    ...[
      'rye',
      'Frühstück',
      '7.30am',
      'z.B.',
      '€4.50',
      '日本語',
      '😷',
      '👍🏽',
      '“so”',
      '#tag',
      '@ana',
    ],
    ...[
      'example.com',
      'WWW.Example.co.uk/a_(b)',
      'http://a.io:80/x?y=1#z',
      'ana@example.com',
      'a.zzz',
    ],
  );
  const separator = fc.constantFrom(' ', '\n', '. ', ', ', '! ', ' (', ') ', '… ');
  fc.assert(
    fc.property(fc.array(fc.tuple(token, separator)), pairs => {
      const text = pairs.flat().join('');
      expect(countTextLength(text, 'x')).toBe(twitterText.parseTweet(text).weightedLength);
    }),
  );
});
