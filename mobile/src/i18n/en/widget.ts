/** A widget shows about 16 characters in a line, and only `noPost` and `untitledPost` wrap. */
export const widget = {
  nextPost: 'Next post',
  noPost: 'No posts planned. Tap to create one.',
  untitledPost: 'Untitled post',
  today: 'Today {{time}} · {{network}}',
  tomorrow: 'Tomorrow {{time}} · {{network}}',
  laterDay: '{{date}} {{time}} · {{network}}',
  topTrend: 'Top trend',
  noTrend: 'Open Radar',
  weeklyGoal: 'Weekly goal',
  linkError: {
    unknown_link: 'Hookline can’t open that link.',
    idea_too_long: 'That idea is longer than {{maxLength}} characters. Try a shorter one.',
    post_not_found: 'That post isn’t on this phone.',
  },
};
