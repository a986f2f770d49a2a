import type { CtaPatterns, IntentPatterns } from '../../../../domain/writing/patterns';

const NOTICE_HOOKS = [
  'Just so you know: {lead}',
  'Update: {lead}',
  'A quick update: {lead}',
  'A quick heads-up: {lead}',
  'A quick note: {lead}',
  'A note from <me|us>: {lead}',
  'In case this affects you: {lead}',
  'To keep you in the loop: {lead}',
  "Here's the latest: {lead}",
  'So there are no surprises: {lead}',
  '<I|We> wanted to let you know: {lead}',
  'Keeping you posted: {lead}',
  "Here's where things stand: {lead}",
  'One thing to know: {lead}',
];

const NOTICE_TITLES = [
  'An update from <me|us>',
  'A quick heads-up',
  'An important update',
  "Here's where things stand",
];

const NOTICE_CTAS: CtaPatterns = {
  save: ['Save this in case you need it.', 'Save this so you have it handy.'],
  share: [
    'Please share this with anyone who needs to know.',
    'Please share this with anyone it may affect.',
  ],
};

export const notice: IntentPatterns = {
  leadHooks: NOTICE_HOOKS,
  standaloneHooks: NOTICE_TITLES,
  closings: {
    engage: [
      "Any questions? Leave them below and <I'll|we'll> get back to you.",
      'If anything is unclear, ask in the comments.',
    ],
    soft_sell: [
      'If you have any questions, just send <me|us> a message.',
      'Thank you, as always, for your support.',
    ],
    story: [
      '<I|We> wanted you to hear it from <me|us> directly.',
      'Thank you, as always, for your support.',
    ],
    teach: ['Not sure what this means for you? Just ask.', 'If anything is unclear, please ask.'],
  },
  ctas: NOTICE_CTAS,
  hashtags: ['update', 'smallbusiness', 'goodtoknow', 'community'],
};

export const apology: IntentPatterns = {
  leadHooks: NOTICE_HOOKS,
  standaloneHooks: NOTICE_TITLES,
  closings: {
    engage: [
      "If you have any questions, leave them below and <I'll|we'll> get back to you.",
      'If anything is unclear, please ask.',
    ],
    soft_sell: [
      'If this affects you, please send <me|us> a message.',
      'Thank you for bearing with <me|us>.',
    ],
    story: ['Thanks for bearing with <me|us>.', 'Your patience is much appreciated.'],
    teach: [
      "If you're not sure whether this affects you, please ask.",
      'Thank you for understanding.',
    ],
  },
  ctas: NOTICE_CTAS,
  hashtags: ['update', 'smallbusiness', 'thanksforyourpatience', 'community'],
};

export const setback: IntentPatterns = {
  leadHooks: [
    'Honestly: {lead}',
    'This happened: {lead}',
    '~Real talk: {lead}',
    'An honest update: {lead}',
    'Catching you up: {lead}',
    'Long story short: {lead}',
    'Truth be told: {lead}',
    'The latest: {lead}',
    'Keeping you posted: {lead}',
    'Checking in: {lead}',
    '~So… {lead}',
    'A quick update: {lead}',
    'Real life: {lead}',
    '~Well… {lead}',
  ],
  standaloneHooks: [
    "Here's what happened",
    'Catching you up',
    'A bit of real life',
    'A true story',
  ],
  closings: {
    engage: ['Has anyone else been there?', 'Been there too? Tell <me|us> below.'],
    soft_sell: [
      'Your support means a lot, on the good days and the hard ones.',
      'Thank you for sticking around for all of it.',
    ],
    story: ['Thanks for sticking with <me|us> through the ups and downs.', 'Thanks for reading.'],
    teach: [
      "If you've been there too, you're not the only one.",
      'Passing it on in case it helps.',
    ],
  },
  ctas: {
    save: ["Save this if you'd like to come back to it."],
    share: ['Feel free to share this.', "Share this with someone who'd understand."],
  },
  hashtags: ['reallife', 'update', 'behindthescenes', 'community'],
};

const SOMBER_CLOSINGS = ['Thank you for taking a moment to read this.', 'Thank you for reading.'];

/** Every post type gets the same restrained closing: nothing is sold, taught or asked. */
export const somber: IntentPatterns = {
  leadHooks: [
    'A note from <me|us>: {lead}',
    'A personal note: {lead}',
    '<I|We> wanted you to know: {lead}',
    'Something to share: {lead}',
    'A few words today: {lead}',
    'On a serious note: {lead}',
    'A different kind of post today: {lead}',
    'From the heart: {lead}',
    'To <my|our> community: {lead}',
    'A message from <me|us>: {lead}',
    'Something personal: {lead}',
    'A quieter post today: {lead}',
    'To all of you: {lead}',
    'Some news to share: {lead}',
  ],
  standaloneHooks: [
    'A note from <me|us>',
    'A personal note',
    'A few words today',
    'To <my|our> community',
  ],
  closings: {
    engage: SOMBER_CLOSINGS,
    soft_sell: SOMBER_CLOSINGS,
    story: SOMBER_CLOSINGS,
    teach: SOMBER_CLOSINGS,
  },
  ctas: {
    save: ["Save this post if you'd like to come back to it."],
    share: [
      'Please share this with anyone who would want to know.',
      'You are welcome to share this.',
      'Feel free to pass this on to anyone who should know.',
    ],
  },
  hashtags: ['community', 'fromtheheart', 'lifeupdate', 'support'],
};
