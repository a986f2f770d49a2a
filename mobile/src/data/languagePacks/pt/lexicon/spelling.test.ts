import { cleanText } from '../../../../domain/writing/cleanText';
import { spelling } from './spelling';

describe('Portuguese spelling', () => {
  it.each([
    ['promocao de pao so hj', 'promoção de pão só hoje'],
    ['horarios disponiveis terca as 15h', 'horários disponíveis terça às 15h'],
    ['isso nao e dificil', 'isso não é difícil'],
    ['faca seu pedido ate 3 de marco', 'faça seu pedido até 3 de março'],
    ['bolo c/ cafe por r$12', 'bolo com café por R$ 12'],
    ['passa la no feriado', 'passa lá no feriado'],
    ['amanha a tarde ja esta pronto', 'amanhã à tarde já está pronto'],
    ['vestido do p ao g', 'vestido do P ao G'],
    ['tamanhos p, m e g', 'tamanhos P, M e G'],
    ['sem olhar pra tras', 'sem olhar pra trás'],
    ['ninguém se machucou mas hoje fechamos', 'ninguém se machucou, mas hoje fechamos'],
    ['pediu cartolina kkkk quem mais', 'pediu cartolina. quem mais'],
    ['asse por 10 min', 'asse por 10 minutos'],
    ['a dona rosa voltou', 'a dona Rosa voltou'],
    ['fora do pais', 'fora do país'],
    ['broa com erva doce', 'broa com erva-doce'],
    ['casa com 3 qts', 'casa com 3 quartos'],
  ])('repairs "%s"', (text, expected) => {
    expect(cleanText(text, spelling)).toBe(expected);
  });

  it.each([
    'peça agora e ganhe um brinde',
    'o pão sai do forno após as 16h',
    'use uma faca afiada',
    'essa faca já foi outra coisa',
    'quem não bebe',
    'ela e as meninas',
    'sem saída pra cidade',
    'que semana louca',
    'o preço varia por metro',
    'me contem quem pratica yoga',
    'entrada franca',
    'divida a massa',
    'agenda de maio',
    'o miolo do pão',
    'podemos ajudá-la',
    'reunião de pais',
    'sábado 9h às 12h',
  ])('leaves "%s" unchanged', text => {
    expect(cleanText(text, spelling)).toBe(text);
  });
});
