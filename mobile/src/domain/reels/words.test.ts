import fc from 'fast-check';
import { createRange, createWord, expectOrderedWithin } from '../../../test/fixtures/timeRanges';
import { estimateWordEnds, getCaptionIdea, normalizeWords, splitWords } from './words';

function getIdeaOf(transcript) {
  return getCaptionIdea(splitWords(transcript).map(text => createWord(text, 0, 1)));
}

test('any white space separates words', () => {
  expect(splitWords(' let\r\nit\u00A0 rest\t')).toEqual(['let', 'it', 'rest']);
});

test('detached punctuation stays with its word', () => {
  expect(splitWords('Vraiment\u202F? Oui !')).toEqual(['Vraiment ?', 'Oui !']);
});

test('an estimated word ends at the next word or well before a pause ends', () => {
  const words = [
    createWord('let', 0, 199),
    createWord('it', 200, 2999),
    createWord('rest', 3000, 3000),
  ];
  expect(normalizeWords(estimateWordEnds(words), 5000)).toEqual([
    createWord('let', 0, 200),
    createWord('it', 200, 490),
    createWord('rest', 3000, 3430),
  ]);
});

test('a repeated result adds no words', () => {
  const words = [createWord('let', 0, 200), createWord('it', 200, 400)];
  expect(normalizeWords([...words, ...words], 5000)).toEqual(words);
});

test('a segment that holds a phrase is divided among its words', () => {
  expect(normalizeWords([createWord('New York', 100, 700)], 5000)).toEqual([
    createWord('New', 100, 400),
    createWord('York', 400, 700),
  ]);
});

test('normalised words are ordered and inside the clip', () => {
  const segments = fc.record({ text: fc.string(), startMs: fc.nat(6000), endMs: fc.nat(6000) });
  fc.assert(
    fc.property(fc.array(segments), words =>
      expectOrderedWithin(normalizeWords(words, 5000), createRange(0, 5000)),
    ),
  );
});

test('a short transcript is the whole idea', () => {
  expect(getIdeaOf('Let it rest. Then bake')).toBe('Let it rest. Then bake');
});

test('the idea ends with the last sentence that fits in 500 characters', () => {
  const sentence = 'We let the dough rest for two whole days before baking. ';
  expect(getIdeaOf(sentence.repeat(20))).toBe(sentence.repeat(8).trim());
});

test('a transcript without punctuation is cut between words', () => {
  expect(getIdeaOf('sourdough '.repeat(80))).toBe('sourdough '.repeat(50).trim());
});
