import type { FactHook } from '../../../../domain/writing/patterns';

export const factHooks: FactHook[] = [
  {
    pattern: /^that's why ((?:the|our|my) [^,:]{6,40})$/i,
    intents: ['tip', 'behindTheScenes', 'update', 'product', 'launch', 'showcase'],
    hooks: ['Ever wondered why {fact}?', "Here's why {fact}"],
  },
  {
    pattern:
      /\b(?:rests?|ferments?|proofs?|cures?|simmers?|marinates?|smoked|aged) (?:for )?(\d+ (?:hours|days|weeks|months))\b/i,
    intents: ['behindTheScenes', 'update', 'product', 'launch', 'showcase'],
    hooks: ['{fact}, and no shortcuts', 'Good things take {fact}'],
  },
  {
    pattern: /\b(?:took(?: me| us)?|after) (\d+ (?:tries|attempts|test batches))\b/i,
    intents: ['behindTheScenes', 'anecdote', 'update', 'launch', 'showcase', 'milestone'],
    hooks: ['{fact} later…', 'Some things take {fact}'],
  },
  {
    pattern: /\b(?:took(?: me| us)?|spent) (\d\d+ hours|\d+ (?:days|weeks|months))\b(?! off)/i,
    intents: ['behindTheScenes', 'launch', 'showcase', 'product'],
    hooks: ['{fact} in the making', 'This is where {fact} went'],
  },
  {
    pattern: /\bonly (\d+ (?:[a-z]+ )?left)\b/i,
    intents: ['offer', 'booking', 'product', 'event', 'launch'],
    hooks: ['Only {fact}', "Only {fact}, so don't wait too long"],
  },
  {
    pattern: /((?:up to )?(?:\d+%|[$€£]\d+) off)\b/i,
    intents: ['offer'],
    hooks: ['How does {fact} sound?', '~{fact}? Yes, really.'],
  },
  {
    pattern: /\b(half price|buy one get one free|2 for 1|3 for 2|free (?:shipping|delivery))\b/i,
    intents: ['offer'],
    hooks: ['Did someone say {fact}?'],
  },
  {
    pattern:
      /(?:^| )(\d[\d,.]*k? (?:followers|subscribers|orders|customers|clients|members|reviews|downloads))\b/i,
    intents: ['milestone', 'thanks'],
    hooks: ['{fact}. Thank you.', '{fact}, and every one counts'],
  },
  {
    pattern:
      /\b((?:[2-9]|\d\d) years) (?:in business|today|ago today|since (?:I|we) (?:opened|started))/i,
    intents: ['milestone', 'thanks'],
    hooks: ['{fact}. Where did the time go?', '{fact} and counting'],
  },
  {
    pattern: /\b(tonight|tomorrow|(?:this|next) (?:weekend|[a-z]{3,6}day))\b/i,
    intents: ['event'],
    hooks: ['Got plans {fact}?', "Here's your plan for {fact}"],
  },
];
