import type { Angle } from '../../../../domain/writing/nicheContent';

export const generalAngles: Angle[] = [
  {
    postType: 'engage',
    hook: 'Como você veio parar aqui?',
    lines: [
      'Indicação, pesquisa ou puro acaso? <Tenho|Temos> curiosidade de saber.',
      'Se foi por causa de alguém, essa pessoa merece um alô.',
    ],
  },
  {
    postType: 'engage',
    hook: 'A pergunta que parece básica demais',
    lines: [
      'O que você sempre quis saber sobre o que <eu faço|a gente faz>?',
      'Com certeza mais alguém tem a mesma dúvida.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Bastidores ou resultado?',
    lines: [
      'Tem quem adore ver cada etapa e quem pule direto para o final. Qual é o seu time?',
      'A resposta <me|nos> ajuda a escolher o que mostrar.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Procuram-se boas notícias',
    lines: [
      'O que deu certo para você nos últimos dias, por menor que seja?',
      'Resolver aquela pendência de meses conta.',
    ],
  },
  {
    postType: 'engage',
    hook: 'O que você queria ser aos oito anos?',
    lines: [
      '<Quero|Queremos> saber o quanto isso se parece com o que você faz hoje.',
      'As reviravoltas costumam ser a melhor parte.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Hoje o dia veio com uma hora de brinde',
    lines: [
      'Não vale usar para trabalho nem para faxina. Como você gasta a sua?',
      'Cochilo é resposta válida.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Um conselho que serviu de verdade',
    lines: ['Qual você segue até hoje, e quem foi que deu?', 'Ditado de família também entra.'],
  },
  {
    postType: 'engage',
    hook: 'Com música ou em silêncio?',
    lines: [
      'Quando uma tarefa pede toda a sua atenção, o que toca ao fundo?',
      'Indicações são bem-vindas.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Hora da chamada',
    lines: [
      'De que cidade você está lendo este post?',
      'Aproveite e ensine uma expressão que só se fala aí.',
    ],
  },
  {
    postType: 'engage',
    hook: 'O que faz você confiar em um profissional?',
    lines: [
      'Uma indicação, os trabalhos que ele mostra ou o jeito de atender?',
      'Às vezes um detalhe mínimo decide tudo.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Meia hora de palestra sem preparar nada',
    lines: [
      'Sobre que assunto você falaria sem olhar nenhuma anotação?',
      'Quanto mais aleatório, melhor.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Papel, celular ou só a memória?',
    lines: [
      'Cada um organiza as pendências como pode. Qual é o seu sistema?',
      'Mandar mensagem para o próprio número também vale.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Como receber uma resposta útil de primeira',
    lines: [
      'Junto com o “oi, tudo bem?”, diga do que você precisa, para quê e para quando.',
      'Essas poucas linhas poupam dias de mensagens.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Uma boa avaliação conta um detalhe',
    lines: [
      '“Tudo perfeito” alegra, mas dizer o que você buscava e como foi ajuda outras pessoas a decidir.',
      'Duas frases já bastam.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Só dá para comparar preços que incluem o mesmo',
    lines: [
      'Antes de decidir, veja o que cada um cobre, em que prazo e o que é cobrado à parte.',
      'A diferença costuma morar no que não está escrito.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Um exemplo explica mais que dez adjetivos',
    lines: [
      '“Simples” quer dizer uma coisa para cada pessoa. Uma foto ou um link evita mal-entendidos.',
      'Mostrar o que você não quer também ajuda.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Data importante se planeja de trás para a frente',
    lines: [
      'Parta do dia marcado, desconte o tempo de cada etapa e deixe folga para imprevistos.',
      'O que depende de outras pessoas vem primeiro.',
    ],
  },
  {
    postType: 'teach',
    hook: 'A pergunta certa para quem entende do assunto',
    lines: [
      '“Qual é o erro mais comum de quem começa?” A resposta resume anos de prática em um minuto.',
      'E quase todo mundo gosta de responder.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Para aprender, melhor pouco e sempre',
    lines: [
      'Quinze minutos em vários dias costumam render mais que uma tarde inteira de vez em quando.',
      'Guarde a primeira tentativa: ela vai mostrar o quanto você andou.',
    ],
  },
  {
    postType: 'teach',
    hook: 'As avaliações do meio são as que mais informam',
    lines: [
      'As de três e quatro estrelas costumam explicar com calma o que foi bom e o que faltou.',
      'Repare nas mais recentes e no que se repete.',
    ],
  },
  {
    postType: 'teach',
    hook: 'O combinado não sai caro',
    lines: [
      'Depois de acertar algo por áudio ou pessoalmente, mande um resumo escrito com o quê e quando.',
      'Leva um minuto e os dois lados agradecem.',
    ],
  },
  {
    postType: 'story',
    hook: 'O que parece fácil levou tempo',
    lines: [
      'Por trás de um gesto rápido e seguro existem muitas tentativas lentas e desajeitadas.',
      'A prática tem essa mania de apagar os próprios rastros.',
    ],
  },
  {
    postType: 'story',
    hook: 'Ninguém nasce sabendo',
    lines: [
      'Quem hoje domina um assunto já teve um primeiro dia e uma pergunta que deu vergonha de fazer.',
      'Lembrar disso ajuda a explicar com mais calma.',
    ],
  },
  {
    postType: 'story',
    hook: 'O detalhe que quase ninguém vai notar',
    lines: [
      'Daria para deixar como está. Só que quem fez sabe que ele está ali.',
      'O nome dessa última conferida é capricho.',
    ],
  },
  {
    postType: 'story',
    hook: 'A maioria dos dias não rende foto',
    lines: [
      'Preparar, arrumar, responder, corrigir e começar de novo.',
      'Tudo o que depois vale a pena mostrar nasce daí.',
    ],
  },
  {
    postType: 'story',
    hook: 'Um elogio pode salvar a semana',
    lines: [
      'Leva dez segundos para escrever, e quem recebe relê várias vezes.',
      'A quem tira esse tempo para reconhecer o trabalho dos outros: faz muita diferença.',
    ],
  },
  {
    postType: 'story',
    hook: 'Ideia boa não respeita horário',
    lines: [
      'Some a tarde inteira e aparece no banho ou na hora de dormir.',
      'Às vezes, dar uma volta é o jeito mais rápido de avançar.',
    ],
  },
  {
    postType: 'story',
    hook: 'Tem coisa que só o erro ensina',
    lines: [
      'Dá para ler cem vezes, mas a ficha cai no dia em que é preciso refazer tudo.',
      'Com o tempo, essa coleção ganha o nome de experiência.',
    ],
  },
  {
    postType: 'story',
    hook: '“Conheço alguém que pode te ajudar”',
    lines: [
      'Muito projeto segue em frente graças a essa frase, dita numa conversa qualquer.',
      'Quem indica empresta o próprio nome, e isso merece cuidado.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Pode perguntar sem compromisso',
    lines: [
      'Se algo por aqui despertou o seu interesse, fale <comigo|com a gente>.',
      'Um “oi, tenho uma dúvida” já começa a conversa.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Ideia pela metade também é bem-vinda',
    lines: [
      'Não precisa ter tudo definido para mandar mensagem. Conte o que você já tem em mente.',
      'Conversando, o resto aparece.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Será que é isso que você procura?',
    lines: [
      'Explique do que precisa e <eu digo|a gente diz> com sinceridade se dá para ajudar.',
      'Uma mensagem tira a dúvida.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Para quem acompanha em silêncio',
    lines: [
      'Que bom ter você aqui. Quando quiser saber mais, <estou|estamos> a uma mensagem de distância.',
      'Sem pressa nenhuma.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Nem tudo cabe em um post',
    lines: [
      'Se faltou algum detalhe sobre o <meu|nosso> trabalho, pergunte à vontade.',
      'É um assunto de que <eu gosto|a gente gosta> muito de falar.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Algum plano para os próximos meses?',
    lines: [
      'Se você acha que <posso|podemos> fazer parte dele, este é um bom momento para conversar.',
      'Com antecedência, sempre há mais opções.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Aquela mensagem que sempre fica para amanhã',
    lines: [
      'Se você estava para falar <comigo|com a gente>, aqui vai um lembrete gentil.',
      'Duas linhas já são um começo.',
    ],
  },
];
