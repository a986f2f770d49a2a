import type { IntentPatterns } from '../../../../domain/writing/patterns';

export const tip: IntentPatterns = {
  leadHooks: [
    'Vale saber: {lead}',
    'Anota aí: {lead}',
    'Nem todo mundo sabe: {lead}',
    'Para não esquecer: {lead}',
    'Caso ninguém tenha te contado: {lead}',
    'Fica a dica: {lead}',
    'Dica rápida: {lead}',
    'Bom saber: {lead}',
    'Guarde essa: {lead}',

    'Vale relembrar: {lead}',
    'Nunca é demais lembrar: {lead}',
    'Informação útil: {lead}',
    '~Pega essa: {lead}',
    '{lead}. Você sabia?',
    'Direto ao ponto: {lead}',
  ],
  standaloneHooks: [
    '{topic}: vale saber',
    '{topic}: fica a dica',
    'Um detalhe que faz diferença',
    'Você já sabia dessa?',
    'Nem todo mundo sabe disso',
    'Dica rápida para guardar',
  ],
  closings: {
    engage: [
      'O que você acrescentaria? Conta nos comentários.',
      'Você já sabia ou é novidade?',
      'O que funciona para você? Conta aqui embaixo.',
    ],
    soft_sell: [
      'Quer uma orientação para o seu caso? É só mandar mensagem.',
      'Se precisar de ajuda com isso, pode contar <comigo|com a gente>.',
    ],
    story: [
      'É o tipo de coisa que vale passar adiante.',
      'Se ajudar uma pessoa que seja, já valeu o post.',
    ],
    teach: [
      '<Espero|Esperamos> que ajude.',
      'Ficou alguma dúvida? Pode perguntar.',
      'Já sabia dessa? Conta nos comentários.',
    ],
  },
  ctas: {
    save: [
      'Salve para quando precisar.',
      'Salve este post para achar fácil depois.',
      'Salve para rever com calma.',
    ],
    share: ['Compartilhe com quem precisa saber disso.', 'Envie para alguém que precisa ler isso.'],
  },
  hashtags: [],
};

/** These lead hooks also frame an opening question of any other intent. */
export const question: IntentPatterns = {
  leadHooks: [
    'Pergunta rápida: {lead}',
    '~Fala a verdade: {lead}',
    'Conta para <mim|a gente>: {lead}',
    'Por curiosidade: {lead}',
    'Sem pensar muito: {lead}',
    '<Preciso|Precisamos> perguntar: {lead}',
    'Pergunta do dia: {lead}',
    'Vamos tirar a dúvida: {lead}',
    '~Pergunta séria: {lead}',
    '~Diz aí: {lead}',

    'Sua vez: {lead}',
    '<Quero|Queremos> saber: {lead}',
    'Bateu uma dúvida: {lead}',
    'Está aberto o debate: {lead}',
  ],
  standaloneHooks: [
    '{topic}: uma pergunta para você',
    'Uma pergunta rápida',
    '<Quero|Queremos> a sua opinião',
    'Tem um segundo?',
    'Hoje a pergunta é para você',
  ],
  closings: {
    engage: [
      'Deixe sua resposta nos comentários.',
      'Conta aqui embaixo.',
      'Conta para <mim|a gente> nos comentários.',
    ],
    soft_sell: [
      'Sua resposta <me|nos> ajuda a decidir os próximos passos.',
      'Conta aqui embaixo: assim <eu trago|a gente traz> mais do que você gosta.',
    ],
    story: ['<Quero|Queremos> muito saber como é por aí.', 'Vamos conversar nos comentários.'],
    teach: [
      'Conta também o motivo, que assim todo mundo aprende.',
      'A sua resposta pode ajudar outra pessoa.',
    ],
  },
  ctas: {
    save: [
      'Salve o post e volte para ver as respostas.',
      'Salve para ver o que o pessoal vai dizer.',
    ],
    share: ['Compartilhe para mais gente responder.', 'Envie para alguém e comparem as respostas.'],
  },
  hashtags: [],
};

