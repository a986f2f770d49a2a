import { getLanguagePack } from '..';
import { classifyIntent } from '../../../domain/writing/classifyIntent';
import { cleanText } from '../../../domain/writing/cleanText';
import { parseIdea } from '../../../domain/writing/parseIdea';

const { lexicon } = getLanguagePack('fr');

const repairText = text => cleanText(text, lexicon.spelling).replaceAll('\u00A0', ' ');

describe('language pack fr', () => {
  it.each([
    ['la machine a espresso', 'la machine à espresso'],
    ['on recrute un mecanicien poste a pourvoir', 'on recrute un mécanicien, poste à pourvoir'],
    ['purger ses radiateurs ca evite les bruits', 'purger ses radiateurs, ça évite les bruits'],
    ['bague en laiton martelé 38€', 'bague en laiton martelé, 38 €'],
    ['Nala 3 ans cherche une famille', 'Nala (3 ans) cherche une famille'],
  ])('repairs "%s"', (text, expected) => {
    expect(repairText(text)).toBe(expected);
  });

  it.each([
    'c’est ce qui fait son prix',
    'chauffer au bain-marie',
    'dix burpees',
    'ce soir on a vin chaud et crêpes',
    'je crois que tout ça vaut le coup',
    'ce très beau plaid coûte 45 €',
    'la robe que porte ma sœur est en lin',
  ])('leaves the correct text "%s" unchanged', text => {
    expect(repairText(text)).toBe(text);
  });

  it.each([
    ['le frelon a eu raison de 5 ruches', 'setback'],
    ['le croissant passe à 1,30€ lundi', 'notice'],
    ['le pétrin a rendu l’âme', 'apology'],
    ['pains perdus tous les mercredis', 'update'],
  ])('classifies "%s" as %s', (idea, expected) => {
    expect(classifyIntent(parseIdea(idea, lexicon), 'story', lexicon)).toBe(expected);
  });
});
