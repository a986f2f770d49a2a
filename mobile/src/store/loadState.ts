import type { AppStorage } from '../storage/AppStorage';
import { VALUE_FORMATS } from '../storage/formats/valueFormats';
import { postsAdapter } from './postsSlice';
import { reelsAdapter } from './reelsSlice';
import type { RootState } from './rootReducer';

/** A slice without a readable record starts from its initial state. */
export async function loadState(storage: AppStorage): Promise<Partial<RootState>> {
  const { values, posts, reels } = storage;
  const [
    composer,
    entitlement,
    onboardingDraft,
    preferences,
    profile,
    usage,
    activePosts,
    reelProjects,
  ] = await Promise.all([
    values.load(VALUE_FORMATS.composer),
    values.load(VALUE_FORMATS.entitlement),
    values.load(VALUE_FORMATS.onboardingDraft),
    values.load(VALUE_FORMATS.preferences),
    values.load(VALUE_FORMATS.profile),
    values.load(VALUE_FORMATS.usage),
    posts.loadActive(),
    reels.load(),
  ]);
  return {
    composer,
    entitlement,
    onboardingDraft,
    preferences,
    profile,
    usage,
    posts: postsAdapter.getInitialState({}, activePosts),
    reels: reelsAdapter.getInitialState({}, reelProjects),
    storageStatus: {
      hasSaveFailed: false,
      unreadableRecordCount: storage.countUnreadableRecords(),
    },
  };
}
