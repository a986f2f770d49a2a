import { fromByteArray, toByteArray } from 'base64-js';
import type { FakeServices } from '../standIns/createFakeServices';

const STORAGE_KEY = 'hookline';

type Snapshot = Record<'values' | 'files', [string, string][]> & { premiumExpiresAt?: string };

/** Keeps the stores and the subscription for the life of the tab. A new tab is a new installation. */
export async function persistAcrossReloads({
  billing,
  keyValueStore,
  fileStore,
}: FakeServices): Promise<void> {
  const {
    values = [],
    files = [],
    premiumExpiresAt,
  }: Partial<Snapshot> = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}');
  if (premiumExpiresAt) billing.expiresAt = new Date(premiumExpiresAt);
  for (const [key, value] of values) await keyValueStore.setItem(key, value);
  for (const [path, content] of files) {
    await fileStore.createDirectory(path.split('/').slice(0, -1).join('/'));
    await fileStore.appendBytes(path, toByteArray(content));
  }

  addEventListener('pagehide', () => {
    const snapshot: Snapshot = {
      values: [...keyValueStore.values],
      files: fileStore.listFiles().map(path => [path, fromByteArray(fileStore.getFile(path))]),
      premiumExpiresAt: billing.expiresAt?.toISOString(),
    };
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(snapshot));
  });
}
