import { parseNote } from './notes';

const listTexts = ({ text }, ranges) =>
  ranges.map(({ start, end }) => text.slice(start, end).trim());

describe('parseNote', () => {
  it('finds each topic', () => {
    const note = parseNote('poll|engage|[Rye bread] or [spelt]?');
    expect(listTexts(note, note.topicRanges)).toEqual(['Rye bread', 'spelt']);
  });

  it.each([
    ['We could open early. Is 7.30 too soon? Say so.', 'Is 7.30 too soon?'],
    ['Si abro el domingo, ¿vienes?', 'vienes?'],
  ])('finds the question in %j', (text, expectedText) => {
    const note = parseNote(`poll|engage|${text}`);
    expect(listTexts(note, note.questionRanges)).toEqual([expectedText]);
  });

  it('refuses an unknown intent', () => {
    expect(() => parseNote('gossip|engage|Rye is back.')).toThrow('intent|postType|text');
  });
});
