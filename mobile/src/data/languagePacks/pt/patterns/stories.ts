import type { IntentPatterns } from '../../../../domain/writing/patterns';

export const showcase: IntentPatterns = {
  leadHooks: [
    'Olha isso: {lead}',
    'Com muito orgulho: {lead}',
    'Aqui está: {lead}',
    'O resultado: {lead}',
    'Trabalho recente: {lead}',
    '<Eu precisava|A gente precisava> mostrar: {lead}',
    '~Pausa para admirar: {lead}',
    'Para ver de perto: {lead}',
    'Feito com capricho: {lead}',
    'Em destaque: {lead}',
    '{lead}. Dá gosto de ver.',
    '{lead}. Que satisfação.',
    'Isso merecia um post: {lead}',
    '~{lead}. Sorrindo até agora.',
  ],
  standaloneHooks: [
    '{topic}: o resultado',
    'Em destaque: {topic}',
    'Com muito orgulho',
    'Olha esse resultado',
    'Isso merecia um post',
    'Dá gosto de mostrar',
  ],
  closings: {
    engage: [
      'O que você achou do resultado?',
      'De qual detalhe você mais gostou? Conta aqui embaixo.',
    ],
    soft_sell: [
      'Tem algo parecido em mente? Mande uma mensagem.',
      'Se isso te deu ideias, <vou|vamos> adorar ouvir.',
    ],
    story: [
      'Ver tudo ganhar forma nunca perde a graça.',
      'Resultados assim <me|nos> lembram por que <faço|fazemos> isso.',
    ],
    teach: [
      'Quer saber o que tem por trás? Pergunte que <eu conto|a gente conta>.',
      'Bateu curiosidade sobre o processo? É só perguntar.',
    ],
  },
  ctas: {
    save: ['Salve para se inspirar.', 'Salve para quando precisar de ideias.'],
    share: ['Compartilhe com alguém que vai amar.'],
  },
  hashtags: [],
};

export const milestone: IntentPatterns = {
  leadHooks: [
    'É oficial: {lead}',
    'Dia de comemorar: {lead}',
    'Que orgulho: {lead}',
    'Mais uma conquista: {lead}',
    '~Alguém <me belisca|belisca a gente>: {lead}',
    'Que alegria: {lead}',
    'Para ficar na memória: {lead}',
    'Isso significa muito: {lead}',
    'Motivo para brindar: {lead}',
    '{lead}. Que emoção.',
    '{lead}. A ficha ainda não caiu.',
    '~{lead}. É sério!',
    '{lead}. Isso pede comemoração.',
    'Dá para acreditar? {lead}',
  ],
  standaloneHooks: [
    'Hoje é dia de comemorar',
    'Isso significa muito',
    'Um momento de orgulho',
    'Para ficar na memória',
  ],
  closings: {
    engage: ['Quem comemora <comigo|com a gente>?', 'E você, que conquista anda comemorando?'],
    soft_sell: [
      'Chegou agora? É uma ótima hora para conhecer o que <eu faço|a gente faz>.',
      'Ainda vem muita coisa por aí, e vai ser ótimo ter você junto.',
    ],
    story: [
      'Hoje é dia de olhar para trás e comemorar cada passo.',
      'Momentos assim fazem todo o esforço valer a pena.',
      'É muito bom poder dividir isso com vocês.',
    ],
    teach: [
      'Se você também tem um projeto, continue: os passos pequenos se somam.',
      'Os grandes momentos são feitos de muitos dias comuns.',
    ],
  },
  ctas: {
    save: ['Salve para lembrar desse momento.'],
    share: [
      'Compartilhe e comemore <comigo|com a gente>.',
      'Compartilhe com alguém que vai ficar feliz em saber.',
    ],
  },
  hashtags: ['conquista'],
};

/** No pattern says "obrigado" or "obrigada", which would reveal the writer's gender. */
export const thanks: IntentPatterns = {
  leadHooks: [
    'De coração: {lead}',
    'Precisa ser dito: {lead}',
    'Um momento para agradecer: {lead}',
    'Só <quero|queremos> dizer: {lead}',
    'Antes de tudo: {lead}',
    'Nunca é demais dizer: {lead}',
    'Com muita gratidão: {lead}',
    'Com todo o carinho: {lead}',
    'Isso merecia um post: {lead}',
    '{lead}. De verdade.',
    '{lead}. Significa muito.',
    '{lead}. Coração quentinho por aqui.',
    'Em poucas palavras: {lead}',
    'Passando para dizer: {lead}',
  ],
  standaloneHooks: [
    'Hoje é dia de agradecer',
    'Com muita gratidão',
    'Um momento para agradecer',
    'Isso merecia um post',
  ],
  closings: {
    engage: [
      'Os comentários estão abertos para espalhar carinho.',
      'A quem você agradeceria hoje?',
    ],
    soft_sell: [
      'É esse apoio que <me|nos> permite continuar fazendo o que <amo|amamos>.',
      'Ainda vem muita coisa por aí, e vai ser ótimo ter você junto.',
    ],
    story: [
      'São as pessoas que fazem tudo isso valer a pena.',
      'É mais gratidão do que cabe em um post.',
    ],
    teach: ['Um pouco de apoio vai muito longe.', 'Às vezes, estar presente muda tudo.'],
  },
  ctas: {
    save: ['Salve para o dia em que precisar de ânimo.'],
    share: ['Compartilhe para esse carinho chegar mais longe.'],
  },
  hashtags: ['gratidao'],
};

