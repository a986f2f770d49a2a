import fc from 'fast-check';
import { NETWORK_IDS } from '../networks/network';
import { countTextLength } from './length';
import { truncateToFit } from './truncate';
import { findUrls } from './urls';

function truncateText(text, maxLength, network) {
  return truncateToFit(text, prefix => countTextLength(prefix, network) <= maxLength);
}

test.each([
  ['Hot 🥖 now', 5, 'Hot'],
  ['Hot 🥖 now', 6, 'Hot 🥖'],
  ['Hot sourdough', 10, 'Hot'],
  ['🥖🥖🥖', 5, '🥖🥖'],
  ['example.com/menu', 12, ''],
])('%j limited to %i UTF-16 units is %j', (text, maxLength, expectedText) => {
  expect(truncateText(text, maxLength, 'instagram')).toBe(expectedText);
});

test('the result fits and never ends inside a grapheme or URL', () => {
  const token = fc.constantFrom(
    ' ',
    '\r\n',
    'rye',
    'e\u0301',
    '🧑‍🍳',
    '🇧🇷',
    'खा',
    'https://example.com/a?b=1',
  );
  const anyText = fc.array(token, { maxLength: 20 }).map(tokens => tokens.join(''));
  fc.assert(
    fc.property(
      anyText,
      fc.nat(60),
      fc.constantFrom(...NETWORK_IDS),
      (text, maxLength, network) => {
        const prefix = truncateText(text, maxLength, network);
        const graphemeStarts = [...new Intl.Segmenter().segment(text)].map(({ index }) => index);
        const cutUrls = findUrls(text).filter(
          url => url.start < prefix.length && prefix.length < url.end,
        );

        expect(text.startsWith(prefix)).toBe(true);
        expect(countTextLength(prefix, network)).toBeLessThanOrEqual(maxLength);
        expect([...graphemeStarts, text.length]).toContain(prefix.length);
        expect(cutUrls).toEqual([]);
      },
    ),
  );
});
