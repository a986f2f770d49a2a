import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const foodNiches = {
  bakery: {
    name: 'Padaria e confeitaria',
    synonyms: [
      'padaria',
      'padeiro',
      'padeira',
      'padoca',
      'panificadora',
      'panificação',
      'confeitaria',
      'confeiteiro',
      'confeiteira',
      'pão',
      'pães',
      'pães artesanais',
      'padaria artesanal',
      'fermentação natural',
      'bolos caseiros',
      'casa de bolos',
      'bakery',
    ],
    topics: [
      'pão',
      'bolo',
      'pão de queijo',
      'massa',
      'croissant',
      'biscoitos',
      'fornada',
      'farinha',
      'torta',
      'vitrine',
    ],
    hashtags: {
      large: ['padaria', 'delicias', 'panificacao', 'feitocomcarinho', 'gastronomia'],
      medium: ['fornada', 'saindodoforno', 'horadolanche', 'padariaeconfeitaria', 'feitonoforno'],
      small: ['fornadadodia', 'diretodoforno', 'amoassar', 'fornoeafeto', 'maonamassa'],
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
    synonyms: [
      'cafeteria',
      'café',
      'barista',
      'café especial',
      'cafés especiais',
      'coffee shop',
      'coffee',
      'torrefação',
      'torrefação de café',
      'casa de café',
      'loja de café',
      'barismo',
      'cafezinho',
      'café gourmet',
      'microtorrefação',
      'mestre de torra',
    ],
    topics: [
      'café',
      'espresso',
      'cappuccino',
      'café coado',
      'grãos',
      'latte art',
      'café da manhã',
      'café gelado',
      'xícara',
      'balcão',
    ],
    hashtags: {
      large: ['cafe', 'cafeteria', 'barista', 'cafezinho', 'amocafe'],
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
    synonyms: [
      'restaurante',
      'bistrô',
      'cantina',
      'trattoria',
      'gastrobar',
      'bar e restaurante',
      'churrascaria',
      'self-service',
      'restaurante por quilo',
      'comida a quilo',
      'restaurante familiar',
      'dono de restaurante',
      'dona de restaurante',
      'restaurante à la carte',
      'taberna',
      'restaurante caseiro',
    ],
    topics: [
      'prato do dia',
      'almoço',
      'sobremesa',
      'peixe',
      'carne',
      'massa',
      'mesa',
      'salão',
      'cardápio',
      'equipe',
    ],
    hashtags: {
      large: ['restaurante', 'gastronomia', 'comidaboa', 'restaurantes', 'comerbem'],
      medium: [
        'ondecomer',
        'boagastronomia',
        'experienciagastronomica',
        'dicaderestaurante',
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
    synonyms: [
      'culinária',
      'receitas',
      'cozinha',
      'comida caseira',
      'receitas fáceis',
      'blog de receitas',
      'cozinheiro',
      'cozinheira',
      'chef',
      'chef de cozinha',
      'personal chef',
      'aulas de culinária',
      'escola de culinária',
      'cozinhar',
      'gastronomia',
      'food blogger',
    ],
    topics: [
      'legumes',
      'macarrão',
      'arroz',
      'feijão',
      'salada',
      'sopa',
      'temperos',
      'ingredientes',
      'frango',
      'jantar',
    ],
    hashtags: {
      large: ['receitas', 'culinaria', 'comidacaseira', 'cozinha', 'receita'],
      medium: ['receitascaseiras', 'cozinhando', 'amocozinhar', 'cozinhaafetiva', 'dicasdecozinha'],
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
} satisfies Record<string, Niche>;
