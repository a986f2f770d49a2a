import { getSamplePhotoPath } from '../../dev/sampleData';
import { buildScheduledPost } from '../fixtures/posts';
import { relaunchApp, tapControl } from '../support/launchApp';
import { launchPlan } from '../support/planSteps';

const photoPath = getSamplePhotoPath('bread');
const post = buildScheduledPost('a', '2027-02-09T18:00', { photoPath });

async function deleteLastPost() {
  await tapControl('Post options');
  await tapControl('Delete');
}

test('Undo keeps a photo that the previously deleted post shared', async () => {
  const { fileStore } = await launchPlan({ posts: [post, { ...post, id: 'b' }] });

  await deleteLastPost();
  await deleteLastPost();
  await tapControl('Undo');

  expect(fileStore.listFiles('media')).toEqual([photoPath]);
});

test('the next launch deletes the photo of a deletion that was still undoable', async () => {
  const services = await launchPlan({ posts: [post] });

  await deleteLastPost();
  await relaunchApp(services);

  expect(services.fileStore.listFiles('media')).toEqual([]);
});
