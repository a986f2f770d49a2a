import type { IntentPatterns } from '../../../../domain/writing/patterns';

const NEWS_HOOKS = [
  'Notícia boa: {lead}',
  'Para quem ainda não viu: {lead}',
  'É oficial: {lead}',
  '~Olha só: {lead}',
  '~Psiu… {lead}',
  'Tem novidade: {lead}',
  'Já viu? {lead}',
  '{lead}. Pode espalhar.',
];

export const offer: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '{when}: {what}',
    '~{lead}. É sério.',
    '~{lead}. É isso mesmo que você leu.',
    '{lead}. A hora é essa.',
    '{lead}. Aproveite.',
    '~O sinal que você esperava: {lead}',
    'Não deixe passar: {lead}',
    '~Precisava de um motivo? {lead}',
    'Um mimo para você: {lead}',
    'Ainda pensando? {lead}',
    'Promoção: {lead}',
    'Oportunidade: {lead}',
  ],
  standaloneHooks: [
    'Em promoção: {topic}',
    '{topic}: tem promoção',
    'Uma oferta que vale a pena',
    'Olha essa oportunidade',
    'Um mimo para você',
    'Estava esperando uma promoção?',
  ],
  closings: {
    engage: [
      'Quem estava esperando por essa?',
      'Deu vontade? Conta nos comentários.',
      'Quem vai aproveitar?',
      'Para quem você vai contar primeiro?',
    ],
    soft_sell: [
      'Se você já estava de olho, vale aproveitar.',
      'Quer aproveitar? É só mandar uma mensagem.',
      'Qualquer dúvida, é só chamar.',
    ],
    story: [
      'É o <meu|nosso> jeito de agradecer por você estar aqui.',
      'O seu apoio faz tudo isso acontecer, e é muito bom poder retribuir.',
    ],
    teach: [
      'Ficou na dúvida de como funciona? Pergunte que <eu explico|a gente explica>.',
      'Quer saber o que está incluído? É só perguntar.',
    ],
  },
  ctas: {
    save: ['Salve para não perder.', 'Salve este post para ter os detalhes à mão.'],
    share: [
      'Compartilhe com quem vai gostar de saber.',
      'Envie para alguém que vai querer aproveitar.',
    ],
  },
  hashtags: ['promocao'],
};

export const giveaway: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    'Que tal tentar a sorte? {lead}',
    '{lead}. Boa sorte!',
    '~{lead}. É sério.',
    'Pode ser o seu dia de sorte: {lead}',
    'Não fique de fora: {lead}',
    'Um mimo para você: {lead}',
    '{lead}. Topa?',
  ],
  standaloneHooks: [
    'Tem sorteio por aqui',
    'Que tal tentar a sorte?',
    'A sua chance de ganhar',
    'O prêmio pode ser seu',
  ],
  closings: {
    engage: ['Quem vai participar?', 'Quem já está de dedos cruzados?'],
    soft_sell: [
      'Aproveite para conhecer tudo o que <eu faço|a gente faz>.',
      'Alguém vai ganhar, e pode ser você.',
    ],
    story: [
      'É o <meu|nosso> jeito de agradecer por você estar aqui.',
      'Não <vejo|vemos> a hora de alegrar o dia de alguém.',
    ],
    teach: [
      'Não sabe como participar? É só perguntar.',
      'Alguma dúvida sobre as regras? Pode perguntar.',
    ],
  },
  ctas: {
    save: ['Salve para lembrar de participar.'],
    share: ['Compartilhe com quem ia amar ganhar.'],
  },
  hashtags: ['sorteio'],
};

