import { fromByteArray, toByteArray } from 'base64-js';
import type { FakeServices } from '../standIns/createFakeServices';

const STORAGE_KEY = 'hookline';

type Snapshot = Record<'values' | 'files', [string, string][]>;

/** Keeps the in-memory stores for the life of the browser tab. A new tab is a new installation. */
export async function persistAcrossReloads({
  keyValueStore,
  fileStore,
}: FakeServices): Promise<void> {
  const { values = [], files = [] }: Partial<Snapshot> = JSON.parse(
    sessionStorage.getItem(STORAGE_KEY) ?? '{}',
  );
  for (const [key, value] of values) await keyValueStore.setItem(key, value);
  for (const [path, content] of files) {
    await fileStore.createDirectory(path.split('/').slice(0, -1).join('/'));
    await fileStore.appendBytes(path, toByteArray(content));
  }

  addEventListener('pagehide', () => {
    const snapshot: Snapshot = {
      values: [...keyValueStore.values],
      files: fileStore.listFiles().map(path => [path, fromByteArray(fileStore.getFile(path))]),
    };
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(snapshot));
  });
}
