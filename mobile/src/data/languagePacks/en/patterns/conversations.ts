import type { IntentPatterns } from '../../../../domain/writing/patterns';

export const tip: IntentPatterns = {
  leadHooks: [
    'Worth knowing: {lead}',
    'Good to know: {lead}',
    'Keep this handy: {lead}',
    'One to remember: {lead}',
    'A quick lesson: {lead}',
    'In case nobody told you: {lead}',
    'In case you need it today: {lead}',
    'Simple but useful: {lead}',
    'For next time: {lead}',
    'From <my|our> notes: {lead}',
    'Quick tip: {lead}',
    'A quick refresher: {lead}',
    'A friendly reminder: {lead}',
    'Worth remembering: {lead}',
  ],
  standaloneHooks: [
    '{topic}: good to know',
    '{topic}: a little know-how',
    'Quick advice: {topic}',
    'A quick tip',
    'A little know-how for you',
    'One to remember',
    'Some advice worth keeping',
  ],
  closings: {
    engage: [
      'What would you add? Tell <me|us> below.',
      'Did you know this already, or is it new to you?',
      "What's worked for you? Tell <me|us> in the comments.",
    ],
    soft_sell: [
      'Want advice that fits your situation? Send <me|us> a message.',
      "If you'd like a hand with this, <I'm|we're> happy to help.",
    ],
    story: [
      "It's one of those things <I|we> wish more people knew.",
      'Passing it on in case it helps.',
    ],
    teach: [
      'Any questions? Ask in the comments.',
      "Want to know more? Ask below and <I'll|we'll> answer.",
    ],
  },
  ctas: {
    save: [
      'Save this for when you need it.',
      "Save this so it's easy to find again.",
      'Save this for future reference.',
    ],
    share: [
      "Share this with someone who'd find it useful.",
      'Know someone who needs this? Share it with them.',
    ],
  },
  hashtags: [],
};

/** These lead hooks also frame an opening question of any other intent. */
export const question: IntentPatterns = {
  leadHooks: [
    'Quick question: {lead}',
    '~Be honest: {lead}',
    'Tell <me|us>: {lead}',
    "<I'm|We're> curious: {lead}",
    'Question for you: {lead}',
    '<I|We> have to ask: {lead}',
    'Just wondering: {lead}',
    "Today's question: {lead}",
    "Let's hear it: {lead}",
    '~Okay, real question: {lead}',
    '~Before you scroll on: {lead}',
    'Got a second? {lead}',
    'Over to you: {lead}',
    '<I|We> want to know: {lead}',
  ],
  standaloneHooks: [
    '{topic}: a question for you',
    'A quick question for you',
    "<I'd|We'd> love your take on this",
    'Got a second?',
    'Help <me|us> settle this',
  ],
  closings: {
    engage: [
      'Drop your answer in the comments.',
      "Tell <me|us> in the comments. <I'm|We're> all ears.",
      'Let <me|us> know below.',
    ],
    soft_sell: [
      "Your answers help shape what <I|we> do next, so don't be shy.",
      'Let <me|us> know below. It helps <me|us> bring you more of what you like.',
    ],
    story: ["<I'd|We'd> really like to hear what you think.", 'Let <me|us> know in the comments.'],
    teach: [
      'Add the reason behind your answer, so we can all learn something.',
      'Say why, too. Your answer might help someone else.',
    ],
  },
  ctas: {
    save: [
      'Save this and check back for the answers.',
      'Need time to think? Save this and come back to it.',
      'Save this to see what everyone else says.',
    ],
    share: [
      "Share this with a friend who'll have an opinion.",
      "Share this with a friend who'd want to weigh in.",
    ],
  },
  hashtags: [],
};

/** `{topic}` is any noun phrase, singular or plural, with or without an article. */
export const topic: IntentPatterns = {
  leadHooks: [],
  standaloneHooks: [
    "Today's subject: {topic}",
    'In the spotlight: {topic}',
    'On <my mind|our minds> today: {topic}',
    'In focus: {topic}',
    "{topic}: let's talk about it",
    'A closer look: {topic}',
    "Today's focus: {topic}",
    'A quick look: {topic}',
    '~Currently: {topic}',
    'Today: {topic}',
    'One for today: {topic}',
    'Up close: {topic}',
    "Let's talk: {topic}",
    '{topic}',
  ],
  closings: {
    engage: [
      "Thoughts, stories or questions? <I'd|We'd> love to hear them.",
      'What comes to mind for you? Tell <me|us> in the comments.',
    ],
    soft_sell: [
      'Want the details? Just send <me|us> a message.',
      "Interested? Send <me|us> a message and <I'll|we'll> tell you more.",
    ],
    story: ['A little glimpse of <my|our> day.', 'Thanks for following along.'],
    teach: [
      "What have you always wanted to know about this? Ask below and <I'll|we'll> answer.",
      'New to this? Ask <me|us> anything. No question is too basic.',
    ],
  },
  ctas: {
    save: ["Save this if you'd like to come back to it."],
    share: ["Share this with someone who'd be interested."],
  },
  hashtags: [],
};

/** The engine cannot supply the missing content, so the post asks the audience and promises none. */
export const openTopic: IntentPatterns = {
  leadHooks: [
    "Let's compare notes: {lead}",
    'Open thread: {lead}',
    'Up for discussion: {lead}',
    "Today's conversation: {lead}",
    'Questions welcome: {lead}',
    'Ask <me|us> anything: {lead}',
    "Let's discuss: {lead}",
    'The floor is yours: {lead}',
    'Q&A: {lead}',
    'Join the conversation: {lead}',
    "{lead}. Let's talk.",
    "Today's topic: {lead}",
    'On <my mind|our minds>: {lead}',
    'One for the comments: {lead}',
  ],
  standaloneHooks: [
    '{topic}: ask <me|us> anything',
    "Let's compare notes",
    'Up for discussion today',
    'Bring your questions',
    'The floor is yours',
  ],
  closings: {
    engage: [
      "What's your experience with this? Tell <me|us> below and <I'll|we'll> add <my|our> take.",
      'You go first: what would you say, and what are you still wondering about?',
    ],
    soft_sell: [
      "Everyone's situation is a little different. Message <me|us> with yours and <I'll|we'll> talk it through with you.",
      "Tell <me|us> what you'd like to know and <I'll|we'll> give you a personal answer.",
    ],
    story: [
      "It's a subject <I|we> could talk about for hours, so tell <me|us> where you'd like to start.",
      "This has been on <my mind|our minds>, and <I'd|we'd> love to hear your side first.",
    ],
    teach: [
      "Want the details? Ask below and <I'll|we'll> talk you through it.",
      'Any questions? Ask in the comments.',
    ],
  },
  ctas: {
    save: ['Save this and check back for the answers.'],
    share: ["Share this with someone who's been wondering."],
  },
  hashtags: [],
};
