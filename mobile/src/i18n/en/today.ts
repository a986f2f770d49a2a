export const today = {
  settings: 'Settings',
  create: 'Create',
  quota: '{{remaining}}/{{limit}} free posts left today',
  unlimited: 'Premium · unlimited posts',
  empty: {
    title: 'Your week is wide open',
    message: 'No posts planned — create one or run Autopilot.',
    autopilot: 'Run Autopilot',
  },
  nextPost: {
    title: 'Next post · {{time}}',
    open: 'Open post: {{hook}}',
    copyAndOpen: 'Copy and open',
    due: 'Due now',
    inMinutes: 'in {{minutes}} min',
    inHours: 'in {{hours}} h',
    tomorrow: 'Tomorrow',
  },
  goal: {
    title: 'Weekly goal',
    progress: '{{published}} of {{goal}} published this week',
    remaining_one: '{{count}} more to go',
    remaining_other: '{{count}} more to go',
    reached: 'Goal reached',
  },
  tools: 'Tools',
  lockedTool: '{{tool}}, Premium',
};
