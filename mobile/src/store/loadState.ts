import type { AppStorage } from '../storage/AppStorage';
import { VALUE_FORMATS, VALUE_NAMES, type StoredValues } from '../storage/formats/valueFormats';
import { postsAdapter } from './postsSlice';
import { reelsAdapter } from './reelsSlice';
import type { RootState } from './rootReducer';

async function loadValues({ values }: AppStorage): Promise<Partial<StoredValues>> {
  const entries = await Promise.all(
    VALUE_NAMES.map(async name => [name, await values.load<unknown>(VALUE_FORMATS[name])]),
  );
  return Object.fromEntries(entries);
}

/** A slice without a readable record starts from its initial state. */
export async function loadState(storage: AppStorage): Promise<Partial<RootState>> {
  const [values, activePosts, reelProjects] = await Promise.all([
    loadValues(storage),
    storage.posts.loadActive(),
    storage.reels.load(),
  ]);
  return {
    ...values,
    posts: postsAdapter.getInitialState({}, activePosts),
    reels: reelsAdapter.getInitialState({}, reelProjects),
    storageStatus: {
      hasSaveFailed: false,
      unreadableRecordCount: storage.countUnreadableRecords(),
    },
  };
}
