export const media = {
  next: 'Next',
  recents: 'Recents',
  chooseAlbum: 'Album: {{album}}',
  limitedAccess: 'Hookline sees only the items you picked.',
  manageAccess: 'Manage',
  allowAccess: 'Allow access',
  loadFailed: 'Couldn’t open your library',
  reload: 'Look again',
  photo: {
    title: 'Choose a photo',
    item: 'Photo {{position}}',
    permissionTitle: 'Write from your photos',
    permissionMessage: 'Allow access to your library to pick a photo. It never leaves this phone.',
    empty: 'No photos here yet',
  },
  video: {
    title: 'Choose a video',
    item: 'Video {{position}}, {{duration}}',
    permissionTitle: 'Cut reels from your videos',
    permissionMessage:
      'Allow access to your library to pick a video and save your reel. It never leaves this phone.',
    empty: 'No videos here yet',
  },
};
