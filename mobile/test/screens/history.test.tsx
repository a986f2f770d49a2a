import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPost, getSampleInstant } from '../../dev/sampleData';
import { fillField, launchAsUser, tapControl } from '../support/launchApp';

function buildPastPost(id, ageInDays) {
  return buildPost({
    id,
    hook: `Hook ${id}`,
    status: 'published',
    publishedAt: getSampleInstant(-ageInDays, 9),
  });
}

async function openPastPosts(recentPostCount) {
  const recentPosts = Array.from({ length: recentPostCount }, (_, index) =>
    buildPastPost(`recent-${index}`, index + 1),
  );
  const { fileStore } = await launchAsUser({
    posts: [...recentPosts, buildPastPost('quince', 200)],
  });
  const readText = jest.spyOn(fileStore, 'readText');
  await tapControl('Plan', 'tab');
  await tapControl('Past posts');
  return readText;
}

test('a busy month opens without reading older posts', async () => {
  const readText = await openPastPosts(28);

  expect(readText).toHaveBeenCalledWith(expect.stringContaining('recent-27'));
  expect(readText).not.toHaveBeenCalledWith(expect.stringContaining('quince'));
});

test('a search also finds older posts', async () => {
  await openPastPosts(28);

  await fillField('Search past posts', 'quince');

  expect(await screen.findByText('Hook quince')).toBeOnTheScreen();
});

test('a quiet month is followed by older posts', async () => {
  await openPastPosts(1);

  expect(await screen.findByText('Hook quince')).toBeOnTheScreen();
});

test('a search with many recent matches reads no older posts', async () => {
  const readText = await openPastPosts(28);

  await fillField('Search past posts', 'recent');

  expect(readText).not.toHaveBeenCalledWith(expect.stringContaining('quince'));
});

test('a search continues past a page without a match', async () => {
  await openPastPosts(150);

  await fillField('Search past posts', 'quince');

  expect(await screen.findByText('Hook quince')).toBeOnTheScreen();
});

test('reaching the end of the list reads one more page', async () => {
  const readText = await openPastPosts(150);

  await act(async () => fireEvent(screen.getByText('Hook recent-0'), 'endReached'));

  expect(readText).toHaveBeenCalledWith(expect.stringContaining('recent-100'));
  expect(readText).not.toHaveBeenCalledWith(expect.stringContaining('quince'));
});

test('Try again loads an archive that could not be listed', async () => {
  const services = await launchAsUser({ posts: [buildPastPost('quince', 200)] });
  const listDirectory = jest
    .spyOn(services.fileStore, 'listDirectory')
    .mockRejectedValue(new Error('EIO'));
  await tapControl('Plan', 'tab');
  await tapControl('Past posts');
  listDirectory.mockRestore();

  await tapControl('Try again');

  expect(await screen.findByText('Hook quince')).toBeOnTheScreen();
});
