import type { IntentPatterns } from '../../../../domain/writing/patterns';

const NEWS_HOOKS = [
  'Good news: {lead}',
  'In case you missed it: {lead}',
  "It's official: {lead}",
  '~Heads up: {lead}',
  '~Psst… {lead}',
  'Some news: {lead}',
  '~You heard it here first: {lead}',
  '{lead}. Spread the word.',
];

export const offer: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '{when}: {what}',
    '~{lead}. Yes, really.',
    "{lead}. Now's the time.",
    '~{lead}. Consider this your sign.',
    "Here's the deal: {lead}",
    "Don't miss this: {lead}",
    'A little something for you: {lead}',
    'Love a good deal? {lead}',
  ],
  standaloneHooks: [
    'On offer: {topic}',
    "{topic}: here's the deal",
    'An offer worth a look',
    "Here's the deal",
    'A little something for you',
    'Been waiting for an offer?',
  ],
  closings: {
    engage: [
      "Who's been waiting for this one?",
      'Tempted? Tell <me|us> in the comments.',
      "Who's taking <me|us> up on it?",
    ],
    soft_sell: [
      "If you've been thinking about it, this is a good time.",
      "Not sure what's right for you? Message <me|us> and <I'll|we'll> help.",
      'Any questions first? Just send <me|us> a message.',
    ],
    story: [
      'Think of it as <my|our> way of saying thanks for being here.',
      '<I|We> wanted to give you something to look forward to, so here it is.',
    ],
    teach: [
      "Not sure how it works? Ask below and <I'll|we'll> walk you through it.",
      "Want to check what's included? Just ask.",
    ],
  },
  ctas: {
    save: ["Save this so you don't miss out.", 'Save this post to keep the details handy.'],
    share: [
      'Share this with a friend who loves a good deal.',
      "Share this with someone who'd want in.",
    ],
  },
  hashtags: ['specialoffer'],
};

export const giveaway: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    'Feeling lucky? {lead}',
    '{lead}. Good luck!',
    '~{lead}. Yes, really.',
    'This could be your lucky day: {lead}',
    "Don't miss this: {lead}",
    'A little something for you: {lead}',
    "It's on: {lead}",
  ],
  standaloneHooks: [
    "It's giveaway time",
    'Feeling lucky?',
    "Here's your chance to win",
    'This one could be yours',
  ],
  closings: {
    engage: ["Who's in?", "Who's got their fingers crossed?"],
    soft_sell: [
      "While you're here, have a look at what else <I|we> do.",
      'Somebody has to win, and it could be you.',
    ],
    story: [
      "It's <my|our> way of saying thanks for being here.",
      "<I|We> can't wait to make someone's day.",
    ],
    teach: ['Not sure how to enter? Just ask.', 'Any questions about the rules? Ask away.'],
  },
  ctas: {
    save: ['Save this so you remember to enter.'],
    share: ["Share this with someone who'd love to win."],
  },
  hashtags: ['giveawaytime'],
};

export const launch: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '{when}: {what}',
    'Big news: {lead}',
    '~Guess what? {lead}',
    '~Ready for this? {lead}',
    "{lead}. <I|We> couldn't wait to tell you.",
    'Have you heard? {lead}',
    'Just in: {lead}',
  ],
  standaloneHooks: [
    'The latest: {topic}',
    'In the spotlight: {topic}',
    "<I've|We've> got news",
    "Here's the latest from <me|us>",
    'One for your radar',
    'Have you heard?',
  ],
  closings: {
    engage: [
      'What do you think? Tell <me|us> in the comments.',
      "Who's as excited as <I am|we are>?",
      'Is this your kind of thing? Let <me|us> know below.',
    ],
    soft_sell: [
      'Sound like your kind of thing? Message <me|us> to find out more.',
      'Any questions, just ask.',
    ],
    story: [
      "<I've|We've> been looking forward to sharing this, and now it's over to you.",
      "<I'm|We're> really pleased about this one and hope you will be too.",
    ],
    teach: [
      "Want to know more? Ask below and <I'll|we'll> fill you in.",
      "Curious about the details? Ask away, <I'm|we're> happy to explain.",
    ],
  },
  ctas: {
    save: ["Save this so you don't forget.", 'Save this post as your reminder.'],
    share: [
      "Share this with someone who'd love it.",
      'Share this with a friend who needs to know.',
    ],
  },
  hashtags: [],
};