/** `{topic}` is any noun phrase, of either gender and number, with or without an article. */
export const topic: IntentPatterns = {
  leadHooks: [],
  standaloneHooks: [
    '{topic}: isso rende conversa',
    'Em destaque: {topic}',
    'Na <minha|nossa> cabeça hoje: {topic}',
    '{topic}: como é por aí?',
    '{topic}: vamos falar disso?',
    '{topic}, do <meu|nosso> jeito',
    'Uma pausa para isso: {topic}',
    'O papo de hoje: {topic}',

    '~Por aqui hoje: {topic}',
    'Passando para mostrar: {topic}',
    'Assunto do dia: {topic}',
    'Hoje, um assunto só: {topic}',
    'Em pauta: {topic}',
    'Um pouco do <meu|nosso> mundo: {topic}',
    '{topic}',
  ],
  closings: {
    engage: ['O que você acha? Conta nos comentários.', 'E por aí? Conta aqui embaixo.'],
    soft_sell: [
      'Quer saber como funciona? É só mandar uma mensagem.',
      'Chamou sua atenção? Mande uma mensagem que <eu conto|a gente conta> mais.',
    ],
    story: [
      'Faz parte do <meu|nosso> dia a dia e merecia aparecer por aqui.',
      '<Queria|Queríamos> deixar registrado por aqui.',
    ],
    teach: [
      'O que você sempre quis saber sobre esse assunto? Pergunte que <eu respondo|a gente responde>.',
      'O assunto é novo para você? Aqui nenhuma pergunta é básica demais.',
    ],
  },
  ctas: {
    save: ['Salve para ver depois.', 'Salve este post para rever quando quiser.'],
    share: ['Compartilhe com alguém que vai gostar.'],
  },
  hashtags: [],
};

/** The engine cannot supply the missing content, so the post asks the audience and promises none. */
export const openTopic: IntentPatterns = {
  leadHooks: [
    'Vamos trocar ideias: {lead}',
    'Tema aberto: {lead}',
    'Em debate: {lead}',
    'A conversa de hoje: {lead}',
    'Perguntas liberadas: {lead}',
    'Tira-dúvidas: {lead}',
    'Vamos conversar: {lead}',
    'A palavra é sua: {lead}',
    'Em pauta: {lead}',
    'Entre na conversa: {lead}',
    '{lead}. Vamos falar disso?',
    '{lead}. O que você quer saber?',
    '{lead}. Dúvidas?',
    'Assunto para os comentários: {lead}',
  ],
  standaloneHooks: [
    '{topic}: tire suas dúvidas',
    'Vamos trocar ideias',
    'A conversa de hoje',
    'Traga as suas dúvidas',
    'A palavra é sua',
  ],
  closings: {
    engage: [
      'Qual é a sua experiência com isso? Conta aqui embaixo que <eu conto a minha|a gente conta a nossa>.',
      'Você começa: o que diria, e que dúvida ainda ficou?',
    ],
    soft_sell: [
      'Cada caso é um caso. Mande o seu por mensagem e a gente conversa com calma.',
      'Conte o que você quer saber e receba uma resposta pensada para o seu caso.',
    ],
    story: [
      'É assunto para horas de conversa. Por onde começamos?',
      '<Ando|Andamos> pensando nisso e <quero|queremos> ouvir você primeiro.',
    ],
    teach: [
      'O que você mais quer saber? Deixe sua pergunta que <eu respondo|a gente responde>.',
      'Diga qual parte interessa mais e <eu explico|a gente explica> nos comentários.',
    ],
  },
  ctas: {
    save: ['Salve o post e volte para ver as respostas.'],
    share: ['Compartilhe com quem se interessa pelo assunto.'],
  },
  hashtags: [],
};
