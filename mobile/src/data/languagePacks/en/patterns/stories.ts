import type { IntentPatterns } from '../../../../domain/writing/patterns';

export const showcase: IntentPatterns = {
  leadHooks: [
    'Take a look: {lead}',
    'Proud of this one: {lead}',
    'Here it is: {lead}',
    'The reveal: {lead}',
    '<My|Our> latest: {lead}',
    '~Had to show you: {lead}',
    'Show and tell: {lead}',
    'Worth a closer look: {lead}',
    'A moment for this one: {lead}',
    'In the spotlight: {lead}',
    '{lead}. Take a look.',
    '{lead}. So pleased with this one.',
    '{lead}. This one deserved its own post.',
    '~{lead}. Still smiling about it.',
  ],
  standaloneHooks: [
    '{topic}: take a look',
    'In the spotlight: {topic}',
    'Proud of this one',
    'Take a look at this',
    'This one deserved its own post',
    'Time for show and tell',
  ],
  closings: {
    engage: [
      'What do you think of the result?',
      'What stands out to you most? Tell <me|us> below.',
    ],
    soft_sell: [
      'Have something similar in mind? Send <me|us> a message.',
      "If this has given you ideas, <I'd|we'd> love to hear them.",
    ],
    story: [
      'Seeing it all come together never gets old.',
      'Results like this remind <me|us> why <I|we> do it.',
    ],
    teach: [
      "Curious what went into it? Ask below and <I'll|we'll> talk you through it.",
      'Want to know how it came together? Just ask.',
    ],
  },
  ctas: {
    save: ['Save this for inspiration.', 'Save this for the next time you need ideas.'],
    share: ["Share this with someone who'd love it."],
  },
  hashtags: [],
};

export const milestone: IntentPatterns = {
  leadHooks: [
    "It's official: {lead}",
    'Proud moment: {lead}',
    'Good news: {lead}',
    '~Big smiles here: {lead}',
    'Happy news: {lead}',
    'One to remember: {lead}',
    'This one means a lot: {lead}',
    'Worth celebrating: {lead}',
    '{lead}. What a feeling.',
    '{lead}. Still letting that sink in.',
    '~{lead}. Yes, really!',
    '{lead}. That calls for a celebration.',
    '~Wow. {lead}',
    'Can you believe it? {lead}',
  ],
  standaloneHooks: [
    'A moment worth celebrating',
    'This one means a lot',
    'A proud moment',
    'One to remember',
  ],
  closings: {
    engage: ['Help <me|us> celebrate in the comments.', 'How would you celebrate this one?'],
    soft_sell: [
      'Want to know more about what <I|we> do? Just send a message.',
      'News like this is why <I|we> love what <I|we> do.',
    ],
    story: [
      "<I|We> couldn't be happier about this one.",
      'Moments like this make all the work worth it.',
    ],
    teach: [
      "If you're working on something of your own, keep going. Small steps add up.",
      'A good reminder that big moments are built from lots of ordinary days.',
    ],
  },
  ctas: {
    save: ['Save this for when you need some good news.'],
    share: [
      'Share this and celebrate with <me|us>.',
      "Share this with someone who'd be happy to hear it.",
    ],
  },
  hashtags: ['proudmoment'],
};

export const thanks: IntentPatterns = {
  leadHooks: [
    'From the heart: {lead}',
    'It has to be said: {lead}',
    'A moment of appreciation: {lead}',
    '<I|We> just want to say: {lead}',
    'Before anything else: {lead}',
    "<I|We> can't say it enough: {lead}",
    'Feeling grateful: {lead}',
    "Credit where it's due: {lead}",
    'This deserves its own post: {lead}',
    '{lead}. Truly.',
    '{lead}. It means a lot.',
    '{lead}. <I|We> mean it.',
    'Simply put: {lead}',
    'A little note to say: {lead}',
  ],
  standaloneHooks: [
    'A big thank you',
    'Feeling grateful',
    'A moment of appreciation',
    'This deserves its own post',
  ],
  closings: {
    engage: [
      'Help <me|us> show some love in the comments.',
      "Who's made your week a little better?",
    ],
    soft_sell: [
      'Support like this is what lets <me|us> keep doing what <I|we> love.',
      "There's more to come, and <I'd|we'd> love you to be part of it.",
    ],
    story: [
      "It's the people who make all of this worthwhile.",
      "<I|We> don't take any of it for granted.",
    ],
    teach: [
      'A good reminder that a little support goes a long way.',
      'Never underestimate the difference it makes when people show up.',
    ],
  },
  ctas: {
    save: ['Save this for a day when you need a lift.'],
    share: ['Share this to pass the good feeling on.'],
  },
  hashtags: ['thankyou'],
};

