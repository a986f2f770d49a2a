import fc from 'fast-check';
import { MAX_PASTED_LENGTH, MAX_PASTED_TAG_COUNT, parsePastedTags } from './pastedTags';

test.each([
  '#rye #love #f4f',
  '#rye#love#f4f',
  'rye love f4f',
  'rye, love; f4f.',
  'rye\r\nlove\r\n\r\nf4f',
  '#rye, love, f4f',
  'rye, #love, f4f',
  'rye·love-f4f',
  '＃rye、＃love、＃f4f',
  '1. rye\n2. love\n3. f4f',
  '- rye\n- love\n- f4f',
  '#rye · #love · #f4f',
  '#rye.#love.#f4f',
  'rye | love | f4f | RYE',
])('parses the list %j', text => {
  expect(parsePastedTags(text, 'en')).toEqual({ tags: ['rye', 'love', 'f4f'], error: null });
});

test.each([
  ['We love our new #rye. Come by!\n\n#f4f', ['rye', 'f4f']],
  ['#Rye is back, finally', ['Rye']],
  ['Yum\n#rye', ['rye']],
  ['Fresh bread#rye🥖#f4f', ['rye', 'f4f']],
  ['Order at https://example.com/menu#hours #rye', ['rye']],
  ['#சமையல் #खाना #Frühstück', ['சமையல்', 'खाना', 'Frühstück']],
])('takes only the hashtags of the caption %j', (text, expectedTags) => {
  expect(parsePastedTags(text, 'en').tags).toEqual(expectedTags);
});

test.each([
  '',
  ' \n',
  '#',
  '#2027',
  '🥖',
  'We love rye.',
  'we love our new rye',
  'https://example.com/#menu',
])('reports no tags in %j', text => {
  expect(parsePastedTags(text, 'en').error).toBe('no_tags');
});

test('refuses text over the length limit', () => {
  const text = '#rye '.padEnd(MAX_PASTED_LENGTH, 'a ');

  expect(parsePastedTags(text, 'en').error).toBeNull();
  expect(parsePastedTags(`${text}a`, 'en').error).toBe('text_too_long');
});

test('refuses more tags than the limit', () => {
  const tags = Array.from({ length: MAX_PASTED_TAG_COUNT + 1 }, (_, index) => `#tag${index}`);

  expect(parsePastedTags(tags.slice(1).join(' '), 'en').error).toBeNull();
  expect(parsePastedTags(tags.join(' '), 'en').error).toBe('too_many_tags');
});

test('the separator, prefix and Unicode composition do not change the tags', () => {
  const tagArrays = fc.uniqueArray(fc.stringMatching(/^[a-zñüé]{4,10}[0-9]?$/), { minLength: 1 });
  const separators = fc.constantFrom(
    ' ',
    ',',
    ', ',
    ';',
    '\n',
    '\r\n',
    '\t',
    ' | ',
    '/',
    ' • ',
    '\u00A0',
  );
  fc.assert(
    fc.property(
      tagArrays,
      separators,
      fc.constantFrom('', '#'),
      fc.constantFrom('NFC', 'NFD'),
      (tags, separator, prefix, form) => {
        const text = tags.map(tag => prefix + tag).join(separator);

        expect(parsePastedTags(text.normalize(form), 'en').tags).toEqual(tags);
      },
    ),
  );
});
