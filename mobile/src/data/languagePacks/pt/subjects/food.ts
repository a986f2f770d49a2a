import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const foodSubjects: SubjectGroup[] = [
  {
    nicheIds: ['bakery', 'cafe', 'restaurant', 'cooking'],
    tradeCues: splitList(
      'buffet, comida*, doce*, bolo*, salgad*, marmit*, lanch*, pamonh*, sushi, pastel*, pizzaria, hamburgueria, sorvet*, açaí*, chocolat*, bar, boteco, pousada',
    ),
    subjects: parseSubjects(`
pão francês, pães franceses, pão caseiro, pão italiano, baguete, pãozinho
Tem cheiro de pão quentinho
Clarinho ou bem tostado?
Só falta a manteiga derretendo.
O saco de pão quase nunca chega inteiro em casa.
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

bolo de cenoura, bolo de fubá, bolo de milho, bolo de laranja, bolo caseiro, cuca
Já pode passar o café
Fatia fina ou fatia de respeito?
Tem gosto de tarde na casa de vó.
O cheiro avisa antes do timer.
Espere amornar antes de desenformar, para não quebrar.

bolo de aniversário, bolo de casamento, bolo decorado, bentô cake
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
Quem consegue comer um só?
Enrolado ou de colher?
Não precisa de festa para merecer um.
Sempre some um antes do parabéns.
O ponto de enrolar chega quando a massa desgruda do fundo da panela.

ovo de páscoa, ovo de colher, trufa, bombom
Hoje quem manda é o chocolate
Ao leite, meio amargo ou branco?
É o presente que ninguém pede para trocar.
Em dia de chocolate, a cozinha inteira fica perfumada.
Chocolate gosta de ficar longe do sol e de cheiros fortes.

brownie, cookie
Bateu vontade de doce?
Bordinha ou meio?
É do tamanho exato de uma pausa.
Em toda fornada, um some misteriosamente.
Tire do forno com o centro ainda macio, porque ele firma ao esfriar.

coxinha, salgadinho, cento de salgado, empada, esfiha, pastel, pastéis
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

broa, pamonha, curau, canjica
Tudo fica melhor com milho
Qual receita de milho tem gosto de infância para você?
Tem gosto de tarde no interior.
O cheiro de milho chama a casa inteira para a cozinha.
Uma pitada de sal realça qualquer doce de milho.

panetone, chocotone
Já tem cheiro de Natal
Frutas cristalizadas ou chocolate?
É o presente que já chega pedindo um café.
Quase nunca dura até a ceia.
Se ressecar, doure as fatias na frigideira com manteiga.

moqueca, camarão, frutos do mar, peixada, bobó
Hoje a mesa tem gosto de mar
Com coentro ou sem?
É o jeito mais rápido de se sentir na praia.
Quando o prato passa, a mesa ao lado sempre olha.
Peixe e camarão cozinham em minutos, então entram por último.

rabada, dobradinha, galinhada, vaca atolada, carne de panela, baião de dois, feijão tropeiro
Comida que abraça
Com pimenta ou sem?
É daqueles pratos que pedem um cochilo depois.
O cheiro do refogado avisa a vizinhança inteira.
Doure bem a carne, porque o sabor nasce no fundo da panela.

sopa, caldo verde, caldinho, canja
Conforto de colher
Sopa é janta?
Só falta um pãozinho para acompanhar.
A primeira colherada sempre vem antes de esfriar.
Acerte o sal no fim, depois que o caldo reduzir.

sushi, temaki, sashimi, hot roll
Pode separar o hashi
Com cream cheese ou sem?
Tem vontade que só passa com comida japonesa.
A última peça sempre rende negociação.
Vá com calma no shoyu, para ele não esconder o sabor.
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

vinho, espumante
Pode separar as taças
Tinto, branco ou rosé?
Abrir a garrafa já cria a ocasião.
A conversa muda de ritmo quando a rolha sai.
Um balde com água e gelo resfria mais rápido que o freezer.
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
  {
    nicheIds: [],
    tradeCues: splitList('açougue, carnes, frigorífico'),
    subjects: parseSubjects(`
picanha, costela, fraldinha, linguiça, maminha, churrasco
Pode acender a churrasqueira
Quem comanda a churrasqueira aí?
Churrasco bom começa no balcão.
Todo pedido no balcão vem com um plano de fim de semana.
Espere o carvão virar brasa antes de pôr a carne na grelha.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('queij*, empório, laticínio*, fazenda'),
    subjects: parseSubjects(`
queijo
Só mais um pedacinho
Fresco ou curado?
Com um café ou uma goiabada, não falta mais nada.
De lasquinha em lasquinha, a peça vai embora.
Tire da geladeira um pouco antes de servir, para o sabor aparecer.
`),
  },
];
