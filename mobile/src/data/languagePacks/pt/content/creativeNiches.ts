import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const creativeNiches = {
  fashion: {
    name: 'Moda',
    synonyms: [
      'moda',
      'roupas',
      'loja de roupas',
      'boutique',
      'marca de roupas',
      'moda feminina',
      'moda masculina',
      'moda fitness',
      'consultora de imagem',
      'consultor de imagem',
      'consultoria de estilo',
      'personal stylist',
      'estilista',
      'designer de moda',
      'brechó',
      'vestuário',
      'blog de moda',
    ],
    topics: [
      'look do dia',
      'vestido',
      'camisa',
      'jeans',
      'blazer',
      'acessórios',
      'sapatos',
      'tecidos',
      'peças básicas',
      'provador',
    ],
    hashtags: {
      large: ['estilo', 'look', 'roupas', 'tendenciasdemoda', 'looks'],
      medium: ['dicasdemoda', 'estilopessoal', 'modaeestilo', 'dicasdeestilo', 'inspiracaodelook'],
      small: ['ideiasdelooks', 'vestirbem', 'modavidareal', 'estilonodiaadia', 'estilocomconforto'],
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
    synonyms: [
      'artesanato',
      'artesão',
      'artesã',
      'feito à mão',
      'handmade',
      'trabalhos manuais',
      'ateliê de artesanato',
      'produtos artesanais',
      'cerâmica',
      'ceramista',
      'crochê',
      'crocheteira',
      'macramê',
      'bordado',
      'bordadeira',
      'costura criativa',
      'amigurumi',
      'bijuteria artesanal',
      'patchwork',
    ],
    topics: [
      'peça artesanal',
      'ateliê',
      'materiais',
      'ferramentas',
      'processo',
      'detalhes',
      'texturas',
      'presente',
      'bancada',
      'acabamento',
    ],
    hashtags: {
      large: ['artesanato', 'feitoamao', 'artesanal', 'feitocomamor', 'atelie'],
      medium: [
        'compredequemfaz',
        'trabalhomanual',
        'amoartesanato',
        'pecasunicas',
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
    synonyms: [
      'arte',
      'artista',
      'ilustração',
      'ilustrador',
      'ilustradora',
      'desenho',
      'desenhista',
      'pintura em tela',
      'artista plástico',
      'artista plástica',
      'artes plásticas',
      'artista visual',
      'artes visuais',
      'aquarela',
      'aquarelista',
      'pintura a óleo',
      'aulas de desenho',
    ],
    topics: [
      'esboço',
      'ilustração',
      'tela',
      'aquarela',
      'pincéis',
      'paleta',
      'retrato',
      'sketchbook',
      'desenho',
      'obra em andamento',
    ],
    hashtags: {
      large: ['artesvisuais', 'desenho', 'artista', 'artistas', 'obradearte'],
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
    synonyms: [
      'fotografia',
      'fotógrafo',
      'fotógrafa',
      'estúdio fotográfico',
      'estúdio de fotografia',
      'fotos',
      'ensaio fotográfico',
      'ensaios fotográficos',
      'fotografia de retrato',
      'fotografia de casamento',
      'fotógrafo de casamento',
      'fotógrafa de casamento',
      'fotografia de família',
      'fotografia infantil',
      'fotografia de eventos',
      'retratista',
    ],
    topics: [
      'retrato',
      'ensaio',
      'luz natural',
      'câmera',
      'pôr do sol',
      'paisagem',
      'preto e branco',
      'edição',
      'álbum',
      'enquadramento',
    ],
    hashtags: {
      large: [
        'fotografia',
        'fotografiabrasil',
        'ensaiofotografico',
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
} satisfies Record<string, Niche>;