export const introduction: IntentPatterns = {
  leadHooks: [
    'Time for an introduction: {lead}',
    'Introductions first: {lead}',
    'A proper introduction: {lead}',
    'In the spotlight: {lead}',
    'Happy news: {lead}',
    "It's official: {lead}",
    'News from <me|us>: {lead}',
    'In case you missed it: {lead}',
    'The star of the day: {lead}',
    'Without further ado: {lead}',
    '~Drumroll, please: {lead}',
    '~Gather round: {lead}',
    'Happy to share this one: {lead}',
    "{lead}. <I|We> couldn't be happier.",
  ],
  standaloneHooks: [
    'Time for an introduction',
    'A proper introduction',
    'In the spotlight today',
    'Have you two met?',
  ],
  closings: {
    engage: ['Leave a warm welcome in the comments.', 'Show some love below.'],
    soft_sell: ['Come and get acquainted soon.', "<I|We> think you're going to get along."],
    story: [
      "<I've|We've> been looking forward to making this introduction.",
      'Introductions like this are the best kind of post to write.',
    ],
    teach: ["Anything you'd like to know? Ask away.", 'Questions are very welcome.'],
  },
  ctas: {
    save: ['Save this so you remember the name.'],
    share: ['Share this to help with the introductions.'],
  },
  hashtags: [],
};

export const wishes: IntentPatterns = {
  leadHooks: [
    'From <me|us> to you: {lead}',
    'Just stopping by to say: {lead}',
    'First things first: {lead}',
    'Before you scroll on: {lead}',
    'Wherever you are today: {lead}',
    'In case nobody has said it yet: {lead}',
    'A little note to say: {lead}',
    'To all of you: {lead}',
    'With love: {lead}',
    'From the heart: {lead}',
    'Short and sweet: {lead}',
    'Only one thing to say today: {lead}',
    '{lead}. Make it a good one.',
    '{lead}. Enjoy every minute.',
  ],
  standaloneHooks: [
    'From <me|us> to you',
    'A little note for you',
    'Warm wishes',
    'Just stopping by',
  ],
  closings: {
    engage: ['What are your plans? Tell <me|us> below.', 'What are you most looking forward to?'],
    soft_sell: [
      'Thank you for your support. <I|We> hope to see you soon.',
      'Treat yourself to something nice.',
    ],
    story: [
      "However you're spending it, <I|we> hope it's a good one.",
      "<I'm|We're> so glad to have you here.",
    ],
    teach: [
      'A small reminder to slow down and enjoy it.',
      'Take a few minutes for yourself if you can.',
    ],
  },
  ctas: {
    save: ['Save this for when you need a smile.'],
    share: ["Share this with someone you're thinking of."],
  },
  hashtags: [],
};

