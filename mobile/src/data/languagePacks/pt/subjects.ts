import { parseSubjectGroups } from '../parseSubjects';

export const subjectGroups = parseSubjectGroups(`
# bakery, cafe, restaurant, cooking | buffet, comida*, doce*, bolo*, salgad*, marmit*, lanch*, pamonh*, sushi, pastel*, pizzaria, hamburgueria, sorvet*, açaí*, chocolat*, bar, boteco, pousada

pão francês, pães franceses, pão caseiro, pão italiano, baguete, pãozinho
Tem cheiro de pão quentinho
Você prefere o pão clarinho ou bem tostado?
Só falta a manteiga derretendo.
O saco de pão quase nunca chega inteiro em casa.
Umas gotas de água e uns minutos de forno recuperam o pão de ontem.

fermentação natural, levain, sourdough
Pão bom não tem pressa
No pão, você é do time da casca ou do miolo?
Uma fatia tostada explica tudo.
O fermento tem horário próprio e não negocia.
Espere o pão esfriar antes de cortar, para o miolo firmar.

pão de queijo, pães de queijo
Um só nunca é suficiente
Você prefere puro ou recheado?
Com um café do lado, a tarde está resolvida.
Ninguém consegue esperar esfriar.
Congele as bolinhas cruas e asse sem descongelar.

croissant, folhado
Vale cada farelo
Você vai de recheio doce ou salgado?
A primeira mordida já melhora o dia.
Dobra, gela, espera e dobra de novo: é assim que nasce cada camada.
Reaqueça no forno, porque o micro-ondas amolece a massa.

bolo de cenoura, bolo de fubá, bolo de milho, bolo de laranja, bolo caseiro, cuca
Já pode passar o café
A sua fatia é fininha ou caprichada?
Tem gosto de tarde na casa de vó.
Cheiro de bolo no forno melhora qualquer dia.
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
Você prefere enrolado ou de colher?
Não precisa de festa para merecer um.
Sempre some um antes do parabéns.
O ponto de enrolar chega quando a massa desgruda do fundo da panela.

ovo de páscoa, ovo de colher, trufa, bombom
Quem manda é o chocolate
Qual é o seu chocolate: ao leite, meio amargo ou branco?
É o presente que ninguém pede para trocar.
Em dia de chocolate, a cozinha inteira fica perfumada.
Chocolate gosta de ficar longe do sol e de cheiros fortes.

brownie, cookie
Bateu vontade de doce?
Você prefere a bordinha ou o meio?
Com um café do lado, fica melhor ainda.
Em toda fornada, um some misteriosamente.
Tire do forno com o centro ainda macio, porque ele firma ao esfriar.

coxinha, salgadinho, cento de salgado, empada, esfiha, pastel, pastéis
A hora do lanche chegou
Qual é o seu recheio favorito?
Melhor calcular a mais, porque todo mundo repete.
A bandeja nunca volta cheia.
Reaqueça no forno ou na air fryer, para a massa não murchar.

espresso, cappuccino, café coado, café especial, cafezinho, latte, coado, prensa francesa, café
Primeiro o café, depois o resto
Qual é o seu pedido de sempre?
Tem pausa que melhora o dia inteiro.
O cheiro de café chega antes do bom-dia.
Escalde a xícara e o café fica quente por mais tempo.

café gelado, cold brew, frappé, cappuccino gelado
Café também combina com gelo
Você toma café gelado o ano todo ou só no calor?
Refresca e acorda no mesmo gole.
O barulho do gelo no copo já refresca.
Faça gelo de café e a bebida não fica aguada.

café da manhã, brunch, tapioca, cuscuz, panqueca, waffle
Assim dá gosto acordar
De manhã, você prefere doce ou salgado?
O dia muda quando começa à mesa.
Café da manhã bom é o que se estende sem querer.
Deixe tudo separado na véspera e sobra tempo para comer com calma.

sorvete, gelato, picolé
Sempre é dia de sorvete
Você prefere os de fruta ou os cremosos?
Qualquer passeio melhora com um na mão.
Escolher o sabor demora mais do que tomar.
Guarde no fundo do freezer, onde a temperatura varia menos.

açaí
Bateu a vontade?
Qual acompanhamento não pode faltar?
O calor fica bem mais fácil assim.
Cada pessoa tem a sua montagem e defende até o fim.
Ponha a granola só na hora, para ela continuar crocante.

torta, quiche, empadão
Vai uma fatia?
Qual é o seu recheio favorito?
Difícil é parar na primeira fatia.
O último pedaço nunca fica sozinho por muito tempo.
Deixe a massa descansar na geladeira e ela encolhe menos no forno.

donut, churros, rosca, cupcake, biscoito, muffin
Para adoçar o dia
Você divide ou come tudo sem contar a ninguém?
Só falta o café para acompanhar.
O cheiro chega antes e já abre o apetite.
Espere esfriar bem antes de guardar, para não umedecer.

pizza
Aqui tudo acaba em pizza
Ketchup na pizza: pode ou não pode?
Difícil é só escolher o sabor.
O último pedaço sempre rende troca de olhares.
Reaqueça na frigideira e a massa volta a ficar crocante.

hambúrguer, burger, smash
Vai precisar de guardanapo
O seu vai com picles ou sem?
Tem fome que só se resolve com as duas mãos.
Ninguém nunca comeu um com elegância.
Toste o pão por dentro para o molho não encharcar.

feijoada
Almoço sem hora para acabar
Couve, farofa ou torresmo: o que não pode faltar?
É prato para juntar a turma.
A panela começa a trabalhar bem antes de todo mundo.
Acerte o sal só no fim, porque as carnes já salgam o caldo.

churrasco, picanha, espetinho, fraldinha, carne grelhada
O cheiro já chegou aí?
Você prefere a carne malpassada, ao ponto ou bem passada?
Só falta escolher a companhia.
Em volta da brasa, todo mundo vira especialista.
Deixe a carne descansar uns minutos antes de fatiar.

marmita, marmitex, prato feito, prato executivo
O almoço está resolvido
Feijão por cima ou por baixo do arroz?
É uma decisão a menos no meio do dia.
Tudo começa cedo, com alho e cebola na panela.
Leve a salada em pote separado e tempere só na hora.

lasanha, nhoque, macarrão, massa fresca, espaguete, massas artesanais, massas caseiras, talharim, ravióli
Sempre é dia de massa
Você vai de molho branco ou vermelho?
Tem cara de almoço de domingo em qualquer dia.
O cheiro do molho já chama todo mundo para a mesa.
Um pouco da água do cozimento ajuda a dar liga ao molho.

broa, pamonha, curau, canjica
Tudo fica melhor com milho
Qual receita de milho tem gosto de infância para você?
Tem gosto de tarde no interior.
O cheiro chama a casa inteira para a cozinha.
Uma pitada de sal realça qualquer doce.

panetone, chocotone
Já tem cheiro de Natal
Frutas cristalizadas ou chocolate?
É o presente que já chega pedindo um café.
Quase nunca dura até a ceia.
Se ressecar, doure as fatias na frigideira com manteiga.

moqueca, camarão, frutos do mar, peixada, bobó
Mesa com gosto de mar
Você prefere com coentro ou sem?
É o jeito mais rápido de se sentir na praia.
Quando o prato passa, a mesa ao lado sempre olha.
Peixe e camarão cozinham em minutos, então entram por último.

rabada, dobradinha, galinhada, vaca atolada, carne de panela, baião de dois, feijão tropeiro
Comida que abraça
O seu prato vai com pimenta ou sem?
É daqueles pratos que pedem um cochilo depois.
O cheiro do refogado avisa a vizinhança inteira.
Doure bem a carne, porque o sabor nasce no fundo da panela.

sopa, caldo verde, caldinho, canja
Conforto de colher
Sopa é janta?
Só falta um pãozinho para acompanhar.
A primeira colherada já esquenta a alma.
Acerte o sal no fim, depois que o caldo reduzir.

sushi, temaki, sashimi, hot roll
Pode separar o hashi
Você prefere com cream cheese ou sem?
Tem vontade que só passa com comida japonesa.
A última peça sempre rende negociação.
Vá com calma no shoyu, para ele não esconder o sabor.

sanduíche, bagel, misto quente, bauru
Bateu a fome?
Qual recheio não pode faltar no seu?
É lanche com jeito de refeição.
A primeira mordida é sempre a melhor.
Toste o pão por dentro para ele não amolecer.

smoothie, suco
Para refrescar o dia
Qual é a sua combinação favorita?
Um copo já muda o ânimo.
Cada mistura dá uma cor e um sabor.
Use fruta congelada no lugar do gelo, para não aguar.

chá, matcha, chai
Uma pausa sem pressa
Você prefere quente ou gelado?
É um bom motivo para desacelerar.
O preparo já faz parte da pausa.
Respeite o tempo e a temperatura da água, para não amargar.

chocolate quente
Um abraço na caneca
Você prefere bem cremoso ou mais leve?
Esquenta as mãos e melhora o dia.
O cheiro já conforta antes do primeiro gole.
Mexa em fogo baixo, para não grudar no fundo.

salada, legumes, poke
Quanto mais cor, melhor
O que não pode faltar no seu prato?
Comida leve também dá água na boca.
A gente começa comendo com os olhos.
Umas gotas de limão no fim realçam o sabor.

risoto
Cremoso do jeito certo
Qual é o seu sabor favorito?
É prato para comer sem pressa.
O ponto chega aos poucos, concha por concha.
Mantenha o caldo quente para o arroz cozinhar por igual.

taco, curry, acarajé
Tempero é o que não falta
Você vai de pouca ou muita pimenta?
É para quem gosta de sabor marcante.
O cheiro do tempero chega antes do prato.
Ponha o ardido aos poucos e vá provando.

pão de mel, alfajor
Para adoçar o dia
Qual é o seu recheio favorito?
É um agrado que cabe em qualquer pausa.
A casquinha de chocolate quebrando é a melhor parte.
Guarde bem embalado, longe do calor.

frutas da estação, salada de frutas
Cor e sabor na mesa
Qual fruta não falta na sua casa?
Na época certa, tudo fica mais gostoso.
Cada mês traz um sabor diferente.
Lave e corte só perto da hora de comer.

# restaurant | bar, boteco, adega, vinho*, cervej*, drink*, bartender

chope, chopp, cerveja
Já tem motivo para brindar
Qual petisco não pode faltar na sua mesa?
A conversa rende mais em volta da mesa.
A saideira quase nunca é uma só.
O colarinho ajuda a segurar o aroma.

caipirinha, drinque, drink, coquetel
Ouviu o gelo no copo?
O seu drinque é doce, cítrico ou amargo?
Só falta escolher com quem brindar.
Umas gotas a mais e já é outra bebida.
Gelo grande derrete devagar e dilui menos.

vinho, espumante
Pode separar as taças
Você vai de tinto, branco ou rosé?
Abrir a garrafa já cria a ocasião.
A conversa muda de ritmo quando a rolha sai.
Um balde com água e gelo resfria mais rápido que o freezer.

# | apicult*, mel, abelha*, apiário, melipon*

mel, colmeia, favo, abelha
O mérito é das abelhas
Você prefere mel no pão, na fruta ou de colher?
Uma colherada no pão quente explica tudo.
Cada colheita tem o gosto da sua florada.
Se o mel cristalizar, ponha o pote em água morna.

# | açougue, carnes, frigorífico

picanha, costela, fraldinha, linguiça, maminha, churrasco
Pode acender a churrasqueira
Quem comanda a churrasqueira aí?
Churrasco bom começa no balcão.
Todo pedido no balcão vem com um plano de fim de semana.
Espere o carvão virar brasa antes de pôr a carne na grelha.

# | queij*, empório, laticínio*, fazenda

queijo
Só mais um pedacinho
Você prefere queijo fresco ou curado?
Com um café ou uma goiabada, não falta mais nada.
De lasquinha em lasquinha, a peça vai embora.
Tire da geladeira um pouco antes de servir, para o sabor aparecer.

# fitness | crossfit, esport*, corrida, luta*, boxe, trein*

agachamento, treino de perna, glúteo, leg press
Dia de perna não se pula
Treino de perna: amor ou sofrimento?
As escadas do dia a dia agradecem.
A última repetição sempre parece a mais longa.
Domine o movimento antes de aumentar a carga.

musculação, hipertrofia, levantamento terra, supino, halter, halteres, treino de força
Força se constrói
Você prefere peso livre ou máquina?
Ninguém precisa começar pegando pesado.
Um dia, a carga que assustava vira aquecimento.
Anote cargas e repetições para enxergar a evolução.

corrida de rua, maratona, longão, treino de corrida
Um quilômetro de cada vez
Você corre com música ou sem?
O mais difícil é calçar o tênis e sair.
O começo custa, mas a chegada compensa.
Nos dias leves, corra em um ritmo que dê para conversar.

abdominal, flexão, calistenia, treino em casa
O peso do corpo já dá trabalho
Qual exercício você sempre tem vontade de pular?
Dá para começar com pouco e evoluir aos poucos.
Um dia, a repetição impossível sai.
Poucas repetições bem feitas valem mais que muitas com pressa.

funcional, hiit, spinning, cardio, treino intervalado
Bora suar a camisa
Você prefere treinar em turma ou por conta própria?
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

descanso, dor muscular, recuperação
Também faz parte do treino
Você consegue respeitar o dia de pausa?
Um bom plano também tem hora de parar.
O corpo evolui entre um treino e outro.
Dormir bem ajuda o corpo a se recuperar.

whey, creatina, suplemento, proteína
Sem fórmula mágica
Qual é a sua maior dúvida sobre isso?
Com orientação, fica mais fácil escolher.
Poucos assuntos rendem tanto na academia.
Converse com um nutricionista antes de suplementar.

constância, motivação, disciplina
Um dia de cada vez
O que faz você ir mesmo sem vontade?
Com apoio, fica mais fácil continuar.
O ânimo muitas vezes só chega depois do aquecimento.
Marque o treino na agenda como qualquer compromisso.

# yoga, fitness | pilates, fisio*, bem estar, medita*, dança

alongamento, mobilidade, flexibilidade
O corpo agradece
O que reclama primeiro: pescoço, lombar ou quadril?
Alguns minutos já são um começo.
Sempre tem um lado que colabora mais.
Ao alongar, procure uma tensão leve, nunca dor.

pilates, reformer
Parece fácil até você tentar
Você prefere pilates no solo ou nos aparelhos?
É um tempo para se mexer com atenção total.
O menor movimento é o que mais faz tremer.
Quanto mais lento o movimento, mais fácil controlar.

meditação, meditar, respiração, pranayama
Uma pausa para respirar
Em que hora do dia você consegue parar e respirar?
É um tempo em que ninguém pede nada.
A mente foge mil vezes, e mil vezes a gente volta.
No começo, poucos minutos por dia valem mais que uma sessão longa.

vinyasa, hatha, ashtanga, saudação ao sol, aula de yoga, yoga
Hora de abrir o tapetinho
Qual é a sua postura favorita?
Não precisa ser flexível para começar.
A sequência se repete, mas a prática nunca é igual.
Se a respiração travar, suavize a postura.

yin yoga, yoga nidra, yoga restaurativa, savasana
Hora de desacelerar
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

lombar, dor nas costas, coluna
O corpo dá sinais
Quantas horas por dia você passa na cadeira?
Cuidar disso deixa a rotina mais leve.
A gente só lembra das costas quando elas reclamam.
Mude de posição com frequência e, se a dor persistir, procure avaliação.

invertida, bakasana, chaturanga
Um pouco a cada prática
Qual postura mais desafia você?
Com orientação, o difícil vai ficando possível.
Tremer e tentar de novo faz parte.
Firme bem a base antes de avançar.

# hair | barbe*, salão, trancista, trança*

mechas, luzes, loiro, morena iluminada, balayage
Um pouco de luz muda tudo
No cabelo, você prefere tons quentes ou frios?
Às vezes a mudança está em poucos fios bem escolhidos.
A cor de verdade só aparece depois de secar.
Use protetor térmico para o tom durar mais.

coloração, ruivo, tintura, tonalizante
Vontade de mudar de cor?
Você faria uma mudança discreta ou radical?
Cor nova a gente estreia todo dia.
O tempo de pausa sempre tem um suspense.
Água morna preserva a cor melhor que água quente.

corte de cabelo, franja, chanel, long bob, pixie, corte em camadas
Tesoura na mão, visual novo
Você corta só as pontinhas ou gosta de mudar de verdade?
Um bom corte facilita todas as manhãs.
A primeira mecha no chão sempre dá frio na barriga.
Leve uma foto de referência para evitar mal-entendido.

cacho, cacheado, crespo, transição capilar, fitagem
Cada cacho tem personalidade
Você é do time da definição ou do volume?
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
Você prefere o cabelo solto ou preso?
Tem ocasião que começa pelo cabelo.
O que parece simples costuma dar mais trabalho.
Firme não é apertado: se doer, peça para afrouxar.

frizz, pontas duplas, ressecamento
Cada fio tem seus dias
O que já funcionou no seu cabelo?
O cuidado certo começa por entender o fio.
Tem dia em que os fios têm vontade própria.
Seque apertando com uma camiseta de algodão, sem esfregar.

queda de cabelo, queda capilar, caspa, couro cabeludo
O cuidado começa na raiz
Qual é a sua maior dúvida sobre isso?
Uma avaliação é o primeiro passo.
Muita gente tem dúvida e pouca gente pergunta.
Se o incômodo persistir, procure um dermatologista.

# beauty | unha*, manicure, nail*, esmalteria, cílios, lash*, sobrancelha*, spa, massag*, massot*, depila*, salão de beleza

unha, manicure, esmalte, nail art, esmaltação
Unha feita muda o dia
Nas unhas, você vai de nude, vermelho ou muita cor?
É um agrado que você vê o dia inteiro.
Escolher a cor é a parte mais demorada.
Passe óleo nas cutículas todo dia para manter o acabamento.

pedicure, spa dos pés, escalda pés
Os pés também merecem
Pé e mão da mesma cor ou diferentes?
Eles carregam o dia inteiro e merecem uma pausa.
Pouca coisa acalma tanto quanto os pés de molho.
Corte as unhas dos pés retas, sem cavar os cantos.

cílios, sobrancelha, lash lifting, brow lamination
Está tudo no olhar
Você prefere um efeito natural ou bem marcado?
Um detalhe pequeno muda toda a expressão.
Aqui o trabalho é fio a fio.
Penteie os fios toda manhã com uma escovinha limpa.

limpeza de pele, skincare, sérum, hidratante, niacinamida, ácido hialurônico
Um tempo para a sua pele
Qual passo não falta na sua rotina de pele?
Cuidar de si também é reservar um tempo sem pressa.
Cada pele tem o seu ritmo.
Teste um produto novo de cada vez.

protetor solar, filtro solar
O passo que não dá para pular
Você usa protetor todo dia ou só na praia?
O melhor é aquele que você gosta de usar.
Orelhas e pescoço são os eternos esquecidos.
Ao ar livre, reaplique a cada duas horas.

maquiagem, make, batom, delineado, lip tint, blush
Pincéis a postos
Você prefere destacar a boca ou os olhos?
A ideia é se reconhecer no espelho e sorrir.
O melhor momento é a primeira olhada no espelho.
Camadas finas duram mais que uma grossa.

depilação
Pele lisinha
Você marca com antecedência ou em cima da hora?
É uma preocupação a menos na rotina.
O medo costuma ser maior que o incômodo.
Evite sol na região logo depois da sessão.

perfume, fragrância
Cheiro também é memória
Você tem um perfume só ou gosta de variar?
Tem cheiro que vira assinatura.
Basta uma borrifada para uma lembrança voltar.
Guarde o frasco longe da luz e do calor.

massagem, drenagem
Pode soltar os ombros
Você prefere massagem leve ou mais firme?
Você merece um tempo só seu.
Às vezes a gente só nota a tensão quando ela vai embora.
Diga qual pressão é confortável, e a sessão fica melhor.

acne, melasma, olheira, foliculite, rosácea
Pele real tem dessas
Qual é a sua maior dúvida sobre isso?
O cuidado certo começa com uma avaliação.
É mais comum do que o feed faz parecer.
Fuja de receita caseira e procure orientação profissional.

pele oleosa, pele seca, pele sensível
Conhecer para cuidar
O que funciona na sua rotina?
Entender a própria pele facilita cada escolha.
O produto que a amiga ama nem sempre serve para a gente.
Lave o rosto com água morna ou fria, sem esfregar.

# | tatua*, tattoo*

tatuagem, tatuagens, tattoo
Tem história que vai na pele
Você prefere tattoo colorida ou só no preto?
Meia ideia já basta para começar o desenho.
A primeira olhada no espelho nunca perde a graça.
Depois de cicatrizada, protetor solar ajuda a conservar o traço.

# handmade, art, interior | ceramic*, vela*, sabo*, joia*, joalh*, semijoia*, biju*, marcen*, madeira, costur*, papelaria, presente*

cerâmica, argila, barro
Tudo começa no barro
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
Você prefere aroma cítrico, floral ou amadeirado?
É um presente fácil, se você conseguir desapegar.
Dia de produção dá para sentir da porta.
Use uma saboneteira que escorra e ele dura muito mais.

brinco, colar, pulseira, anel, anéis, pingente, semijoia, joia, bijuteria
O detalhe que fecha o look
Você é do dourado, do prateado ou mistura os dois?
Cabe em uma caixinha e fica na memória por anos.
As menores peças guardam as maiores lembranças.
Coloque por último, depois do perfume e do hidratante.

crochê, tricô, amigurumi, bordado, fios e lãs, novelo
Feito ponto a ponto
Que peça feita à mão você guarda com carinho?
Dá para sentir as horas de trabalho no toque.
O “só mais um ponto” sempre vira mais uma hora.
Compre toda a linha de uma vez, porque o tom varia entre lotes.

madeira, marcenaria
Não existem dois veios iguais
Você prefere tons claros ou escuros?
Madeira ganha personalidade com o uso.
O veio se revela na primeira demão de acabamento.
Seque logo os respingos e evite sol direto.

planner, caderno, encadernação
Página nova, ideia nova
Você prefere folha pautada, pontilhada ou em branco?
Tem plano que só anda quando vai para o papel.
A primeira página sempre ganha a letra mais bonita.
Teste a caneta na última folha, para ver se a tinta vaza.

lembrancinha, convite, topo de bolo
A festa mora nos detalhes
Você costuma guardar recordações das comemorações?
É o tipo de detalhe que aparece em todas as fotos.
Cada encomenda é o começo da festa de alguém.
Confira nomes e datas duas vezes antes de aprovar a arte.

macramê
Feito nó a nó
Em que canto da casa você colocaria?
Uma peça já deixa o ambiente mais acolhedor.
Começa com um cordão e muita paciência.
Corte os fios com sobra, porque os nós consomem bastante.

caneca, vaso, xícara
Beleza para todo dia
Você prefere tudo combinando ou cada peça de um jeito?
É um detalhe que deixa a casa com a sua cara.
Tem objeto que vira xodó.
Use o lado macio da esponja para preservar o acabamento.

embalagem, embalando pedidos
O carinho vai junto
Você abre com cuidado ou rasga tudo?
Abrir o pacote já faz parte do presente.
Fechar cada caixa dá uma alegria danada.
Preencha os espaços vazios para nada balançar no caminho.

# art, handmade | ilustr*, design*, mural*, grafit*

aquarela, pintura, quadro, mural
Tudo começou em branco
O que você nota primeiro: a cor ou a forma?
Uma obra muda o clima do ambiente inteiro.
O mais difícil é saber a hora de largar o pincel.
Afaste-se e aperte os olhos para enxergar luz e sombra.

esboço, desenho, ilustração, sketchbook
Tudo começa com um traço
O que você adorava desenhar na infância?
Um desenho conta a história de um jeito só dele.
Tem ideia que só aparece com o lápis andando.
Olhe o desenho no espelho para achar as desproporções.

bloqueio criativo, folha em branco
Acontece com todo mundo
O que ajuda você a destravar?
Às vezes só falta um olhar de fora.
Tem dia em que a ideia simplesmente não vem.
Rabisque por dez minutos, sem compromisso com o resultado.

gravura, xilogravura, linogravura, serigrafia
Cada cópia é uma surpresa
Você prefere preto e branco ou colorido?
Sempre tem uma parede pedindo arte.
Levantar o papel e ver a impressão é a melhor parte.
Tire uma prova antes de usar o papel bom.

# photography | fotógraf*, videomaker, filmmaker

casamento, pré wedding, noivos
O dia passa, as fotos ficam
Você prefere foto posada ou espontânea?
São as imagens que a gente revê a cada aniversário.
O melhor acontece quando ninguém olha para a câmera.
Reserve um tempo para os retratos antes do pôr do sol.

retrato, mini ensaio, ensaio fotográfico, ensaio feminino, ensaio corporativo
Não precisa saber posar
Você fica mais à vontade na frente ou atrás da câmera?
Sempre é hora de ter uma foto de que você gosta de verdade.
O melhor clique vem quando a pessoa esquece a câmera.
Roupa confortável e sem logo deixa o destaque para o rosto.

newborn, gestante, ensaio de família
Essa fase passa voando
Quem nunca aparece nas fotos da sua família?
Essas fotos valem mais a cada ano.
Nesses ensaios, quem dá o ritmo é a família.
Deixe tempo para pausas e tudo sai mais natural.

câmera, lente, analógica
O olhar vem primeiro
Com o que você começou a fotografar?
Sempre tem algo que merece um clique.
Equipamento bom é o que sai de casa com a gente.
Guarde tudo em lugar seco, para evitar fungos.

luz natural, contraluz, luz dura, longa exposição
Fotografar é observar
Em que horário você mais gosta de fotografar?
A luz certa transforma qualquer cena.
O mesmo lugar muda por completo conforme a luz.
Repita a cena com exposições diferentes e compare.

# fashion | streetwear, costur*, calçado*, sapatos, bolsas

vestido, macacão
Uma peça e o look está pronto
Você prefere liso ou estampado?
Resolve o que vestir em um minuto.
Quando é o certo, o espelho avisa.
Troque o sapato e a mesma peça serve para outra ocasião.

jeans
O básico que nunca falha
Você prefere lavagem clara ou escura?
Combina com metade do guarda-roupa.
O jeans vai pegando o jeito de quem usa.
Lave do avesso, com água fria, para segurar a cor.

biquíni, maiô, moda praia
Só falta o sol
Você é mais de praia ou de piscina?
É a primeira coisa que entra na mala.
Tem peça que já vem com cara de férias.
Enxágue em água fria depois de usar e seque à sombra.

bolsa, mochila, ecobag
Companhia para o dia inteiro
Você leva só o essencial ou a casa inteira?
É o acessório que mais sai de casa.
A chave sempre vai parar no fundo.
Guarde com enchimento, para não perder a forma.

sapato, sandália, tênis, bota, rasteirinha
O look começa pelos pés
Qual modelo você mais usa?
Um par diferente renova a roupa de sempre.
O par favorito a gente conhece pela sola.
Prove calçado no fim do dia, quando o pé está mais largo.

camiseta, blusa, cropped, moletom
Para usar sem parar
Você prefere roupa mais justa ou bem soltinha?
Sempre cabe uma nova peça favorita.
A peça preferida nunca chega ao fundo da gaveta.
Lave do avesso para proteger a cor e a estampa.

pantalona, alfaiataria, blazer, linho
Elegância sem esforço
Você usaria no trabalho ou no fim de semana?
Já dá para imaginar o look completo.
Tem peça que muda até a postura.
Guarde no cabide e desamasse no vapor.

legging, moda fitness, roupa de treino
Look pronto, treino marcado
Para treinar: tudo preto ou muita cor?
Roupa nova é sempre um empurrãozinho a mais.
A ideia era usar só no treino, mas vai para todo lugar.
Lave sem amaciante, para o tecido não perder a elasticidade.

jaqueta, casaco, cardigã
A peça que fecha o look
Você prefere cor neutra ou marcante?
É só jogar por cima e sair.
Uma camada a mais muda a produção inteira.
Ao provar, confira primeiro o caimento nos ombros.

saia midi, saia longa, minissaia
Para variar o look
Você usaria com tênis ou com sandália?
Rende muitas combinações com o que você já tem.
Basta trocar a blusa e a produção é outra.
Ao provar, sente e ande um pouco para sentir o caimento.

garimpo, vintage, segunda mão
Roupa com história
Qual foi o seu melhor achado?
A próxima peça favorita pode já ter história.
A graça está em encontrar o que a gente nem procurava.
Confie nas medidas, porque a numeração muda com o tempo.

armário cápsula, guarda roupa
Mais looks com o que você tem
Qual peça você mais repete?
Quando tudo combina, a manhã fica mais fácil.
No fim, a gente sempre volta às mesmas favoritas.
Antes de comprar, pense em três combinações.

# | músic*, banda, cantor*, violão, piano, canto

violão, guitarra, piano, teclado, cavaquinho
Tudo começa com uma nota
Que música você queria saber tocar?
Nunca é tarde para fazer música.
Um dia, o trecho impossível sai sozinho.
Estude a parte difícil devagar e em trechos curtos.

# | costur*, alfaiat*, conserto de roupa*

bainha, barra, zíper, ajuste, sob medida
Caimento é tudo
Quantas peças esperam um ajuste no seu armário?
É a roupa que tem de servir em você.
Um centímetro muda a peça inteira.
Na prova, use o sapato que vai acompanhar a roupa.

# | podcast*

episódio
Pode pegar o fone
Você ouve podcast fazendo o quê?
É companhia para o trânsito ou para a louça.
A conversa sempre continua depois que a gravação acaba.
Baixe antes de sair para ouvir sem internet.

# | game*, jogos, streamer

gameplay, ranqueada, chefão, speedrun
Só mais uma partida
Você joga no controle ou no teclado?
Com companhia, o jogo fica bem melhor.
A última partida nunca é a última.
Rever a própria partida mostra o que passou batido na hora.

# plants, interior | flor*, jardi*, horta*

costela de adão, jiboia, samambaia, zamioculca, filodendro, monstera, plantas em casa, pacová, maranta, espada de são jorge
Sempre cabe mais uma planta
Quantas plantas já moram com você?
Um pouco de verde muda qualquer canto.
Toda folha nova vira comemoração.
Antes de regar, veja com o dedo se a terra ainda está úmida.

suculenta, cacto, rosa do deserto, echeveria
Pouca água, muita personalidade
Quantos vasinhos você já tem em casa?
Basta um cantinho com bastante luz.
O ritmo é tão lento que todo broto é notícia.
Regue só quando a terra estiver bem seca.

orquídea
Paciência também floresce
Você já conseguiu fazer uma orquídea florir de novo?
As flores fazem companhia por semanas.
Meses sem novidade e, de repente, uma haste nova.
Depois de regar, deixe toda a água escorrer.

buquê, arranjo, girassol, tulipa, flores, rosas
Flor não precisa de motivo
Qual é a sua flor favorita?
Tem coisa que se diz melhor com flores.
Um vaso na mesa já muda o clima da casa.
Troque a água e apare os caules para as flores durarem mais.

horta, colheita, semente, manjericão, alface, rúcula
Tudo começa na terra
O que não pode faltar na sua horta?
O que a gente cultiva tem outro gosto.
O primeiro broto sempre parece milagre.
Regue cedo, direto no pé da planta.

cochonilha, pulgão, praga, mosquitinho, fungo
Quem tem planta conhece
O que já funcionou por aí?
Quanto antes o cuidado começa, melhor.
Tem visita que aparece no vaso sem convite.
Isole a planta afetada e confira as vizinhas.

rega, folha amarela, folhas amarelas
A planta dá sinais
Você costuma errar para mais ou para menos na água?
Com orientação, cuidar fica mais simples.
Cada vaso tem o seu ritmo.
Sinta a terra com o dedo antes de molhar de novo.

adubo, substrato, compostagem, minhocário, húmus
O cuidado começa na terra
O que você usa nas suas plantas?
Terra bem cuidada aparece nas folhas.
Muita coisa acontece onde a gente não vê.
Adube aos poucos, porque o excesso também prejudica.

estaquia, propagação, alporquia, mudinha
Uma planta vira duas
Qual planta você já conseguiu multiplicar?
Ver crescer desde o começo tem outro gosto.
A primeira raiz é sempre uma festa.
Use ferramenta limpa e evite sol forte no começo.

terrário, kokedama, bonsai
Natureza em miniatura
Em que canto da casa você colocaria?
Um pouco de verde cabe em qualquer espaço.
Dá para passar um tempão olhando os detalhes.
Confira a umidade antes de regar.

jardim, quintal
Um respiro verde
O que não pode faltar na sua área verde?
Um canto com plantas muda a casa inteira.
Todo dia tem alguma coisa brotando.
Veja onde o sol bate antes de escolher as plantas.

# interior | reforma*, marcen*, arquitet*, planejado*, estofad*

sofá, sala de estar, poltrona
O melhor lugar da casa
Na sua casa, cada um tem lugar fixo na sala?
Dá vontade de desmarcar tudo e ficar.
As melhores conversas acabam sempre aqui.
Antes de comprar móvel grande, meça as portas e o elevador.

cabeceira, roupa de cama, quarto de casal, quarto
O descanso começa aqui
Você arruma a cama todo dia?
É a primeira e a última vista do dia.
Tem ambiente que convida a falar baixo.
Luz quente e baixa deixa o quarto mais acolhedor.

luminária, iluminação, abajur
A luz muda tudo
Em casa, você prefere luz amarela ou branca?
O mesmo ambiente vira outro com a luz certa.
Uma casa se revela quando anoitece.
Vários pontos de luz funcionam melhor que um só no teto.

reforma, móveis planejados, cozinha planejada
Mesma casa, vida nova
Por qual cômodo você começaria?
Às vezes a casa ideal é a que você já tem.
Antes do resultado, sempre tem muita poeira.
Reserve uma parte do orçamento para imprevistos.

home office, escrivaninha
Um canto que ajuda a render
O que não pode faltar na sua mesa de trabalho?
Trabalhar em um canto bem pensado é outra coisa.
Às vezes, uma parede livre já basta.
Ponha a mesa de lado para a janela e evite reflexo na tela.

cortina, tapete, almofada, persiana
Aconchego se faz com tecido
Em casa, você prefere tons neutros ou muita cor?
É o jeito de mudar o ambiente sem quebrar nada.
É quando os tecidos chegam que a casa ganha cara de casa.
Veja a amostra no próprio ambiente, de dia e de noite.

cozinha
O coração da casa
Você prefere integrada ou separada?
Dá até mais vontade de cozinhar.
É onde toda visita acaba parando.
Planeje as tomadas e a luz da bancada antes dos armários.

banheiro, lavabo
Cada centímetro conta
Você prefere tudo claro ou com cor?
É onde o dia começa, e merece capricho.
Em espaço pequeno, todo detalhe aparece.
Luz nas laterais do espelho evita sombra no rosto.

varanda, sacada
O respiro da casa
Rede, plantas ou churrasqueira: o que não pode faltar?
Pode virar o canto favorito de todo mundo.
Basta uma cadeira para a pausa acontecer.
Escolha materiais que aguentem sol e chuva.

papel de parede, boiserie, cimento queimado
O ambiente vira outro
Em qual cômodo você usaria?
Dá para mudar muito sem quebrar nada.
Uma parede só já transforma o espaço.
Resolva qualquer umidade antes de aplicar.

sala pequena, apartamento pequeno, quarto pequeno
Cada canto conta
Onde mais falta espaço na sua casa?
Com um bom projeto, cabe mais do que parece.
Poucos metros pedem boas ideias.
Aproveite a altura das paredes e deixe o chão livre.

# realEstate | corretor*, aluguel

apartamento, apto, apê, sobrado, cobertura, kitnet, casa térrea
Já se imaginou morando aqui?
O que pesa mais: sol, espaço ou localização?
Foto ajuda, mas imóvel a gente entende na visita.
Em toda visita, alguém já começa a arrumar os móveis de cabeça.
Visite de novo em outro horário para conferir sol e barulho.

terreno, lote, chácara
Espaço para os seus planos
O que você construiria primeiro?
Todo projeto começa pela escolha do lugar.
Na visita, cada pessoa já imagina um projeto.
Peça a matrícula atualizada antes de fechar negócio.

financiamento, casa própria
Primeiro as contas, depois as chaves
Que etapa da compra deixa mais dúvidas?
Com as contas claras, a busca fica mais tranquila.
Por trás de cada assinatura tem muita conta feita de noite.
Compare o custo efetivo total, e não só a parcela.

vistoria, seguro fiança, escritura, itbi
Melhor entender antes
Qual é a sua maior dúvida nessa etapa?
Com orientação, a papelada assusta menos.
Antes das chaves, sempre vem a papelada.
Leia tudo com calma e guarde uma cópia.

# pets | cachorr*, gat*, canil, adestra*, animal, animais

cachorro, cão, cães, doguinho
A vida é melhor com cachorro
Como se chama o seu amigo de quatro patas?
Quem faz tanta festa merece o melhor.
Ninguém comemora uma chegada como um cachorro.
O petisco ensina mais quando vem logo depois do acerto.

adestramento, coleira, passeio
Com paciência, tudo melhora
Por aí, quem leva quem para passear?
A rotina fica mais leve quando vocês se entendem.
É só ouvir a palavra “passear” que a festa começa.
Treinos curtos e frequentes funcionam melhor que um longo.

gato, gatinho, felino
Já sabemos quem manda na casa
O seu gato prefere a caminha ou a caixa de papelão?
Sua majestade merece o melhor.
Eles escolhem quando, onde e com quem.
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

filhote
Fofura em tamanho pequeno
Qual foi a primeira arte que o seu pet aprontou?
Um bom começo vale para a vida toda.
É energia total e, de repente, soneca.
Apresente cada novidade aos poucos.

vacina, vermífugo, castração, antipulgas
Cuidar também é prevenir
Qual é a sua maior dúvida sobre isso?
Prevenção também é carinho.
Eles contam com a gente para lembrar desses cuidados.
Combine o melhor momento com o veterinário.

pulga, carrapato
Ninguém convidou
O seu pet já passou por isso?
Prevenir dá bem menos trabalho.
Basta um passeio para a carona indesejada aparecer.
Cuide também do ambiente e peça orientação ao veterinário.

enriquecimento ambiental, gatificação, arranhador
Tédio não tem vez
Qual é a diversão favorita do seu pet?
Bicho entretido deixa a casa mais tranquila.
Explorar faz parte da natureza deles.
Alterne os brinquedos para manter a novidade.

calopsita, pássaro, periquito
Alegria com asas
Quem mais adora observar aves?
Quem alegra o dia merece todo o cuidado.
É muita personalidade para tão pouco tamanho.
Troque a água todos os dias.

# | mecânic*, automotiv*, auto center, limpeza, higieniza*, diarista, bicicl*

troca de óleo, freio, pneu, alinhamento, revisão, embreagem, correia dentada, amortecedor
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

# | automotiv*, lava jato, lava rápido, funilaria

polimento, vitrificação, lavagem, cristalização
Brilho de carro novo
O que incomoda mais: carro sujo por dentro ou por fora?
Dá vontade de olhar para trás depois de estacionar.
O reflexo na lataria conta o trabalho todo.
Lave o carro na sombra, para o sabão não manchar a pintura.

# | eletric*, encanador*, hidráulic*, desentup*, refrigeração, climatiza*, ar condicionado, manutenção, reparo*, marido de aluguel, pintor*, pedreiro, reforma*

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
Você prefere parede branca ou colorida?
Poucas mudanças aparecem tanto.
A melhor parte é tirar a fita no final.
Teste a cor na parede e espere secar antes de decidir.

# parenting | infantil, creche, bebê*, doula, criança*

birra
Gente pequena, emoção grande
Qual foi o motivo de birra mais inusitado por aí?
Com apoio, essas horas pesam menos.
Às vezes tudo começa pela cor do copo.
Primeiro vem a calma, depois a explicação.

soneca, hora de dormir, sono do bebê
Missão: hora de dormir
O que funciona na hora de dormir aí na sua casa?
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

volta às aulas, material escolar, adaptação escolar
Fase nova para a casa toda
Quem sente mais por aí: a criança ou os adultos?
Com um pouco de preparo, tudo fica mais leve.
Todo começo dá um frio na barriga.
Ajuste o horário de dormir alguns dias antes.

tempo de tela, telas
Em busca do equilíbrio
Qual é o combinado aí na sua casa?
Com boas alternativas, desligar fica mais fácil.
O “só mais um” é conhecido de toda família.
Avise alguns minutos antes da hora de desligar.

culpa materna, rede de apoio, carga mental
Ninguém dá conta de tudo
O que deixaria a sua semana mais leve?
Quem cuida também merece cuidado.
Tem muito trabalho que ninguém vê.
Peça ajuda com uma tarefa específica.

# travel | hotel$, pousada, hostel, chalé*, camping, trilha*, turismo, mergulho

praia, litoral
O mar está chamando
Sombra e água de coco ou o dia todo no mar?
Uns dias de pé na areia mudam o humor.
A areia continua aparecendo semanas depois.
Confira a tábua de marés antes de marcar o passeio.

trilha, cachoeira, trekking, montanha, floresta
Vale cada passo
Qual foi o lugar mais bonito aonde você já chegou a pé?
No meio do verde, o resto fica pequeno.
A perna cansa, mas a cabeça volta leve.
Veja a previsão do tempo e avise alguém sobre o trajeto.

bate e volta, chalé, feriadão
Mudar de ares faz bem
Você viaja com tudo planejado ou no improviso?
Não precisa ir longe para desligar.
Fora de casa, o dia parece mais comprido.
Em viagem curta, um passeio por dia já basta.

voo, mala, bagagem, passagem aérea
A viagem começa antes do embarque
Mala pronta com antecedência ou na véspera?
Marcar a data já é metade da alegria.
Sempre volta uma roupa sem usar.
Leve documentos e uma muda de roupa na bagagem de mão.

camping, acampamento, barraca
Dormir sob as estrelas
O que não pode faltar na sua mochila?
Uma noite ao ar livre renova a semana.
O primeiro café lá fora tem outro gosto.
Monte tudo antes de escurecer.

lago, lagoa, represa
Para desacelerar
Você entra na água ou fica só admirando?
Uma vista dessas já vale a viagem.
Tem paisagem que faz esquecer o relógio.
Chegue cedo para pegar o lugar mais tranquilo.

castelo, centro histórico, museu
Uma viagem no tempo
Você prefere visita guiada ou explorar por conta própria?
É passeio para fazer sem pressa.
Cada canto guarda uma história.
Confira os dias e horários de visita antes de ir.

vista da cidade, mirante
Para olhar sem pressa
Qual vista você nunca esqueceu?
Vale reservar um tempo no roteiro.
De longe, até a correria parece calma.
Chegue antes do pôr do sol para ver a luz mudar.

# books | autor, autora, poeta, poesia, editora

romance, suspense, trilogia, romantasia, thriller
Só mais um capítulo
Qual foi a última história que tirou o seu sono?
Tem história que pede uma tarde livre.
Alguns personagens ficam muito depois do fim.
A primeira página diz mais que a contracapa.

poesia, poema, cordel
Poucas palavras, muito eco
Que verso você sabe de cor?
Um poema cabe em qualquer intervalo.
Às vezes uma linha acompanha a semana inteira.
Leia em voz alta para sentir o ritmo.

clube do livro, clube de leitura
Um livro, muitas leituras
Que história rende horas de conversa?
Terminar um livro é melhor tendo com quem comentar.
Parece que cada pessoa leu um livro diferente.
Leve um trecho marcado para quebrar o gelo.

estante, lista de leitura, próxima leitura, o que ler, livro
Sempre cabe mais um livro
Que leitura você indica de olhos fechados?
A próxima leitura favorita pode estar bem perto.
A pilha de livros cresce mais rápido que o tempo livre.
Um livro curto é um bom jeito de retomar o ritmo.

ressaca literária, bloqueio de leitura
Quem lê conhece
Que livro já tirou você de uma dessas?
Às vezes só falta a história certa.
Tem fase em que nenhuma leitura engata.
Um conto ou uma releitura ajuda a retomar o ritmo.

releitura, reler
Um reencontro
Para qual história você sempre volta?
Tem livro que merece mais uma visita.
O livro é o mesmo, mas a gente mudou.
Anote as impressões para comparar da próxima vez.

kindle, ebook, audiolivro
A biblioteca vai junto
Qual formato você mais usa?
Qualquer fila vira hora de história.
Uma boa história prende de qualquer jeito.
Experimente a amostra antes de comprar.

# marketing | design*, consultor*, freela*, empreend*, negócio*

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

precificação, fluxo de caixa, inadimplência
A conta precisa fechar
Como você lida com isso no seu negócio?
Com números claros, decidir fica mais fácil.
É a parte de empreender que pouca gente mostra.
Reserve um horário fixo na semana para olhar os números.

storytelling, copywriting, legenda
Cada palavra conta
O que é mais difícil: começar ou terminar o texto?
Uma boa história aproxima quem vende de quem compra.
Cortar dá mais trabalho do que escrever.
Leia em voz alta antes de publicar.

# | contab*, contador$, contadora$, mei, finanças, financeir*

imposto, nota fiscal, mei, declaração
Papelada em dia, cabeça leve
Você resolve a papelada com antecedência ou no último dia?
Delegar os números libera tempo para o resto.
O comprovante que falta sempre aparece por último.
Arquive os comprovantes todo mês para evitar correria.

# | inglês, idioma*, professor*, escola, reforço, cursinho

inglês, espanhol, conversação, idioma, phrasal verbs, pronúncia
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

# | dentista, odonto*, ortodont*

clareamento, aparelho, alinhador, faceta, implante, fio dental
Sorriso também pede cuidado
Fio dental: todo dia ou só na véspera da consulta?
Tudo começa com uma boa conversa e uma avaliação.
A melhor hora da consulta é a do espelho.
Anote suas dúvidas e leve para a próxima consulta.

bruxismo, cárie, sensibilidade, gengivite
Mais comum do que parece
Qual é a sua maior dúvida sobre isso?
Uma avaliação é o primeiro passo.
Muita gente só percebe quando começa a incomodar.
Não espere doer para marcar uma consulta.

# | psic*, terapeuta

terapia, psicoterapia
Um tempo para se escutar
O que você sempre quis perguntar sobre terapia?
Não é preciso saber por onde começar.
Cada processo tem o seu tempo.
A primeira conversa também serve para tirar dúvidas.

ansiedade, burnout, autoestima, autocompaixão
Vamos falar com calma
O que ajuda você nos dias difíceis?
Ninguém precisa lidar com tudo sem apoio.
Nem tudo o que a gente sente aparece por fora.
Se estiver pesando na rotina, procure ajuda profissional.

# | nutri*

plano alimentar, reeducação alimentar, dieta
Comer bem cabe na rotina
Qual refeição é a mais difícil de organizar?
O ponto de partida é a rotina que você já tem.
Não existem duas rotinas iguais, nem dois pratos.
Planejar as compras facilita as escolhas da semana.

# | assistência técnica, celular*, informática

troca de tela, película, bateria, formatação
Vida longa ao seu aparelho
Há quanto tempo você está com o mesmo aparelho?
Antes de comprar outro, vale cuidar do que você já tem.
Todo aparelho chega à bancada com uma história.
Faça backup antes de qualquer reparo.

# | festa*, eventos, buffet, cerimonial*, balões

festa infantil, chá revelação, chá de bebê, arco de balões, mesa do bolo
Tem festa chegando
O que não pode faltar em uma festa?
A sua parte é aproveitar com quem você gosta.
Horas de montagem valem pelo olhar de quem chega.
Fotografe a decoração antes de os convidados chegarem.

# bakery, cafe |

pão, pães
Cheiro que abre o apetite
Você prefere o pão com manteiga ou puro?
Só falta passar o café.
Quando sai do forno, ninguém quer esperar esfriar.
Congele em fatias e aqueça só o que for comer.

# | bicicl*, bike, bikes, ciclis*, ciclotur*

bicicleta, bike, pedal
A vida em duas rodas
Qual é o seu trajeto favorito?
Com tudo em ordem, é só sair pedalando.
O vento no rosto compensa qualquer subida.
Confira pneus e freios antes de sair.

# pets | haras, hípica, equino*, equitação, fazenda, sítio

cavalo, égua, cavalgada
Uma parceria de confiança
Você já montou alguma vez?
Perto deles, o dia ganha outro ritmo.
Eles percebem o nosso humor antes da gente.
Chegue com calma, pelo lado, para o animal ver você.

# | *

vale presente, cartão presente
Presente sem erro
Você prefere surpresa ou escolher o próprio presente?
Você dá o presente e a pessoa escolhe como aproveitar.
Sempre tem alguém difícil de presentear.
Um bilhete escrito à mão deixa o presente mais pessoal.

equipe
Quem faz tudo acontecer
Quem daqui você já conhece?
Vai ser um prazer atender você.
O trabalho fica mais leve em boa companhia.
Um elogio na hora certa muda o dia de quem trabalha.

bastidores, meu ateliê, nosso espaço
É aqui que tudo acontece
Que parte do trabalho você tem curiosidade de ver?
Cada detalhe é pensado com carinho.
Muita coisa acontece antes do resultado.
Arrumar tudo no fim do dia facilita o dia seguinte.

pôr do sol, nascer do sol, fim de tarde
O céu caprichou
Onde você viu o céu mais bonito da sua vida?
Vale parar uns minutos só para olhar.
Tem luz que faz a gente largar tudo para ver.
Na foto, baixe a exposição para as cores aparecerem.

fim de semana, final de semana
Hora de mudar o ritmo
Quais são os seus planos?
Reserve um tempo para o que faz bem.
Demora para chegar e passa voando.
Deixe pelo menos uma manhã sem compromisso.

inverno, friozinho, dia frio, neve, geada
Tempo de aconchego
Você é do time do frio ou do calor?
O frio é uma boa desculpa para se agradar.
Quando a temperatura cai, tudo pede mais calma.
Lembre de beber água, mesmo sem sede.

verão, calorão
Tempo de sol
Qual é o seu truque para encarar o calor?
Dia comprido é para aproveitar.
Nessa época, toda sombra vira ponto de encontro.
Tenha sempre uma garrafa de água por perto.

festa junina, arraiá, são joão
Pode pendurar as bandeirinhas
O que não pode faltar no seu arraiá?
Já dá para entrar no clima.
É a festa que a gente espera o ano inteiro.
Junho passa voando, então se programe cedo.

árvore de natal, decoração de natal
Pode acender as luzinhas
Quando você começa a enfeitar a casa?
Já dá para entrar no clima.
Cada enfeite traz uma lembrança.
Teste o pisca-pisca antes de pendurar.

dia de chuva, dia chuvoso
O ritmo muda
Qual é o seu programa favorito com esse tempo?
É uma boa desculpa para se agradar.
O barulho lá fora convida a desacelerar.
Saia um pouco mais cedo e vá com calma.`);
