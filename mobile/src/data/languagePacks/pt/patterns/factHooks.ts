import type { FactHook } from '../../../../domain/writing/patterns';

export const factHooks: FactHook[] = [
  {
    pattern:
      /((?:mais de |quase |até )?\d+ (?:horas|dias|semanas|meses) de (?:fermentação|descanso|forno|maturação|trabalho))/i,
    intents: ['behindTheScenes', 'product', 'launch', 'showcase'],
    hooks: ['Aqui tem {fact}', '{fact}, sem atalho'],
  },
  {
    pattern: /(?:depois de|após) (\d+ (?:tentativas|testes))\b/i,
    intents: ['behindTheScenes', 'anecdote', 'update', 'launch', 'showcase', 'milestone'],
    hooks: ['{fact} depois…', 'Tem coisa que pede {fact}'],
  },
  {
    pattern:
      /(?:restam|últim[oa]s) ((?:[2-9]|\d\d) (?:vagas|horários|unidades|mesas|ingressos|peças))/i,
    intents: ['offer', 'booking', 'product', 'event', 'launch'],
    hooks: ['Só restam {fact}', 'Ainda dá tempo: {fact}'],
  },
  {
    // A discount on a second item would mislead without its condition.
    pattern: /((?:até )?\b\d+ ?% (?:de desconto|off))(?! n[oa] (?:segund|2))/i,
    intents: ['offer'],
    hooks: ['Que tal {fact}?', '~{fact}? É isso mesmo.'],
  },
  {
    pattern: /\b(metade do preço|frete grátis|entrega grátis|leve \d,? pague \d)\b/i,
    intents: ['offer'],
    hooks: ['Alguém disse {fact}?'],
  },
  {
    pattern:
      /(?:^| )((?:mais de |quase )?\d[\d.,]*(?:k| mil)? (?:de )?(?:seguidores|inscritos|pedidos|clientes|alunos))\b/i,
    intents: ['milestone', 'thanks'],
    hooks: ['{fact}. Quanta gratidão.', '{fact}, e cada um importa'],
  },
  {
    pattern: /(?:completa(?:mos|ndo)?|fazemos|hoje faz) ((?:[2-9]|\d\d) anos)/i,
    intents: ['milestone', 'thanks'],
    hooks: ['{fact}, e parece que foi ontem', '{fact} de muita história'],
  },
  {
    pattern:
      /(?<!(?:até|de|abrem|fecham|encerram) )\b(amanhã|hoje à noite|n?es[st][ea] (?:fim de semana|quinta|sexta|sábado|domingo))/i,
    intents: ['event'],
    hooks: ['Vai fazer o que {fact}?', '{fact} tem programa'],
  },
  {
    pattern: /^(toda (?:segunda|terça|quarta|quinta|sexta)|todo (?:sábado|domingo)) (?=tem |é )/i,
    intents: ['event', 'offer', 'product'],
    hooks: ['Pode anotar: é {fact}'],
  },
  {
    pattern:
      /\b(?:levei|levamos|levou|depois de) ((?:[2-9]|\d\d) (?:horas|dias|semanas|meses))(?=$| (?:pra|para) (?:fazer|terminar|pintar|ficar)| (?:pint|bord|trabalh|costur|desenh)ando)/i,
    intents: ['behindTheScenes', 'showcase'],
    hooks: ['{fact} de dedicação', 'Tem coisa que pede {fact}'],
  },
  {
    pattern: /\b(primeira (?:aula|sessão)|aula experimental) (?:é )?(?:grátis|gratuita)$/i,
    intents: ['offer', 'event', 'launch', 'booking'],
    hooks: ['{fact} por <minha|nossa> conta'],
  },
  {
    pattern: /^(?:abri|abrimos|tenho|temos) ([2-9] (?:horários|vagas))/i,
    intents: ['booking'],
    hooks: ['São {fact}. Quem vai querer?'],
  },
  {
    pattern: /^([oa] [a-zà-ÿ]+(?: de [a-zà-ÿ]+)?) voltou(?:$| (?:pro|ao) (?:cardápio|estoque))/i,
    intents: ['launch'],
    hooks: ['{fact} fez falta, né?'],
  },
  {
    pattern: /\b(vend(?:i|emos) tudo em \d+ (?:minutos|horas?|dias?))/i,
    intents: ['milestone', 'thanks'],
    hooks: ['{fact}. Que alegria.'],
  },
  {
    pattern:
      /\b(?:contratando|vaga (?:de|para|pra)) (atendente|barista|manicure|recepcionista|garçom|motoboy|(?:pad|confeit|cozinh|barb|cabeleir)eir[oa])\b/i,
    intents: ['hiring'],
    hooks: ['Procura-se {fact}'],
  },
];
