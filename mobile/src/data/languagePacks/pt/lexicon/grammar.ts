import type { Calendar, Grammar, VoiceMarkers } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

// Portuguese often omits the subject, so the verb identifies the person and starts the clause.
const singularVerbs = splitList(`
sou, estou, tô, tenho, vou, faço, quero, posso, ofereço, atendo, acho, fiz, tive, fui, estive,
estarei, acabei, comecei, aprendi, decidi, abri, terminei, fiquei, consegui, larguei, volto,
pensei`);
const pluralVerbs = splitList(`
somos, estamos, temos, fazemos, queremos, podemos, precisamos, procuramos, oferecemos,
acabamos, abrimos, fechamos, voltamos, fizemos, tivemos, fomos, estaremos, teremos, começamos,
completamos, lançamos, enviamos, entregamos, aceitamos, preparamos, usamos, trabalhamos,
vendemos, atendemos, esperamos, chegamos, ganhamos, abriremos, fecharemos, pedimos, retornamos,
funcionamos`);

export const grammar: Grammar = {
  stopWords: splitList(`
o, a, os, as, um, uma, uns, umas, ao, aos, de, do, da, dos, das, em, no, na, nos, nas, num,
numa, por, pelo, pela, pelos, pelas, para, pra, pro, com, sem, até, desde, entre, sobre,
este, esta, esse, essa, esses, essas, isso, isto, neste, nesta, nesse, nessa, meu, minha,
meus, minhas, seu, sua, seus, suas, nosso, nossa, nossos, nossas, eu, você, vocês, ele, ela,
me, te, se, e, ou, nem, mas, que, porque, como, quando, onde, quem, qual, enquanto, são, sou,
somos, estou, estamos, estão, foi, era, ser, tem, vai, não, muito, muita, mais, menos, já,
só, tão, também, todo, toda, cada, então`),
  continuations: splitList(`
^e, ^ou, ^nem o, ^nem a, ^mas, ^porque, ^pois, ^então, ^já que, ^que, ^onde, ^com, ^sem,
^inclusive, ^principalmente, ^embora, ^exceto, ^como, ^para, ^pra, ^por, ^até, ^enquanto,
^depois, ^em vez de, ^devido, ^além de, ^não o, ^não a, ^não um, ^não uma, ^não só, ^senão,
^nossa nova, ^nosso novo, ^mesmo, ^ainda que, ^só que, ^tipo, ^nem que, ^antes, ^pelo,
^pela, ^sendo, ^partiu n*, ^partiu hoje, ^partiu ontem, ^faleceu, ^morreu, ^descansou,
^nos deixou, ^se aposent*`),
  subordinators: splitList(`
^se, ^caso, ^quando, ^depois d*, ^depois que, ^antes d*, ^porque, ^embora, ^enquanto,
^assim que, ^devido, ^a partir d*, ^para, ^pra, ^por, ^em vez de, ^apesar d*, ^quanto mais,
^após, ^já que, ^desde que, ^na compra, ^nas compras, ^comprando`),
  articles: splitList('o, a, os, as, um, uma'),
  andWords: ['e'],
  negations: splitList('não, nunca, jamais, ninguém, nenhum, nenhuma'),
  nounSuffixes: ['es', 's', 'e'],
};

export const calendar: Calendar = {
  dateWords: splitList(`
segunda, terça, quarta, quinta, sexta, sábado, domingo, segundas, terças, quartas, quintas,
sextas, sábados, domingos, janeiro, fevereiro, março, abril, maio, junho, julho, agosto,
setembro, outubro, novembro, dezembro, hoje, amanhã, fim de semana, final de semana,
próxima semana, semana que vem, dia 1`),
  timePattern: /\d ?h(?:\d\d|s|rs)?\b|\b\d{1,2}:\d\d\b|às \d|\b(?:meio-dia|meia-noite)\b/i,
};

export const voiceMarkers: VoiceMarkers = {
  singular: [...singularVerbs, ...splitList('eu, me, mim, meu, minha, meus, minhas, comigo')],
  plural: [
    ...pluralVerbs,
    ...splitList('a gente, pra gente, conosco, nosso, nossa, nossos, nossas'),
  ],
  pluralNiches: splitList(`
*aria, *eria, loja, café, restaurante, bar, lanchonete, salão, estúdio, academia, boutique,
agência, clínica, oficina, fazenda, hotel, pousada, escola, empresa, pet shop, floricultura,
açougue, sushi, delivery, adega, buffet, empório, mercado, assistência`),
  informal: [],
  informalGroup: splitList(
    'vocês, vcs, cês, ^pessoal, ^galera, ^meninas, me contem, me ajudem, venham, desculpem, conheçam, adivinhem',
  ),
  formal: null,
  greetings: splitList(
    '^oi, ^oie, ^olá, ^bom dia, ^boa tarde, ^boa noite, ^e aí, ^fala galera, ^fala pessoal, ^salve galera, ^prezad*, ^gente, ^pessoal, ^galera, ^meninas',
  ),
  signOffs: splitList(
    '^beijo*, ^beijinhos, ^um beijo, ^bjs, ^abraço*, ^um abraço, ^com carinho, ^com amor, ^até mais, ^até logo, ^até breve, ^até a próxima, ^atenciosamente, ^tamo junto, ^namastê',
  ),
};
