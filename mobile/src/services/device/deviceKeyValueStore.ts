import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStore } from '../KeyValueStore';

export function createDeviceKeyValueStore(): KeyValueStore {
  const storage = createAsyncStorage('hookline');
  // Android's manifest disables backups. On iOS, AsyncStorage 3.2.1 sets the exclusion attribute
  // on a URL without a scheme, which has no effect.
  let isExcludedFromBackup = Platform.OS === 'android';

  return {
    getItem: key => storage.getItem(key),
    removeItem: key => storage.removeItem(key),
    clear: () => storage.clear(),
    async setItem(key, value) {
      if (!isExcludedFromBackup) {
        await mkdir(`${LibraryDirectoryPath}/Application Support`, {
          NSURLIsExcludedFromBackupKey: true,
        });
        isExcludedFromBackup = true;
      }
      await storage.setItem(key, value);
    },
  };
}
