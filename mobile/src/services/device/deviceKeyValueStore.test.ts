import { mkdir } from '@dr.pogodin/react-native-fs';
import { createDeviceKeyValueStore } from './deviceKeyValueStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  mkdir: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

test('reads back what it stored', async () => {
  const store = createDeviceKeyValueStore();

  await store.setItem('profile', 'bakery');

  expect(await store.getItem('profile')).toBe('bakery');
});

test('stores nothing until the database is excluded from iCloud backups', async () => {
  const store = createDeviceKeyValueStore();
  mkdir.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(store.setItem('composer', 'rye')).rejects.toThrow('ENOSPC');

  expect(mkdir).toHaveBeenLastCalledWith('/Library/Application Support', {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(await store.getItem('composer')).toBeNull();
});
