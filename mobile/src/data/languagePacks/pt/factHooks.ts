import type { FactHook } from '../../../domain/writing/patterns';

export const factHooks: FactHook[] = [
  {
    pattern:
      /((?:mais de |quase |até )?\d+ (?:horas|dias|semanas|meses) de (?:fermentação|descanso|forno|maturação|trabalho))/i,
    categories: ['behindTheScenes', 'product', 'launch', 'restock', 'showcase'],
    hooks: ['Aqui tem {fact}', '{fact}, sem atalho'],
  },
  {
    pattern: /(?:depois de|após) (\d+ (?:tentativas|testes))\b/i,
    categories: ['behindTheScenes', 'launch', 'restock', 'showcase', 'milestone'],
    hooks: ['{fact} depois…', 'Tem coisa que pede {fact}'],
  },
  {
    pattern:
      /(?:restam|últim[oa]s) ((?:[2-9]|\d\d) (?:vagas|horários|unidades|mesas|ingressos|peças))/i,
    categories: ['goods', 'booking', 'invitation'],
    hooks: ['Só restam {fact}', 'Ainda dá tempo: {fact}'],
  },
  {
    // A discount on a second item would mislead without its condition.
    pattern: /((?:até )?\b\d+ ?% (?:de desconto|off))(?! n[oa] (?:segund|2))/i,
    categories: ['offer'],
    hooks: ['Que tal {fact}?', '~{fact}? É isso mesmo.'],
  },
  {
    pattern: /\b(metade do preço|frete grátis|entrega grátis|leve \d,? pague \d)\b/i,
    categories: ['offer'],
    hooks: ['Alguém disse {fact}?'],
  },
  {
    pattern:
      /(?:^| )((?:mais de |quase )?\d[\d.,]*(?:k| mil)? (?:de )?(?:seguidores|inscritos|pedidos|clientes|alunos))\b/i,
    categories: ['milestone', 'thanks'],
    hooks: ['{fact}. Quanta gratidão.', '{fact}, e cada um importa'],
  },
  {
    pattern: /(?:completa(?:mos|ndo)?|fazemos|hoje faz) ((?:[2-9]|\d\d) anos)/i,
    categories: ['milestone', 'thanks'],
    hooks: ['{fact}, e parece que foi ontem', '{fact} de muita história'],
  },
  {
    pattern:
      /(?<!(?:até|de|abrem|fecham|encerram) )\b(amanhã|hoje à noite|n?es[st][ea] (?:fim de semana|quinta|sexta|sábado|domingo))/i,
    categories: ['invitation'],
    hooks: ['Vai fazer o que {fact}?', '{fact} tem programa'],
  },
  {
    pattern:
      /\b(?:levei|levamos|levou|depois de) ((?:[2-9]|\d\d) (?:horas|dias|semanas|meses))(?=$| (?:pra|para) (?:fazer|terminar|pintar|ficar)| (?:pint|bord|trabalh|costur|desenh)ando)/i,
    categories: ['work'],
    hooks: ['{fact} de dedicação', 'Tem coisa que pede {fact}'],
  },
  {
    pattern: /\b(primeira (?:aula|sessão)|aula experimental) (?:é )?(?:grátis|gratuita)$/i,
    categories: ['offer', 'invitation', 'launch', 'booking'],
    hooks: ['{fact} por <minha|nossa> conta'],
  },
  {
    pattern: /\b(vend(?:i|emos) tudo em \d+ (?:minutos|horas?|dias?))/i,
    categories: ['milestone', 'thanks'],
    hooks: ['{fact}. Que alegria.'],
  },
];
