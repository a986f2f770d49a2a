import type { IntentPatterns } from '../../../../domain/writing/patterns';

const NOTICE_HOOKS = [
  'Aviso: {lead}',
  'Importante: {lead}',
  'Um aviso rápido: {lead}',
  '<Preciso|Precisamos> avisar: {lead}',
  'Atenção: {lead}',
  'Aviso importante: {lead}',
  'Um recado: {lead}',
  'Para ninguém ser pego de surpresa: {lead}',
  'Recado importante: {lead}',
  'Informação importante: {lead}',
  'Passando para avisar: {lead}',
  'Recado rápido: {lead}',
  'Um minuto da sua atenção: {lead}',
  'Comunicado: {lead}',
];

const NOTICE_TITLES = [
  'Um aviso importante',
  'Um minuto da sua atenção',
  'Informação importante',
  'Passando para avisar',
];

const NOTICE_SAVE_CTAS = [
  'Salve este post para ter as informações à mão.',
  'Salve este aviso para consultar depois.',
];

const NOTICE_SHARE_CTAS = [
  'Compartilhe com quem precisa saber.',
  'Por favor, compartilhe para o aviso chegar a mais gente.',
];

const SOMBER_CLOSINGS = [
  '<Agradeço|Agradecemos> a quem está por perto neste momento.',
  '<Agradeço|Agradecemos> desde já pelo apoio.',
];

export const notice: IntentPatterns = {
  leadHooks: NOTICE_HOOKS,
  standaloneHooks: NOTICE_TITLES,
  closings: {
    engage: [
      'Alguma dúvida? Deixe nos comentários que <eu respondo|a gente responde>.',
      'Se algo não ficou claro, pergunte nos comentários.',
    ],
    soft_sell: [
      'Qualquer dúvida, é só mandar mensagem.',
      '<Agradeço|Agradecemos>, como sempre, pela confiança.',
    ],
    story: [
      'Qualquer dúvida, <estou|estamos> por aqui.',
      '<Agradeço|Agradecemos> pela compreensão e pela parceria de sempre.',
    ],
    teach: ['Qualquer dúvida, é só perguntar.', 'Vale anotar para evitar surpresas.'],
  },
  ctas: {
    save: NOTICE_SAVE_CTAS,
    share: NOTICE_SHARE_CTAS,
  },
  hashtags: ['aviso', 'comunicado', 'informacao', 'recado'],
};

export const apology: IntentPatterns = {
  leadHooks: NOTICE_HOOKS,
  standaloneHooks: NOTICE_TITLES,
  closings: {
    engage: [
      'Se tiver alguma dúvida, deixe nos comentários que <eu respondo|a gente responde>.',
      'Se algo não ficou claro, pode perguntar.',
    ],
    soft_sell: [
      'Se isso afeta você, mande uma mensagem, por favor.',
      '<Agradeço|Agradecemos> pela paciência.',
    ],
    story: [
      'Qualquer coisa, <estou|estamos> por aqui.',
      '<Agradeço|Agradecemos> pela paciência e pela compreensão.',
    ],
    teach: [
      'Se não souber se isso afeta você, é só perguntar.',
      '<Agradeço|Agradecemos> pela compreensão.',
    ],
  },
  ctas: {
    save: NOTICE_SAVE_CTAS,
    share: NOTICE_SHARE_CTAS,
  },
  hashtags: ['aviso', 'comunicado', 'transparencia', 'recado'],
};

export const setback: IntentPatterns = {
  leadHooks: [
    'Sinceramente: {lead}',
    'Um desabafo: {lead}',
    'Falando sério: {lead}',
    'Hoje, sem filtro: {lead}',
    'Nem tudo são flores: {lead}',
    '<Preciso|Precisamos> contar: {lead}',
    'Com toda a franqueza: {lead}',
    'Isso também acontece: {lead}',
    'O que quase ninguém mostra: {lead}',
    'Abrindo o jogo: {lead}',
    'Dividindo com vocês: {lead}',
    'Vida real: {lead}',
    'Sem rodeios: {lead}',
    'O outro lado: {lead}',
  ],
  standaloneHooks: [
    'Um momento de sinceridade',
    'O que quase ninguém mostra',
    'Hoje, sem filtro',
    'Isso também acontece',
  ],
  closings: {
    engage: [
      'Você já passou por algo parecido?',
      'Se você se identificou, <quero|queremos> ouvir a sua história.',
    ],
    soft_sell: [
      'O seu apoio significa muito, nos dias bons e nos difíceis.',
      'É bom ter você por perto também nessas horas.',
    ],
    story: [
      'Nem todo dia é fácil, e é bom ter vocês por perto.',
      'Agora é respirar fundo e seguir.',
    ],
    teach: [
      'Se já aconteceu com você, saiba que não foi só com você.',
      'Nenhum feed mostra a história inteira.',
    ],
  },
  ctas: {
    save: ['Se quiser, salve para reler depois.'],
    share: ['Compartilhe com alguém que vai entender.'],
  },
  hashtags: ['vidareal', 'semfiltro', 'desabafo', 'diasdificeis'],
};

/** Every post type gets the same restrained closing: nothing is sold, taught or asked. */
export const somber: IntentPatterns = {
  leadHooks: [
    'Algumas palavras: {lead}',
    'Uma nota pessoal: {lead}',
    '<Queria|Queríamos> que você soubesse: {lead}',
    '<Preciso|Precisamos> contar: {lead}',
    'Hoje, só algumas linhas: {lead}',
    'Para quem está por aqui: {lead}',
    'Hoje, uma mensagem diferente: {lead}',
    'De coração: {lead}',
    '<Quero|Queremos> dividir com você: {lead}',
    'Uma mensagem <minha|nossa>: {lead}',
    'É difícil escrever isto: {lead}',
    'Hoje <faço|fazemos> uma pausa: {lead}',
    'A quem <me|nos> acompanha: {lead}',
    'Se você tiver um momento: {lead}',
  ],
  standaloneHooks: [
    'Algumas palavras',
    'Uma nota pessoal',
    'Hoje, uma mensagem diferente',
    'A quem <me|nos> acompanha',
  ],
  closings: {
    engage: SOMBER_CLOSINGS,
    soft_sell: SOMBER_CLOSINGS,
    story: SOMBER_CLOSINGS,
    teach: SOMBER_CLOSINGS,
  },
  ctas: {
    save: ['Se quiser, guarde esta mensagem.'],
    share: ['Se puder, compartilhe com quem precisa saber.'],
  },
  hashtags: ['momentodificil', 'apoio', 'uniao', 'solidariedade'],
};
