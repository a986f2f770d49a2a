import { exists, mkdir, read, unlink } from '@dr.pogodin/react-native-fs';
import { createDeviceFileStore } from './deviceFileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/My Documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  read: jest.fn(),
  unlink: jest.fn(),
}));

const fileStore = createDeviceFileStore();

test('a directory is excluded from iCloud backups', async () => {
  await fileStore.createDirectory('media');

  expect(mkdir).toHaveBeenCalledWith('/My Documents/data/media', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a URI is percent-encoded', () => {
  expect(fileStore.getUri('media/a.jpg')).toBe('file:///My%20Documents/data/media/a.jpg');
});

test('readBytes passes the length before the position', async () => {
  read.mockResolvedValue('AQID');

  expect([...(await fileStore.readBytes('a', 44, 3))]).toEqual([1, 2, 3]);
  expect(read).toHaveBeenCalledWith('/My Documents/data/a', 3, 44, 'base64');
});

test('a missing directory lists as empty', async () => {
  exists.mockResolvedValue(false);

  expect(await fileStore.listDirectory('reels')).toEqual([]);
});

test('deleting a missing path is not an error', async () => {
  exists.mockResolvedValue(false);
  unlink.mockRejectedValue(new Error('ENOENT'));

  await expect(fileStore.deletePath('reels')).resolves.toBeUndefined();
});
