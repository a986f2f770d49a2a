export const common = {
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  done: 'Done',
  loading: 'Loading',
  openSettings: 'Open Settings',
  removeItem: 'Remove {{item}}',
  retry: 'Try again',
  undo: 'Undo',
  tabs: { Today: 'Today', Create: 'Create', Radar: 'Radar', Reels: 'Reels', Plan: 'Plan' },
  postType: {
    engage: 'Engage',
    soft_sell: 'Soft selling',
    story: 'Storytelling',
    teach: 'Teaching',
  },
  format: { feed: 'Feed', reel: 'Reel', story: 'Story' },
  status: { draft: 'Draft', scheduled: 'Scheduled', published: 'Published', missed: 'Missed' },
  storage: {
    saveFailed: 'Couldn’t save. Your work is still here. Free up some space and try again.',
    unreadable_one:
      '{{count}} saved item couldn’t be opened. It’s kept on this phone, and updating Hookline may bring it back.',
    unreadable_other:
      '{{count}} saved items couldn’t be opened. They’re kept on this phone, and updating Hookline may bring them back.',
  },
  failure: {
    render: { title: 'Something went wrong', message: 'Your posts are safe on this phone.' },
    launch: {
      title: 'Couldn’t open your posts',
      message: 'Nothing was changed. Free up some space and try again.',
    },
    deletion: { title: 'Couldn’t delete everything', message: 'Some data is still on this phone.' },
  },
};
