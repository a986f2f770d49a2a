import { combineSlices } from '@reduxjs/toolkit';
import { clockSlice } from './clockSlice';
import { composerSlice } from './composerSlice';
import { editorSlice } from './editorSlice';
import { entitlementSlice } from './entitlementSlice';
import { lastPrefillSlice } from './lastPrefillSlice';
import { mediaLeasesSlice } from './mediaLeasesSlice';
import { onboardingDraftSlice } from './onboardingDraftSlice';
import { planSlice } from './planSlice';
import { postsSlice } from './postsSlice';
import { preferencesSlice } from './preferencesSlice';
import { profileSlice } from './profileSlice';
import { publishPromptSlice } from './publishPromptSlice';
import { reelsSlice } from './reelsSlice';
import { storageStatusSlice } from './storageStatusSlice';
import { toolsSlice } from './toolsSlice';
import { usageSlice } from './usageSlice';

export const rootReducer = combineSlices(
  clockSlice,
  composerSlice,
  editorSlice,
  entitlementSlice,
  lastPrefillSlice,
  mediaLeasesSlice,
  onboardingDraftSlice,
  planSlice,
  postsSlice,
  preferencesSlice,
  profileSlice,
  publishPromptSlice,
  reelsSlice,
  storageStatusSlice,
  toolsSlice,
  usageSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
