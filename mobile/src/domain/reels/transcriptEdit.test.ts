import fc from 'fast-check';
import { createRange, createWord, expectOrderedWithin } from '../../../test/fixtures/timeRanges';
import { editTranscript } from './transcriptEdit';
import { joinWords } from './words';

const CLIP = createRange(0, 5000);
const SILENCES = [createRange(1000, 4000)];
const RECOGNIZED = {
  trim: CLIP,
  wordSource: 'recognized',
  words: [
    createWord('let', 0, 300),
    createWord('it', 300, 500),
    createWord('wrest', 500, 1000),
    createWord('overnight', 4000, 5000),
  ],
};

function editWords(transcript, text) {
  return editTranscript(transcript, text, CLIP.endMs, SILENCES).words;
}

test('typed words are distributed over the speech and not over the pause', () => {
  expect(editWords({ trim: CLIP, wordSource: 'manual', words: [] }, 'one two six ten')).toEqual([
    createWord('one', 0, 500),
    createWord('two', 500, 1000),
    createWord('six', 4000, 4500),
    createWord('ten', 4500, 5000),
  ]);
});

test('a corrected word keeps its time', () => {
  expect(editWords(RECOGNIZED, 'let it rest overnight')[2]).toEqual(createWord('rest', 500, 1000));
});

test('deleting a word leaves the others unchanged', () => {
  const expectedWords = RECOGNIZED.words.filter(word => word.text !== 'it');
  expect(editWords(RECOGNIZED, 'let wrest overnight')).toEqual(expectedWords);
});

test('the parts of a split word share its time', () => {
  expect(editWords(RECOGNIZED, 'let it wrest over nite').slice(3)).toEqual([
    createWord('over', 4000, 4500),
    createWord('nite', 4500, 5000),
  ]);
});

test('a word inserted without a gap takes time only from its neighbours', () => {
  const words = editWords(RECOGNIZED, 'let all it wrest overnight');
  expectOrderedWithin(words.slice(0, 3), createRange(0, 500));
  expect(words.slice(3)).toEqual(RECOGNIZED.words.slice(2));
});

test.each([' ', 'W'])('replacing the whole text with %j discards the recognised times', text => {
  expect(editTranscript(RECOGNIZED, text, CLIP.endMs, SILENCES).wordSource).toBe('manual');
});

test('after any sequence of edits the words are the typed ones, in order', () => {
  const wordTexts = fc.constantFrom('let', 'it', 'wrest', 'overnight', 'a', '🥖');
  const texts = fc.array(wordTexts).map(words => words.join(' '));
  fc.assert(
    fc.property(fc.array(texts), typedTexts => {
      let transcript = RECOGNIZED;
      for (const text of typedTexts) {
        transcript = { trim: CLIP, ...editTranscript(transcript, text, CLIP.endMs, SILENCES) };
        expect(joinWords(transcript.words)).toBe(text);
        expectOrderedWithin(transcript.words, CLIP);
      }
    }),
  );
});
