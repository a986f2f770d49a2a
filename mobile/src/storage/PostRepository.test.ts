import { buildPost, getSampleInstant } from '../../dev/sampleData';
import { MemoryFileStore } from '../../dev/standIns/MemoryFileStore';
import { failWrites } from '../../test/support/failWrites';
import { PostRepository } from './PostRepository';

let fileStore;
let repository;

beforeEach(() => {
  fileStore = new MemoryFileStore();
  repository = new PostRepository(fileStore);
});

function relaunchRepository() {
  fileStore.onWrite = undefined;
  repository = new PostRepository(fileStore);
  return repository.loadActive();
}

async function archivePosts(posts) {
  for (const post of posts) await repository.save(post);
  await repository.archiveOldPosts(posts, new Date());
}

describe('revisions', () => {
  test('an edit leaves one file', async () => {
    const post = buildPost({ id: 'a' });

    await repository.save(post);
    await repository.save({ ...post, hook: 'Edited' });

    expect(fileStore.listFiles()).toEqual(['posts/active/a.2.json']);
  });

  test.each([
    [0, 'Original'],
    [1, 'Original'],
    [2, 'Edited'],
  ])('a crash after %i writes of an edit loads the hook %j', async (writeCount, expectedHook) => {
    const post = buildPost({ hook: 'Original' });
    await repository.save(post);

    failWrites([fileStore], writeCount);
    await expect(repository.save({ ...post, hook: 'Edited' })).rejects.toThrow('ENOSPC');

    expect(await relaunchRepository()).toEqual([{ ...post, hook: expectedHook }]);
  });

  test('a deletion also removes a revision that a crash left behind', async () => {
    const post = buildPost();
    await repository.save(post);
    failWrites([fileStore], 2);
    await Promise.allSettled([repository.save({ ...post, hook: 'Edited' })]);
    await relaunchRepository();

    await repository.delete(post.id);

    expect(await relaunchRepository()).toEqual([]);
  });
});

describe.each([
  ['truncated', '{"version":1,"da'],
  ['newer', '{"version":99,"data":{}}'],
])('a %s record', (_description, text) => {
  const path = 'posts/active/a.2.json';
  const post = buildPost({ id: 'a' });

  beforeEach(async () => {
    await repository.save(post);
    await fileStore.writeText(path, text);
  });

  test('is reported while the readable revision loads', async () => {
    expect(await relaunchRepository()).toEqual([post]);
    expect([...repository.unreadablePaths]).toEqual([path]);
  });

  test('survives a later edit of the post', async () => {
    await relaunchRepository();

    await repository.save({ ...post, hook: 'Edited' });

    expect(await fileStore.readText(path)).toBe(text);
  });
});

describe('batches', () => {
  test.each([0, 1, 2, 3, 4, 5, 6])('a crash after %i writes saves no post', async writeCount => {
    failWrites([fileStore], writeCount);

    await expect(repository.saveBatch('batch', [buildPost(), buildPost()])).rejects.toThrow(
      'ENOSPC',
    );

    expect(await relaunchRepository()).toEqual([]);
  });

  test('a retry survives a relaunch although the first attempt was not rolled back', async () => {
    const posts = [buildPost(), buildPost()];
    const allowWrites = failWrites([fileStore], 4);
    await expect(repository.saveBatch('first', posts)).rejects.toThrow('ENOSPC');
    allowWrites();

    await repository.saveBatch('second', posts);

    expect(await relaunchRepository()).toHaveLength(2);
  });

  test('a committed batch saves every post', async () => {
    await repository.saveBatch('batch', [buildPost(), buildPost()]);

    expect(await relaunchRepository()).toHaveLength(2);
  });
});

describe('the archive', () => {
  const recentPost = buildPost({ status: 'published', publishedAt: getSampleInstant(-6, 9) });
  const oldPost = buildPost({ status: 'published', publishedAt: getSampleInstant(-20, 9) });
  const missedPost = buildPost({ status: 'missed', scheduledAt: getSampleInstant(-40, 9) });

  beforeEach(() => archivePosts([recentPost, oldPost, missedPost]));

  test('is not read at launch', async () => {
    expect(await relaunchRepository()).toEqual([recentPost]);
  });

  test('loads only the requested dates', async () => {
    await relaunchRepository();

    const range = { start: getSampleInstant(-22, 0), end: getSampleInstant(-15, 0) };

    expect(await repository.loadArchive(range)).toEqual([oldPost]);
  });

  test('is split into pages, newest first', async () => {
    await relaunchRepository();

    const pagePosts = [];
    for (const page of await repository.listArchivePages(1))
      pagePosts.push(await repository.loadArchive(page));

    expect(pagePosts).toEqual([[oldPost], [missedPost]]);
  });

  test('gives up a post that is edited', async () => {
    const rescheduledPost = {
      ...missedPost,
      status: 'scheduled',
      scheduledAt: getSampleInstant(1, 9),
    };

    await repository.save(rescheduledPost);

    expect(await relaunchRepository()).toContainEqual(rescheduledPost);
    expect(await repository.loadArchive()).toEqual([oldPost]);
  });
});
