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
    pattern: /(?:restam|últim[oa]s) (\d+ (?:vagas|horários|unidades|mesas|ingressos|peças))/i,
    intents: ['offer', 'booking', 'product', 'event', 'launch'],
    hooks: ['Só mais {fact}', 'Ainda dá tempo: {fact}'],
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
    pattern: /\b(amanhã|hoje à noite|n?es[st][ea] (?:fim de semana|quinta|sexta|sábado|domingo))/i,
    intents: ['event'],
    hooks: ['Vai fazer o que {fact}?', '{fact} tem programa'],
  },
];
