export const onboarding = {
  progress: 'Step {{step}} of {{total}}',
  privacy: 'No account. Your posts stay on this phone.',
  skip: 'Skip',
  restore: 'Restore from a backup',
  niche: {
    title: 'What do you post about?',
    subtitle: 'Hookline picks your hashtags, trends and post ideas to match.',
    label: 'Your niche',
    placeholder: 'Bakery, yoga, beekeeping…',
    error: 'Use {{min}} to {{max}} characters.',
  },
  country: {
    title: 'Where is your audience?',
    subtitle: 'You’ll see the trends and holidays of this country.',
    search: 'Search countries',
    noMatch: 'No country matches “{{query}}”',
  },
  networks: {
    title: 'Where do you post?',
    subtitle: 'Pick up to 3. Every post is written to fit that network’s limits.',
    required: 'Pick at least one network.',
    limit: 'You can pick {{max}}. Remove one first.',
  },
  voiceSamples: {
    title: 'How do you sound?',
    subtitle:
      'Paste up to 3 of your past captions. Hookline picks up your tone, emoji and sign-off.',
    label: 'Caption {{position}}',
    placeholder: 'Paste a caption you wrote',
    add: 'Add another caption',
    error: 'Use at most {{max}} characters.',
  },
  weeklyGoal: {
    title: 'How often do you want to post?',
    subtitle: 'A pace you can keep beats one busy week. You can change it any time.',
    unit_one: 'post a week',
    unit_other: 'posts a week',
    decrease: 'Fewer posts',
    increase: 'More posts',
  },
  reminders: {
    title: 'Never miss your moment',
    subtitle: 'Get a reminder when a planned post is due. One tap copies it and opens the network.',
    sample: 'Time to post: your hook appears here',
    allow: 'Turn on reminders',
    decline: 'Not now',
  },
};
