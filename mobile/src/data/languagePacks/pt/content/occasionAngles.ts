import type { NicheContent } from '../../../../domain/writing/nicheContent';

export const occasionAngles: NicheContent['occasionAngles'] = {
  newYear: [
    {
      postType: 'engage',
      hook: 'Feliz ano novo!',
      lines: [
        'Com o calendário novinho, o que você quer fazer pela primeira vez?',
        'Plano pequeno também conta.',
      ],
    },
    {
      postType: 'story',
      hook: 'O ano começa devagar',
      lines: [
        'Rua vazia, sobras da ceia e doze meses inteirinhos pela frente.',
        'Que o novo ano venha com saúde, boa companhia e tempo para aproveitar.',
      ],
    },
  ],
  valentines: [
    {
      postType: 'engage',
      hook: 'O carinho mora nos detalhes',
      lines: [
        'No dia de celebrar o amor, que gesto simples diz “eu te amo” para você?',
        'Deixar o último pedaço vale ponto em dobro.',
      ],
    },
    {
      postType: 'story',
      hook: 'Hoje o amor ganha data no calendário',
      lines: [
        'No resto do ano, ele aparece no café passado, na carona e no “chegou bem?”.',
        'É um bom dia para dizer isso em voz alta.',
      ],
    },
  ],
  womensDay: [
    {
      postType: 'engage',
      hook: 'Uma mulher que abriu caminho para você',
      lines: [
        'Neste 8 de março, quem você quer lembrar e o que aprendeu com ela?',
        'Tem história que merece ser contada mais vezes.',
      ],
    },
    {
      postType: 'story',
      hook: '8 de março: memória e caminho pela frente',
      lines: [
        'Muitos direitos que hoje parecem óbvios existem porque mulheres insistiram.',
        'O dia é por elas e pela igualdade que ainda falta.',
      ],
    },
  ],
  easter: [
    {
      postType: 'engage',
      hook: 'Quanto tempo dura um ovo de Páscoa aí?',
      lines: [
        'Acaba hoje mesmo ou fica semanas escondido na geladeira?',
        'Feliz Páscoa, seja qual for a estratégia!',
      ],
    },
    {
      postType: 'story',
      hook: 'Domingo de Páscoa, sem pressa',
      lines: [
        'Que o dia traga mesa cheia, conversa comprida e vontade de recomeçar.',
        'Feliz Páscoa a quem celebra e bom descanso a todo mundo.',
      ],
    },
  ],
  earthDay: [
    {
      postType: 'engage',
      hook: 'Um pedaço do planeta para cuidar',
      lines: [
        'No Dia da Terra, que paisagem você quer que continue igual daqui a cem anos?',
        'Pode ser a praça da sua rua.',
      ],
    },
    {
      postType: 'story',
      hook: 'Cuidar da Terra é costume antigo',
      lines: [
        'Consertar, reaproveitar, não desperdiçar: o pote de sorvete com feijão já sabia disso.',
        'O Dia da Terra é uma boa hora para retomar esses hábitos.',
      ],
    },
  ],
  mothersDay: [
    {
      postType: 'engage',
      hook: 'Frases de mãe que estavam certas',
      lines: [
        'Em que você acabou tendo que dar razão a ela?',
        'Feliz Dia das Mães, e leve um casaco.',
      ],
    },
    {
      postType: 'story',
      hook: 'Para as mães e para quem cuida como mãe',
      lines: [
        'Hoje é dia de agradecer por tanta coisa feita sem ninguém ver. Feliz Dia das Mães!',
        'E um abraço apertado em quem passa o dia com saudade.',
      ],
    },
  ],
  fathersDay: [
    {
      postType: 'engage',
      hook: 'Coisas que a gente aprende com pai',
      lines: [
        'Neste Dia dos Pais, que lição, mania ou piada ruim você herdou?',
        'Vale também se veio de quem fez esse papel.',
      ],
    },
    {
      postType: 'story',
      hook: 'Tem pai que diz do jeito dele',
      lines: [
        '“Avisa quando chegar” também quer dizer “eu te amo”. Feliz Dia dos Pais!',
        'Um abraço para quem hoje comemora e para quem sente saudade.',
      ],
    },
  ],
  halloween: [
    {
      postType: 'engage',
      hook: 'Uma história de terror em poucas palavras',
      lines: [
        'É Halloween: que frase do dia a dia dá arrepio em você?',
        'Para abrir a rodada: “O boleto venceu ontem”.',
      ],
    },
    {
      postType: 'engage',
      hook: 'Fantasia, filme de terror ou só os doces?',
      lines: [
        'Cada um vive o Halloween do seu jeito. Qual é o seu plano para hoje?',
        'Quem é do time do Saci também pode responder.',
      ],
    },
  ],
  blackFriday: [
    {
      postType: 'engage',
      hook: 'A compra que valeu cada centavo',
      lines: [
        'Em plena Black Friday, o que você comprou há anos e usa até hoje?',
        'Essas são as indicações mais úteis do dia.',
      ],
    },
    {
      postType: 'teach',
      hook: 'Uma pergunta útil para a Black Friday',
      lines: [
        '“Eu ia querer isso sem desconto?” Se a resposta for sim, tem tudo para ser uma boa compra.',
        'Conferir o histórico do preço também ajuda.',
      ],
    },
  ],
  christmas: [
    {
      postType: 'story',
      hook: 'Feliz Natal!',
      lines: [
        'Que hoje não faltem cadeira emprestada, risada alta e motivo para continuar à mesa.',
        'E um abraço mais forte para quem tem alguém longe.',
      ],
    },
    {
      postType: 'engage',
      hook: 'Sem isso não é Natal',
      lines: [
        'Que tradição da sua casa precisaria ser explicada para quem vem de fora?',
        'Que o dia seja feliz, com ou sem uva-passa.',
      ],
    },
  ],
  newYearsEve: [
    {
      postType: 'engage',
      hook: 'Lentilha, sete ondas ou roupa branca?',
      lines: [
        'Cada um vira o ano com a sua simpatia. Qual não vai faltar hoje?',
        'Na dúvida, dá para fazer todas.',
      ],
    },
    {
      postType: 'story',
      hook: 'Última página do calendário',
      lines: [
        'Teve dia de guardar na memória e dia de só dar conta. Foi bom ter a sua companhia até aqui.',
        'Boa virada!',
      ],
    },
  ],
  other: [
    {
      postType: 'engage',
      hook: '{occasion}: como é por aí?',
      lines: [
        'Tem quem marque na agenda e quem só descubra no dia. Qual é o seu caso?',
        '<Vou|Vamos> adorar saber.',
      ],
    },
    {
      postType: 'engage',
      hook: 'Hoje no calendário: {occasion}',
      lines: [
        'Qual é a primeira coisa que vem à sua cabeça com essa data?',
        'Uma palavra já vale.',
      ],
    },
    {
      postType: 'engage',
      hook: '{occasion}: em quem você pensa hoje?',
      lines: [
        'Tem data que traz uma pessoa à memória na mesma hora.',
        'Pode ser um bom momento para mandar um oi.',
      ],
    },
    {
      postType: 'story',
      hook: '{occasion}: um motivo para pausar',
      lines: [
        'As semanas passam voando, e datas assim ajudam a olhar em volta.',
        'Que sobre um tempinho hoje para isso.',
      ],
    },
    {
      postType: 'engage',
      hook: '{occasion}: hora das lembranças',
      lines: [
        'Você tem alguma história ligada a este dia?',
        'Os causos pequenos costumam ser os melhores.',
      ],
    },
    {
      postType: 'story',
      hook: 'Uma data com nome próprio: {occasion}',
      lines: [
        'Cada pessoa dá a ela um significado, e isso é o mais interessante.',
        'Seja qual for o seu, que o dia seja bom.',
      ],
    },
  ],
};
