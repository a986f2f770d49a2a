import { cleanText } from '../../../../domain/writing/cleanText';
import { foldText } from '../../../../domain/text/fold';
import { spelling } from './spelling';
import { accentedWords } from './words';

describe('French spelling', () => {
  it.each([
    ['ma pate feuilletée', 'ma pâte feuilletée'],
    ['mon eleve', 'mon élève'],
    ['si ca vous interesse', 'si ça vous intéresse'],
    ['désistement jeudi 10h massage', 'désistement jeudi 10h, massage'],
    [
      'un joint suffit pas la peine de tout changer',
      'un joint suffit, pas la peine de tout changer',
    ],
  ])('repairs "%s"', (text, expected) => {
    expect(cleanText(text, spelling)).toBe(expected);
  });

  it.each([
    'Praline dort',
    'des taches de vin',
    'mon chat semble très fier',
    'ça ne vaut pas la peine de le réparer',
  ])('leaves "%s" unchanged', text => {
    expect(cleanText(text, spelling)).toBe(text);
  });

  it('has one accented word per unaccented key', () => {
    expect(new Set(accentedWords.map(foldText)).size).toBe(new Set(accentedWords).size);
  });
});