export const behindTheScenes: IntentPatterns = {
  leadHooks: [
    'Behind the scenes: {lead}',
    "The part you don't usually see: {lead}",
    'A peek at the process: {lead}',
    'Meanwhile, over here: {lead}',
    'What the work really looks like: {lead}',
    'From <my|our> side of things: {lead}',
    'A look inside: {lead}',
    'Lately: {lead}',
    'Behind the work: {lead}',
    'A slice of <my|our> day: {lead}',
    '{lead}. All part of the process.',
    "{lead}. All in a day's work.",
    '~{lead}. Welcome to <my|our> world.',
    'Ever wonder what <I|we> get up to? {lead}',
  ],
  standaloneHooks: [
    'Behind the scenes: {topic}',
    'A look behind the scenes',
    "The part you don't usually see",
    'A peek at the process',
    'What the work really looks like',
  ],
  closings: {
    engage: [
      'Which part of the process would you like to see next?',
      'Want to see more of this side of things? Tell <me|us> below.',
    ],
    soft_sell: [
      "This is the care that goes into what <I|we> do. Message <me|us> if you'd like to know more.",
      'If you like seeing the process, stick around for the results.',
    ],
    story: [
      "It's not always glamorous, but <I|we> wouldn't swap it.",
      "It's the side of the job that most people never see.",
    ],
    teach: [
      "Curious about any of the steps? Ask below and <I'll|we'll> explain.",
      "There's always more to it than the finished result shows.",
    ],
  },
  ctas: {
    save: ['Save this if you like seeing how things get done.'],
    share: ['Share this with someone who loves seeing how things get done.'],
  },
  hashtags: ['behindthescenes'],
};

export const anecdote: IntentPatterns = {
  leadHooks: [
    'This happened: {lead}',
    'Long story short: {lead}',
    'The short version: {lead}',
    "Here's what happened: {lead}",
    'Real life: {lead}',
    'Still thinking about this: {lead}',
    '<I|We> have to tell you: {lead}',
    'Had to share: {lead}',
    'Catching you up: {lead}',
    'The latest: {lead}',
    'In case you missed it: {lead}',
    'A bit of news: {lead}',
    '~Well… {lead}',
    '~So… {lead}',
  ],
  standaloneHooks: [
    '{topic}: a true story',
    "Here's what happened",
    'A true story',
    'Still thinking about this one',
    'A story worth telling',
  ],
  closings: {
    engage: ['Can anyone relate?', 'Over to you in the comments.'],
    soft_sell: [
      'Want to know more? Just send <me|us> a message.',
      "Any questions, <I'm|we're> only a message away.",
    ],
    story: ['Just had to tell you.', 'Thanks for following along.'],
    teach: [
      'Any questions? Ask in the comments.',
      "Want to know more about it? Ask below and <I'll|we'll> fill you in.",
    ],
  },
  ctas: {
    save: ['Save this one for later.'],
    share: ["Share this with someone who'd get it.", "Send this to someone who'd want to hear it."],
  },
  hashtags: [],
};

/** The statement may be news, an opinion, a mood or a photo caption, and it may be unhappy. */
export const update: IntentPatterns = {
  leadHooks: [
    'A quick one: {lead}',
    'Just wanted to share: {lead}',
    'A quick note: {lead}',
    'The latest from <me|us>: {lead}',
    'Just so you know: {lead}',
    'Checking in: {lead}',
    'A bit of news: {lead}',
    'Quick update: {lead}',
    'On <my mind|our minds>: {lead}',
    'Worth a mention: {lead}',
    'In case you missed it: {lead}',
    'A note from <me|us>: {lead}',
    '~So… {lead}',
    'Got a second? {lead}',
  ],
  standaloneHooks: [
    'A quick word: {topic}',
    'On <my mind|our minds>: {topic}',
    'A quick one from <me|us>',
    'Something <I|we> wanted to share',
    'The latest from <me|us>',
    'Worth a minute of your day',
  ],
  closings: {
    engage: ["Thoughts? <I'd|We'd> love to hear them.", 'Let <me|us> know what you think.'],
    soft_sell: [
      'Any questions, just send <me|us> a message.',
      "If you'd like to know more, <I'm|we're> only a message away.",
    ],
    story: ["That's the latest from here.", 'Thanks for following along.'],
    teach: [
      "Any questions? Ask below and <I'll|we'll> answer.",
      "If you'd like more detail, just ask.",
    ],
  },
  ctas: {
    save: ["Save this if you'd like to come back to it."],
    share: ["Share this with someone who'd want to see it.", 'Feel free to pass this on.'],
  },
  hashtags: [],
};