export const event: IntentPatterns = {
  leadHooks: [
    '{when}: {what}',
    'Mark your calendar: {lead}',
    'One for the calendar: {lead}',
    'Coming up: {lead}',
    "You're invited: {lead}",
    'Join <me|us>: {lead}',
    'Need plans? {lead}',
    "Here's the plan: {lead}",
    "It's happening: {lead}",
    "Don't miss this: {lead}",
    'Something to look forward to: {lead}',
    "What's on: {lead}",
    '{lead}. See you there?',
    '{lead}. Come along!',
    '{lead}. Spread the word.',
    'In case you missed it: {lead}',
  ],
  standaloneHooks: [
    'Coming up: {topic}',
    "{topic}: you're invited",
    'One for your calendar',
    "You're invited",
    "Here's what's coming up",
    'Something to look forward to',
  ],
  closings: {
    engage: [
      "Who's coming? Let <me|us> know in the comments.",
      'Who would you bring along?',
      'Can you make it? Tell <me|us> below.',
    ],
    soft_sell: [
      "Like the sound of it? <I'd|We'd> love to have you there.",
      'Thinking of coming? Message <me|us> with any questions.',
    ],
    story: [
      'Hope to see you there.',
      "<I'm|We're> already looking forward to it, and it'll be even better with you there.",
    ],
    teach: [
      "First time? Ask below and <I'll|we'll> tell you what to expect.",
      "If there's anything you'd like to know beforehand, just ask.",
    ],
  },
  ctas: {
    save: ['Save this so you have the details on the day.', 'Save this post as your reminder.'],
    share: [
      'Share this with someone who should be there.',
      'Share this with a friend and make a plan.',
    ],
  },
  hashtags: [],
};

export const booking: IntentPatterns = {
  leadHooks: [
    '{when}: {what}',
    'Good news: {lead}',
    '~Want in? {lead}',
    '~Psst… {lead}',
    'Been meaning to book? {lead}',
    "Here's your chance: {lead}",
    'Planning ahead? {lead}',
    'Check your calendar: {lead}',
    '{lead}. Interested?',
    "{lead}. Now's the time.",
    '~{lead}. Consider this your sign.',
    '{lead}. Spread the word.',
    'Good timing: {lead}',
    'Up for grabs: {lead}',
    'Get it in the calendar: {lead}',
  ],
  standaloneHooks: [
    'Now booking: {topic}',
    'Been meaning to book?',
    "Let's get you booked in",
    "Here's your chance to book",
    'Check your calendar',
  ],
  closings: {
    engage: ["Who's in? Let <me|us> know below.", "Who's been waiting for this?"],
    soft_sell: [
      "Send <me|us> a message and <I'll|we'll> get you booked in.",
      "If you've been putting it off, this is your nudge.",
    ],
    story: [
      "New face or familiar one, <I'd|we'd> love to hear from you.",
      "<I|We> always look forward to seeing who's next in the calendar.",
    ],
    teach: [
      "Never booked before? Ask and <I'll|we'll> explain how it works.",
      "If there's anything you'd like to know first, just ask.",
    ],
  },
  ctas: {
    save: ['Save this as your reminder.'],
    share: ["Share this with someone who'd jump at it."],
  },
  hashtags: [],
};

export const hiring: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '{lead}. Could it be you?',
    '{lead}. Know anyone?',
    '{lead}. Interested?',
    'Work with <me|us>: {lead}',
    'Job alert: {lead}',
    'Ready for something new? {lead}',
    'Your next role? {lead}',
  ],
  standaloneHooks: [
    "<I'm|We're> hiring",
    'Come and work with <me|us>',
    'Ready for a new role?',
    'This could be your next job',
  ],
  closings: {
    engage: ['Know anyone who might be interested?', 'Sound like you, or someone you know?'],
    soft_sell: [
      "If that sounds like you, <I'd|we'd> love to hear from you.",
      'Interested? Send <me|us> a message.',
    ],
    story: [
      "People make this place what it is, and <I|we> can't wait to meet whoever's next.",
      "<I'm|We're> looking forward to welcoming someone new.",
    ],
    teach: [
      'Want to know more about the role first? Just ask.',
      'Questions about the job are very welcome.',
    ],
  },
  ctas: {
    save: ["Save this if you're thinking of applying."],
    share: ["Share this with someone who'd be a great fit."],
  },
  hashtags: ['nowhiring'],
};

export const product: IntentPatterns = {
  leadHooks: [
    "In case you didn't know: {lead}",
    'In case you missed it: {lead}',
    'Worth a look: {lead}',
    'One for your list: {lead}',
    'A little reminder: {lead}',
    "In case you've been looking: {lead}",
    '{lead}. Sound good?',
    'In the spotlight: {lead}',
    'Have you seen this? {lead}',
    'This might be for you: {lead}',
    'Put this on your radar: {lead}',
    '~Psst… {lead}',
    '~Just leaving this here: {lead}',
    '{lead}. Interested?',
    '~{lead}. Tempted?',
  ],
  standaloneHooks: [
    'In the spotlight: {topic}',
    'Worth a look: {topic}',
    'This might be for you',
    'One for your list',
    'Worth a closer look',
    "In case you didn't know",
  ],
  closings: {
    engage: ['Is this your kind of thing? Tell <me|us> below.', 'Who does this make you think of?'],
    soft_sell: [
      'Like the sound of it? Message <me|us> to find out more.',
      'Any questions? Just send <me|us> a message.',
      "Want to know more? <I'm|We're> only a message away.",
    ],
    story: [
      "It's one of those things <I|we> love being able to offer.",
      '<I|We> thought this one deserved its own post.',
    ],
    teach: [
      "Not sure if it's right for you? Ask below and <I'll|we'll> give you an honest answer.",
      'Want more detail before you decide? Just ask.',
    ],
  },
  ctas: {
    save: [
      "Save this for when you're ready.",
      'Save this as a reminder.',
      'Save this post to keep the details handy.',
    ],
    share: ["Share this with someone who'd be interested."],
  },
  hashtags: [],
};
