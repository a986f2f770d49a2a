import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const homeNiches = {
  interior: {
    name: 'Decoração e interiores',
    synonyms: [
      'decoração',
      'interiores',
      'design de interiores',
      'designer de interiores',
      'decoradora',
      'decorador',
      'decoração de interiores',
      'loja de decoração',
      'home staging',
      'arquitetura de interiores',
      'arquiteta de interiores',
      'arquiteto de interiores',
      'móveis',
      'loja de móveis',
      'home decor',
      'decor',
    ],
    topics: [
      'sala',
      'quarto',
      'sofá',
      'iluminação',
      'cortinas',
      'tapete',
      'paredes',
      'móveis',
      'varanda',
      'cantinho de leitura',
    ],
    hashtags: {
      large: ['decoracao', 'designdeinteriores', 'interiores', 'decor', 'homedecor'],
      medium: [
        'decoracaodeinteriores',
        'dicasdedecoracao',
        'casaedecoracao',
        'amodecorar',
        'inspiracaodecor',
      ],
      small: [
        'casacomalma',
        'decoracaoafetiva',
        'casaaconchegante',
        'ideiasparadecorar',
        'ambientesqueinspiram',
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
    synonyms: [
      'plantas',
      'jardinagem',
      'jardineiro',
      'jardineira',
      'viveiro',
      'viveiro de plantas',
      'loja de plantas',
      'plantas ornamentais',
      'plantas em casa',
      'jardim',
      'garden center',
      'cuidados com plantas',
      'urban jungle',
      'horta em casa',
      'paisagismo',
      'paisagista',
    ],
    topics: [
      'plantas',
      'vasos',
      'folhagens',
      'mudas',
      'flores',
      'suculentas',
      'orquídeas',
      'jardim',
      'rega',
      'substrato',
    ],
    hashtags: {
      large: ['plantas', 'jardinagem', 'jardim', 'plantasemcasa', 'amoplantas'],
      medium: [
        'loucosporplantas',
        'plantinhas',
        'cuidadoscomplantas',
        'apaixonadosporplantas',
        'botanica',
      ],
      small: ['vidacomplantas', 'cantinhoverde', 'dicasdeplantas', 'dedoverde', 'cultivandoemcasa'],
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
    synonyms: [
      'pets',
      'pet',
      'pet shop',
      'petshop',
      'cães e gatos',
      'animais de estimação',
      'pet sitter',
      'cuidador de pets',
      'cuidadora de pets',
      'hotel para pets',
      'creche pet',
      'acessórios para pets',
      'banho e tosa',
      'veterinária',
      'veterinário',
      'clínica veterinária',
      'loja de animais',
    ],
    topics: [
      'cachorro',
      'gato',
      'filhote',
      'passeio',
      'brinquedos',
      'soneca',
      'petiscos',
      'brincadeira',
      'escovação',
      'patinhas',
    ],
    hashtags: {
      large: ['pets', 'instapet', 'animais', 'petlovers', 'caesegatos'],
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
    synonyms: [
      'maternidade',
      'paternidade',
      'parentalidade',
      'família',
      'mãe',
      'pai',
      'mamãe',
      'papai',
      'filhos',
      'vida em família',
      'criação de filhos',
      'maternidade real',
      'educação parental',
      'educadora parental',
      'educador parental',
      'disciplina positiva',
      'blog materno',
    ],
    topics: [
      'brincadeira',
      'histórias',
      'rotina',
      'parquinho',
      'família',
      'brinquedos',
      'hora de dormir',
      'lanche',
      'desenhos',
      'colo',
    ],
    hashtags: {
      large: ['familia', 'filhos', 'infancia', 'criancas', 'paisefilhos'],
      medium: ['parentalidade', 'vidaemfamilia', 'momentosemfamilia', 'educarcomamor', 'maesepais'],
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
} satisfies Record<string, Niche>;
