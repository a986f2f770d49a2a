import { countGraphemes, sliceGraphemes } from './graphemes';

test.each([
  ['Frühstück', 9],
  ['a\r\nb', 3],
  ['e\u0301🧑‍🍳🇧🇷', 3],
])('%j has %i graphemes', (text, expectedCount) => {
  expect(countGraphemes(text)).toBe(expectedCount);
});

test('sliceGraphemes keeps emoji sequences whole', () => {
  expect(sliceGraphemes('a🧑‍🍳🇧🇷', 2)).toBe('a🧑‍🍳');
});
