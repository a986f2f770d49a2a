import type { FactHook } from '../../../domain/writing/patterns';

export const factHooks: FactHook[] = [
  {
    pattern:
      /((?:más de |casi |hasta )?\d+ (?:horas|días|semanas|meses) de (?:fermentación|reposo|cocción|maduración|trabajo))/i,
    categories: ['work', 'product', 'launch', 'restock'],
    hooks: ['Aquí hay {fact}', '{fact}, sin atajos'],
  },
  {
    pattern: /(?:después de|tras) (\d+ (?:intentos|pruebas))\b/i,
    categories: ['work', 'launch', 'milestone'],
    hooks: ['{fact} después…', 'Hay cosas que piden {fact}'],
  },
  {
    // A discount on a second item would mislead without its condition.
    pattern: /((?:hasta (?:un |el )?)?\b\d+ ?% de descuento)(?! en (?:la|el) (?:segund|2))/i,
    categories: ['offer'],
    hooks: ['¿Alguien dijo {fact}?', '~¿{fact}? Sí, en serio.'],
  },
  {
    pattern: /\b(mitad de precio|2x1|3x2|envíos? gratis)\b/i,
    categories: ['offer'],
    hooks: ['¿Alguien dijo {fact}?'],
  },
  {
    pattern:
      /(?:^| )((?:más de |casi )?\d[\d.,]*(?:k| mil)? (?:seguidores|suscriptores|pedidos|clientes|alumnos))\b/i,
    categories: ['milestone', 'thanks'],
    hooks: ['{fact}. Gracias.', '{fact}, y cada uno cuenta'],
  },
  {
    pattern: /(?:cumpl(?:imos|o|e)|hoy hace) ((?:[2-9]|\d\d) años)/i,
    categories: ['milestone', 'thanks'],
    hooks: ['{fact}, y parece que fue ayer', '{fact} y sumando'],
  },
  {
    pattern:
      /(?<!\b(?:hasta|desde|cierran?) )\b(esta noche|este (?:fin de semana|lunes|martes|miércoles|jueves|viernes|sábado|domingo))\b/i,
    categories: ['invitation'],
    hooks: ['¿Sin planes para {fact}?', 'Ya hay plan para {fact}'],
  },
  {
    pattern: /(?:después de|tras) ((?:[2-9]|\d\d) (?:horas|sesiones))\b(?! y media)/i,
    categories: ['work'],
    hooks: ['{fact} después…'],
  },
  {
    pattern: /\b(entrada (?:libre|gratis|gratuita))(?:$|[,.!])/i,
    categories: ['invitation'],
    hooks: ['Hay plan, y con {fact}'],
  },
  {
    pattern: /\bdesde (las [3-6] de la (?:mañana|madrugada))/i,
    categories: ['behindTheScenes'],
    hooks: ['En marcha desde {fact}'],
  },
];
