import { buildPost, getSampleInstant, getSamplePhotoPath, seedUser } from '../../dev/sampleData';
import { createFakeServices } from '../../dev/standIns/createFakeServices';
import { createRuntime } from '../app/runtime';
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
    const services = createFakeServices();
    const post = buildPost({ photoPath });
    await seedUser(services, { ...user, posts: [post, ...(user.posts ?? [])] });
    const { store } = await createRuntime(services);

    store.dispatch(postDeleted(post.id));
    await store.dispatch(saveChanges());
    await store.dispatch(releaseMedia([photoPath]));

    expect(await services.fileStore.hasFile(photoPath)).toBe(expectedIsKept);
  },
);
