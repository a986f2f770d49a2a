import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ProfileInput } from '../domain/profile/profileInput';
import { profileCreated } from './profileSlice';

/** Keeps the answers while the user leaves the app to copy their past captions. */
export const onboardingDraftSlice = createSlice({
  name: 'onboardingDraft',
  initialState: (): ProfileInput | null => null,
  reducers: {
    onboardingDraftChanged: (_draft, action: PayloadAction<ProfileInput>) => action.payload,
  },
  extraReducers: builder => builder.addCase(profileCreated, () => null),
});

export const { onboardingDraftChanged } = onboardingDraftSlice.actions;
