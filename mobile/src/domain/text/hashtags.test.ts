import { extractHashtags, normalizeHashtag, parseHashtagInput } from './hashtags';

test.each([
  ['#சமையல் #खाना #Frühstück', ['சமையல்', 'खाना', 'Frühstück']],
  ['https://example.com/bakery_Ltd.#hours #rye', ['rye']],
  ['❤️#rye, (#bread)', ['rye', 'bread']],
  ['We are #1 in C# &#x27; #️⃣', []],
  ['#rye#bakery', []],
  ['＃rye ##bread #', ['rye', 'bread']],
])('extractHashtags(%j)', (text, expectedTags) => {
  expect(extractHashtags(text)).toEqual(expectedTags);
});

test('normalizeHashtag ignores case and composition, but not accents', () => {
  expect(normalizeHashtag('#AN\u0303O')).toBe(normalizeHashtag('año'));
  expect(normalizeHashtag('año')).not.toBe(normalizeHashtag('ano'));
});

test('normalizeHashtag gives an ASCII tag and its folded spelling one key', () => {
  expect(normalizeHashtag('STRASSE')).toBe(normalizeHashtag('Straße'));
});

test.each([
  '#a #b',
  'a, b',
  '#a#b',
  'a\r\nb\r\n',
  ' ＃a；\t##b. ',
  '1. #a\n2. #b',
  'a A b',
  '#a❤️ 🧑‍🍳 #b',
  '#a https://example.com/#c #b',
])('parseHashtagInput(%j) gives the tags a and b', input => {
  expect(parseHashtagInput(input)).toEqual(['a', 'b']);
});
