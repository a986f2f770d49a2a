import { parseIdea } from '../../../../domain/writing/parseIdea';
import { lexicon } from '.';

const listStatements = idea => parseIdea(idea, lexicon).statements.map(({ text }) => text);

describe('Spanish grammar', () => {
  it.each([
    'desde entonces lo primero que hago es comprarle algo',
    'elige el ramo que te parece más bonito',
    'este sábado te esperamos en la plaza',
    'ya aceptamos reservas por teléfono',
    'hay descuento para alumnos interesados en repetir',
    'aquí cada cual elige su mesa',
    'decir que no también es cuidarte',
    'hablar de dinero no es de mala educación',
  ])('keeps the single sentence "%s" intact', idea => {
    expect(listStatements(idea)).toEqual([idea]);
  });

  it.each([
    ['tengo dos portadas', 'cual os gusta mas', '¿cuál os gusta más?'],
    ['estoy probando un esmalte verde', 'que os parece', '¿qué os parece?'],
    ['mi hijo solo cena yogur', 'a alguien mas le pasa', '¿a alguien más le pasa?'],
  ])('splits "%s" from the unpunctuated question "%s"', (statement, question, expected) => {
    expect(listStatements(`${statement} ${question}`)).toEqual([statement, expected]);
  });
});
