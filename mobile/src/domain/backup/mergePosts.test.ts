import { mergePosts } from './mergePosts';

const olderPost = {
  id: 'a',
  status: 'draft',
  updatedAt: '2027-01-01T00:00:00.000Z',
  videoPath: null,
};
const newerPost = { ...olderPost, updatedAt: '2027-02-01T00:00:00.000Z' };

test('adds a post that the phone lacks', () => {
  expect(mergePosts([], [olderPost])).toEqual({ newPosts: [olderPost], updatedPosts: [] });
});

test('keeps a newer local post', () => {
  expect(mergePosts([newerPost], [olderPost])).toEqual({ newPosts: [], updatedPosts: [] });
});

test('keeps a published local post', () => {
  expect(mergePosts([{ ...olderPost, status: 'published' }], [newerPost]).updatedPosts).toEqual([]);
});

test('an updated post keeps its local video', () => {
  const localPost = { ...olderPost, videoPath: 'media/reel.mp4' };
  expect(mergePosts([localPost], [newerPost]).updatedPosts).toEqual([
    { ...newerPost, videoPath: 'media/reel.mp4' },
  ]);
});
