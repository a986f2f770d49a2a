import { cleanText } from '../../../../domain/writing/cleanText';
import { spelling } from './spelling';

describe('Italian spelling', () => {
  it.each([
    [
      'gli ordini slittano di due giorni mi dispiace',
      'gli ordini slittano di due giorni, mi dispiace',
    ],
    ['abbiamo cambiato miscela adesso e piu dolce', 'abbiamo cambiato miscela, adesso è più dolce'],
    ['ho la febbre recuperiamo giovedi', 'ho la febbre, recuperiamo giovedì'],
    [
      'la calathea ha le punte secche avete consigli?',
      'la calathea ha le punte secche, avete consigli?',
    ],
    ['Franca, 67 anni, ha iniziato a correre', 'Franca (67 anni) ha iniziato a correre'],
    ['due colori verde o panna quale prendo', 'due colori verde o panna, quale prendo'],
    [
      'non serve postare ogni giorno serve costanza',
      'non serve postare ogni giorno, serve costanza',
    ],
    ['vi allenate la mattina o la sera', 'vi allenate la mattina o la sera?'],
    ['ho la febbre stasera niente pratica', 'ho la febbre, stasera niente pratica'],
    ['il dott. rossi va in pensione', 'il dott. Rossi va in pensione'],
    ['piega 18€ taglio 25€', 'piega 18€ / taglio 25€'],
    ['quanti caffe bevete al giorno', 'quanti caffè bevete al giorno?'],
    ['se n e andato quest inverno', 'se n’è andato quest’inverno'],
  ])('repairs "%s"', (text, expected) => {
    expect(cleanText(text, spelling)).toBe(expected);
  });

  it.each([
    'il pane che abbiamo fatto in casa lo usiamo per le polpette',
    'dopo tanti anni di lavoro apriamo un secondo negozio',
    'il menu completo costa 45 euro a persona',
    'oggi vi raccontiamo come prepariamo il ragù',
    'la prossima meta di marzo',
    'aiutatemi oggi a decidere quale teniamo',
    'abbiamo visto Bari, Lecce, Matera e Taranto',
    'non buttate il pane che serve per le polpette',
    'da marzo la ricotta costerà 9 euro al kg',
    'spendi 50 euro ricevi 10 euro di sconto',
    'quanti regali avete portato',
    'vi potete iscrivere online o in segreteria',
    'le ragazze sono state bravissime',
    'prenota adesso e paga dopo',
    'scrivetemi pure in privato per info',
    'ritirate in negozio le torte prenotate',
    'per il corso restano solo 3 posti',
    'un abbraccio a tutti voi che ci seguite',
  ])('leaves "%s" unchanged', text => {
    expect(cleanText(text, spelling)).toBe(text);
  });
});
