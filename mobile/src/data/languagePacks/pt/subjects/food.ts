import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const foodSubjects: SubjectGroup[] = [
  {
    nicheIds: ['bakery', 'cafe', 'restaurant', 'cooking'],
    tradeCues: splitList(
      'buffet, comida*, doce*, bolo*, salgad*, marmit*, lanch*, pizzaria, hamburgueria, sorvet*, açaí*, chocolat*, bar, boteco, pousada',
    ),
    subjects: parseSubjects(`
pão francês, pães franceses, pão caseiro, pão italiano, baguete, pãozinho
Tem cheiro de pão quentinho
Clarinho ou bem tostado?
Só falta a manteiga derretendo.
Quase nunca o saco de pão chega inteiro em casa.
Umas gotas de água e uns minutos de forno recuperam o pão de ontem.

fermentação natural, levain, sourdough
Pão bom não tem pressa
Casca ou miolo?
Uma fatia tostada explica tudo.
O fermento tem horário próprio e não negocia.
Espere o pão esfriar antes de cortar, para o miolo firmar.

pão de queijo, pães de queijo
Um só nunca é suficiente
Puro ou recheado?
Com um café do lado, a tarde está resolvida.
Ninguém consegue esperar esfriar.
Congele as bolinhas cruas e asse sem descongelar.

croissant, folhado
Aviso: vai ter farelo
Recheio doce ou salgado?
O primeiro croc já melhora a manhã.
Dobra, gela, espera e dobra de novo: é assim que nasce cada camada.
Reaqueça no forno, porque o micro-ondas amolece a massa.

bolo de cenoura, bolo de fubá, bolo de milho, bolo de laranja, bolo caseiro
Já pode passar o café
Fatia fina ou fatia de respeito?
Tem gosto de tarde na casa de vó.
O cheiro avisa antes do timer.
Espere amornar antes de desenformar, para não quebrar.

bolo de aniversário, bolo de casamento, bolo decorado, bolo de chocolate, bentô cake
A festa começa pelo bolo
Para quem vai o primeiro pedaço?
Toda comemoração merece uma fatia caprichada.
Horas de capricho para sumir logo depois da foto.
Leve o bolo no piso do carro, que é mais plano que o banco.

bolo de pote, pudim, pavê, mousse, cheesecake
Pode pegar a colher
Sobremesa se divide ou cada um com a sua?
O docinho depois do almoço tem solução.
A parte mais difícil da receita é esperar gelar.
Guarde bem tampado, para não pegar cheiro de geladeira.

brigadeiro, docinho, beijinho
Só mais um, prometo
Enrolado ou de colher?
Não precisa de festa para merecer um.
Sempre some um antes do parabéns.
O ponto de enrolar chega quando a massa desgruda do fundo da panela.

ovo de páscoa, ovo de colher, trufa, bombom
Hoje quem manda é o chocolate
Ao leite, meio amargo ou branco?
É o presente que ninguém pede para trocar.
Com chocolate, dois graus mudam tudo.
Chocolate gosta de ficar longe do sol e de cheiros fortes.

brownie, cookie
Bateu vontade de doce?
Bordinha ou meio?
É do tamanho exato de uma pausa.
Em toda fornada, um some misteriosamente.
Tire do forno com o centro ainda macio, porque ele firma ao esfriar.

coxinha, salgadinho, empada, esfiha, pastel, pastéis
A hora do lanche chegou
Qual recheio ganha?
Melhor calcular a mais, porque todo mundo repete.
A bandeja nunca volta cheia.
Reaqueça no forno ou na air fryer, para a massa não murchar.

espresso, cappuccino, café coado, café especial, cafezinho, latte
Primeiro o café, depois o resto
Qual é o seu pedido de sempre?
Tem pausa que melhora o dia inteiro.
O cheiro de café chega antes do bom-dia.
Escalde a xícara e o café fica quente por mais tempo.

café gelado, cold brew, frappé
Café também combina com gelo
Gelado o ano todo ou só no calor?
Refresca e acorda no mesmo gole.
O barulho do gelo no copo já refresca.
Faça gelo de café e a bebida não fica aguada.

café da manhã, brunch, tapioca, cuscuz
Assim dá gosto acordar
De manhã, doce ou salgado?
O dia muda quando começa à mesa.
Café da manhã bom é o que se estende sem querer.
Tire os ovos do fogo um pouco antes, porque eles terminam no prato.

sorvete, gelato, picolé
Sempre é dia de sorvete
De fruta ou cremoso?
Qualquer passeio melhora com um na mão.
Escolher o sabor demora mais do que tomar.
Guarde no fundo do freezer, onde a temperatura varia menos.

açaí
Hoje pede açaí
Qual acompanhamento não pode faltar?
O calor fica bem mais fácil assim.
Cada pessoa tem a sua montagem e defende até o fim.
Ponha a granola só na hora, para ela continuar crocante.

pizza
Hoje vai acabar em pizza
Ketchup na pizza: pode ou não pode?
Pouca coisa põe a mesa de acordo tão rápido.
O último pedaço sempre rende troca de olhares.
Reaqueça na frigideira e a massa volta a ficar crocante.

hambúrguer, burger, smash
Vai precisar de guardanapo
Com picles ou sem?
Tem fome que só se resolve com as duas mãos.
Ninguém nunca comeu um com elegância.
Toste o pão por dentro para o molho não encharcar.

feijoada
Almoço sem hora para acabar
Couve, farofa ou torresmo: o que não pode faltar?
É prato para juntar a turma.
A panela começa a trabalhar bem antes de todo mundo.
Acerte o sal só no fim, porque as carnes já salgam o caldo.

churrasco, picanha, espetinho, fraldinha
O cheiro já chegou aí?
Malpassada, ao ponto ou bem passada?
Só falta escolher a companhia.
Em volta da brasa, todo mundo vira especialista.
Deixe a carne descansar uns minutos antes de fatiar.

marmita, marmitex, prato feito, prato executivo
O almoço está resolvido
Feijão por cima ou por baixo do arroz?
É uma decisão a menos no meio do dia.
Tudo começa cedo, com alho e cebola na panela.
Leve a salada em pote separado e tempere só na hora.

lasanha, nhoque, macarrão, massa fresca, espaguete
Hoje é dia de massa
Molho branco ou vermelho?
Tem cara de almoço de domingo em qualquer dia.
É a mesa que espera a massa, nunca o contrário.
Um pouco da água do cozimento ajuda a dar liga ao molho.
`),
  },
  {
    nicheIds: ['restaurant'],
    tradeCues: splitList('bar, boteco, adega, vinho*, cervej*, drink*, bartender'),
    subjects: parseSubjects(`
chope, chopp, cerveja
Já tem motivo para brindar
Qual petisco acompanha?
A conversa rende mais em volta da mesa.
A saideira quase nunca é uma só.
O colarinho ajuda a segurar o aroma.

caipirinha, drinque, drink, coquetel
Ouviu o gelo no copo?
Doce, cítrico ou amargo?
Só falta escolher com quem brindar.
Umas gotas a mais e já é outra bebida.
Gelo grande derrete devagar e dilui menos.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('apicult*, mel, abelha*, apiário, melipon*'),
    subjects: parseSubjects(`
mel, colmeia, favo
O mérito é das abelhas
No pão, na fruta ou de colher?
Uma colherada no pão quente explica tudo.
Cada colheita tem o gosto da sua florada.
Se o mel cristalizar, ponha o pote em água morna.
`),
  },
];
