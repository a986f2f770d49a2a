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

const subjectOpeners = [
  ...[...singularVerbs, ...pluralVerbs].map(verb => `^${verb}`),
  ...splitList(
    '^eu, ^a gente, ^você, ^vocês, ^ele, ^ela, ^eles, ^elas, ^hoje, ^agora, ^isso, ^no fim, ^vamos',
  ),
];

export const grammar: Grammar = {
  stopWords: splitList(`
o, a, os, as, um, uma, uns, umas, ao, aos, de, do, da, dos, das, em, no, na, nos, nas, num,
numa, por, pelo, pela, pelos, pelas, para, pra, pro, com, sem, até, desde, entre, sobre,
este, esta, esse, essa, esses, essas, isso, isto, neste, nesta, nesse, nessa, meu, minha,
meus, minhas, seu, sua, seus, suas, nosso, nossa, nossos, nossas, eu, você, vocês, ele, ela,
me, te, se, e, ou, nem, mas, que, porque, como, quando, onde, quem, qual, enquanto, são, sou,
somos, estou, estamos, estão, foi, era, ser, tem, vai, não, muito, muita, mais, menos, já,
só, tão, também, todo, toda, cada, então`),
  subjectOpeners,
  sentenceOpeners: [
    ...subjectOpeners,
    ...splitList(`
^são, ^foi, ^tem, ^vai ter, ^já, ^não tem, ^não precisa, ^não perca, ^não esqueça, ^desculp*,
^sinto muito, ^obrigad*, ^muito obrigad*, ^valeu, ^gratidão, ^agradec*, ^chama, ^chame,
^me chama, ^me conta, ^manda, ^mande, ^envie, ^liga, ^ligue, ^reserv*, ^agend*, ^peça já,
^peça o, ^peça pelo, ^pedidos, ^encomend*, ^garanta, ^inscri*, ^vem, ^venha*, ^passa aqui,
^corre, ^traga, ^trazer, ^use, ^marque, ^marca um*, ^siga, ^coment*, ^conta aqui, ^aproveit*,
^link na, ^mais info*, ^interessad*, ^vagas, ^entrada, ^inclui, ^restam, ^disponível,
^começa, ^lembre, ^evite, ^coloque, ^deixe, ^nunca, ^sempre, ^espero, ^te espero, ^bora,
^arrasta, ^confira`),
  ],
  runOnOpeners: splitList(`
^chama no, ^chama na, ^chame no, ^me chama, ^manda mensagem, ^manda dm, ^manda direct,
^link na bio, ^agende já, ^agende seu, ^agende sua, ^agende pelo, ^reserve já,
^reservas pelo, ^garanta já, ^garanta o seu, ^garanta a sua, ^garanta sua, ^garanta seu,
^peça já, ^peça o seu, ^peça pelo, ^pedidos pelo, ^encomendas pelo, ^encomendas até,
^encomendas no, ^pedidos até, ^pedidos no, ^orçamento no, ^últimas vagas, ^orçamento pelo,
^inscrições no, ^inscrições pelo, ^válido até, ^obrigada$, ^obrigado$, ^quem ver,
^quem tiver interesse, ^use o cupom, ^mais informações, ^interessados, ^interessadas,
^desculpa pelo, ^desculpa pela, ^desculpa o, ^desculpe o, ^desculpem, ^pedimos desculpa*,
^sinto muito, ^obrigado por, ^obrigada por, ^obrigado a todos, ^obrigada a tod*,
^muito obrigad*, ^te esperamos, ^te espero, ^esperamos vocês, ^espero vocês, ^não perca,
^não percam, ^vem provar, ^venha provar, ^vem conferir, ^venha conferir, ^venha conhecer,
^corre que, ^vem me ver, ^vem nos visitar, ^venha nos visitar, ^vem conhecer, ^vem pra cá,
^faça sua encomenda, ^faça seu pedido, ^enviamos para todo, ^enviamos pra todo,
^desculpa gente, ^desculpa pessoal, ^vagas limitadas, ^entrada gratuita, ^entrada franca,
^traga seu, ^traga sua, ^mande seu currículo, ^envie seu currículo, ^enviar currículo,
^mandar currículo, ^o que acharam, ^o que vocês acham, ^nem acredito, ^para participar,
^pra participar, ^só vai ter, ^serve 1, ^serve duas, ^serve até, ^entrada 1, ^entrada r,
^couvert, ^aceitamos pix, ^aceito pix, ^aceitamos cartão, ^parcelamos, ^voltamos dia,
^voltamos na, ^voltamos amanhã, ^voltamos segunda, ^volto dia, ^retornamos,
^assim que voltar, ^alguém sabe, ^alguém indica, ^quem quiser, ^poucas unidades,
^últimas unidades, ^retirada no, ^é só chamar, ^vou remarcar, ^tô muito, ^estou muito,
^atendo zona, ^atendo toda a, ^atendo a domicílio, ^entrego em 1, ^levei 1 meses,
^levei 1 dias, ^levei 1 horas, ^aceita financiamento, ^agenda aberta pra,
^agenda aberta para, ^chama um profissional, ^procure um, ^obrigada gente, ^obrigado gente,
^obrigada pessoal, ^obrigado pessoal, ^valeu galera, ^peça única, ^leva seu, ^leve seu,
^leva sua, ^leve sua, ^contribuição livre, ^quem tem reserva, ^manda no, ^sigam,
^faltou água, ^faltou luz, ^não vou conseguir, ^rezem, ^orem, ^primeira aula grátis,
^ordem de chegada, ^não precisa agendar, ^não precisa ter par, ^aceito cartão,
^envio pra todo, ^envio para todo, ^mais alguém aí, ^me contem, ^me ajudem, ^comenta aqui,
^comenta aí, ^quem topa, ^quem vem$, ^reserva pelo whatsapp, ^reserva pelo direct,
^encomenda pelo whatsapp, ^agendamento pelo, ^agendamentos pelo, ^encomende`),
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
  // "É" and "está" fold to "e" and "esta", so they count only beside another word.
  finiteVerbs: [
    ...singularVerbs,
    ...pluralVerbs,
    ...splitList(`
^é, não é, hoje é, isso é, é tudo, é vida, são, era, foi, foram, será, estão, estava, tá,
já está, não está, tem, tinha, terá, pode, podem, vai, vão, vamos, faz, fazem, precisa,
precisam, começa, começam, começou, termina, acaba, acabou, abre, fecha, chega, chegou,
chegam, chegaram, voltou, voltaram, fica, ficam, ficou, leva, inclui, custa, dura, funciona,
importa, gosta, ama, amo, amou, adoro, quer, disse, veio, saiu, sai, vem, falta, faltam,
existe, muda, merece, fez, deu, nasceu, cresceu, *iu, *tou, *nou, *cou, *rou, *lou, *gou,
*hou, *dou, *aram, *eram, *iram, *tei, *nei, *quei, *guei, *erei, *prei`),
  ],
  questionOpeners: splitList(`
^qual, ^quais, ^o que você acha, ^o que você prefere, ^o que você faz, ^o que vocês,
^o que acha*, ^que tal, ^quem mais, ^quem aí, ^quem vem, ^quem vai, ^quem topa, ^quem nunca,
^mais alguém, ^alguém mais, ^alguém sabe, ^alguém tem, ^alguém aí, ^alguma dica,
^alguma sugestão, ^você sabia, ^vocês sabiam, ^sabia que, ^você prefere, ^vocês preferem,
^você já, ^vocês já, ^vocês gostariam, ^vocês querem, ^você é time, ^você é do time,
^já provou, ^já experimentou, ^já pensou, ^quantas vezes, ^quantos, ^será que, ^como vocês,
^e você$, ^e vocês$, ^alguém indica, ^alguém conhece, ^alguém já, ^vocês tomam, ^vocês usam,
^vocês gostam, ^vocês acham, ^vocês comprariam, ^vocês conhecem, ^vocês costumam,
^você costuma, ^você usaria, ^vocês ainda usam, ^você ainda usa, ^vocês sabem qual,
^vocês sabem a diferença, ^vocês lembram, ^vocês também, ^vocês fazem ou, ^vocês usariam,
^vocês pagariam, ^vocês topam, ^vocês curtem, ^vocês leem, ^vocês comem, ^vocês treinam,
^vocês são do time, ^vocês são time, ^sou só eu, ^só eu que, ^quem lembra, ^quem aqui,
^cadê, sim ou não$, pode ou não pode$, ama ou odeia$, amam ou odeiam$, concordam$`),
  andWords: ['e'],
  butWords: ['mas', 'então'],
  choiceWords: ['ou'],
  negations: splitList('não, nunca, jamais, ninguém, nenhum, nenhuma'),
  nounSuffixes: ['es', 's', 'e'],
};

export const calendar: Calendar = {
  dateWords: splitList(`
segunda, terça, quarta, quinta, sexta, sábado, domingo, segundas, terças, quartas, quintas,
sextas, sábados, domingos, janeiro, fevereiro, março, abril, maio, junho, julho, agosto,
setembro, outubro, novembro, dezembro, hoje, amanhã, fim de semana, final de semana,
próxima semana, semana que vem, dia 1`),
  dateConnectors: splitList(
    'neste, nesta, nesse, nessa, este, esta, esse, essa, no, na, próximo, próxima, todo, toda, até, só',
  ),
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
  formal: null,
  greetings: splitList(
    '^oi, ^oie, ^olá, ^bom dia, ^boa tarde, ^boa noite, ^e aí, ^fala galera, ^fala pessoal, ^salve galera, ^prezad*, ^gente, ^pessoal, ^galera, ^meninas',
  ),
  signOffs: splitList(
    '^beijo*, ^beijinhos, ^um beijo, ^bjs, ^abraço*, ^um abraço, ^com carinho, ^com amor, ^até mais, ^até logo, ^até breve, ^até a próxima, ^atenciosamente, ^tamo junto, ^namastê',
  ),
};
