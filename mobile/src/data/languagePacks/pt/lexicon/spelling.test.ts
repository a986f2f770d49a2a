import { cleanText } from '../../../../domain/writing/cleanText';
import { spelling } from './spelling';

describe('Portuguese spelling', () => {
  it.each([
    ['promocao de pao so hj', 'promoção de pão só hoje'],
    ['horarios disponiveis terca as 15h', 'horários disponíveis terça às 15h'],
    ['isso nao e dificil', 'isso não é difícil'],
    ['faca seu pedido ate 3 de marco', 'faça seu pedido até 3 de março'],
    ['bolo c/ cafe por r$12', 'bolo com café por R$ 12'],
    ['hoje e feriado mas passa la', 'hoje é feriado, mas passa lá'],
    ['amanha a tarde ja esta pronto', 'amanhã à tarde já está pronto'],
    ['3 quartos 2 vagas', '3 quartos, 2 vagas'],
    ['vestido do p ao g', 'vestido do P ao G'],
    ['tamanhos p, m e g', 'tamanhos P, M e G'],
    ['sem olhar pra tras', 'sem olhar pra trás'],
    ['fora do pais', 'fora do país'],
    ['aula domingo 17/01, 8h30', 'aula domingo 17/01 às 8h30'],
    ['sonho de creme 6 reais cada', 'sonho de creme por 6 reais cada'],
    ['broa com erva doce', 'broa com erva-doce'],
    ['casa com 3 qts', 'casa com 3 quartos'],
    ['agenda aberta escova r$50', 'agenda aberta: escova R$ 50'],
  ])('repairs "%s"', (text, expected) => {
    expect(cleanText(text, spelling)).toBe(expected);
  });

  it.each([
    'peça agora e ganhe um brinde',
    'o pão sai do forno após as 16h',
    'use uma faca afiada',
    'que semana louca',
    'o preço varia por metro',
    'me contem quem pratica yoga',
    'entrada franca',
    'divida a massa',
    'agenda de maio',
    'agenda aberta para escova por R$ 50',
    'o miolo do pão',
    'podemos ajudá-la',
    'reunião de pais',
    'sábado 9h às 12h',
    'amanhã 12h de fermentação',
    'o sonho custa 6 reais cada',
    'doaram 10 reais cada',
  ])('leaves "%s" unchanged', text => {
    expect(cleanText(text, spelling)).toBe(text);
  });
});