export const introduction: IntentPatterns = {
  leadHooks: [
    'Hora das apresentações: {lead}',
    'Primeiro, as apresentações: {lead}',
    'Apresentação oficial: {lead}',
    'Em destaque: {lead}',
    'Que alegria: {lead}',
    'Com muito prazer: {lead}',
    'Com muito carinho: {lead}',
    'Para quem ainda não viu: {lead}',
    'A estrela do dia: {lead}',
    'Sem mais delongas: {lead}',
    '~Que rufem os tambores: {lead}',
    '~Chega mais: {lead}',
    'Post especial: {lead}',
    '{lead}. Que sorte a <minha|nossa>.',
  ],
  standaloneHooks: [
    'Hora das apresentações',
    'Apresentação oficial',
    'A estrela do dia',
    'Vocês já se conhecem?',
  ],
  closings: {
    engage: ['Deixe um oi nos comentários.', 'Vamos encher os comentários de carinho.'],
    soft_sell: ['Tomara que vocês se conheçam em breve.', 'Vocês vão se dar muito bem.'],
    story: [
      'Não <via|víamos> a hora de fazer essa apresentação.',
      'Esse é o tipo de post que dá gosto de escrever.',
    ],
    teach: ['Quer saber mais alguma coisa? Pode perguntar.', 'Perguntas são bem-vindas.'],
  },
  ctas: {
    save: ['Salve para lembrar o nome.'],
    share: ['Compartilhe para a apresentação chegar a mais gente.'],
  },
  hashtags: [],
};

export const wishes: IntentPatterns = {
  leadHooks: [
    '<De mim|Da gente> para você: {lead}',
    'Passando para dizer: {lead}',
    'Antes de tudo: {lead}',
    'Antes de rolar o feed: {lead}',
    'Onde quer que você esteja: {lead}',
    'Caso ninguém tenha dito ainda: {lead}',
    'Um recado para você: {lead}',
    'Para todo mundo por aqui: {lead}',
    'Com carinho: {lead}',
    'De coração: {lead}',
    'Em poucas palavras: {lead}',
    'Hoje é só isso: {lead}',
    '{lead}. Aproveite muito.',
    '{lead}. Um abraço.',
  ],
  standaloneHooks: [
    '<De mim|Da gente> para você',
    'Um recado para você',
    'Com os melhores votos',
    'Passando para dar um oi',
  ],
  closings: {
    engage: ['Quais são os planos? Conta aqui embaixo.', 'O que não pode faltar por aí?'],
    soft_sell: [
      '<Agradeço|Agradecemos> pela confiança. Até breve.',
      'Faça um agrado para você. É merecido.',
    ],
    story: ['Seja qual for o plano, que seja muito bom.', 'Que alegria ter você aqui.'],
    teach: ['Um lembrete para desacelerar e aproveitar.', 'Se der, tire uns minutos para você.'],
  },
  ctas: {
    save: ['Salve para quando precisar de um sorriso.'],
    share: ['Compartilhe com a pessoa em quem você pensou.'],
  },
  hashtags: [],
};

