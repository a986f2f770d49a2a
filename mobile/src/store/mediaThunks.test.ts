import { waitFor } from '@testing-library/react-native';
import { buildPost, getSampleInstant, getSamplePhotoPath } from '../../dev/sampleData';
import { buildReelProject } from '../../test/fixtures/reelProjects';
import { createUserRuntime } from '../../test/support/createUserRuntime';
import { failWrites } from '../../test/support/failWrites';
import { applyComposerPrefill } from './composerThunks';
import { startPostDeletion, startReelDeletion } from './deletionThunks';
import { releaseMedia } from './mediaThunks';
import { postDeleted } from './postsSlice';
import { saveChanges } from './storageThunks';

const photoPath = getSamplePhotoPath('bread');
const archivedPost = buildPost({
  photoPath,
  status: 'published',
  publishedAt: getSampleInstant(-30, 9),
});

test.each([
  ['nothing else', {}, false],
  ['another draft', { posts: [buildPost({ photoPath })] }, true],
  ['an archived post', { posts: [archivedPost] }, true],
  ['the composer', { composer: { photoPath } }, true],
])(
  'a released photo is kept only while it is referenced: %s',
  async (_owner, user, expectedIsKept) => {
    const post = buildPost({ photoPath });
    const { store, services } = await createUserRuntime({
      ...user,
      posts: [post, ...(user.posts ?? [])],
    });

    store.dispatch(postDeleted(post.id));
    await store.dispatch(saveChanges());
    await store.dispatch(releaseMedia([photoPath]));

    expect(await services.fileStore.hasFile(photoPath)).toBe(expectedIsKept);
  },
);

test('a deletion frees its files while a full disk refuses other writes', async () => {
  const project = buildReelProject(30_000);
  const { store, services } = await createUserRuntime({ reels: [project] });
  await services.fileStore.writeText(project.sourcePath, 'clip');
  failWrites([services.keyValueStore]);

  await store.dispatch(startReelDeletion(project)).commitDeletion();

  expect(services.fileStore.listFiles('media')).toEqual([]);
});

test('a photo is kept while the deletion of its post is not stored', async () => {
  const post = buildPost({ photoPath });
  const { store, services } = await createUserRuntime({ posts: [post] });
  services.fileStore.onWrite = path => {
    if (path.startsWith('posts/')) throw new Error(`EIO: ${path}`);
  };

  await store.dispatch(startPostDeletion(post)).commitDeletion();

  expect(services.fileStore.listFiles('media')).toEqual([photoPath]);
});

test('a video that a prefill replaces in the composer is deleted', async () => {
  const { store, services } = await createUserRuntime({ composer: { videoPath: 'media/old.mp4' } });
  await services.fileStore.writeText('media/old.mp4', 'clip');

  store.dispatch(applyComposerPrefill({ videoPath: 'media/new.mp4' }));

  await waitFor(() => expect(services.fileStore.listFiles('media')).toEqual([]));
});
