import fc from 'fast-check';
import { createSampleBackup } from '../../dev/sampleBackup';
import { buildPost, getSampleInstant, getSamplePhotoPath, seedUser } from '../../dev/sampleData';
import { createFakeServices } from '../../dev/standIns/createFakeServices';
import { failWrites } from '../../test/support/failWrites';
import { createRuntime } from '../runtime/runtime';
import { applyRestore, planRestore, shareBackup } from './backupThunks';
import { changeText } from './editorThunks';
import { loadArchivedPosts, saveChanges } from './storageThunks';

async function pickOnNewPhone(archiveBytes) {
  const services = createFakeServices();
  services.system.pickedDocument = archiveBytes;
  const { store } = await createRuntime(services);
  return { services, store, plan: await store.dispatch(planRestore()) };
}

async function restoreOnNewPhone(archiveBytes) {
  const { services, store, plan } = await pickOnNewPhone(archiveBytes);
  await store.dispatch(applyRestore(plan, true));
  await store.dispatch(saveChanges());
  return services;
}

async function readStoredData(services) {
  const { store } = await createRuntime(services);
  await store.dispatch(loadArchivedPosts());
  await store.dispatch(saveChanges());
  const { profile, preferences, posts } = store.getState();
  const photos = services.fileStore
    .listFiles('media')
    .map(path => [path, [...services.fileStore.getFile(path)]]);
  return { profile, preferences, posts: posts.entities, photos: Object.fromEntries(photos) };
}

function replaceInArchive(archiveBytes, searchText, replacement) {
  return Buffer.from(
    Buffer.from(archiveBytes).toString('latin1').replace(searchText, replacement),
    'latin1',
  );
}

const textArbitrary = fc.string({ unit: 'grapheme' });
const postArbitrary = fc.record({
  hook: textArbitrary,
  ageInDays: fc.nat(30),
  photoBytes: fc.option(fc.uint8Array({ minLength: 1 })),
});

test('backup then restore returns the same profile, posts and photos', async () => {
  const property = fc.asyncProperty(
    textArbitrary,
    fc.array(postArbitrary),
    async (voiceSample, postInputs) => {
      const services = createFakeServices();
      const posts = postInputs.map(({ hook, ageInDays, photoBytes }, index) =>
        buildPost({
          hook,
          status: 'published',
          publishedAt: getSampleInstant(-ageInDays, 9),
          photoPath: photoBytes && `media/${index}.jpg`,
        }),
      );
      await seedUser(services, { profile: { voiceSamples: [voiceSample] }, posts });
      for (const [index, { photoBytes }] of postInputs.entries()) {
        if (photoBytes) await services.fileStore.appendBytes(`media/${index}.jpg`, photoBytes);
      }
      const { store } = await createRuntime(services);
      await store.dispatch(shareBackup());
      await store.dispatch(saveChanges());

      const newServices = await restoreOnNewPhone(services.system.sharedFiles[0].bytes);

      expect(await readStoredData(newServices)).toEqual(await readStoredData(services));
    },
  );
  await fc.assert(property, { numRuns: 30 });
});

test('a backup carries no entitlement and no counters', async () => {
  const services = await restoreOnNewPhone(
    await createSampleBackup({ isPremium: true, usage: { postsGenerated: 2 } }),
  );

  expect(services.keyValueStore.values.has('entitlement')).toBe(false);
  expect(services.keyValueStore.values.has('usage')).toBe(false);
});

test('a backup leaves videos out', async () => {
  const { plan } = await pickOnNewPhone(
    await createSampleBackup({ posts: [buildPost({ videoPath: 'media/reel.mp4' })] }),
  );

  expect(plan.newPosts[0].videoPath).toBeNull();
});

describe('an archive with a photo', () => {
  let archiveBytes;

  beforeAll(async () => {
    archiveBytes = await createSampleBackup({
      posts: [buildPost({ photoPath: getSamplePhotoPath('bread') })],
    });
  });

  test('is refused when it is cut off anywhere after the header', async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 27, max: archiveBytes.length - 1 }), byteCount =>
        expect(pickOnNewPhone(archiveBytes.slice(0, byteCount))).rejects.toMatchObject({
          code: 'truncated',
        }),
      ),
    );
  });

  test.each(['../../bread.jpg', '/data/bread.jpg', 'media/../ab.jpg', 'posts/bread.jpg'])(
    'is refused when an entry has the path %s',
    async path => {
      const alteredBytes = replaceInArchive(
        archiveBytes,
        '"path":"media/bread.jpg"',
        `"path":"${path}"`,
      );

      await expect(pickOnNewPhone(alteredBytes)).rejects.toMatchObject({
        code: 'corrupt',
        message: expect.stringContaining('photos'),
      });
    },
  );

  test('is refused when a newer release wrote it', async () => {
    const alteredBytes = replaceInArchive(archiveBytes, '"version":1', '"version":9');

    await expect(pickOnNewPhone(alteredBytes)).rejects.toMatchObject({ code: 'newerVersion' });
  });

  test('adds no post when the disk fills up during the restore', async () => {
    const { services, store, plan } = await pickOnNewPhone(archiveBytes);
    const allowWrites = failWrites([services.fileStore], 6);

    await expect(store.dispatch(applyRestore(plan, true))).rejects.toThrow('ENOSPC');

    allowWrites();
    expect(await readStoredData(services)).toEqual(
      expect.objectContaining({ profile: null, posts: {} }),
    );
  });
});

test.each(['', 'A shopping list, which is longer than the header.'])(
  'the file %j is not a backup',
  async text => {
    await expect(pickOnNewPhone(Buffer.from(text))).rejects.toMatchObject({ code: 'wrongFile' });
  },
);

test('a file over the size limit is refused before it is read', async () => {
  const services = createFakeServices();
  services.system.pickedDocument = new Uint8Array(1);
  jest.spyOn(services.fileStore, 'getFileSize').mockResolvedValue(2_000_000_001);
  const { store } = await createRuntime(services);

  await expect(store.dispatch(planRestore())).rejects.toMatchObject({ code: 'tooLarge' });
});

describe('after a restore is planned', () => {
  const post = buildPost({ hook: 'Original', updatedAt: getSampleInstant(-2, 9) });
  const backupPosts = [
    { ...post, hook: 'From the backup', updatedAt: getSampleInstant(-1, 9) },
    buildPost({ photoPath: getSamplePhotoPath('bread') }),
  ];

  async function planRestoreOverPost() {
    const services = createFakeServices();
    await seedUser(services, { posts: [post] });
    services.system.pickedDocument = await createSampleBackup({ posts: backupPosts });
    const { store } = await createRuntime(services);
    return { services, store, plan: await store.dispatch(planRestore()) };
  }

  test('an edit is not overwritten by it', async () => {
    const { store, plan } = await planRestoreOverPost();

    store.dispatch(changeText(post.id, 'hook', 'Edited'));
    await store.dispatch(applyRestore(plan, false));

    expect(store.getState().posts.entities[post.id].hook).toBe('Edited');
  });

  test('a backup does not delete the picked archive', async () => {
    const { services, store, plan } = await planRestoreOverPost();

    await store.dispatch(shareBackup());
    await store.dispatch(applyRestore(plan, false));

    expect(services.fileStore.listFiles('media')).toEqual([getSamplePhotoPath('bread')]);
  });
});