export const behindTheScenes: IntentPatterns = {
  leadHooks: [
    'Bastidores: {lead}',
    'O que quase ninguém vê: {lead}',
    'Um pouco do processo: {lead}',
    'Enquanto isso, por aqui: {lead}',
    'O trabalho como ele é: {lead}',
    'Do lado de cá: {lead}',
    'Por trás das câmeras: {lead}',
    'Mão na massa: {lead}',
    'Vida real, sem retoque: {lead}',
    'Um pedacinho do <meu|nosso> dia: {lead}',
    '{lead}. Faz parte do processo.',
    '{lead}. Coisas do ofício.',
    '~{lead}. Esse é o <meu|nosso> mundo.',
    'O que <ando|andamos> fazendo? {lead}',
  ],
  standaloneHooks: [
    'Bastidores: {topic}',
    'Um pouco dos bastidores',
    'O que quase ninguém vê',
    'Uma espiada no processo',
    'O trabalho como ele é',
  ],
  closings: {
    engage: [
      'Que parte do processo você quer ver na próxima?',
      'Quer ver mais bastidores? Conta aqui embaixo.',
    ],
    soft_sell: [
      'Esse é o cuidado por trás do que <eu faço|a gente faz>. Mande uma mensagem para saber mais.',
      'Se você gosta de ver o processo, fique por aqui para ver o resultado.',
    ],
    story: [
      'Nem sempre tem glamour, mas <eu não troco|a gente não troca> por nada.',
      'Quase todo o trabalho acontece em momentos assim, bem antes de o resultado aparecer.',
    ],
    teach: [
      'Bateu curiosidade sobre alguma etapa? Pergunte que <eu explico|a gente explica>.',
      'Sempre tem mais trabalho do que o resultado deixa ver.',
    ],
  },
  ctas: {
    save: ['Salve se você gosta de ver como as coisas são feitas.'],
    share: ['Compartilhe com quem adora ver como as coisas são feitas.'],
  },
  hashtags: ['bastidores'],
};

export const anecdote: IntentPatterns = {
  leadHooks: [
    'História real: {lead}',
    '<Queria|Queríamos> contar: {lead}',
    'Uma pequena história: {lead}',
    'Aconteceu por aqui: {lead}',
    'Vida real: {lead}',
    'Do lado de cá: {lead}',
    'Foi assim: {lead}',
    'Ainda pensando nisso: {lead}',
    'Uma história rápida: {lead}',
    '<Preciso|Precisamos> contar: {lead}',
    'Deixa <eu|a gente> te contar: {lead}',
    'Contando para vocês: {lead}',
    'Passando para contar: {lead}',
    'Aconteceu assim: {lead}',
  ],
  standaloneHooks: [
    '{topic}: uma história real',
    'Uma pequena história',
    'Aconteceu por aqui',
    'Ainda pensando nisso',
    'Essa <eu preciso|a gente precisa> contar',
  ],
  closings: {
    engage: [
      'Tem uma história parecida? Conta nos comentários.',
      'Mais alguém já viveu algo assim?',
    ],
    soft_sell: [
      'Se quiser conversar, é só mandar uma mensagem.',
      'Qualquer coisa, <estou|estamos> por aqui.',
    ],
    story: ['É bom ter vocês por aqui.', '<Precisava|A gente precisava> dividir isso com vocês.'],
    teach: ['Já aconteceu por aí?', 'Quer saber mais? Pergunte que <eu conto|a gente conta>.'],
  },
  ctas: {
    save: ['Se quiser, salve para reler depois.'],
    share: ['Compartilhe com alguém que vai entender.', 'Lembrou de alguém? Compartilhe.'],
  },
  hashtags: [],
};

/** The statement may be news, an opinion, a mood or a photo caption, and it may be unhappy. */
export const update: IntentPatterns = {
  leadHooks: [
    'Por aqui: {lead}',
    'Passando para contar: {lead}',
    'Contando para vocês: {lead}',
    'É o seguinte: {lead}',
    '<Queria|Queríamos> contar: {lead}',
    'Do lado de cá: {lead}',
    'Para quem <me|nos> acompanha: {lead}',
    'Deixa <eu|a gente> te contar: {lead}',
    'Passando para dizer: {lead}',
    'Um recado: {lead}',
    'Para vocês saberem: {lead}',
    '<Vim|Viemos> contar: {lead}',
    'Em poucas palavras: {lead}',
    'Direto ao ponto: {lead}',
  ],
  standaloneHooks: [
    'Por aqui: {topic}',
    'O papo de hoje: {topic}',
    'Um recado rápido',
    'Passando para contar uma coisa',
    'As últimas por aqui',
    'Tem um minuto?',
  ],
  closings: {
    engage: [
      'Conta para <mim|a gente> nos comentários.',
      'E por aí? Conta aqui embaixo.',
      'Vamos conversar nos comentários?',
    ],
    soft_sell: ['Qualquer dúvida, é só mandar uma mensagem.', 'Se quiser saber mais, é só chamar.'],
    story: ['<Queria|Queríamos> dividir isso com vocês.', 'É bom ter vocês por aqui.'],
    teach: [
      'Alguma dúvida? Pergunte que <eu respondo|a gente responde>.',
      'Se quiser mais detalhes, é só perguntar.',
    ],
  },
  ctas: {
    save: ['Se quiser, salve este post.', 'Salve para lembrar depois.'],
    share: ['Se quiser, compartilhe com alguém.', 'Lembrou de alguém? Compartilhe.'],
  },
  hashtags: [],
};
