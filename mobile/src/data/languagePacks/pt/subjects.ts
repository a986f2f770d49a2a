import type { SubjectGroup } from '../../../domain/writing/subjects';
import { parseSubjects } from '../parseSubjects';
import { splitList } from '../splitList';

export const subjectGroups: SubjectGroup[] = [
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
  {
    nicheIds: ['fitness'],
    tradeCues: splitList('crossfit, esport*, corrida, luta*, boxe, trein*'),
    subjects: parseSubjects(`
agachamento, treino de perna, glúteo, leg press
Hoje é dia de perna
Treino de perna: amor ou sofrimento?
As escadas do dia a dia agradecem.
A última repetição sempre parece a mais longa.
Domine o movimento antes de aumentar a carga.

musculação, hipertrofia, levantamento terra, supino, halter
Força se constrói
Peso livre ou máquina?
Ninguém precisa começar pegando pesado.
Um dia, a carga que assustava vira aquecimento.
Anote cargas e repetições para enxergar a evolução.

corrida de rua, maratona, longão, treino de corrida
Um quilômetro de cada vez
Correr com música ou sem?
O mais difícil é passar da porta.
O primeiro quilômetro quase sempre mente.
Nos dias leves, corra em um ritmo que dê para conversar.

funcional, hiit, spinning, cardio
Hoje tem suor
Treinar em turma ou por conta própria?
Com companhia, o esforço pesa menos.
Nenhum minuto dura tanto quanto o último.
Comece abaixo do máximo para terminar com boa técnica.

consultoria, avaliação física, treino personalizado
Cada corpo pede um plano
O que é mais difícil: começar ou manter?
Com um plano claro, é só aparecer.
A evolução aparece primeiro nas tarefas do dia a dia.
O melhor plano é o que cabe na sua semana.

boxe, muay thai, jiu jitsu
Foco total no treino
O que atrai mais: a técnica ou o condicionamento?
Durante o round, não sobra espaço para outro assunto.
Poucos minutos podem durar uma eternidade.
Aprenda o movimento devagar antes de pôr força.
`),
  },
  {
    nicheIds: ['yoga', 'fitness'],
    tradeCues: splitList('pilates, fisio*, bem estar, medita*, dança'),
    subjects: parseSubjects(`
alongamento, mobilidade, flexibilidade
O corpo pede espaço
O que reclama primeiro: pescoço, lombar ou quadril?
Alguns minutos já são um começo.
Sempre tem um lado que colabora mais.
Ao alongar, procure uma tensão leve, nunca dor.

pilates, reformer
Parece fácil até você tentar
Solo ou aparelho?
É um tempo para se mexer com atenção total.
O menor movimento é o que mais faz tremer.
Quanto mais lento o movimento, mais fácil controlar.

meditação, meditar, respiração, pranayama
Uma pausa para respirar
Ao acordar ou antes de dormir?
É um tempo em que ninguém pede nada.
A mente foge mil vezes, e mil vezes a gente volta.
No começo, poucos minutos por dia valem mais que uma sessão longa.

vinyasa, hatha, ashtanga, saudação ao sol, aula de yoga
Hora de abrir o tapetinho
Qual é a sua postura favorita?
Não precisa ser flexível para começar.
A sequência se repete, mas a prática nunca é igual.
Se a respiração travar, suavize a postura.

yin yoga, yoga nidra, yoga restaurativa, savasana
Hoje o ritmo é lento
O que é mais difícil: se mexer ou parar?
Descansar também merece lugar na agenda.
O silêncio do final faz parte da prática.
Deixe uma manta por perto, porque o corpo esfria parado.

forró, zumba, fitdance, balé, aula de dança
Solta o som
Que música não deixa você ficar no lugar?
Ritmo também se aprende.
Chega um dia em que os pés param de contar.
Aprenda primeiro os pés e deixe os braços para depois.
`),
  },
  {
    nicheIds: ['hair'],
    tradeCues: splitList('barbe*, salão, trancista, trança*'),
    subjects: parseSubjects(`
mechas, luzes, loiro, morena iluminada, balayage
Um pouco de luz muda tudo
Tons quentes ou frios?
Às vezes a mudança está em poucos fios bem escolhidos.
A cor de verdade só aparece depois de secar.
Use protetor térmico para o tom durar mais.

coloração, ruivo, tintura, tonalizante
Vontade de mudar de cor?
Mudança discreta ou radical?
Cor nova a gente estreia todo dia.
O tempo de pausa sempre tem um suspense.
Água morna preserva a cor melhor que água quente.

corte de cabelo, franja, chanel, long bob, pixie, corte em camadas
Tesoura na mão, visual novo
Só as pontinhas ou mudança de verdade?
Um bom corte facilita todas as manhãs.
A primeira mecha no chão sempre dá frio na barriga.
Leve uma foto de referência para evitar mal-entendido.

cacho, cacheado, crespo, transição capilar
Cada cacho tem personalidade
Definição ou volume?
Entender a própria textura muda a rotina.
Nenhum day after é igual ao outro.
Desembarace com o cabelo molhado e com condicionador.

barba, degradê, navalha
Tudo na régua
De quanto em quanto tempo você passa na barbearia?
Visual em dia muda a semana.
Os últimos milímetros são os que mais demoram.
Água morna amacia os fios antes da lâmina.

progressiva, hidratação, cronograma capilar, botox capilar
O cabelo também pede carinho
O que incomoda mais: frizz ou ressecamento?
Dá vontade de passar a mão no cabelo toda hora.
No final, a jogada de cabelo vem sozinha.
Aperte os fios com a toalha, sem esfregar.

penteado, trança, coque, box braids
Cada fio no seu lugar
Solto ou preso?
Tem ocasião que começa pelo cabelo.
O que parece simples costuma dar mais trabalho.
Firme não é apertado: se doer, peça para afrouxar.
`),
  },
  {
    nicheIds: ['beauty'],
    tradeCues: splitList(
      'unha*, manicure, nail*, esmalteria, cílios, lash*, sobrancelha*, spa, massag*, massot*, depila*, salão de beleza',
    ),
    subjects: parseSubjects(`
unha, manicure, esmalte, nail art, esmaltação
Unha feita muda o dia
Nude, vermelho ou bem colorido?
É um agrado que você vê o dia inteiro.
Escolher a cor é a parte mais demorada.
Passe óleo nas cutículas todo dia para manter o acabamento.

pedicure, spa dos pés
Os pés também merecem
Pé e mão da mesma cor ou diferentes?
Eles carregam o dia inteiro e merecem uma pausa.
Pouca coisa acalma tanto quanto os pés de molho.
Corte as unhas dos pés retas, sem cavar os cantos.

cílios, sobrancelha, lash lifting, brow lamination
Está tudo no olhar
Efeito natural ou bem marcado?
Um detalhe pequeno muda toda a expressão.
Aqui o trabalho é fio a fio.
Penteie os fios toda manhã com uma escovinha limpa.

limpeza de pele, skincare, sérum, hidratante
Um tempo para a sua pele
Rotina de três passos ou de dez?
Cuidar de si também é reservar um tempo sem pressa.
Cada pele tem o seu ritmo.
Teste um produto novo de cada vez.

protetor solar, filtro solar
O passo que não dá para pular
Todo dia ou só na praia?
O melhor é aquele que você gosta de usar.
Orelhas e pescoço são os eternos esquecidos.
Ao ar livre, reaplique a cada duas horas.

maquiagem, make, batom, delineado
Pincéis a postos
Boca marcante ou olho marcado?
A ideia é se reconhecer no espelho e sorrir.
O melhor momento é a primeira olhada no espelho.
Camadas finas duram mais que uma grossa.

massagem, drenagem
Pode soltar os ombros
Pressão leve ou firme?
Você merece um tempo só seu.
Às vezes a gente só nota a tensão quando ela vai embora.
Diga qual pressão é confortável, e a sessão fica melhor.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('tatua*, tattoo*'),
    subjects: parseSubjects(`
tatuagem, tatuagens, tattoo
Tem história que vai na pele
Colorida ou só no preto?
Meia ideia já basta para começar o desenho.
A primeira olhada no espelho nunca perde a graça.
Depois de cicatrizada, protetor solar ajuda a conservar o traço.
`),
  },
  {
    nicheIds: ['handmade', 'art', 'interior'],
    tradeCues: splitList(
      'ceramic*, vela*, sabo*, joia*, joalh*, semijoia*, biju*, marcen*, madeira, costur*, papelaria, presente*',
    ),
    subjects: parseSubjects(`
cerâmica, argila, barro
O barro tem a última palavra
Você tem uma caneca que mais ninguém pode usar?
Uma peça feita à mão muda os gestos de todo dia.
Abrir o forno é sempre uma surpresa.
Evite choque térmico, que é o que mais trinca a cerâmica.

vela
Uma chama muda o clima
Que cheiro lembra a sua casa?
É o jeito mais rápido de deixar um canto aconchegante.
Um aroma traz de volta um lugar inteiro.
Apare o pavio antes de acender, para a chama ficar limpa.

sabonete
Um pequeno luxo de todo dia
Cítrico, floral ou amadeirado?
É um presente fácil, se você conseguir desapegar.
Dia de produção dá para sentir da porta.
Use uma saboneteira que escorra e ele dura muito mais.

brinco, colar, pulseira, anel, anéis, pingente, semijoia
O detalhe que fecha o look
Dourado, prateado ou os dois?
Cabe em uma caixinha e fica na memória por anos.
As menores peças guardam as maiores lembranças.
Coloque por último, depois do perfume e do hidratante.

crochê, tricô, amigurumi, bordado
Feito ponto a ponto
Um projeto por vez ou cinco ao mesmo tempo?
Dá para sentir as horas de trabalho no toque.
O “só mais um ponto” sempre vira mais uma hora.
Compre toda a linha de uma vez, porque o tom varia entre lotes.

madeira, marcenaria
Não existem dois veios iguais
Madeira clara ou escura?
Madeira ganha personalidade com o uso.
O veio se revela na primeira demão de acabamento.
Seque logo os respingos e evite sol direto.

planner, caderno, encadernação
Página nova, ideia nova
Pautado, pontilhado ou em branco?
Tem plano que só anda quando vai para o papel.
A primeira página sempre ganha a letra mais bonita.
Teste a caneta na última folha, para ver se a tinta vaza.

lembrancinha, convite, topo de bolo
A festa mora nos detalhes
Você guarda as lembranças das festas?
É o tipo de detalhe que aparece em todas as fotos.
Cada encomenda é o começo da festa de alguém.
Confira nomes e datas duas vezes antes de aprovar a arte.
`),
  },
  {
    nicheIds: ['art', 'handmade'],
    tradeCues: splitList('ilustr*, design*, mural*, grafit*'),
    subjects: parseSubjects(`
aquarela, pintura, quadro, mural
Tudo começou em branco
O que você nota primeiro: a cor ou a forma?
Uma obra muda o clima do ambiente inteiro.
O mais difícil é saber a hora de largar o pincel.
Afaste-se e aperte os olhos para enxergar luz e sombra.

esboço, desenho, ilustração, sketchbook
Tudo começa com um traço
O que você adorava desenhar na infância?
O desenho repara no que a foto deixa passar.
Tem ideia que só aparece com o lápis andando.
Olhe o desenho no espelho para achar as desproporções.
`),
  },
  {
    nicheIds: ['photography'],
    tradeCues: splitList('foto*, video*, film*'),
    subjects: parseSubjects(`
casamento, pré wedding, noivos
O dia passa, as fotos ficam
Foto posada ou espontânea?
São as imagens que a gente revê a cada aniversário.
O melhor acontece quando ninguém olha para a câmera.
Reserve um tempo para os retratos antes do pôr do sol.

retrato, mini ensaio, ensaio fotográfico, ensaio feminino, ensaio corporativo
Não precisa saber posar
Na frente ou atrás da câmera?
Sempre é hora de ter uma foto de que você gosta de verdade.
O melhor clique vem quando a pessoa esquece a câmera.
Roupa confortável e sem logo deixa o destaque para o rosto.

newborn, gestante, ensaio de família
Essa fase passa voando
Quem nunca aparece nas fotos da sua família?
Essas fotos valem mais a cada ano.
Nesses ensaios, quem dá o ritmo é a família.
Deixe tempo para pausas e tudo sai mais natural.

pôr do sol, nascer do sol, hora dourada
Essa luz dura pouco
Nascer ou pôr do sol?
Tem uma luz que cai bem em tudo.
Uma hora de espera por poucos minutos de luz.
Meça a luz no céu para não estourar as cores.
`),
  },
  {
    nicheIds: ['fashion'],
    tradeCues: splitList('vintage, costur*, calçado*, sapat*, acessório*'),
    subjects: parseSubjects(`
vestido, macacão
Uma peça e o look está pronto
Liso ou estampado?
Resolve o que vestir em um minuto.
Quando é o certo, o espelho avisa.
Troque o sapato e a mesma peça serve para outra ocasião.

jeans
O básico que nunca falha
Lavagem clara ou escura?
Combina com metade do guarda-roupa.
O jeans vai pegando o jeito de quem usa.
Lave do avesso, com água fria, para segurar a cor.

biquíni, maiô, moda praia
Só falta o sol
Praia ou piscina?
É a primeira coisa que entra na mala.
Tem peça que já vem com cara de férias.
Enxágue em água fria depois de usar e seque à sombra.

bolsa, mochila, ecobag
Companhia para o dia inteiro
Só o essencial ou a casa inteira dentro?
É o acessório que mais sai de casa.
A chave sempre vai parar no fundo.
Guarde com enchimento, para não perder a forma.

sapato, sandália, tênis, bota, rasteirinha
O look começa pelos pés
Salto ou pé no chão?
Um par diferente renova a roupa de sempre.
O par favorito a gente conhece pela sola.
Prove calçado no fim do dia, quando o pé está mais largo.

camiseta, blusa, cropped, moletom
Para usar sem parar
Mais justo ou bem soltinho?
Sempre cabe uma nova peça favorita.
A peça preferida nunca chega ao fundo da gaveta.
Lave do avesso para proteger a cor e a estampa.

pantalona, alfaiataria, blazer, linho
Elegância sem esforço
Com tênis ou com salto?
Já dá para imaginar o look completo.
Tem peça que muda até a postura.
Guarde no cabide e desamasse no vapor.

legging, moda fitness, roupa de treino
Look pronto, treino marcado
Para treinar: tudo preto ou muita cor?
Roupa nova é sempre um empurrãozinho a mais.
A ideia era usar só no treino, mas vai para todo lugar.
Lave sem amaciante, para o tecido não perder a elasticidade.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('músic*, banda, cantor*, violão, piano, canto'),
    subjects: parseSubjects(`
violão, guitarra, piano, teclado, cavaquinho
Tudo começa com uma nota
Que música você queria saber tocar?
Nunca é tarde para fazer música.
Um dia, o trecho impossível sai sozinho.
Estude a parte difícil devagar e em trechos curtos.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('costur*, alfaiat*, conserto de roupa*'),
    subjects: parseSubjects(`
bainha, barra, zíper, ajuste, sob medida
Caimento é tudo
Quantas peças esperam um ajuste no seu armário?
É a roupa que tem de servir em você.
Um centímetro muda a peça inteira.
Na prova, use o sapato que vai acompanhar a roupa.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('podcast*'),
    subjects: parseSubjects(`
episódio
Pode pegar o fone
Você ouve podcast fazendo o quê?
É companhia para o trânsito ou para a louça.
A conversa sempre continua depois que a gravação acaba.
Baixe antes de sair para ouvir sem internet.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('game*, jogos, streamer'),
    subjects: parseSubjects(`
gameplay, ranqueada, chefão, speedrun
Só mais uma partida
Controle ou teclado e mouse?
Com companhia, o jogo fica bem melhor.
A última partida nunca é a última.
Rever a própria partida mostra o que passou batido na hora.
`),
  },
  {
    nicheIds: ['plants', 'interior'],
    tradeCues: splitList('flor*, jardi*, horta*'),
    subjects: parseSubjects(`
costela de adão, jiboia, samambaia, zamioculca, filodendro, monstera
Sempre cabe mais uma planta
Quantas plantas já moram com você?
Um pouco de verde muda qualquer canto.
Toda folha nova vira comemoração.
Antes de regar, veja com o dedo se a terra ainda está úmida.

suculenta, cacto, rosa do deserto
Pouca água, muita personalidade
Com espinho ou sem?
Basta um cantinho com bastante luz.
O ritmo é tão lento que todo broto é notícia.
Regue só quando a terra estiver bem seca.

orquídea
Paciência também floresce
A sua já floriu de novo?
As flores fazem companhia por semanas.
Meses sem novidade e, de repente, uma haste nova.
Depois de regar, deixe toda a água escorrer.

buquê, arranjo, girassol, tulipa
Flor não precisa de motivo
Qual é a sua flor favorita?
Tem coisa que se diz melhor com flores.
Cada haste acaba achando o seu lugar.
Troque a água e apare os caules para as flores durarem mais.

horta, colheita, semente, manjericão, alface, rúcula
Tudo começa na terra
O que não pode faltar na sua horta?
O que a gente cultiva tem outro gosto.
O primeiro broto sempre parece milagre.
Regue cedo, direto no pé da planta.
`),
  },
  {
    nicheIds: ['interior'],
    tradeCues: splitList('reforma*, marcen*, arquitet*, planejado*, estofad*'),
    subjects: parseSubjects(`
sofá, sala de estar, poltrona
O melhor lugar da casa
Na sua casa, cada um tem lugar fixo na sala?
Dá vontade de desmarcar tudo e ficar.
As melhores conversas acabam sempre aqui.
Antes de comprar móvel grande, meça as portas e o elevador.

cabeceira, roupa de cama, quarto de casal
O descanso começa aqui
Você arruma a cama todo dia?
É a primeira e a última vista do dia.
Tem ambiente que convida a falar baixo.
Luz quente e baixa deixa o quarto mais acolhedor.

luminária, iluminação, abajur
A luz muda tudo
Luz amarela ou branca?
O mesmo ambiente vira outro com a luz certa.
Uma casa se revela quando anoitece.
Vários pontos de luz funcionam melhor que um só no teto.

reforma, móveis planejados, cozinha planejada
Mesma casa, vida nova
Por qual cômodo você começaria?
Às vezes a casa ideal é a que você já tem.
Antes do resultado, sempre tem muita poeira.
Reserve uma parte do orçamento para imprevistos.

cortina, tapete, almofada
Aconchego se faz com tecido
Tons neutros ou muita cor?
É o jeito de mudar o ambiente sem quebrar nada.
É quando os tecidos chegam que a casa ganha cara de casa.
Veja a amostra no próprio ambiente, de dia e de noite.
`),
  },
  {
    nicheIds: ['realEstate'],
    tradeCues: splitList('corretor*, aluguel'),
    subjects: parseSubjects(`
apartamento, apto, apê, sobrado, cobertura, kitnet, casa térrea
Já se imaginou morando aqui?
O que pesa mais: sol, espaço ou localização?
Foto ajuda, mas imóvel a gente entende na visita.
Em toda visita, alguém já começa a arrumar os móveis de cabeça.
Visite de novo em outro horário para conferir sol e barulho.

financiamento, casa própria
Primeiro as contas, depois as chaves
Que etapa deixa mais dúvidas?
Com as contas claras, a busca fica mais tranquila.
Por trás de cada assinatura tem muita conta feita de noite.
Compare o custo efetivo total, e não só a parcela.
`),
  },
  {
    nicheIds: ['pets'],
    tradeCues: splitList('cachorr*, gat*, canil, adestra*, animal, animais'),
    subjects: parseSubjects(`
cachorro, cão, cães, doguinho
A vida é melhor com cachorro
Como se chama o cachorro da casa?
Quem faz tanta festa merece o melhor.
Ninguém comemora uma chegada como um cachorro.
O petisco ensina mais quando vem logo depois do acerto.

gato, gatinho, felino
Aqui quem manda é o gato
Caminha ou caixa de papelão?
Sua majestade merece o melhor.
Gato escolhe quando, onde e com quem.
Muitos gatos bebem mais com a água longe da comida.

banho e tosa, tosa
Dia de spa de quatro patas
Por aí, banho é festa ou drama?
O abraço fica ainda melhor com o pelo cheiroso.
A sacudida sempre chega antes da toalha.
Desfaça os nós antes do banho, porque a água aperta todos eles.

ração, petisco, sachê
Alguém ouviu o pacote abrir?
Seu pet come de tudo ou escolhe a dedo?
É o caminho mais curto para o coração do seu pet.
Nenhum barulho chama mais rápido que o da embalagem.
Ofereça qualquer alimento novo aos poucos.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList(
      'mecânic*, automotiv*, auto center, limpeza, higieniza*, diarista, bicicl*',
    ),
    subjects: parseSubjects(`
troca de óleo, freio, pneu, alinhamento, revisão, embreagem
Carro em dia, viagem tranquila
Você revisa no prazo ou só quando faz barulho?
Cuidar do carro agora evita dor de cabeça depois.
Todo ruído conta algo a quem sabe ouvir.
Anote a data de cada revisão para não perder a próxima.

faxina, higienização, estofado, colchão
Cheirinho de limpeza
Que tarefa você sempre deixa por último?
É quase como estrear de novo.
A cor original costuma ser uma surpresa.
Absorva a mancha com um pano, sem esfregar.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('automotiv*, lava jato, lava rápido, funilaria'),
    subjects: parseSubjects(`
polimento, vitrificação, lavagem, cristalização
Brilho de carro novo
O que incomoda mais: carro sujo por dentro ou por fora?
Dá vontade de olhar para trás depois de estacionar.
O reflexo na lataria conta o trabalho todo.
Lave o carro na sombra, para o sabão não manchar a pintura.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList(
      'eletric*, encanador*, hidráulic*, desentup*, refrigeração, climatiza*, ar condicionado, manutenção, reparo*, marido de aluguel, pintor*, pedreiro, reforma*',
    ),
    subjects: parseSubjects(`
fiação, disjuntor, tomada, quadro de luz
Com elétrica não se improvisa
Você sabe onde fica o disjuntor geral da sua casa?
Instalação boa é a que você esquece que existe.
Atrás de toda parede antiga tem uma surpresa.
Disjuntor que desarma toda hora pede a visita de um profissional.

torneira, encanamento, ralo, sifão, desentupimento
Água só onde ela deve passar
Qual conserto você vive adiando?
Resolver cedo costuma dar bem menos trabalho.
Cano tem mania de dar problema no domingo.
Descubra onde fica o registro geral antes de precisar dele.

ar condicionado, split
O calor fica lá fora
Em quantos graus fica o ar na sua casa?
Melhor resolver antes do próximo calorão.
Basta esquentar para o telefone não parar.
Limpe o filtro com frequência, para o aparelho render mais.

pintura, tinta, cimento queimado
Parede nova, casa nova
Parede branca ou com cor?
Poucas mudanças aparecem tanto.
A melhor parte é tirar a fita no final.
Teste a cor na parede e espere secar antes de decidir.
`),
  },
  {
    nicheIds: ['parenting'],
    tradeCues: splitList('infantil, creche, bebê*, doula, criança*'),
    subjects: parseSubjects(`
birra
Gente pequena, emoção grande
Qual foi o motivo de birra mais inusitado por aí?
Com apoio, essas horas pesam menos.
Às vezes tudo começa pela cor do copo.
Primeiro vem a calma, depois a explicação.

soneca, hora de dormir, sono do bebê
Missão: hora de dormir
História, música ou as duas?
Quando a noite é tranquila, a casa toda agradece.
A sede aparece bem na hora de apagar a luz.
Repetir os mesmos passos todo dia ajuda a criança a prever o sono.

brinquedo, brincadeira
Brincar é coisa séria
Qual é a brincadeira favorita por aí?
Um tempo brincando junto vale a tarde toda.
Às vezes a caixa ganha do brinquedo.
Com menos brinquedos à vista, a brincadeira costuma durar mais.

desfralde, penico
Cada criança no seu tempo
Como foi, ou como está sendo, essa fase por aí?
Com apoio, essa fase fica mais leve.
Ninguém mais sai de casa sem uma troca de roupa.
Roupa fácil de tirar ajuda a criança a ganhar autonomia.

introdução alimentar, papinha, lancheira
Pequenas mordidas, grandes descobertas
O que faz mais sucesso com as crianças aí?
Com algumas ideias à mão, a rotina pesa menos.
A fruta favorita de ontem é a recusada de hoje.
Vale oferecer o mesmo alimento de novo outro dia, sem pressão.

amamentação, puerpério, pós parto
Quem cuida também precisa de colo
O que você gostaria de ter ouvido nessa fase?
Ninguém precisa atravessar essa fase sem apoio.
As madrugadas são longas, e os meses passam voando.
Pedir uma ajuda específica funciona melhor do que esperar a oferta.
`),
  },
  {
    nicheIds: ['travel'],
    tradeCues: splitList('hotel, pousada, hostel, chalé*, camping, trilha*, passeio*, surf*'),
    subjects: parseSubjects(`
praia, litoral
O mar está chamando
Sombra e água de coco ou o dia todo no mar?
Uns dias de pé na areia mudam o humor.
A areia continua aparecendo semanas depois.
Confira a tábua de marés antes de marcar o passeio.

trilha, cachoeira, trekking
A vista compensa o caminho
O que cansa mais: a ida ou a volta?
No meio do verde, o resto fica pequeno.
“Falta pouco” é a frase mais ouvida do caminho.
Veja a previsão do tempo e avise alguém sobre o trajeto.

bate e volta, chalé, feriadão
Mudar de ares faz bem
Tudo planejado ou no improviso?
Não precisa ir longe para desligar.
Fora de casa, o dia parece mais comprido.
Em viagem curta, um passeio por dia já basta.

voo, mala, bagagem, passagem aérea
A viagem começa antes do embarque
Mala pronta com antecedência ou na véspera?
Marcar a data já é metade da alegria.
Sempre volta uma roupa sem usar.
Leve documentos e uma muda de roupa na bagagem de mão.
`),
  },
  {
    nicheIds: ['books'],
    tradeCues: splitList('autor*, poeta, poesia, editora'),
    subjects: parseSubjects(`
romance, suspense, trilogia
Só mais um capítulo
Qual foi a última história que tirou o seu sono?
Tem história que pede uma tarde livre.
Alguns personagens ficam muito depois do fim.
A primeira página diz mais que a contracapa.

poesia, poema, cordel
Poucas palavras, muito eco
Que verso você sabe de cor?
Um poema cabe em qualquer intervalo.
Às vezes um verso acompanha a semana inteira.
Leia em voz alta para sentir o ritmo.

clube do livro, clube de leitura
Um livro, muitas leituras
Que livro rende horas de conversa?
Terminar um livro é melhor tendo com quem comentar.
Parece que cada pessoa leu um livro diferente.
Leve um trecho marcado para quebrar o gelo.

estante, lista de leitura, próxima leitura, ressaca literária, o que ler
Sempre cabe mais um livro
Que livro você indica de olhos fechados?
A próxima leitura favorita pode estar bem perto.
A pilha de livros cresce mais rápido que o tempo livre.
Um livro curto é um bom jeito de retomar o ritmo.
`),
  },
  {
    nicheIds: ['marketing'],
    tradeCues: splitList('design*, consultor*, freela*, empreend*, negócio*'),
    subjects: parseSubjects(`
redes sociais, reels, calendário de conteúdo, engajamento
Postar com propósito
O que é mais difícil: a ideia ou a constância?
Com um plano, postar deixa de ser urgência.
O post feito em cinco minutos às vezes ganha de todos.
Toda dúvida frequente de cliente é uma ideia de post.

logotipo, branding, identidade visual, marca pessoal
Marca boa se reconhece de longe
Que marca você reconhece só pela cor?
A primeira impressão também se desenha.
O simples chega depois de muito descarte.
Um bom logotipo funciona pequeno e em uma cor só.

tráfego pago, seo, landing page, loja virtual
Clique bom é o que vira conversa
O que faz você fechar uma página na hora?
Quem procura o que você faz precisa conseguir achar.
Por trás de um botão tem mais decisão do que parece.
Teste cada página primeiro no celular.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('contab*, contador*, financ*'),
    subjects: parseSubjects(`
imposto, nota fiscal, mei, declaração
Papelada em dia, cabeça leve
Com antecedência ou no último dia?
Delegar os números libera tempo para o resto.
O comprovante que falta sempre aparece por último.
Arquive os comprovantes todo mês para evitar correria.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('inglês, idioma*, professor*, escola, reforço, cursinho'),
    subjects: parseSubjects(`
inglês, espanhol, conversação, idioma
Idioma se aprende falando
O que trava mais: falar ou entender?
Cada idioma abre conversas novas.
A primeira piada entendida em outra língua ninguém esquece.
Frases inteiras ficam mais na memória que palavras soltas.

enem, vestibular, concurso, matemática
Estudar também se aprende
Você rende mais de manhã ou à noite?
Com método, o esforço rende mais.
O melhor momento é o “ah, agora entendi”.
Resolver questões fixa mais do que reler o resumo.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('dentista, odonto*, ortodont*'),
    subjects: parseSubjects(`
clareamento, aparelho, alinhador, faceta, implante, fio dental
Sorriso também pede cuidado
Fio dental: todo dia ou só na véspera da consulta?
Tudo começa com uma boa conversa e uma avaliação.
A melhor hora da consulta é a do espelho.
Anote suas dúvidas e leve para a próxima consulta.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('psic*, terapeuta'),
    subjects: parseSubjects(`
terapia, psicoterapia
Um tempo para se escutar
O que você sempre quis perguntar sobre terapia?
Não é preciso saber por onde começar.
Cada processo tem o seu tempo.
A primeira conversa também serve para tirar dúvidas.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('nutri*'),
    subjects: parseSubjects(`
plano alimentar, reeducação alimentar, dieta
Comer bem cabe na rotina
Qual refeição é a mais difícil de organizar?
O ponto de partida é a rotina que você já tem.
Não existem duas rotinas iguais, nem dois pratos.
Planejar as compras facilita as escolhas da semana.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('assistência técnica, celular*, informática'),
    subjects: parseSubjects(`
troca de tela, película, bateria, formatação
Vida longa ao seu aparelho
Há quanto tempo você está com o mesmo aparelho?
Antes de comprar outro, vale cuidar do que você já tem.
Todo aparelho chega à bancada com uma história.
Faça backup antes de qualquer reparo.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('festa*, eventos, buffet, cerimonial*, balões'),
    subjects: parseSubjects(`
festa infantil, chá revelação, chá de bebê, arco de balões, mesa do bolo
Tem festa chegando
O que não pode faltar em uma festa?
A sua parte é aproveitar com quem você gosta.
Horas de montagem valem pelo olhar de quem chega.
Fotografe a decoração antes de os convidados chegarem.
`),
  },
];
