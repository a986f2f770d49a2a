import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const serviceNiches = {
  travel: {
    name: 'Viagens',
    synonyms: [
      'viagem',
      'viagens',
      'viajar',
      'viajante',
      'agência de viagens',
      'agente de viagens',
      'consultora de viagens',
      'consultor de viagens',
      'blog de viagem',
      'turismo',
      'agência de turismo',
      'mochileiro',
      'mochileira',
      'roteiros de viagem',
      'operadora de turismo',
      'travel blogger',
    ],
    topics: [
      'praia',
      'serra',
      'cidade',
      'mala',
      'estrada',
      'mirante',
      'mercado local',
      'hospedagem',
      'aeroporto',
      'cachoeira',
    ],
    hashtags: {
      large: ['turismo', 'ferias', 'viajando', 'viajante', 'dicasdeviagem'],
      medium: ['amoviajar', 'viajarfazbem', 'viajarepreciso', 'destinos', 'boraviajar'],
      small: [
        'inspiracaodeviagem',
        'vontadedeviajar',
        'almaviajante',
        'ideiasdeviagem',
        'planejandoaviagem',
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
    synonyms: [
      'imóveis',
      'imobiliária',
      'corretor de imóveis',
      'corretora de imóveis',
      'consultor imobiliário',
      'consultora imobiliária',
      'mercado imobiliário',
      'corretagem de imóveis',
      'venda de imóveis',
      'aluguel de imóveis',
      'locação de imóveis',
      'lançamentos imobiliários',
      'agente imobiliário',
      'negócios imobiliários',
      'real estate',
    ],
    topics: [
      'imóvel',
      'fachada',
      'chaves',
      'varanda',
      'vista',
      'bairro',
      'visita',
      'planta baixa',
      'apartamento',
      'mudança',
    ],
    hashtags: {
      large: ['imoveis', 'imobiliaria', 'corretagem', 'mercadoimobiliario', 'imovel'],
      medium: ['novolar', 'casanova', 'consultoriaimobiliaria', 'imoveldossonhos', 'morarbem'],
      small: [
        'dicasimobiliarias',
        'vidadeimobiliaria',
        'seunovolar',
        'procurandoimovel',
        'dicasdeimoveis',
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
    synonyms: [
      'marketing',
      'marketing digital',
      'agência de marketing',
      'social media',
      'redes sociais',
      'mídias sociais',
      'publicidade',
      'publicitário',
      'publicitária',
      'copywriter',
      'copywriting',
      'branding',
      'gestor de tráfego',
      'gestora de tráfego',
      'consultor de marketing',
      'consultora de marketing',
      'marketing de conteúdo',
      'estrategista digital',
    ],
    topics: [
      'estratégia',
      'conteúdo',
      'marca',
      'redes sociais',
      'métricas',
      'campanha',
      'planejamento',
      'reunião',
      'site',
      'escritório',
    ],
    hashtags: {
      large: ['marketing', 'marketingdigital', 'empreendedorismo', 'negocios', 'publicidade'],
      medium: [
        'estrategiadigital',
        'dicasdemarketing',
        'estrategiademarketing',
        'presencadigital',
        'posicionamentodemarca',
      ],
      small: [
        'marketingparapequenosnegocios',
        'marketinghumanizado',
        'marketingnapratica',
        'ideiasdemarketing',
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
    synonyms: [
      'livros',
      'leitura',
      'livraria',
      'livreiro',
      'livreira',
      'leitor',
      'leitora',
      'clube do livro',
      'clube de leitura',
      'bookstagram',
      'booktok',
      'resenhas de livros',
      'literatura',
      'sebo',
      'biblioteca',
      'editora de livros',
      'escritor',
      'escritora',
    ],
    topics: [
      'livros',
      'romance',
      'leitura atual',
      'estante',
      'capa',
      'poesia',
      'clássicos',
      'biblioteca',
      'páginas',
      'próximas leituras',
    ],
    hashtags: {
      large: ['livros', 'leitura', 'literatura', 'bookstagram', 'amoler'],
      medium: ['leitores', 'amolivros', 'livrosemaislivros', 'lerfazbem', 'dicadeleitura'],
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
} satisfies Record<string, Niche>;
