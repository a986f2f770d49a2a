import { cleanText } from '../../../../domain/writing/cleanText';
import { spelling } from './spelling';

describe('Italian spelling', () => {
  it.each([
    ['adesso e piu dolce', 'adesso è più dolce'],
    ['il dott. rossi va in pensione', 'il dott. Rossi va in pensione'],
    ['se n e andato quest inverno', 'se n’è andato quest’inverno'],
    ['alle 15 x pulizia viso', 'alle 15 per pulizia viso'],
    ['buono pero caro', 'buono però caro'],
    ['la signora brunetti', 'la signora Brunetti'],
    ['stiamo bene ma oggi chiudiamo', 'stiamo bene, ma oggi chiudiamo'],
  ])('repairs "%s"', (text, expected) => {
    expect(cleanText(text, spelling)).toBe(expected);
  });

  it.each([
    'la prossima meta di marzo',
    'ho potato il pero',
    'stampa 30 x 40',
    'il pane caldo e fatto a mano',
    'una signora anziana',
    'piccolo ma luminoso',
  ])('leaves "%s" unchanged', text => {
    expect(cleanText(text, spelling)).toBe(text);
  });
});
