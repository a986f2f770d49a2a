import type { FactHook } from '../../../../domain/writing/patterns';

export const factHooks: FactHook[] = [
  {
    pattern:
      /((?:más de |casi |hasta )?\d+ (?:horas|días|semanas|meses) de (?:fermentación|reposo|cocción|maduración|trabajo))/i,
    intents: ['behindTheScenes', 'product', 'launch', 'showcase'],
    hooks: ['Aquí hay {fact}', '{fact}, sin atajos'],
  },
  {
    pattern: /(?:después de|tras) (\d+ (?:intentos|pruebas))\b/i,
    intents: ['behindTheScenes', 'anecdote', 'update', 'launch', 'showcase', 'milestone'],
    hooks: ['{fact} después…', 'Hay cosas que piden {fact}'],
  },
  {
    // A discount on a second item would mislead without its condition.
    pattern: /((?:hasta (?:un |el )?)?\b\d+ ?% de descuento)(?! en (?:la|el) (?:segund|2))/i,
    intents: ['offer'],
    hooks: ['¿Qué tal suena esto? {fact}', '~¿{fact}? Sí, en serio.'],
  },
  {
    pattern: /\b(mitad de precio|2x1|3x2|envíos? gratis)\b/i,
    intents: ['offer'],
    hooks: ['¿Alguien dijo {fact}?'],
  },
  {
    pattern:
      /(?:^| )((?:más de |casi )?\d[\d.,]*(?:k| mil)? (?:seguidores|suscriptores|pedidos|clientes|alumnos))\b/i,
    intents: ['milestone', 'thanks'],
    hooks: ['{fact}. Gracias.', '{fact}, y cada uno cuenta'],
  },
  {
    pattern: /(?:cumpl(?:imos|o|e)|hoy hace) ((?:[2-9]|\d\d) años)/i,
    intents: ['milestone', 'thanks'],
    hooks: ['{fact}, y parece que fue ayer', '{fact} y sumando'],
  },
  {
    pattern:
      /\b(esta noche|este (?:fin de semana|lunes|martes|miércoles|jueves|viernes|sábado|domingo))\b/i,
    intents: ['event'],
    hooks: ['¿[Tienes|Tiene] planes para {fact}?', 'Ya hay plan para {fact}'],
  },
  {
    pattern: /(?:después de|tras) ((?:[2-9]|\d\d) (?:horas|sesiones))\b(?! y media)/i,
    intents: ['showcase', 'behindTheScenes', 'anecdote'],
    hooks: ['{fact} después…'],
  },
  {
    pattern:
      /^(?:ya )?(?:vuelven|volvieron|han vuelto|regresan) (l[oa]s [a-zà-ÿ]+(?: de [a-zà-ÿ]+)?)(?:$|[,.!])/i,
    intents: ['launch'],
    hooks: ['¿Quién extrañaba {fact}?'],
  },
  {
    pattern: /\b(entrada (?:libre|gratis|gratuita))(?:$|[,.!])/i,
    intents: ['event'],
    hooks: ['Hay plan, y con {fact}'],
  },
  {
    pattern: /^(hace (?:[2-9]|\d\d) años) (?!que )/i,
    intents: ['anecdote', 'milestone'],
    hooks: ['Esta historia empieza {fact}'],
  },
  {
    pattern: /\bdesde (las [3-6] de la (?:mañana|madrugada))/i,
    intents: ['behindTheScenes'],
    hooks: ['En marcha desde {fact}'],
  },
];
