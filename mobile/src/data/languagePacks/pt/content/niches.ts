import type { NicheContent } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';
import { splitList } from '../../splitList';

export const niches: NicheContent['niches'] = {
  bakery: {
    name: 'Padaria e confeitaria',
    synonyms: splitList(`
padaria, padeiro, padeira, padoca, panificadora, panificação, confeitaria, confeiteiro, confeiteira,
pão, pães, pães artesanais, padaria artesanal, fermentação natural, bolos caseiros, casa de bolos,
bakery`),
    topics: splitList(`
pão, bolo, pão de queijo, massa, croissant, biscoitos, fornada, farinha, torta, vitrine`),
    hashtags: {
      large: ['padaria', 'confeitaria', 'panificacao', 'padoca', 'gastronomia'],
      medium: [
        'panificadora',
        'padariabrasil',
        'paesedoces',
        'padariaeconfeitaria',
        'feitonoforno',
      ],
      small: ['vidadepadaria', 'amopadaria', 'amoassar', 'rotinadepadaria', 'maonamassa'],
    },
    angles: parseAngles(`
teach: pão, geladeira, conservação
Lugar de pão não é na geladeira
No frio da geladeira, ele endurece mais rápido. O que for sobrar fica melhor no congelador.
Congele já fatiado e leve direto para a torradeira ou para a chapa.

teach: farinha, massa, balança
Uma xícara de farinha nunca pesa igual
Dependendo de como você enche, entra farinha a mais e a massa resseca. Na balança, a receita se repete.
Pese também os líquidos e ainda sobra menos louça.

teach: bolo, forno
Por que o bolo afunda no meio?
Abrir o forno cedo demais derruba a temperatura antes de a massa firmar.
Espere passar três quartos do tempo para fazer o teste do palito.

teach: biscoitos, cookies, manteiga
Biscoito que esparrama pede geladeira
Meia hora de frio antes de assar firma a manteiga e ajuda a manter o formato.
Deixe a assadeira esfriar entre uma fornada e outra.

teach: pão de queijo, polvilho
Polvilho doce ou azedo no pão de queijo?
O azedo faz crescer e dá casquinha. O doce deixa o miolo mais denso e puxa-puxa.
Metade de cada é um ótimo ponto de partida.

engage: pão, pão francês
Pão francês, cacetinho ou pão de sal?
O pão é o mesmo, mas o nome muda pelo caminho. Como se pede aí na sua cidade?
Aproveite e diga se prefere clarinho ou bem tostado.

engage: doces, vitrine, sonho
O doce que tem gosto de infância
O que você pedia na padaria quando mal alcançava o balcão?
O sonho costuma largar na frente.

engage: bolo, fatia
Sobrou uma única fatia de bolo
De que sabor ela teria que ser para você não dividir com ninguém?
Cenoura com chocolate, fubá, milho: pode defender o seu.

story: massa, fornada, fermentação
A massa não olha o relógio
No calor ela corre, no frio faz esperar. A receita orienta, mas quem decide é a mão.
Aí o forno abre e o cheiro paga toda a espera.

soft_sell: festa, fornada
Vai ter gente em volta da mesa?
Conte <para mim|para a gente> qual é a ocasião e quantas pessoas vêm, e vamos pensar no que sai do forno.
Vontade sem motivo também é um bom motivo.
`),
  },
  cafe: {
    name: 'Cafeteria',
    synonyms: splitList(`
cafeteria, café, barista, café especial, cafés especiais, coffee shop, coffee, torrefação,
torrefação de café, casa de café, loja de café, barismo, cafezinho, café gourmet, microtorrefação,
mestre de torra`),
    topics: splitList(`
café, espresso, cappuccino, café coado, grãos, latte art, café da manhã, café gelado, xícara, balcão`),
    hashtags: {
      large: ['cafe', 'cafeteria', 'barista', 'cafezinho', 'cafeterias'],
      medium: [
        'horadocafe',
        'pausaparaocafe',
        'apaixonadosporcafe',
        'loucosporcafe',
        'amantesdecafe',
      ],
      small: ['vidadebarista', 'culturadocafe', 'cafecomprosa', 'momentodocafe', 'rotadocafe'],
    },
    angles: parseAngles(`
teach: café, moagem, espresso
Café azedo ou amargo demais?
Se ficou azedo e ralo, moa mais fino. Se amargou e secou a boca, moa mais grosso.
Mude uma coisa de cada vez para saber o que funcionou.

teach: grãos, moagem, aroma
O aroma começa a ir embora na moagem
Em grãos, o café dura bem mais. O ideal é moer só o que vai ser preparado na hora.
O resto fica em pote bem fechado, longe da luz e do fogão.

teach: café coado, filtro, café
A medida de um bom café coado
Com 15 gramas de pó para 250 ml de água, a xícara sai equilibrada.
Escalde o filtro de papel antes e ajuste um grama por vez até achar o seu ponto.

teach: cappuccino, leite, latte art
Leite de cappuccino não pode ferver
Entre 55 e 65 graus ele fica sedoso e parece mais doce. Passou disso, ganha gosto de leite fervido.
Sem termômetro, pare quando ficar difícil manter a mão na leiteira.

teach: café gelado, gelo
Café gelado que não fica aguado
Congele o café que sobrar em forminhas e use no lugar do gelo.
O último gole fica tão bom quanto o primeiro.

engage: café, açúcar
Com açúcar ou sem?
Poucas perguntas rendem tanto em volta de um café. Como você toma o seu?
Aqui ninguém fiscaliza a xícara alheia.

engage: xícara, caneca, café
Xícara, caneca ou copo americano?
Tem gente que jura que o gosto muda. Onde o seu café fica melhor?
A caneca lascada de estimação também concorre.

engage: café da manhã, café da tarde, café
Se só desse para tomar um café por dia
Você ficaria com o da manhã, o de depois do almoço ou o do fim da tarde?
Calma, é só uma hipótese.

story: café, xícara, balcão
“Vamos tomar um café?” quer dizer muita coisa
Às vezes é novidade, às vezes é pedido de desculpa, às vezes é só saudade.
Conversa boa é aquela que deixa a xícara esfriar.

soft_sell: café, espresso
Sempre o mesmo pedido?
Diga se você gosta de café suave, intenso ou docinho, e <eu sugiro|a gente sugere> outro para provar.
Não precisa decorar nenhum nome em italiano.
`),
  },
  restaurant: {
    name: 'Restaurante',
    synonyms: splitList(`
restaurante, bistrô, cantina, trattoria, gastrobar, bar e restaurante, churrascaria, self-service,
restaurante por quilo, comida a quilo, restaurante familiar, dono de restaurante,
dona de restaurante, restaurante à la carte, taberna, restaurante caseiro`),
    topics: splitList(`
prato do dia, almoço, sobremesa, peixe, carne, massa, mesa, salão, cardápio, equipe`),
    hashtags: {
      large: ['restaurante', 'gastronomia', 'culinaria', 'restaurantes', 'comida'],
      medium: [
        'ondecomer',
        'boagastronomia',
        'experienciagastronomica',
        'amogastronomia',
        'boamesa',
      ],
      small: [
        'comerfora',
        'sairparacomer',
        'vidaderestaurante',
        'prazeresdamesa',
        'roteirogastronomico',
      ],
    },
    angles: parseAngles(`
teach: carne, churrasco, grelha
A carne também precisa descansar
Alguns minutos de espera antes de fatiar ajudam o suco a ficar na carne.
Depois, corte contra as fibras para cada pedaço ficar mais macio.

teach: cardápio, entradas, mesa
Como pedir quando a mesa vai dividir tudo
Algo fresco, algo crocante e algo mais encorpado: com contraste, nenhum prato enjoa.
Comece pelos sabores leves e deixe os intensos para o fim.

teach: prato, molho, massa
Prato aquecido faz diferença
A louça fria rouba o calor da comida e engrossa o molho antes da primeira garfada.
Em casa, basta passar os pratos na água bem quente e secar.

teach: peixe, frigideira
O que deixa a pele do peixe crocante
Pele bem seca, frigideira quente e uma leve pressão nos primeiros segundos.
Depois é não mexer: quando doura, ela solta sozinha.

teach: cardápio, prato do dia, almoço
A melhor pergunta antes de abrir o cardápio
“O que está especialmente bom hoje?” Quem atende a mesa sabe o que chegou no ponto.
Muitas vezes é justo o prato que passaria batido.

engage: sobremesa, mesa
Sobremesa se divide?
Tem mesa de um doce com quatro colheres e mesa de cada um com o seu. Qual é a sua?
Menção honrosa para quem diz que só vai provar.

engage: cardápio, prato
O de sempre ou uma novidade?
Quando volta a um restaurante, você repete o prato favorito ou arrisca?
Ler o cardápio inteiro para pedir o mesmo é um clássico.

engage: acompanhamento, almoço
O acompanhamento que rouba a cena
Farofa, fritas, purê ou vinagrete: qual deles faz você escolher o prato?
Vale aquele que você pega do prato dos outros.

story: salão, equipe
O minuto antes de a casa abrir
Mesas postas, facas afiadas e um silêncio que dura bem pouco.
Chega a primeira pessoa e horas de preparo viram a refeição de alguém.

soft_sell: mesa, jantar, grupo
Aquele “vamos marcar” merece uma data
Mande uma mensagem com o dia e o número de pessoas, e <eu ajudo|a gente ajuda> a organizar.
O mais difícil vai ser o grupo chegar a um acordo.
`),
  },
  cooking: {
    name: 'Culinária e receitas',
    synonyms: splitList(`
culinária, receitas, cozinha, comida caseira, receitas fáceis, blog de receitas, cozinheiro,
cozinheira, chef, chef de cozinha, personal chef, aulas de culinária, escola de culinária, cozinhar,
gastronomia, food blogger`),
    topics: splitList(`
legumes, macarrão, arroz, feijão, salada, sopa, temperos, ingredientes, frango, jantar`),
    hashtags: {
      large: ['receitas', 'culinaria', 'gastronomia', 'cozinha', 'comida'],
      medium: ['nacozinha', 'cozinhando', 'amocozinhar', 'cozinhaafetiva', 'amoculinaria'],
      small: [
        'cozinhandoemcasa',
        'cozinhadodiaadia',
        'boracozinhar',
        'aprendendoacozinhar',
        'prazeremcozinhar',
      ],
    },
    angles: parseAngles(`
teach: sopa, temperos, limão
Quando parece que falta alguma coisa
Antes de pôr mais sal na panela, tente umas gotas de limão ou vinagre. A acidez acorda o sabor.
Coloque no final, com o fogo já desligado.

teach: macarrão, molho
A água do macarrão é ingrediente
Uma concha na frigideira dá liga ao molho por causa do amido e deixa tudo cremoso.
Separe uma xícara antes de escorrer e junte aos poucos.

teach: legumes, forno
Legume precisa de espaço para dourar
Amontoado na assadeira, cozinha no vapor. Seco e em uma camada só, fica tostadinho.
Forno a 220 graus, azeite e sal resolvem o resto.

teach: feijão, caldo, refogado
Caldo de feijão grosso sem farinha
Amasse uma concha de grãos no refogado e deixe o feijão ferver com a panela aberta.
Acerte o sal só no fim, porque o caldo reduz.

teach: arroz, panela
O arroz termina de cozinhar fora do fogo
Cinco a dez minutos de panela tampada distribuem a umidade e deixam o grão inteiro.
Depois, é só soltar com um garfo.

engage: feijão, arroz
Feijão por cima ou por baixo do arroz?
O assunto é sério e divide famílias. Como você monta o prato?
A turma do “do lado” também pode se manifestar.

engage: jantar, ovo
O jantar dos dias de preguiça
O que você faz quando tem fome, dez minutos e quase nada na geladeira?
Pôr um ovo em cima do que sobrou conta como receita.

engage: coentro, temperos, ingredientes
Coentro: um maço ou nem uma folha?
Poucos temperos dividem tanto uma mesa. De que lado você está?
A discussão da uva-passa fica para outro dia.

story: cebola, alho, refogado
Tudo começa com alho e cebola na panela
Ainda nem existe prato e já aparece alguém dizendo que o cheiro está ótimo.
Pouca coisa junta uma casa tão rápido quanto um refogado.

soft_sell: receita, prato
Qual receita nunca dá certo por aí?
Mande <para mim|para a gente> o nome do prato e a etapa em que ele desanda.
Muitas vezes, um ajuste de fogo ou de tempo resolve.
`),
  },
  fitness: {
    name: 'Fitness',
    synonyms: splitList(`
fitness, academia, personal trainer, personal, musculação, treino, treinamento funcional,
treino funcional, educador físico, educadora física, educação física, preparador físico,
preparadora física, treino de força, consultoria fitness, estúdio de treino`),
    topics: splitList(`
treino, musculação, agachamento, halteres, aquecimento, flexão, cardio, academia, alongamento,
descanso`),
    hashtags: {
      large: ['fitness', 'treino', 'academia', 'exercicio', 'atividadefisica'],
      medium: ['exerciciofisico', 'boratreinar', 'vidaativa', 'foconotreino', 'treinamento'],
      small: [
        'constancianotreino',
        'treinointeligente',
        'treinoconsciente',
        'rotinadetreino',
        'treinarfazbem',
      ],
    },
    angles: parseAngles(`
teach: carga, musculação, halteres
Dá para evoluir sem aumentar a carga
Uma repetição a mais, uma descida mais lenta ou uma amplitude maior também são progresso.
Anote cada treino para saber o que superar no próximo.

teach: aquecimento, treino
Bom aquecimento tem a cara do exercício
Antes da série pesada, faça o mesmo movimento com pouca carga e suba aos poucos.
Assim a técnica chega ensaiada à série que vale.

teach: agachamento, técnica, pernas
O agachamento começa nos pés
Calcanhar e base dos dedos ficam firmes no chão do início ao fim do movimento.
Os joelhos acompanham a direção das pontas dos pés.

teach: flexão, técnica
A primeira flexão ainda não saiu?
Apoie as mãos em uma superfície alta e firme, com o corpo reto como uma prancha.
Quando fizer dez com controle, baixe um pouco o apoio.

teach: descanso, séries, musculação
O intervalo faz parte do treino
Nos exercícios pesados, dois ou três minutos de pausa ajudam a repetir a série com boa técnica.
O cronômetro evita a pressa e também os dez minutos perdidos no celular.

engage: treino, rotina
Treino cedinho ou no fim do dia?
Tem quem resolva antes do café e quem só engrene à noite. Qual é o seu horário?
“Quando dá” é uma resposta muito digna.

engage: exercício, cardio
Um exercício vai sumir para sempre
Se você pudesse riscar um de todas as fichas do mundo, qual seria?
O búlgaro e o burpee já estão preocupados.

engage: música, academia
A música da última série
O que precisa tocar no fone para sair mais uma repetição?
Pagode e sofrência estão liberados.

story: constância, treino
O treino que ninguém aplaude
Sem recorde, sem foto e sem muita vontade. Só chegar, fazer e voltar para casa.
Quase toda evolução é feita de dias assim.

soft_sell: objetivo, rotina
Ninguém precisa estar em forma para começar
Conte <para mim|para a gente> qual é o seu objetivo e quanto tempo você tem na semana.
Com isso já dá para pensar em um primeiro passo possível.
`),
  },
  yoga: {
    name: 'Yoga',
    synonyms: splitList(`
yoga, ioga, professor de yoga, professora de yoga, instrutor de yoga, instrutora de yoga,
estúdio de yoga, escola de yoga, aulas de yoga, hatha yoga, vinyasa, ashtanga, yin yoga, yogi,
yogini, yoga e meditação`),
    topics: splitList(`
posturas, respiração, meditação, equilíbrio, saudação ao sol, savasana, tapetinho, aula de yoga,
flexibilidade, relaxamento`),
    hashtags: {
      large: ['yoga', 'ioga', 'yogi', 'namaste', 'yogabrasil'],
      medium: ['yogaparatodos', 'praticadeyoga', 'estilodevidayoga', 'pratiqueyoga', 'amoyoga'],
      small: ['yoganodiaadia', 'vidacomyoga', 'yogaemeditacao', 'notapetinho', 'yogaconsciente'],
    },
    angles: parseAngles(`
teach: posturas, coluna
Pode dobrar os joelhos no cachorro olhando para baixo
A prioridade é alongar a coluna. Os calcanhares não precisam encostar no chão.
Empurre com a mão inteira e leve o quadril para cima e para trás.

teach: equilíbrio, drishti, posturas
O equilíbrio começa no olhar
Um ponto fixo na altura dos olhos faz a postura da árvore balançar bem menos.
No yoga, isso se chama drishti. Uma parede por perto também ajuda.

teach: bloco, flexibilidade, triângulo
O bloco traz o chão para mais perto
Com ele sob a mão no triângulo, o peito consegue girar sem a lateral do corpo desabar.
São três alturas possíveis: comece pela maior.

teach: respiração, posturas
A respiração mostra até onde ir
Se a postura faz você prender o ar, volte um pouco até ele fluir de novo.
Essa versão mais simples é a prática de hoje.

teach: meditação, almofada
Uma almofada muda o jeito de meditar
Com o quadril mais alto que os joelhos, a coluna se sustenta com menos esforço.
Cadeira também serve, com os pés bem apoiados no chão.

engage: posturas, aula de yoga
Aquela postura que não acaba nunca
Em qual delas cinco respirações parecem uma eternidade para você?
A cadeira costuma ganhar muitos votos.

engage: saudação ao sol, relaxamento
Yoga para acordar ou para desacelerar?
Saudação ao sol bem cedo ou prática lenta à meia-luz: o que o seu corpo pede?
A resposta pode mudar amanhã.

engage: savasana, relaxamento
Confissões do savasana
Mente tranquila, lista do mercado ou cochilo completo?
Toda turma tem os três.

story: tapetinho, prática
A mesma postura nunca é a mesma
Ontem saiu fácil, hoje treme tudo. Um lado cede e o outro pede tempo.
Abrir o tapetinho é também descobrir como o corpo chegou naquele dia.

soft_sell: flexibilidade, aula de yoga
Não precisa alcançar os pés para fazer yoga
Se você tem curiosidade e alguma dúvida está segurando o começo, fale <comigo|com a gente>.
A prática se adapta ao ponto de partida de cada pessoa.
`),
  },
  beauty: {
    name: 'Beleza e cuidados com a pele',
    synonyms: splitList(`
beleza, estética, esteticista, estética facial, clínica de estética, espaço de beleza, cosméticos,
cosméticos naturais, loja de cosméticos, cuidados com a pele, skincare, maquiagem, maquiadora,
maquiador, make, consultora de beleza, consultor de beleza`),
    topics: splitList(`
pele, skincare, sérum, hidratante, maquiagem, batom, pincéis, máscara facial, limpeza de pele,
protetor solar`),
    hashtags: {
      large: ['autocuidado', 'estetica', 'cuidadoscomapele', 'instabeleza', 'cuidadospessoais'],
      medium: [
        'universodabeleza',
        'belezaebemestar',
        'rotinadebeleza',
        'pelebemcuidada',
        'belezaeestetica',
      ],
      small: [
        'ritualdebeleza',
        'belezaconsciente',
        'amesuapele',
        'momentodebeleza',
        'belezanodiaadia',
      ],
    },
    angles: parseAngles(`
teach: skincare, sérum, protetor solar
O que vem primeiro no skincare?
Com a pele limpa, vá do mais leve ao mais denso: sérum, hidratante e, de dia, protetor solar.
A maquiagem entra por último, quando tudo já assentou.

teach: maquiagem, base, hidratante
Quando a base começa a esfarelar
Geralmente tem produto demais por baixo ou tempo de menos entre as camadas.
Use menos hidratante, espere um minuto e aplique com batidinhas.

teach: pincéis, maquiagem
Pincel seca deitado
Em pé, a água escorre até a cola e as cerdas começam a cair.
Lave com sabão neutro e deixe a ponta para fora da bancada.

teach: base, tom, maquiagem
Tom de base se testa no maxilar
A mão costuma ter outra cor. O tom certo some entre o rosto e o pescoço.
Confira na luz natural depois de alguns minutos, porque a base pode escurecer.

teach: pele, cosméticos, sérum
Produto novo, um de cada vez
Estreando vários juntos, não dá para saber de qual a sua pele gostou.
Teste em uma área pequena e espere umas duas semanas antes do próximo.

engage: nécessaire, cosméticos
Só cabe um produto na nécessaire
Qual vai com você sem pensar duas vezes?
Aquele que faz você cortar a embalagem para usar até o fim é uma boa pista.

engage: batom, maquiagem, olhos
Bocão ou olho marcado?
Com cinco minutos na frente do espelho, em que você aposta?
Cara lavada e hidratante também é escolha.

engage: sobrancelha, maquiagem
A moda de beleza que não precisa voltar
Sobrancelha fininha, boca apagada, sombra cintilante até em cima: por qual você passou?
Não é necessário apresentar provas.

story: limpeza de pele, pele, máscara facial
Os minutos mais calmos do dia
Água fresca, toalha limpa e o celular longe porque a mão está cheia de creme.
Às vezes, o melhor de cuidar da pele é esse tempo sem ninguém chamando.

soft_sell: skincare, pele
Tanto potinho, tanta dúvida
Conte <para mim|para a gente> o que você usa hoje e que resultado procura.
Pergunta básica é sempre bem-vinda.
`),
  },
  hair: {
    name: 'Cabelos',
    synonyms: splitList(`
cabelo, cabelos, cabeleireiro, cabeleireira, salão de cabeleireiro, salão de beleza, hair stylist,
hairstylist, colorista, mechas, penteados, penteadista, cuidados com o cabelo, cuidados capilares,
especialista em cachos, especialista em loiros`),
    topics: splitList(`
corte, coloração, mechas, cachos, penteado, franja, escova, tranças, hidratação, mudança de visual`),
    hashtags: {
      large: ['cabelo', 'cabelos', 'salao', 'salaodebeleza', 'hairstylist'],
      medium: [
        'cabeleireiros',
        'cuidadoscomocabelo',
        'cabelosaudavel',
        'amocabelo',
        'cuidadoscapilares',
      ],
      small: ['cabelobemcuidado', 'vidadesalao', 'amorporcabelos', 'rotinacapilar', 'diadesalao'],
    },
    angles: parseAngles(`
teach: xampu, lavagem, hidratação
Xampu em cima, condicionador embaixo
O xampu é para massagear o couro cabeludo. O condicionador vai do meio às pontas.
Assim a raiz fica solta e o comprimento, macio.

teach: chapinha, escova, secador
Chapinha só no cabelo seco
Aquele chiado é água fervendo dentro do fio, e ele sai dali mais quebradiço.
Passe protetor térmico, seque tudo e use a menor temperatura que funcionar.

teach: corte, mudança de visual
A foto que mais ajuda antes do corte
É a de alguém com textura e volume de cabelo parecidos com os seus.
Outra mostrando o que você não quer esclarece mais ainda.

teach: cachos, finalização
Cacho se define molhado
Aplique o finalizador com o cabelo bem úmido, amassando das pontas para a raiz.
Depois, mãos longe até secar, porque mexer desmancha a forma.

teach: coloração, mechas, cor
Banho pelando leva a cor embora
Com água morna e lavagens mais espaçadas, o tom dura mais tempo.
Sol e cloro também desbotam, então o chapéu é um bom aliado.

engage: franja, corte
Franja: sim, não ou nunca mais?
Quase todo mundo tem uma história com ela. Como terminou a sua?
Ponto extra se teve tesoura de cozinha.

engage: coloração, mudança de visual
Uma cor de cabelo por um dia só
Se amanhã tudo voltasse ao normal, qual você teria coragem de usar?
Ruivo, platinado, azul: vale tudo.

engage: pontas, corte
Quanto medem “dois dedinhos”?
Para uns é quase nada, para outros já é mudança radical. E para você?
Deve ser a unidade de medida mais discutida de qualquer salão.

story: espelho, corte
Aquele segundo na frente do espelho
A capa sai, a cabeça vira para o lado e a mão vai sozinha para o cabelo.
Um bom corte aparece até no jeito de sair pela porta.

soft_sell: mudança de visual, coloração
Com vontade de mudar o visual?
Mande uma foto do seu cabelo hoje e outra da inspiração, e <eu digo|a gente diz> o que é possível.
Perguntar não custa nem um centímetro.
`),
  },
  fashion: {
    name: 'Moda',
    synonyms: splitList(`
moda, roupas, loja de roupas, boutique, marca de roupas, moda feminina, moda masculina,
moda fitness, consultora de imagem, consultor de imagem, consultoria de estilo, personal stylist,
estilista, designer de moda, brechó, vestuário, blog de moda`),
    topics: splitList(`
look do dia, vestido, camisa, jeans, blazer, acessórios, sapatos, tecidos, peças básicas, provador`),
    hashtags: {
      large: ['estilo', 'lookdodia', 'roupas', 'modabrasil', 'modabrasileira'],
      medium: ['amomoda', 'estilopessoal', 'modaeestilo', 'mundodamoda', 'instamoda'],
      small: ['modacomestilo', 'vestirbem', 'modavidareal', 'estilonodiaadia', 'estilocomconforto'],
    },
    angles: parseAngles(`
teach: peças básicas, compras, guarda-roupa
A pergunta que evita roupa encalhada
A peça combina com pelo menos três que você já tem? Então ela vai passear bastante.
Se precisa de outra compra para funcionar, vale pensar mais um dia.

teach: provador, tamanho, vestido
No provador, vale até sentar
Sente, ande e levante os braços. O tamanho certo continua confortável em movimento.
O número da etiqueta muda de uma marca para outra.

teach: tricô, tecidos, malha
Tricô e malha se guardam dobrados
No cabide, o próprio peso estica a peça e deixa bico nos ombros.
Depois de lavar, seque na horizontal, em cima de uma toalha.

teach: blazer, caimento
Blazer se escolhe pelo ombro
No corte clássico, a costura fica bem onde o seu ombro termina.
Manga e cintura têm ajuste fácil. Ombro, quase nunca.

teach: jeans, lavagem
Para o jeans não desbotar
Lave do avesso, com água fria e só quando precisar de verdade.
Secar à sombra também ajuda a segurar a cor.

engage: guarda-roupa, peças
A peça mais antiga do guarda-roupa
Qual está com você há mais tempo e continua saindo de casa?
As herdadas e as “emprestadas” para sempre também contam.

engage: look do dia, sapatos, acessórios
Por onde começa o seu look?
Tem quem escolha primeiro o sapato e quem só decida na porta. E você?
Começar pelo que não precisa passar também é método.

engage: cor, look do dia
Uma cor só durante um mês inteiro
Se fosse para vestir da cabeça aos pés, qual você escolheria?
Modo difícil: não vale preto.

story: camisa, peças
Roupa tem boa memória
A camisa daquela entrevista, o casaco daquela viagem, o sapato de dançar até tarde.
Por isso é tão difícil desapegar de algumas peças.

soft_sell: look do dia, vestido
Compromisso marcado e nada para vestir?
Conte qual é a ocasião e com o que você se sente bem, e <eu ajudo|a gente ajuda> com ideias.
Às vezes falta uma peça só para tudo se encaixar.
`),
  },
  handmade: {
    name: 'Artesanato',
    synonyms: splitList(`
artesanato, artesão, artesã, feito à mão, handmade, trabalhos manuais, ateliê de artesanato,
produtos artesanais, cerâmica, ceramista, crochê, crocheteira, macramê, bordado, bordadeira,
costura criativa, amigurumi, bijuteria artesanal, patchwork`),
    topics: splitList(`
peça artesanal, ateliê, materiais, ferramentas, processo, detalhes, texturas, presente, bancada,
acabamento`),
    hashtags: {
      large: ['artesanato', 'feitoamao', 'artesanal', 'artesanatobrasil', 'atelie'],
      medium: [
        'compredequemfaz',
        'trabalhomanual',
        'amoartesanato',
        'artesanatobrasileiro',
        'produtoartesanal',
      ],
      small: [
        'valorizeoartesanato',
        'maosquecriam',
        'vidadeatelie',
        'fazermanual',
        'artesanatocomafeto',
      ],
    },
    angles: parseAngles(`
teach: acabamento, detalhes, peça artesanal
Peça artesanal se conhece pelo avesso
O verso, a base e as emendas mostram quanto cuidado entrou no trabalho.
Na próxima vez que pegar uma, vire do outro lado.

teach: peça artesanal, materiais, texturas
Por que nunca saem duas iguais
O material varia de um lote para outro e a mão nunca repete o gesto exato.
Se você quer peças combinando, o melhor é escolher todas juntas.

teach: amostra, processo, materiais
Primeiro a amostra, depois a peça
Testar uma cor ou uma técnica em uma sobra leva minutos e pode poupar dias.
Anote o que usou e cada teste vira consulta para o próximo projeto.

teach: cuidados, materiais
O feito à mão dura mais na sombra
O sol direto desbota muitas cores, e a umidade estraga fibras, madeiras e metais.
Guarde a peça limpa, seca e sem peso em cima.

teach: medidas, presente
Foto engana no tamanho
Antes de escolher uma peça pela internet, desenhe as medidas dela em um papel.
Coloque no lugar onde ela vai ficar e a dúvida acaba.

engage: presente, peça artesanal
Aquilo que alguém fez à mão para você
Que objeto você guarda por causa das mãos que o fizeram?
Pano de prato de vó tem lugar de honra aqui.

engage: ofício, ferramentas
Um ofício aprendido da noite para o dia
Barro, madeira, linha ou metal: qual você queria acordar dominando?
As ferramentas estão incluídas no sonho.

engage: projeto, materiais, bancada
Quantos projetos pela metade moram aí?
Quase sempre tem um esperando na gaveta. Qual é o seu mais antigo?
Comprar o material e não começar também conta.

story: processo, ateliê
As horas que não aparecem na foto
Medir, testar, desmanchar e começar de novo. A peça pronta não conta nada disso.
Mas quem pega na mão percebe.

soft_sell: peça artesanal, materiais
Toda peça tem mais para contar
Se alguma chamou a sua atenção, fale <comigo|com a gente> para saber dos materiais e das medidas.
Explicar como é feita é parte do gosto de fazer.
`),
  },
  art: {
    name: 'Arte e ilustração',
    synonyms: splitList(`
arte, artista, ilustração, ilustrador, ilustradora, desenho, desenhista, pintura em tela,
artista plástico, artista plástica, artes plásticas, artista visual, artes visuais, aquarela,
aquarelista, pintura a óleo, aulas de desenho`),
    topics: splitList(`
esboço, ilustração, tela, aquarela, pincéis, paleta, retrato, sketchbook, desenho, obra em andamento`),
    hashtags: {
      large: ['artesvisuais', 'artebrasileira', 'artista', 'artistas', 'artistasbrasileiros'],
      medium: [
        'processocriativo',
        'artistavisual',
        'arteautoral',
        'artistaindependente',
        'arteindependente',
      ],
      small: [
        'processoartistico',
        'vidadeartista',
        'ateliedeartista',
        'fazendoarte',
        'apoieartistas',
      ],
    },
    angles: parseAngles(`
teach: desenho, retrato, proporção
O espelho acha os erros do desenho
Com a imagem invertida, o olho enxerga tudo como novo e as desproporções aparecem.
Espelhar uma foto no celular faz o mesmo serviço.

teach: contraste, tela, obra em andamento
A pintura parece chapada?
Veja em preto e branco. Se tudo virar o mesmo cinza, falta contraste entre luz e sombra.
Deixe o contraste mais forte onde você quer que o olhar pare.

teach: cor, paleta, aquarela
Sombra com cor, sem usar preto
Um pouco da complementar rebaixa o tom sem tirar a vida: verde no vermelho, violeta no amarelo.
Para um escuro profundo, misture azul ultramar com sombra queimada.

teach: desenho, esboço, espaço negativo
Desenhar os vazios também é desenhar
O espaço entre o braço e o corpo tem forma própria. Copiando essa forma, a figura se encaixa.
Uma cadeira é um ótimo modelo para treinar.

teach: paleta, ilustração, pincéis
Menos cores, mais harmonia
Quando todas as misturas saem de três cores, elas conversam entre si e a imagem ganha unidade.
Faça uma cartela antes de começar para ver até onde a paleta vai.

engage: sketchbook, esboço
O que aparece no canto do seu caderno?
Olhos, flores, cubos, espirais: todo mundo tem um rabisco que sai sozinho.
Reunião longa já rendeu grandes obras.

engage: quadro, museu, tela
Um quadro de qualquer museu na sua sala
Se pudesse escolher um para ver toda manhã, qual seria?
O tamanho da parede não é problema.

engage: esboço, obra em andamento
O esboço ou a obra pronta?
Um guarda as dúvidas, a outra mostra as decisões. Qual você gosta mais de olhar?
Tem traço solto que dá até pena de cobrir.

story: obra em andamento, tela
Toda obra passa pela fase feia
Chega uma hora em que nada se encaixa e dá vontade de começar outra coisa.
Boa parte do ofício é ficar mais um pouco.

soft_sell: obra, ilustração
Não precisa entender de arte para perguntar
Se alguma imagem fez você olhar duas vezes, venha conversar <comigo|com a gente> sobre ela.
Curiosidade já basta.
`),
  },
  photography: {
    name: 'Fotografia',
    synonyms: splitList(`
fotografia, fotógrafo, fotógrafa, estúdio fotográfico, estúdio de fotografia, fotos,
ensaio fotográfico, ensaios fotográficos, fotografia de retrato, fotografia de casamento,
fotógrafo de casamento, fotógrafa de casamento, fotografia de família, fotografia infantil,
fotografia de eventos, retratista`),
    topics: splitList(`
retrato, ensaio, luz natural, câmera, pôr do sol, paisagem, preto e branco, edição, álbum,
enquadramento`),
    hashtags: {
      large: [
        'fotografia',
        'fotografiabrasil',
        'fotografar',
        'fotografiaprofissional',
        'fotografos',
      ],
      medium: [
        'amofotografar',
        'fotografando',
        'olharfotografico',
        'eternizandomomentos',
        'fotografiaautoral',
      ],
      small: [
        'fotografiaafetiva',
        'vidacomfotografia',
        'portrasdaslentes',
        'fotografiacomalma',
        'historiasemfotos',
      ],
    },
    angles: parseAngles(`
teach: luz natural, retrato
A melhor luz da casa vem da janela
Com a pessoa virada para ela e as lâmpadas apagadas, o retrato ganha suavidade e volume.
Se bater sol direto, uma cortina branca resolve.

teach: poses, ensaio
O que fazer com as mãos na foto?
Dê uma tarefa a elas: um bolso, uma xícara, a gola da camisa.
Com as mãos ocupadas, os ombros relaxam sozinhos.

teach: retrato, câmera, zoom
Uns passos para trás melhoram o retrato
De muito perto, a perspectiva aumenta o nariz e a testa. Afaste-se e use o zoom.
No celular, o 2x costuma dar conta.

teach: luz natural, pôr do sol, sombra
Ao meio-dia, procure a sombra
O sol alto marca olheiras e faz todo mundo apertar os olhos. Na beirada da sombra, a luz é uniforme.
Para tons dourados, espere a última hora da tarde.

teach: enquadramento, paisagem, edição
Confira as bordas antes do clique
É ali que se escondem o pé cortado, o horizonte torto e aquela lixeira ao fundo.
Um passo para o lado economiza muita edição.

engage: lembranças, álbum
A foto que você nunca apagaria
Ela pode estar tremida e ainda assim ser a favorita. O que aparece na sua?
As melhores costumam vir com história.

engage: preto e branco, retrato
Colorida ou em preto e branco?
Para uma foto que vai passar vinte anos na parede, qual seria a sua escolha?
Uma guarda o clima, a outra destaca a expressão.

engage: câmera, poses
Alguém apontou uma câmera
Você faz pose, se esconde ou se oferece para tirar a foto só para não aparecer?
Todo grupo tem os três tipos.

story: ensaio, retrato
A foto boa vem logo depois
A pose se desfaz, alguém ri e por um segundo ninguém lembra da câmera.
É por isso que vale continuar olhando pelo visor.

soft_sell: ensaio, poses
“Mas eu não saio bem em foto”
Se essa frase é sua, conte <para mim|para a gente> que imagens você gostaria de ter.
Com boa luz e um pouco de direção, ninguém precisa saber posar.
`),
  },
  interior: {
    name: 'Decoração e interiores',
    synonyms: splitList(`
decoração, interiores, design de interiores, designer de interiores, decoradora, decorador,
decoração de interiores, loja de decoração, home staging, arquitetura de interiores,
arquiteta de interiores, arquiteto de interiores, móveis, loja de móveis, home decor, decor`),
    topics: splitList(`
sala, quarto, sofá, iluminação, cortinas, tapete, paredes, móveis, varanda, cantinho de leitura`),
    hashtags: {
      large: ['decoracao', 'designdeinteriores', 'interiores', 'decor', 'homedecor'],
      medium: [
        'decoracaodeinteriores',
        'decorbrasil',
        'casaedecoracao',
        'amodecorar',
        'instadecor',
      ],
      small: [
        'casacomalma',
        'decoracaoafetiva',
        'casaaconchegante',
        'universodecor',
        'casacomestilo',
      ],
    },
    angles: parseAngles(`
teach: cortinas, janela
Cortina que aumenta o pé-direito
Com o varão perto do teto e o tecido rente ao chão, o ambiente parece mais alto.
Deixe uma sobra nas laterais para a janela ficar livre.

teach: iluminação, luminária, quarto
Uma luz no meio do teto não dá conta
Vários pontos de luz em alturas diferentes trazem profundidade e aconchego.
Nas áreas de descanso, prefira lâmpadas quentes, de 2700 K a 3000 K.

teach: tapete, sofá, sala
Tapete pequeno encolhe a sala
Pelo menos os pés da frente do sofá e das poltronas devem ficar em cima dele.
Marque a medida no chão com fita crepe antes de comprar.

teach: paredes, cor, tinta
Cor de parede se escolhe em casa
O mesmo tom muda com a luz. Pinte uma cartolina grande e observe de dia e de noite.
Perto do piso e do sofá é que ele mostra o subtom.

teach: quadros, paredes, móveis
Tem muito quadro pendurado alto demais
O centro da obra fica bem na altura dos olhos, a cerca de 1,55 m do chão.
Acima de um móvel, uns 20 centímetros de respiro bastam.

engage: cantinho de leitura, varanda
Toda casa tem um cantinho favorito
Qual é o seu, e em que hora do dia ele fica mais bonito?
Às vezes é só uma rede na varanda.

engage: paredes, cor, quarto
Parede branca ou cor sem medo?
Se amanhã fosse dia de pintar o seu quarto, que tom você escolheria?
Ficar em dúvida entre doze brancos é normal.

engage: móveis, piso
Um clássico de casa de vó
Filtro de barro, piso de caquinho ou cristaleira: qual você levaria para a sua casa?
Vale sugerir outro.

story: casa, móveis
Casa nunca fica totalmente pronta
Chega um quadro, a poltrona procura a janela e a mesa ganha mais uma marca.
Aos poucos, ela fica com a cara de quem mora ali.

soft_sell: layout, sala
Tem um ambiente que não funciona?
Mande uma foto <para mim|para a gente> e conte como você gostaria de usar o espaço.
Um olhar de fora ajuda a enxergar possibilidades.
`),
  },
  plants: {
    name: 'Plantas e jardinagem',
    synonyms: splitList(`
plantas, jardinagem, jardineiro, jardineira, viveiro, viveiro de plantas, loja de plantas,
plantas ornamentais, plantas em casa, jardim, garden center, cuidados com plantas, urban jungle,
horta em casa, paisagismo, paisagista`),
    topics: splitList(`
plantas, vasos, folhagens, mudas, flores, suculentas, orquídeas, jardim, rega, substrato`),
    hashtags: {
      large: ['plantas', 'jardinagem', 'jardim', 'cultivo', 'natureza'],
      medium: [
        'loucosporplantas',
        'plantinhas',
        'cuidadoscomplantas',
        'apaixonadosporplantas',
        'botanica',
      ],
      small: ['vidacomplantas', 'cantinhoverde', 'amoplantas', 'dedoverde', 'cultivandoemcasa'],
    },
    angles: parseAngles(`
teach: rega, substrato, plantas
Antes de regar, ponha o dedo na terra
Se ainda estiver úmida a alguns centímetros, a maioria das plantas pode esperar.
Na hora certa, regue bem e esvazie o pratinho depois.

teach: vasos, replantio, raízes
Vaso novo, só um pouco maior
Terra demais segura uma água que as raízes não conseguem usar. De 2 a 5 centímetros a mais bastam.
E sempre com furo no fundo.

teach: mudas, jiboia, costela-de-adão
Sem nó não tem muda
Na jiboia e na costela-de-adão, a estaca precisa daquele calombo do caule de onde sai a folha.
O nó fica dentro da água e as folhas, fora. Troque a água com frequência.

teach: luz, folhagens, suculentas
Planta esticada está pedindo luz
Caule comprido, folhas pequenas e espaçadas: é hora de chegar mais perto da janela.
Mude aos poucos, porque sol de repente queima.

teach: orquídeas, raízes, rega
A raiz da orquídea avisa quando regar
Na phalaenopsis, raiz verde ainda tem água. Quando fica prateada, chegou a hora.
Molhe bem e deixe escorrer tudo antes de devolver ao cachepô.

engage: plantas, mudas
Hora do censo das plantas
Quantas moram na sua casa, contando as mudas que vivem em copos?
O número verdadeiro, por favor.

engage: plantas, rega
A planta que aguenta tudo
Qual sobreviveu aos seus esquecimentos, viagens e mudanças?
Sua resposta pode ajudar quem está começando.

engage: flores, jardim, quintal
Tem planta que lembra um quintal
Samambaia, roseira, pé de manga: qual leva você direto para a infância?
Quase sempre vem junto a pessoa que cuidava dela.

story: folhagens, brotos
A alegria de uma folha nova
Semanas sem nada acontecer e, numa manhã qualquer, aparece uma pontinha verde.
Esse tempo todo, o trabalho seguia debaixo da terra.

soft_sell: luz, vasos
Todo canto tem a planta certa
Conte quanta luz bate aí e quanto tempo você tem, e <eu ajudo|a gente ajuda> a escolher.
Uma boa escolha já é metade do cuidado.
`),
  },
  pets: {
    name: 'Pets',
    synonyms: splitList(`
pets, pet, pet shop, petshop, cães e gatos, animais de estimação, pet sitter, cuidador de pets,
cuidadora de pets, hotel para pets, creche pet, acessórios para pets, banho e tosa, veterinária,
veterinário, clínica veterinária, loja de animais`),
    topics: splitList(`
cachorro, gato, filhote, passeio, brinquedos, soneca, petiscos, brincadeira, escovação, patinhas`),
    hashtags: {
      large: ['pets', 'instapet', 'animais', 'petsbrasil', 'bichos'],
      medium: ['animaisdeestimacao', 'mundopet', 'amopets', 'bemestaranimal', 'amordepet'],
      small: [
        'cuidadoscompets',
        'vidacompets',
        'familiamultiespecie',
        'amigodequatropatas',
        'rotinapet',
      ],
    },
    angles: parseAngles(`
teach: cachorro, passeio
Farejar é a melhor parte do passeio
O cachorro conhece o bairro pelo focinho. Cheirar sem pressa também põe a cabeça dele para trabalhar.
Reserve um trecho com a guia frouxa, no ritmo dele.

teach: petiscos, filhote, adestramento
O petisco tem hora certa
Quando chega em um ou dois segundos, o pet liga a recompensa ao que acabou de fazer.
Treinos curtos e frequentes ensinam mais do que um longo.

teach: brinquedos, brincadeira
Brinquedo velho com cara de novo
Deixe só alguns à vista e faça um rodízio por semana. A novidade dá vontade de brincar.
Aproveite a troca para tirar os que estão rasgados.

teach: gato, carinho
Com gato, primeiro se pede licença
Aproxime a mão e espere. Se ele esfregar o rosto nela, o carinho está liberado.
Rabo batendo ou orelhas para trás querem dizer que já deu.

teach: escovação, pelagem
Escovação sem perseguição pela casa
No começo, bastam duas passadas leves e um petisco. Pare antes de o pet querer sair.
Com o tempo, a escova vira sinal de coisa boa.

engage: nome, cachorro, gato
Um nome oficial e vinte apelidos
Qual é o nome do seu pet, e como você chama de verdade?
Quanto menos sentido fizer, melhor.

engage: soneca, caminha
De quem é o sofá, afinal?
A caminha existe, mas onde o seu pet dorme de fato?
Caixa de papelão e roupa recém-dobrada também contam.

engage: petiscos, cachorro, gato
O barulho que ele ouve de qualquer canto
Que som faz o seu pet aparecer em um segundo?
Curiosamente, quase nunca é o próprio nome.

story: patinhas, casa
A melhor recepção do dia
Não importa como foi lá fora: a chave gira e já dá para ouvir as patinhas chegando.
Pelo na roupa é um preço bem justo.

soft_sell: cachorro, gato
Cada bicho tem as suas manias
Conte <para mim|para a gente> como é o seu: a idade, o jeito e do que ele precisa agora.
Se a mensagem vier com foto, melhor ainda.
`),
  },
  parenting: {
    name: 'Filhos e família',
    synonyms: splitList(`
maternidade, paternidade, parentalidade, família, mãe, pai, mamãe, papai, filhos, vida em família,
criação de filhos, maternidade real, educação parental, educadora parental, educador parental,
disciplina positiva, blog materno`),
    topics: splitList(`
brincadeira, histórias, rotina, parquinho, família, brinquedos, hora de dormir, lanche, desenhos,
colo`),
    hashtags: {
      large: ['familia', 'filhos', 'infancia', 'criancas', 'paisefilhos'],
      medium: ['parentalidade', 'vidaemfamilia', 'rotinadefamilia', 'educarcomamor', 'maesepais'],
      small: [
        'criacaodefilhos',
        'vidacomfilhos',
        'rotinacomfilhos',
        'parentalidadereal',
        'coisasdecrianca',
      ],
    },
    angles: parseAngles(`
teach: rotina, autonomia
A camiseta vermelha ou a azul?
Escolher entre duas opções dá à criança algo para decidir e encurta muita negociação.
O importante é que as duas sirvam para você.

teach: parquinho, brincadeira
A saída do parquinho começa antes
“Mais duas descidas e vamos” é mais fácil de entender do que “cinco minutos”.
Pode ter protesto mesmo assim, mas o fim já não chega de surpresa.

teach: limites, comunicação
Diga à criança o que fazer
“Ande devagar” mostra o caminho. “Não corra” deixa essa parte em aberto.
De perto, na altura dela e com poucas palavras, funciona ainda melhor.

teach: histórias, hora de dormir
A mesma história de novo
Com a repetição, a criança antecipa o que vem e guarda palavras novas.
Deixe uma frase pela metade e veja quem completa.

teach: conversa, lanche, escola
Quando a resposta é sempre “foi legal”
“O que fez você rir hoje?” rende mais conversa do que “como foi a escola?”.
Costuma funcionar melhor depois do lanche do que no portão.

engage: família, palavras
Palavras que mereciam entrar no dicionário
Que palavra falada errado ficou para sempre na sua família?
Com tradução, por favor.

engage: família, infância
“Eu nunca vou falar isso”
Que frase da sua infância hoje sai da sua boca com o mesmo tom?
“Na volta a gente compra” atravessa gerações.

engage: brinquedos, parquinho
Inventário dos bolsos
Pedrinhas, meio biscoito, um dinossauro: qual foi a coisa mais estranha que você já carregou?
Tudo importantíssimo, claro.

story: hora de dormir, colo
Finalmente, silêncio em casa
A tarde inteira esperando as crianças dormirem para acabar no sofá vendo fotos delas.
Cansaço e ternura cabem no mesmo dia.

soft_sell: família, rotina
Criar filhos pesa menos com conversa
Se tem um assunto rondando a sua cabeça por estes dias, fale <comigo|com a gente>.
Cada família é de um jeito, e aqui ninguém dá nota.
`),
  },
  travel: {
    name: 'Viagens',
    synonyms: splitList(`
viagem, viagens, viajar, viajante, agência de viagens, agente de viagens, consultora de viagens,
consultor de viagens, blog de viagem, turismo, agência de turismo, mochileiro, mochileira,
roteiros de viagem, operadora de turismo, travel blogger`),
    topics: splitList(`
praia, serra, cidade, mala, estrada, mirante, mercado local, hospedagem, aeroporto, cachoeira`),
    hashtags: {
      large: ['turismo', 'viagem', 'viagens', 'viajante', 'viajar'],
      medium: ['amoviajar', 'viajarfazbem', 'viajarepreciso', 'destinos', 'boraviajar'],
      small: [
        'vidadeviajante',
        'vontadedeviajar',
        'almaviajante',
        'loucosporviagem',
        'apaixonadosporviagem',
      ],
    },
    angles: parseAngles(`
teach: mala, bagagem
Roupa de uma semana dá para um mês
Com peças que combinam entre si e uma lavanderia no caminho, a mala pesa bem menos.
O calçado mais volumoso viaja no pé.

teach: mapa, aeroporto, estrada
O que baixar antes de sair de casa
O mapa da região, as reservas e os cartões de embarque, para abrir tudo sem internet.
Leve o endereço da hospedagem em papel, caso a bateria acabe.

teach: roteiro, cidade, passeio
Um passeio grande por dia já basta
Deslocamento e fila sempre demoram mais que o previsto. Com folga, a viagem rende mais.
O resto do dia se preenche com o que aparecer por perto.

teach: mercado local, cidade
Para conhecer uma cidade, vá ao mercado
De manhã dá para ver o que se come, quanto custa e onde os moradores fazem fila.
Pergunte em uma banca onde o pessoal almoça.

teach: hospedagem, hotel, orçamento
Hospedagem barata pode sair cara
Some à diária o transporte e o tempo de cada ida e volta.
Antes de reservar, veja também como é voltar para lá à noite.

engage: avião, aeroporto
Janela ou corredor?
A vista lá de cima ou a liberdade de levantar sem pedir licença: o que você escolhe?
Quem prefere o meio, por favor, se explique.

engage: destino, estrada
Aquele lugar que sempre chama de volta
Com o mundo inteiro para conhecer, que destino você repetiria amanhã?
Pode ficar a dez horas de voo ou a um bate e volta de casa.

engage: praia, serra, mirante
Pé na areia ou friozinho de serra?
O feriadão é imaginário, mas a mala está pronta. Para onde você vai?
Nomes de lugares são muito bem-vindos.

story: cidade, destino
A primeira manhã em um lugar novo
A rua tem outro som, o café tem outro gosto e até o supermercado vira passeio.
Viajar devolve a vontade de reparar em tudo.

soft_sell: destino, roteiro
A viagem do “um dia eu vou”
Conte <para mim|para a gente> qual é o destino e que dúvida falta resolver para marcar a data.
Muita viagem começa com uma pergunta.
`),
  },
  realEstate: {
    name: 'Imóveis',
    synonyms: splitList(`
imóveis, imobiliária, corretor de imóveis, corretora de imóveis, consultor imobiliário,
consultora imobiliária, mercado imobiliário, corretagem de imóveis, venda de imóveis,
aluguel de imóveis, locação de imóveis, lançamentos imobiliários, agente imobiliário,
negócios imobiliários, real estate`),
    topics: splitList(`
imóvel, fachada, chaves, varanda, vista, bairro, visita, planta baixa, apartamento, mudança`),
    hashtags: {
      large: ['imoveis', 'imobiliaria', 'casapropria', 'mercadoimobiliario', 'imovel'],
      medium: ['corretordeimoveis', 'dicasdeimoveis', 'morarbem', 'imoveisbrasil', 'apartamento'],
      small: [
        'setorimobiliario',
        'novolar',
        'vidadecorretor',
        'procurandoimovel',
        'ramoimobiliario',
      ],
    },
    angles: parseAngles(`
teach: visita, bairro
Faça a segunda visita em outro horário
Sol, barulho e trânsito mudam muito entre uma terça de manhã e uma sexta à noite.
Aproveite para andar pelo bairro a pé.

teach: anúncio, imóvel, venda
A primeira visita acontece nas fotos
Bancadas livres, cortinas abertas e luz do dia ajudam a entender o imóvel.
Com menos objetos pessoais, fica mais fácil se imaginar morando ali.

teach: localização, vista, varanda
O que nenhuma reforma muda
Localização, andar e posição do sol ficam como estão. Olhe para isso antes do acabamento.
Parede feia se resolve em um fim de semana.

teach: planta baixa, apartamento, metragem
A mesma metragem pode render bem diferente
Um corredor comprido ocupa quase o espaço de um quarto. A planta diz mais que o número do anúncio.
Leve para a visita uma trena e as medidas dos seus móveis.

teach: condomínio, fachada, visita
O prédio também merece visita
Portaria, garagem e escadas mostram como se cuida do que é de todo mundo.
Pergunte o valor do condomínio e se há obras previstas.

engage: localização, bairro, imóvel
Mais espaço ou melhor localização?
Com o mesmo orçamento, você prefere um quarto a mais ou fazer tudo a pé?
Poucas perguntas rendem tanto no almoço de domingo.

engage: vista, varanda, casa
O luxo da casa dos sonhos
Quintal, varanda com churrasqueira ou vista para o mar: se fosse um só, qual seria?
Hoje o orçamento não conta.

engage: mudança, chaves
O primeiro jantar entre as caixas
O que você comeu na primeira noite na sua casa atual?
Pizza no chão tem tudo para ganhar.

story: chaves, imóvel
Um molho de chaves pesa tão pouco
Por trás dele tem visita, conta, dúvida e alguma noite sem dormir.
Aí a porta abre e alguém já começa a dizer onde vai o sofá.

soft_sell: imóvel, mudança
Pensando em mudar de endereço?
Mesmo que ainda seja só uma ideia, conte <para mim|para a gente> o bairro e o prazo que você imagina.
Uma conversa no começo ajuda a pôr os passos em ordem.
`),
  },
  marketing: {
    name: 'Marketing',
    synonyms: splitList(`
marketing, marketing digital, agência de marketing, social media, redes sociais, mídias sociais,
publicidade, publicitário, publicitária, copywriter, copywriting, branding, gestor de tráfego,
gestora de tráfego, consultor de marketing, consultora de marketing, marketing de conteúdo,
estrategista digital`),
    topics: splitList(`
estratégia, conteúdo, marca, redes sociais, métricas, campanha, planejamento, reunião, site,
escritório`),
    hashtags: {
      large: ['marketing', 'marketingdigital', 'empreendedorismo', 'negocios', 'publicidade'],
      medium: [
        'estrategiadigital',
        'marketingbrasil',
        'estrategiademarketing',
        'presencadigital',
        'posicionamentodemarca',
      ],
      small: [
        'marketingparapequenosnegocios',
        'marketinghumanizado',
        'marketingnapratica',
        'mundodomarketing',
        'comunicacaodemarca',
      ],
    },
    angles: parseAngles(`
teach: texto, avaliações, conteúdo
O melhor texto quem escreveu foi o cliente
Avaliações e mensagens trazem as palavras exatas que as pessoas usam para dizer do que precisam.
Ache a frase que mais se repete e teste como título.

teach: conteúdo, redes sociais
Um post, um pedido só
Quando a legenda pede para comentar, comprar e se inscrever, o mais fácil é não fazer nada.
Defina o próximo passo antes de escrever a primeira linha.

teach: site, marca
O teste dos cinco segundos
Mostre seu site rapidinho a quem não conhece. A pessoa sabe dizer o que você oferece e para quem?
Se ela hesitar, o título precisa ficar mais claro.

teach: métricas, campanha, estratégia
Cada objetivo tem a sua métrica
Para ganhar visibilidade, olhe o alcance. Para vender, olhe as conversas e os pedidos.
Escolher antes da campanha evita ficar só com o número mais bonito.

teach: planejamento, conteúdo
Uma boa ideia rende semanas
A mesma dúvida de cliente pode virar tutorial, exemplo e comparação.
Quase ninguém vê tudo o que uma marca publica, então repetir ajuda.

engage: propaganda, campanha
A propaganda que não sai da cabeça
Que jingle antigo você ainda sabe cantar inteirinho?
Enquanto isso, a senha criada ontem continua sumida.

engage: conteúdo, redes sociais
O que trava mais na hora de postar?
Ter a ideia, escrever a legenda ou aparecer no vídeo?
A pasta de rascunhos sabe a verdade.

engage: marca, indicação
Marca que ganha propaganda de graça
Qual você indica sem receber nada, e o que ela fez para merecer?
Raramente a resposta é o logo.

story: texto, reunião, escritório
Por trás de uma frase simples
Tem vinte versões descartadas, uma reunião longa e um debate por causa de uma vírgula.
Quando finalmente parece óbvia, está pronta.

soft_sell: estratégia, marca
Explicar o próprio negócio é difícil
Conte <para mim|para a gente> o que você faz e quem quer alcançar, do jeito que sair.
De fora costuma ser mais fácil enxergar o diferencial.
`),
  },
  books: {
    name: 'Livros e leitura',
    synonyms: splitList(`
livros, leitura, livraria, livreiro, livreira, leitor, leitora, clube do livro, clube de leitura,
bookstagram, booktok, resenhas de livros, literatura, sebo, biblioteca, editora de livros, escritor,
escritora`),
    topics: splitList(`
livros, romance, leitura atual, estante, capa, poesia, clássicos, biblioteca, páginas,
próximas leituras`),
    hashtags: {
      large: ['livros', 'leitura', 'literatura', 'bookstagram', 'livro'],
      medium: ['leitores', 'amolivros', 'livrosemaislivros', 'lerfazbem', 'bookstagrambrasil'],
      small: [
        'vidaentrelivros',
        'entrelivros',
        'momentodeleitura',
        'comunidadeleitora',
        'habitodeleitura',
      ],
    },
    angles: parseAngles(`
teach: leitura atual, romance
Para sair da ressaca literária
Um livro fino, de capítulos curtos, devolve rapidinho o gosto de avançar.
Reler um favorito também funciona, e abandonar uma leitura é permitido.

teach: capa, páginas
Uma página ao acaso diz mais que a capa
Abra o livro no primeiro terço e leia um pouco. Se der vontade de virar a folha, é bom sinal.
É essa voz que vai acompanhar você por horas.

teach: estante, biblioteca, livros
Livro envelhece melhor na sombra
O sol desbota a lombada e a umidade mancha o papel. Guarde em pé, sem apertar, em lugar arejado.
Para tirar da estante, segure pelo meio da lombada.

teach: clássicos, tradução, romance
Nos clássicos, a tradução faz diferença
O mesmo romance pode fluir ou se arrastar, dependendo de quem traduziu.
Compare a primeira página de duas edições antes de escolher.

teach: poesia, poema
Poesia se entende melhor em voz alta
O ritmo aparece na fala, e muitas vezes o sentido vem junto.
Um poema por dia, lido duas vezes, é um bom começo.

engage: romance, livros
Ler de novo pela primeira vez
Que livro você queria esquecer só para descobrir tudo outra vez?
Sem spoiler, que alguém aqui ainda tem essa sorte.

engage: páginas, livros
Grifar livro é carinho ou crime?
Tem quem anote tudo e quem mal abra para não marcar a lombada. E você?
Nota fiscal como marcador é território neutro.

engage: próximas leituras, estante
A pilha de não lidos só cresce
Qual título está esperando a vez há mais tempo na sua casa?
Quem sabe alguém aqui dá o empurrão que falta.

story: leitura atual, capítulo
“Só mais um capítulo e eu durmo”
Poucas promessas são quebradas com tanto gosto.
No dia seguinte vem o sono, e os personagens vão junto para todo lado.

soft_sell: indicação, livros
Um livro puxa o outro
Conte qual foi o último que você não conseguiu largar, e <eu ajudo|a gente ajuda> a pensar no próximo.
Saber qual você abandonou também dá boas pistas.
`),
  },
};