export const launch: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '{when}: {what}',
    'Novidade: {lead}',
    '~Adivinha? {lead}',
    'Agora já dá para contar: {lead}',
    'Que alegria anunciar: {lead}',
    'Pode comemorar: {lead}',
    '~Que rufem os tambores: {lead}',
    '{lead}. Não <via|víamos> a hora de contar.',
    'Em primeira mão: {lead}',
    'Já ficou sabendo? {lead}',
  ],
  standaloneHooks: [
    'Novidade: {topic}',
    '{topic}: os detalhes',
    'Em destaque: {topic}',
    'Tem novidade por aqui',
    'Notícia em primeira mão',
    'Agora já dá para contar',
    'Já ficou sabendo?',
  ],
  closings: {
    engage: [
      'O que achou? Conta nos comentários.',
      'Quem estava esperando por essa?',
      'Primeiras impressões? <Vou|Vamos> adorar ler.',
    ],
    soft_sell: [
      'Gostou? Mande uma mensagem que <eu conto|a gente conta> mais.',
      'Se chamou a sua atenção, é só mandar uma mensagem.',
      'Qualquer dúvida, é só chamar.',
    ],
    story: ['<Queria|Queríamos> contar logo para vocês.', 'Se quiser saber mais, é só perguntar.'],
    teach: [
      'Quer saber mais? Pergunte aqui embaixo que <eu conto|a gente conta>.',
      'Faltou algum detalhe? Pode perguntar.',
    ],
  },
  ctas: {
    save: ['Salve para não esquecer.', 'Salve este post como lembrete.'],
    share: ['Compartilhe com alguém que vai amar.', 'Envie para quem vai gostar de saber.'],
  },
  hashtags: [],
};

export const event: IntentPatterns = {
  leadHooks: [
    '{when}: {what}',
    'Anote na agenda: {lead}',
    'Reserve a data: {lead}',
    'Vem aí: {lead}',
    'Fica o convite: {lead}',
    'Vem <comigo|com a gente>: {lead}',
    'Procurando o que fazer? {lead}',
    'O plano é este: {lead}',
    'Encontro marcado: {lead}',
    'Não perca: {lead}',
    'Já tem programa: {lead}',
    '{lead}. Vamos?',
    '{lead}. Topa?',
    '{lead}. Pode espalhar.',
    'Para quem ainda não viu: {lead}',
    'Programe-se: {lead}',
  ],
  standaloneHooks: [
    'Vem aí: {topic}',
    '{topic}: fica o convite',
    '{topic}: os detalhes',
    'Para anotar na agenda',
    'Temos um encontro marcado',
    'Olha o que vem aí',
    'Reserve a data',
  ],
  closings: {
    engage: [
      'Quem topa? Conta nos comentários.',
      'Quem você chamaria?',
      '<Posso|Podemos> contar com você?',
    ],
    soft_sell: [
      'Vai ser muito bom ter você com a gente.',
      'Está pensando em participar? Tire suas dúvidas por mensagem.',
    ],
    story: [
      'O melhor desses encontros são as pessoas, então tomara que você consiga participar.',
      'Já <estou|estamos> na contagem regressiva, e com você vai ser ainda melhor.',
    ],
    teach: [
      'Primeira vez? Pergunte aqui embaixo que <eu conto|a gente conta> como vai ser.',
      'Se quiser saber algo antes, é só perguntar.',
    ],
  },
  ctas: {
    save: ['Salve para ter as informações no dia.', 'Salve este post como lembrete.'],
    share: [
      'Compartilhe com quem não pode ficar de fora.',
      'Envie para aquela pessoa que topa tudo.',
    ],
  },
  hashtags: [],
};

