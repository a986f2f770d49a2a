import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '../domain/profile/profile';
import type { RootState } from './rootReducer';

export const profileSlice = createSlice({
  name: 'profile',
  initialState: (): Profile | null => null,
  reducers: {
    profileCreated: (_profile, action: PayloadAction<Profile>) => action.payload,
    profileChanged: (profile, action: PayloadAction<Partial<Profile>>) =>
      profile && { ...profile, ...action.payload },
  },
});

export const { profileCreated, profileChanged } = profileSlice.actions;

/** For screens and thunks that run only after onboarding. */
export function selectProfile(state: RootState): Profile {
  if (!state.profile) throw new Error('selectProfile was called before onboarding completed.');
  return state.profile;
}
