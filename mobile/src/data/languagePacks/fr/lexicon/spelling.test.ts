import { cleanText } from '../../../../domain/writing/cleanText';
import { foldText } from '../../../../domain/text/fold';
import { spelling } from './spelling';
import { accentedWords } from './words';

describe('French spelling', () => {
  it.each([
    ['ma pate feuilletée', 'ma pâte feuilletée'],
    ['mon eleve', 'mon élève'],
    ['si ca vous interesse', 'si ça vous intéresse'],
    ['la machine a espresso', 'la machine à espresso'],
    ['au dessus de la porte', 'au-dessus de la porte'],
    ['merci mme perrot', 'merci mme Perrot'],
    ['selon l art. 22', 'selon l’article 22'],
    ['tout va bien mais on ferme', 'tout va bien, mais on ferme'],
    ['pensez y', 'pensez-y'],
    ['30ml', '30\u00A0ml'],
  ])('repairs "%s"', (text, expected) => {
    expect(cleanText(text, spelling)).toBe(expected);
  });

  it.each([
    'Praline dort',
    'des taches de vin',
    'mon chat semble très fier',
    'mon fils a la varicelle',
    'On a tous appris',
    'Je reporte les cours',
    'du marc de café',
    'chauffer au bain-marie',
    'dix burpees',
    'un monsieur cherchait du pain',
    'petit mais lumineux',
  ])('leaves "%s" unchanged', text => {
    expect(cleanText(text, spelling)).toBe(text);
  });

  it('has one accented word per unaccented key', () => {
    expect(new Set(accentedWords.map(foldText)).size).toBe(new Set(accentedWords).size);
  });
});