export const booking: IntentPatterns = {
  leadHooks: [
    '{when}: {what}',
    'Para quem ainda não viu: {lead}',
    '~Olha só: {lead}',
    '~Psiu… {lead}',
    'Pensando em marcar? {lead}',
    'Essa é a sua chance: {lead}',
    'Garanta a sua vez: {lead}',
    'Programe-se: {lead}',
    '{lead}. Tem interesse?',
    '{lead}. A hora é essa.',
    '~O sinal que você esperava: {lead}',
    '{lead}. Pode espalhar.',
    'Passando para avisar: {lead}',
    'Ainda pensando? {lead}',
    'Anota aí: {lead}',
  ],
  standaloneHooks: [
    'Agenda aberta: {topic}',
    'Pensando em marcar?',
    'Tem lugar para você',
    'É hora de reservar',
    'Já dá para se programar',
  ],
  closings: {
    engage: ['Quem vai querer? Conta nos comentários.', 'Quem estava esperando por essa?'],
    soft_sell: [
      'Mande uma mensagem e a gente já deixa tudo combinado.',
      'Se você vinha deixando para depois, essa é uma boa hora.',
    ],
    story: [
      'Seja a sua primeira vez ou não, vai ser um prazer falar com você.',
      'É sempre bom ver mais um nome na agenda.',
    ],
    teach: [
      'Primeira vez? Pergunte que <eu explico|a gente explica> como funciona.',
      'Se quiser saber algo antes, é só perguntar.',
    ],
  },
  ctas: {
    save: ['Salve para lembrar de reservar.'],
    share: ['Compartilhe com quem estava esperando essa chance.'],
  },
  hashtags: ['agendaaberta'],
};

export const hiring: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '{lead}. Será que é você?',
    '{lead}. Conhece alguém?',
    '{lead}. Tem interesse?',
    'Trabalhe <comigo|com a gente>: {lead}',
    'Oportunidade: {lead}',
    'Em busca de um novo desafio? {lead}',
    'O time vai crescer: {lead}',
  ],
  standaloneHooks: [
    'Tem vaga aberta',
    'Venha fazer parte do time',
    'Em busca de um novo desafio?',
    'Pode ser o seu próximo trabalho',
  ],
  closings: {
    engage: ['Lembrou de alguém?', 'É a sua cara, ou a de alguém que você conhece?'],
    soft_sell: [
      'Se é a sua cara, <quero|queremos> conhecer você.',
      'Tem interesse? Mande uma mensagem.',
    ],
    story: [
      'Quem faz este lugar são as pessoas, e não <vejo|vemos> a hora de conhecer a próxima.',
      'Vai ser muito bom receber mais alguém por aqui.',
    ],
    teach: [
      'Quer saber mais sobre a vaga? É só perguntar.',
      'Perguntas sobre a vaga são bem-vindas.',
    ],
  },
  ctas: {
    save: ['Salve se estiver pensando em se candidatar.'],
    share: ['Compartilhe com quem está procurando trabalho.'],
  },
  hashtags: ['vagadeemprego'],
};

export const product: IntentPatterns = {
  leadHooks: [
    'Dá uma olhada: {lead}',
    'Para quem ainda não viu: {lead}',
    'Vale conferir: {lead}',
    'Já viu? {lead}',
    'Passando para lembrar: {lead}',
    'Anota aí: {lead}',
    '{lead}. Vai querer?',
    'Em destaque: {lead}',
    'Fica a sugestão: {lead}',
    'Pode ser o que você procura: {lead}',
    'Olha só: {lead}',
    '~Psiu… {lead}',
    '~Só <vou|vamos> deixar isso aqui: {lead}',
    '{lead}. Que tal?',
  ],
  standaloneHooks: [
    'Em destaque: {topic}',
    '{topic}: os detalhes',
    'Pode ser o que você procura',
    'Dá uma olhada nisso',
    'Vale conferir',
    'Olha o que tem por aqui',
  ],
  closings: {
    engage: ['O que achou? Conta nos comentários.', 'De quem você lembrou ao ver isso?'],
    soft_sell: [
      'Tem interesse? É só chamar.',
      'Quer saber mais? É só mandar uma mensagem.',
      'Qualquer dúvida, é só chamar.',
    ],
    story: [
      'É daquelas coisas que <eu adoro|a gente adora> poder oferecer.',
      'Já merecia um post próprio, e aqui está.',
    ],
    teach: [
      'Alguma dúvida? Pergunte que <eu respondo|a gente responde>.',
      'Quer mais detalhes antes de decidir? É só perguntar.',
    ],
  },
  ctas: {
    save: [
      'Salve para quando precisar.',
      'Salve este post como lembrete.',
      'Salve este post para ter os detalhes à mão.',
    ],
    share: ['Envie para alguém que vai gostar.'],
  },
  hashtags: [],
};
