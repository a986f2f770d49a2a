import type { FactHook } from '../../../domain/writing/patterns';

export const factHooks: FactHook[] = [
  {
    pattern: /^that's why ((?:the|our|my) [^,:]{6,40})$/i,
    categories: ['tip', 'fact', 'work', 'product'],
    hooks: ['Ever wondered why {fact}?', "Here's why {fact}"],
  },
  {
    pattern:
      /\b(?:rests?|ferments?|proofs?|cures?|simmers?|marinates?|smoked|aged) (?:for )?(\d+ (?:hours|days|weeks|months))\b/i,
    categories: ['work', 'product', 'launch', 'restock'],
    hooks: ['{fact}, and no shortcuts', 'Good things take {fact}'],
  },
  {
    pattern: /\b(?:took(?: me| us)?|after) ((?:[2-9]|\d\d+) (?:tries|attempts|test batches))\b/i,
    categories: ['work', 'launch', 'milestone'],
    hooks: ['{fact} later…', 'Some things take {fact}'],
  },
  {
    pattern:
      /\btook(?: me| us)? (\d\d+ hours|\d+ (?:days|weeks|months))\b(?! off| to (?:arrive|come|sell|ship))/i,
    categories: ['work', 'launch', 'product'],
    hooks: ['{fact} in the making', 'This is where {fact} went'],
  },
  {
    pattern: /\bonly (\d+ (?:[a-z]+ )?left)\b/i,
    categories: ['goods', 'booking', 'invitation'],
    hooks: ['Only {fact}', "Only {fact}, so don't wait too long"],
  },
  {
    pattern: /((?:up to )?(?:\d+%|[$€£]\d+) off)\b/i,
    categories: ['offer'],
    hooks: ['How does {fact} sound?', '~{fact}? Yes, really.'],
  },
  {
    pattern:
      /\b(half price|buy one get one free|2 for 1|3 for 2|happy hour|free (?:shipping|delivery))\b/i,
    categories: ['offer'],
    hooks: ['Did someone say {fact}?'],
  },
  {
    pattern:
      /(?<!\b(?:to|of|from|nearly|almost) |[\d,.])\b(\d[\d,.k]+ (?:followers|subscribers|orders|customers|clients|members|reviews|downloads))\b/i,
    categories: ['milestone', 'thanks'],
    hooks: ['{fact}. Thank you.', '{fact}, and every one counts'],
  },
  {
    pattern:
      /\b((?:[2-9]|\d\d) years) (?:in business|today|ago today|since (?:I|we) (?:opened|started))/i,
    categories: ['milestone', 'thanks'],
    hooks: ['{fact}. Where did the time go?', '{fact} and counting'],
  },
  {
    pattern:
      /(?<!\b(?:by|until|till|before|from|sale|live|close|closes|ends) )\b(tonight|tomorrow|(?:this|next) (?:weekend|[a-z]{3,6}day))\b/i,
    categories: ['invitation'],
    hooks: ['Got plans {fact}?', "Here's your plan for {fact}"],
  },
  {
    pattern: /\bfirst (class|session|lesson) (?:is )?free$/i,
    categories: ['offer', 'course', 'launch', 'booking'],
    hooks: ['Your first {fact} is on <me|us>'],
  },
  {
    pattern: /\b(sold out (?:by \d+(?:[.:]\d\d)?[ap]m|in \d+ (?:minutes|hours|days)))\b/i,
    categories: ['milestone', 'thanks'],
    hooks: ['{fact}. You did that.'],
  },
];
