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
    pattern: /\b(?:took(?: me| us)?|after) ((?:[2-9]|\d\d+) (?:tries|attempts|test batches))\b/i,
    intents: ['behindTheScenes', 'anecdote', 'update', 'launch', 'showcase', 'milestone'],
    hooks: ['{fact} later…', 'Some things take {fact}'],
  },
  {
    pattern:
      /\btook(?: me| us)? (\d\d+ hours|\d+ (?:days|weeks|months))\b(?! off| to (?:arrive|come|sell|ship))/i,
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
    pattern:
      /\b(half price|buy one get one free|2 for 1|3 for 2|happy hour|free (?:shipping|delivery))\b/i,
    intents: ['offer'],
    hooks: ['Did someone say {fact}?'],
  },
  {
    pattern:
      /(?<!\b(?:to|of|from|nearly|almost) |[\d,.])\b(\d[\d,.k]+ (?:followers|subscribers|orders|customers|clients|members|reviews|downloads))\b/i,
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
    pattern:
      /(?<!\b(?:by|until|till|before|from|sale|live|close|closes|ends) )\b(tonight|tomorrow|(?:this|next) (?:weekend|[a-z]{3,6}day))\b/i,
    intents: ['event'],
    hooks: ['Got plans {fact}?', "Here's your plan for {fact}"],
  },
  {
    pattern: /\b((?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)days)\b(?!,? (?:and|to|&)|, \w+days)/,
    intents: ['event', 'offer'],
    hooks: ['{fact} just got better', 'A reason to love {fact}'],
  },
  {
    pattern:
      /^(?:our |my |the )?((?:[a-zé-]+ ){0,2}[a-zé-]+)(?<!\b(?:it|they|these|this|those|all|both)) (?:is|are) (?:finally )?back (?:in stock|on the menu)/i,
    intents: ['launch'],
    hooks: ['Welcome back, {fact}', "Look what's back: {fact}"],
  },
  {
    pattern: /\bfirst (class|session|lesson) (?:is )?free$/i,
    intents: ['offer', 'event', 'launch', 'booking'],
    hooks: ['Your first {fact} is on <me|us>'],
  },
  {
    pattern: /\b(sold out (?:by \d+(?:[.:]\d\d)?[ap]m|in \d+ (?:minutes|hours|days)))\b/i,
    intents: ['milestone', 'thanks'],
    hooks: ['{fact}. You did that.'],
  },
  {
    pattern:
      /^(?:(?:I|we) have |just )?((?:[2-9]|two|three) (?:slots|spots|spaces|appointments|tables|places)) (?:left|available|open)\b/i,
    intents: ['booking'],
    hooks: ['Who wants one of these {fact}?'],
  },
  {
    pattern:
      /\bhiring (an? (?:[a-z-]+ )?(?:barista|baker|chef|cook|stylist|barber|server|cleaner|designer|developer|mechanic|florist))\b/i,
    intents: ['hiring'],
    hooks: ['Know {fact} who wants a change?'],
  },
];
