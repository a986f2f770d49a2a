import { getLanguagePack } from '../../../data/languagePacks';
import { splitTokens } from './tokens';

const listKeys = (text, language) =>
  splitTokens(
    text,
    { words: '', tags: '', glossSizes: [] },
    getLanguagePack(language).lexicon.spelling,
  ).map(({ key, mark }) => key + mark);

describe('splitTokens', () => {
  it.each([
    ['en', 'Rye, £3.20. Back soon?', ['rye,', '£0.', 'back', 'soon?']],
    ['en', "don't ask @sam or rye-shop.example.com/a", ['dont', 'ask', '@', 'or', '@']],
    ['fr', 'L’après-midi : fermé', ["l'", 'apres-', 'midi:', 'ferme']],
    ['de', 'ab 3. März', ['ab', '0', 'marz']],
  ])('splits the %s text %j', (language, text, expectedKeys) => {
    expect(listKeys(text, language)).toEqual(expectedKeys);
  });
});
